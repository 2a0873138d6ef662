import { endpoint } from '@student-career/contract/platform/endpoint';
import { text } from '@student-career/contract/platform/fields';
import { sql } from 'kysely';
import { object } from 'yup';

import type { Feature } from '../../platform/feature';
import { forgetOldKeys } from '../../platform/http/idempotency';
import { Refusal } from '../../platform/refusal';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server can serve',
  access: 'anyone',
  response: object({ status: text }),
});

export const monitoring: Feature = {
  routes: (api) => {
    api.handle(getHealth, async ({ ctx }) => {
      await sql`select 1`.execute(ctx.db).catch(() => {
        throw new Refusal('UNAVAILABLE', 'The database cannot be reached.');
      });
      return { status: 'ok' };
    });
  },
  jobs: [forgetOldKeys],
};
