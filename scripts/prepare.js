// npm runs this after every install in the checkout, where a full build is not wanted. It is also the one script
// that npm runs before it packs a git URL, in a clone inside its cache to which it has added the packages.
import { ROOT, run, TO_STDERR } from './setup/run.js';
import { buildEverything, buildServer, buildWebApp } from './setup/steps.js';

const { env } = process;

/**
 * The `npm install` that should add the clone's packages inherits --global. It adds none, and puts a link to the
 * clone, which is soon deleted, in the package's place. So we make that a real folder again, and add the packages.
 */
const buildForGlobalInstall = async () => {
  const copy = ['install', '--global', '--install-links', '--ignore-scripts', '--no-audit', '--no-fund', '.'];
  await run('npm', copy, { ...TO_STDERR, env: { _PACOTE_NO_PREPARE_: ROOT } });
  Object.assign(env, {
    npm_config_global: 'false',
    npm_config_location: 'project',
    npm_config_install_links: 'false',
  });
  await buildEverything();
};

if (ROOT.includes('_cacache')) {
  if (env.npm_config_global !== 'true' && env.npm_config_location !== 'global') {
    await buildServer();
    await buildWebApp();
  } else if (!env._PACOTE_NO_PREPARE_) {
    // That variable marks the inner install, after which npm runs this script again.
    await buildForGlobalInstall();
  }
}
