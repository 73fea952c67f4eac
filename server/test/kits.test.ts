import { kitQuoteSchema } from '@pressleaf/core/api';
import { materialsOf } from '@pressleaf/core/yardage';
import { bundledCatalog } from '@pressleaf/library';
import { importFabrics } from './support/artwork';
import {
  ADDRESS,
  aDesign,
  eventually,
  gemsOf,
  generate,
  itemsAt,
  kitRequest,
  MARKUP,
  orderKit,
  reportPayment,
  uploaded,
} from './support/journeys';
import { TestServer, useTestServer, type Quilter } from './support/testServer';

const server = useTestServer();
const design = () => aDesign({ name: MARKUP, backingFabricId: 'sand' });
let quilter: Quilter, patternId: string;
beforeEach(async () => {
  quilter = await server.customer();
  patternId = (await generate(quilter, await uploaded(quilter, design()))).id;
});

const quote = async (choice = {}) =>
  kitQuoteSchema.parse((await quilter.post('/kit-orders/quote').send({ patternId, ...choice })).body);
const refusalOf = async (request: object) => (await quilter.post('/kit-orders').send(request)).body.code;
const statusOf = async (id: string) => (await quilter.get(`/kit-orders/${id}`)).body.status;
const orderNow = async ({ id }) => (await quilter.get(`/kit-orders/${id}`)).body;
const checkoutCloses = ({ id }) => eventually(() => expect(server.processor.closedOrderIds).toContain(id));
async function mailsAbout({ number }) {
  const sent = () => server.outbox.sent.filter(mail => mail.subject.includes(number));
  await eventually(() => expect(sent()).not.toEqual([]));
  return sent();
}
const changeBacking = (column: string, value: string) =>
  importFabrics(server, `SKU,${column}\n${bundledCatalog().fabric('sand')?.sku},${value}`);

test("a kit holds the pattern's Buy amounts at the server's prices, and the address is remembered", async () => {
  const materials = materialsOf(design(), bundledCatalog());
  expect(await quote()).toMatchObject({ totalCents: materials.costCents, orderingOpen: true, address: null });
  const order = await orderKit(quilter, kitRequest(patternId));
  expect(order.lines).toMatchObject(materials.lines.map(line => ({ fabricId: line.fabricId, yards: line.buyYards })));
  expect(server.processor.checkouts.at(-1)).toMatchObject({ orderId: order.id, amountCents: materials.costCents });
  expect((await quote()).address).toEqual(ADDRESS);
});

test('a retry never orders or charges twice', async () => {
  const request = kitRequest(patternId);
  server.processor.isDown = true;
  expect(await refusalOf(request)).toBe('checkout_unavailable');
  server.processor.isDown = false;

  const [order, ...repeats] = await Promise.all([1, 2, 3].map(() => orderKit(quilter, request)));
  expect(repeats).toEqual([order, order]);
  await reportPayment(server, order).expect(204);
  expect(await orderKit(quilter, request)).toMatchObject({ status: 'paid', checkoutUrl: null });
  expect(await refusalOf({ ...request, address: { ...ADDRESS, city: 'Elsewhere' } })).toBe('order_changed');
  expect(await itemsAt(quilter, '/kit-orders')).toHaveLength(1);
  expect(server.processor.checkouts.filter(checkout => checkout.orderId === order.id)).toHaveLength(1);
});

test("only the processor's verified result for the full amount marks an order paid, and for good", async () => {
  const order = await orderKit(quilter, kitRequest(patternId));
  await reportPayment(server, order, {}, { 'x-signature': 'made up' }).expect(400);
  await reportPayment(server, order, { amountCents: 1 }).expect(400);
  expect(await statusOf(order.id)).toBe('pending');

  const statuses = [];
  for (const outcome of ['declined', 'paid', 'declined', 'paid']) {
    await reportPayment(server, order, { outcome }).expect(204);
    statuses.push(await statusOf(order.id));
  }
  expect(statuses).toEqual(['failed', 'paid', 'paid', 'paid']);
  expect(await mailsAbout(order)).toEqual([
    { to: quilter.user.email, subject: `Your Pressleaf order ${order.number}`, text: expect.stringContaining(MARKUP) },
  ]);
});

