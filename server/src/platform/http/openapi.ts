import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { Endpoint } from '@student-career/contract/platform/endpoint';
import { errorSchema } from '@student-career/contract/platform/errors';
import type { FastifyInstance, FastifySchema } from 'fastify';

import { version } from '../../../package.json';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Called only when the document is asked for, which keeps the conversion out of start-up. */
    describe?: () => FastifySchema;
  }
}

export const describeEndpoint = ({
  summary,
  path,
  access,
  query,
  body,
  response,
}: Endpoint): FastifySchema => ({
  summary,
  tags: path.split('/').slice(1, 2),
  security: access === 'anyone' ? [] : [{ session: [] }],
  ...(query && { querystring: convertSchema(query) }),
  ...(body && { body: convertSchema(body) }),
  response: {
    ...(response ? { 200: convertSchema(response) } : { 204: { type: 'null' } }),
    '4xx': convertSchema(errorSchema),
  },
});

export const serveOpenApi = async (app: FastifyInstance): Promise<void> => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Student Career API', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ route, url }) => ({ url, schema: route.config?.describe?.() ?? { hide: true } }),
  });
  app.get('/openapi.json', { config: { access: 'anyone' } }, () => app.swagger());
};
