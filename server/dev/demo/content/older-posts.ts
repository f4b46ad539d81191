import type { DemoPost } from '../post-types.js';

/** Oldest first: the feed is sorted by insertion order. */
export const OLDER_POSTS: DemoPost[] = [
  {
    author: 'camille',
    time: { daysAgo: 35, localTime: '18:40' },
    text: 'Welcome, everyone! All 24 of us are here now. Use the feed for building news, invitations and small favors, and we can finally retire the notes taped in the elevator.',
    reactionCount: 19,
  },
  {
    author: 'henri',
    time: { daysAgo: 34, localTime: '09:15' },
    text: 'My granddaughter installed this for me. Good morning to all from the first floor.',
    reactionCount: 11,
    comments: [
      { author: 'amara', time: { daysAgo: 34, localTime: '09:40' }, text: 'Good morning, Henri!' },
    ],
  },
  {
    author: 'priya',
    time: { daysAgo: 32, localTime: '17:05' },
    text: 'The twins turn six on Saturday. Expect some noise from 15:00 to 18:00, and leftover cake after that.',
  },
  {
    author: 'karim',
    time: { daysAgo: 30, localTime: '12:30' },
    text: 'Please tie a label with your apartment number to your bike beforehand. I’ll bring the croissants.',
    kind: 'event',
    event: {
      title: 'Bike room clear-out',
      startTime: { daysAgo: 12, localTime: '10:00' },
      endTime: { daysAgo: 12, localTime: '12:00' },
      location: 'Bike room',
      goingCount: 7,
      declinedCount: 3,
    },
    reactionCount: 6,
  },
  {
    author: 'amara',
    time: { daysAgo: 28, localTime: '16:20' },
    text: 'Can anyone recommend a dentist nearby who takes new patients?',
    kind: 'helpRequest',
    isResolved: true,
    comments: [
      {
        author: 'ines',
        time: { daysAgo: 28, localTime: '17:05' },
        text: 'The practice above the pharmacy took me within a week.',
      },
      {
        author: 'amara',
        time: { daysAgo: 27, localTime: '10:10' },
        text: 'I have an appointment. Thank you, Inès!',
      },
    ],
  },
  {
    author: 'camille',
    time: { daysAgo: 26, localTime: '20:10' },
    text: 'Notes from the residents’ meeting:\n\n• The stairwell will be repainted in the spring.\n• We are getting two quotes for a new intercom.\n• The courtyard planters were approved.\n• Strollers can stay under the stairs, as long as the cellar door opens fully.\n\nThe full minutes are on the board in the hall. Thank you to the 17 of you who came!',
    pictures: ['courtyard.svg'],
    reactionCount: 14,
  },
  {
    author: 'soren',
    time: { daysAgo: 24, localTime: '10:45' },
    text: 'Free to a good home: a pine bookcase (80 × 200 cm), an armchair and a lamp. I can help carry them.',
    kind: 'helpOffer',
    isResolved: true,
    reactionCount: 4,
    pictures: ['bookcase.svg', 'armchair.svg', 'lamp.svg'],
  },
  {
    author: 'lucja',
    time: { daysAgo: 22, localTime: '21:05' },
    text: 'Pixel has slipped out again. Gray, round, very sure of himself. Has anyone seen him?',
  },
  {
    author: 'lucja',
    time: { daysAgo: 22, localTime: '21:50' },
    text: 'Found, asleep in Marcel’s laundry basket. Thank you all 🐈',
    reactionCount: 15,
    pictures: ['cat.svg'],
  },
  {
    author: 'linh',
    time: { daysAgo: 20, localTime: '13:25' },
    text: 'My exams are over, so I’m free for babysitting on weekday evenings. Send me a message.',
    kind: 'helpOffer',
    reactionCount: 3,
  },
  {
    author: 'paolo',
    time: { daysAgo: 18, localTime: '08:10' },
    text: 'The elevator is stuck on the 4th floor, with nobody inside. I called the company and they’re coming before noon.',
  },
  {
    author: 'paolo',
    time: { daysAgo: 18, localTime: '11:35' },
    text: 'The elevator is running again.',
    reactionCount: 13,
  },
  {
    author: 'sofia',
    time: { daysAgo: 16, localTime: '19:00' },
    text: 'My students are giving a small concert at the town hall on Sunday at 16:00. It’s free, and neighbors are very welcome.',
  },
  {
    author: 'camille',
    time: { daysAgo: 15, localTime: '18:15' },
    text: 'Which color should the stairwell be painted?',
    kind: 'poll',
    poll: {
      options: [
        { label: 'Warm white', voteCount: 6 },
        { label: 'Sage green', voteCount: 12 },
        { label: 'Pale yellow', voteCount: 3 },
      ],
      closingTime: { daysAgo: 8, localTime: '20:00' },
    },
  },
  {
    author: 'nadia',
    time: { daysAgo: 14, localTime: '07:55' },
    text: 'A friendly reminder to flatten your boxes. The yellow bin was full two days after collection.',
  },
  {
    author: 'marcel',
    time: { daysAgo: 13, localTime: '15:10' },
    text: 'Would anyone like a game of chess on Thursday afternoons? Beginners welcome. I make good coffee.',
  },
  {
    author: 'maeve',
    time: { daysAgo: 11, localTime: '18:25' },
    text: 'We’re having the kitchen redone next week. The drilling should be limited to two mornings. Sorry in advance!',
  },
  {
    author: 'rafael',
    time: { daysAgo: 9, localTime: '20:30' },
    text: 'My parking space is empty for the next three weeks. Let me know if you have visitors who could use it.',
  },
  {
    author: 'zeynep',
    time: { daysAgo: 8, localTime: '12:05' },
    text: 'Three shares are left in the weekly vegetable basket. The farm delivers to our hall on Wednesdays, €12 a basket.',
    pictures: ['vegetable-basket.svg', 'tomatoes.svg', 'carrots.svg', 'apples.svg'],
  },
  {
    author: 'genevieve',
    time: { daysAgo: 6, localTime: '10:20' },
    text: 'A big thank-you to whoever carried my shopping to my door yesterday. I didn’t catch your name.',
    reactionCount: 9,
  },
  {
    author: 'victor',
    time: { daysAgo: 5, localTime: '22:15' },
    text: 'The front door doesn’t always latch in this weather. Please give it a push behind you.',
  },
  {
    author: 'chloe',
    time: { daysAgo: 4, localTime: '17:45' },
    text: 'Does anyone have a raclette set we could borrow for Friday evening?',
    kind: 'helpRequest',
    isResolved: true,
    comments: [
      {
        author: 'paolo',
        time: { daysAgo: 4, localTime: '18:05' },
        text: 'Mine serves eight. Ring at 2B any evening.',
      },
    ],
  },
  {
    author: 'yanis',
    time: { daysAgo: 3, localTime: '14:10' },
    text: 'My cousin’s shop has 20% off all mattresses this week. Give my name at the till!',
    report: {
      reporter: 'nadia',
      time: { daysAgo: 3, localTime: '18:45' },
      reason: 'This is an ad, and has nothing to do with the building.',
    },
  },
  {
    author: 'camille',
    time: { daysAgo: 2, localTime: '08:50' },
    text: 'Found a set of keys by the letterboxes this morning. Ring at 2A if they’re yours.',
    reactionCount: 5,
    pictures: ['keys.svg'],
  },
];
