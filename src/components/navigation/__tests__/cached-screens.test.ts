import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, openRoute, pressElement, runAction } from '../../../../test/actions';
import { CHAT_URL, serveConversation } from '../../../../test/chat';
import { createMessages, createPage, createPost, createResident } from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { serveFeed } from '../../../../test/posts';
import { renderApp, restartApp } from '../../../../test/render-app';
import { recordRenderedIds } from '../../../../test/render-profiler';

jest.mock('@/components/ui/skeleton', () =>
  jest.requireActual('../../../../test/render-profiler').profileModule('@/components/ui/skeleton'),
);
jest.mock('@/components/ui/spinner', () =>
  jest.requireActual('../../../../test/render-profiler').profileModule('@/components/ui/spinner'),
);

/** Longer than the staleTime of queries and react-query's default gcTime. */
const IDLE_DURATION_MS = 6 * 60_000;

function suspendResponses(): void {
  fakeApi.setPending('GET /me');
  fakeApi.setPending('GET /feed');
  fakeApi.setPending('GET /directory');
  fakeApi.setPending('GET /conversations');
  fakeApi.setPending('GET /conversations/{id}');
  fakeApi.setPending('GET /conversations/{id}/messages');
}

beforeEach(async () => {
  serveFeed([createPost()]);
  fakeApi.setResponse(
    'GET /directory',
    createPage([createResident({ displayName: 'Nora Blanc' })]),
  );
  serveConversation(createMessages(2));
  await renderApp();
  await advanceTime(2000);
  suspendResponses();
});

describe('while the server has not responded', () => {
  it.each([
    { title: 'Feed', startUrl: '/settings', expectedText: 'The lift is repaired' },
    { title: 'Conversations', startUrl: '/', expectedText: 'Message 2' },
    { title: 'Directory', startUrl: '/', expectedText: 'Nora Blanc' },
    { title: 'Settings', startUrl: '/', expectedText: 'Marie Durand' },
  ])(
    'the $title tab opens with no loading indicator',
    async ({ title, startUrl, expectedText }) => {
      await restartApp(startUrl);

      const renderedIndicators = await recordRenderedIds(() => pressElement('tab', title));

      expect(renderedIndicators).toEqual([]);
      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('a recently opened chat opens with no loading indicator', async () => {
    await openRoute(CHAT_URL);
    await runAction(router.back);
    await advanceTime(IDLE_DURATION_MS);

    const renderedIndicators = await recordRenderedIds(() => openRoute(CHAT_URL));

    expect(renderedIndicators).toEqual([]);
    expect(screen.getByText('Message 1')).toBeVisible();
  });

  it('an uncached chat opens with a skeleton', async () => {
    const renderedIndicators = await recordRenderedIds(() => openRoute('/chats/uncached-id'));

    expect(renderedIndicators).toEqual(['Skeleton']);
  });
});
