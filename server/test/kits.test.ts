import { kitQuoteSchema } from '@pressleaf/core/api';
import { materialsOf } from '@pressleaf/core/yardage';
import { bundledCatalog } from '@pressleaf/library';
import { importFabrics } from './support/artwork';
import {
  ADDRESS,
  aDesign,
  gemsOf,
  generate,
  itemsAt,
  kitRequest,
  MARKUP,
  orderKit,
  reportPayment,
  uploaded,
} from './support/journeys';
import { useTestServer, type Quilter } from './support/testServer';

const server = useTestServer();
const design = () => aDesign({ name: MARKUP, backingFabricId: 'sand' });
let quilter: Quilter, patternId: string;
beforeEach(async () => {
  quilter = await server.customer();
  patternId = (await generate(quilter, await uploaded(quilter, design()))).id;
});

const quote = async (swaps = {}) =>
  kitQuoteSchema.parse((await quilter.post('/kit-orders/quote').send({ patternId, swaps })).body);
const refusalOf = async (request: object) => (await quilter.post('/kit-orders').send(request)).body.code;
const statusOf = async (id: string) => (await quilter.get(`/kit-orders/${id}`)).body.status;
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
  expect(server.outbox.sent.filter(mail => mail.subject.includes(order.number))).toEqual([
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
  await changeBacking('Discontinued', 'no');
});

test('ordering a pattern again replaces its unpaid order, but a payment for that one still counts', async () => {
  const otherKit = await orderKit(quilter, kitRequest((await generate(quilter, await uploaded(quilter))).id));
  const first = await orderKit(quilter, kitRequest(patternId));
  const second = await orderKit(quilter, kitRequest(patternId));
  expect(await Promise.all([otherKit, first, second].map(({ id }) => statusOf(id)))).toEqual([
    'pending',
    'failed',
    'pending',
  ]);
  await reportPayment(server, first).expect(204);
  expect(await statusOf(first.id)).toBe('paid');
});

test('with no card processor a kit is listed, but ordering is closed', async () => {
  await server.restart({ noCardProcessor: true });
  quilter = await server.signIn(quilter.user.email);
  expect(await quote()).toMatchObject({ orderingOpen: false, lines: { length: 2 } });
  expect(await refusalOf(kitRequest(patternId))).toBe('ordering_closed');
  expect(await itemsAt(quilter, '/kit-orders')).toEqual([]);
});
