import { describe, expect, it } from 'vitest';
import {
  NON_RESIDENT_IDS,
  openPolicyDatabase,
  POLICY_VIOLATION,
} from '../support/policy-database.js';
import { createConversationRow, createMessageRow, createReadMarkRow } from '../support/rows.js';

describe.each(['conversations', 'conversation_summaries', 'messages', 'read_marks'] as const)(
  '%s',
  (view) => {
    it.each(['resident', 'neighbor'])('shows the row to the member %s', async (userId) => {
      const { queryAs } = await openPolicyDatabase();

      expect(await queryAs(userId).select(view)).toHaveLength(1);
    });

    it.each(['admin', ...NON_RESIDENT_IDS])('shows no row to %s', async (userId) => {
      const { queryAs } = await openPolicyDatabase();

      expect(await queryAs(userId).select(view)).toEqual([]);
    });

    it.each(['pending', 'removed', 'left'] as const)(
      'shows no row to a member with the status %s',
      async (status) => {
        const { queryAs, setMembershipStatus } = await openPolicyDatabase();
        await setMembershipStatus('resident', status);

        expect(await queryAs('resident').select(view)).toEqual([]);
      },
    );
  },
);

describe('conversations writes', () => {
  it('lets a resident insert a conversation with a neighbor', async () => {
    const { queryAs } = await openPolicyDatabase();
    const row = createConversationRow(['resident', 'admin']);

    const write = queryAs('resident').insert('conversations', row);

    await expect(write).resolves.toBeUndefined();
  });

  it.each(['applicant', 'removed', 'other-admin'])(
    'denies an insert with the member %s',
    async (userId) => {
      const { queryAs } = await openPolicyDatabase();
      const row = createConversationRow(['resident', userId]);

      const write = queryAs('resident').insert('conversations', row);

      await expect(write).rejects.toThrow(POLICY_VIOLATION);
    },
  );

  it('denies an insert for two other residents', async () => {
    const { queryAs } = await openPolicyDatabase();
    const row = createConversationRow(['resident', 'admin']);

    const write = queryAs('neighbor').insert('conversations', row);

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies an insert into another building', async () => {
    const { queryAs } = await openPolicyDatabase();
    const row = createConversationRow(['resident', 'admin'], { building_id: 'other-building' });

    const write = queryAs('resident').insert('conversations', row);

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each(['id', 'building_id', 'member_a', 'member_b'])(
    'denies a change of %s',
    async (column) => {
      const { queryAs } = await openPolicyDatabase();

      const write = queryAs('resident').update('conversations', {}, { [column]: 'new' });

      await expect(write).rejects.toThrow(POLICY_VIOLATION);
    },
  );

  it('denies an update by a non-member', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('admin').update('conversations', {}, { last_sequence: 9 });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies a delete', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').delete('conversations', { id: 'conversation' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });
});

describe('messages writes', () => {
  it('lets a member insert their own message', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').insert('messages', createMessageRow());

    await expect(write).resolves.toBeUndefined();
  });

  it('denies an insert with another sender_id', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('neighbor').insert(
      'messages',
      createMessageRow({ sender_id: 'resident' }),
    );

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each(['admin', ...NON_RESIDENT_IDS])('denies an insert by %s', async (userId) => {
    const { queryAs } = await openPolicyDatabase();
    const row = createMessageRow({ sender_id: userId ?? 'resident' });

    const write = queryAs(userId).insert('messages', row);

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each(['resident', 'neighbor'])('denies an insert after the removal of %s', async (userId) => {
    const { queryAs, setMembershipStatus } = await openPolicyDatabase();
    await setMembershipStatus(userId, 'removed');

    const write = queryAs('resident').insert('messages', createMessageRow());

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each(['resident', 'neighbor', 'admin'])('denies a text change by %s', async (userId) => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs(userId).update('messages', { id: 'message' }, { text: 'New' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies a delete', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').delete('messages', { id: 'message' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });
});

describe('read_marks writes', () => {
  it('lets a member insert their own mark', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').insert('read_marks', createReadMarkRow('resident'));

    await expect(write).resolves.toBeUndefined();
  });

  it("denies an insert of another user's mark", async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('neighbor').insert('read_marks', createReadMarkRow('resident'));

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies an insert by a non-member', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('admin').insert('read_marks', createReadMarkRow('admin'));

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('lets a member update their own mark', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('neighbor').update(
      'read_marks',
      { user_id: 'neighbor' },
      { sequence: 2 },
    );

    await expect(write).resolves.toBe(1);
  });

  it("denies an update of another user's mark", async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('resident').update(
      'read_marks',
      { user_id: 'neighbor' },
      { sequence: 2 },
    );

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies an update by a removed member', async () => {
    const { queryAs, setMembershipStatus } = await openPolicyDatabase();
    await setMembershipStatus('neighbor', 'removed');

    const write = queryAs('neighbor').update('read_marks', {}, { sequence: 2 });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it.each(['user_id', 'conversation_id'])('denies a change of %s', async (column) => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('neighbor').update('read_marks', {}, { [column]: 'new' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies a delete', async () => {
    const { queryAs } = await openPolicyDatabase();

    const write = queryAs('neighbor').delete('read_marks', { user_id: 'neighbor' });

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });
});
