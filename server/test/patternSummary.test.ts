import { LimitError } from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';
import { readPdf } from '@pressleaf/pattern/test/readPdf';
import { PatternRenderer } from '../src/modules/patterns/domain/pattern-renderer';
import { importFabrics } from './support/artwork';
import { aDesign, gemsOf, generate, itemsAt, placementsOf, save, uploaded, whenDone } from './support/journeys';
import { onBackground, shelveFabric } from './support/ownFabrics';
import { RUN_TYPESCRIPT, useTestServer, type Quilter } from './support/testServer';

const server = useTestServer({ workerOptions: RUN_TYPESCRIPT });
afterEach(() => jest.restoreAllMocks());

const foxes = (count: number, changes = {}) =>
  aDesign({
    placements: Array.from({ length: count }, () => placementsOf(bundledCatalog().motif('red-fox')))
      .flat()
      .map((placement, z) => ({ ...placement, x: 10, y: 10, scale: 1.6, z })),
    ...changes,
  });

async function savedBy(quilter: Quilter, design = foxes(1)) {
  const { designId, designVersion } = await uploaded(quilter, design);
  return { designId, designVersion };
}

const summaryOf = (asker: Pick<Quilter, 'get'>, query: object) =>
  whenDone(() => asker.get('/patterns/summary').query(query));

const pdfAt = async (quilter: Quilter, url: string) =>
  readPdf((await quilter.get(url).responseType('blob').expect(200)).body);

const spyOnFigures = () => jest.spyOn(server.app.get(PatternRenderer), 'figures');

test('a summary costs nothing, and is true to the PDF and the kit that then come, in each variant', async () => {
  const quilter = await server.customer('gems-1');
  const quilt = await savedBy(quilter);
  const variants = [{}, { paper: 'a4', wholeShapes: true }];
  const summaries = await Promise.all(variants.map(variant => summaryOf(quilter, { ...quilt, ...variant })));
  expect(await gemsOf(quilter)).toBe(1);
  expect(summaries[0]).not.toEqual(summaries[1]);
  for (const [index, summary] of summaries.entries()) {
    const pattern = await generate(quilter, { ...quilt, ...variants[index] });
    const { pages, text } = await pdfAt(quilter, pattern.pdfUrl);
    expect(pages).toHaveLength(summary.pageCount);
    expect(text).toContain(` ${summary.fusibleSheets} printable sheets`);
    const { lines, totalCents } = (await quilter.post('/kit-orders/quote').send({ patternId: pattern.id })).body;
    expect(summary).toMatchObject({
      difficulty: 'Easy',
      fabricCostCents: totalCents,
      fabrics: lines.map(({ fabric, buyYards, priceCents }) => ({
        name: fabric.name,
        buyYards,
        costCents: priceCents,
      })),
    });
  }
});

test('a summary is worked out once, and follows prices, discontinuations and edits', async () => {
  const quilter = await server.signIn();
  const design = aDesign({ backingFabricId: 'sand' });
  const quilt = await savedBy(quilter, design);
  const working = spyOnFigures();
  const backing = async (of = quilt) => (await summaryOf(quilter, of)).fabrics[1];
  const change = (column: string, value: string) =>
    importFabrics(server, `SKU,${column}\n${bundledCatalog().fabric('sand').sku},${value}`);

  await Promise.all([backing(), backing()]);
  await change('Price', '$20.00');
  expect(await backing()).toMatchObject({ buyYards: 0.75, costCents: 1500, discontinued: false });
  expect(working).toHaveBeenCalledTimes(1);
  await change('Discontinued', 'yes');
  expect(await backing()).toMatchObject({ discontinued: true });

  await save(quilter, { ...design, blockWidthIn: 30, blockHeightIn: 30 }, 1).expect(200);
  await quilter.get('/patterns/summary').query(quilt).expect(409);
  expect(await backing({ ...quilt, designVersion: 2 })).toMatchObject({ buyYards: 1, costCents: 2000 });
});

