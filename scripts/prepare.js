// npm runs this after every install in the checkout, where a full build is not wanted. It is also the one script
// that npm runs before it packs a git URL, in a clone inside its cache to which it has added the packages.
import { prepareGlobalInstall } from './setup/global-install.js';
import { ROOT } from './setup/run.js';
import { buildServer, buildWebApp } from './setup/steps.js';

const { env } = process;

if (ROOT.includes('_cacache')) {
  if (env.npm_config_global !== 'true' && env.npm_config_location !== 'global') {
    await buildServer();
    await buildWebApp();
  } else if (!env._PACOTE_NO_PREPARE_) {
    // That variable marks npm's inner install, after which it runs this script again.
    await prepareGlobalInstall();
  }
}
