import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressElement, receiveEvent } from '../../../../test/actions';
import { createAdminMe, createPage, createPost, NOW } from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { createEvent, createPollPost } from '../../../../test/post-factories';
import { serveFeed } from '../../../../test/posts';
import { renderApp } from '../../../../test/render-app';

describe('feed filters', () => {
  it.each([
    ['Events', 'Bring a glass'],
    ['Help', 'Who has a ladder?'],
    ['Polls', 'Which color?'],
  ])('%s lists only its kind of post', async (label, expectedText) => {
    serveFeed([
      createPost(),
      createPost({ kind: 'event', text: 'Bring a glass', event: createEvent() }),
      createPost({ kind: 'helpRequest', text: 'Who has a ladder?' }),
      createPollPost(),
    ]);
    await renderApp();

    await pressElement('radio', label);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getAllByLabelText('Post options')).toHaveLength(1);
  });
});

describe('feed search', () => {
  beforeEach(async () => {
    fakeApi.setHandler('GET /feed', ({ query }) =>
      createPage(query.q === 'lift' ? [createPost()] : []),
    );
    await renderApp({ url: '/posts/search' });
  });

  it('lists the results for the trimmed query', async () => {
    await fillField('Words to look for', ' lift ');

    expect(await screen.findByText('The lift is repaired')).toBeVisible();
  });

  it('names a query that has no result', async () => {
    await fillField('Words to look for', 'piano');

    expect(await screen.findByText('No post matches “piano”')).toBeVisible();
  });
});

describe('pinned notices', () => {
  const post = createPost({ text: 'Water off' });
  const pinnedPost = { ...post, pinnedAt: NOW };

  async function openPinMenu(): Promise<void> {
    serveFeed([post]);
    await renderApp({ me: createAdminMe() });
    await pressButton('Post options');
    await pressButton('Pin above the feed');
  }

  it('show a post that the admin pins', async () => {
    await openPinMenu();
    fakeApi.setResponse('PUT /posts/{id}/pin', pinnedPost);
    serveFeed([pinnedPost]);

    await pressButton('Pin');

    expect(await screen.findByLabelText('Pinned, Water off')).toBeVisible();
  });

  it('are mailed on request', async () => {
    await openPinMenu();
    fakeApi.setResponse('PUT /posts/{id}/pin', pinnedPost);

    await pressButton(/^Pin and send by email/);

    await screen.findByText('Pinned above the feed');
    expect(fakeApi.getBodies('PUT /posts/{id}/pin')).toEqual([{ shouldMail: true }]);
  });

  it('name the limit when the server refuses a pin', async () => {
    await openPinMenu();
    fakeApi.setError('PUT /posts/{id}/pin', 409, 'too_many_pins');

    await pressButton('Pin');

    expect(await screen.findByText(/Up to 3 posts can be pinned/)).toBeVisible();
  });

  it('show a newly pinned post that is not in the cache', async () => {
    serveFeed([createPost()]);
    await renderApp();
    serveFeed([pinnedPost]);

    await receiveEvent('post:updated', { postId: post.id, isPinned: true });

    expect(screen.getByLabelText('Pinned, Water off')).toBeVisible();
  });
});
