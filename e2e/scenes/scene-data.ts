import type { Conversation, Post, Resident } from '@/api/schema';
import { callApi } from '../support/api';
import {
  createTestApplicant,
  createTestBuilding,
  createTestChat,
  createTestComment,
  createTestEmail,
  createTestPost,
  createTestResident,
  createTestUser,
  signInTestUser,
  type TestUser,
} from '../support/factories';

const DEMO_ADMIN_EMAIL = 'camille@example.org';
const LONG_URL = `https://example.org/${'minutes'.repeat(10)}`;
const LONG_TEXT = `${LONG_URL} ${'The stairwell will be repainted in the spring. '.repeat(40)}`;
const LONG_PROFILE = {
  displayName: 'Maximiliane von Hohenberg-Lichtenstein',
  apartmentLabel: 'Rear wing, 4th floor',
  bio: LONG_TEXT.slice(0, 280),
  showEmail: true,
};

async function findItem<Item>(
  { session }: TestUser,
  path: string,
  isMatch: (item: Item) => unknown,
) {
  const { items } = await callApi<{ items: Item[] }>('GET', path, { session });
  const item = items.find(isMatch);
  if (!item) throw new Error(`GET ${path} returned no item that matches ${isMatch}`);
  return item;
}

async function readDemoBuilding() {
  const admin = await signInTestUser(DEMO_ADMIN_EMAIL);
  const findPostPath = async (isMatch: (post: Post) => unknown) =>
    `/posts/${(await findItem(admin, '/feed', isMatch)).id}`;
  const conversation = await findItem<Conversation>(
    admin,
    '/conversations',
    (item) => item.unreadCount > 0,
  );
  const neighbor = await findItem<Resident>(
    admin,
    '/directory',
    (item) => item.email && item.role === 'resident',
  );
  return {
    admin,
    chatPath: `/chats/${conversation.id}`,
    profilePath: `/residents/${neighbor.userId}`,
    ownPostPath: await findPostPath((post) => post.pinnedAt),
    photoPostPath: await findPostPath((post) => post.photos.length > 1),
    eventPath: await findPostPath((post) => post.event),
    pollPath: await findPostPath((post) => post.poll),
    helpPath: await findPostPath((post) => post.kind === 'helpRequest'),
  };
}

async function createLongContentBuilding() {
  const building = await createTestBuilding();
  const { admin } = building;
  const { session } = admin;
  const neighbor = await createTestResident(building, LONG_PROFILE);
  const blockedNeighbor = await createTestResident(building, LONG_PROFILE);
  const post = await createTestPost(neighbor, LONG_TEXT);
  await createTestComment(neighbor, post.id, LONG_PROFILE.bio);
  const blockedChatPath = await createTestChat(blockedNeighbor, admin, ['Hello']);
  await callApi('PUT', `/blocks/${blockedNeighbor.id}`, { session });
  return {
    admin,
    applicant: await createTestApplicant(building, LONG_PROFILE),
    postPath: `/posts/${post.id}`,
    profilePath: `/residents/${neighbor.id}`,
    chatPath: await createTestChat(neighbor, admin, [LONG_PROFILE.bio]),
    emptyChatPath: await createTestChat(admin, await createTestResident(building), []),
    blockedChatPath,
  };
}

async function createSceneData() {
  return {
    demo: await readDemoBuilding(),
    long: await createLongContentBuilding(),
    empty: await createTestBuilding(),
    userWithoutProfile: await signInTestUser(createTestEmail()),
    userWithoutBuilding: await createTestUser(),
  };
}

export type SceneData = Awaited<ReturnType<typeof createSceneData>>;

export function getSceneData() {
  if (!process.env.SCENE_DATA) throw new Error('SCENE_DATA is unset: globalSetup did not run');
  return JSON.parse(process.env.SCENE_DATA) as SceneData;
}

/** The globalSetup. Workers share the data, because DEMO_ADMIN_EMAIL gets one link per 60 s. */
export default async function setUpSceneData() {
  process.env.SCENE_DATA = JSON.stringify(await createSceneData());
}
