/** Row types of posts and of everything attached to them. */

export interface PostRow {
  sequence: number;
  id: string;
  building_id: string;
  author_id: string;
  kind: 'post' | 'event' | 'helpRequest' | 'helpOffer' | 'poll';
  text: string;
  /** The folded words of text, and of the event or the poll options. */
  search_text: string;
  created_at: string;
  edited_at: string | null;
  pinned_at: string | null;
  resolved_at: string | null;
  comments_closed_at: string | null;
  deleted_at: string | null;
}

export interface CommentRow {
  sequence: number;
  id: string;
  post_id: string;
  author_id: string;
  text: string;
  created_at: string;
  deleted_at: string | null;
}

export interface EventRow {
  post_id: string;
  title: string;
  starts_at: string;
  ends_at: string | null;
  location: string | null;
  /** The iCalendar SEQUENCE, which lets a calendar replace its earlier copy. */
  revision: number;
  cancelled_at: string | null;
  reminded_at: string | null;
}

export type RsvpStatus = 'going' | 'declined';

export interface FeedTables {
  posts: PostRow;
  comments: CommentRow;
  reactions: { post_id: string; user_id: string; created_at: string };
  events: EventRow;
  rsvps: { post_id: string; user_id: string; status: RsvpStatus };
  polls: { post_id: string; closes_at: string | null };
  poll_options: { post_id: string; option_index: number; label: string };
  /** user_id is null once the voter has deleted their account. */
  votes: { post_id: string; user_id: string | null; option_index: number };
}

export interface FeedViews {
  post_counts: {
    post_id: string;
    comment_count: number;
    reaction_count: number;
    has_reacted: number;
  };
  event_summaries: EventRow & { going_count: number; own_rsvp: RsvpStatus | null };
  polls: FeedTables['polls'] & { own_vote: number | null };
  poll_options: FeedTables['poll_options'] & { vote_count: number };
}
