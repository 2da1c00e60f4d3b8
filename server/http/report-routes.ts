import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { DELETE_SECRET_HEADER, type NewReport, NewReportSchema } from '../../src/api/contract.ts';
import { BEACH_BY_ID, currentBeachId } from '../../src/config/beaches.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/config/durations.ts';
import { REPORT_TYPES } from '../../src/config/model.ts';
import { REPORT_RULES } from '../../src/config/rules.ts';
import type { Clock } from '../context.ts';
import type { Pacer } from '../pacer.ts';
import type { Intake, Limit } from '../reports/intake.ts';
import type { ReportStore, UndoResult } from '../reports/report-store.ts';
import { type Refusal, refuse } from './errors.ts';
import { senderFinder } from './sender.ts';

const KEPT_HOURS = REPORT_RULES.keptForMs / HOUR_MS;

const UNKNOWN_BEACH: Refusal = [404, 'unknown_beach', 'No beach has this id.'];
const BAD_SINCE: Refusal = [400, 'invalid_since', `since must be from 1h to ${KEPT_HOURS}h.`];

const LIMIT_REFUSALS: Record<Limit, Refusal> = {
  beachLimit: [429, 'too_many_reports', 'This beach has had too many reports. Try again later.'],
  senderLimit: [429, 'too_many_reports', 'Too many reports have come from this network. Try again later.'],
};

const UNDO_REFUSALS: Record<Exclude<UndoResult, 'undone'>, Refusal> = {
  unknown: [404, 'unknown_report', 'No report has this id.'],
  'wrong-secret': [403, 'wrong_secret', `The ${DELETE_SECRET_HEADER} header is missing or wrong.`],
  'too-late': [410, 'too_late', 'This report can no longer be undone.'],
};

const FIELD_RULES: Record<keyof NewReport, string> = {
  id: 'a UUID',
  beachId: 'the id of a beach',
  type: `one of ${REPORT_TYPES.join(', ')}`,
  deleteSecretHash: 'a SHA-256 hash in hex',
  ageMinutes: `0 to ${REPORT_RULES.queuedForMs / MINUTE_MS} in steps of ${REPORT_RULES.ageStepMinutes}`,
};

function explain(issue: v.BaseIssue<unknown>): string {
  const field = v.getDotPath(issue);
  if (field === null) return 'The body must be a JSON object.';
  return Object.hasOwn(FIELD_RULES, field)
    ? `${field} must be ${FIELD_RULES[field as keyof NewReport]}.`
    : `${JSON.stringify(field)} is not a field of a report.`;
}

const SinceSchema = v.object({
  since: v.pipe(
    v.optional(v.string(), `${KEPT_HOURS}h`),
    v.regex(/^[1-9]\d*h$/i),
    v.transform((text) => Number.parseInt(text) * HOUR_MS),
    v.maxValue(REPORT_RULES.keptForMs),
  ),
});

type ById = { Params: { id: string } };

interface ReportContext {
  reports: ReportStore;
  intake: Intake;
  pacer: Pacer;
  trustProxy?: readonly string[];
  now: Clock;
}

export function addReportRoutes(app: FastifyInstance, context: ReportContext): void {
  const { reports, intake, pacer, trustProxy = [], now } = context;
  const senderOf = senderFinder(trustProxy);

  app.get<ById>('/beaches/:id/reports', (request, reply) => {
    if (!BEACH_BY_ID.has(request.params.id)) return refuse(reply, UNKNOWN_BEACH);
    const query = v.safeParse(SinceSchema, request.query);
    if (!query.success) return refuse(reply, BAD_SINCE);
    const latest = reports.latest(request.params.id, query.output.since, now());
    return reply.header('cache-control', 'no-store').send(latest);
  });

  app.post('/reports', async (request, reply) => {
    const body = v.safeParse(NewReportSchema, request.body, { abortEarly: true });
    if (!body.success) return refuse(reply, [400, 'invalid_report', explain(body.issues[0])]);
    // A report may have waited in a phone's queue under an id that has since been retired.
    const beachId = currentBeachId(body.output.beachId);
    if (!BEACH_BY_ID.has(beachId)) return refuse(reply, UNKNOWN_BEACH);
    const result = await intake.take({ ...body.output, beachId }, senderOf(request.raw));
    return typeof result === 'string' ? refuse(reply, LIMIT_REFUSALS[result]) : reply.code(201).send(result);
  });

  app.delete<ById>('/reports/:id', async (request, reply) => {
    const { id } = request.params;
    const secret = request.headers[DELETE_SECRET_HEADER.toLowerCase()];
    if (!v.is(NewReportSchema.entries.id, id)) return refuse(reply, UNDO_REFUSALS.unknown);
    if (!secret) return refuse(reply, UNDO_REFUSALS['wrong-secret']);
    const result = await pacer.write(() => reports.undo(id, String(secret), now()));
    return result === 'undone' ? reply.code(204).send() : refuse(reply, UNDO_REFUSALS[result]);
  });
}
