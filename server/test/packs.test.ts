import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { motifChangesSchema } from '@pressleaf/core/api';
import { bundledCatalog, catalogWith, shippedPacks } from '@pressleaf/library';
import sharp from 'sharp';
import { DAY_MS } from '../src/shared/time';
import { aMotif, importFabrics, publishPack } from './support/artwork';
import { aDesign, generate, placementsOf, uploaded } from './support/journeys';
import { RUN_TYPESCRIPT, useTestServer } from './support/testServer';

const server = useTestServer({ workerOptions: RUN_TYPESCRIPT });
const TODAY = '2028-05-10';

/** What a device learns when it next asks. */
let since: string | undefined;
async function news() {
  const motifs = [];
  for (let hasMore = true; hasMore;) {
    const reply = motifChangesSchema.parse((await server.guest.get('/motifs').query({ since })).body);
    motifs.push(...reply.motifs);
    ({ since, hasMore } = reply);
  }
  return motifs;
}
const newIds = async () => (await news()).map(motif => motif.id).sort();
const bundledId = () => bundledCatalog().motifs[0].id;

test('a fresh server has the shipped packs, and a restart does not publish them again', async () => {
  const shipped = shippedPacks().flatMap(pack => pack.motifs.map(motif => motif.id));
  expect(shipped.length).toBeGreaterThan(0);
  expect(await newIds()).toEqual(shipped.sort());
  await server.restart();
  expect(await news()).toEqual([]);
});

test('two packs on one day and a pack published late each arrive once', async () => {
  await publishPack(server, 'morning', TODAY, [aMotif('lark-patch')]);
  const pack = { id: 'morning', title: 'Pack morning', releaseDate: TODAY };
  expect(await news()).toMatchObject([{ id: 'lark-patch', artistCredit: 'Test Studio', license: 'CC0', pack }]);
  await publishPack(server, 'evening', TODAY, [aMotif('owl-patch')]);
  expect(await newIds()).toEqual(['owl-patch']);
  await publishPack(server, 'late', '2028-04-01', [aMotif('snail-patch')]);
  expect(await news()).toMatchObject([{ id: 'snail-patch', addedAt: TODAY }]);

  server.clock.advance(DAY_MS);
  expect(await publishPack(server, 'late', '2028-04-01', [aMotif('snail-patch')])).toContain('nothing changed');
  expect(await news()).toEqual([]);
});

test('a long absence is caught up over several replies', async () => {
  const ids = Array.from({ length: 75 }, (_, index) => `many-${index}`);
  for (const start of [0, 35, 70]) {
    const motifs = ids.slice(start, start + 35).map(id => aMotif(id));
    await publishPack(server, `from-${start}`, TODAY, motifs);
  }
  expect((await server.guest.get('/motifs').query({ since })).body.hasMore).toBe(true);
  expect(await newIds()).toEqual(ids.sort());
});

test('a scheduled pack is invisible and can be corrected, then appears with no restart', async () => {
  await publishPack(server, 'june', '2028-06-01', [aMotif('june-patch'), aMotif('second-thoughts')]);
  const corrected = aMotif('june-patch', 3);
  expect(await publishPack(server, 'june', '2028-06-01', [corrected])).toContain('1 motif, scheduled for 2028-06-01');
  expect(await news()).toEqual([]);
  for (const path of ['', '/svg', '/thumbnail']) await server.guest.get(`/motifs/june-patch${path}`).expect(404);
  const quilter = await server.customer();
  const request = await uploaded(quilter, aDesign({ placements: placementsOf(corrected) }));
  await quilter.post('/patterns').send(request).expect(422);

  server.clock.advance(21 * DAY_MS);
  expect(await news()).toMatchObject([{ id: 'june-patch', widthIn: 6, addedAt: '2028-06-01' }]);
  expect(await server.admin('packs', 'list')).toContain('Pack june: 1 motif, released 2028-06-01');
});

test.each([
  ['changed geometry', () => aMotif('lark-patch', 3), 'its shapes cannot change'],
  ["another pack's id", () => aMotif('owl-patch'), 'pack evening has a motif with this id'],
  ['a bundled id', () => aMotif(bundledId()), 'the app already has'],
  ['an id like our own', () => aMotif('plow_pl'), 'for motifs that ship with Pressleaf'],
  ['an unknown fabric', () => aMotif('plaid-patch', 2, 'no-such-plaid'), 'no fabric "no-such-plaid"'],
  ['a piece too small to cut', () => aMotif('speck', 0.02), 'speck: "patch"'],
])('a pack with %s is refused whole', async (_, badMotif, message) => {
  await expect(publishPack(server, 'morning', TODAY, [aMotif('a-fine-one'), badMotif()])).rejects.toThrow(message);
  expect(await news()).toEqual([]);
});

