import { randomUUID } from 'node:crypto';
import { reportedQuiltSchema, submissionSchema, type GalleryItem } from '@pressleaf/core/api';
import { anOriginal, gemsOf, generate, itemsAt, publish, save, submit, uploaded } from './support/journeys';
import { useTestServer, type Quilter } from './support/testServer';

const server = useTestServer();
let author: Quilter, moderator: Quilter, readers: Quilter[];
beforeAll(async () => {
  moderator = await server.moderator();
  readers = [await server.customer('pass-30'), await server.signIn(), await server.signIn()];
});
beforeEach(async () => void (author = await server.customer('pass-30')));

const review = (path: string, decision: string) => moderator.post(`/moderation/${path}`).send({ decision });
const cardsBy = async ({ user }: Quilter, viewer = server.guest) =>
  (await itemsAt(viewer, '/gallery')).filter(item => item.authorId === user.id);
const comment = (quilter: Quilter, { id }: GalleryItem) =>
  quilter.post('/comments').send({ galleryId: id, text: 'Lovely' });
const askToSubmit = async (quilter: Quilter, design = anOriginal()) =>
  quilter.post('/patterns').send({ ...(await uploaded(quilter, design)), submitToStore: true });

async function expectOutOfSight({ id, designSnapshotUrl, thumbnailUrl, pictureUrl }: GalleryItem) {
  const [reader] = readers;
  for (const path of [
    `/gallery/${id}`,
    `/gallery/${id}/comments`,
    `/quilts/${id}`,
    designSnapshotUrl,
    thumbnailUrl,
    pictureUrl,
  ]) {
    await reader.get(path).expect(404);
  }
  await reader.put(`/gallery/${id}/favorite`).expect(404);
  await reader.post('/comments').send({ galleryId: id, text: 'Hello' }).expect(404);
  await reader.post('/patterns').send({ galleryId: id }).expect(404);
  for (const filter of ['newest', 'popular', 'publisher', 'favorites']) {
    expect((await itemsAt(reader, `/gallery?filter=${filter}`)).map(item => item.id)).not.toContain(id);
  }
}

