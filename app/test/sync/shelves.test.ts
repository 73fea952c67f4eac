import { aDesign } from '../../../server/test/support/journeys';
import { aFabric, onBackground, type TestFabric } from '../../../server/test/support/ownFabrics';
import { sessionState } from '../../src/data/session/sessionState';
import { OwnArtworkStore } from '../../src/data/shelves/OwnArtworkStore';
import { DownloadError, type FileService } from '../../src/domain/services';
import { Device } from './Device';
import { serverForSuite } from './server';

const server = serverForSuite();

/** A device that keeps its files' bytes, and really downloads. */
class PictureDevice extends Device {
  readonly stored = new Map<string, string>();
  override files = {
    writeBase64: async (name, base64) => void this.stored.set(name, base64),
    readBase64: async name => this.stored.get(name),
    exists: async name => this.stored.has(name),
    remove: async name => void this.stored.delete(name),
    uri: name => name,
    download: async ({ url, name, headers }) => {
      const reply = await fetch(url, { headers });
      if (!reply.ok) throw new DownloadError(reply.status);
      this.stored.set(name, Buffer.from(await reply.arrayBuffer()).toString('base64'));
    },
  } as FileService;

  get myFabrics() {
    const mine = this.shelves.ownedBy(this.session?.user.id ?? null);
    return mine.flatMap(({ listing }) => listing?.name ?? []).sort();
  }

  async syncAll() {
    await Promise.all([this.engine.syncNow(), this.shelfEngine.syncNow()]);
    for (const engine of [this.engine, this.shelfEngine]) expect(engine.status.getState().problems).toEqual({});
  }
}

let phone: PictureDevice, tablet: PictureDevice, fabric: TestFabric;
let session: Awaited<ReturnType<typeof server.signIn>>;

beforeEach(async () => {
  [phone, tablet] = [await new PictureDevice().launch(), await new PictureDevice().launch()];
  [session, fabric] = [await server.signIn(), await aFabric('Gingham')];
  await phone.pictures.add(fabric.jpeg);
  await phone.shelves.save(fabric.item);
  tablet.signIn(session);
});
afterEach(() => Promise.all([phone, tablet].flatMap(device => [device.shelves.flush(), device.designs.flush()])));

async function syncBoth() {
  if (!phone.session) phone.signIn(session);
  for (const device of [phone, tablet, tablet, phone]) await device.syncAll();
  return [phone.myFabrics, tablet.myFabrics];
}
const onBoth = (...names: string[]) => [names, names];

test("a guest's fabric lasts over a restart, joins the account, and reaches another device with its picture", async () => {
  await phone.restart();
  expect(await syncBoth()).toEqual(onBoth('Gingham'));
  sessionState.setState({ session });
  const own = new OwnArtworkStore(tablet.shelves, tablet.pictures);
  expect(own.state.getState()).toMatchObject({ myFabrics: [fabric.own], ownPictures: new Map() });
  await own.fetchPictures();
  expect([...own.state.getState().ownPictures.keys()]).toEqual([fabric.item.pictureId]);
  expect(tablet.stored).toEqual(phone.stored);

  const other = await server.signIn();
  phone.signIn(other);
  await phone.syncAll();
  expect(phone.myFabrics).toEqual([]);
  await server.as(other).get('/pictures').expect(200, { items: [] });
});

test('a design waits for its picture, and deleting the fabric from the shelf does not harm it', async () => {
  phone.signIn(session);
  phone.designs.create(aDesign(onBackground(fabric)));
  await phone.sync({ savePicture: 'requestLost' });
  expect([phone.cards, await server.designsOf(session)]).toEqual([['Heron Lake: pending'], []]);
  await syncBoth();
  tablet.shelves.remove(fabric.item.id);
  expect(await syncBoth()).toEqual(onBoth());
  await phone.shelves.flush();
  await phone.pictures.eraseUnused();
  expect([tablet.cards, phone.stored.size]).toEqual([['Heron Lake: synced'], 1]);
  await server.as(session).get(fabric.url).expect(200, fabric.jpeg);
});

test('a picture that is damaged on the device does not keep its design from syncing', async () => {
  for (const name of phone.stored.keys()) phone.stored.set(name, btoa('torn'));
  phone.designs.create(aDesign(onBackground(fabric)));
  await syncBoth();
  expect([tablet.cards, phone.pictures.has(fabric.item.pictureId)]).toEqual([['Heron Lake: synced'], false]);
});

test('changes on two devices are both kept, and a deletion gives way to a change that it had not seen', async () => {
  await syncBoth();
  await phone.shelves.save({ ...fabric.item, name: 'Picnic' });
  await tablet.shelves.save({ ...fabric.item, name: 'Apron' });
  expect(await syncBoth()).toEqual(onBoth('Apron (copy)', 'Picnic'));
  await phone.shelves.save({ ...fabric.item, name: 'Tablecloth' });
  tablet.shelves.remove(fabric.item.id);
  expect(await syncBoth()).toEqual(onBoth('Apron (copy)', 'Tablecloth'));
});

test('a server that goes back to a backup is sent the fabric and its picture again', async () => {
  const restore = await server.snapshot();
  await syncBoth();
  await restore();
  expect(await syncBoth()).toEqual(onBoth('Gingham'));
  await server.as(session).get(fabric.url).expect(200, fabric.jpeg);
});

test("a deleted account's fabrics and pictures leave the device", async () => {
  await syncBoth();
  await phone.shelves.forgetAccount(session.user.id);
  await phone.pictures.eraseUnused();
  expect([phone.stored.size, [...phone.rows.keys()].filter(key => !key.startsWith('accounts/'))]).toEqual([0, []]);
});
