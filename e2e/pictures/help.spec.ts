import { applyMatrix, pivotMatrix, type Point } from '@pressleaf/core';
import { samplePhoto } from '@pressleaf/core/test';
import { centerOf, type EditorDriver } from '../support/EditorDriver';
import { plus } from '../support/editorFixtures';
import { choosePhoto, startDogPortrait } from '../support/photos';
import { motifTile } from '../support/pickers';
import { openFromAccount, openGeneratePattern } from '../support/quilts';
import { fabricName, publisherQuilt, scene, spotOn } from '../support/scenes';
import { expect, test } from './camera';

// Takes the picture for each Help topic. docs/help.md says how to run it.

const myFox = () => ({
  ...scene(24, ['rolling-hills', 12, 17.3], ['red-fox', 9, 15], ['setting-sun', 18.5, 5.5]),
  name: 'My Fox',
});

const tapPiece = async (editor: EditorDriver, objectIndex: number, pieceId?: string) =>
  editor.tapAt(spotOn(await editor.saved(), objectIndex, pieceId));

/** Draws through points of the quilt, and gives the place on screen where the finger is still down. */
async function holdStroke(editor: EditorDriver, ...inches: Point[]) {
  const [origin, unit] = [await editor.onScreen({ x: 0, y: 0 }), await editor.onScreen({ x: 1, y: 1 })];
  const points = inches.map(({ x, y }) => plus(origin, x * (unit.x - origin.x), y * (unit.y - origin.y)));
  await editor.fingers.press(...points.slice(0, 1));
  for (const point of points.slice(1)) await editor.fingers.slide([point], 2);
  return points.at(-1);
}

test('stretching hills and raising a wing', async ({ phone, editor, takePicture }) => {
  await editor.load({
    ...scene(
      24,
      ['rolling-hills', 12, 10],
      ['still-lake', 12, 20],
      ['setting-sun', 19.5, 5, 0.8],
      ['cattails', 21, 19, 0.8],
      ['great-blue-heron', 10, 13.5, 0.9],
    ),
    name: 'Heron Lake',
  });
  await editor.tapAt({ x: 2, y: 11 });
  await editor.settle();
  const handles = await phone.page.getByRole('img', { name: 'Stretch handle' }).all();
  const top = (await Promise.all(handles.map(centerOf))).reduce((a, b) => (a.y < b.y ? a : b));
  await editor.fingers.drag(top, plus(top, 0, 80));
  await takePicture('stretch', plus(top, 0, 80));

  await editor.use('Deselect');
  await tapPiece(editor, 4, 'wing');
  await takePicture('move', await editor.handle('Resize'));
  await editor.use('Shape', 'Size & angle');
  await takePicture('sizeAndAngle');
  await editor.use('Done', 'Shape', 'Move piece', 'Several pieces');
  for (const name of ['wing', 'left-wing-feather', 'right-wing-feather', 'back-plumes']) {
    await tapPiece(editor, 4, name);
  }
  const turner = await editor.handle('Rotate');
  const wing = await editor.onScreen(spotOn(await editor.saved(), 4, 'wing'));
  await editor.fingers.drag(turner, applyMatrix(pivotMatrix(wing, -55, 1), turner));
  const mover = await editor.handle('Move');
  await editor.fingers.drag(mover, plus(mover, 2, -38));
  await takePicture('movePiece', await editor.handle('Rotate'));
});

test('the toolbar and its panels', async ({ phone, editor, takePicture }) => {
  await editor.load(myFox());
  await editor.use('Motifs');
  await phone.field('Search motifs').fill('woodland');
  await takePicture('motifs');
  await editor.use('Close', 'Layers');
  await takePicture('layers');
  await editor.use('Done', 'Block size');
  await takePicture('size');
  await editor.use('Close');
  await editor.infoBox.tap();
  await takePicture('yardage');
  await editor.use('Close', 'Borders', 'Add border');
  await takePicture('borders', phone.button('Add border'));
  await editor.use('Done');
  await tapPiece(editor, 1, 'tail');
  await editor.use('Flip horizontally', 'Fabric');
  await takePicture('fabric');
  await editor.use('Done', 'Deselect', 'Color', 'Binding');
  await editor.chooseFabric(fabricName('gold'));
  await takePicture('binding');
  await editor.use('Done', 'History');
  await takePicture('undo');
});

test('the Color menu', async ({ phone, editor, takePicture }) => {
  await editor.load(publisherQuilt('Heron Lake'));
  await editor.use('Values in gray');
  await takePicture('values', phone.button('Values in gray'));
  await editor.use('Values in gray', 'Color', 'Colorways', 'Autumn');
  await expect(phone.button('Night').locator('path').first()).toBeAttached();
  await takePicture('colorways');
  await editor.use('Fewer fabrics', '14');
  await expect(phone.text(/saves/)).toBeVisible();
  await takePicture('fewerFabrics');
  await editor.use('Done', 'Color', 'Palette');
  await takePicture('palette');
});

