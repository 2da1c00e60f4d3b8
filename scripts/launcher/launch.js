// Every npm script starts here. It works on Node 20 and before anything is installed.
// The scripts that serve say `exec`, or npm's shell would keep a SIGTERM from reaching the server.
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import { findNode24, runWithNode } from '../../bin/node-24.js';
import { isInstalled } from './installed.js';

const ROOT = resolve(fileURLToPath(import.meta.url), '../../..');

const BUILD_WEB = ['node', 'scripts/build/web.ts'];
const BUILD_SERVER = ['node', 'scripts/build/server.ts'];
const SERVE = ['node', 'bin/jellyfish-beach-forecast.js'];
const LINT = [['eslint', '--max-warnings', '0', '.'], ['tsc']];
// The last flag closes the list of projects, so that a path after it selects test files.
const jest = (...projects) => ['jest', '--selectProjects', ...projects, '--ci'];

/** Each task's commands, in order. Further arguments go to the last. */
const TASKS = {
  start: [BUILD_WEB, BUILD_SERVER, SERVE],
  demo: [BUILD_WEB, BUILD_SERVER, [...SERVE, '--demo']],
  server: [BUILD_SERVER, [...SERVE, '--api-only']],
  dev: [['expo', 'start']],
  build: [BUILD_WEB],
  prepare: [BUILD_WEB, BUILD_SERVER],
  'export:native': [['node', 'scripts/build/native.ts']],
  lint: LINT,
  format: [['prettier', '--write', '.']],
  test: [...LINT, jest('unit', 'server', 'ios', 'android')],
  'test:browser': [BUILD_WEB, jest('browser')],
  'test:release': [BUILD_WEB, jest('release')],
  'test:real-data': [jest('real-data')],
  bench: [BUILD_WEB, BUILD_SERVER, ['node', 'scripts/bench/run.ts']],
  hindcast: [['node', 'scripts/hindcast.ts']],
  beaches: [['node', 'scripts/beaches/derive.ts']],
};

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
const options = {
  cwd: ROOT,
  env: { EXPO_NO_TELEMETRY: '1', PATH: join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH },
};

// Progress goes to stderr, which leaves stdout to the task itself.
if (!isInstalled(ROOT)) {
  console.error('Installing dependencies, which takes about a minute…');
  const install = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  const flags = [
    '--prefer-offline',
    '--include=dev',
    '--global=false',
    '--dry-run=false',
    '--no-audit',
    '--no-fund',
  ];
  await runWithNode(node, ['npm', ...install, ...flags], { ...options, stdio: ['ignore', 2, 2] });
}

const commands = TASKS[task];
for (const command of commands) {
  console.error(`> ${command.join(' ')}`);
  await runWithNode(node, command === commands.at(-1) ? [...command, ...args] : command, options);
}
