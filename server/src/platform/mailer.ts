import { createTransport } from 'nodemailer';

import type { Config } from './config';

/** Plain text only, so nothing that a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The same for each try of one mail, so that a mailbox can tell a repeat. It goes into the Message-ID. */
  key?: string;
  /** Where a mail program's Unsubscribe button posts. */
  unsubscribeUrl?: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

const SMTP_TIMEOUT_MS = 10_000;

const printMail: Mailer = ({ to, subject, text }) => {
  // Control characters in a user's text could otherwise drive the operator's terminal.
  const printable = `To: ${to}\nSubject: ${subject}\n\n${text}`.replace(/[^\P{Cc}\n]/gu, '');
  console.log(`\n── Mail (printed, not sent) ──\n${printable}\n──────────────────────────────`);
  return Promise.resolve();
};

const openTransport = (url: string) =>
  createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

/** Connects and signs in, and sends nothing. */
export const checkMailServer = async ({ smtpUrl }: Config): Promise<void> => {
  if (smtpUrl) await openTransport(smtpUrl).verify();
};

export const createMailer = ({ smtpUrl, mailFrom, publicUrl }: Config): Mailer => {
  if (!smtpUrl) return printMail;
  const transport = openTransport(smtpUrl);
  return async ({ to, key, unsubscribeUrl, ...mail }) => {
    const messageId = key && `<${key}@${new URL(publicUrl).hostname}>`;
    const headers = unsubscribeUrl
      ? { 'List-Unsubscribe': `<${unsubscribeUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }
      : {};
    await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, messageId, headers, ...mail });
  };
};

/** The address of one of the app's screens, for a mail. */
export const appLink = (config: Config, route: string): string => `${config.publicUrl}/app${route}`;
