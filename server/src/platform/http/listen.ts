import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { Refusal } from '../refusal';

/** Returns the port, which with port 0 is known only now. `setting` is the one that chose it. */
export const listen = async (
  app: FastifyInstance,
  { host, port }: { host: string; port: number },
  setting: string,
): Promise<number> => {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Refusal('CONFLICT', `Port ${port} is in use. Set ${setting} to another one.`);
  });
  return (app.server.address() as AddressInfo).port;
};
