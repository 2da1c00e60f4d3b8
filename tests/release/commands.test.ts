import { spawnSync } from 'node:child_process';
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { apiClient } from '../support/api-client.ts';
import { afterThisTest, tempFolder } from '../support/scenario.ts';
import { spawnServer } from '../support/server-process.ts';

test('npm run demo serves the app, builds nothing that is up to date, and stops on SIGTERM', async () => {
  expect(spawnSync('npm', ['run', 'build']).status).toBe(0);
  const builtMs = statSync('dist/web/index.html').mtimeMs;

  const server = spawnServer(['npm', 'run', 'demo'], {
    env: { ...process.env, PORT: '0', DATA_DIR: tempFolder() },
  });
  afterThisTest(server.stop);
  const url = await server.ready();
  expect(await (await fetch(url)).text()).toContain('<div id="root">');
  expect((await apiClient(url).forecast()).sample).toBe(true);
  expect(statSync('dist/web/index.html').mtimeMs).toBe(builtMs);

  await server.stop();
  expect(server.output()).toContain('Stopping.');
  await expect(fetch(url)).rejects.toThrow();
}, 600_000);

describe('on Node 20', () => {
  /** Asks for Node 24 from a process that gives its version as 20, with only `programs` on PATH. */
  function findNode24(programs) {
    const folder = tempFolder();
    mkdirSync(join(folder, 'path'));
    for (const [name, script] of Object.entries(programs)) {
      writeFileSync(join(folder, 'path', name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
    }
    const program = `Object.defineProperty(process, 'version', { value: 'v20.19.0' });
      console.log((await import('./bin/node-24.js')).findNode24(process.argv[1]));`;
    const { status, stdout, stderr } = spawnSync(
      process.execPath,
      ['--input-type=module', '-e', program, join(folder, 'own')],
      {
        env: { PATH: join(folder, 'path') },
        encoding: 'utf8',
      },
    );
    return { status, found: stdout.trim().replace(folder, ''), stderr };
  }

  test('a Node 24 further along PATH is used', () => {
    expect(findNode24({ node: 'echo v24.16.0' })).toEqual({ status: 0, found: '/path/node', stderr: '' });
  });

  test('micromamba is asked for one where there is none', () => {
    const micromamba = `[ "$1" = create ] || exit 0; PATH=/bin:/usr/bin; mkdir -p "$5/bin"; ln -s "${process.execPath}" "$5/bin/node"`;
    expect(findNode24({ node: 'echo v22.12.0', micromamba })).toMatchObject({
      status: 0,
      found: '/own/bin/node',
    });
  });

  test('with neither, one line says what to install', () => {
    expect(findNode24({})).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^This needs Node 24.*\n$/),
    });
  });
});
