import { readFileSync } from 'node:fs';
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

const { renderUnicodeCompact } = await import('uqr');
const webApp = new URL('/app/', process.env.PUBLIC_URL).href;
const sdk = parseInt(JSON.parse(readFileSync(join(ROOT, 'node_modules/expo/package.json'), 'utf8')).version);

console.log(`
The web app needs nothing installed. Scan this with the phone's camera, or open ${webApp}

${renderUnicodeCompact(webApp, { border: 2 })}

The native app needs Expo Go for SDK ${sdk}. The one in the stores may be for another SDK.
  Android  Install it from https://expo.dev/go?sdkVersion=${sdk}&platform=android&device=true
  iPhone   Install it from https://sign.expo.dev with your Apple ID. Sign in to one Expo account in Expo Go
           and with \`npx expo login\`, then run \`npm run phone -- --iphone\`.
Then scan Expo's code, which follows.
`);

// Expo shares the terminal, so its QR code and the sign-in codes appear together. When it ends, so does the server.
const expo = run('npx', ['expo', 'start'], {
  cwd: join(ROOT, 'mobile'),
  // Expo is kept offline unless an iPhone needs it to name the signed-in account.
  env: { API_URL: process.env.PUBLIC_URL, ...(process.argv.includes('--iphone') && { EXPO_OFFLINE: '0' }) },
});
expo.then(() => process.kill(process.pid, 'SIGTERM'));
await runCommand(['start', '--phone']);
