import { samplePhoto } from '@pressleaf/core/test';
import { SETTING_KEYS } from '@pressleaf/dev/browser/settings';
import { bundledCatalog } from '@pressleaf/library';
import sharp from 'sharp';
import { expect, near, plus, test } from '../support/editorFixtures';
import { choosePhoto, startDogPortrait, touchAt } from '../support/photos';

test('a guest makes a pet portrait from a photo, offline', async ({ phone, editor }) => {
  await phone.setOffline(true);
  await startDogPortrait(phone);
  await expect(phone.button('Next')).toBeEnabled();
  await touchAt(phone, 'cropped photo', [90, 1]);
  await expect(phone.button('Next')).toBeEnabled();
  await phone.tap('Undo');
  await phone.tap('Next');

  await expect(phone.text(/(7\d|80)\spieces/)).toBeVisible();
  await touchAt(phone, 'Pieces', [22, 50], [-5, 50]);
  await expect(phone.text(/(1\d|20)\spieces/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Detail');
  await touchAt(phone, 'in fabric', [58, 35]);
  await expect(phone.button('Clear')).toBeEnabled();
  await phone.tap('Background');
  await phone.tap(new RegExp(`^${bundledCatalog().fabric('indigo')?.name}`));
  await phone.tap('Add to quilt');

  await expect(editor.infoBox).toContainText(/(1\d|2[01])\spieces/);
  editor.name = 'Photo Quilt';
  const { ownMotifs, placements, backgroundFabricId } = await editor.saved();
  expect(backgroundFabricId).toBe('indigo');
  expect(ownMotifs[0]?.pieces).toHaveLength(placements.length);
  expect(ownMotifs[0]?.heightIn).toBeLessThan(18.5);
  await phone.tap('Undo');
  expect((await editor.saved()).ownMotifs).toEqual([]);
});

test('a refused camera and a damaged picture are explained, and a huge sideways photo opens upright', async ({
  phone,
  editor,
}) => {
  await editor.start();
  await editor.use('Create', 'Photo');
  await phone.page.evaluate(key => localStorage.setItem(key, 'yes'), SETTING_KEYS.cameraRefused);
  await phone.tap('Take a photo');
  await expect(phone.text('Pressleaf is not allowed to use the camera')).toBeVisible();
  await choosePhoto(phone, { name: 'torn.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('torn') });
  await expect(phone.text('This picture cannot be opened')).toBeVisible();

  const huge = sharp({ create: { width: 8000, height: 6000, channels: 3, background: 'gray' } });
  const buffer = await huge.withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await choosePhoto(phone, { name: 'huge.jpg', mimeType: 'image/jpeg', buffer });
  const { width = 0, height = 0 } = (await phone.page.getByRole('img', { name: 'part to keep' }).boundingBox()) ?? {};
  expect(width / height).toBeCloseTo(0.75);
  await phone.expectAccessible();
});

test('a traced photo is moved, sized and hidden, lasts over a restart, and is no part of the design', async ({
  phone,
  editor,
}) => {
  await editor.start();
  const design = await editor.saved();
  const stored = async () => (await editor.storage.summaries())[0]?.tracePhoto;
  const shown = phone.page.getByTestId('trace-photo');
  await editor.use('Create', 'Trace');
  await choosePhoto(phone, samplePhoto('cat'));
  await expect(shown).toBeVisible();
  await editor.settle();

  const corner = await editor.handle('Resize');
  await editor.fingers.drag(corner, plus(corner, -60, -40));
  await editor.drag({ x: 10, y: 10 }, { x: 13, y: 8 });
  await expect.poll(stored).toMatchObject({ center: near({ x: 13, y: 8 }, 0) });
  expect((await stored())?.widthIn).toBeLessThan(16);

  await phone.restart();
  await editor.open(design.name);
  await expect(shown).toBeVisible();
  expect(await editor.saved()).toEqual(design);
  await editor.use('Create', 'Trace', 'Hidden');
  await expect(shown).toBeHidden();
  expect(await phone.storedFiles()).toContainEqual(expect.stringContaining('.photo'));
  await phone.tap('Remove the photo');
  await expect.poll(() => phone.storedFiles()).not.toContainEqual(expect.stringContaining('.photo'));
});
