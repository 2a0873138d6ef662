import { rmSync } from 'node:fs';
import { join } from 'node:path';

import type { TestProject } from 'vitest/node';

import { refresh } from '../../scripts/setup/freshness.js';
import { buildServer } from '../../scripts/setup/steps.js';
import { readConfig } from '../src/platform/config';
import { openContext } from '../src/platform/open-context';

declare module 'vitest' {
  interface ProvidedContext {
    emptyDatabase: string;
  }
}

/** Making and migrating an embedded database takes seconds, so the tests copy one that is made once. */
export default async (project: TestProject): Promise<void> => {
  await buildServer();
  const output = '.cache/test-data';
  const DATA_DIR = join(project.config.root, output);
  const make = async () => {
    rmSync(DATA_DIR, { recursive: true, force: true });
    const ctx = await openContext(readConfig({ DATA_DIR }), { features: [], role: 'command' });
    // A copy takes the mode of the first server that opens it.
    await ctx.db.deleteFrom('installation').execute().finally(ctx.close);
  };
  const inputs = ['server/migrations', 'package-lock.json'];
  await refresh({ label: 'Making an empty database', inputs, output, make });
  project.provide('emptyDatabase', join(DATA_DIR, 'database'));
};
