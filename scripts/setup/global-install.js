import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { ROOT, run, TO_STDERR } from './run.js';

const NOT_GLOBAL = {
  npm_config_global: 'false',
  npm_config_location: 'project',
  npm_config_install_links: 'false',
};

/**
 * With a git URL, the inner `npm install` that should add the clone's packages inherits --global. It adds none, and
 * puts a link to the clone in the package's place, while the outer one is still unpacking there.
 * So we build elsewhere, which outlasts that unpacking, and then have npm replace the link with a copy.
 */
export const prepareGlobalInstall = async () => {
  const apart = mkdtempSync(join(tmpdir(), 'student-career-build-'));
  process.on('exit', () => rmSync(apart, { recursive: true, force: true }));
  cpSync(ROOT, apart, { recursive: true, filter: (path) => basename(path) !== 'node_modules' });
  await run('node', ['scripts/build.js'], { ...TO_STDERR, cwd: apart, env: NOT_GLOBAL });
  for (const built of ['server/dist', 'mobile/dist'])
    cpSync(join(apart, built), join(ROOT, built), { recursive: true });

  const copy = ['install', '--global', '--install-links', '--ignore-scripts', '--no-audit', '--no-fund', '.'];
  await run('npm', copy, { ...TO_STDERR, env: { _PACOTE_NO_PREPARE_: ROOT } });
};
