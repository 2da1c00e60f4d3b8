// Loaded with --import into the real server. An IPC message then moves its clocks forward, and fires the
// timers that would have run out on the way.
import { syncBuiltinESMExports } from 'node:module';
import timers from 'node:timers/promises';

const real = {
  Date,
  setInterval,
  sleep: timers.setTimeout,
  timeout: AbortSignal.timeout,
  elapsedMs: performance.now.bind(performance),
};
const alarms = new Set();
let offsetMs = 0;

const whenSkipped = (ms, fire) => alarms.add({ atOffsetMs: offsetMs + ms, fire });

globalThis.Date = class extends real.Date {
  constructor(...args) {
    super(...(args.length > 0 ? args : [real.Date.now() + offsetMs]));
  }
};

performance.now = () => real.elapsedMs() + offsetMs;

globalThis.setInterval = (callback, ms) => {
  whenSkipped(ms, function fire() {
    whenSkipped(ms, fire);
    callback();
  });
  return real.setInterval(callback, ms);
};

timers.setTimeout = (ms, ...rest) =>
  Promise.race([real.sleep(ms, ...rest), new Promise((resolve) => whenSkipped(ms, resolve))]);
syncBuiltinESMExports();

AbortSignal.timeout = (ms) => {
  const skipped = new AbortController();
  whenSkipped(ms, () => skipped.abort());
  return AbortSignal.any([real.timeout(ms), skipped.signal]);
};

process.on('message', (forwardMs) => {
  offsetMs += forwardMs;
  for (const alarm of [...alarms].filter(({ atOffsetMs }) => atOffsetMs <= offsetMs)) {
    alarms.delete(alarm);
    alarm.fire();
  }
  process.send('moved');
});
process.channel.unref();
