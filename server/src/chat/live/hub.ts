import { SESSION_ENDED } from '@student-career/contract/chat/frames';
import type { ServerFrame } from '@student-career/contract/chat/frames';

import { sessionsEnded } from '../../people/auth/sessions';
import { perServer } from '../../platform/context';
import type { Context } from '../../platform/context';
import { notified } from '../../platform/notifications/notify';
import { Batcher } from './batcher';
import { encode } from './connection';
import type { Connection } from './connection';

const HEARTBEAT_MS = 30_000;

/** Sockets are pinged a share at a time, so that the heartbeat never holds up a message for long. */
const HEARTBEAT_SHARES = 30;

/** The sockets of this process, by account. */
export class Hub {
  private readonly byUser = new Map<string, Set<Connection>>();
  private readonly sessionChecks: Batcher<Connection>;
  private beats = 0;

  constructor(private readonly ctx: Context) {
    this.sessionChecks = new Batcher(ctx, (connections) => this.closeSignedOut(connections));
    const heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS / HEARTBEAT_SHARES).unref();
    ctx.onClose(() => clearInterval(heartbeat));

    ctx.bus.subscribe(sessionsEnded, ({ userId, tokenHash }) => {
      for (const connection of this.of(userId)) {
        if (!tokenHash || tokenHash === connection.tokenHash) connection.close(SESSION_ENDED);
      }
    });
    ctx.bus.subscribe(notified, ({ userIds }) => this.tell(userIds, { type: 'notified' }));
    ctx.bus.onResume(() => this.resync());
  }

  get isEmpty(): boolean {
    return this.byUser.size === 0;
  }

  of(userId: string): Connection[] {
    return [...(this.byUser.get(userId) ?? [])];
  }

  all(): Connection[] {
    return [...this.byUser.values()].flatMap((connections) => [...connections]);
  }

  add(connection: Connection): void {
    const { userId } = connection;
    this.byUser.set(userId, (this.byUser.get(userId) ?? new Set<Connection>()).add(connection));
    // The session may have ended between the handshake and now, when the hub could not yet hear of it.
    this.sessionChecks.add(connection);
  }

  remove(connection: Connection): void {
    const connections = this.byUser.get(connection.userId);
    connections?.delete(connection);
    if (connections?.size === 0) this.byUser.delete(connection.userId);
  }

  send(userId: string, frame: Buffer): void {
    this.byUser.get(userId)?.forEach((connection) => connection.send(frame));
  }

  tell(userIds: Iterable<string>, frame: ServerFrame): void {
    const encoded = encode(frame);
    const how = frame.type === 'receipts' ? 'sendLowPriority' : 'send';
    for (const userId of userIds) this.byUser.get(userId)?.forEach((connection) => connection[how](encoded));
  }

  /** For when events may have been lost: the end of a session among them. */
  resync(): void {
    this.tell(this.byUser.keys(), { type: 'resync' });
    for (const connection of this.all()) this.sessionChecks.add(connection);
  }

  private beat(): void {
    const share = this.beats++ % HEARTBEAT_SHARES;
    for (const [userId, connections] of this.byUser) {
      if (parseInt(userId.slice(0, 4), 16) % HEARTBEAT_SHARES !== share) continue;
      connections.forEach((connection) => connection.checkAlive());
      this.sessionChecks.add(...connections);
    }
  }

  private async closeSignedOut(connections: Connection[]): Promise<void> {
    const live = await this.ctx.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select('tokenHash')
      .where((eb) => eb('tokenHash', '=', eb.fn.any(eb.val(connections.map(({ tokenHash }) => tokenHash)))))
      .where('suspendedAt', 'is', null)
      .execute();
    const hashes = new Set(live.map(({ tokenHash }) => tokenHash));
    for (const connection of connections)
      if (!hashes.has(connection.tokenHash)) connection.close(SESSION_ENDED);
  }
}

export const socketHub = perServer((ctx) => new Hub(ctx));
