import type { FastifyInstance } from 'fastify';

import type { Clock } from '../context.ts';
import type { DatabaseHealth } from '../database-health.ts';
import type { Forecaster } from '../forecast/forecaster.ts';
import { forecastHealth } from '../forecast/snapshot.ts';
import type { Intake } from '../reports/intake.ts';

interface HealthContext {
  forecaster: Forecaster;
  databaseHealth: DatabaseHealth;
  intake: Intake;
  now: Clock;
  sample: boolean;
}

export function addHealthRoute(app: FastifyInstance, context: HealthContext): void {
  app.get('/health', (_request, reply) => {
    const { sources, cellsWithoutData } = forecastHealth(context.forecaster.sources, context.now());
    const database = context.databaseHealth.status;
    const { counts } = context.intake;
    const refused = Object.values(counts.refusedBy).reduce((sum, count) => sum + count);
    const ok =
      database.ok && cellsWithoutData.length === 0 && !Object.values(sources).some(({ stale }) => stale);
    return reply.header('cache-control', 'no-store').send({
      status: ok ? 'ok' : 'degraded',
      sources,
      cellsWithoutData,
      database,
      reports: { ...counts, refused },
      sample: context.sample,
    });
  });
}
