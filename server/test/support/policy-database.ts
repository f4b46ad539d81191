import { onTestFinished } from 'vitest';
import { openDatabase } from '../../src/db/database.js';
import type { MembershipStatus, Tables, Views } from '../../src/db/rows.js';
import type { SystemTransaction } from '../../src/db/transaction.js';
import { createDataDirectory } from './directories.js';
import {
  createBuildingRow,
  createConversationRow,
  createMembershipRow,
  createMessageRow,
  createPostRow,
  createReadMarkRow,
  createSessionRow,
  createUserRow,
  TIMESTAMP,
} from './rows.js';

export const POLICY_VIOLATION = 'row_policy_violation';

/** The identities without an approved membership in "building"; null is no current user. */
export const NON_RESIDENT_IDS = ['applicant', 'rejected', 'removed', 'left', 'other-admin', null];

const MEMBERSHIPS = [
  { user_id: 'admin', role: 'admin' },
  { user_id: 'resident' },
  { user_id: 'neighbor' },
  { user_id: 'applicant', status: 'pending' },
  { user_id: 'rejected', status: 'rejected' },
  { user_id: 'removed', status: 'removed', role: 'admin' },
  { user_id: 'left', status: 'left' },
  { user_id: 'other-admin', role: 'admin', building_id: 'other-building' },
] as const;

async function seedRows(system: SystemTransaction) {
  for (const { user_id: userId } of MEMBERSHIPS) {
    await system.insert('users', createUserRow(userId));
    await system.insert('sessions', createSessionRow(userId));
  }
  const signInColumns = { email: 'resident@example.org', created_at: TIMESTAMP };
  await system.insert('sign_in_links', { ...signInColumns, token_hash: 'a', code_hash: 'b' });
  await system.insert('sign_in_failures', signInColumns);
  await system.insert('buildings', createBuildingRow('building'));
  await system.insert('buildings', createBuildingRow('other-building'));
  for (const columns of MEMBERSHIPS) {
    await system.insert('memberships', createMembershipRow(columns));
  }
  await system.insert('posts', createPostRow({ id: 'post' }));
  await system.insert(
    'conversations',
    createConversationRow(['resident', 'neighbor'], { id: 'conversation' }),
  );
  await system.insert('messages', createMessageRow({ id: 'message', sequence: 1 }));
  await system.insert('read_marks', createReadMarkRow('neighbor'));
}

/**
 * Opens a database in which "resident" has published "post" and has sent "message" to "neighbor",
 * who has read it. Each query of queryAs(userId) runs in its own runAsUser transaction.
 */
export async function openPolicyDatabase() {
  const db = await openDatabase(await createDataDirectory());
  onTestFinished(() => db.close());
  await db.runAsSystem(seedRows);

  const queryAs = (userId: string | null) => ({
    select: <Name extends keyof Views>(view: Name) =>
      db.runAsUser(userId, async (trx) => (await trx.from(view)) as Views[Name][]),
    insert: <Name extends keyof Tables>(table: Name, row: Partial<Tables[Name]>) =>
      db.runAsUser(userId, (trx) => trx.insert(table, row)),
    update: <Name extends keyof Tables>(
      table: Name,
      where: Partial<Tables[Name]>,
      changes: Partial<Tables[Name]>,
    ) => db.runAsUser(userId, (trx) => trx.update(table, where, changes)),
    delete: <Name extends keyof Tables>(table: Name, where: Partial<Tables[Name]>) =>
      db.runAsUser(userId, (trx) => trx.delete(table, where)),
  });

  const setMembershipStatus = (userId: string, status: MembershipStatus) =>
    db.runAsSystem((system) => system.update('memberships', { user_id: userId }, { status }));

  /** Lists the identities that see at least one row of view. */
  async function listReaderIds(view: keyof Views) {
    const readerIds = [];
    for (const userId of ['resident', 'neighbor', 'admin', ...NON_RESIDENT_IDS]) {
      if ((await queryAs(userId).select(view)).length > 0) readerIds.push(userId);
    }
    return readerIds;
  }

  return { db, queryAs, listReaderIds, setMembershipStatus };
}
