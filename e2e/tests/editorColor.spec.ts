import { colorDistance, fabricCount, formatMoney, oklchOf } from '@pressleaf/core';
import { materialsOf } from '@pressleaf/core/yardage';
import { expect, test } from '../support/editorFixtures';
import { catalog, fabricName, fabricsOfMotif, publisherQuilt, scene } from '../support/scenes';

const colorOf = (fabricId = '') => catalog.fabric(fabricId)?.color ?? '';

test('Heron Lake becomes an autumn quilt in 14 fabrics within 8 touches, and the heron keeps its colors', async ({
  phone,
  editor,
}) => {
  const summer = publisherQuilt('Heron Lake');
  await editor.load(summer);
  await editor.use('Color', 'Colorways', 'Autumn');
  await expect(phone.button('Night').locator('path').first()).toBeAttached();
  expect(await phone.page.getByRole('group', { name: 'Colorways' }).locator('svg *').count()).toBeLessThan(250);
  await phone.expectAccessible();
  const costBefore = materialsOf(await editor.saved(), catalog).costCents;
  await editor.use('Fewer fabrics', '14');
  const autumn = await editor.saved();
  const cost = materialsOf(autumn, catalog).costCents;
  await expect(phone.text(`About ${formatMoney(cost)} · saves ${formatMoney(costBefore - cost)}`)).toBeVisible();
  await phone.expectAccessible();
  await editor.use('Done');

  await expect(editor.infoBox).toContainText('14 fabrics');
  const bankHues = fabricsOfMotif(autumn, 'grassy-bank').map(id => oklchOf(colorOf(id)).h ?? 0);
  expect(bankHues.filter(hue => hue > 20 && hue < 95).length).toBeGreaterThan(bankHues.length / 2);
  const heronBefore = fabricsOfMotif(summer, 'great-blue-heron');
  fabricsOfMotif(autumn, 'great-blue-heron').forEach((id, index) =>
    expect(colorDistance(colorOf(id), colorOf(heronBefore[index])), `${heronBefore[index]} became ${id}`).toBeLessThan(
      20,
    ),
  );

  await editor.use('Undo', 'Undo');
  await expect(editor.infoBox).toContainText(`${fabricCount(summer)} fabrics`);
  expect((await editor.saved()).placements).toEqual(summer.placements);
});

test('a chosen binding can be tapped, the light wall is remembered, and Night says what it spares', async ({
  phone,
  editor,
}) => {
  await editor.load(scene(20, ['teacup_pl', 10, 10]));
  await editor.use('Color', 'Light wall', 'Binding');
  await editor.chooseFabric(fabricName('teal'));
  await phone.tap('Done');
  expect((await editor.saved()).bindingFabricId).toBe('teal');

  await phone.restart();
  await editor.open('Scene');
  const canvas = phone.page.getByTestId('canvas');
  await expect(canvas).toHaveCSS('background-color', 'rgb(222, 222, 219)');
  await expect(canvas.locator(`path[fill="${colorOf('teal')}"]:visible`)).toHaveCount(1);
  await editor.tapAt({ x: 10, y: 20 });
  await expect(editor.selection).toHaveText('Binding');

  await editor.tapAt({ x: 10, y: 10 });
  await editor.use('Color', 'Colorways', 'Night');
  await expect(phone.text(/^Night leaves Teacup unchanged/)).toBeVisible();
});

test('a discontinued fabric is marked in the info bar and the Palette, where fabrics are pinned', async ({
  phone,
  editor,
  backend,
}) => {
  const fabricId = 'old-brass';
  const setDiscontinued = (discontinued: boolean) =>
    backend.call(`POST /dev/fabrics/${fabricId}`, { body: { discontinued } });
  await setDiscontinued(true);
  await editor.load({ ...scene(20, ['simple-tulip', 10, 10]), backingFabricId: fabricId });
  await expect(editor.infoBox).toContainText('1 discontinued');
  await editor.use('Color', 'Palette', `Pin ${fabricName('red')}`);
  expect((await editor.saved()).pinnedFabricIds).toEqual(['red']);
  await expect(phone.button(`${fabricName(fabricId)} Discontinued Backing`)).toBeVisible();
  await phone.tap(`Swap ${fabricName(fabricId)}`);
  await editor.chooseFabric(fabricName('teal'));
  await expect(editor.infoBox).not.toContainText('discontinued');
  await setDiscontinued(false);
});
