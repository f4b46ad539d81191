import { getTimestamp, type Clock } from '../../clock.js';
import type { Transaction } from '../../db/transaction.js';
import { createFieldError } from '../../validation.js';
import type { Poll, PollRequest } from './schemas.js';

export async function insertPoll(
  trx: Transaction,
  clock: Clock,
  postId: string,
  { options, closesAt }: PollRequest,
): Promise<void> {
  if (closesAt && closesAt <= getTimestamp(clock))
    throw createFieldError('poll.closesAt', 'is in the past');
  await trx.insert('polls', { post_id: postId, closes_at: closesAt ?? null });
  for (const [index, label] of options.entries()) {
    await trx.insert('poll_options', { post_id: postId, option_index: index, label });
  }
}

export async function loadPolls(trx: Transaction, postIds: string[]): Promise<Map<string, Poll>> {
  const polls = await trx.from('polls').whereIn('post_id', postIds);
  const optionRows = await trx
    .from('poll_options')
    .whereIn('post_id', postIds)
    .orderBy('option_index');
  return new Map(
    polls.map((poll) => {
      const options = optionRows
        .filter((row) => row.post_id === poll.post_id)
        .map((row) => ({ label: row.label, voteCount: row.vote_count }));
      return [poll.post_id, { options, closesAt: poll.closes_at, ownVote: poll.own_vote }];
    }),
  );
}
