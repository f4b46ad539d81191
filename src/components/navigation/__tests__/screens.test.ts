import { screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import type { Me } from '@/api/schema';
import { fillField, pressButton } from '../../../../test/actions';
import { CHAT_URL, serveConversation } from '../../../../test/chat';
import {
  createAdminMe,
  createBuilding,
  createMessage,
  createMeWithoutBuilding,
  createMeWithoutProfile,
  createPage,
  createPendingMe,
  createPhoto,
  createPost,
  createPrivacyNotice,
  createResident,
  NEIGHBOR_ID,
  POST_ID,
} from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { serveFeed } from '../../../../test/posts';
import { renderApp } from '../../../../test/render-app';

interface ScreenCase {
  file: string;
  url: string;
  me?: Me | null;
  /** The steps that lead from url to the screen. */
  openScreen?: () => Promise<void>;
  expectedText: string | RegExp;
}

async function requestLink(): Promise<void> {
  await fillField('Email', 'marie@example.org');
  await pressButton('Send link');
}

const SCREENS: ScreenCase[] = [
  { file: 'auth/sign-in', url: '/auth/sign-in', me: null, expectedText: 'Send link' },
  {
    file: 'auth/check-inbox',
    url: '/',
    me: null,
    openScreen: requestLink,
    expectedText: 'Check your inbox',
  },
  { file: 'auth/verify', url: '/auth/verify?token=used', me: null, expectedText: /has expired/ },
  {
    file: 'onboarding/profile',
    url: '/onboarding/profile',
    me: createMeWithoutProfile(),
    expectedText: 'Introduce yourself',
  },
  {
    file: 'onboarding/pending',
    url: '/onboarding/pending',
    me: createPendingMe(),
    expectedText: 'Waiting for approval',
  },
  { file: 'join', url: '/join', me: createMeWithoutBuilding(), expectedText: 'Join your building' },
  {
    file: 'building/new',
    url: '/building/new',
    me: createMeWithoutBuilding(),
    expectedText: 'Create building',
  },
  {
    file: 'building/created',
    url: '/building/new',
    me: createMeWithoutBuilding(),
    openScreen: submitBuilding,
    expectedText: 'The lights are on',
  },
  { file: 'building/invite', url: '/building/invite', expectedText: 'K7MP 4XRD' },
  {
    file: 'building/members',
    url: '/building/members',
    me: createAdminMe(),
    expectedText: 'Requests',
  },
  {
    file: 'building/reports',
    url: '/building/reports',
    me: createAdminMe(),
    expectedText: 'All quiet in the building.',
  },
  {
    file: 'building/settings',
    url: '/building/settings',
    me: createAdminMe(),
    expectedText: 'Admins',
  },
  { file: 'building/info/index', url: '/building/info', expectedText: 'Nothing here yet' },
  {
    file: 'building/info/[entryId]',
    url: '/building/info/entry-id',
    me: createAdminMe(),
    expectedText: 'New entry',
  },
  { file: 'invite/[code]', url: '/invite/K7MP4XRD', me: null, expectedText: 'K7MP 4XRD' },
  { file: '(tabs)/index', url: '/', expectedText: 'The lift is repaired' },
  { file: '(tabs)/conversations', url: '/conversations', expectedText: 'Hello' },
  { file: '(tabs)/directory', url: '/directory', expectedText: '1 neighbor' },
  { file: '(tabs)/settings', url: '/settings', expectedText: 'Sign out' },
  { file: 'posts/search', url: '/posts/search', expectedText: 'Find an earlier post' },
  { file: 'posts/new', url: '/posts/new', expectedText: 'To everyone at Rue Test 12' },
  { file: 'posts/[postId]/index', url: `/posts/${POST_ID}`, expectedText: 'The lift is repaired' },
  {
    file: 'posts/[postId]/attendees',
    url: `/posts/${POST_ID}/attendees`,
    expectedText: 'Hugo Petit',
  },
  { file: 'posts/[postId]/edit', url: `/posts/${POST_ID}/edit`, expectedText: 'Save' },
  {
    file: 'photos',
    url: '/',
    openScreen: () => pressButton('Photo 2 of 2'),
    expectedText: 'Photo 2 of 2',
  },
  { file: 'chats/new', url: '/chats/new', expectedText: 'New message' },
  { file: 'chats/[conversationId]', url: CHAT_URL, expectedText: 'Hello' },
  { file: 'residents/[userId]', url: `/residents/${NEIGHBOR_ID}`, expectedText: 'Apartment 5A' },
  { file: 'account/profile', url: '/account/profile', expectedText: 'Edit profile' },
  { file: 'account/blocked', url: '/account/blocked', expectedText: 'You haven’t blocked anyone.' },
  { file: 'account/delete', url: '/account/delete', expectedText: 'This can’t be undone' },
  { file: 'preferences/language', url: '/preferences/language', expectedText: 'Français' },
  { file: 'preferences/appearance', url: '/preferences/appearance', expectedText: 'High contrast' },
  { file: 'privacy', url: '/privacy', expectedText: 'Who is responsible' },
  { file: '+not-found', url: '/unknown', expectedText: /doesn’t lead anywhere/ },
];

async function submitBuilding(): Promise<void> {
  await fillField('Building name', 'Rue Test 12');
  fakeApi.setResponse('POST /buildings', createBuilding());
  fakeApi.setResponse('GET /me', createAdminMe());
  await pressButton('Create building');
}

describe('screens', () => {
  it('has a case for each route file in app/', () => {
    const routeFiles = getMockContext('./app')
      .keys()
      .filter((file) => !file.endsWith('/_layout.tsx') && file !== './+native-intent.tsx');

    expect(SCREENS.map(({ file }) => `./${file}.tsx`).sort()).toEqual(routeFiles.sort());
  });

  it.each(SCREENS)('renders $file', async ({ url, me, openScreen, expectedText }) => {
    fakeApi.setResponse('POST /auth/link', undefined);
    fakeApi.setError('POST /auth/verify', 410, 'link_expired');
    const post = createPost({ id: POST_ID, photos: [createPhoto(), createPhoto()] });
    serveFeed([post]);
    fakeApi.setResponse('GET /posts/{id}', post);
    fakeApi.setResponse('GET /directory', createPage([createResident()]));
    fakeApi.setResponse('GET /posts/{id}/attendees', createPage([createResident()]));
    fakeApi.setResponse('GET /privacy/notice', createPrivacyNotice());
    serveConversation([createMessage()]);

    await renderApp({ me, url });
    await openScreen?.();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});
