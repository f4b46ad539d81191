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

interface SearchEntry {
  resident: Resident;
  name: string;
  apartment: string;
}

/** Sorts residents by name and folds their text, so that a keystroke repeats neither. */
export function buildSearchIndex(residents: Resident[], language: string): SearchEntry[] {
  return sortByName(residents, language).map((resident) => ({
    resident,
    name: foldWords(resident.displayName).join(''),
    apartment: foldWords(resident.apartmentLabel).join(''),
  }));
}

/** A resident matches if the apartment contains query, or the name contains each of its words. */
export function searchResidents(searchIndex: SearchEntry[], query: string): Resident[] {
  const words = foldWords(query);
  return searchIndex
    .filter(
      ({ name, apartment }) =>
        apartment.includes(words.join('')) || words.every((word) => name.includes(word)),
    )
    .map(({ resident }) => resident);
}

export function sortByName(residents: Resident[], language = i18n.language): Resident[] {
  const collator = new Intl.Collator(language);
  return [...residents].sort((first, second) =>
    collator.compare(first.displayName, second.displayName),
  );
}
