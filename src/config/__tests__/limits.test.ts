import openApi from '../../../server/openapi.json';
import {
  INVITE_CODE_LENGTH,
  MAX_LENGTH,
  MAX_POLL_OPTIONS,
  MAX_POST_PHOTOS,
  MIN_POLL_OPTIONS,
  SIGN_IN_CODE_LENGTH,
} from '../limits';

const { schemas } = openApi.components;

describe('limits', () => {
  it('has the maximum lengths of openapi.json', () => {
    const searchParameter = openApi.paths['/directory'].get.parameters.find(
      ({ name }) => name === 'q',
    );

    expect(MAX_LENGTH).toEqual({
      displayName: schemas.ProfileRequest.properties.displayName.maxLength,
      apartmentLabel: schemas.ProfileRequest.properties.apartmentLabel.maxLength,
      bio: schemas.ProfileRequest.properties.bio.maxLength,
      buildingName: schemas.BuildingRequest.properties.name.maxLength,
      addressLine: schemas.BuildingRequest.properties.addressLine.maxLength,
      postText: schemas.PostRequest.properties.text.maxLength,
      messageText: schemas.MessageRequest.properties.text.maxLength,
      commentText: schemas.CommentRequest.properties.text.maxLength,
      eventTitle: schemas.EventRequest.properties.title.maxLength,
      eventLocation: schemas.EventRequest.properties.location.maxLength,
      pollOption: schemas.PollRequest.properties.options.items.maxLength,
      infoTitle: schemas.InfoEntryRequest.properties.title.maxLength,
      infoText: schemas.InfoEntryRequest.properties.text.maxLength,
      reportReason: schemas.ReportRequest.properties.reason.maxLength,
      searchQuery: searchParameter?.schema.maxLength,
    });
  });

  it('has the photo count of openapi.json', () => {
    expect(MAX_POST_PHOTOS).toBe(schemas.PostRequest.properties.photoPaths.maxItems);
  });

  it('has the poll option counts of openapi.json', () => {
    expect(schemas.PollRequest.properties.options).toMatchObject({
      minItems: MIN_POLL_OPTIONS,
      maxItems: MAX_POLL_OPTIONS,
    });
  });

  it('has the invite code length of openapi.json', () => {
    expect(INVITE_CODE_LENGTH).toBe(schemas.JoinBody.properties.inviteCode.maxLength);
  });

  it('has the sign-in code length of openapi.json', () => {
    expect('1'.repeat(SIGN_IN_CODE_LENGTH)).toMatch(
      new RegExp(schemas.VerifyRequest.properties.code.pattern),
    );
  });
});
