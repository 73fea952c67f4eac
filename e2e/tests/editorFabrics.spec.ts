import { formatMoney, formatYards } from '@pressleaf/core';
import { materialsOf } from '@pressleaf/core/yardage';
import { expect, test } from '../support/editorFixtures';
import { catalog, fabricName, scene, spotOn } from '../support/scenes';

test('a fabric is tried on a piece and then in its object, with the quilt in view', async ({ phone, editor }) => {
  const design = scene(40, ['great-blue-heron', 10, 20], ['great-blue-heron', 30, 20]);
  await editor.load(design);
  const cutFrom = async (fabricId: string) =>
    (await editor.saved()).placements.filter(each => each.fabricId === fabricId).length;
  const indigo = await cutFrom('indigo');
  await phone.tap('Fabric');
  await editor.tapAt(spotOn(design, 0, 'crest'));
  await editor.chooseFabric(fabricName('purple'));
  await expect(editor.quilt).toBeInViewport({ ratio: 0.99 });
  expect(await cutFrom('purple')).toBe(1);
  await phone.tap('In object');
  expect(await cutFrom('purple')).toBe(indigo / 2);
});

test('the background, the backing and a border each take their own fabric', async ({ phone, editor }) => {
  await editor.start();
  await phone.tap('Fabric');
  await editor.chooseFabric(fabricName('sky'));
  await phone.tap('Backing');
  await editor.chooseFabric(fabricName('teal'));
  for (const button of ['Done', 'Borders', 'Add border', 'Border 1 fabric']) await phone.tap(button);
  await editor.chooseFabric(fabricName('jewel'));
  await phone.tap('Done');
  await expect(phone.button('Add border')).toBeVisible();
  expect(await editor.saved()).toMatchObject({
    backgroundFabricId: 'sky',
    backingFabricId: 'teal',
    borders: [{ fabricId: 'jewel' }],
  });
});

test('the palette merges two fabrics, and Values draws the quilt in gray', async ({ phone, editor }) => {
  await editor.load(scene(20, ['simple-tulip', 10, 10]));
  await editor.use('Color', 'Palette');
  await expect(phone.button(new RegExp(`^${fabricName('red')} Simple Tulip: `))).toBeVisible();
  await phone.tap(`Swap ${fabricName('red')}`);
  await editor.chooseFabric(fabricName('green'));
  await expect(editor.infoBox).toContainText('2 fabrics');
  await phone.tap('Done');

  const canvas = phone.page.getByTestId('canvas');
  await expect(canvas.locator('image').first()).toBeAttached();
  await phone.tap('Values in gray');
  await expect(canvas.locator('path[fill^="hsl(0, 0%"]:visible')).toHaveCount(4);
  await expect(canvas.locator('image:visible')).toHaveCount(0);
});

test('the info box lists yardage and cost, and its checks lead to the piece at fault', async ({
  phone,
  editor,
  backend,
}) => {
  const soldOut = catalog.fabrics.filter(({ colorFamily }) => colorFamily === 'Multi').at(-1)?.id ?? '';
  const crowded = scene(
    20,
    ['simple-tulip', 60, 10],
    ['simple-tulip', 5, 10],
    ['simple-tulip', 5, 10],
    ['great-blue-heron', 15, 10, 0.2],
  );
  const design = { ...crowded, backingFabricId: soldOut };
  await backend.call(`POST /dev/fabrics/${soldOut}`, { body: { discontinued: true } });
  await editor.load(design);
  await editor.infoBox.tap();

  const { lines, costCents } = materialsOf(design, catalog);
  await expect(phone.text(formatMoney(costCents))).toBeVisible();
  await expect(phone.text(/^Yardage .* · Buy/)).toHaveText(
    lines.map(line => `Yardage ${formatYards(line.yards)} · Buy ${formatYards(line.buyYards)}`),
  );
  const findings = phone.page.getByRole('alert');
  await expect(findings).toContainText([
    fabricName(soldOut),
    'Outside the quilt: 3 pieces',
    'Too small to cut',
    'Completely hidden: 3 pieces',
  ]);
  await phone.expectAccessible();
  await backend.call(`POST /dev/fabrics/${soldOut}`, { body: { discontinued: false } });

  await findings.filter({ hasText: 'Completely hidden' }).getByRole('button', { name: 'Delete 3 pieces' }).tap();
  await expect(findings).toHaveCount(3);
  await findings.filter({ hasText: 'Outside the quilt' }).getByRole('button').first().tap();
  await expect(editor.selection).toContainText('Simple Tulip: ');
  const shownAt = await editor.onScreen({ x: 60, y: 10 });
  expect(Math.abs(shownAt.x - 195)).toBeLessThan(100);
});
