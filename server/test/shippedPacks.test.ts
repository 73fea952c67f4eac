import { cpSync } from 'node:fs';
import { join } from 'node:path';
import type { Motif } from '@pressleaf/core';
import { bundledCatalog, catalogWith, shippedPacks } from '@pressleaf/library';
import { CatalogFiles } from '../src/modules/catalog/application/catalog-files';
import { MotifRow, PackRow } from '../src/modules/catalog/domain/catalog.entities';
import { openStorage } from '../src/storage';
import { aMotif, importFabrics, publishPack } from './support/artwork';
import { TestServer } from './support/testServer';

const [january, february] = shippedPacks();

let server: TestServer;
const setDate = (date: string) => server.clock.advance(Date.parse(date) - server.clock.now());
const motif = async (id: string) => (await server.guest.get(`/motifs/${id}`).expect(200)).body;
const piecesOnDisk = (id: string) => catalogWith(join(server.dataDir, 'catalog')).motif(id)?.pieces;

beforeEach(() => void (server = new TestServer()));
afterEach(() => server.discard());

describe('a staff pack named like a shipped one', () => {
  beforeEach(async () => {
    setDate('2027-01-08');
    await server.start();
  });

  test.each([january, february])('stands beside $title, and can be corrected', async ({ id, title, motifs }) => {
    expect(await publishPack(server, id, '2027-02-01', [aMotif('tractor'), aMotif('plow')])).toContain('Both stand');
    expect(await publishPack(server, id, '2027-02-01', [aMotif('tractor', 3)])).toMatch(/Withdrawn.*: plow\./);
    await server.restart();

    setDate('2027-02-02');
    expect(await server.admin('packs', 'list')).toContain(`${id}  ${title}: 12 motifs`);
    expect(await motif(motifs[0].id)).toMatchObject({ pieces: motifs[0].pieces, pack: { id, title } });
    expect(await motif('tractor')).toMatchObject({ widthIn: 6, pack: { id: `${id}_staff`, title: `Pack ${id}` } });
    expect(piecesOnDisk('plow')).toBeUndefined();
  });

  test('changes the shipped one if it holds only that pack’s motifs, and a restart does not undo it', async () => {
    await publishPack(server, february.id, '2027-01-20', february.motifs.slice(1));
    await server.restart();
    expect(await server.admin('packs', 'list')).toContain('2027-02  Pack 2027-02: 11 motifs, scheduled for 2027-01-20');
  });
});

test('a data folder that has the shipped packs keeps what staff did to them', async () => {
  cpSync(join(__dirname, 'fixtures/releases/1.1.0'), server.dataDir, { recursive: true });
  const { database } = await openStorage(server.dataDir);
  await database.write(tx => tx.delete(MotifRow, { id: february.motifs[0].id }));
  await database.close();
  await server.start();
  expect(await server.admin('packs', 'list')).toContain(`${february.title}: 11 motifs`);
});

describe('a data folder of release 1.0.0', () => {
  beforeEach(() => cpSync(join(__dirname, 'fixtures/releases/1.0.0'), server.dataDir, { recursive: true }));

  /** That release stored a staff pack over a shipped namesake, and deleted its motifs if they were still to come. */
  async function publishAsThen(id: string, motifs: Motif[], { deletesShipped = false } = {}) {
    const { database, paths } = await openStorage(server.dataDir);
    await database.write(async tx => {
      await tx.upsert(PackRow, { id, title: 'Farm', releaseDate: '2027-01-01', artistCredit: '', license: '' }, ['id']);
      if (deletesShipped) await tx.delete(MotifRow, { packId: id });
      for (const own of motifs) {
        await tx.insert(MotifRow, { id: own.id, packId: id, changedAt: Date.parse('2027-01-08'), motif: own });
        await new CatalogFiles(paths).writeMotif(own);
      }
    });
    await database.close();
  }

  test('gains the scenery marks and new categories of its pack motifs, and lists them for phones again', async () => {
    setDate('2027-02-10');
    await server.start();
    const { motifs } = (await server.guest.get('/motifs?since=2027-02-09').expect(200)).body as { motifs: Motif[] };
    const listed = (wanted: string) => motifs.find(({ id }) => id === wanted);
    expect(listed('junco')?.pieces).toContainEqual(expect.objectContaining({ pieceId: 'branch', scenery: true }));
    expect(listed('husky')?.category).toBe('Dogs and cats');
  });

  test('gets back a deleted pack, whose motif takes another id where staff have used its own', async () => {
    const [{ id, pieces }] = february.motifs;
    await publishAsThen(february.id, [aMotif(id)], { deletesShipped: true });
    await server.start();

    const list = await server.admin('packs', 'list');
    expect(list).toContain('2027-02  Farm: 1 motif');
    expect(list).toContain('2027-02_pl  Hearts and Hearth: 12 motifs');
    expect([(await motif(id)).pieces, piecesOnDisk(id)]).toEqual([aMotif(id).pieces, aMotif(id).pieces]);
    expect([(await motif(`${id}_pl`)).pieces, piecesOnDisk(`${id}_pl`)]).toEqual([pieces, pieces]);
    await server.restart();
    expect(await server.admin('packs', 'list')).toBe(list);
  });

  test('has merged packs parted, and devices are told', async () => {
    await publishAsThen(january.id, [aMotif('tractor')]);
    setDate('2028-06-01');
    await server.start();

    const { motifs } = (await server.guest.get('/motifs').query({ since: '2028-06-01' })).body;
    expect(motifs.filter(({ pack }) => pack.title === 'Winter Woods')).toHaveLength(12);
    expect(await publishPack(server, january.id, '2027-01-01', [aMotif('plow')])).toMatch(
      /stay until you retire them: tractor\.\n2027-01 {2}Pack 2027-01: 2 motifs/,
    );
  });

  test('takes a shipped motif’s newer tags, and keeps the fabrics and retirement that staff gave it', async () => {
    const [shipped] = january.motifs;
    const pieces = shipped.pieces.map(piece => ({ ...piece, defaultFabricId: 'navy' }));
    await publishAsThen(january.id, [{ ...shipped, tags: [], pieces, retired: true }], { deletesShipped: true });
    await server.start();
    expect(await motif(shipped.id)).toMatchObject({ tags: shipped.tags, pieces, retired: true });
  });

  test('has a supplier’s fabric filed by color when its swatch is imported again', async () => {
    expect(await importFabrics(server, 'SKU,Price\n007,12.50', { '007.png': 'teal' })).toContain(
      'filed under Multi -> filed under Teal, print measured',
    );
  });

  test('keeps its shipped packs when staff publish before the new server has started', async () => {
    expect(await publishPack(server, february.id, '2028-06-01', [aMotif('tractor')])).toContain('Both stand');
  });

  test('keeps a staff motif whose id the app bundles, with its own picture', async () => {
    const { id } = bundledCatalog().motifs[0];
    await publishAsThen('farm', [aMotif(id)]);
    await server.start();

    const recolored = aMotif(id, 2, 'navy');
    await publishPack(server, 'farm', '2027-01-01', [recolored]);
    const { pieces, thumbnailUrl } = await motif(id);
    expect([pieces, piecesOnDisk(id)]).toEqual([recolored.pieces, recolored.pieces]);
    const picture = jest.spyOn(server.renderer, 'picture');
    await server.guest.get(thumbnailUrl).expect(200);
    expect(picture.mock.calls[0][0]).toMatchObject({ motif: { pieces } });
  });
});
