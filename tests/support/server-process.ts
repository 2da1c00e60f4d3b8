import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { bundled } from './bundle.ts';

/** The API, with the heap limits that the installed command gives it. */
export function serverCommand() {
  const heapLimits = readFileSync('bin/jellyfish-beach-forecast.js', 'utf8').match(/--max-[\w-]+=\d+/g);
  return [process.execPath, ...heapLimits, bundled('server/main.ts'), '--api-only'];
}

export function providerVariables(urls) {
  return { WIND_URL: urls.wind, WAVES_URL: urls.waves, SIGHTINGS_URL: urls.sightings };
}

/** A closed loopback port, so that a test which names no providers never calls the live ones. */
const NOWHERE = 'http://127.0.0.1:2/';

/** Starts a command that serves. `ready()` gives the address that it prints. */
export function spawnServer([command, ...args], { env, cwd, ipc = false } = {}) {
  const child = spawn(command, args, {
    cwd,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      PORT: '0',
      ...providerVariables({ wind: NOWHERE, waves: NOWHERE, sightings: NOWHERE }),
      ...env,
    },
    stdio: ['ignore', 'pipe', 'pipe', ...(ipc ? ['ipc'] : [])],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  let ended = false;
  const exit = once(child, 'close').then(([code, signal]) => {
    ended = true;
    return code ?? signal;
  });

  const address = () => /ready.* at (http:\S+)\n/.exec(output)?.[1];
  return {
    child,
    exit,
    output: () => output,
    async ready() {
      await eventually(() => address() || ended);
      if (!address()) throw new Error(`The server did not start:\n${output}`);
      return address();
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}

export async function eventually(condition, timeoutMs = 60_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) throw new Error(`This never came true: ${condition}`);
    await sleep(25);
  }
}
