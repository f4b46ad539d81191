import { screen } from '@testing-library/react-native';
import type { Post } from '@/api/schema';
import {
  fillField,
  openRoute,
  pressAndConfirm,
  pressButton,
  pressElement,
  receiveEvent,
} from '../../../../test/actions';
import {
  createAdminMe,
  createMe,
  createOwnPerson,
  createPhoto,
  createPost,
  NOW,
  POST_ID,
} from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { serveFeed } from '../../../../test/posts';
import { renderApp } from '../../../../test/render-app';

const ownPost = createPost({ id: POST_ID, author: createOwnPerson() });
const neighborPost = createPost({ id: POST_ID });

async function renderFeed(post: Post, me = createMe()): Promise<void> {
  serveFeed([post]);
  fakeApi.setResponse('GET /posts/{id}', post);
  await renderApp({ me });
}

async function openPostMenu(post: Post, me = createMe()): Promise<void> {
  await renderFeed(post, me);
  await openRoute(`/posts/${POST_ID}`);
  await pressButton('Post options');
}

describe('Post detail', () => {
  it('opens from the feed with every photo', async () => {
    await renderFeed(createPost({ photos: [createPhoto(), createPhoto()] }));

    await pressElement('link', 'The lift is repaired');

    expect(screen.getByText('Post')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^Photo \d of 2$/ })).toHaveLength(2);
  });

  it('shows the not-found state when the open post is deleted', async () => {
    await renderFeed(neighborPost);
    await openRoute(`/posts/${POST_ID}`);
    fakeApi.setError('GET /posts/{id}', 404, 'not_found');

    await receiveEvent('post:deleted', { postId: POST_ID });

    expect(screen.getByText('This post has been deleted.')).toBeVisible();
  });

  it.each([
    ['the author', ownPost, createMe(), ['Edit post', 'Delete post']],
    ['a resident', neighborPost, createMe(), ['Report']],
    ['an admin', neighborPost, createAdminMe(), ['Report', 'Delete post']],
  ])('offers %s only the permitted actions', async (_, post, me, expectedLabels) => {
    await openPostMenu(post, me);

    const buttons = screen.getAllByRole('button', { name: /^(Edit post|Delete post|Report)$/ });
    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expectedLabels);
  });
});

describe('editing a post', () => {
  async function submitEdit(text: string): Promise<void> {
    await openPostMenu(ownPost);
    await pressButton('Edit post');
    await fillField('Post text', text);
    await pressButton('Save');
  }

  it('shows the saved text with the Edited mark', async () => {
    fakeApi.setHandler('PUT /posts/{id}', ({ body }) => ({ ...ownPost, ...body, editedAt: NOW }));

    await submitEdit('Broken again');

    expect(screen.getByText('Broken again')).toBeVisible();
    expect(screen.getByText(/Edited/)).toBeVisible();
  });

  it('refuses blank text for a post without photos', async () => {
    await submitEdit(' ');

    expect(screen.getByText('Write something first.')).toBeVisible();
  });

  it('keeps the text when saving fails', async () => {
    fakeApi.setNetworkError('PUT /posts/{id}');

    await submitEdit('Broken again');

    expect(screen.getByText(/Can’t reach Palier/)).toBeVisible();
    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Broken again');
  });

  it('updates the feed on post:updated', async () => {
    await renderFeed(neighborPost);
    fakeApi.setResponse('GET /posts/{id}', { ...neighborPost, text: 'Broken again' });

    await receiveEvent('post:updated', { postId: POST_ID, isPinned: false });

    expect(screen.getByText('Broken again')).toBeVisible();
  });
});

describe('deleting a post', () => {
  it('returns to the feed without the post', async () => {
    await openPostMenu(ownPost);
    fakeApi.setResponse('DELETE /posts/{id}', undefined);
    fakeApi.setError('GET /posts/{id}', 404, 'not_found');

    await pressAndConfirm('Delete post');

    expect(screen.getByText(/No posts yet/)).toBeVisible();
  });

  it('updates the feed on post:deleted', async () => {
    await renderFeed(neighborPost);

    await receiveEvent('post:deleted', { postId: POST_ID });

    expect(screen.getByText(/No posts yet/)).toBeVisible();
  });
});

describe('reporting a post', () => {
  async function submitReport(): Promise<void> {
    await openPostMenu(neighborPost);
    await pressButton('Report');
    await fillField('What’s wrong? (optional)', 'Spam');
    await pressButton('Send report');
  }

  it('sends the post id and the reason', async () => {
    fakeApi.setResponse('POST /reports', { operatorEmail: null });

    await submitReport();

    expect(fakeApi.getBodies('POST /reports')).toEqual([
      { targetType: 'post', targetId: POST_ID, reason: 'Spam' },
    ]);
  });

  it('shows the operator address when no admin can review the report', async () => {
    fakeApi.setResponse('POST /reports', { operatorEmail: 'operator@example.org' });

    await submitReport();

    expect(screen.getByText(/operator@example\.org/)).toBeVisible();
  });
});
