import { existsSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { DAY_MS } from '../src/shared/time';
import { aDesign, anOriginal, generate, publish, save, submit, uploaded } from './support/journeys';
import { aFabric, aSquare, onBackground, sendPicture, shelveFabric } from './support/ownFabrics';
import { RUN_TYPESCRIPT, useTestServer, type Quilter } from './support/testServer';

describe('who can read a picture', () => {
  const server = useTestServer({ settings: { ACCOUNT_STORAGE_MB: '1' } });
  let owner: Quilter, stranger: Quilter, moderator: Quilter;
  beforeEach(async () => {
    [owner, stranger, moderator] = [await server.customer(), await server.customer(), await server.moderator()];
  });
  async function readersOf({ url }: { url: string }) {
    const callers = Object.entries({ guest: server.guest, stranger, moderator, owner });
    const replies = await Promise.all(callers.map(([, caller]) => caller.get(url)));
    return callers.flatMap(([name], index) => (replies[index]?.status === 404 ? [] : name));
  }
  const EVERYONE = ['guest', 'stranger', 'moderator', 'owner'];
  const review = ({ id }: { id: string }, decision: string) =>
    moderator.post(`/moderation/submissions/${id}`).send({ decision }).expect(204);

  test('its owner, then a moderator while it is reviewed, and everyone only while the quilt is public', async () => {
    const fabric = await shelveFabric(owner);
    await generate(owner, await uploaded(owner, aDesign(onBackground(fabric))));
    expect(await readersOf(fabric)).toEqual(['owner']);

    const rejected = await submit(owner, anOriginal(onBackground(fabric)));
    expect(await readersOf(fabric)).toEqual(['moderator', 'owner']);
    await review(rejected, 'reject');
    expect(await readersOf(fabric)).toEqual(['owner']);

    const quilt = await publish(owner, moderator, anOriginal(onBackground(fabric)));
    expect(await readersOf(fabric)).toEqual(EVERYONE);
    await moderator.put(`/moderation/suspensions/${owner.user.id}`).expect(204);
    expect(await readersOf(fabric)).toEqual(['moderator', 'owner']);
    await owner.delete(`/gallery/${quilt.id}`).expect(204);
    expect(await readersOf(fabric)).toEqual(['owner']);
  });

  test('a picture that is sent after the submission, or that the quilt does not show, is never published', async () => {
    const [late, unused] = [await aFabric(), await shelveFabric(owner)];
    const pattern = await submit(owner, anOriginal({ ...onBackground(late), ownFabrics: [late.own, unused.own] }));
    await sendPicture(owner, late.jpeg).expect(204);
    await review(pattern, 'approve');
    expect([await readersOf(late), await readersOf(unused)]).toEqual([['owner'], ['owner']]);
  });

  test('deleting the account erases its pictures, but not the copy in its gallery quilt', async () => {
    const [shown, kept] = [await shelveFabric(owner), await shelveFabric(owner)];
    await publish(owner, moderator, anOriginal(onBackground(shown)));
    await owner.delete('/account').expect(204);
    expect([await readersOf(shown), await readersOf(kept)]).toEqual([EVERYONE, []]);
  });

  test('a picture stays until the last thing that uses it has gone', async () => {
    const fabric = await shelveFabric(owner);
    const design = aDesign(onBackground(fabric));
    await save(owner, design).expect(200);
    await owner.delete(`/shelf-items/${fabric.item.id}?baseVersion=1`).expect(200);
    await owner.get(fabric.url).expect(200, fabric.jpeg);
    await save(owner, aDesign({ id: design.id }), 1).expect(200);
    await owner.get('/pictures').expect(200, { items: [] });
  });

  test('removing a failed pattern erases a picture that only it used', async () => {
    const fabric = await aFabric();
    await sendPicture(owner, fabric.jpeg).expect(204);
    server.renderer.nextFailure = new Error('Broken');
    const failed = await generate(owner, await uploaded(owner, aDesign(onBackground(fabric))));
    await owner.delete(`/designs/${failed.designId}?baseVersion=1`).expect(200);
    await owner.get(fabric.url).expect(200);
    await owner.delete(`/patterns/${failed.id}`).expect(204);
    await owner.get(fabric.url).expect(404);
  });

  test('a quilt that goes with its suspended author leaves no drawing of it on the disk', async () => {
    const quilt = await publish(owner, moderator, anOriginal(onBackground(await shelveFabric(owner))));
    await server.guest.get(quilt.pictureUrl).expect(200);
    const isOnDisk = () => existsSync(join(server.dataDir, 'cache/gallery', quilt.id));
    await moderator.put(`/moderation/suspensions/${owner.user.id}`).expect(204);
    expect(isOnDisk()).toBe(true);
    await owner.delete('/account').expect(204);
    expect(isOnDisk()).toBe(false);
  });

  test('pictures count toward the storage limit once each, and abandoned ones are erased after a day', async () => {
    const shelved = await shelveFabric(owner);
    await sendPicture(owner, shelved.jpeg).expect(204);
    expect((await owner.get('/account/storage')).body.usedBytes).toBe(40_000);
    for (let count = 0; count < 48; count++) await sendPicture(owner, (await aFabric()).jpeg).expect(204);
    const last = await aFabric();
    expect((await sendPicture(owner, last.jpeg)).body.code).toBe('storage_full');
    server.clock.advance(DAY_MS);
    await sendPicture(owner, last.jpeg).expect(204);
    const { items } = (await owner.get('/pictures')).body;
    expect(items.sort()).toEqual([shelved.item.pictureId, last.item.pictureId].sort());
  });

  test('only a small, whole, square JPEG with no camera data is taken, under its own hash', async () => {
    const { jpeg, item } = await aFabric();
    const located = aSquare('red', 32).withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 5/1 0/1' } });
    const refusals: [Buffer, string][] = [
      [await located.jpeg().toBuffer(), 'no location or camera data'],
      [await aSquare('red', 32).png().toBuffer(), 'not a JPEG'],
      [jpeg.subarray(0, -12), 'damaged'],
      [await aSquare('red', 1025).jpeg().toBuffer(), 'at most 1024 pixels'],
      [await aSquare('red', 32).resize(32, 16).jpeg().toBuffer(), 'a square'],
      [Buffer.concat([jpeg, Buffer.alloc(500_000)]), 'at most 500 kB'],
    ];
    for (const [bytes, reason] of refusals) expect((await sendPicture(owner, bytes)).body.message).toContain(reason);
    await sendPicture(owner, (await aFabric()).jpeg, item.pictureId).expect(422);
    await owner.get('/pictures').expect(200, { items: [] });
  });
});

describe('on the real workers', () => {
  const server = useTestServer({ workerOptions: RUN_TYPESCRIPT });
  const bytesAt = async (caller: Pick<Quilter, 'get'>, url: string | null): Promise<Buffer> =>
    (
      await caller
        .get(url ?? '')
        .responseType('blob')
        .expect(200)
    ).body;
  /** In a PDF, the first JPEG is the cover's picture of the quilt. */
  async function paintedWith(caller: Pick<Quilter, 'get'>, url: string | null) {
    const bytes = await bytesAt(caller, url);
    const { r, b } = (await sharp(bytes.subarray(bytes.indexOf('ffd8ff', 0, 'hex'))).stats()).dominant;
    return r > b ? 'the picture' : 'flat color';
  }

  test("a gallery quilt and a buyer's pattern show the fabric, and the kit leaves it out", async () => {
    const [author, buyer, moderator] = [await server.customer(), await server.customer(), await server.moderator()];
    const quilt = await publish(author, moderator, aDesign(onBackground(await shelveFabric(author))));
    expect(await paintedWith(server.guest, quilt.thumbnailUrl)).toBe('the picture');
    const pattern = await generate(buyer, { galleryId: quilt.id });
    await author.delete(`/gallery/${quilt.id}`).expect(204);
    await author.delete('/account').expect(204);
    expect(await paintedWith(buyer, pattern.thumbnailUrl)).toBe('the picture');
    expect(await paintedWith(buyer, pattern.pdfUrl)).toBe('the picture');
    const { body: kit } = await buyer.post('/kit-orders/quote').send({ patternId: pattern.id }).expect(200);
    expect(kit).toMatchObject({ lines: [{ fabric: { id: 'cream' } }], ownFabricCount: 1 });
  });

  test("naming another quilter's private picture in a design shows it nowhere", async () => {
    const [owner, other, moderator] = [await server.customer(), await server.customer(), await server.moderator()];
    const fabric = await shelveFabric(owner);
    const pattern = await submit(other, aDesign({ ...onBackground(fabric), blockWidthIn: 12 }));
    await moderator.get(fabric.url).expect(404);
    const asReviewed = await paintedWith(moderator, `/moderation/submissions/${pattern.id}/picture`);
    await moderator.post(`/moderation/submissions/${pattern.id}`).send({ decision: 'approve' }).expect(204);
    const [quilt] = (await other.get('/gallery?limit=1')).body.items;
    const urls = [pattern.pdfUrl, pattern.thumbnailUrl, quilt.thumbnailUrl, quilt.pictureUrl];
    const drawings = await Promise.all(urls.map(url => paintedWith(other, url)));
    expect(new Set([asReviewed, ...drawings])).toEqual(new Set(['flat color']));
    for (const caller of [other, moderator, server.guest]) await caller.get(fabric.url).expect(404);
    await other.get('/pictures').expect(200, { items: [] });
  });
});
