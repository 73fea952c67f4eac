import { randomUUID } from 'node:crypto';
import { galleryCommentSchema, reportedCommentSchema, submissionSchema } from '@pressleaf/core/api';
import { publisherDesigns } from '@pressleaf/library';
import { aDesign, gemsOf, generate, itemsAt, MARKUP, publish, save, submit } from './support/journeys';
import { useTestServer, type Quilter } from './support/testServer';

const server = useTestServer();
let author: Quilter, moderator: Quilter, readers: Quilter[];
beforeAll(async () => {
  [author, moderator] = [await server.customer('pass-30'), await server.moderator()];
  readers = [await server.signIn(), await server.signIn(), await server.signIn()];
});

const idsAt = async (...args: Parameters<typeof itemsAt>) => (await itemsAt(...args)).map(item => item.id);
const review = (path: string, decision: string) => moderator.post(`/moderation/${path}`).send({ decision });

describe('the gallery', () => {
  test("a fresh server has the publisher's designs", async () => {
    const items = await itemsAt(server.guest, '/gallery?filter=publisher', 5);
    expect(items.length).toBeGreaterThan(0);
    expect(items).toMatchObject(publisherDesigns().map(({ name }) => ({ title: name, authorHandle: 'Pressleaf' })));
  });

  test('each filter pages in its own order, with nothing missed or doubled', async () => {
    const [old, middle, recent] = [
      await publish(author, moderator),
      await publish(author, moderator),
      await publish(author, moderator),
    ].map(item => item.id);
    const [fan, other] = readers;
    for (const id of [middle, old, middle]) await fan.put(`/gallery/${id}/favorite`).expect(200);
    await other.put(`/gallery/${middle}/favorite`).expect(200, { favoriteCount: 2, isFavorite: true });

    const publishers = await idsAt(fan, '/gallery?filter=publisher');
    expect(await idsAt(fan, '/gallery', 2)).toEqual([recent, middle, old, ...publishers]);
    expect(await idsAt(fan, '/gallery?filter=popular', 2)).toEqual([middle, old, recent, ...publishers]);
    expect(await idsAt(fan, '/gallery?filter=favorites', 1)).toEqual([old, middle]);
    await server.guest.get('/gallery?filter=favorites').expect(401);

    for (let tries = 0; tries < 2; tries++) {
      await fan.delete(`/gallery/${middle}/favorite`).expect(200, { favoriteCount: 1, isFavorite: false });
    }
    expect((await other.get(`/gallery/${middle}`)).body.isFavorite).toBe(true);
  });

  test('an item has every field exactly, in the feed and alone, whatever its title holds', async () => {
    for (const name of ['{"a":[1]}', 'null', 'A "b" \\ c\n\u0000\u2028é 🧵']) {
      const before = server.clock.now();
      const { id } = await publish(author, moderator, aDesign({ name, blockWidthIn: 20.125 }));
      const { body } = await author.get('/gallery?limit=1').expect('Content-Type', 'application/json; charset=utf-8');
      const [{ publishedAt, ...item }] = body.items;
      expect(item).toEqual({
        id,
        title: name,
        authorHandle: author.user.handle,
        byPublisher: false,
        widthIn: 20.125,
        heightIn: 20,
        pieceCount: 1,
        fabricCount: 1,
        favoriteCount: 0,
        isFavorite: false,
        thumbnailUrl: `/gallery/${id}/thumbnail`,
        pictureUrl: `/gallery/${id}/picture`,
        designSnapshotUrl: `/gallery/${id}/design`,
        shareUrl: `https://api.pressleaf.example/quilts/${id}`,
      });
      expect(publishedAt).toBe(new Date(publishedAt).toISOString());
      expect([before < Date.parse(publishedAt), Date.parse(publishedAt) < server.clock.now()]).toEqual([true, true]);
      await server.guest.get(`/gallery/${id}`).expect(200, body.items[0]);
    }
  });

  test('a pattern costs one gem, once, and its author nothing; later edits do not reach it', async () => {
    const [seller, buyer] = [await server.customer(), await server.customer()];
    const design = aDesign();
    const item = await publish(seller, moderator, design);
    await save(seller, { ...design, name: 'Edited' }, 1);
    await server.guest.get(item.designSnapshotUrl).expect(200, design);
    for (const quilter of [buyer, seller]) {
      for (const paper of ['letter', 'a4']) {
        expect(await generate(quilter, { galleryId: item.id, paper })).toMatchObject({ name: design.name });
      }
      expect(await gemsOf(quilter)).toBe(4);
    }
  });

  test('the public page has social tags, leads into the app, and keeps markup as text', async () => {
    await author.patch('/account').send({ handle: "O'Hara" }).expect(200);
    const item = await publish(author, moderator, aDesign({ name: MARKUP }));
    await author.post('/comments').send({ galleryId: item.id, text: MARKUP });
    const { text } = await server.guest.get(new URL(item.shareUrl).pathname).expect('Content-Type', /html/);
    expect(text).toContain('"og:title" content="&quot;&gt;&lt;script&gt;alert(&#39;&amp;&#39;)&lt;/script&gt;"');
    expect(text).toContain(`"og:image" content="https://api.pressleaf.example${item.pictureUrl}"`);
    expect(text).toContain(`href="pressleaf://gallery/${item.id}"`);
    expect(text).toContain('by O&#39;Hara');
    expect(text).not.toContain('<script');
  });
});

