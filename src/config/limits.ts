/** Maximum lengths in Unicode code points. A test compares them with the OpenAPI document. */
export const MAX_LENGTH = {
  displayName: 40,
  apartmentLabel: 20,
  bio: 280,
  buildingName: 80,
  addressLine: 160,
  postText: 2000,
  messageText: 4000,
  commentText: 1000,
  eventTitle: 80,
  eventLocation: 120,
  pollOption: 80,
  infoTitle: 80,
  infoText: 4000,
  reportReason: 280,
  searchQuery: 100,
};

export const MAX_POST_PHOTOS = 4;
export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 6;
export const INVITE_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 8;
export const RESEND_INTERVAL_SECONDS = 60;
