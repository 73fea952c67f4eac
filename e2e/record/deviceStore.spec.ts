// E2E_TEST_DIR=record npm run test:browser
// Run it once for each release. Old fixtures are never remade: they prove that a new app opens what an old one stored.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import app from '@pressleaf/app/package.json';
import { drawOval } from '../support/drawOval';
import { expect, test } from '../support/editorFixtures';
import { expectPicture, holdForPreview, motifTile } from '../support/pickers';
import { openFromAccount, pdfPage } from '../support/quilts';
import { publishPack } from '../support/staff';

const FIXTURE = path.resolve(__dirname, `../../app/test/storedData/releases/${app.version}.json`);

test('Record a device that holds something of every kind', async ({ phone, editor, backend }) => {
  test.slow();
  const added = await publishPack(backend, 'Far North', 'Tundra Vixen');
  await backend.call('POST /dev/fabrics/navy', { body: { discontinued: true } });
  await phone.restart();

  await test.step('an account’s synced design, with a star, a dismissed hint and a pattern', async () => {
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
    await expect(pdfPage(phone)).toBeVisible({ timeout: 60_000 });
    await phone.restart();
    await expectPicture(phone.button(/^Synced Vixen, /));
  });

  await test.step('a deletion, an upload and a receipt that the server never heard', async () => {
    await editor.start({ name: 'Deleted' });
    await expect(phone.text('Saved, synced')).toBeVisible();
    await phone.tap('Back');
    await phone.page.route(/\/(designs\/.+|entitlements)$/, route => route.abort());
    await phone.tap('Options for Deleted');
    await phone.tap('Delete');
    await phone.page.getByRole('dialog', { name: 'Delete “Deleted”?' }).getByRole('button', { name: 'Delete' }).tap();
    await editor.start({ name: 'Pending Border' });
    await editor.addBorder();
    await phone.page.waitForEvent('requestfailed', { predicate: call => call.method() === 'PUT', timeout: 90_000 });
    await editor.addBorder();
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
