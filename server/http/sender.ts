import type { IncomingMessage } from 'node:http';
import { BlockList, type IPVersion, isIP, isIPv6, SocketAddress } from 'node:net';

const LOOPBACK_AND_PRIVATE = [
  ...['127.0.0.0/8', '10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '169.254.0.0/16'],
  ...['::1', 'fc00::/7', 'fe80::/10'],
];

/** All that is no address counts as one sender, so that rubbish gains nothing. */
const UNREADABLE = 'unreadable';

const familyOf = (address: string): IPVersion => (isIPv6(address) ? 'ipv6' : 'ipv4');
const bitsIn = (address: string): number => (isIPv6(address) ? 128 : 32);

/** An address, or a range such as `203.0.113.0/24`. */
export function isAddressRange(text: string): boolean {
  const [, address = '', prefix = 0] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  return isIP(address) !== 0 && Number(prefix) <= bitsIn(address);
}

/** Some proxies add the port, and a dual-stack socket writes an IPv4 address as `::ffff:a.b.c.d`. */
function parseHop(text: string): SocketAddress | undefined {
  const address = text.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!isIP(address)) return undefined;
  const hop = new SocketAddress({ address, family: familyOf(address) });
  const mapped = /^::ffff:([\d.]{7,})$/.exec(hop.address)?.[1];
  return mapped ? new SocketAddress({ address: mapped }) : hop;
}

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
function networkOf({ address, family }: SocketAddress): string {
  if (family === 'ipv4') return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  return [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail].slice(0, 4).join(':');
}

/**
 * The sender is the nearest hop that is not a trusted proxy: anything further left is that sender's own claim.
 * Null when every hop is trusted.
 */
export function senderFinder(trustProxy: readonly string[]): (request: IncomingMessage) => string | null {
  const trusted = new BlockList();
  for (const range of [...LOOPBACK_AND_PRIVATE, ...trustProxy]) {
    const [address = '', prefix = bitsIn(address)] = range.split('/');
    trusted.addSubnet(address, Number(prefix), familyOf(address));
  }

  return ({ headers, socket }) => {
    const forwarded = String(headers['x-forwarded-for'] ?? '').match(/[^\s,]+/g) ?? [];
    for (const text of [socket.remoteAddress ?? UNREADABLE, ...forwarded.reverse()]) {
      const hop = parseHop(text);
      if (!hop) return UNREADABLE;
      if (!trusted.check(hop)) return networkOf(hop);
    }
    return null;
  };
}
