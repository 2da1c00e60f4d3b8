import { create, isAxiosError } from 'axios';
import { Platform } from 'react-native';
import * as v from 'valibot';

import {
  DELETE_SECRET_HEADER,
  type ForecastReply,
  ForecastReplySchema,
  type NewReport,
  ReportListSchema,
} from './contract';
import { API_URL } from '@/config/environment';
import type { Report } from '@/config/model';
import { REQUEST_TIMEOUT_MS } from '@/config/rules';

/** `refused` is the server's final no. `failed` covers no answer, a 5xx and a reply that makes no sense. */
export type Outcome<T> = { kind: 'ok'; value: T } | { kind: 'refused'; status: number } | { kind: 'failed' };

const http = create({
  baseURL: Platform.OS === 'web' ? '/' : API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // React Native sends cookies by default, and one set by a CDN would link a person's reports.
  withCredentials: false,
});

async function outcomeOf<T>(call: () => Promise<T>): Promise<Outcome<T>> {
  try {
    return { kind: 'ok', value: await call() };
  } catch (error) {
    const status = isAxiosError(error) ? error.response?.status : undefined;
    return status && status >= 400 && status < 500 ? { kind: 'refused', status } : { kind: 'failed' };
  }
}

function read<T>(path: string, schema: v.GenericSchema<unknown, T>): Promise<Outcome<T>> {
  return outcomeOf(async () => v.parse(schema, (await http.get(path)).data));
}

/** Only the promised status counts, since a hotel's Wi-Fi login page answers 200 to anything. */
function expecting(status: number): { validateStatus: (actual: number) => boolean } {
  return { validateStatus: (actual) => actual === status };
}

export function getForecast(): Promise<Outcome<ForecastReply>> {
  return read('/forecast', ForecastReplySchema);
}

export function getActiveReports(): Promise<Outcome<Report[]>> {
  return read('/reports/active', ReportListSchema);
}

export function getBeachReports(beachId: string): Promise<Outcome<Report[]>> {
  return read(`/beaches/${encodeURIComponent(beachId)}/reports?since=48h`, ReportListSchema);
}

export function postReport(report: NewReport): Promise<Outcome<unknown>> {
  return outcomeOf(() => http.post('/reports', report, expecting(201)));
}

export function deleteReport(id: string, secret: string): Promise<Outcome<unknown>> {
  return outcomeOf(() =>
    http.delete(`/reports/${encodeURIComponent(id)}`, {
      ...expecting(204),
      headers: { [DELETE_SECRET_HEADER]: secret },
    }),
  );
}
