import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { PatternRenderer } from '../src/modules/patterns/domain/pattern-renderer';
import readings from './fixtures/releases/1.0.0/readings.json';
import { itemsAt, kitRequest, orderKit, patternOnce, save, whenDone } from './support/journeys';
import { RUN_TYPESCRIPT, TestServer, type Quilter } from './support/testServer';

const recorded = (path: string) => readings.find(reading => reading.path.startsWith(path)).reply;

const server = new TestServer({ workerOptions: RUN_TYPESCRIPT });
let owner: Quilter;
beforeAll(async () => {
  cpSync(join(__dirname, 'fixtures/releases/1.0.0'), server.dataDir, { recursive: true });
  await server.start();
  owner = await server.signIn(recorded('/account').email);
});
afterAll(() => server.discard());

test('the kit of a 1.0.0 pattern holds what it held then, and is worked out only once', async () => {
  const workingOut = jest.spyOn(server.app.get(PatternRenderer), 'firstReleaseMaterials');
  const [{ patternId, lines }] = recorded('/kit-orders').items;
  await Promise.all([1, 2].map(() => owner.post('/kit-orders/quote').send({ patternId }).expect(200)));
  const order = await orderKit(owner, kitRequest(patternId));
  expect(order.lines.map(line => line.fabricId)).toEqual(lines.map(line => line.fabricId));
  expect(order.lines.filter((line, index) => line.yards < lines[index].yards)).toEqual([]);
  expect(workingOut).toHaveBeenCalledTimes(1);
}, 60_000);

test('a design paid for under 1.0.0 stays paid after a rename', async () => {
  const { design, version } = recorded('/designs/');
  await save(owner, { ...design, name: 'Renamed' }, version).expect(200);
  const quote = await owner.get('/patterns/quote').query({ designId: design.id, designVersion: version + 1 });
  expect(quote.body.cost).toBe('owned');
});

test('a 1.0.0 pattern keeps its PDF, and its mat files come with a free pattern that matches them', async () => {
  const [{ id, paper, pdfBytes }] = recorded('/patterns').items;
  const { gemBalance } = (await owner.get('/account')).body;
  const { patternId, files } = await whenDone(() => owner.post(`/patterns/${id}/extras`).send({ extra: 'mat-12x12' }));
  expect(files).toHaveLength(2);
  expect(await patternOnce(owner, id)).toMatchObject({ pdfBytes, wholeShapes: true, isOutdated: true });
  expect(await patternOnce(owner, patternId)).toMatchObject({
    status: 'ready',
    paper,
    wholeShapes: true,
    isOutdated: false,
  });
  expect((await owner.get('/patterns/quote').query({ patternId: id })).body).toMatchObject({
    cost: 'owned',
    gemBalance,
  });
}, 60_000);

test('a large quilt is priced on a worker', async () => {
  const [largest] = (await itemsAt(owner, '/gallery')).sort((a, b) => b.pieceCount - a.pieceCount);
  expect((await owner.get('/patterns/quote').query({ galleryId: largest.id }).expect(200)).body.cost).toBe('pass');
}, 60_000);
