import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { runOnFolder } from '../folder-command.ts';
import { deriveIsland } from './island.ts';

const DATA_FOLDER = join(import.meta.dirname, '../../src/config/data');

runOnFolder('npm run beaches -- <folder with the source files that docs/data.md lists>', (folder) => {
  for (const [name, rows] of Object.entries<unknown[]>({ ...deriveIsland(folder) })) {
    // One row a line keeps the diffs readable.
    const lines = rows.map((row) => JSON.stringify(row));
    writeFileSync(join(DATA_FOLDER, `${name}.json`), `[\n${lines.join(',\n')}\n]\n`);
    console.log(`Wrote src/config/data/${name}.json (${rows.length} rows)`);
  }
});
