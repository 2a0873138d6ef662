import { unsubscribe } from '@student-career/contract/platform/notifications';
import { errorCodes } from 'fastify';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { appLink } from '../mailer';
import { notFound } from '../refusal';

export const unsubscribeUrl = ({ config }: Context, token: string): string =>
  `${config.publicUrl}${unsubscribe.path}?token=${token}`;

const turnMailOff = async (ctx: Context, token: string): Promise<void> => {
  await ctx.db
    .updateTable('users')
    .set({ emailEnabled: false })
    .where('unsubscribeToken', '=', token)
    .returning('id')
    .executeTakeFirstOrThrow(notFound('subscription'));
};

/** One-click unsubscribing, as RFC 8058 has it. */
export const serveUnsubscribe = ({ app, ctx, handle }: Api): void => {
  // Mail programs post a form, whose one field says nothing that the address does not.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (request, _body, done) =>
      done(
        request.routeOptions.url === unsubscribe.path
          ? null
          : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE(),
      ),
  );
  handle(unsubscribe, ({ ctx, query }) => turnMailOff(ctx, query.token), { transaction: false });
  // Scanners open links too, so opening this one changes nothing and leads to the switch.
  app.get(unsubscribe.path, { config: { access: 'anyone' } }, (_request, reply) =>
    reply.redirect(appLink(ctx.config, '/settings')),
  );
};
