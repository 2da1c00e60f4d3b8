import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, globSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import manifest from '../../package.json';
import { apiClient, newReport } from '../support/api-client.ts';
import { afterThisTest, tempFolder } from '../support/scenario.ts';
import { spawnServer } from '../support/server-process.ts';

const INSTALL_TIMEOUT_MS = 15 * 60_000;

const run = (cwd, command, ...args) => execFileSync(command, args, { cwd, encoding: 'utf8', stdio: 'pipe' });

function packTarball() {
  const folder = tempFolder();
  run('.', 'npm', 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

/** A repository of the work tree as it is, so that changes are tried before they are committed. */
function gitUrl() {
  const folder = tempFolder();
  const files = run('.', 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard').split('\0');
  for (const file of files.filter(existsSync)) cpSync(file, join(folder, file));
  run(folder, 'git', 'init');
  run(folder, 'git', 'add', '.');
  run(
    folder,
    'git',
    '-c',
    'user.name=test',
    '-c',
    'user.email=test@forecast.example',
    'commit',
    '--no-gpg-sign',
    '-m',
    'Test',
  );
  return `git+${pathToFileURL(folder)}`;
}

test.each([
  ['a tarball', packTarball],
  ['a git URL', gitUrl],
])(
  'installed from %s, one command serves the API and the web app',
  async (_, source) => {
    const home = join(tempFolder(), 'an empty folder');
    mkdirSync(home);
    run(home, 'npm', 'install', '--prefix', '.', '--prefer-offline', '--no-audit', '--no-fund', source());
    const command = join(home, 'node_modules', '.bin', manifest.name);
    const installed = () => readdirSync(join(home, 'node_modules'), { recursive: true });
    const before = installed();

    expect(before).not.toContain('react-native');
    expect(run(home, command, '--version')).toBe(`${manifest.version}\n`);
    expect(run(home, command, '--help')).toMatch(/^Usage: [^]*--demo/);

    const server = spawnServer([command, '--demo', '--data-dir', 'my data'], { cwd: home });
    afterThisTest(server.stop);
    const url = await server.ready();
    const api = apiClient(url);
    expect(await api.health()).toMatchObject({ status: 'ok', sample: true });
    expect((await api.post(newReport())).status).toBe(201);
    expect((await api.levelsAt('es-trenc', new Date()))[0]).toBe('ELEVATED');

    const page = await (await fetch(`${url}/beach/es-trenc`)).text();
    const script = await fetch(url + /<script src="([^"]+)"/.exec(page)[1]);
    expect([script.status, script.headers.get('content-encoding')]).toEqual([
      200,
      expect.stringMatching(/br|gzip/),
    ]);

    // Fonts are exported under a folder named node_modules, which packing could leave out.
    const assets = [...(await script.text()).matchAll(/"(\/assets\/[^"]+)"/g)].map(([, path]) => path);
    expect(assets.length).toBeGreaterThan(0);
    for (const path of assets)
      expect([path, (await fetch(url + path, { method: 'HEAD' })).status]).toEqual([path, 200]);

    expect(await server.stop()).toBe(0);
    expect(globSync('*/*.sqlite', { cwd: home })).toEqual([join('my data', 'demo.sqlite')]);
    expect(installed()).toEqual(before);
  },
  INSTALL_TIMEOUT_MS,
);
