import { buildServer, bundleForNode, installPackages } from './setup/steps.js';

await installPackages();
await buildServer();
await bundleForNode(['server/faults/main.ts'], 'server/.cache/faults');
await import('../server/.cache/faults/main.js');
