import type { ProfileRequest } from '../../../src/modules/me/schemas.js';

// Every person is fictional.

export const ADMIN = {
  username: 'camille',
  profile: {
    displayName: 'Camille Roux',
    apartmentLabel: '2A',
    bio: 'On the residents’ council. Ask me about keys, bins and the boiler.',
    showEmail: true,
  },
} as const;

export const APPLICANT = {
  username: 'tomas',
  profile: { displayName: 'Tomás Oliveira', apartmentLabel: '4C' },
  requestTime: { minutesAgo: 120 },
} as const;

/** The profiles of the other residents, by username. */
export const NEIGHBORS = {
  elodie: {
    displayName: 'Élodie Martin',
    apartmentLabel: '3B',
    bio: 'Illustrator and courtyard gardener. I work from home, so I can take your parcels.',
    showEmail: true,
  },
  henri: {
    displayName: 'Henri Dubois',
    apartmentLabel: '1A',
    bio: 'Retired baker. In the building since 1984.',
  },
  jonas: {
    displayName: 'Jonas Weiß',
    apartmentLabel: '5A',
    bio: 'I have a ladder, a drill and too many board games. Borrow any of them.',
  },
  karim: {
    displayName: 'Karim Benali',
    apartmentLabel: '2C',
    bio: 'Happy to look at your bike on weekends.',
  },
  sofia: {
    displayName: 'Sofia Novak',
    apartmentLabel: '4A',
    bio: 'Cello teacher. Tell me if you can hear the scales!',
    showEmail: true,
  },
  lucja: {
    displayName: 'Łucja Kowalska',
    apartmentLabel: '6A',
    bio: 'Electrician. The gray cat on the stairs is Pixel, and he has been fed.',
  },
  amara: {
    displayName: 'Amara Sow',
    apartmentLabel: '6B',
    bio: 'Nurse, often on nights. A message is better than the doorbell.',
  },
  ines: { displayName: 'Inès Garnier', apartmentLabel: '1B' },
  marcel: {
    displayName: 'Marcel Lefèvre',
    apartmentLabel: '1C',
    bio: 'Always looking for a chess partner.',
  },
  nadia: { displayName: 'Nadia Haddad', apartmentLabel: '1D' },
  paolo: { displayName: 'Paolo Ferri', apartmentLabel: '2B' },
  linh: {
    displayName: 'Linh Nguyen',
    apartmentLabel: '2D',
    bio: 'Student. Free for babysitting most evenings.',
  },
  baptiste: { displayName: 'Baptiste Morel', apartmentLabel: '3A' },
  soren: { displayName: 'Søren Lund', apartmentLabel: '3C' },
  priya: {
    displayName: 'Priya Raman',
    apartmentLabel: '3D',
    bio: 'Mother of the twins. Sorry about the scooters.',
  },
  maeve: { displayName: 'Maeve O’Connell', apartmentLabel: '4B' },
  yanis: { displayName: 'Yanis Perrin', apartmentLabel: '4D' },
  chloe: { displayName: 'Chloé Lambert', apartmentLabel: '5B' },
  rafael: { displayName: 'Rafael Muñoz', apartmentLabel: '5C' },
  zeynep: { displayName: 'Zeynep Aydın', apartmentLabel: '5D' },
  victor: { displayName: 'Victor Ionescu', apartmentLabel: '6C' },
  oceane: { displayName: 'Océane Faure', apartmentLabel: '6D' },
  genevieve: { displayName: 'Geneviève de Saint-Aubin-Marchand', apartmentLabel: 'Garden studio' },
} satisfies Record<string, ProfileRequest>;

export type ResidentUsername = typeof ADMIN.username | keyof typeof NEIGHBORS;

export const RESIDENT_USERNAMES = [ADMIN.username, ...Object.keys(NEIGHBORS)] as ResidentUsername[];

export const AVATARS = [
  { username: 'genevieve', picture: 'avatar-sunflower.svg' },
  { username: 'marcel', picture: 'avatar-chess.svg' },
  { username: 'chloe', picture: 'avatar-sailboat.svg' },
] as const;

export const TEST_LOGINS = [
  { username: ADMIN.username, description: `${ADMIN.profile.displayName}, admin` },
  { username: 'elodie', description: `${NEIGHBORS.elodie.displayName}, resident` },
  { username: APPLICANT.username, description: `${APPLICANT.profile.displayName}, applicant` },
];

export function getDemoEmail(username: string): string {
  return `${username}@example.org`;
}
