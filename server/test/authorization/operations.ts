import { randomUUID } from 'node:crypto';
import { INFO_ENTRY } from '../support/content.js';
import type { Caller, Fixture } from './fixture.js';

interface OperationRow {
  expected: Record<Caller, number>;
  /** Defaults to the path of the operation, with no body. */
  getRequest?: (fixture: Fixture) => {
    parameter?: string;
    query?: object;
    body?: object;
    hasPhoto?: boolean;
  };
}

function allowAdmins(status: number) {
  return {
    signedOut: 401,
    applicant: 403,
    rejected: 403,
    removed: 403,
    otherResident: 403,
    resident: 403,
    admin: status,
  };
}

function allowResidents(status: number) {
  return { ...allowAdmins(status), resident: status, otherResident: status };
}

function allowSameBuilding(status: number) {
  return { ...allowResidents(status), otherResident: 404 };
}

function allowAuthor(status: number) {
  return { ...allowSameBuilding(status), admin: 403 };
}

function allowConversationMembers(status: number) {
  return { ...allowSameBuilding(status), admin: 404 };
}

function allowUsers(status: number) {
  return { ...allowResidents(status), applicant: status, rejected: status, removed: status };
}

function allowNonMembers(status: number) {
  return { ...allowUsers(409), rejected: status, removed: status };
}

function allowEveryone(status: number) {
  return { ...allowUsers(status), signedOut: status };
}

const BUILDING = { name: 'Les Tilleuls', addressLine: 'Paris' };

