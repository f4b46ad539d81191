import { screen } from '@testing-library/react-native';
import { pressAndConfirm, pressButton } from '../../../../test/actions';
import { CHAT_URL, serveConversation } from '../../../../test/chat';
import {
  createNeighbor,
  createPage,
  createResident,
  NEIGHBOR_ID,
} from '../../../../test/factories';
import { fakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';

function serveBlockedNeighbor(): void {
  fakeApi.setResponse(
    'GET /blocks',
    createPage([{ userId: NEIGHBOR_ID, person: createNeighbor() }]),
  );
}

describe('blocks', () => {
  beforeEach(() => {
    serveConversation([]);
    fakeApi.setResponse('GET /directory', createPage([createResident()]));
    fakeApi.setHandler('PUT /blocks/{userId}', serveBlockedNeighbor);
    fakeApi.setHandler('DELETE /blocks/{userId}', () =>
      fakeApi.setResponse('GET /blocks', createPage([])),
    );
  });

  it('blocks a neighbor from their profile', async () => {
    await renderApp({ url: `/residents/${NEIGHBOR_ID}` });

    await pressAndConfirm('Block');

    expect(fakeApi.getPaths('PUT /blocks/{userId}')).toEqual([`/blocks/${NEIGHBOR_ID}`]);
  });

  it('replaces the chat input with Unblock', async () => {
    await renderApp({ url: CHAT_URL });
    await pressButton('Options');

    await pressAndConfirm('Block');

    expect(screen.getByRole('button', { name: 'Unblock' })).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('restores the chat input after Unblock', async () => {
    serveBlockedNeighbor();
    await renderApp({ url: CHAT_URL });

    await pressButton('Unblock');

    expect(screen.getByLabelText('Message')).toBeVisible();
  });

  it('unblocks a neighbor from the blocked list', async () => {
    serveBlockedNeighbor();
    await renderApp({ url: '/settings' });
    await pressButton('Blocked neighbors');

    await pressButton('Unblock, Hugo Petit');

    expect(screen.getByText('You haven’t blocked anyone.')).toBeVisible();
  });
});