test('one of the quilter’s own fabrics is listed with its amount, and adds nothing to the cost', async () => {
  const quilter = await server.signIn();
  const design = aDesign(onBackground(await shelveFabric(quilter)));
  const { fabrics, fabricCostCents } = await summaryOf(quilter, await savedBy(quilter, design));
  expect(fabrics).toMatchObject([
    { name: 'Red gingham', buyYards: 0.875, costCents: null },
    { costCents: fabricCostCents },
  ]);
});

test('someone who asks for many summaries at once does not keep another waiting behind them all', async () => {
  const renderer = server.app.get(PatternRenderer);
  const job = { paper: 'letter', wholeShapes: false, document: JSON.stringify(aDesign()) } as const;
  const finished: string[] = [];
  const ask = (askerId: string) => renderer.figures(askerId, job).then(() => finished.push(askerId));
  // Starts both workers, so that neither is slower for being new.
  await Promise.all(['first', 'second'].map(askerId => renderer.figures(askerId, job)));
  const many = Array.from({ length: 10 }, () => ask('greedy'));
  await expect(ask('greedy')).rejects.toThrow('still working on your earlier requests');
  await Promise.all([...many, ask('other')]);
  expect(finished.at(-1)).toBe('greedy');
});

test('a guest gets the summary of a gallery quilt, and nobody that of another’s design', async () => {
  const [smallest] = (await itemsAt(server.guest, '/gallery')).sort((a, b) => a.pieceCount - b.pieceCount);
  expect((await summaryOf(server.guest, { galleryId: smallest.id })).fabricCostCents).toBeGreaterThan(0);
  const quilt = await savedBy(await server.signIn());
  await server.guest.get('/patterns/summary').query(quilt).expect(401);
  await (await server.signIn()).get('/patterns/summary').query(quilt).expect(404);
  await server.guest.get('/patterns/summary').expect(422);
});

test('a design that is too intricate is refused with its reason, and asking anyway spends no gem', async () => {
  const quilter = await server.customer('gems-1');
  const quilt = await savedBy(quilter, foxes(Math.floor(4000 / foxes(1).placements.length)));
  const summary = await summaryOf(quilter, quilt);
  expect(summary).toEqual({ status: 'refused', reason: expect.stringContaining('on top of one another') });
  expect(await generate(quilter, quilt)).toMatchObject({ status: 'failed', failureMessage: summary.reason });
  expect(await gemsOf(quilter)).toBe(1);
});

test('a slow summary holds up no pattern, and one that runs out of time is no refusal', async () => {
  const quilter = await server.customer('gems-1');
  const quilt = await savedBy(quilter, aDesign());
  let giveUp: (error: Error) => void;
  spyOnFigures().mockReturnValueOnce(new Promise((_, reject) => (giveUp = reject)));
  await quilter.get('/patterns/summary').query(quilt).expect(200, { status: 'working' });
  expect((await generate(quilter, quilt)).status).toBe('ready');
  giveUp(new LimitError('Too slow'));
  await quilter
    .get('/patterns/summary')
    .query(quilt)
    .expect(422, /not_made/);
  expect((await summaryOf(quilter, quilt)).status).toBe('ready');
});

test('mat files and the copy shop’s file are free, and of the quilt that was paid for though it has been edited', async () => {
  const quilter = await server.customer('gems-1');
  const design = foxes(1);
  const { id } = await generate(quilter, { ...(await savedBy(quilter, design)), wholeShapes: true });
  await save(quilter, { ...design, placements: [] }, 1).expect(200);
  const filesOf = async (extra: string) =>
    (await whenDone(() => quilter.post(`/patterns/${id}/extras`).send({ extra }))).files;

  const [key, zip] = await filesOf('mat-12x24');
  expect((await pdfAt(quilter, key.url)).text).toMatch(
    new RegExp(`12×24.*of the ${design.placements.length} appliqué pieces.*whole shapes`),
  );
  await quilter.get(zip.url).expect('Content-Type', 'application/zip').expect('Content-Length', String(zip.bytes));
  const [copyShop] = await filesOf('copy-shop');
  expect((await pdfAt(quilter, copyShop.url)).text).toMatch(/Tracing guide.*Fusing guide/);
});
