import AsyncStorage from '@react-native-async-storage/async-storage';
import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import type { Message } from '@/api/schema';
import { useMessageQueueStore } from '@/state/message-queue-store';
import { serveConversation } from '../../../test/chat';
import { createMessage, USER_ID } from '../../../test/factories';
import { localPhotoFiles } from '../../../test/fake-adapters';
import { fakeSocketServer } from '../../../test/fake-socket';
import { restartHeadlessApp, startHeadlessApp } from '../../../test/headless-app';
import { disconnectNetwork, reconnectNetwork } from '../../../test/network';
import { acceptUploads } from '../../../test/photos';
import { terminateAppKeepingStorage } from '../../../test/render-app';
import { enqueueMessage } from '../message-queue';

const OUTCOMES = ['acknowledged', 'requestLost', 'acknowledgementLost', 'serverError'] as const;
/** The acknowledgement timeout plus the longest retry delay. */
const MAX_ATTEMPT_DURATION_MS = 40_000;

const EVENTS = {
  disconnect: disconnectNetwork,
  reconnect: reconnectNetwork,
  restart: restartHeadlessApp,
  advanceClock: () => jest.advanceTimersByTimeAsync(6000),
};

const stepsArbitrary = fc.array(
  fc.oneof(
    fc.record({ conversationId: fc.constantFrom('first', 'second'), hasPhoto: fc.boolean() }),
    fc.constantFrom('disconnect', 'reconnect', 'restart', 'advanceClock'),
  ),
  { minLength: 1, maxLength: 30, size: 'max' },
);
const outcomesArbitrary = fc.array(fc.constantFrom(...OUTCOMES), { maxLength: 20, size: 'max' });

/** Deduplicates by id, as the server does. Attempts beyond outcomes are acknowledged. */
function serveMessages(outcomes: (typeof OUTCOMES)[number][]): Map<string, Message> {
  const storedMessages = new Map<string, Message>();
  const remainingOutcomes = [...outcomes];
  fakeSocketServer.setHandler('message:send', ({ id, conversationId, text }) => {
    const outcome = remainingOutcomes.shift();
    if (outcome === 'requestLost') return undefined;
    if (outcome === 'serverError') return { error: { code: 'internal_error', message: outcome } };
    const sequence = storedMessages.size + 1;
    const message =
      storedMessages.get(id) ??
      createMessage({ id, conversationId, text, sequence, senderId: USER_ID });
    storedMessages.set(id, message);
    return outcome === 'acknowledgementLost' ? undefined : { message };
  });
  return storedMessages;
}

it('delivers each message exactly once and in order, under any sequence of faults', async () => {
  serveConversation([]);
  acceptUploads();

  const property = fc.asyncProperty(stepsArbitrary, outcomesArbitrary, async (steps, outcomes) => {
    const storedMessages = serveMessages(outcomes);
    const expectedMessages: { conversationId: string; text: string }[] = [];
    await startHeadlessApp();

    for (const [index, step] of steps.entries()) {
      if (typeof step === 'string') {
        await EVENTS[step]();
        continue;
      }
      const content = { conversationId: step.conversationId, text: `Message ${index}` };
      const localPhoto = step.hasPhoto ? { fileName: `${index}.jpg` } : undefined;
      if (localPhoto) localPhotoFiles.add(localPhoto.fileName);
      enqueueMessage({ ...content, localPhoto });
      expectedMessages.push(content);
    }
    await reconnectNetwork();
    await jest.advanceTimersByTimeAsync(outcomes.length * MAX_ATTEMPT_DURATION_MS);

    // The sort is stable, so it keeps the order within each conversation.
    expect(sortBy([...storedMessages.values()], ['conversationId'])).toMatchObject(
      sortBy(expectedMessages, ['conversationId']),
    );
    expect(useMessageQueueStore.getState().messages).toEqual([]);
  });

  await fc.assert(
    property.afterEach(async () => {
      await terminateAppKeepingStorage();
      await AsyncStorage.clear();
    }),
    { seed: 20260310, numRuns: 100 },
  );
});
