#!/usr/bin/env node
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { findNode24, runWithNode } from './node-24.js';

const server = new URL('../dist/server.js', import.meta.url);
const cacheDir = process.env.XDG_CACHE_HOME || join(homedir(), '.cache');
const node = findNode24(join(cacheDir, 'jellyfish-beach-forecast', 'node'));

if (node === process.execPath) await import(server);
else await runWithNode(node, [node, fileURLToPath(server), ...process.argv.slice(2)]);
