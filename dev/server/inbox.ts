import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  /** The sign-in code, if it holds one. */
  readonly code: string | null;
  readonly receivedAt: string;
}

const MAIL_KEPT = 1000;

/** A real SMTP server that keeps what it receives in memory and delivers nothing. */
export class Inbox {
  private mail: ReceivedMail[] = [];

  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /code is (\d{6})\b/.exec(text)?.[1] ?? null;
        const receivedAt = new Date().toISOString();
        const copies = envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, code, receivedAt }));
        this.mail = [...copies, ...this.mail].slice(0, MAIL_KEPT);
        done();
      }, done);
    },
  });

  static async open(host: string): Promise<Inbox> {
    const inbox = new Inbox();
    inbox.smtp.on('error', error => console.warn(`Dev inbox: ${error.message}`));
    await once(inbox.smtp.listen(0, host), 'listening');
    return inbox;
  }

  get smtpUrl(): string {
    const { address, port } = this.smtp.server.address() as AddressInfo;
    return `smtp://${address}:${port}`;
  }

  /** Newest first; everyone's when no address is given. */
  mailFor(address = ''): ReceivedMail[] {
    // A plus sign that was not escaped in a query arrives as a space.
    const to = address.trim().toLowerCase().replaceAll(' ', '+');
    return this.mail.filter(mail => !to || mail.to === to);
  }

  close(): Promise<void> {
    return new Promise(resolve => this.smtp.close(resolve));
  }
}
