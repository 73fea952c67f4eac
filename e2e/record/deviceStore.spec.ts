// E2E_TEST_DIR=record npm run test:browser
// Run it once for each release. Old fixtures are never remade: they prove that a new app opens what an old one stored.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import app from '@pressleaf/app/package.json';
import { samplePhoto } from '@pressleaf/core/test';
import { drawOval } from '../support/drawOval';
import { expect, test } from '../support/editorFixtures';
import { addPlainFabric, choosePhoto } from '../support/photos';
import { expectPicture, holdForPreview, motifTile } from '../support/pickers';
import { expectPatternOpen, openFromAccount, UNTIL_MADE } from '../support/quilts';
import { fabricName } from '../support/scenes';
import { publishPack } from '../support/staff';

const FIXTURE = path.resolve(__dirname, `../../app/test/storedData/releases/${app.version}.json`);

test('Record a device that holds something of every kind', async ({ phone, editor, backend }) => {
  test.slow();
  const saveAs = async (name: string) => {
    await phone.field('Name').fill(name);
    await phone.tap('Save');
  };
  const failedSave = (route: string) =>
    phone.page.waitForEvent('requestfailed', {
      predicate: call => call.method() === 'PUT' && call.url().includes(route),
      timeout: 90_000,
    });

  const added = await publishPack(backend, 'Far North', 'Tundra Vixen');
  await backend.call('POST /dev/fabrics/navy', { body: { discontinued: true } });
  await phone.restart();

  await test.step('an account’s synced design, with a star, a dismissed hint, a pattern and its mat files', async () => {
    await phone.signIn({ email: 'recorded@example.com', gems: 1 });
    await editor.start({ name: 'Synced Vixen' });
    await phone.tap('Next');
    await phone.tap('Motifs');
    await phone.field('Search motifs').fill(added.title);
    await holdForPreview(phone, motifTile(phone, added.title), added.title);
    await phone.tap('Star');
    await phone.tap('Add to quilt');
    await phone.tap('Generate Pattern');
    await phone.tap('Generate');
    await expectPatternOpen(phone);
    for (const label of ['More', /^Files for your cutting mat/, /^12×24 in/]) await phone.tap(label);
    await expect(phone.button('Print key')).toBeVisible(UNTIL_MADE);
    await phone.restart();
    await expectPicture(phone.button(/^Synced Vixen, /));
  });

  await test.step('both shelves, and a design with all of format 2 and a traced photo', async () => {
    await editor.start({ name: 'Sampler' });
    await editor.use('Fabric', 'My fabrics');
    await addPlainFabric(phone, 'Ivory');
    await editor.use('Ivory', 'Done', 'Color', 'Light wall', 'Binding');
    await editor.chooseFabric(fabricName('teal'));

    await editor.use('Done', 'Create', 'Draw', 'Corners');
    const peak = { x: 10, y: 8 };
    for (const corner of [peak, { x: 7, y: 12 }, { x: 13, y: 12 }, peak]) await editor.tapAt(corner);
    await editor.use('Done', 'Shape', 'Reshape');
    await editor.drag(peak, { x: 10, y: 6 });
    await editor.use('Done', 'Shape', 'Rename');
    await saveAs('Roof');
    await editor.use('Color', 'Pin colors', 'Palette', 'Pin Ivory', 'Done');

    await editor.addMotif('Simple Tulip');
    await editor.use('Shape', 'Size & angle');
    await phone.page.getByRole('switch', { name: 'Keep proportions' }).tap();
    await editor.type('Height', '4');
    await editor.use('Done', 'Shape', 'Save motif');
    await saveAs('Short tulip');
    await editor.use('Arrange', 'Wreath', 'Done', 'Create', 'Lettering');
    await phone.field('Words').fill('Home');
    await editor.use('Ribbon Script', 'Arch', 'Add lettering');
    await expect(editor.selection).toHaveText('“Home”');

    await editor.use('Create', 'Trace');
    await choosePhoto(phone, samplePhoto('cat'));
    await expect(phone.page.getByTestId('trace-photo')).toBeVisible();
    await phone.tap('Done');
    await expect(phone.text('Saved, synced')).toBeVisible({ timeout: 60_000 });
    await phone.tap('Back');
    await expectPicture(phone.button(/^Sampler, /));
  });

  await test.step('a deletion, an upload, a saved motif and a receipt that the server never heard', async () => {
    await editor.start({ name: 'Deleted' });
    await expect(phone.text('Saved, synced')).toBeVisible();
    await phone.tap('Back');
    await phone.page.route(/\/(designs\/.+|shelf-items\/.+|entitlements)$/, route => route.abort());
    await phone.tap('Options for Deleted');
    await phone.tap('Delete');
    await phone.page.getByRole('dialog', { name: 'Delete “Deleted”?' }).getByRole('button', { name: 'Delete' }).tap();
    await editor.start({ name: 'Pending Border' });
    await editor.addBorder();
    await failedSave('/designs/');
    await editor.addBorder();
    await editor.addMotif('Simple Tulip');
    await editor.use('Shape', 'Save motif');
    await Promise.all([failedSave('/shelf-items/'), saveAs('Unsent tulip')]);
    await phone.tap('Back');
    await openFromAccount(phone, 'Store', 'Buy 5 gems');
    await expect(phone.text('Your purchase went through')).toBeVisible();
  });

  // Kept apart, since a device with a session has no guest's designs.
  const session = Object.entries(await editor.storage.rows()).filter(([key]) => key.startsWith('session/'));

  await test.step('a guest’s design, with a drawn shape and a step undone', async () => {
    await phone.restart('account');
    await phone.tap('Sign out');
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
    await phone.openTab('My Designs');
    await editor.start({ name: 'Zoë’s Pebble 🪨', width: '20 1/2' });
    await phone.tap('Fabric');
    await editor.chooseFabric('Poppy Field');
    await phone.tap('Done');
    await editor.use('Create', 'Draw');
    await drawOval(editor, { x: 6, y: 8 });
    await editor.addMotif('Cardinal');
    await phone.tap('Undo');
    await editor.saved();
    await phone.tap('Back');
  });

  const rows = await editor.storage.rows();
  const files = (await phone.storedFiles()).map(url => new URL(url).pathname.slice(1));
  const fixture = { rows, files, sessionRows: Object.fromEntries(session) };
  await writeFile(FIXTURE, `${JSON.stringify(fixture, null, 2)}\n`, { flag: 'wx' });
});