test('a released pack cannot be moved into the future', async () => {
  await expect(publishPack(server, 'morning', '2030-01-01', [aMotif('lark-patch')])).rejects.toThrow('Keep that date');
});

test('retiring reaches devices, keeps the shapes, and outlasts publishing again', async () => {
  await server.admin('packs', 'retire', 'lark-patch');
  await server.admin('packs', 'retire', bundledId());
  await publishPack(server, 'morning', TODAY, [aMotif('lark-patch')]);
  expect(await news()).toMatchObject([
    { id: 'lark-patch', retired: true, pieces: aMotif('lark-patch').pieces },
    { id: bundledId(), retired: true, pack: null },
  ]);
});

test('running workers, and npm run pattern, know a motif and a fabric published a moment ago', async () => {
  const quilter = await server.customer();
  const small = { blockWidthIn: 10, blockHeightIn: 10 };
  await generate(quilter, await uploaded(quilter, aDesign(small)));

  await importFabrics(server, 'Manufacturer,SKU,Name,Price,Repeat\nMill,G1,Lawn,9,8', { 'G1.png': '#00c000' });
  const [fabric] = (await server.guest.get('/fabrics')).body.fabrics;
  await publishPack(server, 'fresh', TODAY, [aMotif('lawn-patch', 2, fabric.id)]);
  const [motif] = await news();
  const pattern = await generate(
    quilter,
    await uploaded(quilter, aDesign({ ...small, placements: placementsOf(motif) })),
  );
  const { body: pdf } = await quilter.get(pattern.pdfUrl).expect(200);
  expect([pdf.subarray(0, 5).toString(), pdf.length]).toEqual(['%PDF-', pattern.pdfBytes]);

  for (const url of [pattern.thumbnailUrl, motif.thumbnailUrl]) {
    const picture = sharp((await quilter.get(url).expect(200)).body).resize(21, 21);
    const [red, green, blue] = await picture.extract({ left: 10, top: 10, width: 1, height: 1 }).raw().toBuffer();
    expect(green - Math.max(red, blue)).toBeGreaterThan(150);
  }
  expect(catalogWith(join(server.dataDir, 'catalog')).motif('lawn-patch')?.pieces).toEqual(motif.pieces);
});

test('a replaced swatch gives each motif that shows it a new thumbnail', async () => {
  const before = (await server.guest.get('/motifs/lawn-patch')).body;
  await importFabrics(server, 'SKU,Name\nG1,Lawn', { 'G1.png': '#c00000' });
  const [motif, ...others] = await news();
  expect([motif.id, others]).toEqual(['lawn-patch', []]);
  expect(motif.thumbnailUrl).not.toBe(before.thumbnailUrl);
  const { dominant } = await sharp((await server.guest.get(motif.thumbnailUrl)).body).stats();
  expect(dominant.r - dominant.g).toBeGreaterThan(150);

  const poppy = bundledCatalog().motif('poppy');
  const { sku, name } = bundledCatalog().fabric(poppy.pieces[0].defaultFabricId);
  await importFabrics(server, `SKU,Name\n${sku},${name}`, { [`${sku}.png`]: '#0000c0' });
  expect(await news()).toContainEqual(expect.objectContaining({ id: 'poppy', repainted: true, pieces: poppy.pieces }));
});

test.each([
  ["Mother's Day", 'mother-s-day'],
  ['Noël 2028', 'no-l-2028'],
  ['Wildflowers of the high mountain meadows, part two', 'wildflowers-of-the-high-mountain-meadows'],
])('the folder "%s" reaches the pack that release 1.0.0 made of it', async (name, id) => {
  const [folder, motif] = [join(server.newFolder(), name), aMotif(`${id}-patch`)];
  await publishPack(server, id, TODAY, [motif]);
  mkdirSync(folder);
  writeFileSync(join(folder, `${motif.id}.json`), JSON.stringify(motif));
  const details = ['--title', `Pack ${id}`, '--date', TODAY, '--credit', 'Test Studio', '--license', 'CC0'];
  expect(await server.admin('packs', 'publish', folder, ...details)).toContain('nothing changed');
});
