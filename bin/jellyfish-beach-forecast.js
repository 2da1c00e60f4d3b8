#!/usr/bin/env node
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { findNode24, runWithNode } from './node-24.js';

const server = fileURLToPath(new URL('../dist/server.js', import.meta.url));
const cacheDir = process.env.XDG_CACHE_HOME || join(homedir(), '.cache');
const node = findNode24(join(cacheDir, 'jellyfish-beach-forecast', 'node'));

// V8 paces its garbage collection by these limits, and by the machine's memory without them. The live heap
// is about 20 MB.
const heapLimits = ['--max-semi-space-size=4', '--max-old-space-size=192'];
const command = [node, ...heapLimits, server, ...process.argv.slice(2)];

// Where this Node can, it becomes the server, and no parent is left to hold memory or to miss a signal.
if (process.execve) process.execve(node, command, process.env);
else process.exitCode = await runWithNode(node, command);
