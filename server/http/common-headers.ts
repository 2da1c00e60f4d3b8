import type { FastifyReply } from 'fastify';

/** Right for JSON. The web app's files get a wider policy in their place. */
const SECURITY_HEADERS = Object.entries({
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
});

/** Set on the raw response, which the shared replies write to directly. */
export function setCommonHeaders({ raw }: FastifyReply, now: Date): void {
  // Phones correct their clock by this, so it comes from the clock that stamps the data.
  raw.setHeader('date', now.toUTCString());
  for (const [name, value] of SECURITY_HEADERS) raw.setHeader(name, value);
}
