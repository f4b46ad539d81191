import type { InfoEntry } from '../../../src/modules/info/schemas.js';

export const INFO_ENTRIES: Omit<InfoEntry, 'id'>[] = [
  {
    title: 'Bin days',
    text: 'Gray bin: Monday and Friday\nYellow bin (paper and packaging): Wednesday\nGlass goes in the container at the corner.',
  },
  {
    title: 'House rules',
    text: '• Quiet from 22:00 to 7:00.\n• No drilling on Sundays.\n• Bikes go in the bike room, strollers under the stairs.\n• Check that the front door closes behind you.',
  },
  {
    title: 'Caretaker',
    // France reserves the 04 65 71 range for fiction.
    text: 'Madame Ferreira is in the lodge on weekdays, 8:00 to 12:00.\n04 65 71 20 12',
  },
];
