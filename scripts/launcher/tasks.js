const BUILD_WEB = ['node', 'scripts/build/web.ts'];
const BUILD_SERVER = ['node', 'scripts/build/server.ts'];
const BUILD = [BUILD_WEB, BUILD_SERVER];
const SERVE = ['node', 'bin/jellyfish-beach-forecast.js'];
const WATCHED_DEMO = 'node --watch --watch-preserve-output server/main.ts --demo --api-only --host 127.0.0.1';
const ESLINT = ['eslint', '--max-warnings', '0', '.'];
const TSC = ['tsc', '--incremental', '--tsBuildInfoFile', '.cache/tsc.json'];
// The last flag closes the list of projects, so that a path after it selects test files.
const jest = (...projects) => ['jest', '--selectProjects', ...projects, '--ci'];

/**
 * `command` takes the arguments. The commands `before` it run side by side, and so do those `beside` it, and all
 * must end well. A `helper` runs until `command` ends.
 */
export const TASKS = {
  start: { before: BUILD, command: SERVE },
  demo: { before: BUILD, command: [...SERVE, '--demo'] },
  server: { before: [BUILD_SERVER], command: [...SERVE, '--api-only'] },
  dev: { helper: WATCHED_DEMO.split(' '), command: ['expo', 'start'] },
  build: { command: BUILD_WEB },
  prepare: { beside: [BUILD_SERVER], command: BUILD_WEB },
  'export:native': { command: ['node', 'scripts/build/native.ts'] },
  lint: { beside: [TSC], command: ESLINT },
  format: { command: ['prettier', '--write', '.'] },
  test: { beside: [ESLINT, TSC], command: jest('unit', 'server', 'ios', 'android') },
  'test:browser': { before: [BUILD_WEB], command: jest('browser') },
  'test:release': { before: BUILD, command: jest('release') },
  'test:real-data': { command: jest('real-data') },
  bench: { before: BUILD, command: ['node', 'scripts/bench/run.ts'] },
  profile: { before: BUILD, command: ['node', 'scripts/bench/web/profile.ts'] },
  hindcast: { command: ['node', 'scripts/hindcast.ts'] },
  beaches: { command: ['node', 'scripts/beaches/derive.ts'] },
};
