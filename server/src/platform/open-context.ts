import { sql } from 'kysely';

import { Bus } from './bus';
import type { Config } from './config';
import type { Context } from './context';
import { connectDatabase } from './database/connect';
import { openEmbeddedDatabase } from './database/embedded/open';
import { migrate } from './database/migrate';
import type { Database } from './database/tables';
import type { Feature } from './feature';
import { createLogger } from './log';
import { createMailer } from './mailer';
import { Refusal } from './refusal';

export interface OpenContext extends Context {
  /** Where the database answers, embedded or not. */
  connectionUrl: string;
  close: () => Promise<void>;
}

export interface ContextOptions extends Partial<Pick<Context, 'now' | 'mailer'>> {
  features: readonly Feature[];
  /** A command joins a running server's embedded database. A second server may not. */
  role: 'server' | 'command';
}

const reach = (db: Database): Promise<unknown> =>
  sql`select 1`.execute(db).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Refusal('UNAVAILABLE', `The database cannot be opened: ${message || code}.`);
  });

/** Opens and migrates the database, and gathers what logic needs around it. */
export const openContext = async (
  config: Config,
  { role, ...parts }: ContextOptions,
): Promise<OpenContext> => {
  const cleanUps: (() => unknown)[] = [];
  const onClose: Context['onClose'] = (cleanUp) => void cleanUps.push(cleanUp);
  const close = async (): Promise<void> => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };
  const log = createLogger(config);

  try {
    const connectionUrl =
      config.databaseUrl ??
      (await openEmbeddedDatabase(config.dataDir, { mayJoin: role === 'command', onClose }));
    const db = connectDatabase(connectionUrl, log);
    onClose(() => db.destroy());
    await reach(db);
    await migrate(db, config.mode);

    const bus = new Bus(connectionUrl, log, { isServer: role === 'server' });
    onClose(() => bus.close());
    await bus.listen();
    if (config.databaseUrl && role === 'server') await bus.checkDelivery(db);

    const now = (): Date => new Date();
    return {
      config,
      db,
      now,
      log,
      bus,
      mailer: createMailer(config),
      onClose,
      close,
      connectionUrl,
      ...parts,
    };
  } catch (error) {
    await close();
    throw error;
  }
};
