import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import type {
  Building,
  Conversation,
  Decision,
  Membership,
  Message,
  Post,
  PostRequest,
  ProfileRequest,
  Session,
} from '@/api/schema';
import { API_URL } from './addresses';
import { callApi } from './api';
import { readSignInMail } from './inbox';
import { uploadTestPhoto } from './photos';

export interface TestUser {
  id: string;
  email: string;
  session: Session;
}

export interface TestBuilding {
  inviteCode: string;
  admin: TestUser;
}

type Profile = Partial<ProfileRequest>;

export const createTestEmail = () => `${randomUUID()}@example.org`;

/** Returns "prefix 1" to "prefix textCount". */
export function createNumberedTexts(prefix: string, textCount: number) {
  return Array.from({ length: textCount }, (_, index) => `${prefix} ${index + 1}`);
}

export async function requestSignInMail(email: string) {
  await callApi('POST', '/auth/link', { body: { email } });
  return readSignInMail(email);
}

export async function signInTestUser(email: string): Promise<TestUser> {
  const { token } = await requestSignInMail(email);
  const session = await callApi<Session>('POST', '/auth/verify', { body: { token } });
  return { id: session.userId, email, session };
}

export async function createTestUser(profile: Profile = {}): Promise<TestUser> {
  const user = await signInTestUser(createTestEmail());
  await callApi('PUT', '/me/profile', {
    session: user.session,
    body: { displayName: 'Test User', apartmentLabel: '1A', ...profile },
  });
  return user;
}

export async function createTestBuilding(): Promise<TestBuilding> {
  const admin = await createTestUser({ displayName: 'Test Admin' });
  const { inviteCode } = await callApi<Building>('POST', '/buildings', {
    session: admin.session,
    body: { name: 'Rue Test 12', addressLine: 'Lyon' },
  });
  if (!inviteCode) throw new Error('POST /buildings returned no inviteCode');
  return { inviteCode, admin };
}

export async function createTestApplicant({ inviteCode }: TestBuilding, profile: Profile = {}) {
  const user = await createTestUser({ displayName: 'Test Applicant', ...profile });
  const membership = await callApi<Membership>('POST', '/join', {
    session: user.session,
    body: { inviteCode },
  });
  return { ...user, membershipId: membership.id };
}

export function decideRequest({ session }: TestUser, membershipId: string, decision: Decision) {
  return callApi('POST', `/members/${membershipId}/decision`, { session, body: { decision } });
}

export async function createTestResident(building: TestBuilding, profile: Profile = {}) {
  const user = await createTestApplicant(building, { displayName: 'Test Resident', ...profile });
  await decideRequest(building.admin, user.membershipId, 'approve');
  return user;
}

export function promoteResident({ session }: TestUser, membershipId: string) {
  return callApi('PUT', `/members/${membershipId}/role`, { session, body: { role: 'admin' } });
}

export async function createTestPost(
  { session }: TestUser,
  text: string,
  photoFiles: string[] = [],
) {
  const photoPaths = await Promise.all(photoFiles.map((file) => uploadTestPhoto(session, file)));
  return callApi<Post>('POST', '/posts', {
    session,
    body: { id: randomUUID(), text, photoPaths },
  });
}

export function createTestPostOfKind(
  { session }: TestUser,
  kind: Post['kind'],
  content: Omit<PostRequest, 'id' | 'kind'>,
) {
  return callApi<Post>('POST', '/posts', { session, body: { id: randomUUID(), kind, ...content } });
}

export function createTestComment({ session }: TestUser, postId: string, text: string) {
  return callApi('POST', `/posts/${postId}/comments`, {
    session,
    body: { id: randomUUID(), text },
  });
}

export async function createTestConversation({ session }: TestUser, neighbor: TestUser) {
  const body = { userId: neighbor.id };
  const { id } = await callApi<Conversation>('POST', '/conversations', { session, body });
  return id;
}

export async function sendTestMessages(sender: TestUser, conversationId: string, texts: string[]) {
  const socket = io(API_URL, {
    auth: { token: sender.session.sessionToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  try {
    for (const text of texts) {
      const { error } = await socket.emitWithAck('message:send', {
        id: randomUUID(),
        conversationId,
        text,
      });
      if (error) throw new Error(`message:send returned ${JSON.stringify(error)}`);
    }
  } finally {
    socket.close();
  }
}

/** Returns the newest page of messages that the server stores, newest first. */
export async function listStoredMessages({ session }: TestUser, conversationId: string) {
  const path = `/conversations/${conversationId}/messages`;
  return (await callApi<{ items: Message[] }>('GET', path, { session })).items;
}

export function deleteTestMessage({ session }: TestUser, messageId: string) {
  return callApi('DELETE', `/messages/${messageId}`, { session });
}

export async function getNewestMessageId(user: TestUser, conversationId: string) {
  const [message] = await listStoredMessages(user, conversationId);
  if (!message) throw new Error(`Conversation ${conversationId} has no message`);
  return message.id;
}

/** Sends texts from sender to recipient, and returns the path of their chat. */
export async function createTestChat(sender: TestUser, recipient: TestUser, texts: string[]) {
  const conversationId = await createTestConversation(sender, recipient);
  await sendTestMessages(sender, conversationId, texts);
  return `/chats/${conversationId}`;
}
