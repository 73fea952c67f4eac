import type { User } from '@pressleaf/core/api';
import { doubleTap } from '../support/doubleTap';
import { expect, test } from '../support/fixtures';
import { gemsOf, openFromAccount, wallet } from '../support/quilts';

const DAY_MS = 86_400_000;
const shown = (time: number) => new Date(time).toLocaleDateString('en-US', { dateStyle: 'medium' });

test('Acceptance check 8: a 30-day pass moves an active pass’s expiry 30 days later', async ({ phone, backend }) => {
  const session = await phone.signIn({ passDays: 10 });
  const before = Date.parse(session.user.passExpiresAt ?? '');
  await openFromAccount(phone, 'Store');
  await expect(wallet(phone)).toContainText(`Pass expires ${shown(before)}`);

  await doubleTap(phone.button(/^Buy 30-day pass/));
  await expect(wallet(phone)).toContainText(`Pass expires ${shown(before + 30 * DAY_MS)}`);
  const { passExpiresAt } = await backend.call<User>('GET /account', { as: session });
  expect(Date.parse(passExpiresAt ?? '') - before).toBe(30 * DAY_MS);

  await phone.tap('Back');
  await phone.tap('Purchase history');
  await expect(phone.text(/^30-day pass$/)).toBeVisible();
});

test('A canceled, refused or unavailable purchase says so and changes nothing; a slow one spins', async ({
  phone,
  backend,
}) => {
  const session = await phone.signIn({ gems: 1 });
  await openFromAccount(phone, 'Store');
  const buy = phone.button(/^Buy 5 gems/);
  for (const [outcome, words] of [
    ['cancel', 'Purchase canceled'],
    ['refuse', 'The payment was declined'],
    ['unavailable', 'Purchases are unavailable'],
  ] as const) {
    await phone.setPurchaseOutcome(outcome);
    await buy.tap();
    await expect(phone.text(words)).toBeVisible();
    expect(await gemsOf(backend, session)).toBe(1);
  }

  await phone.setPurchaseOutcome('stall');
  await buy.dblclick();
  await expect(buy).toHaveAttribute('aria-busy', 'true');
  await expect(phone.button(/^Buy 1 gem /)).toBeDisabled();
  await phone.setPurchaseOutcome('succeed');
  await expect(wallet(phone)).toContainText('6 gems');
  expect(await backend.call(`GET /dev/receipts?userId=${session.user.id}`)).toHaveLength(1);
});

test('A purchase cut off before the server answered keeps a notice until it is credited', async ({
  phone,
  backend,
}) => {
  const session = await phone.signIn();
  await openFromAccount(phone, 'Store');
  await phone.page.route('**/entitlements', route => route.abort());
  await phone.tap(/^Buy 5 gems/);
  await expect(phone.text('Your purchase went through')).toBeVisible();
  await expect(phone.text("You're offline")).toBeVisible();
  expect(await gemsOf(backend, session)).toBe(0);

  await phone.restart();
  await openFromAccount(phone, 'Store');
  await expect(phone.text('Your purchase went through')).toBeVisible();

  await phone.page.unroute('**/entitlements');
  await phone.restart();
  await expect.poll(() => gemsOf(backend, session)).toBe(5);
  await openFromAccount(phone, 'Store');
  await expect(wallet(phone)).toContainText('5 gems');
  await expect(phone.text('Your purchase went through')).toBeHidden();
});

test('With no billing vendor, the Store says that buying is not open', async ({ phone }) => {
  await phone.page.route('**/store', async route =>
    route.fulfill({ response: await route.fetch(), json: { buyingOpen: false } }),
  );
  await phone.signIn({ gems: 2 });
  await openFromAccount(phone, 'Store');
  await expect(phone.text('Buying is not open yet')).toBeVisible();
  await expect(wallet(phone)).toContainText('2 gems');
});

test('Restore credits a purchase that the app never saw, once', async ({ phone, backend }) => {
  const { user } = await phone.signIn();
  await backend.call('POST /dev/receipts', { body: { userId: user.id, productId: 'gems-5' } });
  await openFromAccount(phone, 'Store', 'Restore purchases');
  await expect(phone.text('1 purchase restored.')).toBeVisible();
  await phone.tap('Restore purchases');
  await expect(phone.text('Your purchases are up to date.')).toBeVisible();
  await expect(wallet(phone)).toContainText('5 gems');
});
