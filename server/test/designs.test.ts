import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pressleaf/core';
import { aMotif } from './support/artwork';
import { aDesign, placementsOf, save } from './support/journeys';
import { useTestServer, type Quilter } from './support/testServer';

const server = useTestServer();
let quilter: Quilter;
beforeAll(async () => void (quilter = await server.signIn()));

const versionFrom = async (request: ReturnType<typeof save>) => (await request.expect(200)).body.version;
const remove = (id: string, baseVersion: number) => quilter.delete(`/designs/${id}`).query({ baseVersion });
const listed = async (id: string) => (await quilter.get('/designs')).body.items.find(item => item.id === id);

test('a stale save is a conflict, and changes nothing', async () => {
  const design = aDesign();
  await save(quilter, design);
  const replies = await Promise.all(['Phone', 'Tablet'].map(name => save(quilter, { ...design, name }, 1)));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  const name = replies[0].ok ? 'Phone' : 'Tablet';
  expect((await quilter.get(`/designs/${design.id}`)).body).toMatchObject({ version: 2, design: { ...design, name } });
});

test('equal content succeeds with the stored version, whatever its base, key order or left-out defaults', async () => {
  const design = aDesign();
  await save(quilter, design);
  const { ownMotifs, sourceGalleryId, ...rest } = design;
  const reordered = Object.fromEntries(Object.entries(rest).reverse());
  for (const base of [0, 1, 7]) expect(await versionFrom(save(quilter, reordered, base))).toBe(1);
});

test('on request, content that the design had at or since the base is confirmed at its version', async () => {
  const design = aDesign();
  for (const [base, name] of ['One', 'Two', 'Three'].entries()) await save(quilter, { ...design, name }, base);
  const resend = (name: string, baseVersion: number) =>
    quilter.put(`/designs/${design.id}`).send({ baseVersion, design: { ...design, name }, matchEarlier: true });
  expect([await versionFrom(resend('Two', 1)), await versionFrom(resend('Two', 2))]).toEqual([2, 2]);
  await resend('One', 2).expect(409);
  await save(quilter, { ...design, name: 'Two' }, 1).expect(409);
  expect(await listed(design.id)).toMatchObject({ version: 3 });
});

test('a request that names its base by id is judged by that, whatever its number', async () => {
  const design = aDesign();
  const { versionId } = (await save(quilter, design)).body;
  const saveOn = (baseVersion: number, baseLineage: string[]) =>
    quilter.put(`/designs/${design.id}`).send({ baseVersion, baseLineage, design: { ...design, name: 'Edited' } });
  await saveOn(1, ['forgotten']).expect(409);
  await saveOn(1, []).expect(409);
  await remove(design.id, 1).query({ baseLineage: 'forgotten' }).expect(409);
  const { body: edited } = await saveOn(7, ['forgotten', versionId]).expect(200);
  expect((await quilter.get(`/designs/${design.id}`)).body).toMatchObject({
    version: 2,
    lineage: [edited.versionId, versionId],
  });
  await remove(design.id, 7)
    .query({ baseLineage: `forgotten,${edited.versionId}` })
    .expect(200);
});

test('every save stays on record as it was answered, when its content comes back and after a deletion', async () => {
  const design = aDesign();
  const answers = [];
  for (const [base, name] of ['One', 'Two', 'One'].entries()) {
    answers.push((await save(quilter, { ...design, name }, base)).body);
  }
  await remove(design.id, 3).expect(200);
  const onRecord = (version: unknown) => quilter.get(`/designs/${design.id}/versions/${version}`);
  for (const answer of answers) await onRecord(answer.version).expect(200, answer);
  await onRecord(5).expect(404);
  await onRecord('last').expect(400);
});

test('a deletion is listed, is safe to repeat, and is refused over an edit that its device has not seen', async () => {
  const design = aDesign();
  await save(quilter, design);
  await save(quilter, { ...design, name: 'Edited' }, 1);
  await remove(design.id, 1).expect(409);
  expect(await versionFrom(remove(design.id, 2))).toBe(3);
  expect(await versionFrom(remove(design.id, 2))).toBe(3);
  expect(await listed(design.id)).toMatchObject({ version: 3, deleted: true });
  await quilter.get(`/designs/${design.id}`).expect(404);
});

test('a resent save does not undo a deletion, but a new edit does, under a version never used before', async () => {
  const design = aDesign();
  const { body: firstAnswer } = await save(quilter, design);
  await remove(design.id, 1);
  await save(quilter, design, 0).expect(200, firstAnswer);
  expect(await listed(design.id)).toMatchObject({ deleted: true });
  expect(await versionFrom(save(quilter, { ...design, name: 'Edited offline' }, 1))).toBe(3);
  expect(await listed(design.id)).toMatchObject({ deleted: false });
});

test.each([
  [{ name: '  ' }, 'design.name', 'Give the design a name'],
  [{ name: 'x'.repeat(61) }, 'design.name', 'at most 60'],
  [{ blockWidthIn: 5.9 }, 'design.blockWidthIn', 'from 6 to 120'],
  [{ blockHeightIn: 121 }, 'design.blockHeightIn', 'from 6 to 120'],
])('%j is refused at its field', async (changes, field, message) => {
  const { body } = await save(quilter, aDesign(changes)).expect(422);
  expect(body).toEqual({ code: 'invalid_input', field, message: expect.stringContaining(message) });
});

test('a design is not saved under the id of another', async () => {
  await quilter.put(`/designs/${randomUUID()}`).send({ baseVersion: 0, design: aDesign() }).expect(422);
});

test('the largest legal design is saved whole, and one piece more is refused by name', async () => {
  const longId = 'x'.repeat(48);
  const aPiece = () => ({ ...placementsOf(aMotif(longId, 2, longId))[0], pieceId: longId, groupId: randomUUID() });
  const design = aDesign({ placements: Array.from({ length: LIMITS.pieces }, aPiece) });
  await save(quilter, design).expect(200);
  expect((await quilter.get(`/designs/${design.id}`)).body.design).toEqual(design);
  const { body } = await save(quilter, { ...design, placements: [...design.placements, aPiece()] }, 1).expect(422);
  expect(body.message).toContain('4,000 pieces');
});

test('a save that a worker thread checks has the same content as one checked on the spot', async () => {
  const design = aDesign({ name: 'Lagune à l’aube 🌅' });
  const padded = JSON.stringify({ baseVersion: 0, design }) + ' '.repeat(100_000);
  await quilter.put(`/designs/${design.id}`).type('json').send(padded).expect(200);
  expect(await versionFrom(save(quilter, design))).toBe(1);
  expect((await quilter.get(`/designs/${design.id}`)).body.design).toEqual(design);
});

test('a million malformed shapes are refused without being looked at', async () => {
  const { body } = await save(quilter, aDesign({ ownMotifs: Array(1_000_000).fill({}) })).expect(413);
  expect(body.message).toContain('4,000 pieces');
});
