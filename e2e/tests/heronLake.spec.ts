import { applyMatrix, pivotMatrix, type Point } from '@pressleaf/core';
import { expect, near, plus, test } from '../support/editorFixtures';
import { fabricName, objectsIn } from '../support/scenes';

test('a whole landscape is made from nothing, with fingers only and no server', async ({ phone, editor }, testInfo) => {
  test.slow();
  await phone.setServerReachable(false);
  await editor.start({ name: 'Heron Lake', width: '30', height: '30' });
  for (const button of ['Next', 'Next', 'Got it']) await phone.tap(button);

  const place = async (title: string, at: Point, factor = 1, ...tools: string[]) => {
    await editor.addMotif(title);
    const [center, target] = [await editor.onScreen({ x: 15, y: 15 }), await editor.onScreen(at)];
    if (factor !== 1) {
      const corner = await editor.handle('Resize');
      await editor.fingers.drag(corner, applyMatrix(pivotMatrix(center, 0, factor), corner));
    }
    const handle = await editor.handle('Move');
    await editor.fingers.drag(handle, plus(handle, target.x - center.x, target.y - center.y));
    for (const tool of tools) await phone.tap(tool);
  };
  await place('Snowy Mountains', { x: 15, y: 10 });
  await place('Still Lake', { x: 15, y: 24.4 });
  await place('Setting Sun', { x: 22.6, y: 5.6 }, 0.87, 'Send back');
  await place('Grassy Point', { x: 5.8, y: 21 });
  await place('Grassy Bank', { x: 20, y: 27 });
  await place('Ripples', { x: 15, y: 21 });
  await place('Fir', { x: 6.5, y: 15.6 }, 0.62);
  await place('Fir', { x: 2, y: 13.6 }, 1, 'Arrange', 'Under borders', 'Done');
  await place('Boulder', { x: 21.6, y: 28.2 });
  await place('Lily Pad', { x: 8, y: 26 }, 0.75, 'Duplicate', 'Flip horizontally');
  await place('Great Blue Heron', { x: 18.4, y: 17.6 });

  await editor.use('Deselect', 'Borders');
  for (const [index, [width, fabricId]] of (
    [
      ['1/2', 'gold'],
      ['3', 'jewel'],
      ['½', 'indigo'],
    ] as const
  ).entries()) {
    await phone.tap('Add border');
    await editor.type(`Border ${index + 1} width`, width);
    await phone.tap(`Border ${index + 1} fabric`);
    await editor.chooseFabric(fabricName(fabricId));
    await phone.tap('Done');
  }
  await phone.tap('Done');
  await place('Cattails', { x: 28.6, y: 25.2 }, 1, 'Flip horizontally');
  await place('Cattails', { x: 2, y: 26.8 }, 0.75);

  await expect(editor.infoBox).toContainText('38×38 in');
  const design = await editor.saved();
  expect(objectsIn(design)).toHaveLength(14);
  expect(objectsIn(design)[0]).toMatchObject({ motifId: 'setting-sun', underBorders: true });
  expect(objectsIn(design)[11]).toMatchObject({
    motifId: 'great-blue-heron',
    center: near({ x: 18.4, y: 17.6 }, -0.3),
  });
  await phone.page.screenshot({ path: testInfo.outputPath('heron-lake.png') });
});
