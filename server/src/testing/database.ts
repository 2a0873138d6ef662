import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';
import { inject } from 'vitest';

/** Set, the tests run on this PostgreSQL server in place of the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const administer = async (statement: string): Promise<void> => {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

export interface TestData {
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove: () => Promise<void>;
}

/** A data folder and a database that hold nothing. */
export const createTestData = async ({ embedded = !POSTGRES_URL } = {}): Promise<TestData> => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'student-career-test-'));
  const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (embedded) {
    await cp(inject('emptyDatabase'), join(DATA_DIR, 'database'), { recursive: true });
    return { env: { DATA_DIR }, remove: removeFolder };
  }

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(String(POSTGRES_URL)), { pathname: name });
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    remove: async () => {
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
};
