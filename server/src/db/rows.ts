/** Row types. Timestamps are ISO 8601 strings in UTC; boolean columns hold 0 or 1. */

import type { Language } from '../i18n/language.js';
import type { FeedTables, FeedViews } from './feed-rows.js';

export type Role = 'resident' | 'admin';
export type MembershipStatus = 'pending' | 'approved' | 'rejected' | 'removed' | 'left';

export interface UserRow {
  id: string;
  email: string | null;
  display_name: string | null;
  apartment_label: string | null;
  bio: string | null;
  avatar_path: string | null;
  show_email: number;
  /** The language of notification mails. */
  language: Language;
  created_at: string;
  deletion_requested_at: string | null;
  /** When the cleanup job erased the stale copies of a deleted account's row. */
  purged_at: string | null;
}

export interface SignInLinkRow {
  token_hash: string;
  email: string;
  code_hash: string;
  created_at: string;
  consumed_at: string | null;
}

interface SessionRow {
  id: string;
  user_id: string;
  token_hash: string;
  created_at: string;
  last_used_at: string;
}

export interface BuildingRow {
  id: string;
  name: string;
  address_line: string;
  invite_code: string | null;
  created_by: string;
  created_at: string;
  archived_at: string | null;
}

export interface VisibleBuildingRow extends Pick<
  BuildingRow,
  'id' | 'name' | 'invite_code' | 'archived_at'
> {
  address_line: string | null;
}

export interface MembershipRow {
  id: string;
  building_id: string;
  user_id: string;
  apartment_label: string;
  search_name: string;
  search_apartment: string;
  role: Role;
  status: MembershipStatus;
  requested_at: string;
  decided_at: string | null;
  decided_by: string | null;
  /** 1 until the user creates another membership. */
  is_latest: number;
}

export interface ResidentRow extends Pick<
  MembershipRow,
  'user_id' | 'role' | 'apartment_label' | 'search_name' | 'search_apartment'
> {
  membership_id: string;
  display_name: string;
  bio: string | null;
  avatar_path: string | null;
  email: string | null;
}

interface JoinRequestRow extends Pick<
  MembershipRow,
  'id' | 'user_id' | 'apartment_label' | 'requested_at'
> {
  display_name: string;
  avatar_path: string | null;
  email: string;
  previous_status: 'rejected' | 'removed' | null;
}

export interface ConversationRow {
  id: string;
  building_id: string;
  member_a: string;
  member_b: string;
  last_sequence: number;
  last_message_at: string | null;
}

export interface VisibleConversationRow extends ConversationRow {
  neighbor_id: string;
}

export interface ConversationSummaryRow extends VisibleConversationRow {
  read_sequence: number;
  neighbor_read_sequence: number;
  unread_count: number;
}

export interface MessageRow {
  id: string;
  conversation_id: string;
  sequence: number;
  sender_id: string;
  text: string | null;
  photo_path: string | null;
  reply_to_message_id: string | null;
  created_at: string;
  deleted_at: string | null;
}

export interface MediaRow {
  path: string;
  uploader_id: string;
  /** Null for an avatar. */
  building_id: string | null;
  post_id: string | null;
  message_id: string | null;
  position: number;
  width: number;
  height: number;
  color: string;
  created_at: string;
  attached_at: string | null;
  /** Set when the files are due for deletion; the row is deleted after them. */
  deleted_at: string | null;
}

export interface ReportRow {
  id: string;
  building_id: string;
  reporter_id: string;
  reported_user_id: string;
  target_type: 'post' | 'comment' | 'message' | 'user';
  target_id: string;
  reason: string;
  snapshot_text: string | null;
  created_at: string;
  resolved_at: string | null;
}

export interface Tables extends FeedTables {
  users: UserRow;
  sign_in_links: SignInLinkRow;
  sign_in_failures: { email: string; created_at: string };
  deletion_links: { token_hash: string; user_id: string; created_at: string };
  sessions: SessionRow;
  buildings: BuildingRow;
  memberships: MembershipRow;
  info_entries: { sequence: number; id: string; building_id: string; title: string; text: string };
  conversations: ConversationRow;
  messages: MessageRow;
  media: MediaRow;
  blocks: { blocker_id: string; blocked_id: string; created_at: string };
  reports: ReportRow;
  push_tokens: {
    token: string;
    user_id: string;
    session_id: string;
    platform: string;
    updated_at: string;
  };
  /** A user without a row has every toggle on. */
  notification_prefs: { user_id: string; messages: number; posts: number; mail: number };
  /** Exists from an unacknowledged message push until the user is back. */
  unread_reminders: { user_id: string; created_at: string; sent_at: string | null };
  read_marks: { conversation_id: string; user_id: string; sequence: number; last_read_at: string };
}

/** Views whose columns differ from the table of the same name, or that have no table. */
interface DerivedViews extends FeedViews {
  sessions: Omit<SessionRow, 'token_hash'>;
  buildings: VisibleBuildingRow;
  residents: ResidentRow;
  attendees: ResidentRow & { post_id: string; attendee_id: string };
  former_residents: { user_id: string; is_deleted: number };
  join_requests: JoinRequestRow;
  last_messages: MessageRow;
  unread_messages: Pick<MessageRow, 'created_at'>;
  own_open_reports: Pick<ReportRow, 'target_type' | 'target_id'>;
  conversations: VisibleConversationRow;
  conversation_summaries: ConversationSummaryRow;
}

export interface Views extends Omit<Tables, keyof DerivedViews>, DerivedViews {}
