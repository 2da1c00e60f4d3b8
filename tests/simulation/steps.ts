import * as fc from 'fast-check';

import { REPORT_TYPES } from '../../src/config/model.ts';
import { answering, loseReply, offline, online, only, timeOut } from '../support/phones.ts';

export const BEACH_IDS = ['cala-millor', 'es-trenc'];
export const PHONE_COUNT = 3;

/** `hold` keeps something back until the network next catches up. */
export const NETWORKS = {
  online: () => online,
  offline: () => offline,
  outage: () => answering(503),
  loginPage: () => answering(200),
  lostReplies: () => loseReply,
  lostUndoReplies: () => only('DELETE', loseReply),
  proxyRefusesUndo: () => only('DELETE', answering(404)),
  noReads: () => only('GET', offline),
  noFeed: () => only('/reports/active', offline),
  noHealth: () => only('/health', offline),
  lateRequests: (hold) => (_, deliver) => (hold(deliver), timeOut()),
  lateReplies: (hold) => (_, deliver) =>
    deliver().then((reply) => new Promise((resolve) => hold(() => resolve(reply)))),
};

const HOUR = 60;
const phone = fc.nat(PHONE_COUNT - 1);
const beachId = fc.constantFrom(...BEACH_IDS);
const type = fc.constantFrom(...REPORT_TYPES);
const network = fc.constantFrom(...Object.keys(NETWORKS));
const clockOffMinutes = fc.constantFrom(0, 0, 0, 1, -10, 186, -186, 48 * HOUR, -48 * HOUR);

const step = (weight, action, fields = {}) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), ...fields }, { noNullPrototype: true }),
});

export const stories = fc.record({
  clocks: fc.array(clockOffMinutes, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }),
  steps: fc.array(
    fc.oneof(
      step(5, 'send', { phone, beachId, type }),
      step(4, 'undo', { phone, network: fc.option(network, { freq: 2 }) }),
      step(3, 'strangerSends', { beachId, type }),
      step(1, 'strangerUndoes'),
      step(4, 'changeNetwork', { phone, network }),
      step(1, 'deliverLate'),
      step(1, 'changeClock', { phone, clockOffMinutes }),
      step(2, 'restart', { phone }),
      step(2, 'open', { phone, beachId }),
      step(3, 'watch', { minutes: fc.constantFrom(0.25, 0.5, 1, 5) }),
      step(2, 'sleep', { minutes: fc.constantFrom(1, 9, 20, 125, 179, 13 * HOUR, 25 * HOUR) }),
      step(1, 'fetchWeather'),
      step(1, 'catchUp', { phone }),
    ),
    { maxLength: 40, size: 'max' },
  ),
});
