import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { transportUrl } from '../src/shared/mailer';
import { useTestServer } from './support/testServer';

const STEPS = ['greeting', 'login', 'recipient', 'message'] as const;

/** A real SMTP server on loopback. Before it answers a step, it waits for whatever `before` holds for that step. */
class MailServer {
  before: Partial<Record<(typeof STEPS)[number], () => Promise<unknown>>> = {};
  readonly logins: { password?: string; encrypted: boolean }[] = [];
  readonly codes: string[] = [];
  private smtp?: SMTPServer;

  async open(options: SMTPServerOptions) {
    const answer = (step, done, reply?) =>
      void Promise.resolve(this.before[step]?.()).then(() => done(null, reply), done);
    this.smtp = new SMTPServer({
      ...options,
      allowInsecureAuth: true,
      disableReverseLookup: true,
      closeTimeout: 10,
      logger: false,
      onConnect: (_session, done) => answer('greeting', done),
      onAuth: ({ username, password }, { secure }, done) => {
        this.logins.push({ password, encrypted: secure });
        answer('login', done, { user: username });
      },
      onRcptTo: (_address, _session, done) => answer('recipient', done),
      onData: async (stream, _session, done) => {
        this.codes.push(/code is (\d{6})/.exec(await text(stream))[1]);
        answer('message', done);
      },
    });
    // A client that gives up resets its connection.
    this.smtp.on('error', () => undefined);
    await once(this.smtp.listen(0, '127.0.0.1'), 'listening');
    return `127.0.0.1:${(this.smtp.server.address() as AddressInfo).port}`;
  }

  close() {
    return new Promise<void>(resolve => (this.smtp ? this.smtp.close(resolve) : resolve()));
  }
}

const NO_TLS = { disabledCommands: ['STARTTLS'] };
const LOCAL = 'smtp://pressleaf:hunter2@127.0.0.1';
const IMPATIENT = `${LOCAL}?greetingTimeout=1500&socketTimeout=1500`;

const server = useTestServer();
let mail: MailServer;
let email: string;

beforeEach(() => void ([mail, email] = [new MailServer(), `${randomUUID()}@example.com`]));
afterEach(() => Promise.all([server.stop(), mail.close()]));

/** The mailer keeps the options that it would use for the given address, and is pointed at the local server instead. */
async function start(smtpUrl: string, options: SMTPServerOptions = NO_TLS) {
  const url = Object.assign(transportUrl(smtpUrl), { host: await mail.open(options) });
  await server.restart({ settings: { SMTP_URL: url.href, CODES_PER_ADDRESS_PER_HOUR: '2' } });
}

const askForCode = () => server.guest.post('/auth/request-code').send({ email });
const enter = (code: string) => server.guest.post('/auth/verify').send({ email, code });
const expectUnsent = async () => expect((await askForCode().expect(503)).body.code).toBe('mail_unavailable');

test('whichever step is refused, the quilter is told, the earlier code still works, and no try is used up', async () => {
  await start(LOCAL);
  await askForCode().expect(204);
  for (const step of STEPS) {
    mail.before = { [step]: () => Promise.reject(new Error('Refused')) };
    await expectUnsent();
  }
  await enter(mail.codes[0]).expect(200);
  mail.before = {};
  await askForCode().expect(204);
});

test.each(['greeting', 'message'])(
  'a mail server that hangs at the %s is given up on, and holds up nobody else',
  async step => {
    await start(IMPATIENT);
    const hanging = new Promise(reached => (mail.before[step] = () => new Promise(() => reached(true))));
    const asking = expectUnsent().then(() => 'sign-in');
    await hanging;
    const browsing = server.guest
      .get('/gallery')
      .expect(200)
      .then(() => 'gallery');
    expect(await Promise.race([asking, browsing])).toBe('gallery');
    await asking;
  },
);

test('a mail server that answers every step late is waited for, and gets the mail once', async () => {
  await start(LOCAL);
  mail.before = Object.fromEntries(STEPS.map(step => [step, () => setTimeout(150)]));
  await askForCode().expect(204);
  expect(mail.codes).toHaveLength(1);
  await enter(mail.codes[0]).expect(200);
});

test('an answer that comes after the quilter was told of a failure does not spoil the next code', async () => {
  await start(IMPATIENT);
  let answerNow;
  mail.before.message = () => new Promise(resolve => (answerNow = resolve));
  await expectUnsent();
  mail.before = {};
  await askForCode().expect(204);
  answerNow();
  await enter(mail.codes[0]).expect(422);
  await enter(mail.codes[1]).expect(200);
});

describe('TLS', () => {
  const REMOTE = 'smtp://pressleaf:hunter2@mail.pressleaf.example';

  test.each([
    ['offers none', REMOTE, NO_TLS],
    [
      'offers none, whatever the address asks for',
      `${REMOTE}?requireTLS=false&ignoreTLS=true&opportunisticTLS=true`,
      NO_TLS,
    ],
    ['has a certificate that cannot be trusted', REMOTE, {}],
  ])('neither password nor mail goes to a remote server that %s', async (_fault, url, options) => {
    await start(url, options);
    await expectUnsent();
    expect([mail.logins, mail.codes]).toEqual([[], []]);
  });

  test('a remote server that offers it gets the password encrypted', async () => {
    // The test server's certificate is self-signed.
    await start(`${REMOTE}?tls.rejectUnauthorized=false`, {});
    await askForCode().expect(204);
    expect(mail.logins).toEqual([{ password: 'hunter2', encrypted: true }]);
  });

  test('only loopback is exempt', () => {
    const exempt = ['localhost', 'LocalHost', '127.0.0.1', '127.0.1.1', '[::1]'];
    const hosts = [...exempt, '127.0.0.1.example', 'localhost.example', '192.0.2.1'];
    expect(hosts.filter(host => !transportUrl(`smtp://${host}:25`).searchParams.has('requireTLS'))).toEqual(exempt);
  });
});
