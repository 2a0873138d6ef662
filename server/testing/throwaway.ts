import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

export interface ThrowawayData {
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove: () => Promise<void>;
}

const administer = async (postgresUrl: string, statement: string): Promise<void> => {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty data folder and, given a PostgreSQL server, an empty database on it. */
export const createThrowawayData = async (postgresUrl?: string): Promise<ThrowawayData> => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'student-career-'));
  const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) return { env: { DATA_DIR }, remove: removeFolder };

  const name = `throwaway_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: Object.assign(new URL(postgresUrl), { pathname: name }).href },
    remove: async () => {
      await administer(postgresUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
};
