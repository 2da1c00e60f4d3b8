import { usePrefs, useRuntime } from './use-runtime';

interface ChosenPlace {
  name: string | null;
  choose: (name: string | null) => void;
}

/** The place that Nearby measures from when the user is not on the island. */
export function useChosenPlace(): ChosenPlace {
  const { prefs } = useRuntime().stores;
  return {
    name: usePrefs((state) => state.placeName),
    choose: (placeName) => void prefs.update(() => ({ placeName })),
  };
}
