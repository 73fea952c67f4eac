import { aFabric, aMotif, BUNDLED_PICTURE, designWith } from './artwork';
import { catalogOf, Device } from './Device';
import { Publisher } from './Publisher';

const supplied = (version: number) => aFabric('acme-001', { swatchUrl: `/fabrics/acme-001/swatch?v=${version}` });

let publisher: Publisher;
let device: Device;

beforeEach(async () => {
  publisher = await new Publisher().start();
  device = new Device(publisher.url);
});
afterEach(() => {
  publisher.stop();
});

describe('fabric changes', () => {
  it('bring a new price and a discontinuation, and keep the bundled tile', async () => {
    publisher.publishFabric(aFabric('red', { pricePerYardCents: 1499, discontinued: true }));
    await device.launch();
    const catalog = catalogOf(await device.launchOffline());
    expect(catalog.fabrics).toMatchObject([{ id: 'red', pricePerYardCents: 1499, discontinued: true }]);
    expect(catalog.fabricTile('red')).toBe(BUNDLED_PICTURE);
    expect(device.files.size).toBe(0);
  });

  it('list a new fabric only once its tile has arrived', async () => {
    publisher.publishFabric(supplied(1));
    publisher.drops = path => path.endsWith('swatch');
    expect(catalogOf(await device.launch()).fabric('acme-001')).toBeUndefined();
    publisher.drops = () => false;
    expect(device.has(catalogOf(await device.launch()).fabricTile('acme-001'))).toBe(true);
  });

  it('replace a tile under a new name, and remove the old one', async () => {
    publisher.publishFabric(supplied(1));
    const oldTile = catalogOf(await device.launch()).fabricTile('acme-001');
    publisher.publishFabric(supplied(2));
    const newTile = catalogOf(await device.launch()).fabricTile('acme-001');
    expect([device.has(oldTile), device.has(newTile)]).toEqual([false, true]);
  });

  it('fetch the tile of a fabric that only a newer release bundles', async () => {
    publisher.publishFabric(aFabric('teal'));
    expect(device.has(catalogOf(await device.launch()).fabricTile('teal'))).toBe(true);
  });
});

describe('artwork that a design names and the device lacks', () => {
  const owl = aMotif('owl');
  const design = designWith([aMotif('heron'), owl], 'acme-001');
  beforeEach(() => {
    publisher.publishMotif(owl);
    publisher.publishFabric(supplied(1));
  });

  it('is fetched once, and kept for offline', async () => {
    await (await device.launchOffline()).ensureArtwork(design);
    publisher.requests = [];
    const store = await device.launchOffline();
    await store.ensureArtwork(design);
    expect(catalogOf(store).motif('owl')).toEqual(owl);
    expect(device.has(catalogOf(store).fabricTile('acme-001'))).toBe(true);
    expect(publisher.requests).toEqual([]);
  });

  it('stays missing offline without an error, then arrives with the next check', async () => {
    publisher.drops = () => true;
    const store = await device.launchOffline();
    const before = catalogOf(store);
    await store.ensureArtwork(design);
    expect(catalogOf(store)).toBe(before);
    expect(device.services.crashReports.report).not.toHaveBeenCalled();

    publisher.drops = () => false;
    await store.checkForAdditions();
    expect(catalogOf(store).motif('owl')).toEqual(owl);
    expect(catalogOf(store).fabric('acme-001')).toBeDefined();
  });

  it('is fetched again if its stored copy is damaged', async () => {
    await device.launch();
    device.rows.set('catalog/geometry/owl', '{"id":"owl"');
    expect(await (await device.launchOffline()).loadMotif('owl')).toEqual(owl);
  });

  it('is not asked for again once the server says that it has none', async () => {
    const store = await device.launch();
    await store.ensureArtwork(designWith([aMotif('constructor'), owl]));
    expect(catalogOf(store).motif('constructor')).toBeUndefined();
    expect(catalogOf(store).motif('owl')).toEqual(owl);
    publisher.requests = [];
    await store.checkForAdditions();
    expect(publisher.requests).toEqual(['/motifs']);
  });
});
