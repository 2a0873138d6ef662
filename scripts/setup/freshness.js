import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { ROOT } from './run.js';

const NOT_AN_INPUT =
  /^(node_modules|dist|ios|android|testing|fixtures|expo-env\.d\.ts|\..*|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

const filesUnder = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter((name) => !NOT_AN_INPUT.test(name))
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

const fingerprint = (inputs) => {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input)))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
};

/** Calls `make` unless the `output` folder was last made from exactly these `inputs`. */
export const refresh = async ({ label, inputs, output, make }) => {
  const stamp = join(ROOT, output, '.made-from');
  const current = fingerprint(inputs);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  console.error(`${label}…`);
  await make();
  writeFileSync(stamp, current);
};
