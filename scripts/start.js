import { buildEverything, runCommand } from './setup/steps.js';

await buildEverything();
await runCommand(['start', ...process.argv.slice(2)]);
