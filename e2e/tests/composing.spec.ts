import { EditorDriver } from '../support/EditorDriver';
import { expect, test } from '../support/fixtures';
import { expectPicture, holdForPreview, motifTile, namesInOrder } from '../support/pickers';

test('With no connection, a quilter starts from a quilt and sets a canoe on its lake', async ({
  page,
  backend,
  phone,
}) => {
  await page.route(`${backend.url}/**`, route => route.abort());
  await phone.restart();
  const editor = new EditorDriver(phone);
  const canoePieces = async () =>
    (await editor.saved()).placements.filter(({ motifId }) => motifId === 'canoe').map(({ pieceId }) => pieceId);

  await expect(phone.heading('No designs yet')).toBeVisible();
  await expectPicture(phone.button(/^Starter quilt/).first());
  await phone.expectAccessible();
  await phone.tap(/^See all/);
  await expectPicture(
    page
      .getByRole('dialog')
      .getByRole('button', { name: /^Starter quilt/ })
      .first(),
  );
  await phone.tap('Close');
  await phone.tap(/^Starter quilt: Heron Lake/);
  await phone.tap('Start from this quilt');
  await expect(phone.text(/^Saved/)).toBeVisible();
  await phone.restart();
  await editor.open('Heron Lake');

  await phone.tap('Motifs');
  await phone.field('Search motifs').fill('kanoe');
  await expect(phone.text('Nothing matches “kanoe”. Our best guess is “canoe”.')).toBeVisible();
  await phone.tap('Difficulty');
  await phone.tap('Easy');
  await expect(phone.text('Nothing here is easy. Tap Any to see 1 other motif.')).toBeVisible();
  await phone.field('Search motifs').fill('dog');
  await expect(motifTile(phone, 'Scottie Dog')).toBeVisible();
  expect((await namesInOrder(motifTile(phone))).filter(name => !/, (\d|10) piece/.test(name))).toEqual([]);
  await phone.tap('Any');

  await phone.field('Search motifs').fill('kayak');
  const kayaker = await holdForPreview(phone, motifTile(phone, 'Kayaker'), 'Kayaker');
  await kayaker
    .getByRole('group', { name: 'Goes with' })
    .getByRole('button', { name: /^Canoe/ })
    .tap();
  await page.getByRole('dialog', { name: 'Canoe' }).getByRole('switch', { name: 'With its scenery' }).tap();
  await phone.expectAccessible();
  await phone.tap('Add to quilt');
  await expect(editor.selection).toHaveText('Canoe');
  const subject = await canoePieces();
  expect([subject.includes('hull'), subject.includes('lake')]).toEqual([true, false]);

  await editor.use('Shape', 'Restore scenery');
  expect(await canoePieces()).toContain('lake');
  await phone.tap('Drop scenery');
  expect(await canoePieces()).toEqual(subject);

  await phone.restart();
  await expect(phone.button(/^Heron Lake/)).toHaveCount(1);
  await phone.tap('New Design');
  await phone.field('Name').fill('Lake for Mom');
  await phone.tap(/^Starter quilt: Heron Lake/);
  await phone.tap('Start from this quilt');
  await expect(editor.infoBox).toBeVisible();
  await expect(phone.text('Lake for Mom')).toBeVisible();
});
