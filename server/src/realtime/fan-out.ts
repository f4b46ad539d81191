import { chunk } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';

const RECIPIENTS_PER_TURN = 50;

/**
 * Calls deliver for one batch of userIds per event loop turn, the first at once, so that an event
 * for a large building does not delay chat. A batch is never empty.
 */
export async function fanOut(userIds: string[], deliver: (batch: string[]) => void): Promise<void> {
  for (const [index, batch] of chunk(userIds, RECIPIENTS_PER_TURN).entries()) {
    if (index > 0) await setImmediate();
    deliver(batch);
  }
}
