import { useSyncExternalStore } from 'react';

// expo-localization also works out currencies and separators, which holds up the first screen.
export function deviceLanguages(): (string | null)[] {
  return navigator.languages.map((tag) => tag.split('-')[0]!.toLowerCase());
}

function onLanguageChange(listener: () => void): () => void {
  addEventListener('languagechange', listener);
  return () => removeEventListener('languagechange', listener);
}

export function useDeviceLanguages(): (string | null)[] {
  return useSyncExternalStore(onLanguageChange, () => deviceLanguages().join()).split(',');
}
