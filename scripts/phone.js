import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { ROOT, run } from './setup/run.js';
import { buildEverything, runCommand } from './setup/steps.js';

const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

if (!networkAddress && !process.env.PUBLIC_URL) {
  console.error('This computer is on no network. Join the one that your phone is on, or set PUBLIC_URL.');
  process.exit(1);
}
process.env.PUBLIC_URL ??= `http://${networkAddress}:${process.env.PORT ?? 3000}`;

await buildEverything();

// Expo shares the terminal, so its QR code and the sign-in codes appear together. When it ends, so does the server.
const expo = run('npx', ['expo', 'start'], {
  cwd: join(ROOT, 'mobile'),
  env: { API_URL: process.env.PUBLIC_URL },
});
expo.then(() => process.kill(process.pid, 'SIGTERM'));
await runCommand(['start', '--phone']);
