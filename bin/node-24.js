// Plain JavaScript with no dependencies, because it runs first, on whatever Node is on PATH.
import { spawn, spawnSync } from 'node:child_process';
import { constants } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

const CONDA_PACKAGE = 'nodejs=24.16';

/** Mirrors `engines` in package.json. */
function isSupported(version) {
  const [major, minor] = version.slice(1).split('.').map(Number);
  return (major === 24 && minor >= 3) || major >= 26;
}

const versionOf = (node) => spawnSync(node, ['--version'], { encoding: 'utf8' }).stdout ?? '';

/** The path of a Node that can run the project. Where there is none, one is installed in `ownDir`. */
export function findNode24(ownDir) {
  if (isSupported(process.version)) return process.execPath;

  const ownNode = join(ownDir, 'bin', 'node');
  const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'node'));
  const found = [ownNode, ...onPath].find((node) => isSupported(versionOf(node)));
  if (found) return found;

  if (spawnSync('micromamba', ['--version']).status === 0) {
    console.error(`Node ${process.version} is too old. Fetching Node 24 into ${ownDir} with micromamba…`);
    const create = [
      'create',
      '--yes',
      '--quiet',
      '--prefix',
      ownDir,
      '--channel',
      'conda-forge',
      CONDA_PACKAGE,
    ];
    spawnSync('micromamba', create, { stdio: ['ignore', 2, 2] });
    if (isSupported(versionOf(ownNode))) return ownNode;
  }
  console.error(
    `This needs Node 24, not ${process.version}: install it from https://nodejs.org and try again.`,
  );
  process.exit(1);
}

/**
 * Runs a command with `node` first on its PATH, passes signals on to it, and gives its exit code. Aborting
 * `stop` ends the command, and a signal aborts `stop`.
 */
export async function runWithNode(
  node,
  [command, ...args],
  { stop = new AbortController(), ...options } = {},
) {
  const env = { ...process.env, ...options.env };
  env.PATH = dirname(node) + delimiter + env.PATH;
  const child = spawn(command, args, { stdio: 'inherit', ...options, env });

  const forward = (signal) => stop.abort(signal);
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'];
  for (const signal of signals) process.on(signal, forward);
  stop.signal.addEventListener('abort', () => child.kill(stop.signal.reason));

  const exitCode = await new Promise((resolve) => {
    child.on('exit', (code, signal) => resolve(code ?? 128 + constants.signals[signal]));
    child.on('error', (error) => {
      console.error(`Cannot run ${command}: ${error.message}`);
      resolve(1);
    });
  });
  for (const signal of signals) process.off(signal, forward);
  return exitCode;
}
