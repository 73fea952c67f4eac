import { createTransport } from 'nodemailer';
import type { Config } from './config';

/** Plain text only, so nothing that a user typed can become markup. */
export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export abstract class Mailer {
  abstract send(mail: Mail): Promise<void>;
}

// Short enough that the app hears of a dead mail server before its own 15 seconds are up.
const TIMEOUTS = { connectionTimeout: 6000, greetingTimeout: 6000, socketTimeout: 12_000 };

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const url = new URL(SMTP_URL);
  for (const [name, ms] of Object.entries(TIMEOUTS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(ms));
  }
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return {
    send: async mail => {
      await transport.sendMail(mail);
    },
  };
}
