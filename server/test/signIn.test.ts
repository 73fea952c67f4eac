import { randomUUID } from 'node:crypto';
import { openStorage, readConfig } from '../src';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/shared/time';
import { MARKUP } from './support/journeys';
import { useTestServer } from './support/testServer';

const server = useTestServer();
let email: string;
beforeEach(() => void (email = `${randomUUID()}@example.com`));

const askForCode = (address = email) => server.guest.post('/auth/request-code').send({ email: address });
const enter = (code = server.outbox.codeFor(email)) => server.guest.post('/auth/verify').send({ email, code });
const wrongCode = () => (server.outbox.codeFor(email) === '000000' ? '111111' : '000000');

describe('signing in', () => {
  test('case and spaces in the address and the code do not matter', async () => {
    const { user } = await server.signIn(email);
    await askForCode(` ${email.toUpperCase().replace('@', ' @ ')} `).expect(204);
    const { body } = await enter(server.outbox.codeFor(email).replace(/.../, '$& ')).expect(200);
    expect(body.user.id).toBe(user.id);
  });

  test('a wrong code is a 422 at the field, and the fifth try may still be right', async () => {
    await askForCode();
    for (let tries = 0; tries < 4; tries++) {
      expect((await enter(wrongCode()).expect(422)).body).toMatchObject({ code: 'wrong_code', field: 'code' });
    }
    await enter().expect(200);
  });

  test('five wrong tries spend the code, even when they are sent at once', async () => {
    await askForCode();
    await Promise.all(Array.from({ length: 5 }, () => enter(wrongCode()).expect(422)));
    await enter().expect(422);
  });

  test('a code is good once', async () => {
    await askForCode();
    const replies = await Promise.all([enter(), enter(), enter()]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422, 422]);
  });

  test('a code is good for ten minutes', async () => {
    await askForCode();
    server.clock.advance(9.9 * MINUTE_MS);
    await enter().expect(200);
    await askForCode();
    server.clock.advance(10 * MINUTE_MS);
    await enter().expect(422);
  });

  test('an address gets five codes an hour', async () => {
    for (let sent = 0; sent < 5; sent++) await askForCode().expect(204);
    await askForCode(email.toUpperCase()).expect(429);
    server.clock.advance(HOUR_MS);
    await askForCode().expect(204);
  });

  test('when the mail cannot be sent, the quilter is told and the earlier code still works', async () => {
    await askForCode();
    server.outbox.isDown = true;
    expect((await askForCode().expect(503)).body.code).toBe('mail_unavailable');
    server.outbox.isDown = false;
    await enter().expect(200);
  });

  test('neither the code nor the token is stored', async () => {
    const { token } = await server.signIn(email);
    const { database } = await openStorage(server.dataDir);
    const rows = await database.read(tx => tx.query<object[]>('SELECT * FROM sign_in_codes, sessions'));
    await database.close();
    const stored = rows.flatMap(Object.values);
    expect([email, token, server.outbox.codeFor(email)].map(value => stored.includes(value))).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('a session ends after 180 days without use, and one that is used goes on', async () => {
    const [used, idle] = [await server.signIn(email), await server.signIn(email)];
    server.clock.advance(179 * DAY_MS);
    await used.get('/account').expect(200);
    server.clock.advance(DAY_MS);
    await idle.get('/account').expect(401);
    server.clock.advance(178 * DAY_MS);
    await used.get('/account').expect(200);
  });

  test('signing out ends that session only', async () => {
    const [phone, tablet] = [await server.signIn(email), await server.signIn(email)];
    await phone.post('/auth/signout').expect(204);
    await phone.get('/account').expect(401);
    await phone.get('/gallery').expect(200);
    await tablet.get('/account').expect(200);
  });
});

test('a handle can be changed, but not to an address, markup, a taken name or the publisher', async () => {
  const [first, second] = [await server.signIn('marguerite@example.com'), await server.signIn()];
  expect(first.user.handle).not.toMatch(/marguerite/i);
  expect((await first.patch('/account').send({ handle: ' @Batik  Zoë ' })).body.handle).toBe('Batik Zoë');
  const statuses = [];
  for (const handle of ['marguerite@example.com', '<b>bold</b>', MARKUP, 'batik zoë', 'BATIK ZOË', 'Press Leaf']) {
    statuses.push((await second.patch('/account').send({ handle })).status);
  }
  expect(statuses).toEqual([422, 422, 422, 409, 409, 409]);
  await second.patch('/account').send({ handle: 'Batik Zoe' }).expect(200);
  await first.patch('/account').send({ handle: 'BATIK ZOË' }).expect(200);
});

test('a client that is no trusted proxy is limited across addresses, whatever it says it is forwarding', async () => {
  await server.restart({ settings: { SIGN_INS_PER_CLIENT_PER_HOUR: '2', TRUSTED_PROXIES: '0' } });
  await askForCode('a@example.com').expect(204);
  await askForCode('b@example.com').expect(204);
  await askForCode('c@example.com').set('X-Forwarded-For', '192.0.2.1').expect(429);
});

test('settings that are missing or wrong are each named, without their values', () => {
  const settings = { DATA_DIR: 'data', PUBLIC_URL: 'https://a.example', SMTP_URL: 'user:hunter2@mail', PORT: 'x' };
  expect(() => readConfig(settings)).toThrow(/SMTP_URL must be.*\n.*MAIL_FROM is missing.*\n.*PORT must be/);
  expect(() => readConfig(settings)).not.toThrow('hunter2');
});
