import { doubleTap } from '../support/doubleTap';
import { drawOval } from '../support/drawOval';
import { expect, near, test } from '../support/editorFixtures';
import { fabricName, objectIn, objectsIn, scene, spotOn } from '../support/scenes';

test('objects are restacked, tucked, flipped, duplicated, locked and deleted', async ({ phone, editor }) => {
  const design = scene(50, ['red-fox', 12, 12], ['fir', 40, 40], ['poppy', 20, 20]);
  await editor.load(design);
  const stack = async () =>
    objectsIn(await editor.saved())
      .map(({ motifId }) => motifId)
      .join(' ');
  await editor.tapAt(spotOn(design));
  await phone.tap('Bring forward');
  expect(await stack()).toBe('fir poppy red-fox');
  await phone.tap('Send back');
  expect(await stack()).toBe('fir red-fox poppy');
  await phone.tap('Flip vertically');
  await phone.tap('More');
  await phone.tap('To back');
  expect(await stack()).toBe('red-fox fir poppy');
  await phone.tap('To front');
  expect(await stack()).toBe('fir poppy red-fox');
  await phone.tap('Under borders');
  await phone.tap('Lock');
  await phone.expectAccessible();
  await phone.tap('Done');

  await editor.drag(spotOn(await editor.saved()), { x: 18, y: 8 });
  expect(objectIn(await editor.saved())).toMatchObject({
    motifId: 'red-fox',
    underBorders: true,
    flipV: true,
    center: near({ x: 12, y: 12 }),
  });
  await expect(phone.button('Delete')).toBeHidden();
  await phone.tap('Duplicate');
  expect(await stack()).toBe('red-fox red-fox fir poppy');
  await phone.tap('Delete');
  expect(await stack()).toBe('red-fox fir poppy');

  await editor.tapAt(spotOn(await editor.saved()));
  await doubleTap(phone.button('Unlock'));
  await expect(phone.button('Delete'), 'it takes the place of Unlock, but not the second tap').toBeVisible();
  expect(await stack()).toBe('red-fox fir poppy');
});

test('several objects are aligned, spaced, grouped and moved as one', async ({ phone, editor }) => {
  const design = scene(50, ['simple-tulip', 8, 20], ['simple-tulip', 18, 30], ['simple-tulip', 40, 25]);
  await editor.load(design);
  await phone.tap('Snap to guides');
  await phone.tap('Select several');
  for (const index of [0, 1, 2]) await editor.tapAt(spotOn(design, index));
  await expect(editor.selection).toHaveText('3 objects');
  await phone.tap('Done');
  for (const tool of ['More', 'Align top', 'Space across', 'Group', 'Done', 'Deselect']) await phone.tap(tool);
  const grip = spotOn(await editor.saved());
  await editor.drag(grip, { x: grip.x, y: grip.y + 10 });
  expect(objectsIn(await editor.saved()).map(({ center }) => center)).toEqual([8, 24, 40].map(x => near({ x, y: 30 })));
});

test('one piece is deleted from a motif, whole or broken apart', async ({ phone, editor }) => {
  const design = scene(24, ['great-blue-heron', 12, 12]);
  await editor.load(design);
  await editor.tapAt(spotOn(design));
  await editor.tapAt(spotOn(design, 0, 'beak'));
  const kept = design.placements.filter(({ pieceId }) => pieceId !== 'beak');
  for (const tool of ['More', 'Delete piece']) await phone.tap(tool);
  expect((await editor.saved()).placements).toEqual(kept);
  for (const tool of ['Undo', 'Break apart', 'Done', 'Delete']) await phone.tap(tool);
  expect(objectsIn(await editor.saved()).map(({ id }) => id)).toEqual(kept.map(({ id }) => id));
});

test('exact size, position and angle are typed or nudged, and a bad value is named', async ({ phone, editor }) => {
  const design = scene(30, ['great-blue-heron', 15, 15]);
  await editor.load(design);
  await editor.tapAt(spotOn(design));
  await phone.tap('Adjust');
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
  await phone.tap('Lettering');
  await phone.field('Words').fill('Zoë ☃');
  await expect(phone.page.getByRole('alert')).toHaveText('This alphabet has no ☃');
  await phone.field('Words').fill('Zoë');
  await phone.tap('Add lettering');
  await expect(editor.infoBox).toContainText('6 pieces');
  await phone.tap('Undo');

  await phone.tap('Draw');
  await drawOval(editor, { x: 6, y: 8 });
  const drawn = await editor.saved();
  expect(objectIn(drawn)).toMatchObject({ center: near({ x: 6, y: 8 }, 0), widthIn: expect.closeTo(6, 0) });

  for (const button of ['More', 'Wreath', 'Increase repeats', 'Increase repeats', 'Done']) await phone.tap(button);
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
