import type { DemoPost } from '../post-types.js';

const SATURDAY = 6;

/** Oldest first: the pinned notice, then one post of each kind. */
export const RECENT_POSTS: DemoPost[] = [
  {
    author: 'camille',
    time: { daysAgo: 1, localTime: '09:30' },
    text: 'Water off on Tuesday, 9:00 to 12:00',
    isPinned: true,
    reactionCount: 10,
    comments: [
      {
        author: 'marcel',
        time: { daysAgo: 1, localTime: '09:50' },
        text: 'In the whole building?',
      },
      {
        author: 'camille',
        time: { daysAgo: 1, localTime: '10:05' },
        text: 'Yes, the plumber is replacing the main valve. Fill a bottle or two the night before.',
      },
    ],
  },
  {
    author: 'karim',
    time: { minutesAgo: 540 },
    kind: 'helpOffer',
    text: 'My bike stand and tools are out this weekend. Flat tire or squeaky brakes? I’m happy to take a look.',
    reactionCount: 7,
  },
  {
    author: 'amara',
    time: { minutesAgo: 420 },
    kind: 'helpRequest',
    text: 'Could anyone lend me a stepladder for an hour? I have curtains to hang.',
    comments: [
      {
        author: 'victor',
        time: { minutesAgo: 380 },
        text: 'I may have one in the cellar. I’ll look tomorrow.',
      },
    ],
  },
  {
    author: 'camille',
    time: { minutesAgo: 300 },
    kind: 'poll',
    text: 'There’s a little money left for the courtyard. What should we add next?',
    poll: {
      options: [
        { label: 'A bench', voteCount: 8 },
        { label: 'A compost bin', voteCount: 5 },
        { label: 'String lights', voteCount: 3 },
      ],
      closingTime: { daysAhead: 5, localTime: '20:00' },
    },
    reactionCount: 4,
  },
  {
    author: 'jonas',
    time: { minutesAgo: 180 },
    kind: 'event',
    text: 'Bring a glass and something to share. If it rains we move to the entrance hall.',
    event: {
      title: 'Drinks in the courtyard',
      startTime: { nextWeekday: SATURDAY, localTime: '18:30' },
      goingCount: 14,
      declinedCount: 2,
    },
    reactionCount: 8,
    comments: [
      { author: 'sofia', time: { minutesAgo: 120 }, text: 'I have two folding tables we can use.' },
      { author: 'henri', time: { minutesAgo: 40 }, text: 'I’ll make my apple tart.' },
    ],
  },
  {
    author: 'elodie',
    time: { minutesAgo: 25 },
    text: 'The planters are in. Take any herbs you like, and water them if they look sad.',
    pictures: ['herb-planter.svg', 'herb-pots.svg'],
    reactionCount: 12,
    comments: [
      { author: 'priya', time: { minutesAgo: 20 }, text: 'The twins volunteer for watering duty.' },
      { author: 'paolo', time: { minutesAgo: 14 }, text: 'Is that basil I see?' },
      { author: 'elodie', time: { minutesAgo: 9 }, text: 'Basil, thyme and far too much mint.' },
    ],
  },
];
