import type { FastifyInstance } from 'fastify';

import { MINUTE_MS } from '../../src/config/durations.ts';
import type { Clock } from '../context.ts';
import type { Forecaster } from '../forecast/forecaster.ts';
import { forecastExpiryMs, forecastReply, health } from '../forecast/snapshot.ts';
import { sharedReply } from './shared-reply.ts';

export function addForecastRoutes(
  app: FastifyInstance,
  forecaster: Forecaster,
  { now, sample }: { now: Clock; sample: boolean },
): void {
  const { sources } = forecaster;
  const build = (at: Date) => ({
    body: forecastReply(sources, sample, at),
    expiresMs: forecastExpiryMs(sources, at),
  });

  app.get('/forecast', sharedReply({ now, sample, source: forecaster, build, cdnMaxAgeMs: MINUTE_MS }));
  app.get('/health', (_request, reply) =>
    reply.header('cache-control', 'no-store').send({ ...health(sources, now()), sample }),
  );
}
