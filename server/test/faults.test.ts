import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { ConsoleLogger } from '@nestjs/common';
import { SessionsService } from '../src';
import { ReceiptVerifier } from '../src/modules/store/domain/receipt-verifier';
import { aDesign, generate, itemsAt, kitRequest, save, uploaded } from './support/journeys';
import { useTestServer } from './support/testServer';

const server = useTestServer();
let quilts: { id: string; thumbnailUrl: string }[];
let logged: unknown[];
beforeAll(async () => void (quilts = await itemsAt(server.guest, '/gallery')));
beforeEach(() => {
  logged = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(ConsoleLogger.prototype, level).mockImplementation(message => void logged.push(message));
  }
});
afterEach(() => jest.restoreAllMocks());

test("a vendor's failure is the server's fault and is logged, whatever status it carries", async () => {
  const quilter = await server.signIn();
  const failure = Object.assign(new Error('The key was revoked'), { status: 401 });
  jest.spyOn(server.app.get(ReceiptVerifier), 'verify').mockRejectedValue(failure);
  const { body } = await quilter.post('/entitlements').send({ receipt: 'genuine' }).expect(500);
  expect(body).toEqual({ code: 'server_error', message: expect.stringContaining('try again in a few minutes') });
  expect(logged).toEqual(['A request failed']);
});

test('a file that is missing from the data folder is logged', async () => {
  const quilter = await server.customer();
  const { pdfUrl } = await generate(quilter, await uploaded(quilter));
  rmSync(join(server.dataDir, 'patterns'), { recursive: true });
  await quilter.get(pdfUrl).expect(500);
  expect(logged).toEqual(['A request failed']);
});

test('requests that were let in just before their account was deleted are refused, and are no fault', async () => {
  const [leaver, other] = [await server.customer(), await server.signIn()];
  const galleryId = quilts[0].id;
  const { body: comment } = await other.post('/comments').send({ galleryId, text: 'Lovely' });
  const pattern = await generate(leaver, { galleryId });
  const receipt = await server.vendor.receipt(leaver.user.id, 'gems-1');
  await leaver.delete('/account').expect(204);
  jest
    .spyOn(server.app.get(SessionsService), 'callerWith')
    .mockResolvedValue({ userId: leaver.user.id, role: 'quilter' });

  await save(leaver, aDesign()).expect(401);
  await leaver.put(`/gallery/${galleryId}/favorite`).expect(401);
  await leaver.post('/comments').send({ galleryId, text: 'Hello' }).expect(401);
  await leaver.post(`/comments/${comment.id}/report`).expect(401);
  await leaver.post('/feedback').send({ category: 'feature', message: 'Hello' }).expect(401);
  await leaver.post('/entitlements').send({ receipt }).expect(401);
  await leaver.post('/patterns').send({ galleryId }).expect(401);
  await leaver.post('/kit-orders').send(kitRequest(pattern.id)).expect(404);
  await leaver.delete('/account').expect(401);
  expect(logged).toEqual([]);
});

describe('stopping while a picture is drawn', () => {
  afterEach(() => server.start());

  async function stopThen(release: () => void) {
    const stopping = server.stop().then(() => 'stopped');
    expect(await Promise.race([stopping, setTimeout(100, 'waiting')])).toBe('waiting');
    release();
    await stopping;
  }

  test('answers the client that is waiting', async () => {
    const request = server.guest.get(quilts[0].thumbnailUrl);
    await stopThen(await server.renderer.holdPicture(() => void request.then()));
    expect([(await request).status, logged]).toEqual([200, []]);
  });

  test('lets the request finish when its client has left', async () => {
    const request = server.guest.get(quilts[1].thumbnailUrl);
    const release = await server.renderer.holdPicture(() => request.end(() => {}));
    request.abort();
    await stopThen(release);
    expect(logged).toEqual([]);
  });

  test('says what it cut off when the time is up, and logs no fault', async () => {
    await server.renderer.holdPicture(() => server.guest.get(quilts[2].thumbnailUrl).end(() => {}));
    jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());
    await server.stop();
    expect(logged).toEqual(['Stopping cut off 1 request']);
  });
});

test('a save whose worker cannot start is answered and logged', async () => {
  await server.restart({ workerOptions: ['-r', './no-such-module'] });
  const quilter = await server.signIn();
  const large = { ...aDesign(), padding: ' '.repeat(100_000) };
  await Promise.all([1, 2, 3].map(() => save(quilter, large).expect(500)));
  await save(quilter, large).expect(500);
  expect(logged).toContain('A request failed');
});
