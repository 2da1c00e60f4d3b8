import Fastify, { type FastifyInstance } from 'fastify';

import { SECOND_MS } from '../src/config/durations.ts';
import { type Clock, type Log, messageOf } from './context.ts';
import { openDatabase } from './database.ts';
import { Forecaster } from './forecast/forecaster.ts';
import { errorHandler, MAX_BODY_BYTES, NOT_FOUND, refuse } from './http/errors.ts';
import { addForecastRoutes } from './http/forecast-routes.ts';
import { addReportRoutes } from './http/report-routes.ts';
import { webRoutes } from './http/web-routes.ts';
import { ReportStore } from './reports/report-store.ts';
import type { ProviderSettings } from './settings.ts';

export interface ServiceOptions {
  databaseFile: string;
  providers: ProviderSettings;
  /** The web build. Without it, only the API is served. */
  webDir?: string;
  sample: boolean;
  now: Clock;
  log: Log;
}

export interface Service {
  app: FastifyInstance;
  forecaster: Forecaster;
  sweep: () => void;
  close: () => Promise<void>;
}

/** The whole server, not yet listening and with no timer running. */
export function createService(options: ServiceOptions): Service {
  const { now, log, webDir } = options;
  const database = openDatabase(options.databaseFile);
  const forecaster = new Forecaster(database, options.providers, now, log);
  const reports = new ReportStore(database);

  const onError = errorHandler(log);
  const app = Fastify({
    // Fastify's own log would hold addresses and beach paths.
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30 * SECOND_MS,
    forceCloseConnections: true,
    frameworkErrors: onError,
  });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(onError);
  addForecastRoutes(app, forecaster, options);
  addReportRoutes(app, reports, options);
  if (webDir) app.register(webRoutes, { webDir });
  else app.setNotFoundHandler((_request, reply) => refuse(reply, NOT_FOUND));

  return {
    app,
    forecaster,
    sweep() {
      try {
        reports.sweep(now());
      } catch (error) {
        log(`Could not erase old reports from the database: ${messageOf(error)}.`);
      }
    },
    async close() {
      await Promise.all([app.close(), forecaster.stop()]);
      database.close();
    },
  };
}
