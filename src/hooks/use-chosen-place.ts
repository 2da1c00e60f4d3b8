import { prefs } from '@/providers/stores/prefs';

interface ChosenPlace {
  name: string | null;
  choose: (name: string | null) => void;
}

/** The place that Nearby measures from when the user is not on the island. */
export function useChosenPlace(): ChosenPlace {
  return {
    name: prefs.use((state) => state.placeName),
    choose: (placeName) => void prefs.update(() => ({ placeName })),
  };
}
