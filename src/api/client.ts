import { type AxiosRequestConfig, create, type CreateAxiosDefaults, isAxiosError } from 'axios';
import * as v from 'valibot';

import {
  DELETE_SECRET_HEADER,
  ErrorReplySchema,
  type ForecastReply,
  HealthSchema,
  type NewReport,
} from './contract';
import { ReadableForecastSchema, ReadableMarksSchema, ReadableReportsSchema } from './readable-replies';
import type { Mark, Report } from '@/config/model';
import { REQUEST_TIMEOUT_MS } from '@/config/rules';

/** `refused` is a 4xx that a retry would not change. Its `code` is the server's, so a proxy's page has none. */
type Failure =
  | { kind: 'refused'; status: number; code: string | undefined }
  | { kind: 'failed'; cause: 'unreachable' | 'timeout' | 'serverError' | 'unreadable' };

/** `date` is the reply's `Date` header. */
export type Outcome<T> = { kind: 'ok'; value: T; date: Date | undefined } | Failure;

export interface Client {
  getForecast(): Promise<Outcome<ForecastReply>>;
  getActiveReports(): Promise<Outcome<Report[]>>;
  getMarks(): Promise<Outcome<Mark[]>>;
  getBeachReports(beachId: string): Promise<Outcome<Report[]>>;
  getHealth(): Promise<Outcome<unknown>>;
  postReport(report: NewReport): Promise<Outcome<unknown>>;
  deleteReport(id: string, secret: string): Promise<Outcome<unknown>>;
}

function failureOf(error: unknown): Failure {
  if (!isAxiosError(error)) return { kind: 'failed', cause: 'unreadable' };
  const { status, data } = error.response ?? {};
  if (error.code === 'ETIMEDOUT' || status === 408) return { kind: 'failed', cause: 'timeout' };
  if (!status) return { kind: 'failed', cause: 'unreachable' };
  if (status >= 500) return { kind: 'failed', cause: 'serverError' };
  if (status < 400) return { kind: 'failed', cause: 'unreadable' };
  return { kind: 'refused', status, code: v.is(ErrorReplySchema, data) ? data.error : undefined };
}

export function createClient(transport: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>): Client {
  const http = create({
    ...transport,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // React Native sends cookies by default, and one set by a CDN would link a person's reports.
    withCredentials: false,
  });

  /** Only the promised status counts, since a hotel's Wi-Fi login page answers 200 to anything. */
  async function call<T>(
    request: AxiosRequestConfig,
    schema: v.GenericSchema<unknown, T>,
    status = 200,
  ): Promise<Outcome<T>> {
    try {
      const { data, headers } = await http({ ...request, validateStatus: (actual) => actual === status });
      const dateMs = Date.parse(String(headers.date));
      return { kind: 'ok', value: v.parse(schema, data), date: dateMs ? new Date(dateMs) : undefined };
    } catch (error) {
      return failureOf(error);
    }
  }

  return {
    getForecast: () => call({ url: '/forecast' }, ReadableForecastSchema),
    getActiveReports: () => call({ url: '/reports/active' }, ReadableReportsSchema),
    getMarks: () => call({ url: '/reports/recent' }, ReadableMarksSchema),
    getBeachReports: (beachId) =>
      call({ url: `/beaches/${encodeURIComponent(beachId)}/reports?since=48h` }, ReadableReportsSchema),
    getHealth: () => call({ url: '/health' }, HealthSchema),
    postReport: (data) => call({ method: 'POST', url: '/reports', data }, v.unknown(), 201),
    deleteReport(id, secret) {
      const headers = { [DELETE_SECRET_HEADER]: secret };
      return call({ method: 'DELETE', url: `/reports/${encodeURIComponent(id)}`, headers }, v.unknown(), 204);
    },
  };
}
