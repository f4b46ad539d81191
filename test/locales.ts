import { getLocales } from 'expo-localization';

/** Sets the phone's languages, in order of preference. */
export function setPhoneLanguages(...languageCodes: string[]): void {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValue(locales as ReturnType<typeof getLocales>);
}
