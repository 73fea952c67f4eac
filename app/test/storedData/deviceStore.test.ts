import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readDesign, NO_SELECTION, pictureIdsIn, travelTo } from '@pressleaf/core';
import { readOwner } from '../../src/data/account/owner';
import { loadPickerChoices, pickerChoices } from '../../src/data/account/pickerChoices';
import { claimKeptReceipts } from '../../src/data/account/receipts';
import { api } from '../../src/data/api/client';
import { CatalogStore } from '../../src/data/catalog/CatalogStore';
import { rememberedMat, shelvedExtra } from '../../src/data/patterns/extras';
import { shelvedPatterns } from '../../src/data/patterns/shelf';
import { restoreSession, sessionState } from '../../src/data/session/sessionState';
import { readLightWall } from '../../src/data/wall';
import { services } from '../../src/domain/services';
import { aBundle } from '../catalog/artwork';
import { memoryFiles, memoryStorage, provideTestServices } from '../support/services';
import { Device } from '../sync/Device';
import { serverForSuite } from '../sync/server';

const RELEASES = join(__dirname, 'releases');

// It also fails a test in which the app reports a row that it cannot read.
const server = serverForSuite();

describe.each(readdirSync(RELEASES))('the device store in %s opens whole', release => {
  const recorded = readFileSync(join(RELEASES, release), 'utf8');
  const isFirstRelease = release === '1.0.0.json';

  async function launch({ signedIn = true, text = recorded, token = 'long-expired' } = {}) {
    const fixture = JSON.parse(text);
    const device = new Device();
    const rows = Object.entries<string>({ ...fixture.rows, ...(signedIn && fixture.sessionRows) });
    for (const [key, value] of rows) device.rows.set(key, value);
    const files = memoryFiles(new Set(fixture.files));
    const { sessionStore } = provideTestServices({ ...services(), storage: memoryStorage(device.rows), files });
    await (signedIn ? sessionStore.write(token) : sessionStore.clear());
    await restoreSession();
    device.session = sessionState.getState().session;
    return device.launch();
  }

  /** The same device, with a new account on the test's server in place of the recorded one. */
  async function launchOnServer() {
    const { id: recordedId } = (await launch()).session.user;
    const account = await server.signIn();
    const text = recorded.replaceAll(recordedId, account.user.id);
    return { account, device: await launch({ text, token: account.token }) };
  }

  /** The design now, at the start of its undo history, and at the end. */
  async function travel(device: Device, name: string) {
    const { id } = device.shown.find(summary => summary.name === name);
    const { design, history, recovered } = await device.designs.open(id);
    expect(recovered).toBe(false);
    expect(design).toMatchObject({ ...JSON.parse(JSON.parse(recorded).rows[`designs/${id}/content`]), format: 2 });
    const start = travelTo({ design, history, selection: NO_SELECTION }, 0);
    expect(travelTo(start, history.position).design).toEqual(design);
    return { design, first: start.design, last: readDesign(travelTo(start, history.steps.length).design) };
  }

  test('a guest’s design, with its drawn shape, undo and redo', async () => {
    const device = await launch({ signedIn: false });
    expect(device.cards).toEqual(['Zoë’s Pebble 🪨: local']);
    const { design, first, last } = await travel(device, 'Zoë’s Pebble 🪨');
    expect(design).toMatchObject({ blockWidthIn: 20.5, placements: [{ motifId: design.ownMotifs[0].id }] });
    expect(first).toMatchObject({ placements: [], ownMotifs: [] });
    expect(last.placements.at(-1)?.motifId).toBe('cardinal');
  });

  test('the session, and the account’s designs with their histories and pictures', async () => {
    const device = await launch();
    expect(device.session?.user.email).toBe('recorded@example.com');
    expect(device.session.user).toMatchObject(await readOwner(services().storage, device.session.user.id));
    expect(device.cards).toEqual([
      'Pending Border: pending',
      ...(isFirstRelease ? [] : ['Sampler: synced']),
      'Synced Vixen: synced',
      'Zoë’s Pebble 🪨: pending',
    ]);
    expect(await travel(device, 'Pending Border')).toMatchObject({
      first: { borders: [] },
      last: { borders: [{}, {}] },
    });
    expect((await travel(device, 'Synced Vixen')).first.placements).toEqual([]);
    const { thumbnailPath } = device.shown.find(({ syncState }) => syncState === 'synced');
    expect(await services().files.exists(thumbnailPath)).toBe(true);
  });

  test('the unanswered save, the edit after it and the deletion are all sent', async () => {
    const { device, account } = await launchOnServer();
    const { id } = device.shown.find(({ name }) => name === 'Pending Border');
    await device.sync();
    expect(device.calls.filter(call => call.method === 'save' && call.designId === id)).toHaveLength(2);
    expect(device.calls.filter(call => call.method === 'remove')).toHaveLength(1);
    expect(new Set(await server.designsOf(account))).toEqual(
      new Set(device.shown.map(card => device.onScreen(card.id))),
    );
  });

  test('the patterns list, and a receipt that waits', async () => {
    await launch();
    expect(await shelvedPatterns.queryFn()).toMatchObject([{ name: 'Synced Vixen', status: 'ready' }]);
    const post = jest.spyOn(api, 'post');
    await claimKeptReceipts().catch(error => expect(error.code).toBe('signed_out'));
    expect(post.mock.calls).toEqual([['/entitlements', expect.anything(), { receipt: expect.stringMatching(/^ey/) }]]);
    post.mockRestore();
  });

  test('stars, recent picks and added artwork', async () => {
    await loadPickerChoices((await launch()).session.user.id);
    const { starredMotifIds, recentMotifIds, recentFabricIds } = pickerChoices.getState();
    expect([recentMotifIds, recentFabricIds.length]).toEqual(
      isFirstRelease ? [['cardinal', ...starredMotifIds], 1] : [['cardinal', 'simple-tulip', ...starredMotifIds], 3],
    );
    const catalog = new CatalogStore(aBundle());
    await catalog.hydrate();
    expect(await catalog.loadMotif(starredMotifIds[0])).toMatchObject({ title: 'Tundra Vixen' });
    expect(catalog.state.getState().motifs.map(({ title }) => title)).toContain('Tundra Vixen');
    expect(catalog.state.getState().fabric('navy')).toMatchObject({ discontinued: true });
  });

  // The kinds of row below came with release 1.1.0.
  if (isFirstRelease) return;

  test('a design with all of format 2, and the steps that undo it', async () => {
    const { design, first } = await travel(await launch(), 'Sampler');
    const roof = design.placements[0];
    expect(design).toMatchObject({
      bindingFabricId: 'teal',
      ownFabrics: [{ id: design.backgroundFabricId, name: 'Ivory' }],
      pinnedFabricIds: [design.backgroundFabricId],
      pinnedObjectIds: [roof.objectId],
      names: [{ id: roof.objectId, name: 'Roof' }],
      groups: [{ kind: 'wreath' }, { kind: 'word', text: 'Home', alphabetId: 'script' }],
      ownMotifs: [{ id: roof.motifId, original: { pathData: expect.stringMatching(/^M/) } }, { title: '“Home”' }],
    });
    expect(design.placements.find(({ motifId }) => motifId === 'simple-tulip').stretch).not.toBeCloseTo(1);
    expect(first).toMatchObject({
      bindingFabricId: null,
      ownFabrics: [],
      pinnedFabricIds: [],
      pinnedObjectIds: [],
      names: [],
      groups: [],
      ownMotifs: [],
      placements: [],
    });
  });

  test('both shelves, and the picture that a fabric shares with a design', async () => {
    const device = await launch();
    const summaries = device.shelves.ownedBy(device.session.user.id).sort((a, b) => a.name.localeCompare(b.name));
    expect(summaries.map(({ syncState }) => syncState)).toEqual(['synced', 'synced', 'pending']);
    const [pictureId] = pictureIdsIn((await travel(device, 'Sampler')).design);
    expect(await Promise.all(summaries.map(({ id }) => device.shelves.read(id)))).toMatchObject([
      { kind: 'fabric', name: 'Ivory', pictureId },
      { kind: 'motif', name: 'Short tulip' },
      { kind: 'motif', name: 'Unsent tulip' },
    ]);
    expect(device.pictures.has(pictureId)).toBe(true);
    expect(await services().files.exists(device.pictures.uri(pictureId))).toBe(true);
  });

  test('a shelf item’s unanswered save is sent', async () => {
    const { device, account } = await launchOnServer();
    const unanswered = () => [...device.rows.keys()].filter(key => key.includes('/shelfOutbox/'));
    const { id } = device.shelves.ownedBy(account.user.id).find(({ name }) => name === 'Unsent tulip');
    expect(unanswered()).toEqual([expect.stringContaining(id)]);
    await device.shelfEngine.syncNow();
    expect([unanswered(), device.shelves.summary(id).syncState]).toEqual([[], 'synced']);
    await server
      .as(account)
      .get(`/shelf-items/${id}`)
      .expect(200, /Unsent tulip/);
  });

  test('a design in Recently deleted can be restored', async () => {
    const device = await launch();
    expect(device.recentlyDeleted).toMatchObject([{ name: 'Deleted' }]);
    device.designs.restore(device.recentlyDeleted[0].id);
    expect((await travel(device, 'Deleted')).design.blockWidthIn).toBe(20);
  });

  test('the traced photo, the light wall, and the chosen mat with its files', async () => {
    const { tracePhoto } = (await launch()).shown.find(({ name }) => name === 'Sampler');
    expect(await services().files.exists(tracePhoto.file)).toBe(true);
    expect([await readLightWall(), await rememberedMat.queryFn()]).toEqual([true, '12x24']);
    const [pattern] = await shelvedPatterns.queryFn();
    expect(await shelvedExtra(pattern.id, 'mat-12x24').queryFn()).toMatch(/mat-12x24\.pdf$/);
  });
});
