import { randomUUID } from 'node:crypto';
import { LimitError } from '@pressleaf/core';
import { DAY_MS } from '../src/shared/time';
import { aMotif } from './support/artwork';
import {
  aDesign,
  gemsOf,
  generate,
  itemsAt,
  patternOnce,
  placementsOf,
  quote,
  save,
  startHeld,
  uploaded,
} from './support/journeys';
import { useTestServer } from './support/testServer';

const server = useTestServer();

test('without a gem or a pass no pattern is created', async () => {
  const quilter = await server.signIn();
  const request = await uploaded(quilter);
  expect(await quote(quilter, request)).toEqual({ cost: 'gem', canGenerate: false, gemBalance: 0, gemsHeld: 0 });
  expect((await quilter.post('/patterns').send(request).expect(402)).body.code).toBe('no_gems');
  expect(await itemsAt(quilter, '/patterns')).toEqual([]);
});

test('a pattern in flight shows its progress and holds the gem, which is debited when it is ready', async () => {
  const quilter = await server.customer('gems-1');
  const { release, pattern } = await startHeld(server, quilter, await uploaded(quilter));
  expect(pattern).toMatchObject({ status: 'generating', progress: 0.5, pdfUrl: null });
  expect(await quote(quilter, {})).toEqual({ cost: 'gem', canGenerate: false, gemBalance: 1, gemsHeld: 1 });
  await quilter.get(`/patterns/${pattern.id}/pdf`).expect(404);
  release();
  expect(await patternOnce(quilter, pattern.id)).toMatchObject({ status: 'ready', progress: 1 });
  expect(await gemsOf(quilter)).toBe(0);
});

test('fifty different designs generated at once on one gem give one pattern and a balance of 0', async () => {
  const quilter = await server.customer('gems-1');
  const requests = await Promise.all(
    Array.from({ length: 50 }, (_, index) => uploaded(quilter, aDesign({ blockWidthIn: 10 + index }))),
  );
  const replies = await Promise.all(requests.map(request => quilter.post('/patterns').send(request)));
  expect(replies.map(reply => reply.status).sort()).toEqual([201, ...Array(49).fill(402)]);
  const patterns = await itemsAt(quilter, '/patterns');
  expect(patterns).toHaveLength(1);
  expect((await patternOnce(quilter, patterns[0].id)).status).toBe('ready');
  expect(await gemsOf(quilter)).toBe(0);
});

test('a double tap makes one pattern, and both papers at once cost one gem', async () => {
  const quilter = await server.customer('gems-1');
  const request = await uploaded(quilter);
  const { release, pattern } = await startHeld(server, quilter, request);
  expect((await quilter.post('/patterns').send(request)).body.id).toBe(pattern.id);
  const { body: onA4 } = await quilter.post('/patterns').send({ ...request, paper: 'a4' });
  release();
  expect(await patternOnce(quilter, onA4.id)).toMatchObject({ status: 'ready', paper: 'a4' });
  expect(await itemsAt(quilter, '/patterns')).toHaveLength(2);
  expect(await gemsOf(quilter)).toBe(0);
});

test('the other paper and whole shapes are free after the design is deleted, and keep the choice not named', async () => {
  const quilter = await server.customer('gems-1');
  const first = await generate(quilter, { ...(await uploaded(quilter)), paper: 'a4' });
  expect(first).toMatchObject({ wholeShapes: false, isOutdated: false });
  await quilter.delete(`/designs/${first.designId}?baseVersion=1`).expect(200);
  const whole = await generate(quilter, { patternId: first.id, wholeShapes: true, expectedCost: 'owned' });
  expect(whole).toMatchObject({ status: 'ready', paper: 'a4', wholeShapes: true });
  expect(await generate(quilter, { patternId: whole.id, paper: 'letter' })).toMatchObject({
    paper: 'letter',
    wholeShapes: true,
  });
  expect((await generate(quilter, { patternId: whole.id, wholeShapes: false })).id).toBe(first.id);
});

test('a failed pattern costs nothing and submits nothing, and a retry works', async () => {
  const quilter = await server.customer('gems-1');
  const request = { ...(await uploaded(quilter)), submitToStore: true };
  server.renderer.nextFailure = new Error('A fault with details for the log only');
  expect(await generate(quilter, request)).toMatchObject({
    status: 'failed',
    storeReview: 'none',
    failureMessage: null,
  });
  server.renderer.nextFailure = new LimitError('Too many pages');
  expect(await generate(quilter, request)).toMatchObject({ status: 'failed', failureMessage: 'Too many pages' });
  expect(await gemsOf(quilter)).toBe(1);
  expect(await generate(quilter, request)).toMatchObject({ status: 'ready', storeReview: 'pending' });
  expect(await gemsOf(quilter)).toBe(0);
});

