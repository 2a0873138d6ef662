import { join } from 'node:path';

import { installChromium } from './setup/chromium.js';
import { buildPhoneBundles } from './setup/phone-bundles.js';
import { ROOT, run } from './setup/run.js';
import { buildEverything, buildServer, installPackages } from './setup/steps.js';

const LEVELS = {
  server: () => run('npx', ['vitest', 'run']),
  screens: () => run('npx', ['jest'], { cwd: join(ROOT, 'mobile') }),
  journeys: async () => {
    await installChromium();
    await buildEverything();
    await run('npx', ['playwright', 'test']);
  },
  phones: async () => {
    await buildServer();
    await buildPhoneBundles();
    await run('npx', ['playwright', 'test', '--config', 'e2e/phones']);
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(LEVELS);
if (!chosen.every((level) => Object.hasOwn(LEVELS, level))) {
  console.error(`Usage: npm test [-- ${Object.keys(LEVELS).join(' | ')}]`);
  process.exit(2);
}

await installPackages();
for (const level of chosen) await LEVELS[level]();
