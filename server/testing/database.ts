import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { inject } from 'vitest';

import { createThrowawayData } from './throwaway';
import type { ThrowawayData } from './throwaway';

/** Set, the tests run on this PostgreSQL server in place of the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** A data folder and a database that hold nothing. An embedded one is copied, which is quicker than making it. */
export const createTestData = async ({ embedded = !POSTGRES_URL } = {}): Promise<ThrowawayData> => {
  if (!embedded) return createThrowawayData(POSTGRES_URL);
  const data = await createThrowawayData();
  await cp(inject('emptyDatabase'), join(data.env.DATA_DIR, 'database'), { recursive: true });
  return data;
};
