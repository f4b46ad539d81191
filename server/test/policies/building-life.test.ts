import { describe, expect, it } from 'vitest';
import type { Database } from '../../src/db/database.js';
import type { Transaction } from '../../src/db/transaction.js';
import {
  NON_RESIDENT_IDS,
  openPolicyDatabase,
  POLICY_VIOLATION,
} from '../support/policy-database.js';
import { createPostRow, TIMESTAMP } from '../support/rows.js';

const NEIGHBOR_KEY = { post_id: 'event', user_id: 'neighbor' };

/** "resident" is the author of "event" and "poll"; "neighbor" has responded to both. */
const ROWS = {
  events: { post_id: 'event', title: 'Drinks', starts_at: TIMESTAMP },
  polls: { post_id: 'poll' },
  poll_options: { post_id: 'poll', option_index: 0, label: 'Blue' },
  comments: {
    id: 'comment',
    post_id: 'event',
    author_id: 'neighbor',
    text: 'Hi',
    created_at: TIMESTAMP,
  },
  reactions: { ...NEIGHBOR_KEY, created_at: TIMESTAMP },
  rsvps: { ...NEIGHBOR_KEY, status: 'going' },
  votes: { ...NEIGHBOR_KEY, post_id: 'poll', option_index: 0 },
  info_entries: { id: 'entry', building_id: 'building', title: 'Bins', text: 'Monday' },
} as const;

type TableName = keyof typeof ROWS;

const RESIDENT_IDS = ['resident', 'neighbor', 'admin'];

async function openContentDatabase(emptyTable?: TableName) {
  const database = await openPolicyDatabase();
  await database.db.runAsSystem(async (system) => {
    await system.insert('posts', createPostRow({ id: 'event', kind: 'event' }));
    await system.insert('posts', createPostRow({ id: 'poll', kind: 'poll' }));
    for (const table of Object.keys(ROWS) as TableName[]) {
      if (table !== emptyTable) await system.insert(table, ROWS[table]);
    }
  });
  return database;
}

/** Lists the identities that the policies allow to run write. Each attempt is rolled back. */
async function listWriterIds(db: Database, write: (trx: Transaction) => Promise<unknown>) {
  const writerIds: (string | null)[] = [];
  for (const userId of [...RESIDENT_IDS, ...NON_RESIDENT_IDS]) {
    const attempt = db.runAsUser(userId, async (trx) => {
      await write(trx);
      writerIds.push(userId);
      throw new Error('rollback');
    });
    await expect(attempt).rejects.toThrow(new RegExp(`rollback|${POLICY_VIOLATION}`));
  }
  return writerIds;
}

describe('reads', () => {
  it.each([
    'comments',
    'post_counts',
    'events',
    'attendees',
    'polls',
    'poll_options',
    'info_entries',
  ] as const)('shows %s to residents only', async (view) => {
    const { listReaderIds } = await openContentDatabase();

    expect(await listReaderIds(view)).toEqual(RESIDENT_IDS);
  });

  it.each(['reactions', 'rsvps', 'votes'] as const)(
    'shows a row of %s to its user only',
    async (view) => {
      const { listReaderIds } = await openContentDatabase();

      expect(await listReaderIds(view)).toEqual(['neighbor']);
    },
  );

  it.each(['reactions', 'rsvps', 'votes', 'attendees'] as const)(
    'hides the %s row of a removed user',
    async (view) => {
      const { listReaderIds, setMembershipStatus } = await openContentDatabase();

      await setMembershipStatus('neighbor', 'removed');

      expect(await listReaderIds(view)).toEqual([]);
    },
  );

  it("hides another user's vote in polls", async () => {
    const { queryAs } = await openContentDatabase();

    expect(await queryAs('admin').select('polls')).toMatchObject([{ own_vote: null }]);
  });
});

describe('writes', () => {
  it.each<[TableName, string[]]>([
    ['comments', ['neighbor']],
    ['reactions', ['neighbor']],
    ['rsvps', ['neighbor']],
    ['votes', ['neighbor']],
    ['events', ['resident']],
    ['polls', ['resident']],
    ['poll_options', ['resident']],
    ['info_entries', ['admin']],
  ])('allows an insert into %s to %j', async (table, expectedIds) => {
    const { db } = await openContentDatabase(table);

    expect(await listWriterIds(db, (trx) => trx.insert(table, ROWS[table]))).toEqual(expectedIds);
  });

  it.each<[TableName | 'posts', object, string[]]>([
    ['comments', { deleted_at: TIMESTAMP }, ['neighbor', 'admin']],
    ['comments', { text: 'New' }, []],
    ['reactions', { user_id: 'admin' }, []],
    ['rsvps', { status: 'declined' }, ['neighbor']],
    ['rsvps', { user_id: 'admin' }, []],
    ['votes', { option_index: 0 }, ['neighbor']],
    ['votes', { option_index: 9 }, []],
    ['votes', { user_id: 'admin' }, []],
    ['events', { title: 'New' }, ['resident']],
    ['polls', { closes_at: TIMESTAMP }, []],
    ['poll_options', { label: 'New' }, []],
    ['info_entries', { text: 'New' }, ['admin']],
    ['info_entries', { building_id: 'other-building' }, []],
    ['posts', { pinned_at: TIMESTAMP }, ['admin']],
    ['posts', { resolved_at: TIMESTAMP }, ['resident']],
    ['posts', { comments_closed_at: TIMESTAMP }, ['resident', 'admin']],
  ])('allows an update of %s with %j to %j', async (table, changes, expectedIds) => {
    const { db } = await openContentDatabase();

    expect(await listWriterIds(db, (trx) => trx.update(table, {}, changes))).toEqual(expectedIds);
  });

  it.each<[TableName, string[]]>([
    ['reactions', ['neighbor']],
    ['info_entries', ['admin']],
    ['comments', []],
    ['rsvps', []],
    ['votes', []],
    ['events', []],
    ['polls', []],
    ['poll_options', []],
  ])('allows a delete from %s to %j', async (table, expectedIds) => {
    const { db } = await openContentDatabase();

    expect(await listWriterIds(db, (trx) => trx.delete(table, {}))).toEqual(expectedIds);
  });

  it('denies a comment on a closed post', async () => {
    const { queryAs } = await openContentDatabase('comments');
    await queryAs('admin').update('posts', {}, { comments_closed_at: TIMESTAMP });

    await expect(queryAs('neighbor').insert('comments', ROWS.comments)).rejects.toThrow(
      POLICY_VIOLATION,
    );
  });
});
