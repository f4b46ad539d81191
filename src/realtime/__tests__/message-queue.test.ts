import { expireSession, signOut, startSession } from '@/lifecycle/session';
import { useMessageQueueStore } from '@/state/message-queue-store';
import { advanceTime, runAction } from '../../../test/actions';
import {
  acceptMessages,
  getSentTexts,
  refuseMessages,
  serveConversation,
} from '../../../test/chat';
import {
  CONVERSATION_ID,
  createMessage,
  createSession,
  NEIGHBOR_ID,
  USER_ID,
} from '../../../test/factories';
import { localPhotoFiles } from '../../../test/fake-adapters';
import { fakeApi } from '../../../test/fake-api';
import { fakeSocketServer } from '../../../test/fake-socket';
import { restartHeadlessApp, startHeadlessApp } from '../../../test/headless-app';
import { disconnectNetwork, reconnectNetwork } from '../../../test/network';
import { acceptUploads, getUploadedFileNames } from '../../../test/photos';
import { enqueueMessage } from '../message-queue';

const getQueuedMessages = () => useMessageQueueStore.getState().messages;
const getSentIds = () => fakeSocketServer.getPayloads('message:send').map(({ id }) => id);

function enqueueText(text: string, conversationId = CONVERSATION_ID): Promise<void> {
  return runAction(() => enqueueMessage({ conversationId, text }));
}

function enqueuePhoto(fileName: string): Promise<void> {
  localPhotoFiles.add(fileName);
  return runAction(() =>
    enqueueMessage({ conversationId: CONVERSATION_ID, localPhoto: { fileName } }),
  );
}

/** Fails each send. The returned array collects the milliseconds between consecutive attempts. */
function recordRetryDelays(
  code: 'internal_error' | 'rate_limited',
  retryAfterSeconds?: number,
): number[] {
  const delays: number[] = [];
  let lastAttemptAt: number | undefined;
  fakeSocketServer.setHandler('message:send', () => {
    if (lastAttemptAt) delays.push(Date.now() - lastAttemptAt);
    lastAttemptAt = Date.now();
    return { error: { code, message: code, retryAfterSeconds } };
  });
  return delays;
}

beforeEach(async () => {
  serveConversation([]);
  acceptMessages();
  acceptUploads();
  await startHeadlessApp();
});

describe('messages queued offline', () => {
  beforeEach(disconnectNetwork);

  it('are sent once and in order after a restart, except the one that is refused', async () => {
    fakeSocketServer.setHandler('message:send', ({ id, conversationId }) =>
      conversationId === 'blocked'
        ? { error: { code: 'cannot_message', message: 'The recipient cannot be messaged' } }
        : { message: createMessage({ id, senderId: USER_ID }) },
    );
    await enqueueText('Refused', 'blocked');
    for (const text of ['1', '2', '3']) await enqueueText(text);

    await restartHeadlessApp();
    await reconnectNetwork();

    expect(getSentTexts()).toEqual(['Refused', '1', '2', '3']);
    expect(getQueuedMessages()).toMatchObject([{ text: 'Refused', errorCode: 'cannot_message' }]);
  });

  it('keep their photo across a restart', async () => {
    await enqueuePhoto('door.jpg');

    await restartHeadlessApp();
    await reconnectNetwork();

    expect(fakeSocketServer.getPayloads('message:send')).toMatchObject([
      { photoPath: 'uploads/door.jpg' },
    ]);
  });

  it.each([
    ['are not sent for another user after a sign-out', signOut, NEIGHBOR_ID, []],
    ['are not sent for another user after a 401', expireSession, NEIGHBOR_ID, []],
    ['are sent for the same user after a 401', expireSession, USER_ID, ['Hi']],
  ])('%s', async (_title, endSession, userId, expectedTexts) => {
    await enqueueText('Hi');
    await runAction(endSession);
    await reconnectNetwork();

    await runAction(() => startSession(createSession({ userId, sessionToken: 'next-token' })));

    expect(getSentTexts()).toEqual(expectedTexts);
  });
});

describe('a pending upload', () => {
  it.each([
    ['blocks the later messages of its conversation', CONVERSATION_ID, []],
    ['does not block another conversation', 'other-id', ['Hi']],
  ])('%s', async (_title, conversationId, expectedTexts) => {
    fakeApi.setPending('POST /media');
    await enqueuePhoto('door.jpg');

    await enqueueText('Hi', conversationId);

    expect(getSentTexts()).toEqual(expectedTexts);
  });
});

describe('a lost acknowledgement', () => {
  beforeEach(() => fakeSocketServer.setHandler('message:send', () => undefined));

  it('causes a retry with the same id', async () => {
    await enqueueText('Hi');
    const [id] = getSentIds();
    acceptMessages();

    await advanceTime(60_000);

    expect(getSentIds()).toEqual([id, id]);
  });

  it('causes no retry once message:new confirms the message', async () => {
    await enqueueText('Hi');
    const [id] = getSentIds();

    fakeSocketServer.emitEvent('message:new', createMessage({ id, senderId: USER_ID }));
    await advanceTime(60_000);

    expect(getSentIds()).toEqual([id]);
  });

  it('causes no second upload', async () => {
    await enqueuePhoto('door.jpg');

    await restartHeadlessApp();

    expect(getSentIds()).toHaveLength(2);
    expect(getUploadedFileNames()).toEqual(['door.jpg']);
  });
});

describe('the retry delay', () => {
  it('doubles up to 30 seconds', async () => {
    const delays = recordRetryDelays('internal_error');

    await enqueueText('Hi');
    await advanceTime(100_000);

    expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it('starts again at 1 second on a new connection', async () => {
    recordRetryDelays('internal_error');
    await enqueueText('Hi');
    await advanceTime(100_000);
    await disconnectNetwork();
    const delays = recordRetryDelays('internal_error');

    await reconnectNetwork();
    await advanceTime(1000);

    expect(delays).toEqual([1000]);
  });

  it('is the retryAfterSeconds of a rate limit', async () => {
    const delays = recordRetryDelays('rate_limited', 45);

    await enqueueText('Hi');
    await advanceTime(60_000);

    expect(delays).toEqual([45_000]);
  });
});

describe('a message answered with storage_unavailable', () => {
  it('is resent until the server stores it', async () => {
    fakeSocketServer.setHandler('message:send', () => ({
      error: { code: 'storage_unavailable', message: 'The disk is full' },
    }));
    await enqueueText('Hi');
    acceptMessages();

    await advanceTime(1000);

    expect(getSentTexts()).toEqual(['Hi', 'Hi']);
    expect(getQueuedMessages()).toEqual([]);
  });
});

describe('a refused message', () => {
  beforeEach(async () => {
    refuseMessages();
    await enqueueText('Refused');
    acceptMessages();
  });

  it('is not resent after a restart', async () => {
    await restartHeadlessApp();

    expect(getSentTexts()).toEqual(['Refused']);
  });

  it('does not block the next message', async () => {
    await enqueueText('Next');

    expect(getSentTexts()).toEqual(['Refused', 'Next']);
  });
});
