import { screen } from '@testing-library/react-native';
import { fillField, pressButton, receiveEvent, runAction } from '../../../../test/actions';
import { createOwnPerson, createPage, createPost, NOW, POST_ID } from '../../../../test/factories';
import { abortPendingRequests, fakeApi } from '../../../../test/fake-api';
import { createComment } from '../../../../test/post-factories';
import { POST_URL, servePost } from '../../../../test/posts';
import { renderApp, restartApp } from '../../../../test/render-app';

const CREATE_ROUTE = 'POST /posts/{id}/comments';
const text = 'At last';

async function sendComment(): Promise<void> {
  await renderApp({ url: POST_URL });
  await fillField('Write a comment', text);
  await pressButton('Send');
}

beforeEach(() => servePost(createPost({ id: POST_ID })));

describe('sending a comment', () => {
  it('shows it as Sending before the response arrives', async () => {
    fakeApi.setPending(CREATE_ROUTE);

    await sendComment();

    expect(screen.getByLabelText('Marie Durand, At last, Sending')).toBeVisible();
  });

  it('replaces it with the stored comment', async () => {
    fakeApi.setHandler(CREATE_ROUTE, ({ body }) =>
      createComment({ ...body, author: createOwnPerson() }),
    );

    await sendComment();

    expect(screen.getByLabelText(/At last/)).toHaveAccessibleName(
      'Marie Durand, At last, 2C · now',
    );
  });

  it('ignores a lost response after the socket confirmed the comment', async () => {
    fakeApi.setPending(CREATE_ROUTE);
    await sendComment();
    const [body] = fakeApi.getBodies(CREATE_ROUTE);
    await receiveEvent('comment:new', createComment({ ...body, author: createOwnPerson() }));

    await runAction(abortPendingRequests);

    expect(screen.getByLabelText(/At last/)).toHaveAccessibleName(
      'Marie Durand, At last, 2C · now',
    );
  });
});

describe('a failed comment', () => {
  beforeEach(() => fakeApi.setNetworkError(CREATE_ROUTE));

  it('shows the reason for a refusal', async () => {
    fakeApi.setError(CREATE_ROUTE, 409, 'comments_closed');

    await sendComment();

    expect(screen.getByText('Comments are closed.')).toBeVisible();
  });

  it('states the delay of a rate limit', async () => {
    fakeApi.setError(CREATE_ROUTE, 429, 'rate_limited', { retryAfterSeconds: 30 });

    await sendComment();

    expect(screen.getByText(/Try again in 30 seconds/)).toBeVisible();
  });

  it('is retried with the same id', async () => {
    await sendComment();
    const [firstBody] = fakeApi.getBodies(CREATE_ROUTE);

    await pressButton('Try again');

    expect(fakeApi.getBodies(CREATE_ROUTE)).toEqual([firstBody, { id: firstBody?.id, text }]);
  });

  it('is retried with the same id after a restart', async () => {
    await sendComment();
    const [firstBody] = fakeApi.getBodies(CREATE_ROUTE);
    await restartApp(POST_URL);

    await pressButton('Try again');

    expect(fakeApi.getBodies(CREATE_ROUTE)).toEqual([firstBody, { id: firstBody?.id, text }]);
  });

  it('can be discarded', async () => {
    await sendComment();

    await pressButton('Discard');

    expect(screen.queryByText(text)).toBeNull();
  });
});

describe('the comments of a post', () => {
  it('are listed oldest first', async () => {
    const comments = [createComment({ text: 'Reply 2' }), createComment({ text: 'Reply 1' })];
    fakeApi.setResponse('GET /posts/{id}/comments', createPage(comments));

    await renderApp({ url: POST_URL });

    expect(screen.getAllByText(/^Reply \d/)[0]).toHaveTextContent('Reply 1');
  });

  it('gain a comment on comment:new', async () => {
    await renderApp({ url: POST_URL });

    await receiveEvent('comment:new', createComment({ text }));

    expect(screen.getByText(text)).toBeVisible();
  });

  it('lose a comment on comment:deleted', async () => {
    const comment = createComment();
    fakeApi.setResponse('GET /posts/{id}/comments', createPage([comment]));
    await renderApp({ url: POST_URL });

    await receiveEvent('comment:deleted', { postId: POST_ID, commentId: comment.id });

    expect(screen.getByText('No comments yet.')).toBeVisible();
  });

  it('have no input once they are closed', async () => {
    servePost(createPost({ id: POST_ID, commentsClosedAt: NOW }));

    await renderApp({ url: POST_URL });

    expect(screen.getByText('Comments are closed.')).toBeVisible();
    expect(screen.queryByLabelText('Write a comment')).toBeNull();
  });
});
