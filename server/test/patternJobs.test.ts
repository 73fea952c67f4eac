import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LimitError } from '@pressleaf/core';
import { Database } from '../src';
import { aMotif } from './support/artwork';
import {
  aDesign,
  anOriginal,
  eventually,
  gemsOf,
  generate,
  itemsAt,
  patternOnce,
  placementsOf,
  quote,
  save,
  startHeld,
  uploaded,
  whenDone,
} from './support/journeys';
import { aFabric, onBackground } from './support/ownFabrics';
import { useTestServer, type Quilter } from './support/testServer';

const server = useTestServer();

test('slow extras are made once however often they are asked for, and outlast a restart', async () => {
  const quilter = await server.customer('gems-1');
  const { id } = await generate(quilter, await uploaded(quilter));
  const ask = () => server.withToken(quilter.token).post(`/patterns/${id}/extras`).send({ extra: 'mat-12x24' });
  const [making, release] = [jest.spyOn(server.renderer, 'extra'), server.renderer.hold()];
  for (const { body } of await Promise.all([ask(), ask()]))
    expect(body).toMatchObject({ status: 'working', files: [] });
  await quilter.get(`/patterns/${id}/extras/mat-12x24.zip`).expect(404);
  release();
  const ready = await whenDone(ask);
  await server.restart();
  expect(await whenDone(ask)).toEqual(ready);
  expect(making).toHaveBeenCalledTimes(1);
  for (const name of ['pattern.pdf', 'mat-12x24.txt', '..%2Fmat-12x24.pdf']) {
    await server.withToken(quilter.token).get(`/patterns/${id}/extras/${name}`).expect(404);
  }
});

test('an extra that fails says why, and can be asked for again', async () => {
  const quilter = await server.customer('gems-1');
  const { id } = await generate(quilter, await uploaded(quilter));
  const ask = (extra = 'copy-shop') => quilter.post(`/patterns/${id}/extras`).send({ extra });
  server.renderer.nextFailure = new LimitError('It took too long');
  await ask().expect(422, { code: 'not_made', message: 'It took too long' });
  expect((await whenDone(ask)).files).toHaveLength(1);
  await ask('mat-6x12').expect(422, /Choose mat-12x12/);
});

test('failed patterns, which cost nothing, pile up no further than twenty, but block no paid quilt', async () => {
  const quilter = await server.customer();
  const paid = await uploaded(quilter, anOriginal());
  await generate(quilter, paid);
  let failed;
  for (let count = 0; count < 20; count++) {
    server.renderer.nextFailure = new LimitError('Too intricate');
    failed = await generate(quilter, await uploaded(quilter, anOriginal()));
  }
  await quilter
    .post('/patterns')
    .send(await uploaded(quilter))
    .expect(403, /Remove some/);
  expect((await generate(quilter, { ...paid, paper: 'a4' })).status).toBe('ready');
  expect((await generate(quilter, { patternId: failed.id })).status).toBe('ready');
});

test("one account's thumbnails are drawn one at a time, and hold up nobody else's", async () => {
  const [busy, other] = [await server.customer(), await server.customer()];
  const urlOf = async (quilter: Quilter, name: string) =>
    (await generate(quilter, await uploaded(quilter, aDesign({ name })))).thumbnailUrl;
  const [huge, next, small] = [await urlOf(busy, 'Huge'), await urlOf(busy, 'Next'), await urlOf(other, 'Small')];
  const picture = jest.spyOn(server.renderer, 'picture');
  const begun = () => picture.mock.calls.map(([{ document }]) => JSON.parse(document).name);
  const asked = [];
  const release = await server.renderer.holdPicture(() => asked.push(busy.get(huge).expect(200).then()));
  asked.push(busy.get(next).expect(200).then(), other.get(small).expect(200).then());
  await eventually(() => expect(begun()).toContain('Small'));
  expect(begun()).toEqual(['Huge', 'Small']);
  release();
  await Promise.all(asked);
});

test('a failed pattern stays listed, and is retried from its own copy or removed', async () => {
  const quilter = await server.customer('gems-1');
  const fail = async () => {
    server.renderer.nextFailure = new Error('A fault');
    return generate(quilter, { ...(await uploaded(quilter)), submitToStore: true });
  };
  const [retried, removed] = [await fail(), await fail()];
  expect(await itemsAt(quilter, '/patterns')).toMatchObject([{ status: 'failed' }, { status: 'failed' }]);
  await quilter.delete(`/designs/${retried.designId}?baseVersion=1`).expect(200);
  await (await server.customer()).post('/patterns').send({ patternId: retried.id }).expect(404);
  await generate(quilter, { patternId: retried.id });
  await quilter.delete(`/patterns/${removed.id}`).expect(204);
  expect(await itemsAt(quilter, '/patterns')).toMatchObject([
    { id: retried.id, status: 'ready', storeReview: 'pending' },
  ]);
  expect(await gemsOf(quilter)).toBe(0);
});

test("an account queues five patterns at most, and they hold up nobody else's", async () => {
  const [busy, other] = [await server.customer('pass-30'), await server.customer()];
  const { release } = await startHeld(server, busy, await uploaded(busy));
  const replies = [];
  for (let count = 0; count < 5; count++) replies.push(await busy.post('/patterns').send(await uploaded(busy)));
  expect(replies.map(reply => reply.status)).toEqual([201, 201, 201, 201, 429]);
  expect(replies[4].body.message).toContain('5 patterns being made');

  const small = await startHeld(server, other, await uploaded(other));
  small.release();
  expect((await patternOnce(other, small.pattern.id)).status).toBe('ready');
  expect((await busy.get(`/patterns/${replies[0].body.id}`)).body.status).toBe('queued');
  release();
  expect((await patternOnce(busy, replies[3].body.id)).status).toBe('ready');
});

