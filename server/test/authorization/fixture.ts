import supertest from 'supertest';
import { createDeletionToken } from '../support/account.js';
import {
  createCalendarToken,
  createTestActivity,
  createTestInfoEntry,
} from '../support/content.js';
import {
  createTestApplicant,
  createTestBuilding,
  createTestConversation,
  createTestPost,
  createTestResident,
  decideRequest,
  requestSignInLink,
  startServerWithBuilding,
  type TestUser,
} from '../support/factories.js';
import { listReports, removeMember, reportPost } from '../support/moderation.js';
import { uploadTestPhoto } from '../support/photos.js';
import { connectSocket, sendTestMessage } from '../support/sockets.js';

export const CALLERS = [
  'signedOut',
  'applicant',
  'rejected',
  'removed',
  'otherResident',
  'resident',
  'admin',
] as const;

export type Caller = (typeof CALLERS)[number];

const APP_LINK_ENVIRONMENT = {
  IOS_APP_ID: 'ABCDE12345.org.example.palier',
  ANDROID_PACKAGE: 'org.example.palier',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
};

/** Starts a server whose resident has content of each kind, and whose photo post is reported. */
export async function startServerWithContent() {
  const fixture = await startServerWithBuilding(APP_LINK_ENVIRONMENT);
  const { server, building, admin, resident } = fixture;
  const neighbor = await createTestResident(server, building);
  const photoPath = await uploadTestPhoto(resident);
  const postId: string = (await createTestPost(resident, { photoPaths: [photoPath] })).id;
  const conversationId = await createTestConversation(resident, neighbor);
  const { message } = await sendTestMessage(await connectSocket(resident), conversationId);
  await reportPost(neighbor, postId).expect(200);
  const [report] = await listReports(admin);
  const applicant = await createTestApplicant(server, building);
  const { token } = await requestSignInLink(server, 'visitor@example.org');
  const activity = await createTestActivity(resident, resident);
  const helpRequestId: string = (await createTestPost(resident, { kind: 'helpRequest' })).id;
  return {
    ...fixture,
    ...activity,
    helpRequestId,
    infoEntryId: await createTestInfoEntry(admin),
    calendarToken: await createCalendarToken(neighbor, activity.eventId),
    deletionToken: await createDeletionToken(server, neighbor.email),
    neighbor,
    applicant,
    photoPath,
    postId,
    conversationId,
    messageId: message.id as string,
    reportId: report?.id,
    token,
  };
}

export type Fixture = Awaited<ReturnType<typeof startServerWithContent>>;

/** Returns the user to call as. The removed caller is the author of the fixture's content. */
export async function prepareCaller(
  fixture: Fixture,
  caller: Caller,
): Promise<Pick<TestUser, 'api' | 'serverUrl' | 'sessionToken'>> {
  const { server, admin, resident, applicant } = fixture;
  switch (caller) {
    case 'signedOut':
      return { api: supertest.agent(server.url), serverUrl: server.url, sessionToken: '' };
    case 'rejected':
      await decideRequest(admin, applicant.membershipId, 'reject').expect(200);
      return applicant;
    case 'removed':
      await removeMember(admin, resident.membershipId);
      return resident;
    case 'otherResident':
      return createTestResident(server, await createTestBuilding(server));
    default:
      return fixture[caller];
  }
}
