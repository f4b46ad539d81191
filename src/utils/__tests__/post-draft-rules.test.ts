import type { EventDraft, PollDraft, PostDraft } from '@/state/draft-stores';
import { NOW, TOMORROW, YESTERDAY } from '../../../test/factories';
import { toEventRequest, toPostContent } from '../post-draft-rules';

const NOW_MS = Date.parse(NOW);

function createEventDraft(overrides: Partial<EventDraft> = {}): EventDraft {
  return { title: 'Drinks', startsAt: TOMORROW, endsAt: null, location: '', ...overrides };
}

/** Defaults to a draft that is valid for every kind. */
function createDraft(overrides: Partial<PostDraft> = {}): PostDraft {
  return {
    lastRequest: null,
    kind: 'post',
    text: 'Hello',
    photos: [],
    event: createEventDraft(),
    poll: { options: ['Green', 'White'], closesAt: null },
    ...overrides,
  };
}

function createPollDraft(overrides: Partial<PollDraft>): PostDraft {
  return createDraft({ kind: 'poll', poll: { ...createDraft().poll, ...overrides } });
}

describe('toPostContent', () => {
  it.each(['post', 'helpRequest', 'helpOffer'] as const)(
    'omits the event and poll fields from a %s',
    (kind) => {
      expect(toPostContent(createDraft({ kind }), NOW_MS)).toEqual({ kind, text: 'Hello' });
    },
  );

  it.each(['helpRequest', 'helpOffer', 'poll'] as const)(
    'rejects a %s with a photo and blank text',
    (kind) => {
      const draft = createDraft({ kind, text: ' ', photos: [{ fileName: 'photo.jpg' }] });

      expect(toPostContent(draft, NOW_MS)).toBeUndefined();
    },
  );

  it('accepts an event without text', () => {
    const draft = createDraft({ kind: 'event', text: '' });

    expect(toPostContent(draft, NOW_MS)).toEqual({ kind: 'event', text: '', event: draft.event });
  });

  it('drops blank poll options', () => {
    const draft = createPollDraft({ options: ['Green', ' ', 'White'] });

    expect(toPostContent(draft, NOW_MS)?.poll?.options).toEqual(['Green', 'White']);
  });

  it.each([
    ['one filled option', { options: ['Green', ' '] }],
    ['options that differ only in case and spacing', { options: ['Sage green', ' sage  GREEN'] }],
    ['an option of 81 characters', { options: ['Green', 'a'.repeat(81)] }],
    ['a closing date in the past', { closesAt: YESTERDAY }],
  ])('rejects a poll with %s', (_, overrides) => {
    expect(toPostContent(createPollDraft(overrides), NOW_MS)).toBeUndefined();
  });
});

describe('toEventRequest', () => {
  it.each([
    ['a blank title', { title: ' ' }],
    ['a title of 81 characters', { title: 'a'.repeat(81) }],
    ['a location of 121 characters', { location: 'a'.repeat(121) }],
    ['no start', { startsAt: null }],
    ['a start in the past', { startsAt: YESTERDAY }],
    ['an end equal to the start', { endsAt: TOMORROW }],
  ])('rejects an event with %s', (_, overrides) => {
    expect(toEventRequest(createEventDraft(overrides), NOW_MS)).toBeUndefined();
  });

  it('accepts a title of 80 emoji', () => {
    const event = createEventDraft({ title: '🎉'.repeat(80) });

    expect(toEventRequest(event, NOW_MS)).toEqual(event);
  });

  it('accepts a past start that equals unchangedStart', () => {
    const event = createEventDraft({ startsAt: YESTERDAY, endsAt: TOMORROW });

    expect(toEventRequest(event, NOW_MS, YESTERDAY)).toEqual(event);
  });
});