test('when the disk takes no more, the pattern fails and frees its gem, and health says so until it does', async () => {
  const refuseWrites = (on: boolean) => server.app.get(Database).read(tx => tx.query(`PRAGMA query_only = ${on}`));
  const quilter = await server.customer('gems-1');
  const request = { ...(await uploaded(quilter)), submitToStore: true };
  const { release, pattern } = await startHeld(server, quilter, request);
  await refuseWrites(true);
  server.renderer.nextFailure = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  release();
  expect(await patternOnce(quilter, pattern.id)).toMatchObject({
    failureMessage: expect.stringContaining('ran out of room'),
    storeReview: 'none',
  });
  expect(await itemsAt(quilter, '/submissions')).toEqual([]);
  expect(await quote(quilter, {})).toMatchObject({ canGenerate: true, gemBalance: 1, gemsHeld: 0 });
  await server.guest.get('/health').expect(503);

  await refuseWrites(false);
  expect(await generate(quilter, request)).toMatchObject({ id: pattern.id, status: 'ready' });
  await server.guest.get('/health').expect(200);
});

test('health fails while no file can be written', async () => {
  const cache = join(server.dataDir, 'cache');
  rmSync(cache, { recursive: true, force: true });
  writeFileSync(cache, 'in the way');
  expect((await server.guest.get('/health').expect(503)).body.code).toBe('storage_unavailable');
  rmSync(cache);
  await server.guest.get('/health').expect(200);
});

test('a pattern keeps its own copy of the design, through edits and deletion', async () => {
  const quilter = await server.customer();
  const { release } = await startHeld(server, quilter, await uploaded(quilter));
  const design = aDesign({ name: 'As paid for' });
  const { body: queued } = await quilter.post('/patterns').send(await uploaded(quilter, design));
  await save(quilter, { ...design, name: 'Edited' }, 1);
  await quilter.delete(`/designs/${design.id}?baseVersion=2`).expect(200);
  release();
  await patternOnce(quilter, queued.id);
  expect(String((await quilter.get(`/patterns/${queued.id}/pdf`)).body)).toBe('As paid for on letter');
});

test('own shapes and fabrics are submitted only with the word that they may be shared', async () => {
  const quilter = await server.customer();
  const own = aMotif('own-patch');
  for (const changes of [{ ownMotifs: [own], placements: placementsOf(own) }, onBackground(await aFabric())]) {
    const request = { ...(await uploaded(quilter, aDesign(changes))), submitToStore: true };
    const before = await gemsOf(quilter);
    await quilter
      .post('/patterns')
      .send(request)
      .expect(422, /right to share/);
    expect(await quote(quilter, {})).toMatchObject({ gemBalance: before, gemsHeld: 0 });
    expect((await generate(quilter, { ...request, hasRightToShare: true })).storeReview).toBe('pending');
  }
});

test('a design with unknown artwork is refused by name', async () => {
  const quilter = await server.customer();
  const request = await uploaded(quilter, aDesign({ placements: placementsOf(aMotif('unicorn')) }));
  expect((await quilter.post('/patterns').send(request).expect(422)).body.message).toContain('unicorn');
});

test('an account deleted during generation or just before a crash leaves no files', async () => {
  const leaver = await server.customer();
  const { release } = await startHeld(server, leaver, await uploaded(leaver));
  await leaver.delete('/account').expect(204);
  release();
  const folder = join(server.dataDir, 'patterns', leaver.user.id);
  // Stopping waits for the job to end.
  await server.stop();
  expect(existsSync(folder)).toBe(false);

  // As a crash between the deletion of its rows and that of its files would leave it.
  mkdirSync(folder, { recursive: true });
  await server.start();
  expect(existsSync(folder)).toBe(false);
});

test('an account deleted while its thumbnail is drawn leaves no files', async () => {
  const leaver = await server.customer();
  const thumbnail = leaver.get((await generate(leaver, await uploaded(leaver))).thumbnailUrl);
  const release = await server.renderer.holdPicture(() => void thumbnail.then());
  await leaver.delete('/account').expect(204);
  release();
  expect((await thumbnail).status).toBe(404);
  expect(existsSync(join(server.dataDir, 'patterns', leaver.user.id))).toBe(false);
});

test('a job cut off by a restart resumes', async () => {
  const quilter = await server.customer();
  const { pattern } = await startHeld(server, quilter, await uploaded(quilter));
  await server.restart();
  const again = server.withToken(quilter.token);
  expect((await patternOnce(again, pattern.id)).status).toBe('ready');
  expect(await gemsOf(again)).toBe(4);
});

test.each([
  ['cannot start', { workerOptions: ['-r', './no-such-module'] }, null],
  [
    'hangs',
    { workerOptions: ['-r', join(__dirname, 'support/hang.js')], settings: { PATTERN_TIMEOUT_SEC: '1' } },
    expect.stringContaining('took too long'),
  ],
])('a worker that %s fails its pattern at no cost, and the server stays up', async (_, options, failureMessage) => {
  await server.restart(options);
  const quilter = await server.customer('gems-1');
  expect(await generate(quilter, await uploaded(quilter))).toMatchObject({ status: 'failed', failureMessage });
  expect(await quote(quilter, {})).toMatchObject({ canGenerate: true, gemBalance: 1 });
});
