import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { TestProject } from 'vitest/node';

import { dependencies } from '../../../package.json';
import { buildServer } from '../../../scripts/setup/steps.js';
import { openDurablePglite } from '../platform/database/embedded/durable';

declare module 'vitest' {
  interface ProvidedContext {
    emptyDatabase: string;
  }
}

/** Making an empty database takes seconds, so the tests copy one that is made once. */
export default async (project: TestProject): Promise<void> => {
  await buildServer();
  const cache = join(project.config.root, '.cache');
  const folder = join(cache, `pglite-${dependencies['@electric-sql/pglite']}`);
  mkdirSync(cache, { recursive: true });
  if (!existsSync(folder)) await (await openDurablePglite(folder)).close();
  project.provide('emptyDatabase', folder);
};
