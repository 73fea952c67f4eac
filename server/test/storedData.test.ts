import { cpSync, readdirSync, readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { DESIGN_FORMAT, readDesign } from '@pressleaf/core';
import { UserRow } from '../src/modules/users/domain/user.entity';
import { ENTITIES, openStorage } from '../src/storage';
import { fillWithEverything, readingsOf, takeReadings, type Everything } from './support/everything';
import { aDesign, generate, itemsAt, save, uploaded } from './support/journeys';
import { TestServer, useTestServer } from './support/testServer';

const RELEASES = join(__dirname, 'fixtures/releases');

let restored: TestServer;
beforeEach(() => void (restored = new TestServer()));
afterEach(() => restored.discard());

describe.each(readdirSync(RELEASES))('the data of release %s', release => {
  const recorded = readFileSync(join(RELEASES, release, 'readings.json'), 'utf8');
  const { token, path, reply: saved } = JSON.parse(recorded).find(({ reply }) => reply.design);
  beforeEach(async () => {
    cpSync(join(RELEASES, release), restored.dataDir, { recursive: true });
    // A fixture was made in the test clock's first moments, and its motifs show only from then on.
    restored.clock.advance(60_000);
    await restored.start();
  });

  test('opens whole, with each design in today’s format', async () => {
    const readings = JSON.parse(recorded, (key, value) => (key === 'format' ? DESIGN_FORMAT : value));
    expect(await takeReadings(restored, readings)).toMatchObject(readings);
    const feedback = await restored.admin('feedback', 'list');
    expect(feedback).toContain('Piece 1');
    const file = join(restored.dataDir, 'reported.json');
    await restored.admin('feedback', 'design', /(\S+) +\(with a design/.exec(feedback)[1], file);
    expect(JSON.parse(readFileSync(file, 'utf8'))).toEqual(readDesign(saved.design));
  });

  test('Videos starts with the first quilt, and still ends with the one that staff added', async () => {
    const videos = await itemsAt(restored.guest, '/videos');
    expect([videos[0].id, videos.at(-1).id]).toEqual(['first-quilt', 'fea64cc1']);
    await restored.guest.get(videos[0].streamUrl).set('Range', 'bytes=0-99').expect(206);
  });

  test('an untouched design keeps its version and stays paid, whichever format it is sent in', async () => {
    const owner = restored.withToken(token);
    for (const design of [saved.design, readDesign(saved.design)]) {
      for (const baseVersion of [0, saved.version]) {
        expect((await owner.put(path).send({ baseVersion, design }).expect(200)).body.version).toBe(saved.version);
      }
    }
    const quote = await owner.get(`/patterns/quote?designId=${saved.id}&designVersion=${saved.version}`).expect(200);
    expect(quote.body.cost).toBe('owned');
  });

  test('a published quilt cannot be copied unchanged, and a new version of it takes over its card', async () => {
    const [copier, moderator] = [await restored.customer(), await restored.moderator()];
    const submitting = { submitToStore: true, hasRightToShare: true };
    const copy = await uploaded(copier, { ...saved.design, id: aDesign().id });
    await copier
      .post('/patterns')
      .send({ ...copy, ...submitting })
      .expect(409, /unchanged_copy/);

    const owner = await restored.signIn((await restored.withToken(token).get('/account')).body.email);
    const [{ id }] = await itemsAt(owner, '/gallery?filter=favorites');
    const { body } = await save(owner, { ...saved.design, name: 'Revised' }, saved.version).expect(200);
    const pattern = await generate(owner, { designId: saved.id, designVersion: body.version, ...submitting });
    await moderator.post(`/moderation/submissions/${pattern.id}`).send({ decision: 'approve' }).expect(204);
    expect((await owner.get(`/gallery/${id}`)).body.title).toBe('Revised');
  });
});

describe('a server with data of every kind', () => {
  const server = useTestServer();
  let everything: Everything;
  beforeAll(async () => void (everything = await fillWithEverything(server)));

  test('a backup made while it runs restores to the same replies and files', async () => {
    const readings = await takeReadings(server, readingsOf(everything));
    const backup = server.newFolder();
    await server.admin('backup', backup);
    await everything.owner.patch('/account').send({ handle: 'After the backup' }).expect(200);

    restored.clock.advance(server.clock.now() - restored.clock.now());
    await restored.admin('restore', backup);
    await restored.start();
    for (const { token, user } of [everything.owner, everything.moderator]) {
      const again = await restored.signIn(user.email);
      for (const reading of readings) if (reading.token === token) reading.token = again.token;
    }
    expect(await takeReadings(restored, readings)).toEqual(readings);
  });

  test('backup and restore overwrite nothing, and a damaged backup is refused', async () => {
    const backup = server.newFolder();
    await server.admin('backup', backup);
    await expect(server.admin('backup', backup)).rejects.toThrow('is not empty');
    await expect(server.admin('restore', backup)).rejects.toThrow('is not empty');
    await expect(restored.admin('restore', server.dataDir)).rejects.toThrow("a server's own folder");

    truncateSync(join(backup, 'pressleaf.sqlite'), 20_000);
    await expect(restored.admin('restore', backup)).rejects.toThrow('is damaged');
    expect(readdirSync(restored.dataDir)).toEqual([]);
  });

  test('the migrations make exactly the columns that the entities map, and every table is in use', async () => {
    const { database } = await openStorage(server.dataDir);
    await database.read(async tx => {
      for (const entity of ENTITIES) {
        const { tableName, columns } = tx.getRepository(entity).metadata;
        const actual = await tx.query<{ name: string }[]>(`PRAGMA table_info(${tableName})`);
        expect(columns.map(column => column.databaseName).sort()).toEqual(actual.map(column => column.name).sort());
        expect([tableName, await tx.exists(entity)]).toEqual([tableName, true]);
      }
    });
    await database.close();
  });

  test('in a burst, transactions that fail take no committed write with them', async () => {
    const { id } = (await server.signIn()).user;
    const { database } = await openStorage(server.dataDir);
    const addGem = (index: number) =>
      database.write(async tx => {
        const { gemBalance } = await tx.findOneByOrFail(UserRow, { id });
        await new Promise(setImmediate);
        await tx.update(UserRow, { id }, { gemBalance: gemBalance + 1 });
        if (index % 4 === 0) throw new Error('Rolled back');
      });
    await Promise.allSettled(Array.from({ length: 100 }, (_, index) => addGem(index)));
    expect(await database.read(tx => tx.findOneBy(UserRow, { id }))).toMatchObject({ gemBalance: 75 });
    await database.close();
  });

  test('writes that share a commit are all refused if it is lost, and the next is kept', async () => {
    const { id } = (await server.signIn()).user;
    const { database } = await openStorage(server.dataDir);
    const addGem = () => database.write(tx => tx.increment(UserRow, { id }, 'gemBalance', 1));
    const endTransaction = () => database.write(tx => tx.query('INSERT OR ROLLBACK INTO users SELECT * FROM users'));
    const outcomes = await Promise.allSettled([addGem(), endTransaction(), addGem()]);
    expect(outcomes.map(outcome => outcome.status)).toEqual(['rejected', 'rejected', 'rejected']);
    await addGem();
    expect(await database.read(tx => tx.findOneBy(UserRow, { id }))).toMatchObject({ gemBalance: 1 });
    await database.close();
  });

  test('deleting an account leaves none of its details or files, and its gallery post anonymous', async () => {
    const { owner, moderator, item, order } = everything;
    const status = () => server.guest.get(`/accounts/${owner.user.id}/status`);
    await status().expect(200, { deleted: false });
    await owner.delete('/account').expect(204);
    await status().expect(200, { deleted: true });
    await owner.get('/account').expect(401);
    const { body: post } = await server.guest.get(`/gallery/${item.id}`);
    expect(post).toMatchObject({ authorHandle: 'Anonymous quilter', byPublisher: false, favoriteCount: 0 });
    await server.guest.get(item.designSnapshotUrl).expect(200, everything.design);
    expect((await server.guest.get(`/gallery/${item.id}/comments`)).body.items).toEqual([]);
    expect((await moderator.get('/moderation/submissions')).body.items).toEqual([]);
    expect(readdirSync(join(server.dataDir, 'patterns'))).toEqual([]);

    // The kit is paid for, so its address stays until it has shipped.
    expect(await server.admin('orders', 'list')).toContain('Bobbin Lane');
    await server.admin('orders', 'ship', order.number);
    await server.stop();
    const bytes = readFileSync(join(server.dataDir, 'pressleaf.sqlite'));
    const details = [owner.user.id, owner.user.email, 'Stitches', 'Bobbin Lane', 'Lovely', 'Piece 1'];
    expect(details.filter(detail => bytes.includes(detail))).toEqual([]);
    expect(bytes.includes(everything.shelved.jpeg)).toBe(false);
  });
});
