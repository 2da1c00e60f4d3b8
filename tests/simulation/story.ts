import { REPORT_RULES } from '../../src/config/rules.ts';
import { islandWithPhones, online } from '../support/phones.ts';
import { expectAgreement, expectInvariants } from './invariants.ts';
import { BEACH_IDS, NETWORKS } from './steps.ts';

/** A phone, with a record of what has reached it that is kept outside the app. */
async function swimmer(world, clockOffMinutes, hold) {
  const self = { link: online, heardIds: new Set(), sent: new Map(), heardForecastAt: 0, beachId: undefined };
  async function network(request, deliver) {
    const asker = self.phone?.runtime;
    const reply = await self.link(request, deliver);
    if (reply.status !== 200 || (asker && asker !== self.phone.runtime)) return reply;
    if (Array.isArray(reply.data)) for (const { id } of reply.data) self.heardIds.add(id);
    if (reply.data.days) self.heardForecastAt = Date.parse(reply.headers.date);
    return reply;
  }
  self.phone = await world.phone({ clockOffMinutes, network });
  self.switchTo = (name) => void (self.link = NETWORKS[name](hold));
  self.open = (beachId) => self.phone.open((self.beachId = beachId));
  await self.open(BEACH_IDS[0]);
  return self;
}

/** Plays random steps on real runtimes and the real server, and checks every phone after each. */
export async function play({ clocks, steps }) {
  const world = await islandWithPhones();
  const held = [];
  const strangersUndos = [];
  const swimmers = [];
  const reportCounts = Object.fromEntries(BEACH_IDS.map((id) => [id, 0]));
  // The server lists only so many, and its list is the truth here.
  const hasRoom = (beachId) => ++reportCounts[beachId] <= REPORT_RULES.listedPerBeach;

  async function deliverLate() {
    for (const release of held.splice(0)) await release();
    await world.settle();
  }

  const actions = {
    async send({ phone, sent }, { type, beachId }) {
      if (!hasRoom(beachId)) return;
      await phone.send(type, beachId);
      const made = phone.own().filter(({ id }) => !sent.has(id));
      expect(made.length).toBeLessThan(2);
      for (const report of made) sent.set(report.id, { ...report, tappedAt: world.now() });
    },
    async undo({ phone, switchTo }, { network }) {
      if (network) switchTo(network);
      if (phone.own().length > 0) await phone.undo();
    },
    strangerSends: async (_, { type, beachId }) =>
      hasRoom(beachId) && strangersUndos.push(await world.report(type, beachId)),
    strangerUndoes: () => strangersUndos.pop()?.(),
    changeNetwork: ({ switchTo }, { network }) => switchTo(network),
    deliverLate,
    changeClock(self, { clockOffMinutes }) {
      self.phone.clockOffMinutes = clockOffMinutes;
      self.heardForecastAt = 0;
      for (const report of self.sent.values()) report.clockJumped = true;
      return self.phone.resume();
    },
    restart: (self) => self.phone.restart().then(() => self.open(self.beachId)),
    open: (self, { beachId }) => self.open(beachId),
    watch: (_, { minutes }) => world.pass(minutes),
    async sleep(_, { minutes }) {
      // No network holds a request for hours.
      if (minutes > 20) await deliverLate();
      world.skip(minutes);
      for (const { phone } of swimmers) await phone.resume();
    },
    fetchWeather: () => world.fetchWeather(),
    async catchUp(self) {
      self.switchTo('online');
      await deliverLate();
      await self.phone.refresh();
      // A feed may come from a cache, so only a later one proves a report gone.
      await world.pass(0.75);
      await self.phone.refresh();
      await expectAgreement(world, self);
    },
  };

  try {
    for (const off of clocks) swimmers.push(await swimmer(world, off, (release) => held.push(release)));
    for (const step of [...steps, ...swimmers.map((_, phone) => ({ action: 'catchUp', phone }))]) {
      await actions[step.action](swimmers[step.phone], step);
      await expectInvariants(world, swimmers);
    }
  } finally {
    await world.close();
  }
}