test('staff list paid orders and mark them shipped', async () => {
  const order = await orderKit(quilter, kitRequest(patternId));
  await expect(server.admin('orders', 'ship', order.number)).rejects.toThrow('is not paid');
  await reportPayment(server, order);
  expect(await server.admin('orders', 'list', '--status', 'paid')).toContain(`${order.number}  paid`);
  await server.admin('orders', 'ship', order.number.toLowerCase());
  expect(await statusOf(order.id)).toBe('shipped');
});

test('a price that changed since the quote stops the order', async () => {
  const { totalCents } = await quote();
  await changeBacking('Price', '99');
  expect(await refusalOf({ ...kitRequest(patternId), expectedTotalCents: totalCents })).toBe('price_changed');
});

test('a discontinued fabric is flagged and blocks the order until it is swapped, which costs no gem', async () => {
  await changeBacking('Discontinued', 'yes');
  const [background, backing] = (await quote()).lines;
  expect([background.matches.length, backing.matches.length, backing.fabric.discontinued]).toEqual([0, 6, true]);
  expect(await refusalOf(kitRequest(patternId))).toBe('fabric_discontinued');
  expect(await refusalOf({ ...kitRequest(patternId), swaps: { sand: 'made-up' } })).toBe('unknown_artwork');

  const nearest = backing.matches[0].id;
  const order = await orderKit(quilter, { ...kitRequest(patternId), swaps: { sand: nearest } });
  expect(order.lines[1]).toMatchObject({ fabricId: nearest, yards: backing.buyYards });
  expect(await gemsOf(quilter)).toBe(4);
  await changeBacking('Discontinued', 'no');
});

test('an unpaid order loses its checkout when a fabric is discontinued, and a paid one stands', async () => {
  const paid = await orderKit(quilter, kitRequest(patternId));
  await reportPayment(server, paid).expect(204);
  const request = kitRequest(patternId);
  await orderKit(quilter, request);
  await changeBacking('Discontinued', 'yes');
  const closed = { status: 'failed', checkoutUrl: null };
  expect(await orderKit(quilter, request)).toMatchObject(closed);
  expect(await itemsAt(quilter, '/kit-orders')).toMatchObject([closed, { status: 'paid' }]);
  await checkoutCloses(request);

  // It was shown as not charged, so it stays closed even if the fabric comes back.
  await changeBacking('Discontinued', 'no');
  await reportPayment(server, await orderNow(request)).expect(204);
  expect(await orderNow(request)).toMatchObject({ ...closed, closure: 'discontinued', refund: 'due' });
});

test('ordering a pattern again closes its unpaid order, and a payment that still comes is refunded', async () => {
  const otherKit = await orderKit(quilter, kitRequest((await generate(quilter, await uploaded(quilter))).id));
  const first = await orderKit(quilter, kitRequest(patternId));
  const second = await orderKit(quilter, kitRequest(patternId));
  const statuses = () => Promise.all([otherKit, first, second].map(({ id }) => statusOf(id)));
  expect(await statuses()).toEqual(['pending', 'failed', 'pending']);
  await checkoutCloses(first);
  expect(server.processor.closedOrderIds).not.toContain(second.id);

  for (const order of [second, first, first]) await reportPayment(server, order).expect(204);
  expect(await statuses()).toEqual(['pending', 'failed', 'paid']);
  expect(await orderNow(first)).toMatchObject({ closure: 'replaced', refund: 'due' });
  expect(await mailsAbout(first)).toMatchObject([{ subject: expect.stringContaining('We will refund') }]);
  expect(await server.admin('orders', 'list', '--status', 'paid')).not.toContain(first.number);
  await expect(server.admin('orders', 'ship', first.number)).rejects.toThrow('refunded, not shipped');

  expect(await server.admin('orders', 'refunds')).toContain(first.number);
  await server.admin('orders', 'refunded', first.number);
  await reportPayment(server, first).expect(204);
  expect(await server.admin('orders', 'refunds')).not.toContain(first.number);
  expect((await orderNow(first)).refund).toBe('made');
});

test('an order replaces an unpaid one for the same quilt on other paper or under another name', async () => {
  const first = await orderKit(quilter, kitRequest(patternId));
  const onA4 = await orderKit(quilter, kitRequest((await generate(quilter, { patternId, paper: 'a4' })).id));
  const renamed = await generate(quilter, await uploaded(quilter, { ...design(), name: 'Renamed' }));
  const last = await orderKit(quilter, kitRequest(renamed.id));
  const orders = await Promise.all([first, onA4, last].map(orderNow));
  expect(orders.map(order => order.closure)).toEqual(['replaced', 'replaced', null]);
  await checkoutCloses(first);
});

