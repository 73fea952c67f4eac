import { formatMoney } from '@pressleaf/core';
import fabrics from '@pressleaf/library/catalog/fabrics.json';
import motifs from '@pressleaf/library/catalog/motifs.json';
import fox from '@pressleaf/library/catalog/motifs/red-fox.json';
import { OTHER_SCREENS, PHONE } from '../support/browser';
import { EditorDriver } from '../support/EditorDriver';
import { expect, test } from '../support/fixtures';
import { expectPicture, holdForPreview, motifTile, namesInOrder, swatches } from '../support/pickers';

// Before the first launch, so that no monthly pack arrives and the bundled artwork is proved to work offline.
test.beforeEach(({ page, backend }) => page.route(`${backend.url}/**`, route => route.abort()));

let editor: EditorDriver;
test.beforeEach(async ({ phone }) => {
  editor = new EditorDriver(phone);
  await editor.start({ width: '8', height: '8' });
});

test('Motif search forgives case, plurals and a typo, and a tap adds the motif centered and fitted', async ({
  phone,
}) => {
  await phone.tap('Motifs');
  await expectPicture(motifTile(phone).first());
  await phone.expectAccessible();
  for (const [query, word] of [
    ['HUMINGBIRD', 'hummingbird'],
    ['xmas', 'christmas'],
    ['puppies', 'puppy'],
  ] as const) {
    const titles = motifs
      .filter(({ title, tags }) => [title, ...tags].join().toLowerCase().includes(word))
      .map(({ title }) => title);
    await phone.field('Search motifs').fill(query);
    await expect
      .poll(async () => (await namesInOrder(motifTile(phone)))[0])
      .toMatch(new RegExp(`^(${titles.join('|')}), `));
  }
  await phone.field('Search motifs').fill('carburetor');
  await expect(phone.text(/No motifs match “carburetor”/)).toBeVisible();

  await phone.field('Search motifs').fill('foxes');
  await phone.button(`${fox.title}, ${fox.pieces.length} pieces`).dblclick();
  await expect(editor.infoBox).toContainText(`${fox.pieces.length + 1} pieces`);
  const { placements } = await editor.saved();
  expect(placements).toHaveLength(fox.pieces.length);
  for (const { x, y, scale } of placements) {
    expect(x).toBeCloseTo(4, 1);
    expect(y).toBeCloseTo(4, 1);
    expect(scale * Math.max(fox.widthIn, fox.heightIn)).toBeLessThan(8);
  }
});

test('Category chips carry counts, and the picker reopens where it was left', async ({ phone }) => {
  const animals = motifs.filter(motif => motif.category === 'Wild animals' && !motif.retired);
  const chip = phone.button(/^Wild animals · \d+$/);
  await phone.tap('Motifs');
  await expect(phone.button(`Birds · ${motifs.filter(motif => motif.category === 'Birds').length}`)).toBeAttached();
  await expect(phone.button('New')).toBeVisible();
  await expect(phone.button(/^Letters/)).toHaveCount(0);
  await chip.tap();
  await motifTile(phone, animals[0]?.title).hover();
  await phone.page.mouse.wheel(0, 1000);
  const further = motifTile(phone, animals[21]?.title);
  await expect(further).toBeInViewport();
  await further.tap({ trial: true });
  const topOf = async () => Math.round((await further.boundingBox())?.y ?? NaN);
  const leftAt = await topOf();

  await phone.tap('Close');
  await expect(further).toBeHidden();
  await phone.tap('Motifs');
  await expect(chip).toHaveAttribute('aria-pressed', 'true');
  await expect(chip).toBeInViewport();
  // Rows above are drawn a moment later, and must not push the list.
  await expect(motifTile(phone, animals[9]?.title)).toBeAttached();
  await expect.poll(async () => Math.abs((await topOf()) - leftAt)).toBeLessThan(3);
});

