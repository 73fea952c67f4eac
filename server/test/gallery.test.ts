import { randomUUID } from 'node:crypto';
import { publisherDesigns } from '@pressleaf/library';
import { aDesign, anOriginal, gemsOf, generate, itemsAt, MARKUP, publish, save } from './support/journeys';
import { useTestServer, type Quilter } from './support/testServer';

const server = useTestServer();
let author: Quilter, moderator: Quilter, readers: Quilter[];
beforeAll(async () => {
  [author, moderator] = [await server.customer('pass-30'), await server.moderator()];
  readers = [await server.signIn(), await server.signIn()];
});

const idsAt = async (...args: Parameters<typeof itemsAt>) => (await itemsAt(...args)).map(item => item.id);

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
        authorId: author.user.id,
        byPublisher: false,
        basedOn: null,
        reportedByMe: false,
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
      await author.delete(`/gallery/${id}`).expect(204);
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
    const item = await publish(author, moderator, anOriginal({ name: MARKUP }));
    await author.post('/comments').send({ galleryId: item.id, text: MARKUP });
    const { text } = await server.guest.get(new URL(item.shareUrl).pathname).expect('Content-Type', /html/);
    expect(text).toContain('"og:title" content="&quot;&gt;&lt;script&gt;alert(&#39;&amp;&#39;)&lt;/script&gt;"');
    expect(text).toContain(`"og:image" content="https://api.pressleaf.example${item.pictureUrl}"`);
    expect(text).toContain(`href="pressleaf://gallery/${item.id}"`);
    expect(text).toContain('by O&#39;Hara');
    expect(text).not.toContain('<script');
  });

  test('a dead link gets a page, as does any wrong address that a browser opens', async () => {
    await server.guest
      .get(`/quilts/${randomUUID()}`)
      .expect('Content-Type', /html/)
      .expect(404, /not in the Gallery/);
    for (const path of ['/quilts/', '/quilts/%E0%A4%A', '/gallery/unknown/picture']) {
      await server.guest
        .get(path)
        .accept('text/html,*/*;q=0.8')
        .expect('Content-Type', /html/)
        .expect(/Not available/);
    }
  });
});

describe('handles', () => {
  const take = (handle: string) => readers[0].patch('/account').send({ handle });

  test.each([
    'Moderator',
    'the m0derator',
    'Mоderator Sue',
    'M.o.d.e.r.a.t.o.r',
    'Admin 2',
    'Gallery Staff',
    'Press1eaf',
  ])('%s would pass for staff', handle => take(handle).expect(409));

  test.each(['Badminton Sue', 'Stafford', 'Mod Quilter', 'Pussy Willow', 'Мария', 'Team Tulip'])('%s is free', handle =>
    take(handle).expect(200),
  );

  test('an abusive one is refused', () => take('Fuck Quilts').expect(422));
});
