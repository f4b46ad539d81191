import { createPost, NOW, TOMORROW, YESTERDAY } from '../../../test/factories';
import { createEvent, createEventPost, createPollPost } from '../../../test/post-factories';
import { applyReaction, applyRsvp, applyVote, getEventStatus, getPostSummary } from '../posts';

describe('applyReaction', () => {
  it.each([
    [false, true, 4],
    [true, false, 2],
    [true, true, 3],
  ])('from %s to %s turns a count of 3 into %i', (hasReacted, newValue, expectedCount) => {
    const post = createPost({ hasReacted, reactionCount: 3 });

    expect(applyReaction(post, newValue).reactionCount).toBe(expectedCount);
  });
});

describe('applyRsvp', () => {
  it.each([
    [null, 'going', 4],
    [null, 'declined', 3],
    ['going', 'declined', 2],
    ['going', 'going', 3],
  ] as const)('from %s to %s turns a count of 3 into %i', (ownRsvp, newRsvp, expectedCount) => {
    const post = createEventPost({ ownRsvp, goingCount: 3 });

    expect(applyRsvp(post, newRsvp).event?.goingCount).toBe(expectedCount);
  });
});

describe('applyVote', () => {
  it.each([
    ['adds a first vote', null, 1, [2, 1]],
    ['moves a changed vote', 0, 1, [1, 1]],
    ['counts a repeated vote once', 0, 0, [2, 0]],
  ])('%s', (_, ownVote, newVote, expectedCounts) => {
    const { poll } = applyVote(createPollPost({ ownVote }), newVote);

    expect(poll?.options.map((option) => option.voteCount)).toEqual(expectedCounts);
  });
});

describe('getEventStatus', () => {
  it.each([
    ['upcoming', 'before the start', {}],
    ['upcoming', 'between the start and the end', { startsAt: YESTERDAY, endsAt: TOMORROW }],
    ['over', 'after the start of an event without an end', { startsAt: YESTERDAY }],
    ['cancelled', 'after a cancellation', { cancelledAt: NOW }],
  ])('returns %s %s', (expectedStatus, _, overrides) => {
    expect(getEventStatus(createEvent(overrides), Date.parse(NOW))).toBe(expectedStatus);
  });
});

describe('getPostSummary', () => {
  it.each([
    ['an event', 'Courtyard drinks', createEventPost()],
    ['several lines', 'Water off on Tuesday', createPost({ text: 'Water off\n\non Tuesday' })],
    ['a post without text', 'Photo', createPost({ text: '' })],
  ])('summarizes %s as "%s"', (_, expectedSummary, post) => {
    expect(getPostSummary(post)).toBe(expectedSummary);
  });
});
