import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { emptyDesign } from '@pressleaf/core/test';
import { agent } from 'supertest';
import { spawnServer, type ServerProcess } from '../tools/serverProcess';
import { DEV_SERVER, ROOT } from '../tools/spawnApi';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'pressleaf-dev-'));
let server: ServerProcess;
beforeAll(async () => {
  server = await spawnServer(DEV_SERVER, ROOT, { ...process.env, PORT: '0', DATA_DIR });
});
afterAll(async () => {
  await server.stop();
  rmSync(DATA_DIR, { recursive: true });
});

test.each([
  ['quilter@example.com', { role: 'quilter', gemBalance: 5 }],
  ['moderator@example.com', { role: 'moderator' }],
])('the test login %s signs in with the code in its inbox', async (email, user) => {
  const api = agent(server.url);
  await api.post('/auth/request-code').send({ email }).expect(204);
  const [{ code }] = (await api.get('/dev/inbox').query({ to: email })).body;
  expect((await api.post('/auth/verify').send({ email, code })).body.user).toMatchObject(user);
});

test('the stand-ins sell a gem, fail a pattern and take a payment, and markup stays text in mail', async () => {
  const api = agent(server.url);
  const { token, user } = (await api.post('/dev/users').send({ email: 'buyer@example.com' })).body;
  api.auth(token, { type: 'bearer' });
  const { receipt } = (await api.post('/dev/receipts').send({ userId: user.id, productId: 'gems-1' })).body;
  expect((await api.post('/entitlements').send({ receipt })).body.gemBalance).toBe(1);

  const design = emptyDesign({ name: '<img src=x>' });
  await api.put(`/designs/${design.id}`).send({ baseVersion: 0, design }).expect(200);
  await api.post('/dev/fail-next-pattern').send({ email: user.email }).expect(204);
  let pattern;
  for (const outcome of ['failed', 'ready']) {
    pattern = (await api.post('/patterns').send({ designId: design.id, designVersion: 1 })).body;
    while (['queued', 'generating'].includes(pattern.status)) {
      pattern = (await setTimeout(25).then(() => api.get(`/patterns/${pattern.id}`))).body;
    }
    expect(pattern.status).toBe(outcome);
  }

  const address = {
    name: 'Test',
    line1: '1 Main St',
    city: 'Paducah',
    region: 'KY',
    postalCode: '42001',
    country: 'US',
  };
  const { body: order } = await api.post('/kit-orders').send({ id: randomUUID(), patternId: pattern.id, address });
  await api.post(new URL(order.checkoutUrl).pathname).type('form').send({ outcome: 'paid' }).expect(303);
  expect((await api.get(`/kit-orders/${order.id}`)).body.status).toBe('paid');
  // The confirmation is mailed after the payment has been answered.
  while (!(await api.get('/dev/inbox')).text.includes(order.number)) await setTimeout(20);
  expect((await api.get('/dev/inbox')).body[0].text).toContain('“<img src=x>”');
  expect((await api.get('/dev/inbox').accept('html')).text).toContain('“&lt;img src=x&gt;”');
});

test('only pages on this machine may call it from a browser', async () => {
  const allowed = async (origin: string) =>
    (await agent(server.url).options('/dev/users').set('Origin', origin)).headers['access-control-allow-origin'];
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('http://localhost.example')).toBeUndefined();
});
