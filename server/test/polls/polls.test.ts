import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { DAY_MS, getTimestamp } from '../../src/clock.js';
import {
  createTestPoll,
  getPost,
  POLL,
  publishPost,
  setVote,
  startServerWithActivity,
} from '../support/content.js';
import { matchError, matchFieldError } from '../support/errors.js';
import { startServerWithBuilding } from '../support/factories.js';
import { connectSocket, getReceivedPayloads } from '../support/sockets.js';

describe('polls', () => {
  it('keeps the order of 6 options', async () => {
    const { resident } = await startServerWithBuilding();
    const options = ['F', 'E', 'D', 'C', 'B', 'A'];

    const { poll } = await createTestPoll(resident, { options });

    expect(poll?.options.map((option) => option.label)).toEqual(options);
  });

  it.each([
    ['poll', undefined],
    ['poll.options', { options: ['Blue'] }],
    ['poll.options', { options: range(7).map(String) }],
    ['poll.options', { options: ['Blue', ' blue'] }],
    ['poll.closesAt', { ...POLL, closesAt: '2027-01-01T09:00:00Z' }],
  ])('returns 400 for %s of %j', async (field, poll) => {
    const { resident } = await startServerWithBuilding();

    expect(await publishPost(resident, { kind: 'poll', poll })).toMatchObject(
      matchFieldError(field),
    );
  });

  it('shows only totals to the author, even as an admin', async () => {
    const { admin, pollId } = await startServerWithActivity();

    expect((await getPost(admin, pollId)).poll).toEqual({
      options: [
        { label: 'Blue', voteCount: 0 },
        { label: 'Green', voteCount: 1 },
      ],
      closesAt: null,
      ownVote: null,
    });
  });
});

describe('PUT /posts/:id/vote', () => {
  it.each([
    ['changed', 0, [{ voteCount: 1 }, { voteCount: 0 }]],
    ['repeated', 1, [{ voteCount: 0 }, { voteCount: 1 }]],
  ])('counts a %s vote once', async (_title, ownVote, options) => {
    const { resident, pollId } = await startServerWithActivity();

    const { body } = await setVote(resident, pollId, ownVote);

    expect(body.poll).toMatchObject({ ownVote, options });
  });

  it('emits post:updated without the voter or the option', async () => {
    const { admin, resident, pollId } = await startServerWithActivity();
    const socket = await connectSocket(admin);

    await setVote(resident, pollId, 0).expect(200);

    expect(await getReceivedPayloads(socket, 'post:updated')).toEqual([
      { postId: pollId, isPinned: false },
    ]);
  });

  it('returns 400 for an unknown option', async () => {
    const { admin, pollId } = await startServerWithActivity();

    expect(await setVote(admin, pollId, 2)).toMatchObject(matchFieldError('optionIndex'));
  });

  it('returns 409 from the closing time', async () => {
    const { server, admin } = await startServerWithBuilding();
    const { id } = await createTestPoll(admin, { closesAt: getTimestamp(server.clock, DAY_MS) });
    server.clock.advance(DAY_MS);

    expect(await setVote(admin, id, 0)).toMatchObject(matchError(409, 'poll_closed'));
  });
});
