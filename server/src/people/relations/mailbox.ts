import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

/** The mailbox of the row of `users` in a query. Aliases share it, so it counts people better than accounts do. */
export const MAILBOX = sql<string>`mailbox_of(users.email, users.id)`;

export const mailboxOf = (userId: string): RawBuilder<string> =>
  sql`(select ${MAILBOX} from users where users.id = ${userId})`;
