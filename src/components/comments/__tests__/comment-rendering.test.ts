import { fillField, receiveEvent } from '../../../../test/actions';
import { createPage, createPost, POST_ID } from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { createComment } from '../../../../test/post-factories';
import { POST_URL, servePost } from '../../../../test/posts';
import { renderApp } from '../../../../test/render-app';
import { recordRenderedIds } from '../../../../test/render-profiler';

// Each row has one Touchable, whose label contains the text of its comment.
jest.mock('@/components/ui/touchable', () =>
  jest.requireActual('../../../../test/render-profiler').profileModule('@/components/ui/touchable'),
);

async function recordRenderedRows(runStep: () => Promise<void>): Promise<string[]> {
  const labels = await recordRenderedIds(runStep);
  return labels.flatMap((label) => label.match(/Comment \d+/g) ?? []);
}

describe('a comment thread', () => {
  beforeEach(async () => {
    servePost(createPost({ id: POST_ID, commentCount: 2 }));
    fakeApi.setResponse(
      'GET /posts/{id}/comments',
      createPage([createComment({ text: 'Comment 2' }), createComment({ text: 'Comment 1' })]),
    );
    await renderApp({ url: POST_URL });
  });

  it('renders no row while the user types', async () => {
    const renderedRows = await recordRenderedRows(() => fillField('Write a comment', 'Hi'));

    expect(renderedRows).toEqual([]);
  });

  it('renders only the row of an incoming comment', async () => {
    const comment = createComment({ text: 'Comment 3' });

    const renderedRows = await recordRenderedRows(() => receiveEvent('comment:new', comment));

    expect(renderedRows).toEqual(['Comment 3']);
  });
});
