import { findSessionAccount } from '../../people/auth/sessions';
import type { Context } from '../../platform/context';
import { shifted } from '../../platform/local-time';
import { newToken, sha256 } from '../../platform/secrets';

export const TICKET_LIFETIME_MS = 30_000;

/** No session token has a dot. */
const PREFIX = 'ticket.';

export interface SocketSession {
  userId: string;
  tokenHash: string;
}

export const issueTicket = async (ctx: Context, sessionToken: string): Promise<string> => {
  const ticket = PREFIX + newToken();
  await ctx.db
    .insertInto('socketTickets')
    .values({
      ticketHash: sha256(ticket),
      sessionHash: sha256(sessionToken),
      expiresAt: shifted(ctx.now(), TICKET_LIFETIME_MS),
    })
    .execute();
  return ticket;
};

/** The session behind a socket's `token`, which is a session token or a ticket. A ticket is used up. */
export const findSocketSession = async (ctx: Context, token: string): Promise<SocketSession | undefined> => {
  if (!token.startsWith(PREFIX)) {
    const account = await findSessionAccount(ctx, token);
    return account ? { userId: account.id, tokenHash: sha256(token) } : undefined;
  }
  return ctx.db
    .deleteFrom('socketTickets')
    .using('sessions')
    .whereRef('tokenHash', '=', 'sessionHash')
    .where('ticketHash', '=', sha256(token))
    .where('expiresAt', '>', ctx.now().toISOString())
    .returning(['userId', 'tokenHash'])
    .executeTakeFirst();
};

export const deleteExpiredTickets = (ctx: Context): Promise<unknown> =>
  ctx.db.deleteFrom('socketTickets').where('expiresAt', '<=', ctx.now().toISOString()).execute();
