import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Pattern } from '@pressleaf/core/api';
import { emptyDesign } from '@pressleaf/core/test';
import { agent } from 'supertest';
import { scripts } from '../../package.json';
import { Inbox } from '../server/inbox';
import { ReceiptSigner } from '../server/receiptSigner';
import { spawnServer, type ServerProcess } from '../tools/serverProcess';
import { installForProduction } from './support/productionInstall';

const EMAIL = 'first.customer@example.com';
const folder = mkdtempSync(join(tmpdir(), 'pressleaf-production-'));
const vendor = new ReceiptSigner(folder);
let inbox: Inbox, server: ServerProcess, settings: Record<string, string>;
let token = 'none';

// Through a shell, as npm runs it: a signal must reach the server, and not end only the shell.
const start = (changes = {}) => spawnServer(['/bin/sh', '-c', scripts.start], folder, { ...settings, ...changes });
const api = () => agent(server.url).auth(token, { type: 'bearer' });
const gems = async () => (await api().get('/account')).body.gemBalance;

async function requestPattern(sideIn: number): Promise<string> {
  const design = emptyDesign({ blockWidthIn: sideIn, blockHeightIn: sideIn });
  await api().put(`/designs/${design.id}`).send({ baseVersion: 0, design }).expect(200);
  return (await api().post('/patterns').send({ designId: design.id, designVersion: 1 }).expect(201)).body.id;
}

async function patternPast(id: string, ...statuses: string[]): Promise<Pattern> {
  const { body } = await api().get(`/patterns/${id}`).expect(200);
  return statuses.includes(body.status) ? setTimeout(20).then(() => patternPast(id, ...statuses)) : body;
}

async function expectWholePdf(id: string) {
  expect((await patternPast(id, 'queued', 'generating')).status).toBe('ready');
  expect((await api().get(`/patterns/${id}/pdf`)).body.toString('latin1')).toMatch(/^%PDF-[^]+%%EOF\s*$/);
}

beforeAll(async () => {
  await installForProduction(folder);
  inbox = await Inbox.open('127.0.0.1');
  settings = {
    PATH: dirname(process.execPath),
    DATA_DIR: join(folder, 'data'),
    PUBLIC_URL: 'https://api.pressleaf.example',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'hello@pressleaf.example',
    RECEIPT_PUBLIC_KEY: vendor.publicKey.export({ type: 'spki', format: 'pem' }).toString(),
  };
  server = await start();
});

afterAll(async () => {
  await server?.stop();
  await inbox?.close();
  rmSync(folder, { recursive: true });
});

test('the built server goes from sign-in to a finished pattern, and logs no secret', async () => {
  await api().get('/health').expect(200, { status: 'ok' });
  await api().get('/dev/inbox').expect(404);
  await api().post('/auth/request-code').send({ email: EMAIL }).expect(204);
  const [{ code }] = inbox.mailFor(EMAIL);
  const { body: session } = await api().post('/auth/verify').send({ email: EMAIL, code }).expect(200);
  token = session.token;
  const { receipt } = await vendor.sign(session.user.id, 'gems-5');
  await api().post('/entitlements').send({ receipt }).expect(200);

  await expectWholePdf(await requestPattern(10));
  expect(await gems()).toBe(4);
  expect(server.output()).toContain('POST /auth/verify 200');
  const logged = server.output().replace(/"(pid|timestamp)":\d+/g, '');
  expect([EMAIL, code, token, receipt].filter(secret => logged.includes(secret))).toEqual([]);
});

test('a save large enough for a worker thread is stored', async () => {
  const design = emptyDesign();
  const padded = JSON.stringify({ baseVersion: 0, design }) + ' '.repeat(100_000);
  await api().put(`/designs/${design.id}`).type('json').send(padded).expect(200);
  expect((await api().get(`/designs/${design.id}`)).body.design).toEqual(design);
});

test.each([
  ['kill -9', 'SIGKILL', null, 0],
  ['a graceful shutdown', 'SIGTERM', 0, 1],
] as const)('%s during generation loses no gem and no pattern', async (_, signal, exitCode, extra) => {
  const before = await gems();
  // Each run has quilts of its own size, since one that is already paid for would be free.
  const ids = [await requestPattern(30 + extra), await requestPattern(6 + extra)];
  await patternPast(ids[0], 'queued');
  expect(await server.stop(signal)).toBe(exitCode);

  server = await start();
  expect((await patternPast(ids[1])).status).not.toBe('ready');
  for (const id of ids) await expectWholePdf(id);
  expect(await gems()).toBe(before - 2);
});

test('a missing setting or a port in use stops it with a message that names it', async () => {
  await expect(start({ SMTP_URL: '' })).rejects.toThrow('code 1:\nThe setting SMTP_URL is missing.');
  const { port } = new URL(server.url);
  await expect(start({ PORT: port })).rejects.toThrow(`code 1:\nPort ${port} is in use.`);
});

test('staff commands run on the same install, beside the server', async () => {
  const args = [...scripts.admin.split(' ').slice(1), 'moderators', 'grant', EMAIL];
  execFileSync(process.execPath, args, { cwd: folder, env: { DATA_DIR: settings.DATA_DIR } });
  await api().get('/moderation/submissions').expect(200);
});
