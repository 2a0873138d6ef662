import { CHAT_PATH } from '@student-career/contract/chat/frames';
import type { FastifyRequest } from 'fastify';

import { findSessionAccount } from '../../people/auth/sessions';
import type { Api } from '../../platform/http/api';
import { Refusal } from '../../platform/refusal';
import { sha256 } from '../../platform/secrets';
import { Connection } from './connection';
import { createFrameHandler } from './frames';
import { socketHub } from './hub';
import { startRelay } from './relay';

const MAX_SOCKETS_PER_ACCOUNT = 50;

/** A browser cannot give a socket a header, so the token is in the address. */
const tokenOf = ({ query }: FastifyRequest): string => {
  const { token } = query as { token?: unknown };
  return typeof token === 'string' ? token : '';
};

export const serveSocket = ({ app, ctx }: Api): void => {
  const hub = socketHub(ctx);
  const handleFrame = createFrameHandler(ctx);
  startRelay(ctx, hub);

  const signIn = async (request: FastifyRequest): Promise<void> => {
    request.user = await findSessionAccount(ctx, tokenOf(request));
    if (!request.user) throw new Refusal('UNAUTHENTICATED', 'Please sign in.');
    if (hub.of(request.user.id).length >= MAX_SOCKETS_PER_ACCOUNT) {
      throw new Refusal('RATE_LIMITED', `An account can have ${MAX_SOCKETS_PER_ACCOUNT} sockets open.`);
    }
  };

  const options = { websocket: true, config: { access: 'anyone' }, preValidation: signIn } as const;
  app.get(CHAT_PATH, options, (socket, request) => {
    if (!request.user) return socket.terminate();
    const connection = new Connection(socket, request.socket, request.user.id, sha256(tokenOf(request)));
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
