import { chunk, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { DAY_MS, getTimestamp } from '../../src/clock.js';
import {
  createTestEvent,
  EVENT,
  listFeedIds,
  POLL,
  POST_VARIANTS,
  startServerWithPost,
} from '../support/content.js';
import { createTestPost, startServerWithBuilding } from '../support/factories.js';
import { fetchAllPages } from '../support/pages.js';

describe('feed filters', () => {
  it.each([
    ['all', ['poll', 'helpOffer', 'helpRequest', 'event', 'post']],
    ['events', ['event']],
    ['help', ['helpOffer', 'helpRequest']],
    ['polls', ['poll']],
  ])('%s lists %j', async (filter, expectedKinds) => {
    const { admin, resident } = await startServerWithBuilding();
    for (const fields of POST_VARIANTS) await createTestPost(admin, fields);

    expect(await fetchAllPages(resident, `/feed?filter=${filter}`, 'kind')).toEqual([
      expectedKinds,
    ]);
  });

  it('pages upcoming events soonest first, then past events latest first', async () => {
    const { server, admin } = await startServerWithBuilding();
    const eventIds = [];
    for (const dayCount of range(1, 24)) {
      const startsAt = getTimestamp(server.clock, dayCount * DAY_MS);
      eventIds.push((await createTestEvent(admin, { startsAt })).id);
    }
    server.clock.advance(5.5 * DAY_MS);

    const pages = await fetchAllPages(admin, '/feed?filter=events', 'id');

    expect(pages).toEqual(chunk([...eventIds.slice(5), ...eventIds.slice(0, 5).toReversed()], 20));
  });
});

describe('feed search', () => {
  it.each([
    ['ECHELLE', { text: 'Une échelle' }],
    ['fête voisins', { text: 'Voisins, la FETE' }],
    ['%', { text: '50% off' }],
    ['_', { text: 'wifi_name' }],
    ['apero', { kind: 'event', event: { ...EVENT, title: 'Apéro' } }],
    ['strasse', { kind: 'event', event: { ...EVENT, location: 'Straße' } }],
    ['green', { kind: 'poll', poll: POLL }],
  ])('finds only the post that matches %s', async (q, fields) => {
    const { admin, postId } = await startServerWithPost(fields);
    await createTestPost(admin);

    expect(await listFeedIds(admin, { q })).toEqual([postId]);
  });

  it('combines with a filter', async () => {
    const { admin } = await startServerWithPost({ text: EVENT.title });
    const { id } = await createTestEvent(admin);
    await createTestEvent(admin, { title: 'Meeting' });

    expect(await listFeedIds(admin, { q: EVENT.title, filter: 'events' })).toEqual([id]);
  });

  it('finds edited text', async () => {
    const { resident, postId } = await startServerWithPost();

    await resident.api.put(`/posts/${postId}`).send({ text: 'Ladder' }).expect(200);

    expect(await listFeedIds(resident, { q: 'ladder' })).toEqual([postId]);
  });
});
