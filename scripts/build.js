import { buildEverything } from './setup/steps.js';

await buildEverything();
