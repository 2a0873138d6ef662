import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It keeps each mail, and then answers with the error that `verdict` gives, if any. */
export const startMailServer = async (verdict = (): Error | null => null) => {
  const inbox: { to: string; content: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, done) => {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address).join(), content: await text(stream) });
      done(verdict());
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  return { url, inbox, close: () => new Promise<void>((resolve) => smtp.close(resolve)) };
};

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;
