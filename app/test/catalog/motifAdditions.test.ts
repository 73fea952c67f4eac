import { packShelves } from '../../src/data/catalog/shelves';
import { aBundle, aFabric, aMotif, BUNDLED_PICTURE } from './artwork';
import { catalogOf, Device, motifIdsOf } from './Device';
import { Publisher } from './Publisher';

const DAY_MS = 86_400_000;
const numbered = (count: number) => Array.from({ length: count }, (_, index) => `motif-${index}`);

let publisher: Publisher;
let device: Device;

beforeEach(async () => {
  publisher = await new Publisher().start();
  device = new Device(publisher.url);
});
afterEach(() => {
  publisher.stop();
  jest.restoreAllMocks();
});

describe('monthly motifs', () => {
  it('are kept with their thumbnails for a launch with no connection', async () => {
    publisher.publishPack('winter', ['owl']);
    await device.launch();
    publisher.drops = () => true;

    const store = await device.launch();
    expect(catalogOf(store).motifs).toMatchObject([
      { id: 'heron', isNew: false },
      { id: 'owl', isNew: true, pieceCount: 1, pack: { title: 'winter' } },
    ]);
    expect(device.has(catalogOf(store).motifThumbnail('owl'))).toBe(true);
    expect((await store.loadMotif('owl'))?.pieces).toEqual(aMotif('owl').pieces);
    expect(device.services.crashReports.report).not.toHaveBeenCalled();
  });

  it('cost one request and change nothing when there is nothing new', async () => {
    publisher.publishPack('winter', ['owl']);
    publisher.publishFabric(aFabric('red', { pricePerYardCents: 1500 }));
    await device.launch();
    const store = await device.launchOffline();
    const before = catalogOf(store);
    publisher.requests = [];

    await store.checkForAdditions();
    expect(publisher.requests).toEqual(['/motifs']);
    expect(catalogOf(store)).toBe(before);
  });

  it('leave all geometry unread until a motif is used', async () => {
    publisher.publishPack('winter', ['owl']);
    await device.launch();
    const bundle = aBundle();
    const store = await device.launch(bundle);
    expect(bundle.motifGeometry.get('heron')).not.toHaveBeenCalled();
    expect(catalogOf(store).motif('owl')).toBeUndefined();
    expect(await store.loadMotif('owl')).toBe(catalogOf(store).motif('owl'));
  });

  it('are new until the next month’s pack, and keep their shelf after', async () => {
    publisher.publishPack('january', ['owl']);
    publisher.now += 28 * DAY_MS;
    publisher.publishPack('february', ['dove']);
    expect(packShelves(catalogOf(await device.launch()).motifs)).toMatchObject([
      { title: 'february', motifs: [{ id: 'dove', isNew: true }] },
      { title: 'january', motifs: [{ id: 'owl', isNew: false }] },
    ]);
  });

  it('leave the picker when retired, like letters, and can still be drawn', async () => {
    publisher.publishPack('winter', ['owl', 'wren']);
    const store = await device.launch(aBundle([aMotif('heron'), aMotif('letter-65', { category: 'Letters' })]));
    for (const id of ['heron', 'owl']) publisher.publishMotif(aMotif(id, { retired: true }));

    await store.checkForAdditions();
    expect(motifIdsOf(store)).toEqual(['wren']);
    for (const id of ['heron', 'owl', 'letter-65']) expect(await store.loadMotif(id)).toMatchObject({ id });
  });
});

