import { useStore } from 'zustand';

import { useSystemSettings } from './use-hand-off';
import { useFromReadings, usePrefs, useRuntime } from './use-runtime';
import { APP_VERSION } from '@/api/device/app-version';
import { type IsoTime, type LanguageChoice, type Source, SOURCES, type SourceStatus } from '@/config/model';
import type { ArrivalBlock } from '@/config/whereabouts';
import type { Check } from '@/utils/reading/data-status';

export function useLanguageChoice(): { choice: LanguageChoice; onChange: (choice: LanguageChoice) => void } {
  const { stores } = useRuntime();
  return {
    choice: usePrefs((prefs) => prefs.language),
    onChange: (language) => void stores.prefs.update(() => ({ language })),
  };
}

interface ArrivalSwitch {
  supported: boolean;
  on: boolean;
  block: ArrivalBlock | null;
  settings: ReturnType<typeof useSystemSettings>;
  onChange: (on: boolean) => void;
}

export function useArrivalSwitch(): ArrivalSwitch {
  const { arrival, device } = useRuntime();
  return {
    supported: device.arrivalAlerts.supported,
    on: usePrefs((prefs) => prefs.notifyOnArrival),
    block: usePrefs((prefs) => prefs.arrivalBlock),
    settings: useSystemSettings(),
    onChange: (on) => void (on ? arrival.switchOn() : arrival.switchOff()),
  };
}

interface SourceFreshness extends SourceStatus {
  source: Source | 'reports';
  loading: boolean;
}

function freshness(source: Source | 'reports', fetchedAt: IsoTime | null, check: Check): SourceFreshness {
  return { source, fetchedAt, stale: check === 'unchecked', loading: check === 'checking' };
}

export function useFreshness(): SourceFreshness[] {
  const { stores, attempts, clock } = useRuntime();
  const status = useFromReadings((readings) => readings.status);
  const sources = useStore(stores.forecast, ({ held }) => held?.sources);
  const checkedAt = useStore(stores.reports, ({ feed }) => feed?.checkedAt);
  const feedFailed = useStore(attempts, ({ feed }) => feed?.failed);
  return [
    ...SOURCES.map((source) => freshness(source, sources?.[source].fetchedAt ?? null, status[source])),
    freshness(
      'reports',
      checkedAt ? clock.corrected(checkedAt) : null,
      feedFailed ? 'unchecked' : status.reports,
    ),
  ];
}

export function useAbout(): { version: string; saveFailed: boolean } {
  return {
    version: APP_VERSION,
    saveFailed: useStore(useRuntime().stores.status, (status) => status.saveFailed),
  };
}
