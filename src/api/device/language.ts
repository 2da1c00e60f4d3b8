import { getLocales, type Locale, useLocales } from 'expo-localization';

const codesOf = (locales: readonly Locale[]): (string | null)[] =>
  locales.map((locale) => locale.languageCode);

export function deviceLanguages(): (string | null)[] {
  return codesOf(getLocales());
}

export function useDeviceLanguages(): (string | null)[] {
  return codesOf(useLocales());
}