/** The expected HTTP status of each operation of openapi.json, by caller. */
export const OPERATION_ROWS: Record<string, OperationRow> = {
  'get /health': { expected: allowEveryone(200) },
  'get /open': { expected: allowEveryone(200) },
  'post /auth/link': {
    expected: allowEveryone(204),
    getRequest: () => ({ body: { email: 'new@example.org' } }),
  },
  'get /auth/open': {
    expected: allowEveryone(200),
    getRequest: ({ token }) => ({ query: { token } }),
  },
  'post /auth/verify': {
    expected: allowEveryone(200),
    getRequest: ({ token }) => ({ body: { token } }),
  },
  'delete /auth/session': { expected: allowUsers(204) },
  'delete /auth/other-sessions': { expected: allowUsers(204) },
  'get /privacy': { expected: allowEveryone(200) },
  'get /privacy/notice': { expected: allowEveryone(200) },
  'get /.well-known/apple-app-site-association': { expected: allowEveryone(200) },
  'get /.well-known/assetlinks.json': { expected: allowEveryone(200) },
  'get /account/delete': { expected: allowEveryone(200) },
  'post /account/delete': {
    expected: allowEveryone(200),
    getRequest: ({ neighbor }) => ({ body: { email: neighbor.email } }),
  },
  'get /account/delete/confirm': {
    expected: allowEveryone(200),
    getRequest: ({ deletionToken }) => ({ query: { token: deletionToken } }),
  },
  // Neither a login session nor a sign-in token replaces the deletion token.
  'post /account/delete/confirm': {
    expected: allowEveryone(410),
    getRequest: ({ token }) => ({ body: { token } }),
  },
  'get /me/export': { expected: allowUsers(200) },
  'put /me/language': {
    expected: allowUsers(204),
    getRequest: () => ({ body: { language: 'fr' } }),
  },
  'get /me': { expected: allowUsers(200) },
  'delete /me': { expected: allowUsers(204) },
  'put /me/profile': {
    expected: allowUsers(200),
    getRequest: () => ({ body: { displayName: 'Marie', apartmentLabel: '2B' } }),
  },
  'put /me/push-token': {
    expected: allowUsers(204),
    getRequest: () => ({ body: { token: 'installation', platform: 'ios' } }),
  },
  'put /me/notification-prefs': {
    expected: allowUsers(200),
    getRequest: () => ({ body: { posts: false } }),
  },
  'delete /me/membership': { expected: allowUsers(204) },
  'post /buildings': { expected: allowNonMembers(200), getRequest: () => ({ body: BUILDING }) },
  'put /building': { expected: allowAdmins(200), getRequest: () => ({ body: BUILDING }) },
  'post /building/invite-code': { expected: allowAdmins(200) },
  'post /join': {
    expected: allowNonMembers(200),
    getRequest: ({ building }) => ({ body: { inviteCode: building.inviteCode } }),
  },
  'get /members/requests': { expected: allowAdmins(200) },
  'post /members/{id}/decision': {
    expected: allowAdmins(200),
    getRequest: ({ applicant }) => ({
      parameter: applicant.membershipId,
      body: { decision: 'approve' },
    }),
  },
  'put /members/{id}/role': {
    expected: allowAdmins(204),
    getRequest: ({ neighbor }) => ({ parameter: neighbor.membershipId, body: { role: 'admin' } }),
  },
  'delete /members/{id}': {
    expected: allowAdmins(204),
    getRequest: ({ neighbor }) => ({ parameter: neighbor.membershipId }),
  },
  'get /directory': { expected: allowResidents(200) },
  'get /directory/{userId}': {
    expected: allowSameBuilding(200),
    getRequest: ({ neighbor }) => ({ parameter: neighbor.id }),
  },
  'get /feed': { expected: allowResidents(200) },
  'post /posts': {
    expected: allowResidents(200),
    getRequest: () => ({ body: { id: randomUUID(), text: 'New' } }),
  },
  'get /posts/{id}': {
    expected: allowSameBuilding(200),
    getRequest: ({ postId }) => ({ parameter: postId }),
  },
  'put /posts/{id}': {
    expected: allowAuthor(200),
    getRequest: ({ postId }) => ({ parameter: postId, body: { text: 'New' } }),
  },
  'delete /posts/{id}': {
    expected: allowSameBuilding(204),
    getRequest: ({ postId }) => ({ parameter: postId }),
  },
  'get /posts/{id}/comments': {
    expected: allowSameBuilding(200),
    getRequest: ({ postId }) => ({ parameter: postId }),
  },
  'post /posts/{id}/comments': {
    expected: allowSameBuilding(200),
    getRequest: ({ postId }) => ({ parameter: postId, body: { id: randomUUID(), text: 'New' } }),
  },
  'delete /comments/{id}': {
    expected: allowSameBuilding(204),
    getRequest: ({ commentId }) => ({ parameter: commentId }),
  },
  'put /posts/{id}/comment-status': {
    expected: allowSameBuilding(200),
    getRequest: ({ postId }) => ({ parameter: postId, body: { isClosed: true } }),
  },
  'put /posts/{id}/reaction': {
    expected: allowSameBuilding(200),
    getRequest: ({ postId }) => ({ parameter: postId }),
  },
  'delete /posts/{id}/reaction': {
    expected: allowSameBuilding(200),
    getRequest: ({ eventId }) => ({ parameter: eventId }),
  },
  'put /posts/{id}/help-status': {
    expected: allowAuthor(200),
    getRequest: ({ helpRequestId }) => ({ parameter: helpRequestId, body: { isResolved: true } }),
  },
  'put /posts/{id}/pin': {
    expected: allowAdmins(200),
    getRequest: ({ postId }) => ({ parameter: postId, body: {} }),
  },
  'delete /posts/{id}/pin': {
    expected: allowAdmins(200),
    getRequest: ({ postId }) => ({ parameter: postId }),
  },
  'put /posts/{id}/rsvp': {
    expected: allowSameBuilding(200),
    getRequest: ({ eventId }) => ({ parameter: eventId, body: { status: 'going' } }),
  },
  'post /posts/{id}/cancellation': {
    expected: allowAuthor(200),
    getRequest: ({ eventId }) => ({ parameter: eventId }),
  },
  'get /posts/{id}/attendees': {
    expected: allowSameBuilding(200),
    getRequest: ({ eventId }) => ({ parameter: eventId }),
  },
  'post /posts/{id}/calendar-link': {
    expected: allowSameBuilding(200),
    getRequest: ({ eventId }) => ({ parameter: eventId }),
  },
  'put /posts/{id}/vote': {
    expected: allowSameBuilding(200),
    getRequest: ({ pollId }) => ({ parameter: pollId, body: { optionIndex: 0 } }),
  },
  'put /building/info/{id}': {
    expected: allowAdmins(200),
    getRequest: ({ infoEntryId }) => ({ parameter: infoEntryId, body: INFO_ENTRY }),
  },
  'delete /building/info/{id}': {
    expected: allowAdmins(204),
    getRequest: ({ infoEntryId }) => ({ parameter: infoEntryId }),
  },
  'get /building/info': { expected: allowResidents(200) },
  'get /building/poster': { expected: allowResidents(200) },
  'get /invite/{code}': {
    expected: allowEveryone(200),
    getRequest: ({ building }) => ({ parameter: building.inviteCode }),
  },
  'get /calendar/event.ics': {
    expected: allowEveryone(200),
    getRequest: ({ calendarToken }) => ({ query: { token: calendarToken } }),
  },
  'post /conversations': {
    expected: allowSameBuilding(200),
    getRequest: ({ neighbor }) => ({ body: { userId: neighbor.id } }),
  },
  'get /conversations': { expected: allowResidents(200) },
  'get /conversations/{id}': {
    expected: allowConversationMembers(200),
    getRequest: ({ conversationId }) => ({ parameter: conversationId }),
  },
  'get /conversations/{id}/messages': {
    expected: allowConversationMembers(200),
    getRequest: ({ conversationId }) => ({ parameter: conversationId }),
  },
  'get /messages/{id}': {
    expected: allowConversationMembers(200),
    getRequest: ({ messageId }) => ({ parameter: messageId }),
  },
  'delete /messages/{id}': {
    expected: allowConversationMembers(204),
    getRequest: ({ messageId }) => ({ parameter: messageId }),
  },
  'post /media': { expected: allowResidents(200), getRequest: () => ({ hasPhoto: true }) },
  'get /media/{path}': {
    expected: allowSameBuilding(200),
    getRequest: ({ photoPath }) => ({ parameter: photoPath }),
  },
  'get /blocks': { expected: allowResidents(200) },
  'put /blocks/{userId}': {
    expected: allowSameBuilding(204),
    getRequest: ({ neighbor }) => ({ parameter: neighbor.id }),
  },
  'delete /blocks/{userId}': {
    expected: allowResidents(204),
    getRequest: ({ neighbor }) => ({ parameter: neighbor.id }),
  },
  'post /reports': {
    expected: { ...allowSameBuilding(200), resident: 400 },
    getRequest: ({ postId }) => ({ body: { targetType: 'post', targetId: postId } }),
  },
  'get /reports': { expected: allowAdmins(200) },
  'post /reports/{id}/resolution': {
    expected: allowAdmins(204),
    getRequest: ({ reportId }) => ({ parameter: reportId, body: { resolution: 'delete' } }),
  },
};
