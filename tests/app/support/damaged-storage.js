import * as fc from 'fast-check';

import { asStorage, VERSION_1 } from './released-storage.js';

export const INTACT = asStorage(VERSION_1);
const kindOf = (value) => Object.prototype.toString.call(value);

const pathsIn = (value) =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([name, inner]) => [
        [name],
        ...pathsIn(inner).map((path) => [name, ...path]),
      ])
    : [];

/** The text of a key with one field removed, or replaced by a value of another kind. */
function withBrokenField(text) {
  return fc.constantFrom(...pathsIn(JSON.parse(text))).chain((path) => {
    const ownerIn = (root) => path.slice(0, -1).reduce((value, name) => value[name], root);
    const kind = kindOf(ownerIn(JSON.parse(text))[path.at(-1)]);
    return fc
      .option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined })
      .filter((junk) => kindOf(junk) !== kind)
      .map((junk) => {
        const root = JSON.parse(text);
        ownerIn(root)[path.at(-1)] = junk;
        return JSON.stringify(root);
      });
  });
}

export const damageTo = (key) =>
  fc.oneof(
    { weight: 8, arbitrary: withBrokenField(INTACT[key]) },
    fc.nat(INTACT[key].length - 1).map((length) => INTACT[key].slice(0, length)),
    fc.json(),
  );
