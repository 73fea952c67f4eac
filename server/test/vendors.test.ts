// The card processor, the billing vendor and the mail server each refuse, hang, and answer late or twice.
import { OrderFollowUp } from '../src/modules/kits/application/order-follow-up';
import { ReceiptVerifier } from '../src/modules/store/domain/receipt-verifier';
import {
  eventually,
  gemsOf,
  generate,
  itemsAt,
  kitRequest,
  orderKit,
  reportPayment,
  uploaded,
} from './support/journeys';
import { useTestServer, type Quilter } from './support/testServer';

const server = useTestServer({ settings: { VENDOR_TIMEOUT_SEC: '1' } });
let quilter: Quilter, request: ReturnType<typeof kitRequest>;
beforeEach(async () => {
  quilter = await server.customer('gems-1');
  request = kitRequest((await generate(quilter, await uploaded(quilter))).id);
});
afterEach(() => jest.restoreAllMocks());

const refuseOnce = (vendor, method: string) => jest.spyOn(vendor, method).mockRejectedValueOnce(new Error('Refused'));

/** The vendor's next call hangs, until `answer` lets it go on as usual. */
function hangOnce(vendor, method: string) {
  const usual = vendor[method].bind(vendor);
  let answer = () => {};
  const answered = new Promise<void>(resolve => (answer = resolve));
  const calls = jest.spyOn(vendor, method).mockImplementationOnce((...given) => answered.then(() => usual(...given)));
  return { answer, calls };
}

const asked = (calls: jest.SpyInstance) => eventually(() => expect(calls).toHaveBeenCalled());
const theOrder = async () => (await quilter.get(`/kit-orders/${request.id}`).expect(200)).body;
const closings = () => server.processor.closedOrderIds.filter(id => id === request.id).length;
const mailsAbout = ({ number }) => server.outbox.sent.filter(mail => mail.subject.includes(number));

/** Runs what the server runs every minute, until the check passes. */
const afterSomeMinutes = (check: () => unknown) =>
  eventually(() => {
    server.app.get(OrderFollowUp).catchUp();
    return check();
  });

describe('the card processor', () => {
  describe.each([
    ['refuses', refuseOnce],
    ['hangs', hangOnce],
  ])('%s', (_, misbehave) => {
    test.each([
      ['checkout', { status: 'pending', checkoutUrl: expect.stringContaining('checkout.example') }, 'paid'],
      ['cancel', { status: 'failed', closure: 'cancelled', checkoutUrl: null }, 'failed'],
    ])('on opening a page, and the order still takes /%s', async (action, expected, afterPayment) => {
      misbehave(server.processor, 'openCheckout');
      expect((await quilter.post('/kit-orders').send(request).expect(503)).body.code).toBe('checkout_unavailable');
      expect(await theOrder()).toMatchObject({ status: 'pending', checkoutUrl: null });
      expect((await quilter.post(`/kit-orders/${request.id}/${action}`).expect(200)).body).toMatchObject(expected);
      await reportPayment(server, await theOrder()).expect(204);
      expect((await theOrder()).status).toBe(afterPayment);
    });

    test('on closing a page, which holds up no new order and is asked for again', async () => {
      await orderKit(quilter, request);
      misbehave(server.processor, 'closeCheckout');
      expect((await orderKit(quilter, kitRequest(request.patternId))).status).toBe('pending');
      await afterSomeMinutes(() => expect(closings()).toBeGreaterThan(0));
    });

    test('on verifying a result, which then counts when it is posted again', async () => {
      const order = await orderKit(quilter, request);
      misbehave(server.processor, 'verifyResult');
      await reportPayment(server, order).expect(500);
      expect((await theOrder()).status).toBe('pending');
      await reportPayment(server, order).expect(204);
      expect((await theOrder()).status).toBe('paid');
    });
  });

  test('opens a page late for an order that was cancelled meanwhile, and it is closed too', async () => {
    const { answer } = hangOnce(server.processor, 'openCheckout');
    await quilter.post('/kit-orders').send(request).expect(503);
    await quilter.post(`/kit-orders/${request.id}/cancel`).expect(200);
    await eventually(() => expect(closings()).toBe(1));
    expect((await theOrder()).closure).toBe('cancelled');
    answer();
    await eventually(() => expect(closings()).toBe(2));
    expect((await theOrder()).checkoutUrl).toBeNull();
  });

  test('reports one payment twice at once, and one kit is confirmed', async () => {
    const order = await orderKit(quilter, request);
    await Promise.all([1, 2].map(() => reportPayment(server, order).expect(204)));
    await afterSomeMinutes(() => expect(mailsAbout(order)).not.toEqual([]));
    expect(await theOrder()).toMatchObject({ status: 'paid', refund: 'none' });
    expect(mailsAbout(order)).toHaveLength(1);
  });
});