test('a declined order that was ordered again cannot be paid with another card', async () => {
  const declined = await orderKit(quilter, kitRequest(patternId));
  await reportPayment(server, declined, { outcome: 'declined' });
  await orderKit(quilter, kitRequest(patternId));
  await checkoutCloses(declined);
  await reportPayment(server, declined).expect(204);
  expect(await orderNow(declined)).toMatchObject({ status: 'failed', refund: 'due' });
});

test('cancelling leaves a paid order paid, and deleting the account cancels an unpaid one', async () => {
  const paid = await orderKit(quilter, kitRequest(patternId));
  await reportPayment(server, paid);
  expect((await quilter.post(`/kit-orders/${paid.id}/cancel`)).body).toMatchObject({ status: 'paid', closure: null });
  const unpaid = await orderKit(quilter, kitRequest(patternId));
  await quilter.delete('/account').expect(204);
  await reportPayment(server, unpaid).expect(204);
  expect(await server.admin('orders', 'list')).toContain(`${unpaid.number}  refund due`);
});

test('after a restore no order number repeats, and staff see the payment for a forgotten order', async () => {
  const [backup, restored] = [server.newFolder(), new TestServer()];
  await server.admin('backup', backup);
  const forgotten = await orderKit(quilter, kitRequest(patternId));
  try {
    await restored.admin('restore', backup);
    restored.clock.advance(server.clock.now() - restored.clock.now() + 1000);
    await restored.start();
    const next = await orderKit(await restored.signIn(quilter.user.email), kitRequest(patternId));
    expect(Number(next.number.slice(4))).toBeGreaterThan(Number(forgotten.number.slice(4)));

    for (const outcome of ['declined', 'paid', 'paid'])
      await reportPayment(restored, forgotten, { outcome }).expect(204);
    expect(await restored.admin('orders', 'list')).toContain('to refund: see "orders refunds"');
    expect((await restored.admin('orders', 'refunds')).split(forgotten.id)).toHaveLength(2);
    await restored.admin('orders', 'refunded', forgotten.id);
    await expect(restored.admin('orders', 'refunded', forgotten.id)).rejects.toThrow('No refund is due');
  } finally {
    await restored.discard();
  }
});

test('a fabric that is at home is left out of the total and the order, even a discontinued one', async () => {
  await changeBacking('Discontinued', 'yes');
  const { lines, totalCents } = await quote({ atHome: ['sand'] });
  expect(lines).toMatchObject([{ included: true, priceCents: totalCents }, { included: false }]);
  const request = { ...kitRequest(patternId), atHome: ['sand'] };
  expect(await orderKit(quilter, request)).toMatchObject({ totalCents, lines: [{ fabricId: 'cream' }] });
  expect(await refusalOf({ ...request, atHome: [] })).toBe('order_changed');
  expect(await refusalOf({ ...kitRequest(patternId), atHome: ['sand', 'cream'] })).toBe('invalid_input');
  await changeBacking('Discontinued', 'no');
});

test('a US address needs its state', async () => {
  const request = { ...kitRequest(patternId), address: { ...ADDRESS, region: '', postalCode: '4' } };
  expect((await quilter.post('/kit-orders').send(request).expect(422)).body.field).toBe('address.region');
});

test('a kit is priced from the amounts stored with its pattern, less the quilter’s own fabrics', async () => {
  const files = { pdf: Buffer.from('pdf'), cutFiles: Buffer.from('zip') };
  const materials = ['cream', 'own-dress'].map(fabricId => ({ fabricId, yards: 7, buyYards: 9 }));
  jest.spyOn(server.renderer, 'pattern').mockResolvedValueOnce({ files, materials });
  patternId = (await generate(quilter, await uploaded(quilter))).id;
  expect((await quote()).lines).toMatchObject([{ patternFabricId: 'cream', yards: 7, buyYards: 9 }]);
});

test('with no card processor a kit is listed, but ordering is closed', async () => {
  await server.restart({ noCardProcessor: true });
  quilter = await server.signIn(quilter.user.email);
  expect(await quote()).toMatchObject({ orderingOpen: false, lines: { length: 2 } });
  expect(await refusalOf(kitRequest(patternId))).toBe('ordering_closed');
  expect(await itemsAt(quilter, '/kit-orders')).toEqual([]);
});
