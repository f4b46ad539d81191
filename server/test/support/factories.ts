import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { MINUTE_MS } from '../../src/clock.js';
import type { MembershipRow } from '../../src/db/rows.js';
import { startTestServer, type TestServer } from './test-server.js';

/** Requests a sign-in mail, and returns the token and the code that it holds. */
export async function requestSignInLink(server: TestServer, email: string) {
  await server.api.post('/auth/link').send({ email }).expect(204);
  const text = server.mailer.getMailsTo(email.trim().toLowerCase()).at(-1)?.text ?? '';
  return {
    token: text.match(/token=([\w-]+)/)?.[1] ?? '',
    code: text.match(/^\d{8}$/m)?.[0] ?? '',
  };
}

export async function signIn(server: TestServer, email = `${randomUUID()}@example.org`) {
  const { token } = await requestSignInLink(server, email);
  const { body } = await server.api.post('/auth/verify').send({ token }).expect(200);
  const { userId: id, sessionToken } = body as { userId: string; sessionToken: string };
  const api = supertest.agent(server.url).auth(sessionToken, { type: 'bearer' });
  return { id, email, sessionToken, api, serverUrl: server.url };
}

export type TestUser = Awaited<ReturnType<typeof signIn>>;

/** Advances the clock past the sign-in link cooldown, and signs user in again. */
export function createSecondSession(server: TestServer, user: TestUser) {
  server.clock.advance(MINUTE_MS);
  return signIn(server, user.email);
}

export async function createTestUser(server: TestServer, profile = {}) {
  const user = await signIn(server);
  await user.api
    .put('/me/profile')
    .send({ displayName: 'Test User', apartmentLabel: '1A', ...profile })
    .expect(200);
  return user;
}

export async function createTestBuilding(server: TestServer, fields = {}) {
  const user = await createTestUser(server, { displayName: 'Test Admin' });
  const { body } = await user.api
    .post('/buildings')
    .send({ name: 'Rue Test 12', addressLine: 'Lyon', ...fields })
    .expect(200);
  const { body: me } = await user.api.get('/me').expect(200);
  const admin = { ...user, membershipId: me.membership.id as string };
  return { id: body.id as string, inviteCode: body.inviteCode as string, admin };
}

export type TestBuilding = Awaited<ReturnType<typeof createTestBuilding>>;

export async function createTestApplicant(
  server: TestServer,
  building: TestBuilding,
  profile = {},
) {
  const user = await createTestUser(server, profile);
  const { body } = await user.api
    .post('/join')
    .send({ inviteCode: building.inviteCode })
    .expect(200);
  return { ...user, membershipId: body.id as string };
}

export function decideRequest(admin: TestUser, membershipId: string, decision: string) {
  return admin.api.post(`/members/${membershipId}/decision`).send({ decision });
}

export async function createTestResident(server: TestServer, building: TestBuilding, profile = {}) {
  const user = await createTestApplicant(server, building, profile);
  await decideRequest(building.admin, user.membershipId, 'approve').expect(200);
  return user;
}

/** Starts a server that holds one building, with its admin and one resident. */
export async function startServerWithBuilding(environment: NodeJS.ProcessEnv = {}) {
  const server = await startTestServer(environment);
  const building = await createTestBuilding(server);
  const resident = await createTestResident(server, building, { displayName: 'Test Resident' });
  return { server, building, admin: building.admin, resident };
}

export async function createTestPost(author: TestUser, fields = {}) {
  const { body } = await author.api
    .post('/posts')
    .send({ id: randomUUID(), text: 'Test post', photoPaths: [], ...fields })
    .expect(200);
  return body;
}

export async function createTestConversation(user: TestUser, neighbor: TestUser) {
  const { body } = await user.api.post('/conversations').send({ userId: neighbor.id }).expect(200);
  return body.id as string;
}

/** Writes a membership row directly, with no rule check and no event. */
export async function updateMembershipRow(
  server: TestServer,
  membershipId: string,
  changes: Partial<MembershipRow>,
) {
  await server.db.runAsSystem((system) =>
    system.update('memberships', { id: membershipId }, changes),
  );
}

export async function leaveBuilding(user: TestUser) {
  await user.api.delete('/me/membership').expect(204);
}

export async function getMe(user: TestUser) {
  const { body } = await user.api.get('/me').expect(200);
  return body;
}