describe('the billing vendor', () => {
  const claim = (receipt: string) => quilter.post('/entitlements').send({ receipt });

  test.each([
    ['refuses', refuseOnce],
    ['hangs', hangOnce],
  ])('%s, and the receipt is credited when it is sent again', async (_, misbehave) => {
    const receipt = await server.vendor.receipt(quilter.user.id, 'gems-5');
    misbehave(server.app.get(ReceiptVerifier), 'verify');
    expect((await claim(receipt).expect(500)).body.code).toBe('server_error');
    expect(await gemsOf(quilter)).toBe(0);
    expect((await claim(receipt).expect(200)).body).toMatchObject({ credited: true, gemBalance: 5 });
  });

  test('answers the first try late, after a second was credited, and it counts once', async () => {
    const receipt = await server.vendor.receipt(quilter.user.id, 'gems-5');
    const { answer, calls } = hangOnce(server.app.get(ReceiptVerifier), 'verify');
    const first = claim(receipt).then();
    await asked(calls);
    await claim(receipt).expect(200);
    answer();
    expect((await first).body.credited).toBeFalsy();
    expect(await gemsOf(quilter)).toBe(5);
    expect(await itemsAt(quilter, '/entitlements')).toMatchObject([{ productId: 'gems-5' }, { productId: 'gems-1' }]);
  });
});

describe('the mail server', () => {
  test('refuses a confirmation, which is sent once it is back', async () => {
    const order = await orderKit(quilter, request);
    const calls = refuseOnce(server.outbox, 'send');
    await reportPayment(server, order).expect(204);
    await asked(calls);
    expect(mailsAbout(order)).toEqual([]);
    await afterSomeMinutes(() => expect(mailsAbout(order)).toHaveLength(1));
  });

  test('hangs on a confirmation, which holds up no payment or other mail, and is sent after a restart', async () => {
    const order = await orderKit(quilter, request);
    const { calls } = hangOnce(server.outbox, 'send');
    await reportPayment(server, order).expect(204);
    await asked(calls);
    const next = await orderKit(quilter, kitRequest(request.patternId));
    await reportPayment(server, next).expect(204);
    await eventually(() => expect(mailsAbout(next)).toHaveLength(1));
    await server.restart();
    await eventually(() => expect(mailsAbout(order)).toHaveLength(1));
    expect(mailsAbout(next)).toHaveLength(1);
  });

  test('takes a confirmation late, and is not given it twice meanwhile or afterwards', async () => {
    const order = await orderKit(quilter, request);
    const { answer, calls } = hangOnce(server.outbox, 'send');
    await reportPayment(server, order).expect(204);
    await asked(calls);
    await reportPayment(server, order).expect(204);
    answer();
    await afterSomeMinutes(() => expect(mailsAbout(order)).toHaveLength(1));
    await reportPayment(server, order).expect(204);
    await server.restart();
    expect(calls).toHaveBeenCalledTimes(1);
  });
});
