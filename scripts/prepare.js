// npm runs this after every install in the checkout, where a full build is not wanted. It is also the one script
// that npm runs before it packs a git URL, in a clone inside its cache to which it has added the packages.
import { ROOT } from './setup/run.js';
import { buildServer, buildWebApp } from './setup/steps.js';

if (ROOT.includes('_cacache')) {
  // With --global, npm adds no packages to the clone, and reports success for a link to it, which it then deletes.
  if (process.env.npm_config_global === 'true') {
    console.error(
      'npm cannot install this git URL globally. Leave out --global, or run `npm pack URL` and install the tarball.',
    );
    process.exit(1);
  }
  await buildServer();
  await buildWebApp();
}
