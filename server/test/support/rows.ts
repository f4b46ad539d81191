import { randomUUID } from 'node:crypto';
import type { Tables } from '../../src/db/rows.js';

type Columns<Name extends keyof Tables> = Partial<Tables[Name]>;

export const TIMESTAMP = '2027-01-11T09:00:00.000Z';

// The default foreign keys are the ids that openPolicyDatabase seeds.

export function createUserRow(id: string): Columns<'users'> {
  return { id, email: `${id}@example.org`, display_name: id, created_at: TIMESTAMP };
}

export function createSessionRow(userId: string): Columns<'sessions'> {
  return {
    id: randomUUID(),
    user_id: userId,
    token_hash: randomUUID(),
    created_at: TIMESTAMP,
    last_used_at: TIMESTAMP,
  };
}

export function createBuildingRow(id: string): Columns<'buildings'> {
  return {
    id,
    name: 'Rue Test 12',
    address_line: 'Lyon',
    invite_code: `${id}-code`,
    created_by: 'admin',
    created_at: TIMESTAMP,
  };
}

export function createMembershipRow(columns: Columns<'memberships'>): Columns<'memberships'> {
  return {
    id: randomUUID(),
    building_id: 'building',
    apartment_label: '1A',
    search_name: 'test',
    search_apartment: '1a',
    role: 'resident',
    status: 'approved',
    requested_at: TIMESTAMP,
    ...columns,
  };
}

export function createPostRow(columns: Columns<'posts'> = {}): Columns<'posts'> {
  return {
    id: randomUUID(),
    building_id: 'building',
    author_id: 'resident',
    text: 'Test post',
    created_at: TIMESTAMP,
    ...columns,
  };
}

export function createConversationRow(
  memberIds: string[],
  columns: Columns<'conversations'> = {},
): Columns<'conversations'> {
  const [memberA, memberB] = memberIds.toSorted();
  return {
    id: randomUUID(),
    building_id: 'building',
    member_a: memberA,
    member_b: memberB,
    ...columns,
  };
}

export function createMessageRow(columns: Columns<'messages'> = {}): Columns<'messages'> {
  return {
    id: randomUUID(),
    conversation_id: 'conversation',
    sequence: 2,
    sender_id: 'resident',
    text: 'Hello',
    created_at: TIMESTAMP,
    ...columns,
  };
}

export function createReadMarkRow(userId: string): Columns<'read_marks'> {
  return { conversation_id: 'conversation', user_id: userId, sequence: 1, last_read_at: TIMESTAMP };
}
