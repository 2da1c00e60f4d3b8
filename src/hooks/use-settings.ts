import { useSystemSettings } from './use-hand-off';
import { APP_VERSION } from '@/api/device/app-version';
import { arrivalAlerts } from '@/api/device/arrival/alerts';
import { SOURCES } from '@/config/model';
import { switchArrivalOff, switchArrivalOn } from '@/providers/arrival/watch';
import { useAttempts } from '@/providers/stores/attempts';
import { forecastCache } from '@/providers/stores/forecast';
import { useSaveFailed } from '@/providers/stores/persisted-store';
import { prefs } from '@/providers/stores/prefs';
import type { Readings } from '@/providers/stores/readings';
import type { ArrivalSwitchProps } from '@/providers/ui/settings/arrival-switch';
import type { SourceFreshness } from '@/providers/ui/settings/freshness-list';
import type { LanguagePickerProps } from '@/providers/ui/settings/language-picker';
import { isStale } from '@/utils/reading/data-status';
import { isFeedTrusted } from '@/utils/reports/known-reports';

export function useLanguageChoice(): LanguagePickerProps {
  return {
    choice: prefs.use((state) => state.language),
    onChange: (language) => void prefs.update(() => ({ language })),
  };
}

export function useArrivalSwitch(): ArrivalSwitchProps {
  return {
    supported: arrivalAlerts.supported,
    on: prefs.use((state) => state.notifyOnArrival),
    block: prefs.use((state) => state.arrivalBlock),
    settings: useSystemSettings(),
    onChange: (on) => void (on ? switchArrivalOn() : switchArrivalOff()),
  };
}

export function useFreshness({ known: { feed }, now }: Readings): SourceFreshness[] {
  const sources = forecastCache.use((state) => state.held?.sources);
  const forecastFailed = useAttempts((attempts) => attempts.forecast?.failed ?? false);
  const feedFailed = useAttempts((attempts) => attempts.feed?.failed ?? false);
  return [
    ...SOURCES.map((source) => {
      const status = sources?.[source] ?? { fetchedAt: null, stale: true };
      return { source, fetchedAt: status.fetchedAt, stale: forecastFailed || isStale(status, now) };
    }),
    { source: 'reports', fetchedAt: feed?.checkedAt ?? null, stale: feedFailed || !isFeedTrusted(feed, now) },
  ];
}

export function useAbout(): { version: string; saveFailed: boolean } {
  return { version: APP_VERSION, saveFailed: useSaveFailed() };
}
