import { DeviceStorage } from '../support/DeviceStorage';
import { EditorDriver } from '../support/EditorDriver';
import { Fingers } from '../support/Fingers';
import { expect, test } from '../support/fixtures';
import { foxQuilt, openFromAccount } from '../support/quilts';

test('A crash saves the open design and offers a way back', async ({ phone }) => {
  const editor = new EditorDriver(phone);
  await editor.start();
  await editor.addBorder();
  await phone.page.evaluate(() => {
    const { toLocaleString } = Number.prototype;
    const { error } = console;
    Number.prototype.toLocaleString = () => {
      throw new Error('A planted fault');
    };
    // Reporting it also mends it, and keeps it from failing the test.
    console.error = (...parts) => {
      if (String(parts).includes('A planted fault')) Number.prototype.toLocaleString = toLocaleString;
      else error(...parts);
    };
    document.querySelector<HTMLElement>('[aria-label="Generate Pattern"]')?.click();
  });
  await expect(phone.text('Your designs are saved on this device.')).toBeVisible();
  expect((await editor.storage.designs())[0]?.borders).toHaveLength(1);
  await phone.tap('Back to My Designs');
  await editor.open('Test Quilt');
});

test('A field stays above the keyboard, and a sheet closes when it is pulled down', async ({ phone }) => {
  await new DeviceStorage(phone.page).seed(foxQuilt());
  await phone.page.emulateMedia({ reducedMotion: 'no-preference' });
  await phone.restart();
  await openFromAccount(phone, 'Feedback', 'Link a design');
  const title = phone.heading('Which design?');
  await title.tap();
  const { x = 0, y = 0 } = (await title.boundingBox()) ?? {};
  await new Fingers(phone.page).drag({ x: x + 100, y }, { x: x + 100, y: y + 170 });
  await expect(title).toBeHidden();

  await phone.field('Message').tap();
  await phone.page.setViewportSize({ width: 390, height: 300 });
  await expect(phone.field('Message')).toBeInViewport({ ratio: 1 });
  // Where it cannot all fit, its first line still shows below the header.
  await phone.page.setViewportSize({ width: 390, height: 180 });
  await expect.poll(async () => Math.round((await phone.field('Message').boundingBox())?.y ?? 0)).toBe(53);
});
