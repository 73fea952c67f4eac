import type { Fabric } from '@pressleaf/core';
import type { KitOrder } from '@pressleaf/core/api';
import fabrics from '@pressleaf/library/catalog/fabrics.json';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { foxQuilt, listed, openFromAccount, readyPattern } from '../support/quilts';

const ADDRESS = {
  'Full name': 'A. Quilter',
  'Street address': '1 Main St',
  City: 'Paducah',
  'State or province': 'KY',
  'ZIP or postal code': '42001',
};

const ONE_ORDER = /\/kit-orders\/[\da-f-]{36}$/;

async function fillAddress(phone: Phone) {
  for (const [field, text] of Object.entries(ADDRESS)) await phone.field(field).fill(text);
}

async function openCheckout(phone: Phone) {
  const [checkout] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap(/^Pay /)]);
  await expect(checkout.getByRole('button', { name: 'Pay' })).toBeVisible();
  return checkout;
}

async function checkOut(phone: Phone, answer: 'Pay' | 'Decline') {
  const checkout = await openCheckout(phone);
  await checkout.getByRole('button', { name: answer }).click();
  await expect(checkout.getByRole('button', { name: answer })).toBeHidden();
  await checkout.close();
}

test('Acceptance check 12: a discontinued fabric is flagged and blocks checkout until swapped', async ({
  phone,
  backend,
}) => {
  const borderFabricId = fabrics.findLast(fabric => !fabric.discontinued)?.id;
  const setDiscontinued = (discontinued: boolean) =>
    backend.call<Fabric>(`POST /dev/fabrics/${borderFabricId}`, { body: { discontinued } });
  const design = foxQuilt({ borderFabricId });
  const session = await phone.signIn({ gems: 1 });
  await readyPattern(backend, session, design);
  const gone = await setDiscontinued(true);

  await openFromAccount(phone, 'My Patterns', design.name, 'Order Kit');
  await expect(phone.text(gone.sku).locator('..')).toContainText('Discontinued');
  await fillAddress(phone);
  await expect(phone.button(/^Pay /)).toBeDisabled();
  await phone.expectAccessible();

  const match = phone.page.getByRole('group', { name: 'Swap for a close match' }).getByRole('button').first();
  const chosenBeforePriced = expect(match).toHaveAttribute('aria-pressed', 'true');
  await phone.page.route('**/kit-orders/quote', route => chosenBeforePriced.then(() => route.continue()));
  await Promise.all([chosenBeforePriced, match.tap()]);
  await expect(phone.text('Swapped in')).toBeVisible();
  await checkOut(phone, 'Pay');
  await expect(phone.text('Order confirmed')).toBeVisible();
  const [order] = await listed<KitOrder>(backend, '/kit-orders', session);
  expect(order?.lines.map(line => line.fabricId)).not.toContain(gone.id);
  await setDiscontinued(false);
});

test('A kit is ordered once through a lost reply and a declined card, and its address is remembered', async ({
  phone,
  backend,
}) => {
  const session = await phone.signIn({ gems: 1 });
  const statuses = async () => (await listed<KitOrder>(backend, '/kit-orders', session)).map(order => order.status);
  await readyPattern(backend, session);
  await openFromAccount(phone, 'My Patterns', 'Fox at Dawn', 'Order Kit', 'Pay ');
  await expect(phone.text('Enter the street address')).toBeVisible();
  await fillAddress(phone);

  await phone.page.route('**/kit-orders', route => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.tap(/^Pay /);
  await expect(phone.text("You're offline")).toBeVisible();
  await phone.page.route(ONE_ORDER, route => route.abort());
  await checkOut(phone, 'Decline');
  await expect(phone.button('Open checkout'), 'a placed order shows without another call').toBeVisible();
  await phone.page.unroute(ONE_ORDER);
  await expect(phone.text('This order was not paid')).toBeVisible();
  expect(await statuses()).toEqual(['failed']);

  await phone.tap('Try again');
  await checkOut(phone, 'Pay');
  await expect(phone.text('Order confirmed')).toBeVisible();
  await phone.expectAccessible();
  expect(await statuses()).toEqual(['paid', 'failed']);

  await phone.tap('Done');
  await phone.tap('Order Kit');
  await expect(phone.field('City')).toHaveValue(ADDRESS.City);
  await phone.restart();
  await openFromAccount(phone, 'Kit orders');
  await expect(phone.text(/^Paid$/)).toBeVisible();
});

test('A corrected address makes one kit, without the fabric that is at home, and an unpaid order can be canceled', async ({
  phone,
  backend,
}) => {
  const session = await phone.signIn({ gems: 1 });
  await readyPattern(backend, session);
  await openFromAccount(phone, 'My Patterns', 'Fox at Dawn', 'Order Kit');
  await fillAddress(phone);
  await (await openCheckout(phone)).close();
  for (const label of ['Cancel order', 'Yes, cancel it']) await phone.tap(label);
  await expect(phone.text('This order was canceled')).toBeVisible();

  await phone.restart();
  await openFromAccount(phone, 'My Patterns', 'Fox at Dawn', 'Order Kit');
  await phone.page.getByRole('checkbox').first().tap();
  await expect(phone.text(/^At home$/)).toBeVisible();
  await phone.field('City').fill('Wrong Town');
  const stale = await openCheckout(phone);
  await Promise.all([phone.page.waitForResponse('**/kit-orders/quote'), phone.tap('Back')]);
  await phone.field('City').fill(ADDRESS.City);
  await checkOut(phone, 'Pay');
  await expect(phone.text('Order confirmed')).toBeVisible();

  await stale.getByRole('button', { name: 'Pay' }).click();
  await expect(stale.getByRole('status')).toContainText('This checkout is closed');
  const orders = await listed<KitOrder>(backend, '/kit-orders', session);
  expect(orders).toMatchObject([
    { status: 'paid', address: { city: ADDRESS.City }, lines: orders[2]?.lines.slice(1) },
    { closure: 'replaced', refund: 'none' },
    { closure: 'cancelled' },
  ]);
});
