import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { shippedFile } from '../files';

const BUILD_FOLDER = shippedFile('../mobile/dist');

/** These carry a hash of their content in their names. */
const BUILT_ASSET = /^(_expo|assets)\//;

/** Serves the web build under /app/, where it may load nothing from other hosts. */
export const serveWebApp = async (app: FastifyInstance): Promise<void> => {
  await app.register(staticFiles, { serve: false, preCompressed: true });
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  const open = { config: { access: 'anyone' } } as const;
  for (const path of ['/', '/app']) app.get(path, open, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', open, ({ params: { '*': path } }, reply) => {
    if (BUILT_ASSET.test(path)) return reply.sendFile(path, BUILD_FOLDER, { immutable: true, maxAge: '1y' });
    // Any other path with no file ending is one of the app's own routes.
    return reply.sendFile(/^[\w-]+\.\w+$/.test(path) ? path : 'index.html', BUILD_FOLDER);
  });
};
