import type { DemoTime } from '../clock.js';
import type { PictureFileName } from '../store-picture.js';
import type { ResidentUsername } from './people.js';

interface DemoMessage {
  from: ResidentUsername;
  text?: string;
  picture?: PictureFileName;
  /** The index, within the same exchange, of the message that this one quotes. */
  replyToIndex?: number;
  isUnread?: boolean;
}

export interface DemoChat {
  neighbor: ResidentUsername;
  /** Groups of consecutive messages, oldest first. */
  exchanges: { startTime: DemoTime; messages: DemoMessage[] }[];
}

/** The conversations of the admin. */
export const CHATS: DemoChat[] = [
  {
    neighbor: 'lucja',
    exchanges: [
      {
        startTime: { daysAgo: 8, localTime: '18:05' },
        messages: [
          { from: 'camille', text: 'The cellar light is out again. Could you take a look?' },
          { from: 'lucja', text: 'Sure. It’s probably the timer switch.' },
        ],
      },
      {
        startTime: { daysAgo: 7, localTime: '17:30' },
        messages: [{ from: 'lucja', text: 'The cellar light works again' }],
      },
    ],
  },
  {
    neighbor: 'henri',
    exchanges: [
      {
        startTime: { daysAgo: 4, localTime: '10:10' },
        messages: [
          { from: 'henri', text: 'Good morning Camille. Where do I send my water meter reading?' },
          { from: 'camille', text: 'Tell me the number and I’ll fill in the form for you.' },
          { from: 'henri', text: 'It says 482. Thank you, that is very kind.' },
          { from: 'camille', text: 'Happy to help' },
        ],
      },
    ],
  },
  {
    neighbor: 'sofia',
    exchanges: [
      {
        startTime: { daysAgo: 3, localTime: '18:20' },
        messages: [
          {
            from: 'camille',
            text: 'Jonas is planning drinks in the courtyard. Do you still have your folding tables?',
          },
          { from: 'sofia', text: 'Yes, two of them. I’ll bring them down.' },
          { from: 'camille', text: 'Wonderful, thank you.' },
          { from: 'sofia', text: 'See you on Saturday!', replyToIndex: 0 },
        ],
      },
    ],
  },
  {
    neighbor: 'jonas',
    exchanges: [
      {
        startTime: { daysAgo: 21, localTime: '19:02' },
        messages: [
          {
            from: 'camille',
            text: 'Hi Jonas, I hear you’re the person to ask about painting a room.',
          },
          { from: 'jonas', text: 'My reputation has come down three floors! Which room?' },
          { from: 'camille', text: 'The living room. It has been beige since I moved in.' },
          { from: 'jonas', text: 'How big is it?' },
          { from: 'camille', text: 'About 20 square meters, with a very high ceiling.' },
          { from: 'jonas', text: 'Same as mine. Count on 10 liters for two coats.' },
          { from: 'camille', text: 'Do I need a primer?' },
          { from: 'jonas', text: 'Only where you fill cracks. Are there many?' },
          { from: 'camille', text: 'One long one above the window.' },
          { from: 'jonas', text: 'We all have that one.' },
        ],
      },
      {
        startTime: { daysAgo: 17, localTime: '12:15' },
        messages: [
          {
            from: 'camille',
            text: 'I got three samples: sage, terracotta and something called “morning mist”.',
          },
          {
            from: 'jonas',
            text: 'Paint a big square of each and look at them in the evening too.',
          },
          { from: 'camille', text: 'Done already. Morning mist is just beige.' },
          { from: 'jonas', text: 'It always is 😄' },
          { from: 'camille', text: 'I think it’s the sage.' },
          { from: 'jonas', text: 'Good choice with those floors.' },
          { from: 'camille', text: 'Matte or satin?' },
          { from: 'jonas', text: 'Matte. It hides the bumps in old plaster.' },
          { from: 'camille', text: 'Ordering it now.' },
          { from: 'jonas', text: 'Don’t buy rollers, I have plenty.' },
        ],
      },
      {
        startTime: { daysAgo: 12, localTime: '09:40' },
        messages: [
          { from: 'camille', text: 'The paint is here! Could I borrow your ladder?' },
          { from: 'jonas', text: 'Of course. Are you home now?' },
          { from: 'camille', text: 'Until noon.' },
          {
            from: 'jonas',
            text: 'It doesn’t fit in the elevator, so I’ll need a hand on the stairs.',
          },
          { from: 'camille', text: 'I’ll come up.' },
          { from: 'jonas', text: 'Do you have drop cloths?' },
          { from: 'camille', text: 'Two old sheets.' },
          { from: 'jonas', text: 'Paint goes through sheets. Take mine.' },
          { from: 'camille', text: 'And masking tape, if you have some?' },
          { from: 'jonas', text: 'It’s all in a box by the door.' },
        ],
      },
      {
        startTime: { daysAgo: 9, localTime: '16:20' },
        messages: [
          { from: 'camille', text: 'The first coat is on and it looks awful. Is that normal?' },
          { from: 'jonas', text: 'Completely normal. Patchy?' },
          { from: 'camille', text: 'Like a map of the world.' },
          { from: 'jonas', text: 'Let it dry overnight, and don’t touch it up.' },
          { from: 'camille', text: 'Too late for one corner.' },
          { from: 'jonas', text: 'Sand it lightly tomorrow and nobody will know.' },
          { from: 'camille', text: 'When do I take the tape off?' },
          { from: 'jonas', text: 'Right after the second coat, while it’s still wet.' },
          { from: 'camille', text: 'Do I have to wash the roller tonight?' },
          { from: 'jonas', text: 'No, just wrap it tightly in a bag.' },
        ],
      },
      {
        startTime: { daysAgo: 5, localTime: '20:05' },
        messages: [
          { from: 'camille', text: 'Finished! It looks like a different apartment.' },
          { from: 'jonas', text: 'Congratulations! And the corner?' },
          { from: 'camille', text: 'There’s a plant in front of it.' },
          { from: 'jonas', text: 'That’s what the professionals do.' },
          { from: 'camille', text: 'Come and see it this week. I owe you a dinner.' },
          {
            from: 'jonas',
            text: 'Gladly. By the way, what would you say to drinks in the courtyard?',
          },
          { from: 'camille', text: 'Great idea. A Saturday?' },
          { from: 'jonas', text: 'That’s what I thought. I’ll post it on the feed.' },
        ],
      },
      {
        startTime: { daysAgo: 1, localTime: '17:45' },
        messages: [
          {
            from: 'jonas',
            text: 'Are you done with the ladder? I’d like to hang some lights for Saturday.',
          },
          { from: 'camille', text: 'Yes, sorry! It had become a bookshelf.' },
          { from: 'jonas', text: 'No rush, any evening is fine.' },
          { from: 'camille', text: 'I’ll bring the ladder back' },
        ],
      },
    ],
  },
  {
    neighbor: 'karim',
    exchanges: [
      {
        startTime: { daysAgo: 2, localTime: '19:30' },
        messages: [
          { from: 'camille', text: 'How is the bike room coming along?' },
          { from: 'karim', text: 'Nearly done. Only three bikes have no label.' },
        ],
      },
      {
        startTime: { minutesAgo: 150 },
        messages: [
          { from: 'karim', text: 'The new rack is up. I kept you the spot by the door.' },
          { from: 'karim', picture: 'bike-rack.svg', isUnread: true },
        ],
      },
    ],
  },
  {
    neighbor: 'elodie',
    exchanges: [
      {
        startTime: { daysAgo: 1, localTime: '19:12' },
        messages: [
          { from: 'camille', text: 'Could you take a parcel for me tomorrow?' },
          { from: 'elodie', text: 'Of course, I’m home all day.' },
        ],
      },
      {
        startTime: { minutesAgo: 12 },
        messages: [
          { from: 'elodie', picture: 'parcel.svg', isUnread: true },
          { from: 'elodie', text: 'Your parcel is at my place', isUnread: true },
        ],
      },
    ],
  },
];
