import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { refresh } from './freshness.js';
import { ROOT, run, TO_STDERR } from './run.js';

const OUTPUT = 'mobile/.cache/phones';
const PLATFORMS = ['ios', 'android'];

/** React Native ships its compiler for these systems only. */
const HERMESC = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

/** Finds syntax and regular expressions that Hermes refuses. Nothing runs the bytecode, so it is not optimised. */
const compileForHermes = async (platform) => {
  if (!HERMESC) return console.error(`The ${platform} bundle is NOT compiled: this system has no hermesc.`);
  const folder = join(ROOT, OUTPUT, '_expo/static/js', platform);
  const compiler = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC);
  const bytecode = join(ROOT, OUTPUT, `${platform}.hbc`);
  await run(
    compiler,
    ['-emit-binary', '-O0', '-w', '-out', bytecode, join(folder, ...readdirSync(folder))],
    TO_STDERR,
  );
};

export const buildPhoneBundles = () =>
  refresh({
    label: 'Building the iOS and Android bundles (a few minutes)',
    inputs: ['contract', 'chat-sync', 'mobile', 'package-lock.json'],
    output: OUTPUT,
    make: async () => {
      const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
      // Each further worker would warm Babel up anew.
      const options = ['--no-bytecode', '--no-minify', '--max-workers', '1', '--output-dir', '.cache/phones'];
      await run('npx', ['expo', 'export', ...platforms, ...options], {
        ...TO_STDERR,
        cwd: join(ROOT, 'mobile'),
      });
      await Promise.all(PLATFORMS.map(compileForHermes));
    },
  });