test('a quilt from a photo', async ({ phone, editor, takePicture }) => {
  await startDogPortrait(phone);
  await phone.tap('Next');
  await expect(phone.text(/\d+\spieces/)).toBeVisible();
  await takePicture('photo');
  await phone.tap('Add to quilt');
  await expect(editor.infoBox).toContainText(/\d\d\spieces/, { timeout: 60_000 });
  editor.name = 'Photo Quilt';
  await tapPiece(editor, 0);
  await editor.use('Shape', 'Save motif');
  await phone.field('Name').fill('Rusty');
  await takePicture('myMotifs');
});

test('tracing, drawing and your own fabric', async ({ phone, editor, takePicture }) => {
  await editor.start({ name: 'My Quilt' });
  await editor.use('Fabric', 'My fabrics');
  await takePicture('myFabrics', phone.button('Add a fabric'));
  await editor.use('Done', 'Create', 'Trace');
  await choosePhoto(phone, samplePhoto('sunflower'));
  await expect(phone.page.getByTestId('trace-photo')).toBeVisible();
  await takePicture('trace');
  await editor.use('Hidden', 'Draw a shape');
  await holdStroke(
    editor,
    ...Array.from({ length: 11 }, (_, at) => ({ x: 0.3 + at * 1.94, y: 15 + Math.sin(at * 0.6) })),
  );
  await editor.fingers.lift();
  await editor.use('Mirror');
  const halfHeart = Array.from({ length: 17 }, (_, at) => (at * Math.PI) / 16).map(t => ({
    x: 10 + 6 * Math.sin(t) ** 3,
    y: 7 - 4.9 * Math.cos(t) + 1.9 * Math.cos(2 * t) + 0.75 * Math.cos(3 * t) + 0.4 * Math.cos(4 * t),
  }));
  await takePicture('draw', await holdStroke(editor, ...halfHeart));
  await editor.fingers.lift();
  await editor.use('Done', 'Create', 'Lettering');
  await phone.field('Words').fill('Welcome');
  await editor.use('Ribbon Script', 'Arch');
  await phone.text(/^Words$/).scrollIntoViewIfNeeded();
  await takePicture('lettering');
});

test('the Shape menu', async ({ phone, editor, takePicture }) => {
  await editor.load({ ...scene(14, ['simple-tulip', 7, 7]), name: 'Tulip' });
  await tapPiece(editor, 0, 'front-petal');
  await editor.use('Shape', 'Reshape');
  await tapPiece(editor, 0, 'front-petal');
  await takePicture('reshape');
  await editor.use('Done', 'Deselect');
  await tapPiece(editor, 0, 'front-petal');
  await editor.use('Shape', 'Cut');
  await takePicture('cut', await holdStroke(editor, { x: 3, y: 4.2 }, { x: 7, y: 3.4 }, { x: 11, y: 4.2 }));
  await editor.fingers.cancel();
  await editor.use('Done', 'Shape', 'Outline');
  await takePicture('outline');
  await editor.use('Cancel', 'Shape', 'Join');
  for (const name of ['front-petal', 'side-petals']) await tapPiece(editor, 0, name);
  await takePicture('join', phone.button(/^Join/));
});

test('cutting out, and dropping scenery', async ({ phone, editor, takePicture }) => {
  await editor.load({ ...scene(16, ['circle', 7, 8, 2], ['five-point-star', 7, 8]), name: 'Star' });
  await tapPiece(editor, 1);
  await editor.use('Shape', 'Cut out');
  await takePicture('cutOut', phone.button('Cut it out'));
  await editor.use('Cut it out', 'Delete', 'Motifs');
  await phone.field('Search motifs').fill('canoe');
  await motifTile(phone, '[^,]*Canoe').first().tap();
  await editor.use('Shape');
  await phone.button('Drop scenery').scrollIntoViewIfNeeded();
  await takePicture('breakApart', phone.button('Drop scenery'));
});

test('the Arrange menu', async ({ editor, takePicture }) => {
  await editor.start({ name: 'Tulips' });
  await editor.addBorder();
  await editor.addMotif('Simple Tulip');
  await editor.use('Arrange', 'Wreath');
  await takePicture('wreath');
  await editor.use('Cancel', 'Arrange', 'Repeat', 'Row');
  await takePicture('repeat');
  await editor.use('Done', 'Arrange');
  await takePicture('arrange');
});

test('patterns and gems', async ({ phone, takePicture }) => {
  await openGeneratePattern(phone, { gems: 3 }, publisherQuilt('Fox in the Pines'));
  await expect(phone.text(/^(Easy|Intermediate|Advanced)$/)).toBeVisible({ timeout: 90_000 });
  await takePicture('pattern');
  await phone.restart();
  await openFromAccount(phone, 'Store');
  await takePicture('gems');
});
