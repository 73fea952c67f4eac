import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { openFromAccount, openGeneratePattern, pdfPage, publishedQuilt, UNTIL_MADE, wallet } from '../support/quilts';

async function failsThenRetries(phone: Phone, act: () => Promise<void>, result: Locator) {
  await phone.setServerReachable(false);
  await act();
  await expect(phone.text("You're offline")).toBeVisible();
  await phone.setServerReachable(true);
  await phone.button('Retry').first().tap();
  await expect(result).toBeVisible(UNTIL_MADE);
  await expect(phone.text("You're offline")).toBeHidden();
}

test('Generation, kit orders, the Store and the Gallery say "You\'re offline" and recover on Retry', async ({
  phone,
  backend,
}) => {
  await publishedQuilt(backend, 'Patient Fox');
  await openGeneratePattern(phone, { gems: 1 });
  await expect(phone.text('You have 1 gem.')).toBeVisible();
  await failsThenRetries(phone, () => phone.tap('Generate'), pdfPage(phone));
  await failsThenRetries(phone, () => phone.tap('Order Kit'), phone.button(/^Pay /));
  await phone.restart();
  await failsThenRetries(phone, () => phone.openTab('Gallery'), phone.button(/^Patient Fox by /));
  // Each of these two screens makes two calls, and one Retry mends both.
  await failsThenRetries(phone, () => phone.tap(/^Patient Fox by /), phone.text('No comments yet'));
  await failsThenRetries(phone, () => phone.tap('Download Pattern'), phone.text('You have 0 gems.'));
  await phone.tap('Back');
  await phone.tap('Back');
  await failsThenRetries(phone, () => openFromAccount(phone, 'Store'), wallet(phone));
});

test('After airplane mode a screen recovers by itself', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.openTab('Gallery');
  await expect(phone.heading("You're offline")).toBeVisible();
  await phone.expectAccessible();
  await Promise.all([phone.page.waitForResponse('**/gallery?*'), phone.setOffline(false)]);
  await expect(phone.heading("You're offline")).toBeHidden();
});

test('A call that is never answered times out as offline', async ({ phone }) => {
  await phone.page.route('**/gallery?*', () => undefined);
  const calls = await phone.page.evaluateHandle(() => {
    const sent: XMLHttpRequest[] = [];
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      sent.push(this);
      send.call(this, body);
    };
    return sent;
  });
  await phone.openTab('Gallery');
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  // Skips the 15 s wait. A request's time limit does not follow the page's clock, so the limit itself is brought forward.
  await calls.evaluate(sent => sent.forEach(call => (call.timeout -= 14_999)));
  await expect(phone.heading("You're offline")).toBeVisible();
});
