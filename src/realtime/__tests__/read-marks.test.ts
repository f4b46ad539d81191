import { advanceTime, runAction } from '../../../test/actions';
import { serveConversation } from '../../../test/chat';
import { CONVERSATION_ID, USER_ID } from '../../../test/factories';
import { fakeSocketServer } from '../../../test/fake-socket';
import { restartHeadlessApp, startHeadlessApp } from '../../../test/headless-app';
import { markConversationRead } from '../read-marks';

const receipt = { conversationId: CONVERSATION_ID, userId: USER_ID, sequence: 1 };

describe('on the next connection, a read mark', () => {
  it.each([
    ['is not resent after an acknowledgement', { receipt }, 1],
    ['is not resent after a refusal', { error: { code: 'not_found', message: '' } }, 1],
    ['is resent after a lost acknowledgement', undefined, 2],
    ['is resent after an expired session', { error: { code: 'unauthenticated', message: '' } }, 2],
  ] as const)('%s', async (_title, acknowledgement, expectedCount) => {
    serveConversation([]);
    fakeSocketServer.setHandler('message:read', () => acknowledgement);
    await startHeadlessApp();
    await runAction(() => markConversationRead(CONVERSATION_ID, 1));
    await advanceTime(10_000);

    await restartHeadlessApp();

    expect(fakeSocketServer.getPayloads('message:read')).toHaveLength(expectedCount);
  });
});
