import { DAY_MS } from '../src/shared/time';
import { BillingVendor } from './support/doubles';
import { gemsOf, itemsAt } from './support/journeys';
import { useTestServer, type Quilter } from './support/testServer';

const server = useTestServer();
const claim = (quilter: Quilter, receipt: string) => quilter.post('/entitlements').send({ receipt });

test('a receipt credits once, however often it is sent', async () => {
  const quilter = await server.signIn();
  const receipt = await server.vendor.receipt(quilter.user.id, 'gems-5');
  const replies = await Promise.all(Array.from({ length: 10 }, () => claim(quilter, receipt).expect(200)));
  expect(replies.filter(reply => reply.body.credited)).toHaveLength(1);
  expect(replies.map(reply => reply.body.gemBalance)).toEqual(Array(10).fill(5));
});

test("a forged or altered receipt, another user's, or one for no product credits nothing", async () => {
  const [quilter, other] = [await server.signIn(), await server.signIn()];
  const theirs = await server.vendor.receipt(other.user.id, 'gems-5', 'their-transaction');
  await claim(quilter, theirs).expect(422);
  await claim(other, theirs).expect(200);

  const [header, , signature] = (await server.vendor.receipt(quilter.user.id, 'gems-1')).split('.');
  const forged = await new BillingVendor().receipt(quilter.user.id, 'gems-12');
  for (const receipt of [
    theirs,
    forged,
    [header, forged.split('.')[1], signature].join('.'),
    await server.vendor.receipt(quilter.user.id, 'gems-5', 'their-transaction'),
    await server.vendor.receipt(quilter.user.id, 'gems-1000'),
  ]) {
    expect((await claim(quilter, receipt).expect(422)).body.code).toBe('receipt_refused');
  }
  expect([await gemsOf(quilter), await gemsOf(other)]).toEqual([0, 5]);
});

test('a pass extends from its expiry while active, never renews, and starts from today once run out', async () => {
  const quilter = await server.signIn();
  const expiry = async () => Date.parse((await server.buy(quilter, 'pass-30')).passExpiresAt);
  const first = await expiry();
  server.clock.advance(20 * DAY_MS);
  expect((await expiry()) - first).toBe(30 * DAY_MS);
  server.clock.advance(100 * DAY_MS);
  expect((await quilter.get('/account')).body.hasActivePass).toBe(false);
  expect(((await expiry()) - server.clock.now()) / DAY_MS).toBeCloseTo(30);
});

test('the history lists purchases newest first, across pages', async () => {
  const quilter = await server.signIn();
  const bought = ['gems-1', 'pass-365', 'gems-12'];
  for (const productId of bought) await server.buy(quilter, productId);
  expect((await itemsAt(quilter, '/entitlements', 2)).map(item => item.productId)).toEqual(bought.reverse());
});

test('staff grant gems and passes, which show in the history', async () => {
  const quilter = await server.signIn();
  const { email } = quilter.user;
  expect(await server.admin('gems', 'grant', email.toUpperCase(), '3')).toBe(`${email} now has 3 gems.`);
  await server.admin('passes', 'grant', email, '14');
  for (const count of ['0', '1.5', 'many', '100000']) {
    await expect(server.admin('gems', 'grant', email, count)).rejects.toThrow('a whole number from 1 to 1000');
  }
  await expect(server.admin('passes', 'grant', 'nobody@example.com', '1')).rejects.toThrow('No account has');
  expect((await quilter.get('/account')).body).toMatchObject({ gemBalance: 3, hasActivePass: true });
  expect(await itemsAt(quilter, '/entitlements')).toMatchObject([
    { productId: 'grant', kind: 'pass', daysGranted: 14 },
    { productId: 'grant', kind: 'gems', quantity: 3 },
  ]);
});

test('with no key configured, buying is not open and every receipt is refused', async () => {
  await (await server.signIn()).get('/store').expect(200, { buyingOpen: true });
  await server.restart({ settings: { RECEIPT_PUBLIC_KEY: '' } });
  const quilter = await server.signIn();
  await quilter.get('/store').expect(200, { buyingOpen: false });
  await claim(quilter, await server.vendor.receipt(quilter.user.id, 'gems-1')).expect(422);
});
