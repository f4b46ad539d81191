import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { writeZip } from '../../src/modules/export/write-zip.js';

/** Returns one entry that never ends, and the names of its generators that have been closed. */
function createInfiniteEntries() {
  const closedGenerators = new Set<string>();
  async function* generateContent() {
    try {
      for (;;) yield randomUUID();
    } finally {
      closedGenerators.add('content');
    }
  }
  async function* generateEntries() {
    try {
      yield { path: 'infinite.txt', content: generateContent(), shouldCompress: true };
    } finally {
      closedGenerators.add('entries');
    }
  }
  return { entries: generateEntries(), closedGenerators };
}

describe('writeZip', () => {
  it('closes its sources when a stalled destination disconnects', async () => {
    const { entries, closedGenerators } = createInfiniteEntries();
    const destination = new PassThrough();
    const completion = writeZip(entries, destination);
    await expect.poll(() => destination.writableNeedDrain).toBe(true);

    destination.destroy();
    await completion;

    await expect.poll(() => closedGenerators).toEqual(new Set(['content', 'entries']));
  });

  it('closes entries when the destination is already disconnected', async () => {
    const { entries, closedGenerators } = createInfiniteEntries();

    await writeZip(entries, new PassThrough().destroy());

    await expect.poll(() => closedGenerators.has('entries')).toBe(true);
  });
});
