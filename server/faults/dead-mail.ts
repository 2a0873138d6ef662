import { equal, rejects } from 'node:assert/strict';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { answerApplications, createApplication } from '@student-career/contract/applying/applications';
import { requestEmailLink } from '@student-career/contract/people/auth';
import { SMTPServer } from 'smtp-server';

import type { Context } from '../src/platform/context';
import { until } from './installation';
import type { Installation } from './installation';
import { addPeople } from './people';

/** The second try is due after two minutes, and the job runs once a minute. */
const REDELIVERY_MS = 300_000;

const queuedFor = (ctx: Context, userIds: string[]): Promise<{ tries: number }[]> =>
  ctx.db.selectFrom('outgoingMail').select('tries').where('userId', 'in', userIds).execute();

/** Mail that is queued while the mail server turns everyone away must arrive once when it is back. */
export const deadMail = async (installation: Installation): Promise<string> => {
  let alive = false;
  const recipients: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => done(alive ? null : new Error('Out of service')),
    onData: (stream, { envelope }, done) => {
      recipients.push(...envelope.rcptTo.map(({ address }) => address));
      stream.resume().on('end', done);
    },
  }).on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  installation.env.SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;

  try {
    const { owner, students, listingId } = await installation.seed(addPeople);
    await installation.supervise();
    const askForLink = (): Promise<unknown> =>
      installation.call(owner, requestEmailLink, { body: { email: 'new@example.org' } });
    await rejects(askForLink, /UNAVAILABLE/);
    for (const student of students) {
      const { id } = await installation.call(student, createApplication, {
        body: { opportunityId: listingId },
      });
      await installation.call(owner, answerApplications, { body: { ids: [id], status: 'accepted' } });
    }

    await installation.seed(async (ctx) => {
      const ids = students.map(({ id }) => id);
      await until('a failed try', async () => (await queuedFor(ctx, ids)).some(({ tries }) => tries > 0));
      alive = true;
      await askForLink();
      await until('the queue to empty', async () => (await queuedFor(ctx, ids)).length === 0, REDELIVERY_MS);
      const accounts = await ctx.db.selectFrom('users').select('email').where('id', 'in', ids).execute();
      for (const { email } of accounts) equal(recipients.filter((to) => to === email).length, 1);
    });
    equal(installation.exits, 0);
    return `${students.length} queued mails arrived once each, and sign-in mail works again`;
  } finally {
    smtp.close();
  }
};
