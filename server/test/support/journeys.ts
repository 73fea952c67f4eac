import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { newDesign, placementSchema, type Design, type Motif } from '@pressleaf/core';
import { galleryItemSchema, kitOrderSchema, patternSchema, type KitOrder, type Pattern } from '@pressleaf/core/api';
import { GENUINE } from './doubles';
import type { Quilter, TestServer } from './testServer';

export const MARKUP = `"><script>alert('&')</script>`;

export const ADDRESS = {
  name: 'Test Recipient',
  line1: '12 Bobbin Lane',
  line2: '',
  city: 'Paducah',
  region: 'KY',
  postalCode: '42001',
  country: 'United States',
};

export const aDesign = (changes: Partial<Design> = {}): Design => ({
  ...newDesign({
    id: randomUUID(),
    name: 'Heron Lake',
    blockWidthIn: 20,
    blockHeightIn: 20,
    backgroundFabricId: 'cream',
  }),
  ...changes,
});

let originals = 0;

/** Unlike any other design, since the gallery refuses a copy of a quilt that it has. */
export const anOriginal = (changes: Partial<Design> = {}) =>
  aDesign({ blockWidthIn: 30 + ++originals / 8, ...changes });

export function placementsOf(motif: Motif) {
  const object = { objectId: randomUUID(), x: 5, y: 5, scale: 1, rotationDeg: 0, flipH: false, flipV: false };
  return motif.pieces.map(({ pieceId, defaultFabricId: fabricId }, z) =>
    placementSchema.parse({ ...object, id: randomUUID(), motifId: motif.id, pieceId, fabricId, z }),
  );
}

export const save = (quilter: Quilter, design: Design, baseVersion = 0) =>
  quilter.put(`/designs/${design.id}`).send({ baseVersion, design });

/** Saves a design, and returns the request for its pattern. */
export async function uploaded(quilter: Quilter, design = aDesign()) {
  const { body } = await save(quilter, design).expect(200);
  return { designId: design.id, designVersion: body.version, paper: 'letter', submitToStore: false };
}

const isOver = (pattern: Pattern) => pattern.status === 'ready' || pattern.status === 'failed';

export async function patternOnce(quilter: Pick<Quilter, 'get'>, id: string, isThere = isOver) {
  for (;;) {
    const pattern = patternSchema.parse((await quilter.get(`/patterns/${id}`).expect(200)).body);
    if (isThere(pattern)) return pattern;
    await setTimeout(10);
  }
}

export async function generate(quilter: Quilter, request: object) {
  const { body } = await quilter.post('/patterns').send(request).expect(201);
  return patternOnce(quilter, body.id);
}

export const quote = async (quilter: Quilter, request: object) =>
  (await quilter.get('/patterns/quote').query(request)).body;

/** Starts a pattern and leaves it halfway, until `release` is called. */
export async function startHeld(server: TestServer, quilter: Quilter, request: object) {
  const release = server.renderer.hold();
  const { id } = (await quilter.post('/patterns').send(request).expect(201)).body;
  return { release, pattern: await patternOnce(quilter, id, pattern => pattern.progress > 0) };
}

/** Asks until the reply is no longer `working`. */
export async function whenDone(ask: () => ReturnType<Quilter['get']>) {
  for (;;) {
    const { body } = await ask().expect(200);
    if (body.status !== 'working') return body;
  }
}

export const submit = async (author: Quilter, design = anOriginal()) =>
  generate(author, { ...(await uploaded(author, design)), submitToStore: true, hasRightToShare: true });

export async function publish(author: Quilter, moderator: Quilter, design = anOriginal()) {
  const pattern = await submit(author, design);
  await moderator.post(`/moderation/submissions/${pattern.id}`).send({ decision: 'approve' }).expect(204);
  return galleryItemSchema.parse((await author.get('/gallery?limit=1')).body.items[0]);
}

export const gemsOf = async (quilter: Pick<Quilter, 'get'>) => (await quilter.get('/account')).body.gemBalance;

export async function itemsAt(quilter: Pick<Quilter, 'get'>, path: string, limit = 100) {
  const items = [];
  let cursor;
  do {
    const { body } = await quilter.get(path).query({ limit, cursor }).expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export const kitRequest = (patternId: string) => ({ id: randomUUID(), patternId, address: ADDRESS });

export const orderKit = async (quilter: Quilter, request: object) =>
  kitOrderSchema.parse((await quilter.post('/kit-orders').send(request).expect(201)).body);

export const reportPayment = (server: TestServer, order: KitOrder, changes = {}, headers = GENUINE) =>
  server.guest
    .post('/kit-orders/payment-result')
    .set(headers)
    .send({ orderId: order.id, amountCents: order.totalCents, currency: 'USD', outcome: 'paid', ...changes });

/** Waits for work that the server does after it has answered. */
export async function eventually(check: () => unknown) {
  for (let triesLeft = 500; ; triesLeft--) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await setTimeout(10);
    }
  }
}
