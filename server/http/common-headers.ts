import type { FastifyReply } from 'fastify';

/** On every reply. The policy is right for JSON: the web app's files get a wider one in its place. */
export function commonHeaders(now: Date): Record<string, string> {
  return {
    // Phones correct their clock by this, so it comes from the clock that stamps the data.
    date: now.toUTCString(),
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  };
}

/** Set on the raw response, where Helmet can replace them. */
export function setCommonHeaders({ raw }: FastifyReply, now: Date): void {
  for (const [name, value] of Object.entries(commonHeaders(now))) raw.setHeader(name, value);
}
