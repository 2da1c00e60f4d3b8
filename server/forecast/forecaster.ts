import type { Sighting } from '../../src/config/model.ts';
import type { ProviderSettings } from '../settings.ts';
import type { WeatherDay } from '../sources/open-meteo.ts';
import { createProviderClient } from '../sources/provider-client.ts';
import { sightingsAdapter, weatherAdapter } from './adapters.ts';
import { SourceCache, type SourceCacheContext } from './source-cache.ts';

export interface Sources {
  wind: SourceCache<WeatherDay>;
  waves: SourceCache<WeatherDay>;
  sightings: SourceCache<Sighting>;
}

/** Keeps the three sources up to date. */
export class Forecaster {
  readonly sources: Sources;
  /** Goes up whenever a source changes. */
  revision = 0;
  #running: Promise<unknown> | null = null;
  readonly #stop = new AbortController();

  constructor(settings: ProviderSettings, storage: Omit<SourceCacheContext, 'stopped' | 'onChange'>) {
    const stopped = this.#stop.signal;
    const getJson = createProviderClient(settings, stopped);
    const context = { ...storage, stopped, onChange: () => this.revision++ };
    this.sources = {
      wind: new SourceCache(weatherAdapter('wind', settings, getJson), context),
      waves: new SourceCache(weatherAdapter('waves', settings, getJson), context),
      sightings: new SourceCache(sightingsAdapter(settings, getJson), context),
    };
  }

  /** Fetches the sources that are due, or all with `force`. A call during a refresh joins that one. */
  async refresh(force = false): Promise<void> {
    const { wind, waves, sightings } = this.sources;
    this.#running ??= Promise.all([
      // Open-Meteo serves an address one request at a time.
      wind.refresh(force).then(() => waves.refresh(force)),
      sightings.refresh(force),
    ]).finally(() => (this.#running = null));
    await this.#running;
  }

  async stop(): Promise<void> {
    this.#stop.abort();
    await this.#running;
  }
}
