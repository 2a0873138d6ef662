// npm runs this after every install in the checkout, where a full build is not wanted. It is also the one script
// that npm runs before it packs a git URL, in a clone inside its cache to which it has added the packages.
import { ROOT } from './setup/run.js';
import { buildServer, buildWebApp } from './setup/steps.js';

if (ROOT.includes('_cacache')) {
  await buildServer();
  await buildWebApp();
}
