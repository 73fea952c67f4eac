import { areaOf, placedPieces } from '@pressleaf/core';
import { expect, test } from '../support/editorFixtures';
import { catalog, scene } from '../support/scenes';

test('a house is drawn and shaped by touch, and Restore shape still works after a restart', async ({
  phone,
  editor,
}) => {
  const areas = async () => placedPieces(await editor.saved(), catalog).map(piece => Math.round(areaOf(piece)));
  const tapCorners = async (...corners: [x: number, y: number][]) => {
    for (const [x, y] of corners) await editor.tapAt({ x, y });
  };
  await editor.load(scene(20));
  await editor.use('Create', 'Draw');
  await editor.drag({ x: 0.5, y: 15 }, { x: 19.5, y: 14 });
  await editor.use('Corners', 'Mirror');
  await tapCorners([10, 9], [4, 9], [4, 17], [10, 17]);
  await tapCorners([10, 3.5], [3, 9.5], [10, 9.5]);
  await tapCorners([10, 12], [8.5, 12], [8.5, 17], [10, 17]);
  await tapCorners([5, 11], [7, 11], [7, 13], [5, 13], [5, 11]);
  await editor.use('Done');
  const house = [118, 96, 42, 15, 4, 4];
  await expect.poll(areas).toEqual(house);

  await editor.tapAt({ x: 10, y: 6 });
  await editor.use('Shape', 'Cut');
  await editor.drag({ x: 4, y: 6.5 }, { x: 16, y: 6.5 });
  await expect(editor.infoBox).toContainText('8 pieces');
  await editor.use('Done', 'Shape', 'Join');
  await editor.tapAt({ x: 10, y: 8 });
  await editor.use('Join 2 pieces', 'Shape', 'Reshape');
  await editor.drag({ x: 10, y: 3.5 }, { x: 10, y: 1.5 });
  await expect.poll(areas).toEqual([118, 96, 56, 15, 4, 4]);

  await phone.restart();
  await editor.open('Scene');
  await editor.tapAt({ x: 10, y: 6 });
  await editor.use('Shape', 'Reshape', 'Restore shape');
  await expect.poll(areas).toEqual(house);
});
