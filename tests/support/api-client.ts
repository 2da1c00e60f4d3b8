import { hash, randomUUID } from 'node:crypto';

import * as v from 'valibot';

import { ForecastReplySchema, ReportListSchema } from '../../src/api/contract.ts';
import { BEACHES } from '../../src/config/beaches.ts';
import { outlooksFor } from '../../src/utils/reading/outlook.ts';

export const SECRET = 'a secret that only the sender knows';

export function newReport(fields = {}) {
  return {
    id: randomUUID(),
    beachId: 'es-trenc',
    type: 'JELLYFISH_SEEN',
    deleteSecretHash: hash('sha256', SECRET),
    ...fields,
  };
}

/** Calls the API as the app does, and checks each reply against the contract. */
export function apiClient(url) {
  async function call(method, path, { body, headers } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : null };
  }
  const read = async (schema, path) => v.parse(schema, (await call('GET', path)).body);

  const client = {
    call,
    forecast: () => read(ForecastReplySchema, '/forecast'),
    feed: () => read(ReportListSchema, '/reports/active'),
    reportsAt: (beachId) => read(ReportListSchema, `/beaches/${beachId}/reports?since=48h`),
    marks: async () => (await call('GET', '/reports/recent')).body,
    health: async () => (await call('GET', '/health')).body,
    /** `forwardedFor` is what a proxy on loopback would say of the sender. */
    post: (report, forwardedFor) =>
      call('POST', '/reports', {
        body: report,
        headers: forwardedFor && { 'x-forwarded-for': forwardedFor },
      }),
    /** Sends new reports one by one, and gives their statuses. */
    async postMany(count, fields) {
      const statuses = [];
      while (statuses.length < count) statuses.push((await client.post(newReport(fields))).status);
      return statuses;
    },
    undo: (id, secret = SECRET) =>
      call('DELETE', `/reports/${id}`, { headers: { 'x-delete-secret': secret } }),
    /** What a phone with no cache would show. */
    outlooks: async (now) =>
      outlooksFor(BEACHES, { ...(await client.forecast()), reports: await client.feed() }, now),
    levelsAt: async (beachId, now) =>
      (await client.outlooks(now)).get(beachId).map((reading) => reading.level),
  };
  return client;
}
