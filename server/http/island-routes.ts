import type { FastifyInstance } from 'fastify';

import { HOUR_MS, MINUTE_MS } from '../../src/config/durations.ts';
import type { IsoDate, Mark } from '../../src/config/model.ts';
import { REPORT_RULES } from '../../src/config/rules.ts';
import { islandDate } from '../../src/utils/time/island-time.ts';
import type { Forecaster } from '../forecast/forecaster.ts';
import { forecastReply, nextStaleMs } from '../forecast/snapshot.ts';
import type { ReportStore } from '../reports/report-store.ts';
import { type Built, sharedReply, type SharedReplyContext } from './shared-reply.ts';

interface IslandContext extends SharedReplyContext {
  forecaster: Forecaster;
  reports: ReportStore;
  sampleMarks?: (today: IsoDate) => readonly Mark[];
}

/** Island midnight is on the hour, so a reply that depends on the date lasts no longer than this. */
const nextHourMs = (now: Date): number => (Math.floor(now.getTime() / HOUR_MS) + 1) * HOUR_MS;

/** The three replies that are the same for everyone. */
export function addIslandRoutes(app: FastifyInstance, context: IslandContext): void {
  const { forecaster, reports, sample, sampleMarks } = context;

  function forecast(now: Date): Built {
    return {
      body: forecastReply(forecaster.sources, sample, now),
      expiresMs: Math.min(nextHourMs(now), nextStaleMs(forecaster.sources, now)),
    };
  }

  function feed(now: Date): Built {
    const body = reports.active(now);
    const oldest = body.at(-1);
    return {
      body,
      expiresMs: oldest ? Date.parse(oldest.createdAt) + REPORT_RULES.countsForMs + 1 : Infinity,
    };
  }

  function marks(now: Date): Built {
    const all = [...reports.marks(now), ...(sampleMarks?.(islandDate(now)) ?? [])];
    const distinct = new Map(all.map((mark) => [`${mark.beachId} ${mark.date}`, mark]));
    return { body: [...distinct.values()], expiresMs: nextHourMs(now) };
  }

  const fromReports = { source: reports, cdnMaxAgeMs: REPORT_RULES.feedCachedForMs };
  app.get('/forecast', sharedReply(context, { source: forecaster, cdnMaxAgeMs: MINUTE_MS, build: forecast }));
  app.get('/reports/active', sharedReply(context, { ...fromReports, build: feed }));
  app.get('/reports/recent', sharedReply(context, { ...fromReports, build: marks }));
}
