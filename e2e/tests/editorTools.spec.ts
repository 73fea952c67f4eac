import { setLocked } from '@pressleaf/core';
import { doubleTap } from '../support/doubleTap';
import { drawOval } from '../support/drawOval';
import { expect, near, test } from '../support/editorFixtures';
import { fabricName, objectIn, objectsIn, scene, spotOn } from '../support/scenes';

test('the toolbar and the Arrange menu work on the selection, and a double tap on Unlock deletes nothing', async ({
  phone,
  editor,
}) => {
  const design = scene(50, ['red-fox', 12, 12], ['poppy', 20, 20]);
  await editor.load(design);
  await editor.tapAt(spotOn(design));
  await editor.use('Bring forward', 'Flip vertically', 'Arrange', 'Lock');
  await phone.expectAccessible();
  await phone.tap('Done');
  expect(objectIn(await editor.saved(), 1)).toMatchObject({ motifId: 'red-fox', flipV: true, locked: true });
  await expect(phone.button('Delete')).toBeHidden();

  await doubleTap(phone.button('Unlock'));
  await expect(phone.button('Delete'), 'it takes the place of Unlock, but not the second tap').toBeVisible();
  expect(objectsIn(await editor.saved())).toHaveLength(2);
  await editor.use('Arrange', 'Select more', 'Select all');
  await expect(editor.selection).toHaveText('2 objects');
});

test('exact size, position and angle are typed or nudged, and a bad value is named', async ({ phone, editor }) => {
  const design = scene(30, ['great-blue-heron', 15, 15]);
  await editor.load(design);
  await editor.tapAt(spotOn(design));
  await editor.use('Shape', 'Size & angle');
  await editor.type('Height', '12 1/2');
  await editor.type('Center from left', '8,25"');
  await editor.type('Angle', '-45°');
  await phone.tap('Increase center from top');
  const adjusted = await editor.saved();
  expect(objectIn(adjusted)).toMatchObject({
    heightIn: expect.closeTo(12.5),
    center: near({ x: 8.25, y: 15.125 }, 2),
    rotationDeg: 315,
  });
  await editor.type('Width', '500');
  await expect(phone.page.getByRole('alert')).toHaveText('A motif can be from 0.1 to 10 times its own size');
  expect(await editor.saved()).toEqual(adjusted);
  await phone.expectAccessible();

  await editor.use('Increase angle', 'Increase angle', 'Increase angle', 'Undo');
  expect(await editor.saved(), 'a run of nudges is one step').toEqual(adjusted);
  await phone.page.getByRole('switch', { name: 'Keep proportions' }).tap();
  await editor.type('Height', '5');
  expect(objectIn(await editor.saved()).widthIn).toBeCloseTo(objectIn(adjusted).widthIn);
  await editor.use('Done', 'Shape', 'Rename');
  await phone.field('Name').fill('Henry');
  await phone.tap('Save');
  await expect(editor.selection).toHaveText('Henry');
});

test('Layers selects, reorders and locks, and leads to each piece’s fabric', async ({ phone, editor }) => {
  await editor.load(scene(40, ['red-fox', 10, 10], ['great-blue-heron', 28, 25]));
  await editor.addBorder();
  for (const button of ['Layers', 'Move Red Fox up', 'Lock Red Fox', 'Move Great Blue Heron down'])
    await phone.tap(button);
  expect(objectsIn(await editor.saved())).toMatchObject([
    { motifId: 'great-blue-heron', underBorders: true },
    { motifId: 'red-fox', locked: true },
  ]);
  await phone.tap(/^Great Blue Heron \d+ pieces/);
  await phone.tap('pupil');
  await phone.expectAccessible();
  await phone.tap('pupil fabric');
  await editor.chooseFabric(fabricName('teal'));
  expect((await editor.saved()).placements.filter(each => each.fabricId === 'teal')).toMatchObject([
    { pieceId: 'pupil' },
  ]);
  await phone.tap('Done');
  await expect(phone.button('pupil')).toBeInViewport();
  await phone.tap('Done');
  await expect(editor.selection).toHaveText('Great Blue Heron: pupil');
});

test('lettering, drawing and a wreath each add cuttable pieces in one step', async ({ phone, editor }) => {
  await editor.start();
  await editor.use('Create', 'Lettering');
  await phone.field('Words').fill('Zoë ☃');
  await expect(phone.page.getByRole('alert')).toHaveText('This alphabet has no ☃');
  await phone.field('Words').fill('Zoë');
  await phone.tap('Add lettering');
  await expect(editor.infoBox).toContainText('6 pieces');
  await phone.tap('Undo');

  await editor.use('Create', 'Draw');
  await drawOval(editor, { x: 6, y: 8 });
  const drawn = await editor.saved();
  expect(objectIn(drawn)).toMatchObject({ center: near({ x: 6, y: 8 }, 0), widthIn: expect.closeTo(6, 0) });

  for (const button of ['Arrange', 'Wreath', 'Increase repeats', 'Increase repeats', 'Done']) await phone.tap(button);
  expect(objectsIn(await editor.saved()).map(({ rotationDeg }) => rotationDeg)).toEqual([
    0, 36, 72, 108, 144, 180, 216, 252, 288, 324,
  ]);
  await phone.tap('Undo');
  expect(await editor.saved()).toEqual(drawn);
});

test('borders are added, resized, reordered and removed, and the block resized', async ({ phone, editor }) => {
  await editor.load(scene(20, ['simple-tulip', 5, 10]));
  for (const button of ['Borders', 'Add border', 'Add border']) await phone.tap(button);
  await editor.type('Border 2 width', '13');
  await expect(phone.page.getByRole('alert')).toHaveText('Enter a size from ½ to 12 in');
  await editor.type('Border 2 width', '1/2');
  await expect(editor.infoBox).toContainText('25×25 in');
  for (const button of ['Move Border 2 inward', 'Remove Border 2', 'Done', 'Block size']) await phone.tap(button);
  await phone.field('Block width').fill('40');
  await phone.field('Block height').fill('50');
  await phone.tap('Scale with the block');
  await phone.tap('Resize block');
  await expect(editor.infoBox).toContainText('41×51 in');
  expect(objectIn(await editor.saved())).toMatchObject({ scale: 2, center: near({ x: 10, y: 25 }) });
});

test('a hidden object that is locked is kept, and a width in sixteenths stays as it was typed', async ({
  phone,
  editor,
}) => {
  const tulips = scene(24 + 1 / 16, ['simple-tulip', 5, 10], ['simple-tulip', 5, 10], ['simple-tulip', 5, 10]);
  await editor.load(setLocked(tulips, [objectIn(tulips).objectId], true));
  await editor.infoBox.tap();
  await editor.use('Delete 3 pieces');
  await expect(phone.text('3 locked pieces will be kept.')).toBeVisible();
  await expect(phone.button(/^Delete/)).toBeHidden();
  await editor.use('Close', 'Block size');
  await expect(phone.field('Block width')).toHaveValue('24 1/16');
  await phone.field('Block height').fill('30');
  await phone.tap('Resize block');
  await expect(editor.infoBox).toContainText('24 1/16×30 in');
  expect(objectsIn(await editor.saved()).map(({ locked }) => locked)).toEqual([true, false]);
});
