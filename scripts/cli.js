import { buildServer, buildWebApp, installPackages, runCommand } from './setup/steps.js';

const args = process.argv.slice(2);

await installPackages();
await buildServer();
if (args[0] === 'start') await buildWebApp();
await runCommand(args);
