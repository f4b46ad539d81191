import { screen } from '@testing-library/react-native';
import type { Post } from '@/api/schema';
import { advanceTime, openRoute, pressButton, pressElement } from '../../../../test/actions';
import { createPost, POST_ID, YESTERDAY } from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { disconnectNetwork, reconnectNetwork } from '../../../../test/network';
import { createEventPost, createPollPost } from '../../../../test/post-factories';
import { POST_URL, servePost } from '../../../../test/posts';
import { renderApp } from '../../../../test/render-app';

const RESPONSE_DELAY_MS = 1000;
const plainPost = createPost({ id: POST_ID });

async function renderFeed(post: Post): Promise<void> {
  servePost(post);
  await renderApp();
}

describe.each([
  {
    action: 'a reaction',
    post: plainPost,
    route: 'PUT /posts/{id}/reaction',
    role: 'checkbox',
    name: /thanks/i,
  },
  {
    action: 'an RSVP',
    post: createEventPost(),
    route: 'PUT /posts/{id}/rsvp',
    role: 'radio',
    name: 'Going',
  },
  {
    action: 'a vote',
    post: createPollPost(),
    route: 'PUT /posts/{id}/vote',
    role: 'radio',
    name: /^White/,
  },
] as const)('$action', ({ post, route, role, name }) => {
  it('shows before the response arrives', async () => {
    fakeApi.setPending(route);
    await renderFeed(post);

    await pressElement(role, name);

    expect(screen.getByRole(role, { name })).toBeChecked();
  });

  it('is rolled back when the request fails', async () => {
    fakeApi.setNetworkError(route);
    await renderFeed(post);

    await pressElement(role, name);

    expect(screen.getByRole(role, { name })).not.toBeChecked();
    expect(screen.getByText(/Can’t reach Palier/)).toBeVisible();
  });
});

describe('two quick taps on Thanks', () => {
  beforeEach(async () => {
    const reactedPost = { ...plainPost, hasReacted: true, reactionCount: 1 };
    fakeApi.setDelayedResponse('PUT /posts/{id}/reaction', reactedPost, RESPONSE_DELAY_MS);
    fakeApi.setPending('DELETE /posts/{id}/reaction');
    await renderFeed(plainPost);
    await pressElement('checkbox', 'Thanks');
    await pressElement('checkbox', '1 thanks');
  });

  it('send the second request only after the first response', async () => {
    const earlyRequests = fakeApi.getRequests('DELETE /posts/{id}/reaction');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(earlyRequests).toHaveLength(0);
    expect(fakeApi.getRequests('DELETE /posts/{id}/reaction')).toHaveLength(1);
  });

  it('keep the state of the second tap when the first response arrives', async () => {
    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByRole('checkbox', { name: 'Thanks' })).not.toBeChecked();
  });

  it('roll back to the first response when the second request fails', async () => {
    fakeApi.setNetworkError('DELETE /posts/{id}/reaction');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByRole('checkbox', { name: '1 thanks' })).toBeChecked();
  });
});

describe('a rollback in the feed', () => {
  it('ignores the older copy that Post detail cached', async () => {
    await renderFeed(plainPost);
    await openRoute(POST_URL);
    await pressButton('Back');
    await disconnectNetwork();
    servePost({ ...plainPost, reactionCount: 5 });
    await reconnectNetwork();
    fakeApi.setNetworkError('PUT /posts/{id}/reaction');

    await pressElement('checkbox', '5 thanks');

    expect(screen.getByRole('checkbox', { name: '5 thanks' })).not.toBeChecked();
  });
});

describe('after the deadline', () => {
  it('a poll disables its options', async () => {
    await renderFeed(createPollPost({ closesAt: YESTERDAY }));

    expect(screen.getByRole('radio', { name: /^White/ })).toBeDisabled();
  });

  it('an event offers no RSVP', async () => {
    await renderFeed(createEventPost({ startsAt: YESTERDAY }));

    expect(screen.getByText(/Over/)).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Going' })).toBeNull();
  });
});
