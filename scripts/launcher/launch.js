// Every npm script starts here. It works on Node 20 and before anything is installed.
// The scripts that serve say `exec`, or npm's shell would keep a SIGTERM from reaching the server.
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import { findNode24, runWithNode } from '../../bin/node-24.js';
import { isInstalled } from './installed.js';
import { TASKS } from './tasks.js';

const ROOT = resolve(fileURLToPath(import.meta.url), '../../..');

const [task, ...args] = process.argv.slice(2);
if (!Object.hasOwn(TASKS, task)) {
  console.error(`Name one of these tasks: ${Object.keys(TASKS).join(', ')}.`);
  process.exit(2);
}

// npm runs `prepare` to pack, to install from a git URL, and after a plain install here, which needs no build.
const installingHere =
  process.env.npm_config_local_prefix === ROOT && /^(ci|install|rebuild)/.test(process.env.npm_command);
if (task === 'prepare' && installingHere) process.exit(0);

const node = findNode24(join(ROOT, '.node'));
const stop = new AbortController();
const env = {
  EXPO_NO_TELEMETRY: '1',
  PATH: join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH,
};

/** Runs commands side by side. Ends this process unless all of them end well and by themselves. */
async function run(commands, options = {}) {
  const exitCodes = await Promise.all(
    commands.map((command) => {
      console.error(`> ${command.join(' ')}`);
      return runWithNode(node, command, { cwd: ROOT, env, stop, ...options });
    }),
  );
  const failure = exitCodes.find((code) => code !== 0);
  if (stop.signal.aborted) process.exit(failure);
  if (!failure) return;
  // What a command said may be far above, under the output of the others.
  const failed = commands.filter((_, index) => exitCodes[index] !== 0);
  if (commands.length > 1) console.error(`Failed: ${failed.map((command) => command.join(' ')).join('; ')}`);
  process.exit(failure);
}

// Progress goes to stderr, which leaves stdout to the task itself.
if (!isInstalled(ROOT)) {
  console.error('Installing dependencies, which takes about a minute…');
  const install = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  const flags = '--prefer-offline --include=dev --global=false --dry-run=false --no-audit --no-fund';
  await run([['npm', ...install, ...flags.split(' ')]], { stdio: ['ignore', 2, 2] });
}

const { before = [], beside = [], helper, command } = TASKS[task];
await run(before);
if (helper) {
  void runWithNode(node, helper, { cwd: ROOT, env, stop, stdio: ['ignore', 1, 2] });
  process.on('exit', () => stop.abort('SIGTERM'));
}
await run([...beside, [...command, ...args]]);
process.exit();
