import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { CHAT_URL, serveConversation } from '../../../../test/chat';
import { createAdminMe, createPage, NEIGHBOR_ID } from '../../../../test/factories';
import { fakeApi, type Route } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';

const QUERY_SCREENS: { url: string; route: Route; emptyText: string }[] = [
  { url: '/', route: 'GET /feed', emptyText: 'No posts yet — share something with your building.' },
  {
    url: '/conversations',
    route: 'GET /conversations',
    emptyText: 'No conversations yet — say hello to a neighbor.',
  },
  { url: '/directory', route: 'GET /directory', emptyText: 'You’re the only one here so far.' },
  { url: '/chats/new', route: 'GET /directory', emptyText: 'You’re the only one here so far.' },
  {
    url: CHAT_URL,
    route: 'GET /conversations/{id}/messages',
    emptyText: 'Say hello to Hugo Petit',
  },
  {
    url: `/residents/${NEIGHBOR_ID}`,
    route: 'GET /directory',
    emptyText: 'This neighbor is no longer in the building.',
  },
  { url: '/building/members', route: 'GET /members/requests', emptyText: 'Nobody is waiting' },
  { url: '/building/reports', route: 'GET /reports', emptyText: 'All quiet in the building.' },
  { url: '/account/blocked', route: 'GET /blocks', emptyText: 'You haven’t blocked anyone.' },
];

describe.each(QUERY_SCREENS)('$url', ({ url, route, emptyText }) => {
  beforeEach(() => serveConversation([]));

  it('shows the loading state until the response arrives', async () => {
    fakeApi.setPending(route);

    await renderApp({ me: createAdminMe(), url });

    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  it('shows the empty state for an empty list', async () => {
    await renderApp({ me: createAdminMe(), url });

    expect(screen.getByText(emptyText)).toBeVisible();
  });

  it('leaves the error state after a successful retry', async () => {
    fakeApi.setNetworkError(route);
    await renderApp({ me: createAdminMe(), url });
    await screen.findByText(/Can’t reach Palier/);
    fakeApi.setResponse(route, createPage([]));

    await pressButton('Try again');

    expect(screen.getByText(emptyText)).toBeVisible();
  });
});
