import { screen } from '@testing-library/react-native';
import { fillField, pressButton, receiveEvent } from '../../../../test/actions';
import { createNeighbor, createPage, createPost } from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { serveFeed } from '../../../../test/posts';
import { renderApp, restartApp } from '../../../../test/render-app';

describe('Feed', () => {
  it.each([
    { author: createNeighbor(), expectedLabel: 'Hugo Petit, 5A · now' },
    { author: { status: 'former' } as const, expectedLabel: 'Former resident, now' },
    { author: { status: 'deleted' } as const, expectedLabel: 'Deleted user, now' },
  ])('shows the author as $expectedLabel', async ({ author, expectedLabel }) => {
    serveFeed([createPost({ author })]);

    await renderApp();

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it('shows a post that arrives over the socket', async () => {
    await renderApp();

    await receiveEvent('post:new', createPost({ text: 'Parcel in the hall' }));

    expect(screen.getByText('Parcel in the hall')).toBeVisible();
  });

  it('loads the next page at the end of the list', async () => {
    fakeApi.setHandler('GET /feed', ({ query }) => {
      if (query.filter !== 'all') return createPage([]);
      return query.cursor === 'page-2'
        ? createPage([createPost({ text: 'Older post' })])
        : createPage([createPost()], 'page-2');
    });

    await renderApp();

    expect(await screen.findByText('Older post')).toBeVisible();
  });
});

describe('Post composer', () => {
  const text = 'Drinks on Friday';

  async function writePost(postText: string): Promise<void> {
    await renderApp();
    await pressButton('New post');
    await fillField('Post text', postText);
  }

  it('shows the published post in the feed', async () => {
    fakeApi.setHandler('POST /posts', ({ body }) => createPost(body));
    await writePost(text);

    await pressButton('Publish');

    expect(screen.getByText(text)).toBeVisible();
  });

  it('enables Publish for 2,000 emoji', async () => {
    await writePost('😂'.repeat(2000));

    expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
  });

  it.each([
    ['whitespace', ' \n '],
    ['2,001 emoji', '😂'.repeat(2001)],
  ])('disables Publish for %s', async (_, invalidText) => {
    await writePost(invalidText);

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('keeps the text when publishing fails', async () => {
    fakeApi.setNetworkError('POST /posts');
    await writePost(text);

    await pressButton('Publish');

    expect(screen.getByText(/Can’t reach Palier/)).toBeVisible();
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue(text);
  });

  it('reuses the post id for a retry', async () => {
    fakeApi.setNetworkError('POST /posts');
    await writePost(text);
    await pressButton('Publish');

    await pressButton('Publish');

    const [firstBody, secondBody] = fakeApi.getBodies('POST /posts');
    expect(secondBody).toEqual({ id: firstBody?.id, kind: 'post', text, photoPaths: [] });
  });

  it('keeps the draft after a restart', async () => {
    await writePost(text);

    await restartApp('/posts/new');

    expect(screen.getByLabelText('Post text')).toHaveDisplayValue(text);
  });
});
