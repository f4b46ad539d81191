import { randomUUID } from 'node:crypto';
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
    expected: { ...allowSameBuilding(200), admin: 403 },
    getRequest: ({ postId }) => ({ parameter: postId, body: { text: 'New' } }),
  },
  'delete /posts/{id}': {
    expected: allowSameBuilding(204),
    getRequest: ({ postId }) => ({ parameter: postId }),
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
