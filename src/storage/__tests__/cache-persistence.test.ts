import AsyncStorage from '@react-native-async-storage/async-storage';
import { range, sum } from 'es-toolkit';
import { flattenPages, type Pages } from '@/api/pagination';
import { BUILDING_KEY, queryClient } from '@/api/query-client';
import type { Message } from '@/api/schema';
import { advanceTime, setAppState } from '../../../test/actions';
import { createMessages, createPage } from '../../../test/factories';
import { restartHeadlessApp, startHeadlessApp } from '../../../test/headless-app';
import { serializeStorage } from '../../../test/storage';
import { flushCache } from '../cache-persistence';
import { clearPrivateData } from '../clear-private-data';

const getHistoryKey = (index: number) => [BUILDING_KEY, 'messages', index];

/** A history with a higher index counts as more recent. */
function cacheHistory(index: number, messages = createMessages(1)): void {
  queryClient.setQueryData(
    getHistoryKey(index),
    { pages: [createPage([...messages].reverse())], pageParams: [undefined] },
    { updatedAt: Date.now() + index },
  );
}

function getHistory(index: number): Message[] | undefined {
  const pages = queryClient.getQueryData<Pages<Message>>(getHistoryKey(index));
  return pages && flattenPages(pages).reverse();
}

async function getCacheKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('palier.cache.'));
}

async function getStoredByteCounts(): Promise<number[]> {
  const entries = await AsyncStorage.multiGet(await getCacheKeys());
  return entries.map(([, value]) => Buffer.byteLength(value ?? ''));
}

beforeEach(startHeadlessApp);

describe('cache bounds', () => {
  it.each(['a', '😂'])('store under 1 MB for 1,000 messages of 4,000 × %s', async (character) => {
    cacheHistory(0, createMessages(1000, { text: character.repeat(4000) }));

    await flushCache();

    const [byteCount] = await getStoredByteCounts();
    expect(byteCount).toBeLessThan(1_000_000);
  });

  it('truncate a list that exceeds 1 MB', async () => {
    queryClient.setQueryData(
      [BUILDING_KEY, 'list'],
      createMessages(1000, { text: 'a'.repeat(4000) }),
    );

    await flushCache();

    const [byteCount] = await getStoredByteCounts();
    expect(byteCount).toBeLessThan(1_000_000);
  });

  it('store at most 3 MB in total', async () => {
    for (const index of range(20))
      cacheHistory(index, createMessages(50, { text: 'a'.repeat(4000) }));

    await flushCache();

    expect(sum(await getStoredByteCounts())).toBeLessThanOrEqual(3_000_000);
  });

  it('keep the 50 newest messages of a chat', async () => {
    const messages = createMessages(60);
    cacheHistory(0, messages);
    await flushCache();

    await restartHeadlessApp();

    expect(getHistory(0)).toEqual(messages.slice(10));
  });

  it('keep the 20 most recent chats', async () => {
    for (const index of range(22)) cacheHistory(index);
    await flushCache();

    await restartHeadlessApp();

    expect(range(22).filter(getHistory)).toEqual(range(2, 22));
  });
});

describe('the cache is written', () => {
  it('at once when the app enters the background', async () => {
    cacheHistory(0);

    await setAppState('background');

    expect(await serializeStorage()).toContain('Message 1');
  });

  it('during a continuous series of updates', async () => {
    for (const index of range(10)) {
      cacheHistory(index);
      await advanceTime(400);
    }

    expect(await serializeStorage()).toContain('Message 1');
  });
});

describe('after a start with a corrupt cache entry', () => {
  beforeEach(async () => {
    for (const index of range(2)) cacheHistory(index);
    await flushCache();
    const [firstKey = ''] = await getCacheKeys();
    await AsyncStorage.setItem(firstKey, '{');
    await restartHeadlessApp();
  });

  it('clearPrivateData leaves no cache entry', async () => {
    await clearPrivateData('account');

    expect(await getCacheKeys()).toEqual([]);
  });
});
