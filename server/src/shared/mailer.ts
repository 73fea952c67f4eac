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

const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/** SMTP_URL with our options added. They go in the URL, since Nodemailer lets a URL's options overrule all others. */
export function transportUrl(smtpUrl: string): URL {
  const url = new URL(smtpUrl);
  for (const [name, ms] of Object.entries(TIMEOUTS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(ms));
  }
  // Otherwise the password and the mail go in the clear whenever the other end does not offer STARTTLS.
  if (!LOOPBACK_HOST.test(url.hostname)) url.searchParams.set('requireTLS', 'true');
  return url;
}

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const transport = createTransport(transportUrl(SMTP_URL).href, { from: MAIL_FROM });
  return {
    send: async mail => {
      await transport.sendMail(mail);
    },
  };
}