describe('a published motif', () => {
  const pack = { id: 'farm', title: 'Farm', releaseDate: '2027-01-01' };
  const tractor = aMotif('tractor');
  const withPiece = (changes: object) => ({ ...tractor, pieces: [{ ...tractor.pieces[0], ...changes }] });

  it('shows its new fabrics at once, under a new thumbnail', async () => {
    publisher.publishMotif(tractor, pack);
    const store = await device.launch();
    await store.loadMotif('tractor');
    const old = catalogOf(store).motifThumbnail('tractor');

    publisher.publishMotif(
      { ...withPiece({ defaultFabricId: 'green' }), thumbnailUrl: '/motifs/tractor/thumbnail?v=2' },
      pack,
    );
    await store.checkForAdditions();
    expect(catalogOf(store).motif('tractor')?.pieces).toMatchObject([{ defaultFabricId: 'green' }]);
    expect([device.has(old), device.has(catalogOf(store).motifThumbnail('tractor'))]).toEqual([false, true]);
  });

  it('leaves its bundled thumbnail once a swatch in it is replaced', async () => {
    publisher.publishMotif({ ...aMotif('heron'), repainted: true });
    await device.launch();
    expect(device.has(catalogOf(await device.launchOffline()).motifThumbnail('heron'))).toBe(true);
  });

  it('loses a stale thumbnail that release 1.0.0 stored', async () => {
    publisher.publishMotif(tractor, pack);
    const [summary] = aBundle([tractor]).motifSummaries;
    device.rows.set('catalog/motifs', JSON.stringify({ cursor: { since: '2030-01-01' }, rows: 1 }));
    device.rows.set('catalog/motifs/0', JSON.stringify([{ ...summary, pack }]));
    device.files.add('catalog/motifs/tractor.webp');
    const old = catalogOf(await device.launchOffline()).motifThumbnail('tractor');
    expect(device.has(old)).toBe(true);

    const fresh = catalogOf(await device.launch()).motifThumbnail('tractor');
    expect([device.has(old), device.has(fresh)]).toEqual([false, true]);
  });

  it('gains the scenery marks that release 1.0.0 did not store, even while a quilt has it open', async () => {
    const marked = withPiece({ scenery: true });
    publisher.publishMotif(marked, pack);
    const [summary] = aBundle([tractor]).motifSummaries;
    device.rows.set('catalog/motifs', JSON.stringify({ cursor: { since: '2030-01-01' }, rows: 1 }));
    device.rows.set('catalog/motifs/0', JSON.stringify([{ ...summary, pack }]));
    device.rows.set('catalog/geometry/tractor', JSON.stringify(tractor));
    const store = await device.launchOffline();
    expect((await store.loadMotif('tractor'))?.pieces).toEqual(tractor.pieces);

    await store.checkForAdditions();
    expect(catalogOf(store).motif('tractor')?.pieces).toEqual(marked.pieces);
  });

  it.each([
    ['before', aBundle()],
    ['after', aBundle([withPiece({ pathData: 'M-2 -2L2 -2L0 2Z' })])],
  ])('is never replaced by a bundled namesake, when it arrives %s the app update', async (_, firstBundle) => {
    publisher.publishMotif(tractor, pack);
    expect((await (await device.launch(firstBundle)).loadMotif('tractor'))?.pieces).toEqual(tractor.pieces);

    const catalog = catalogOf(await device.launchOffline(aBundle([withPiece({ pathData: 'M-2 -2L2 -2L0 2Z' })])));
    expect(catalog.motif('tractor')?.pieces).toEqual(tractor.pieces);
    expect(device.has(catalog.motifThumbnail('tractor'))).toBe(true);
  });
});