test("the same version is free again, on the account's paper too, and a new version is not", async () => {
  const quilter = await server.customer('gems-1');
  const design = aDesign();
  const { paper, ...request } = await uploaded(quilter, design);
  await generate(quilter, request);
  expect(await quote(quilter, request)).toMatchObject({ cost: 'owned', canGenerate: true });
  await quilter.patch('/account').send({ paper: 'a4' });
  expect(await generate(quilter, request)).toMatchObject({ status: 'ready', paper: 'a4' });

  await save(quilter, { ...design, blockWidthIn: 30 }, 1);
  await quilter.post('/patterns').send(request).expect(409);
  expect((await quilter.post('/patterns').send({ ...request, designVersion: 2 })).status).toBe(402);
});

test('an edit that was saved and then undone costs no second gem', async () => {
  const quilter = await server.customer();
  const design = aDesign();
  const request = await uploaded(quilter, design);
  const { id } = await generate(quilter, request);
  await save(quilter, { ...design, blockWidthIn: 30 }, 1);
  await save(quilter, design, 2);
  const undone = { ...request, designVersion: 3 };
  expect((await quote(quilter, undone)).cost).toBe('owned');
  expect((await generate(quilter, undone)).id).toBe(id);
  expect((await generate(quilter, { ...undone, paper: 'a4' })).status).toBe('ready');
  expect(await gemsOf(quilter)).toBe(4);
  expect((await quote(await server.signIn(), undone)).cost).toBe('gem');
});

test('a rename or a lock costs no second gem, and the new name is printed', async () => {
  const quilter = await server.customer('gems-1');
  const own = aMotif('own-patch');
  const design = aDesign({ ownMotifs: [own], placements: placementsOf(own) });
  const request = await uploaded(quilter, design);
  const { id } = await generate(quilter, request);
  const placements = design.placements.map(each => ({ ...each, locked: true, groupId: randomUUID() }));
  await save(quilter, { ...design, placements }, 1).expect(200);
  expect((await generate(quilter, { ...request, designVersion: 2 })).id).toBe(id);

  await save(quilter, { ...design, name: 'Renamed' }, 2).expect(200);
  expect((await quote(quilter, { ...request, designVersion: 3 })).cost).toBe('owned');
  const renamed = await generate(quilter, { ...request, designVersion: 3, expectedCost: 'owned' });
  expect(String((await quilter.get(renamed.pdfUrl)).body)).toBe('Renamed on letter');
});

test('a gallery quilt and an unchanged copy of it cost one gem between them, in either order', async () => {
  const [item] = await itemsAt(server.guest, '/gallery');
  const { body: snapshot } = await server.guest.get(item.designSnapshotUrl);
  for (const copyFirst of [false, true]) {
    const quilter = await server.customer('gems-1');
    const copy = await uploaded(quilter, { ...snapshot, id: randomUUID(), name: 'Mine', sourceGalleryId: item.id });
    const [first, second] = copyFirst ? [copy, { galleryId: item.id }] : [{ galleryId: item.id }, copy];
    await generate(quilter, first);
    expect((await quote(quilter, second)).cost).toBe('owned');
    expect((await generate(quilter, second)).status).toBe('ready');
  }
});

test('a request that gives the cost that was shown is never charged more', async () => {
  const quilter = await server.customer('gems-1');
  const request = await uploaded(quilter);
  for (const expectedCost of ['pass', 'owned']) {
    expect((await quilter.post('/patterns').send({ ...request, expectedCost })).body.code).toBe('price_changed');
  }
  expect(await itemsAt(quilter, '/patterns')).toEqual([]);
  await server.buy(quilter, 'pass-30');
  await generate(quilter, { ...request, expectedCost: 'gem' });
  expect(await gemsOf(quilter)).toBe(1);
});

test('a pass that is active at the request covers the pattern', async () => {
  const quilter = await server.customer('pass-30');
  await server.buy(quilter, 'gems-1');
  expect((await quote(quilter, {})).cost).toBe('pass');
  const { release, pattern } = await startHeld(server, quilter, await uploaded(quilter));
  server.clock.advance(31 * DAY_MS);
  release();
  await patternOnce(quilter, pattern.id);
  expect(await quote(quilter, {})).toMatchObject({ cost: 'gem', gemBalance: 1 });
});
