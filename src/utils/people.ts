import type { Person, Resident } from '@/api/schema';
import { i18n, t } from '@/i18n/i18n';
import { foldWords } from './text';

/** Returns the profile of person, or undefined if person is no longer a resident. */
export function getProfile(person: Person) {
  return person.status === 'resident' ? person : undefined;
}

export function getPersonName(person: Person): string {
  return person.status === 'resident' ? person.displayName : t(`people.${person.status}`);
}

export function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** A resident matches if the apartment contains query, or the name contains each of its words. */
export function searchResidents(residents: Resident[], query: string): Resident[] {
  const words = foldWords(query);
  const collator = new Intl.Collator(i18n.language);
  return residents
    .filter((resident) => {
      const name = foldWords(resident.displayName).join('');
      const apartment = foldWords(resident.apartmentLabel).join('');
      return apartment.includes(words.join('')) || words.every((word) => name.includes(word));
    })
    .sort((first, second) => collator.compare(first.displayName, second.displayName));
}
