import type { Tables } from '../../db/rows.js';
import type { Query, SystemTransaction } from '../../db/transaction.js';
import { fetchPage, type Page } from '../../pagination.js';
import { queryUserConversations } from '../chat/user-conversations.js';

export const BATCH_SIZE = 500;

/**
 * Reads one batch of a user's rows. The row policies hide former buildings, so a dataset runs as
 * the system and must filter by userId itself.
 */
export type Dataset<Row = object> = (
  system: SystemTransaction,
  userId: string,
  cursor: string | undefined,
) => Promise<Page<Row>>;

interface DatasetDeclaration<Row extends object> {
  createQuery: (system: SystemTransaction, userId: string) => Query<Row>;
  /** The sort columns; together they must be unique. */
  keyColumns: (keyof Row & string)[];
  /** The columns to export besides keyColumns. */
  columns: (keyof Row & string)[];
}

function defineDataset<Name extends keyof Tables>({
  createQuery,
  keyColumns,
  columns,
}: DatasetDeclaration<Tables[Name]>): Dataset<Tables[Name]> {
  return (system, userId, cursor) => {
    const query = createQuery(system, userId);
    query.select([...keyColumns, ...columns]);
    return fetchPage(query, { keyColumns, direction: 'asc', pageSize: BATCH_SIZE, cursor });
  };
}

function queryPostIds(system: SystemTransaction, userId: string) {
  return system.table('posts').where({ author_id: userId }).select('id');
}

/** The content of the archive's top-level JSON files, by file name. */
export const DATASETS = {
  profile: defineDataset<'users'>({
    createQuery: (system, userId) => system.table('users').where({ id: userId }),
    keyColumns: ['id'],
    columns: [
      'email',
      'display_name',
      'apartment_label',
      'bio',
      'avatar_path',
      'show_email',
      'language',
      'created_at',
    ],
  }),
  'notification-settings': defineDataset<'notification_prefs'>({
    createQuery: (system, userId) => system.table('notification_prefs').where({ user_id: userId }),
    keyColumns: ['user_id'],
    columns: ['messages', 'posts', 'mail'],
  }),
  'sign-ins': defineDataset<'sessions'>({
    createQuery: (system, userId) => system.table('sessions').where({ user_id: userId }),
    keyColumns: ['id'],
    columns: ['created_at', 'last_used_at'],
  }),
  memberships: defineDataset<'memberships'>({
    createQuery: (system, userId) => system.table('memberships').where({ user_id: userId }),
    keyColumns: ['requested_at', 'id'],
    columns: ['building_id', 'apartment_label', 'role', 'status', 'decided_at'],
  }),
  'created-buildings': defineDataset<'buildings'>({
    createQuery: (system, userId) => system.table('buildings').where({ created_by: userId }),
    keyColumns: ['id'],
    columns: ['name', 'address_line', 'created_at'],
  }),
  posts: defineDataset<'posts'>({
    createQuery: (system, userId) =>
      system.table('posts').where({ author_id: userId, deleted_at: null }),
    keyColumns: ['sequence'],
    columns: ['id', 'building_id', 'kind', 'text', 'created_at', 'edited_at', 'resolved_at'],
  }),
  events: defineDataset<'events'>({
    createQuery: (system, userId) =>
      system.table('events').whereIn('post_id', queryPostIds(system, userId)),
    keyColumns: ['post_id'],
    columns: ['title', 'starts_at', 'ends_at', 'location', 'cancelled_at'],
  }),
  polls: defineDataset<'polls'>({
    createQuery: (system, userId) =>
      system.table('polls').whereIn('post_id', queryPostIds(system, userId)),
    keyColumns: ['post_id'],
    columns: ['closes_at'],
  }),
  'poll-options': defineDataset<'poll_options'>({
    createQuery: (system, userId) =>
      system.table('poll_options').whereIn('post_id', queryPostIds(system, userId)),
    keyColumns: ['post_id', 'option_index'],
    columns: ['label'],
  }),
  comments: defineDataset<'comments'>({
    createQuery: (system, userId) =>
      system.table('comments').where({ author_id: userId, deleted_at: null }),
    keyColumns: ['sequence'],
    columns: ['id', 'post_id', 'text', 'created_at'],
  }),
  reactions: defineDataset<'reactions'>({
    createQuery: (system, userId) => system.table('reactions').where({ user_id: userId }),
    keyColumns: ['post_id'],
    columns: ['created_at'],
  }),
  rsvps: defineDataset<'rsvps'>({
    createQuery: (system, userId) => system.table('rsvps').where({ user_id: userId }),
    keyColumns: ['post_id'],
    columns: ['status'],
  }),
  votes: defineDataset<'votes'>({
    createQuery: (system, userId) => system.table('votes').where({ user_id: userId }),
    keyColumns: ['post_id'],
    columns: ['option_index'],
  }),
  blocks: defineDataset<'blocks'>({
    createQuery: (system, userId) => system.table('blocks').where({ blocker_id: userId }),
    keyColumns: ['blocked_id'],
    columns: ['created_at'],
  }),
  // Omits snapshot_text, which another person wrote.
  reports: defineDataset<'reports'>({
    createQuery: (system, userId) =>
      system.table('reports').where({ reporter_id: userId, resolved_at: null }),
    keyColumns: ['id'],
    columns: ['building_id', 'target_type', 'target_id', 'reason', 'created_at'],
  }),
  conversations: defineDataset<'conversations'>({
    createQuery: queryUserConversations,
    keyColumns: ['id'],
    columns: ['building_id', 'member_a', 'member_b'],
  }),
  photos: defineDataset<'media'>({
    createQuery: (system, userId) =>
      system.table('media').where({ uploader_id: userId, deleted_at: null }),
    keyColumns: ['path'],
    columns: ['post_id', 'message_id', 'created_at'],
  }),
};

export function createMessageDataset(conversationId: string): Dataset {
  return defineDataset<'messages'>({
    createQuery: (system, userId) =>
      system
        .table('messages')
        .where({ conversation_id: conversationId, sender_id: userId, deleted_at: null }),
    keyColumns: ['sequence'],
    columns: ['id', 'text', 'photo_path', 'reply_to_message_id', 'created_at'],
  });
}
