import { CHAT_PATH, createSocketTicket } from '@student-career/contract/chat/frames';
import type { FastifyRequest } from 'fastify';

import type { Api } from '../../platform/http/api';
import { bearerToken } from '../../platform/http/guards';
import { Refusal } from '../../platform/refusal';
import { Connection } from './connection';
import { createFrameHandler } from './frames';
import { socketHub } from './hub';
import { startRelay } from './relay';
import { findSocketSession, issueTicket } from './tickets';
import type { SocketSession } from './tickets';

const MAX_SOCKETS_PER_ACCOUNT = 50;

/** A browser cannot give a socket a header, so the token is in the address. */
const tokenOf = ({ query }: FastifyRequest): string => {
  const { token } = query as { token?: unknown };
  return typeof token === 'string' ? token : '';
};

export const serveSocket = ({ app, ctx, handle }: Api): void => {
  const hub = socketHub(ctx);
  const handleFrame = createFrameHandler(ctx);
  startRelay(ctx, hub);

  // Outside a transaction, so that the ticket is not kept as the answer to an idempotency key.
  handle(
    createSocketTicket,
    async ({ request }) => ({ ticket: await issueTicket(ctx, bearerToken(request) ?? '') }),
    { transaction: false },
  );

  const sessions = new WeakMap<FastifyRequest, SocketSession>();
  const signIn = async (request: FastifyRequest): Promise<void> => {
    const session = await findSocketSession(ctx, tokenOf(request));
    if (!session) throw new Refusal('UNAUTHENTICATED', 'Please sign in.');
    if (hub.of(session.userId).length >= MAX_SOCKETS_PER_ACCOUNT) {
      throw new Refusal('RATE_LIMITED', `An account can have ${MAX_SOCKETS_PER_ACCOUNT} sockets open.`);
    }
    sessions.set(request, session);
  };

  const options = { websocket: true, config: { access: 'anyone' }, preValidation: signIn } as const;
  app.get(CHAT_PATH, options, (socket, request) => {
    const session = sessions.get(request);
    if (!session) return socket.terminate();
    const connection = new Connection(socket, request.socket, session.userId, session.tokenHash);
    hub.add(connection);
    socket.on('close', () => hub.remove(connection));
    socket.on(
      'message',
      (data: Buffer) => connection.isOpen && void handleFrame(connection, data.toString()),
    );
  });

  // A closing handshake with a device that has gone silent would hold up the shutdown.
  app.addHook('preClose', (done) => {
    for (const connection of hub.all()) connection.drop();
    done();
  });
};