describe('nothing is missed or doubled', () => {
  it('by two packs on one day', async () => {
    publisher.publishPack('morning', ['owl']);
    const store = await device.launch();
    publisher.publishPack('afternoon', ['wren']);
    await store.checkForAdditions();
    expect(motifIdsOf(store)).toEqual(['heron', 'owl', 'wren']);
    expect(packShelves(catalogOf(store).motifs)).toMatchObject([{ isNew: true }, { isNew: true }]);
  });

  it('by a pack published late, which is new and stands first', async () => {
    publisher.publishPack('january', ['owl']);
    const store = await device.launch();
    publisher.now += 25 * DAY_MS;
    publisher.publishPack('november', ['turkey'], '2026-11-01');
    await store.checkForAdditions();
    expect(packShelves(catalogOf(store).motifs)).toMatchObject([
      { releaseDate: '2026-11-01', motifs: [{ id: 'turkey', isNew: true }] },
      { title: 'january' },
    ]);
  });

  it.each(['1999-01-01', '2040-01-01'])('by a device clock that says %s', async date => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(date));
    await device.launch();
    publisher.publishPack('winter', ['owl']);
    expect(catalogOf(await device.launch()).motifs).toMatchObject([{ id: 'heron' }, { id: 'owl', isNew: true }]);
  });

  it.each([0, 1, 9, 21, 22, 30])('by a connection lost after %i requests', async answered => {
    publisher.publishPack('winter', numbered(30));
    publisher.drops = () => publisher.requests.length > answered;
    const cutOff = catalogOf(await device.launch());
    expect(cutOff.motifs.length).toBeLessThan(31);
    expect(cutOff.motifs.slice(1).filter(({ id }) => !device.has(cutOff.motifThumbnail(id)))).toEqual([]);

    const lacking = 30 - device.files.size;
    publisher.drops = () => false;
    publisher.requests = [];
    expect(motifIdsOf(await device.launch()).sort()).toEqual(['heron', ...numbered(30)].sort());
    expect(publisher.requests.filter(path => path.endsWith('thumbnail'))).toHaveLength(lacking);
  });

  it('by one thumbnail that keeps failing, which holds up no other motif', async () => {
    publisher.publishPack('winter', numbered(30));
    publisher.drops = path => path === '/motifs/motif-3/thumbnail';
    const store = await device.launch();
    expect(motifIdsOf(store)).toHaveLength(30);
    publisher.drops = () => false;
    await store.checkForAdditions();
    expect(motifIdsOf(store)).toHaveLength(31);
  });

  it('by a device too full to store the pack', async () => {
    publisher.publishPack('winter', ['owl']);
    jest.spyOn(device.services.storage, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
    const store = await device.launch();
    expect(motifIdsOf(store)).toEqual(['heron']);
    await store.checkForAdditions();
    expect(motifIdsOf(await device.launchOffline())).toEqual(['heron', 'owl']);
  });

  it('by a stored list that can no longer be read', async () => {
    publisher.publishPack('winter', ['owl']);
    await device.launch();
    device.rows.set('catalog/motifs/0', '[{"id":');
    expect(motifIdsOf(await device.launchOffline())).toEqual(['heron']);
    expect(motifIdsOf(await device.launch())).toEqual(['heron', 'owl']);
  });

  it('by an app update that now bundles the motif', async () => {
    publisher.publishPack('winter', ['owl']);
    await device.launch();
    publisher.publishPack('spring', ['wren']);
    const owl = aMotif('owl');
    publisher.requests = [];

    const store = await device.launch(aBundle([aMotif('heron'), owl, aMotif('wren')]));
    expect(motifIdsOf(store)).toEqual(['heron', 'owl', 'wren']);
    expect(packShelves(catalogOf(store).motifs)).toHaveLength(2);
    expect(catalogOf(store).motif('owl')).toBe(owl);
    expect(catalogOf(store).motifThumbnail('wren')).toBe(BUNDLED_PICTURE);
    expect(publisher.requests).toEqual(['/motifs']);
  });

  it('by checks that overlap', async () => {
    publisher.publishPack('winter', ['owl']);
    const store = await device.launchOffline();
    const lateChecks: Promise<void>[] = [];
    publisher.drops = path => {
      if (path === '/motifs/owl/thumbnail') {
        publisher.publishPack('extra', ['wren']);
        lateChecks.push(store.checkForAdditions(), store.checkForAdditions());
      }
      return false;
    };
    await Promise.all([store.checkForAdditions(), store.checkForAdditions()]);
    await Promise.all(lateChecks);
    expect(motifIdsOf(store)).toEqual(['heron', 'owl', 'wren']);
    expect(publisher.requests).toEqual(['/motifs', '/motifs/owl/thumbnail', '/motifs', '/motifs/wren/thumbnail']);
  });

  it('by years of packs, which are spread over several stored rows', async () => {
    publisher.publishPack('archive', numbered(450));
    await device.launch();
    expect(motifIdsOf(await device.launchOffline())).toEqual(['heron', ...numbered(450)]);
    expect(device.rows.has('catalog/motifs/1')).toBe(true);
  });
});
