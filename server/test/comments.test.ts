import { randomUUID } from 'node:crypto';
import { galleryCommentSchema, reportedCommentSchema } from '@pressleaf/core/api';
import { isAbusive } from '../src/shared/abusive-language';
import { itemsAt, MARKUP, publish } from './support/journeys';
import { useTestServer, type Quilter } from './support/testServer';

const server = useTestServer();
let author: Quilter, moderator: Quilter, readers: Quilter[];
beforeAll(async () => {
  moderator = await server.moderator();
  readers = [await server.customer('pass-30'), await server.signIn(), await server.signIn()];
});
beforeEach(async () => void (author = await server.customer('pass-30')));

const review = (path: string, decision: string) => moderator.post(`/moderation/${path}`).send({ decision });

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

  test.each([
    ['reject', 'approve', 0],
    ['approve', 'reject', 1],
  ])("after one moderator's %s, another's stale %s changes nothing", async (first, stale, showing) => {
    const { id } = (await post('Disputed')).body;
    await report(readers[0], id);
    await review(`comments/${id}`, first).expect(204);
    await review(`comments/${id}`, first).expect(204);
    await review(`comments/${id}`, stale).expect(409, /already_reviewed/);
    expect(await shown()).toHaveLength(showing);
  });

  test('its writer can delete a comment, and a moderator can take down one that nobody reported', async () => {
    const [first, second] = [(await post('First')).body, (await post('Second')).body];
    await readers[0].delete(`/comments/${first.id}`).expect(404);
    await author.delete(`/comments/${first.id}`).expect(204);
    expect(await shown()).toMatchObject([{ text: 'Second' }]);
    await moderator.delete(`/moderation/comments/${second.id}`).expect(204);
    expect(await shown(author)).toEqual([]);
  });

  test('an abusive comment shows only to its writer until a moderator approves it', async () => {
    const { id, status } = (await post('What a sh1tty quilt').expect(201)).body;
    await post('Pussy willows and a titmouse').expect(201);
    expect(status).toBe('hidden');
    expect(await shown(readers[0])).toMatchObject([{ text: 'Pussy willows and a titmouse' }]);
    expect(await itemsAt(author, `/gallery/${galleryId}/comments`, 1)).toMatchObject([{}, { id, status }]);
    expect(await itemsAt(moderator, '/moderation/comments')).toMatchObject([{ id, held: true, reportCount: 0 }]);
    await review(`comments/${id}`, 'approve').expect(204);
    expect(await shown()).toHaveLength(2);
  });

  test.each(['\n', '\r\n', '\r', '\u2028', '\v'])('line breaks (%j) cannot make a comment tall', async lineBreak => {
    expect((await post(`Top${lineBreak.repeat(200)}bottom`)).body.text).toBe('Top\n\nbottom');
    const { text } = (await post(`a${lineBreak}`.repeat(150))).body;
    expect([text.split('\n').length, text.match(/a/g).length]).toEqual([10, 150]);
  });
});

test.each([
  'pussy willow',
  'Pussy-willows',
  'tufted titmouse',
  'blue tits',
  'a blue-footed booby',
  'peacock',
  'cocker spaniel',
  'assorted scraps',
  'fagoting',
  'Essex linen',
  'strip piecing class',
])('"%s" is not abusive', text => expect(isAbusive(`I love the ${text}!`)).toBe(false));

test.each(['you pussy', 'F*CK this', 'pussy willow, you bitch'])('"%s" is abusive', text =>
  expect(isAbusive(text)).toBe(true),
);
