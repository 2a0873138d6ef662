import { buildPhoneBundles } from './setup/phone-bundles.js';

await buildPhoneBundles();
