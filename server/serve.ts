import { once } from 'node:events';
import { type AddressInfo, isIPv6 } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import manifest from '../package.json' with { type: 'json' };
import { SECOND_MS } from '../src/config/durations.ts';
import { type Clock, type Log, messageOf, StartError } from './context.ts';
import { createService, type Service } from './service.ts';
import type { Settings } from './settings.ts';
import { startStandIns } from './stand-ins/providers.ts';
import { sampleMarks, sampleSightings, sampleWeather } from './stand-ins/sample-data.ts';

// Asking the clock what is due, unlike one long timer, stays right when the machine has been asleep.
const CHECK_EVERY_MS = SECOND_MS;
const SWEEP_EVERY_MS = 10 * SECOND_MS;
/** The first visitor should find a forecast, but a provider that hangs must not hold up the start. */
const FIRST_FETCH_WAIT_MS = 3 * SECOND_MS;

const NO_FORECAST_HINT =
  'There is no forecast yet, so the app shows "no reading". To see it with sample data and no network, ' +
  `run "npm run demo", or "${manifest.name} --demo" where it is installed.`;

export interface ServeOptions {
  settings: Settings;
  demo: boolean;
  webDir?: string;
  now: Clock;
  log: Log;
  stopped: AbortSignal;
}

async function listen({ app }: Service, { host, port }: Settings): Promise<string> {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw new StartError(`Cannot listen on HOST ${host} and PORT ${port}: ${messageOf(error)}.`);
  }
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

/** Runs the server until `stopped` fires. */
export async function serve({ settings, demo, webDir, now, log, stopped }: ServeOptions): Promise<void> {
  const stopping = once(stopped, 'abort');
  await using cleanUp = new AsyncDisposableStack();

  let { providers } = settings;
  if (demo) {
    const standIns = await startStandIns({ now, weather: sampleWeather, sightings: sampleSightings });
    cleanUp.defer(standIns.close);
    providers = { urls: standIns.urls, timeoutMs: providers.timeoutMs };
  }

  const databaseFile = join(settings.dataDir, demo ? 'demo.sqlite' : 'live.sqlite');
  const service = createService({
    databaseFile,
    providers,
    trustProxy: settings.trustProxy,
    webDir,
    sample: demo,
    sampleMarks: demo ? sampleMarks : undefined,
    now,
    log,
  });
  cleanUp.defer(service.close);
  log(`Keeping data in ${databaseFile}`);

  const { forecaster, sweeper } = service;
  // Not awaited: after a long stop there may be minutes of erasing to do.
  void sweeper.sweep();
  const firstFetch = forecaster.refresh().then(() => {
    const { wind, waves } = forecaster.sources;
    if (!stopped.aborted && !(wind.state.fetchedAt && waves.state.fetchedAt)) log(NO_FORECAST_HINT);
  });
  await Promise.race([firstFetch, stopping, sleep(FIRST_FETCH_WAIT_MS, null, { ref: false })]);

  const address = await listen(service, settings);
  log(`${webDir ? 'The app' : 'The API'} is ready${demo ? ', with sample data,' : ''} at ${address}`);

  const timers = [
    setInterval(() => forecaster.refresh(), CHECK_EVERY_MS),
    setInterval(() => sweeper.noticeOutsideChanges(), CHECK_EVERY_MS),
    setInterval(() => sweeper.sweep(), SWEEP_EVERY_MS),
  ];
  await stopping;
  timers.forEach(clearInterval);
  log('Stopping.');
}
