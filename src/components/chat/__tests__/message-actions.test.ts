import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import type { Message } from '@/api/schema';
import {
  fillField,
  longPressButton,
  pressAndConfirm,
  pressButton,
  receiveEvent,
} from '../../../../test/actions';
import { acceptMessages, CHAT_URL, serveConversation } from '../../../../test/chat';
import {
  CONVERSATION_ID,
  createMessage,
  createPhoto,
  NOW,
  USER_ID,
} from '../../../../test/factories';
import { localPhotoFiles } from '../../../../test/fake-adapters';
import { fakeApi } from '../../../../test/fake-api';
import { fakeSocketServer } from '../../../../test/fake-socket';
import {
  acceptUploads,
  createImageSource,
  getImageSources,
  getUploadedFileNames,
  reportUploadProgress,
  setPickedPhotos,
} from '../../../../test/photos';
import { renderApp } from '../../../../test/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const neighborMessage = createMessage({ text: 'Are you home?' });
const ownMessage = createMessage({ text: 'Wrong chat', senderId: USER_ID });

const markDeleted = (message: Message): Message => ({ ...message, text: null, deletedAt: NOW });

async function renderChat(messages: Message[]): Promise<void> {
  serveConversation(messages);
  await renderApp({ url: CHAT_URL });
}

beforeEach(() => {
  acceptMessages();
  acceptUploads();
});

describe('chat photo', () => {
  async function attachPhoto(fileName: string): Promise<void> {
    setPickedPhotos([fileName]);
    await pressButton('Add a photo');
    await pressButton('Choose from gallery');
  }

  beforeEach(async () => {
    await renderChat([]);
    await attachPhoto('a.jpg');
  });

  it('is sent without text', async () => {
    await pressButton('Send');

    expect(getImageSources()).toEqual([createImageSource('uploads/a.jpg', 'small')]);
  });

  it('shows its upload progress', async () => {
    fakeApi.setPending('POST /media');
    await pressButton('Send');

    await reportUploadProgress(0.4);

    expect(screen.getByRole('progressbar', { name: 'Uploading photo' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  it('is uploaded again when the upload has expired', async () => {
    fakeSocketServer.setHandler('message:send', () => {
      acceptMessages();
      return { error: { code: 'media_not_found', message: 'photoPath has expired' } };
    });

    await pressButton('Send');

    expect(getUploadedFileNames()).toEqual(['a.jpg', 'a.jpg']);
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  });

  it('shows the reason for a refused upload', async () => {
    fakeApi.setError('POST /media', 413, 'photo_too_large');

    await pressButton('Send');

    expect(screen.getByText(/The limit is 10 MB/)).toBeVisible();
  });

  it('leaves no local file after it is sent', async () => {
    await pressButton('Send');

    expect([...localPhotoFiles]).toEqual([]);
  });

  it('leaves no local file after another photo replaces it', async () => {
    await attachPhoto('b.jpg');

    expect([...localPhotoFiles]).toEqual(['b.jpg']);
  });
});

describe('reply', () => {
  const reply = createMessage({
    sequence: 2,
    senderId: USER_ID,
    text: 'Yes',
    replyToMessageId: neighborMessage.id,
  });

  async function writeReply(): Promise<void> {
    await renderChat([neighborMessage]);
    await longPressButton(/Are you home/);
    await pressButton('Reply');
    await fillField('Message', 'Yes');
  }

  it('sends only the id of the quoted message', async () => {
    await writeReply();

    await pressButton('Send');

    expect(fakeSocketServer.getPayloads('message:send')).toEqual([
      {
        id: expect.any(String),
        conversationId: CONVERSATION_ID,
        text: 'Yes',
        replyToMessageId: neighborMessage.id,
      },
    ]);
  });

  it('sends a plain message after Cancel reply', async () => {
    await writeReply();
    await pressButton('Cancel reply');

    await pressButton('Send');

    expect(screen.getByRole('button', { name: 'You, Yes, 12:00, Sent' })).toBeVisible();
  });

  it('fetches a quoted message that is outside the loaded history', async () => {
    fakeApi.setResponse('GET /messages/{id}', neighborMessage);

    await renderChat([reply]);

    expect(await screen.findByText('Are you home?')).toBeVisible();
  });

  it('leaves no quote of a deleted message', async () => {
    await renderChat([neighborMessage, reply]);

    await receiveEvent('message:deleted', markDeleted(neighborMessage));

    expect(screen.queryByText(/Are you home/)).toBeNull();
    expect(screen.getAllByText('Message deleted')).toHaveLength(2);
  });
});

describe('message menu', () => {
  it('deletes an own message after a confirmation', async () => {
    fakeApi.setResponse('DELETE /messages/{id}', undefined);
    fakeApi.setResponse('GET /messages/{id}', markDeleted(ownMessage));
    await renderChat([ownMessage]);
    await longPressButton(/Wrong chat/);

    await pressAndConfirm('Delete for both');

    expect(fakeApi.getPaths('DELETE /messages/{id}')).toEqual([`/messages/${ownMessage.id}`]);
    expect(screen.getByText('Message deleted')).toBeVisible();
  });

  it('offers no deletion of a received message', async () => {
    await renderChat([neighborMessage]);

    await longPressButton(/Are you home/);

    expect(screen.getByRole('button', { name: 'Reply' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete for both' })).toBeNull();
  });

  it('opens on a long press of a photo', async () => {
    await renderChat([{ ...ownMessage, text: null, photo: createPhoto() }]);

    await longPressButton('Photo 1 of 1');

    expect(screen.getByRole('button', { name: 'Delete for both' })).toBeVisible();
  });

  it('copies the text', async () => {
    await renderChat([neighborMessage]);
    await longPressButton(/Are you home/);

    await pressButton('Copy');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Are you home?');
  });
});
