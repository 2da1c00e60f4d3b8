import Fastify, { type FastifyInstance } from 'fastify';

import type { IsoDate, Mark } from '../src/config/model.ts';
import type { Clock, Log } from './context.ts';
import { DatabaseHealth } from './database-health.ts';
import { openDatabase } from './database.ts';
import { Forecaster } from './forecast/forecaster.ts';
import { setCommonHeaders } from './http/common-headers.ts';
import { dropIfClosed, LimitedResponse, limitConnections } from './http/connections.ts';
import { errorHandler, MAX_BODY_BYTES, NOT_FOUND, refuse } from './http/errors.ts';
import { addHealthRoute } from './http/health-route.ts';
import { addIslandRoutes } from './http/island-routes.ts';
import { addReportRoutes } from './http/report-routes.ts';
import { appPageOrUrl, webRoutes } from './http/web-routes.ts';
import { Pacer } from './pacer.ts';
import { Intake } from './reports/intake.ts';
import { ReportStore } from './reports/report-store.ts';
import { Sweeper } from './reports/sweeper.ts';
import type { ProviderSettings } from './settings.ts';

export interface ServiceOptions {
  databaseFile: string;
  providers: ProviderSettings;
  /** Proxies that may name the sender, besides loopback and private addresses. */
  trustProxy?: readonly string[];
  /** The web build. Without it, only the API is served. */
  webDir?: string;
  sample: boolean;
  /** Served beside the stored marks, and never stored. */
  sampleMarks?: (today: IsoDate) => readonly Mark[];
  now: Clock;
  log: Log;
}

export interface Service {
  app: FastifyInstance;
  forecaster: Forecaster;
  sweeper: Sweeper;
  close: () => Promise<void>;
}

/** The whole server, not yet listening and with no timer running. */
export function createService(options: ServiceOptions): Service {
  const { now, log, webDir } = options;
  const database = openDatabase(options.databaseFile);
  const storage = {
    database,
    reports: new ReportStore(database),
    pacer: new Pacer(),
    databaseHealth: new DatabaseHealth(),
    now,
    log,
  };
  const forecaster = new Forecaster(options.providers, storage);
  const sweeper = new Sweeper(storage);
  const context = { ...options, ...storage, forecaster, intake: new Intake(storage) };

  const answerError = errorHandler(log, storage.databaseHealth);
  const onError: typeof answerError = (error, request, reply) => {
    setCommonHeaders(reply, now());
    answerError(error, request, reply);
  };
  const app = Fastify({
    // Fastify's own log would hold addresses and beach paths.
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    forceCloseConnections: true,
    frameworkErrors: onError,
    http: { ServerResponse: LimitedResponse },
    rewriteUrl: webDir ? appPageOrUrl : undefined,
  });
  limitConnections(app.server);
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(onError);
  addIslandRoutes(app, context);
  // A scope of their own, so that their hooks do not slow the shared replies.
  app.register(async (others) => {
    others.addHook('onRequest', dropIfClosed);
    others.addHook('onRequest', async (_request, reply) => setCommonHeaders(reply, now()));
    addReportRoutes(others, context);
    addHealthRoute(others, context);
    if (webDir) others.register(webRoutes, { webDir });
    else others.setNotFoundHandler((_request, reply) => refuse(reply, NOT_FOUND));
  });

  return {
    app,
    forecaster,
    sweeper,
    async close() {
      await Promise.all([app.close(), forecaster.stop(), sweeper.stop()]);
      database.close();
    },
  };
}
