import path from 'node:path';
import sharp from 'sharp';
import { PHONE } from '../support/browser';
import { publisherQuilt } from '../support/scenes';
import { expect, stillOf, test } from './camera';

test.use({ viewport: PHONE.viewport, deviceScaleFactor: 1 });

test('the screens in the README', async ({ phone, editor }) => {
  const screens: Buffer[] = [];
  const take = async () => screens.push(await stillOf(phone.page));
  await phone.signIn({ gems: 1 });
  await editor.load(publisherQuilt('Heron Lake'));
  await take();
  await phone.tap('Motifs');
  await phone.tap(/^Dogs and cats/);
  await take();
  await editor.use('Close', 'Color', 'Colorways', 'Autumn');
  await expect(phone.button('Winter').locator('path').first()).toBeAttached();
  await take();
  await editor.use('Done', 'Generate Pattern');
  await expect(phone.text(/^(Easy|Intermediate|Advanced)$/)).toBeVisible({ timeout: 90_000 });
  await take();
  await sharp(screens, { join: { across: screens.length, shim: 16, background: '#3e3e41' } })
    .jpeg({ quality: 85 })
    .toFile(path.resolve(__dirname, '../../docs/images/screens.jpg'));
});