describe('submissions', () => {
  test('a moderator sees where a design came from, and approving it twice publishes it once', async () => {
    const source = await publish(author, moderator);
    const { id } = await submit(author, aDesign({ name: 'My take', sourceGalleryId: source.id }));
    const [submission] = await itemsAt(moderator, '/moderation/submissions');
    expect(submissionSchema.parse(submission)).toMatchObject({ id, title: 'My take', source: { id: source.id } });

    const published = async () => (await itemsAt(server.guest, '/gallery')).filter(item => item.title === 'My take');
    expect(await published()).toHaveLength(0);
    await Promise.all([1, 2].map(() => review(`submissions/${id}`, 'approve').expect(204)));
    await review(`submissions/${id}`, 'reject').expect(409);
    expect(await published()).toHaveLength(1);
    expect((await author.get(`/patterns/${id}`)).body.storeReview).toBe('approved');
  });

  test('a design version is submitted once, on whichever paper', async () => {
    const { id, designId } = await submit(author);
    await review(`submissions/${id}`, 'reject').expect(204);
    const again = await generate(author, { designId, designVersion: 1, paper: 'a4', submitToStore: true });
    expect(again.storeReview).toBe('rejected');
    expect(await itemsAt(moderator, '/moderation/submissions')).toEqual([]);
  });
});

describe('comments', () => {
  let galleryId: string;
  beforeEach(async () => void (galleryId = (await publish(author, moderator)).id));

  const post = (text: string, id?: string) => author.post('/comments').send({ id, galleryId, text });
  const shown = (viewer = server.guest) => itemsAt(viewer, `/gallery/${galleryId}/comments`);
  const report = (reader: Quilter, id: string) => reader.post(`/comments/${id}/report`).expect(204);

  test('a comment is 1 to 500 characters, kept as typed, and posted once on a retry', async () => {
    await post(' \n ').expect(422);
    await post('x'.repeat(501)).expect(422);
    await post('🧵'.repeat(500)).expect(201);
    const id = randomUUID();
    await Promise.all([post(MARKUP, id).expect(201), post(MARKUP, id).expect(201)]);
    expect((await shown()).map(comment => galleryCommentSchema.parse(comment).text)).toEqual([
      MARKUP,
      '🧵'.repeat(500),
    ]);
  });

  test("three different users' reports hide a comment; Approve shows it again and clears them", async () => {
    const { id } = (await post('Disputed')).body;
    for (const reader of [readers[0], readers[0], readers[1]]) await report(reader, id);
    expect(await shown(readers[0])).toMatchObject([{ status: 'reported', reportedByMe: true }]);
    await report(readers[2], id);
    expect(await shown()).toEqual([]);
    const [queued] = await itemsAt(moderator, '/moderation/comments');
    expect(reportedCommentSchema.parse(queued)).toMatchObject({ id, status: 'hidden', reportCount: 3 });

    await review(`comments/${id}`, 'approve').expect(204);
    expect(await shown(readers[0])).toMatchObject([{ status: 'visible', reportedByMe: false }]);
    expect(await itemsAt(moderator, '/moderation/comments')).toEqual([]);
  });

  test('Reject keeps a comment hidden, and a late report does not bring it back', async () => {
    const { id } = (await post('Rude')).body;
    await report(readers[0], id);
    await review(`comments/${id}`, 'reject').expect(204);
    await report(readers[1], id);
    expect([await shown(), await itemsAt(moderator, '/moderation/comments')]).toEqual([[], []]);
  });
});