describe('submissions', () => {
  test('a moderator sees where a design came from, and approving it twice publishes it once', async () => {
    const source = await publish(author, moderator);
    const { id } = await submit(author, anOriginal({ name: 'My take', sourceGalleryId: source.id }));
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

  test('a customized quilt credits its source, even once that is withdrawn', async () => {
    const source = await publish(author, moderator, anOriginal({ name: 'First Heron' }));
    const { id, basedOn } = await publish(readers[0], moderator, anOriginal({ sourceGalleryId: source.id }));
    const credit = { title: 'First Heron', authorHandle: author.user.handle };
    expect(basedOn).toEqual({ id: source.id, ...credit });
    await server.guest.get(`/quilts/${id}`).expect(200, new RegExp(`Based on “First Heron” by ${author.user.handle}`));
    await author.delete(`/gallery/${source.id}`).expect(204);
    expect((await server.guest.get(`/gallery/${id}`)).body.basedOn).toEqual({ id: null, ...credit });
  });

  test('an unchanged copy is refused at no cost, under any name and with its source left out', async () => {
    const copier = await server.customer();
    const [publishers] = await itemsAt(copier, '/gallery?filter=publisher');
    for (const item of [publishers, await publish(author, moderator)]) {
      const { body: design } = await copier.get(item.designSnapshotUrl);
      const { body } = await askToSubmit(copier, { ...design, id: randomUUID(), name: 'All mine' });
      expect(body.code).toBe('unchanged_copy');
    }
    expect([await gemsOf(copier), await itemsAt(copier, '/patterns')]).toEqual([5, []]);
  });

  test('of two identical designs in review, only the first can be approved', async () => {
    const design = anOriginal();
    const [first, second] = [await submit(author, design), await submit(author, { ...design, id: randomUUID() })];
    await review(`submissions/${first.id}`, 'approve').expect(204);
    await review(`submissions/${second.id}`, 'approve').expect(409, /unchanged_copy/);
    await review(`submissions/${second.id}`, 'reject').expect(204);
  });

  test('a resubmitted design replaces its card, and an older version cannot then replace it', async () => {
    const design = anOriginal();
    const item = await publish(author, moderator, design);
    await readers[0].put(`/gallery/${item.id}/favorite`).expect(200);
    await comment(readers[0], item).expect(201);
    const resubmit = async (designVersion: number) => {
      await save(
        author,
        { ...design, name: `Take ${designVersion}`, blockHeightIn: 20 + designVersion },
        designVersion - 1,
      );
      return generate(author, { designId: design.id, designVersion, submitToStore: true });
    };
    const [older, newer] = [await resubmit(2), await resubmit(3)];
    await review(`submissions/${newer.id}`, 'approve').expect(204);
    await review(`submissions/${older.id}`, 'approve').expect(404);

    const cards = await cardsBy(author);
    expect(cards).toMatchObject([{ id: item.id, title: 'Take 3', heightIn: 23, favoriteCount: 1 }]);
    expect(cards[0].pictureUrl).not.toBe(item.pictureUrl);
    expect((await server.guest.get(item.designSnapshotUrl)).body.name).toBe('Take 3');
    expect(await itemsAt(server.guest, `/gallery/${item.id}/comments`)).toHaveLength(1);
    expect(await itemsAt(author, '/submissions')).toMatchObject([{ id: newer.id, galleryId: item.id }]);
  });
});

describe('withdrawal', () => {
  test('a design in review leaves the queue, and a late Approve does not publish it', async () => {
    const { id } = await submit(author);
    expect(await itemsAt(author, '/submissions')).toMatchObject([{ id, state: 'pending' }]);
    await author.delete(`/submissions/${id}`).expect(204);
    await review(`submissions/${id}`, 'approve').expect(404);
    expect([await itemsAt(moderator, '/moderation/submissions'), await cardsBy(author)]).toEqual([[], []]);
  });

  test('a published quilt is gone, its buyers keep their patterns, and it can be submitted again', async () => {
    const design = anOriginal();
    const item = await publish(author, moderator, design);
    const bought = await generate(readers[0], { galleryId: item.id });
    await readers[0].put(`/gallery/${item.id}/favorite`).expect(200);
    await readers[0].get(item.pictureUrl).expect(200);
    const [{ id }] = await itemsAt(author, '/submissions');
    await author.delete(`/submissions/${id}`).expect(204);
    await expectOutOfSight(item);
    await readers[0].get(bought.pdfUrl).expect(200);
    expect((await askToSubmit(readers[0], { ...design, id: randomUUID() })).body.code).toBe('unchanged_copy');

    await generate(author, { designId: design.id, designVersion: 1, submitToStore: true });
    await review(`submissions/${id}`, 'approve').expect(204);
    expect(await cardsBy(author)).toMatchObject([{ id: item.id, favoriteCount: 1 }]);
  });
});

describe('reported quilts', () => {
  const report = (reader: Quilter, { id }: GalleryItem) =>
    reader.post(`/gallery/${id}/report`).send({ reason: 'copied' }).expect(204);

  test("three users' reports hide a quilt; Approve shows it again, and a stale Reject changes nothing", async () => {
    const item = await publish(author, moderator);
    for (const reader of [readers[0], readers[0], readers[1]]) await report(reader, item);
    expect(await cardsBy(author, readers[0])).toMatchObject([{ reportedByMe: true }]);
    await report(readers[2], item);
    await expectOutOfSight(item);
    expect(await itemsAt(author, '/submissions')).toMatchObject([{ state: 'hidden' }]);
    const queued = reportedQuiltSchema.parse((await itemsAt(moderator, '/moderation/quilts'))[0]);
    expect(queued).toMatchObject({ id: item.id, isHidden: true, reasons: ['copied', 'copied', 'copied'] });
    await moderator.get(queued.pictureUrl).expect(200);

    await review(`quilts/${item.id}`, 'approve').expect(204);
    await review(`quilts/${item.id}`, 'reject').expect(409);
    expect(await cardsBy(author, readers[0])).toMatchObject([{ reportedByMe: false }]);
    expect(await itemsAt(moderator, '/moderation/quilts')).toEqual([]);
  });

  test('Reject takes a quilt down, and neither a stale Approve nor its author can bring it back', async () => {
    const design = anOriginal();
    const item = await publish(author, moderator, design);
    await report(readers[0], item);
    await review(`quilts/${item.id}`, 'reject').expect(204);
    await review(`quilts/${item.id}`, 'approve').expect(409);
    await author.delete(`/gallery/${item.id}`).expect(204);
    await generate(author, { designId: design.id, designVersion: 1, submitToStore: true });
    await expectOutOfSight(item);
    expect(await itemsAt(author, '/submissions')).toMatchObject([{ state: 'takenDown' }]);
  });

  test("reports alone do not hide the publisher's quilt, and a takedown outlasts a restart", async () => {
    const [item] = await itemsAt(server.guest, '/gallery?filter=publisher');
    for (const reader of readers) await report(reader, item);
    await server.guest.get(`/gallery/${item.id}`).expect(200);
    await moderator.delete(`/moderation/quilts/${item.id}`).expect(204);
    await server.restart();
    [moderator, ...readers] = await Promise.all([moderator, ...readers].map(({ user }) => server.signIn(user.email)));
    await expectOutOfSight(item);
  });
});

describe('suspension', () => {
  const suspension = () => `/moderation/suspensions/${author.user.id}`;

  test('hides what a quilter posted and stops them posting, but not sewing, until it is lifted', async () => {
    const [item, another] = [await publish(author, moderator), await publish(readers[0], moderator)];
    const comments = () => itemsAt(server.guest, `/gallery/${another.id}/comments`);
    await comment(author, another).expect(201);
    await moderator.put(suspension()).expect(204);

    await expectOutOfSight(item);
    expect(await comments()).toEqual([]);
    await comment(author, another).expect(403, /suspended/);
    await author.post(`/gallery/${another.id}/report`).expect(403);
    expect((await askToSubmit(author)).body.code).toBe('suspended');
    expect(await generate(author, await uploaded(author))).toMatchObject({ status: 'ready' });
    expect((await author.get('/account')).body.isSuspended).toBe(true);
    expect(await itemsAt(moderator, '/moderation/suspensions')).toMatchObject([{ handle: author.user.handle }]);

    await moderator.delete(suspension()).expect(204);
    expect([await cardsBy(author), await comments()]).toMatchObject([[{ id: item.id }], [{ userId: author.user.id }]]);
  });

  test("deleting the account does not bring a suspended quilter's quilts back", async () => {
    const item = await publish(author, moderator);
    await moderator.put(suspension()).expect(204);
    await author.delete('/account').expect(204);
    await expectOutOfSight(item);
  });
});

test("a block hides a quilter from the blocker alone, and keeps them off the blocker's quilts", async () => {
  const [pest, other] = readers;
  const [mine] = [await publish(author, moderator), await publish(pest, moderator)];
  const commentsSeenBy = (viewer: Quilter) => itemsAt(viewer, `/gallery/${mine.id}/comments`);
  await comment(pest, mine).expect(201);
  await author.put(`/blocks/${author.user.id}`).expect(422);
  for (const { user } of [pest, pest, other]) await author.put(`/blocks/${user.id}`).expect(204);

  expect([await cardsBy(pest, author), await commentsSeenBy(author)]).toEqual([[], []]);
  expect(await commentsSeenBy(other)).toHaveLength(1);
  await comment(pest, mine).expect(403);
  expect(await itemsAt(author, '/blocks', 1)).toMatchObject([{ id: other.user.id }, { handle: pest.user.handle }]);

  await author.delete(`/blocks/${pest.user.id}`).expect(204);
  expect(await cardsBy(pest, author)).not.toEqual([]);
  expect(await commentsSeenBy(author)).toHaveLength(1);
});

test('neither an approval nor feedback parses the design on the thread that answers requests', async () => {
  const design = anOriginal();
  const pattern = await submit(author, design);
  const parsing = jest.spyOn(JSON, 'parse');
  await review(`submissions/${pattern.id}`, 'approve').expect(204);
  await author.post('/feedback').send({ category: 'patternError', message: 'Odd', designId: design.id }).expect(204);
  const parsed = parsing.mock.calls.join();
  parsing.mockRestore();
  expect([parsed.includes('patternError'), parsed.includes('placements')]).toEqual([true, false]);
  await server.guest.get((await cardsBy(author))[0].designSnapshotUrl).expect(200, design);
});
