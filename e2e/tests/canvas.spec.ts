import { applyMatrix, distance, pivotMatrix } from '@pressleaf/core';
import { OTHER_SCREENS } from '../support/browser';
import { boxOf } from '../support/EditorDriver';
import { expect, near, plus, test } from '../support/editorFixtures';
import { objectIn, objectsIn, scene, spotOn } from '../support/scenes';

test('real touches drag, resize and zoom, and show the readout, the guides and the handles', async ({
  phone,
  editor,
}) => {
  const design = scene(40, ['red-fox', 10, 12], ['poppy', 31, 31]);
  await editor.load(design);
  const grip = spotOn(design);
  const [from, to] = [await editor.onScreen(grip), await editor.onScreen(plus(grip, 9.6, 2))];
  await editor.fingers.press(from);
  await editor.fingers.slide([to]);
  await expect(phone.page.getByRole('status')).toHaveText('20 in across, 14 in down');
  const guide = phone.page.getByTestId('upright guide');
  expect((await boxOf(guide)).x).toBeCloseTo((await editor.onScreen({ x: 20, y: 0 })).x - 1, 0);
  await expect(phone.page.getByTestId('level guide')).not.toBeInViewport();
  await editor.fingers.lift();
  await expect(guide).not.toBeInViewport();
  expect(objectsIn(await editor.saved())).toMatchObject([
    { motifId: 'red-fox', center: near({ x: 20, y: 14 }) },
    { motifId: 'poppy' },
  ]);

  const [center, handle] = [await editor.onScreen({ x: 20, y: 14 }), await editor.handle('Resize')];
  await editor.fingers.drag(handle, applyMatrix(pivotMatrix(center, 0, 1.5), handle));
  expect(objectIn(await editor.saved()).scale).toBeCloseTo(1.5);
  await editor.fingers.pinch(center, 50, 280);
  for (const kind of ['Move', 'Resize', 'Rotate']) {
    await expect(phone.page.getByRole('img', { name: `${kind} handle` })).toBeInViewport({ ratio: 1 });
  }
  await phone.tap('Fit quilt to screen');
  expect(await editor.onScreen(grip)).toEqual(near(from, 0));
});

test('a second finger mid-drag makes nothing jump, and a cancelled drag changes nothing', async ({ phone, editor }) => {
  const design = scene(40, ['red-fox', 12, 12]);
  await editor.load(design);
  await phone.tap('Snap to guides');
  const grip = spotOn(design);
  const [from, to] = [await editor.onScreen(grip), await editor.onScreen(plus(grip, 4, 5))];
  await editor.fingers.press(from);
  await editor.fingers.slide([to]);
  await editor.fingers.cancel();
  expect(await editor.saved()).toEqual(design);

  await editor.fingers.press(from);
  await editor.fingers.slide([to]);
  await editor.fingers.press(plus(to, 80, 0));
  await editor.fingers.slide([to, plus(to, 160, 0)]);
  await editor.fingers.lift();
  expect(objectIn(await editor.saved())).toMatchObject({ center: near({ x: 16, y: 17 }), scale: 1 });
  expect(await editor.onScreen(plus(grip, 4, 5))).toEqual(near(to, 0));
  expect(await editor.onScreen(grip)).toEqual(near(plus(from, from.x - to.x, from.y - to.y), 0));
  await expect(editor.selection).toHaveText('Red Fox');
});

test('a mouse drags, and its wheel zooms about the pointer', async ({ phone, editor }) => {
  const design = scene(40, ['red-fox', 10, 10]);
  await editor.load(design);
  await phone.tap('Snap to guides');
  const { mouse } = phone.page;
  const held = plus(spotOn(design), 5, 5);
  const [from, to] = [await editor.onScreen(spotOn(design)), await editor.onScreen(held)];
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y, { steps: 3 });
  await mouse.up();
  expect(objectIn(await editor.saved()).center).toEqual(near({ x: 15, y: 15 }));
  await mouse.wheel(0, -400);
  await expect(phone.button('Fit quilt to screen')).toBeVisible();
  expect(distance(await editor.onScreen(held), to)).toBeLessThan(2);
});

test('the canvas and its tools fit a small phone, landscape and a tablet', async ({ phone, editor }) => {
  const design = scene(20, ['red-fox', 10, 10]);
  await editor.storage.write({ 'editor/hintsSeen': '3' });
  await editor.load(design);
  await editor.tapAt(spotOn(design));
  for (const [width, height] of OTHER_SCREENS) {
    await phone.page.setViewportSize({ width, height });
    for (const name of ['Flip horizontally', 'Delete', 'Motifs', 'Arrange', 'Undo', 'Generate Pattern']) {
      await expect(phone.button(name)).toBeInViewport({ ratio: 0.99 });
    }
    await expect(editor.quilt).toBeInViewport({ ratio: 0.99 });
    const canvasShare = async () => {
      const canvas = await boxOf(phone.page.getByTestId('canvas'));
      return (canvas.width * canvas.height) / (width * height);
    };
    await expect.poll(canvasShare).toBeGreaterThan(0.5);
  }

  await phone.page.setViewportSize({ width: 1180, height: 820 });
  for (const tool of ['Fabric', 'Flip horizontally', 'Arrange']) await phone.tap(tool);
  await expect(phone.heading('Arrange'), 'a tablet on its side keeps the tools beside a panel').toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Arrange');
  await expect(phone.heading('Arrange')).toBeHidden();
});

test('a panel keeps what is being typed in view, in the height that a keyboard leaves', async ({ phone, editor }) => {
  const design = scene(20, ['red-fox', 10, 10]);
  await editor.load(design);
  await editor.tapAt(spotOn(design));
  await editor.use('Shape', 'Size & angle');
  await phone.field('Angle').focus();
  await phone.page.setViewportSize({ width: 320, height: 310 });
  await expect(phone.field('Angle')).toBeInViewport({ ratio: 0.99 });
  await expect(phone.button('Done')).toBeInViewport({ ratio: 0.99 });
  await expect(phone.page.getByRole('img', { name: / handle$/ })).toHaveCount(0);
  await phone.tap('Done');

  await phone.tap('Fabric');
  await phone.tap('Search fabrics');
  await phone.field('Search fabrics').fill('poppy field');
  await expect(phone.button('Poppy Field')).toBeInViewport({ ratio: 0.99 });
  await expect(editor.quilt).toBeInViewport({ ratio: 0.99 });
});
