import { applyMatrix, boxContainsPoint, distance, pivotMatrix } from '@pressleaf/core';
import { OTHER_SCREENS } from '../support/browser';
import { boxOf } from '../support/EditorDriver';
import { expect, near, plus, test } from '../support/editorFixtures';
import { objectIn, objectsIn, scene, spotOn } from '../support/scenes';

test('a tap selects by true outline, a second the piece, and others the background or a border', async ({ editor }) => {
  const design = scene(30, ['great-blue-heron', 15, 15]);
  await editor.load(design);
  await editor.addBorder();
  await editor.tapAt({ x: 9, y: 21 });
  await expect(editor.selection).toHaveText('Background');
  await editor.tapAt(spotOn(design));
  await expect(editor.selection).toHaveText('Great Blue Heron');
  await editor.tapAt(spotOn(design, 0, 'beak'));
  await expect(editor.selection).toHaveText('Great Blue Heron: beak');
  await editor.tapAt({ x: -1, y: 15 });
  await expect(editor.selection).toHaveText('Border 1');
});

test('a dragged object stays under the finger, keeps its depth, and snaps unless told not to', async ({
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

  await phone.tap('Undo');
  await expect(phone.button('Undo')).toBeDisabled();
  await phone.tap('Deselect');
  await phone.tap('Snap to guides');
  await editor.fingers.drag(from, to);
  expect(objectIn(await editor.saved()).center).toEqual(near({ x: 19.6, y: 14 }));
});

test('handles resize and rotate about the centre, show their figure, and keep to the limits', async ({
  phone,
  editor,
}) => {
  const design = scene(40, ['red-fox', 20, 20]);
  await editor.load(design);
  await editor.tapAt(spotOn(design));
  const center = await editor.onScreen({ x: 20, y: 20 });
  const pull = async (kind: 'Resize' | 'Rotate', degrees: number, factor: number, readout: RegExp) => {
    const handle = await editor.handle(kind);
    await editor.fingers.press(handle);
    await editor.fingers.slide([applyMatrix(pivotMatrix(center, degrees, factor), handle)]);
    await expect(phone.page.getByRole('status')).toHaveText(readout);
    await editor.fingers.lift();
    return objectIn(await editor.saved());
  };
  expect(await pull('Resize', 0, 1.5, /×24 in$/)).toMatchObject({
    scale: expect.closeTo(1.5),
    center: near({ x: 20, y: 20 }),
  });
  expect((await pull('Rotate', -30, 1, /^330°$/)).rotationDeg).toBe(330);
  expect((await pull('Rotate', 117, 1, /^90°$/)).rotationDeg).toBe(90);
  expect((await pull('Resize', 0, 0, / in$/)).scale).toBe(0.1);

  await editor.fingers.drag(await editor.handle('Move'), plus(await editor.handle('Move'), -60, 0));
  expect(objectIn(await editor.saved()).center.x).toBeLessThan(15);
});

test('a pinch zooms about the fingers, deep enough to tap an eye on a 120 in quilt', async ({ phone, editor }) => {
  const design = scene(120, ['great-blue-heron', 60, 64, 0.5]);
  await editor.load(design);
  const pupil = spotOn(design, 0, 'pupil');
  const onScreen = await editor.onScreen(pupil);
  for (let pinch = 0; pinch < 3; pinch++) await editor.fingers.pinch(onScreen, 50, 280);
  expect(await editor.onScreen(pupil)).toEqual(near(onScreen, 0));
  expect(distance(await editor.onScreen(plus(pupil, 1 / 8, 0)), onScreen)).toBeGreaterThan(44);
  await editor.tapAt(pupil);
  await editor.tapAt(pupil);
  await expect(editor.selection).toHaveText('Great Blue Heron: pupil');
  for (const kind of ['Move', 'Resize', 'Rotate']) {
    await expect(phone.page.getByRole('img', { name: `${kind} handle` })).toBeInViewport({ ratio: 1 });
  }

  await phone.tap('Fit quilt to screen');
  expect(await editor.onScreen(pupil)).toEqual(near(onScreen, 0));
  await editor.drag({ x: 10, y: 10 }, { x: 30, y: 20 });
  expect(await editor.onScreen(plus(pupil, -20, -10))).toEqual(near(onScreen, 0));
  await expect(phone.button('Undo')).toBeDisabled();
});

test('a zoomed view keeps the selection in sight when a panel opens, and goes to one chosen in Layers', async ({
  phone,
  editor,
}) => {
  const design = scene(60, ['simple-tulip', 20, 46, 0.5], ['poppy', 55, 5, 0.3]);
  await editor.load(design);
  await editor.fingers.pinch(await editor.onScreen({ x: 20, y: 30 }), 60, 150);
  const expectInSight = async (index: number) => {
    const shownAt = await editor.onScreen(objectIn(design, index).center);
    const { x, y, width, height } = await boxOf(phone.page.getByTestId('canvas'));
    expect(boxContainsPoint({ left: x, top: y, right: x + width, bottom: y + height }, shownAt)).toBe(true);
  };
  await editor.tapAt(spotOn(design));
  await phone.tap('Layers');
  await expectInSight(0);
  await phone.tap(/^Poppy \d+ pieces/);
  await expectInSight(1);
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
    for (const name of ['Flip horizontally', 'Delete', 'Motifs', 'More', 'Undo', 'Generate Pattern']) {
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
  for (const tool of ['Fabric', 'Flip horizontally', 'Layers']) await phone.tap(tool);
  await expect(phone.heading('Layers'), 'a tablet on its side keeps the tools beside a panel').toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Layers');
  await expect(phone.heading('Layers')).toBeHidden();
});

test('a panel keeps what is being typed in view, in the height that a keyboard leaves', async ({ phone, editor }) => {
  const design = scene(20, ['red-fox', 10, 10]);
  await editor.load(design);
  await editor.tapAt(spotOn(design));
  await phone.tap('Adjust');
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