test('A long press previews a motif, and Starred and Recent outlast a restart', async ({ phone }) => {
  await phone.tap('Motifs');
  await phone.tap('Starred');
  await expect(phone.text(/tap Star to keep it here/)).toBeVisible();
  await phone.field('Search motifs').fill(fox.title);
  const preview = await holdForPreview(phone, motifTile(phone, fox.title), fox.title);
  await expect(preview.locator('svg image').first(), 'drawn in batik').toBeAttached();
  await expect(preview).toContainText(/Size\d+.?×\d+.? in/);
  await expect(preview).toContainText(/Difficulty(Intermediate|Advanced)/);
  await expect(preview).toContainText('Artwork by Pressleaf Studio');
  await phone.expectAccessible();
  await phone.tap('Star');
  await phone.tap('Add to quilt');
  await expect(editor.selection).toHaveText(fox.title);
  await editor.addMotif('Cardinal');
  await editor.saved();

  await phone.restart();
  await editor.open('Test Quilt');
  await phone.tap('Motifs');
  await phone.tap('Starred');
  await expect(motifTile(phone)).toHaveAccessibleName(/^Red Fox, .*starred$/);
  await phone.tap('Recent');
  await expect
    .poll(() => namesInOrder(motifTile(phone)))
    .toEqual([expect.stringMatching(/^Cardinal/), expect.stringMatching(/^Red Fox/)]);
});

test('Fabrics run light to dark, are found by name or SKU, and have a large preview', async ({ phone }) => {
  const poppy = fabrics.find(({ id }) => id === 'red');
  await phone.tap('Fabric');
  await phone.expectAccessible();
  const chosen = swatches(phone).and(phone.page.getByRole('button', { pressed: true }));
  await expect(chosen).toBeInViewport({ ratio: 1 });
  // Turning the screen adds or takes away columns, and with them rows.
  for (const viewport of [{ width: 667, height: 375 }, { width: 820, height: 1180 }, PHONE.viewport]) {
    await phone.page.setViewportSize(viewport);
    await editor.settle();
    await expect(chosen).toBeInViewport({ ratio: 0.99 });
  }
  await phone.tap('Gray');
  const lightToDark = ['Cotton White', 'Silver Birch', 'Granite', 'Pewter'];
  await expect
    .poll(async () => (await namesInOrder(swatches(phone))).filter(name => lightToDark.includes(name)))
    .toEqual(lightToDark);

  await phone.tap('Search fabrics');
  for (const query of ['popy field', `${poppy?.sku}`]) {
    await phone.field('Search fabrics').fill(query);
    await expect(swatches(phone)).toHaveAccessibleName('Poppy Field');
  }
  await expectPicture(swatches(phone));
  const preview = await holdForPreview(phone, swatches(phone), 'Poppy Field');
  await expect(preview).toContainText(`${poppy?.sku}`);
  await expect(preview).toContainText(formatMoney(poppy?.pricePerYardCents ?? NaN));
  await phone.expectAccessible();
  await phone.tap('Use this fabric');
  expect((await editor.saved()).backgroundFabricId).toBe('red');
});

test('Of the fabrics tried, Recent keeps the last, and In this quilt still offers the first', async ({ phone }) => {
  const { backgroundFabricId } = await editor.saved();
  await phone.tap('Fabric');
  await phone.tap('Gray');
  for (const name of ['Cotton White', 'Carrara', 'Hoarfrost']) await phone.tap(name);
  await phone.tap('In this quilt');
  await expect
    .poll(() => namesInOrder(swatches(phone)))
    .toEqual([fabrics.find(({ id }) => id === backgroundFabricId)?.name, 'Hoarfrost']);
  await phone.tap('Done');
  await phone.tap('Fabric');
  await phone.tap('Recent');
  await expect(swatches(phone)).toHaveAccessibleName('Hoarfrost');
});

test('The fabrics follow the selection from one part of the quilt to another', async ({ phone }) => {
  await phone.tap('Fabric');
  await phone.tap('Backing');
  await editor.chooseFabric('Poppy Field');
  await phone.tap('Clear search');
  await expect(phone.button('Poppy Field')).toBeInViewport({ ratio: 1 });
  await phone.tap('Background');
  await expect(phone.button('First Light')).toBeInViewport({ ratio: 1 });
  await phone.tap('Backing');
  await expect(phone.button('Poppy Field')).toBeInViewport({ ratio: 1 });
});

test('Both pickers fit a small phone, landscape and a tablet', async ({ phone }) => {
  for (const [width, height] of OTHER_SCREENS) {
    await phone.page.setViewportSize({ width, height });
    await phone.tap('Motifs');
    await expect(motifTile(phone).first().locator('img')).toBeInViewport({ ratio: 1 });
    await phone.tap('Close');
    await phone.tap('Fabric');
    await phone.tap('Gray');
    await expect(phone.button('Cotton White')).toBeInViewport({ ratio: 1 });
    expect((await phone.button('Cotton White').boundingBox())?.width).toBeGreaterThanOrEqual(44);
    await phone.tap('Done');
  }
});
