// A device and a server, both recorded from release 1.0.0 in the middle of syncing, are upgraded together.
// Each design is named after the state that it was left in. All began 30 in wide.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { NO_SELECTION, readDesign, travelTo } from '@pressleaf/core';
import { loadPickerChoices, pickerChoices } from '../../src/data/account/pickerChoices';
import { memoryStorage } from '../support/services';
import { Device } from '../sync/Device';
import { serverForSuite } from '../sync/server';

const FIXTURE = join(__dirname, 'upgrades/1.0.0');
const { token, rows } = JSON.parse(readFileSync(join(FIXTURE, 'device.json'), 'utf8'));
const session = { token, user: JSON.parse(rows['session/user']) };

const phone = new Device();
const server = serverForSuite({ storage: memoryStorage(phone.rows) });

const idOf = (name: string) => phone.designs.ownedBy(session.user.id).find(summary => summary.name === name).id;
const onServer = async (name: string) => (await server.as(session).get(`/designs/${idOf(name)}`)).body;
const savesOf = (name: string) => phone.calls.filter(call => call.method === 'save' && call.designId === idOf(name));

beforeAll(async () => {
  await server.startOn(join(FIXTURE, 'server'));
  for (const [key, value] of Object.entries<string>(rows)) phone.rows.set(key, value);
  phone.session = session;
  await phone.launch();
  await phone.sync();
  await phone.designs.flush();
});

test.each([
  { name: 'Fifty Steps', saves: 0, version: 7, blockWidthIn: 40 },
  { name: 'Behind', saves: 0, version: 3, blockWidthIn: 32 },
  { name: 'Pending', saves: 1, version: 2, blockWidthIn: 32 },
  { name: 'Reply Lost', saves: 2, version: 3, blockWidthIn: 32 },
  { name: 'Request Lost', saves: 2, version: 3, blockWidthIn: 32 },
])('$name is synced at version $version after $saves saves', async ({ name, saves, version, blockWidthIn }) => {
  expect(savesOf(name)).toHaveLength(saves);
  expect(phone.designs.summary(idOf(name))).toMatchObject({ syncState: 'synced', version });
  const stored = await onServer(name);
  expect(stored).toMatchObject({ version, design: { blockWidthIn } });
  expect(await phone.designs.read(idOf(name))).toEqual(stored.design);
});

test('each of 50 undo steps, of every kind of edit, gives the design that it gave in 1.0.0', async () => {
  const states = JSON.parse(gunzipSync(readFileSync(join(FIXTURE, 'undoStates.json.gz'))).toString()).map(readDesign);
  let timeline = travelTo({ ...(await phone.designs.open(idOf('Fifty Steps'))), selection: NO_SELECTION }, 50);
  expect([timeline.history.steps.length, states.length]).toEqual([50, 51]);
  for (const position of [...[...states.keys()].reverse(), ...states.keys()]) {
    timeline = travelTo(timeline, position);
    expect(timeline.design).toEqual(states[position]);
  }
});

test('the one conflict is still asked about, and can be settled', async () => {
  const id = idOf('Conflict');
  expect([Object.keys(phone.status.otherCopies), phone.status.problems]).toEqual([[id], {}]);
  await phone.engine.resolve(phone.status.otherCopies[id], 'both');
  await phone.sync();
  expect((await onServer('Conflict')).design.blockWidthIn).toBe(32);
  expect((await onServer('Conflict (copy)')).design.blockWidthIn).toBe(30);
});

test('deletions go both ways', async () => {
  expect((await server.designsOf(session)).filter(({ name }) => name.startsWith('Deleted'))).toEqual([]);
  // Release 1.0.0 had already erased the one that was deleted here.
  expect(phone.recentlyDeleted.map(({ name }) => name)).toEqual(['Deleted There']);
});

test('the stars go to the account that is signed in, and to no other', async () => {
  const starsOf = (userId: string) => loadPickerChoices(userId).then(() => pickerChoices.getState().starredMotifIds);
  const stars = ['great-blue-heron', 'cardinal'];
  expect([await starsOf(session.user.id), await starsOf('next'), await starsOf(session.user.id)]).toEqual([
    stars,
    [],
    stars,
  ]);
});
