import { randomUUID } from 'node:crypto';
import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { addMotif, newDesign } from '@pressleaf/core';
import fabrics from '@pressleaf/library/catalog/fabrics.json';
import fox from '@pressleaf/library/catalog/motifs/red-fox.json';
import { EditorDriver } from '../support/EditorDriver';
import { expect, test as shared } from '../support/fixtures';
import { readPdf } from '../support/patternFiles';
import type { Phone } from '../support/Phone';
import { expectPicture, holdForPreview, motifTile } from '../support/pickers';
import { expectPatternOpen } from '../support/quilts';
import { admin, publishPack } from '../support/staff';

// Overriding a worker fixture gives these tests a worker and a server of their own, so no other test meets their packs.
const test = shared.extend({ backend: [({ backend }, run) => run(backend), { scope: 'worker' }] });
// They share that one, in turn.
test.describe.configure({ mode: 'default' });

const foxOutline = (phone: Phone) =>
  phone.page.getByTestId('canvas').locator(`path[d^="${fox.pieces[0]?.pathData}"]`).first();

test('A pack published while the app runs shows under New, lasts without the server, and makes a pattern', async ({
  phone,
  backend,
}) => {
  const editor = new EditorDriver(phone);
  await phone.signIn({ gems: 1 });
  await editor.start();
  const motif = await publishPack(backend, 'Far North', 'Tundra Vixen');
  await phone.returnToApp();

  await phone.tap('Motifs');
  await phone.tap(/^New · \d+$/);
  const tile = phone.button(/^Tundra Vixen, \d+ pieces, new$/);
  await expect(async () => {
    await phone.page.getByTestId('tiles').hover();
    await phone.page.mouse.wheel(0, 400);
    await expect(phone.heading('Far North')).toBeAttached({ timeout: 500 });
  }).toPass();
  await expect(phone.heading('Far North').locator('..')).toContainText('June 2026');
  await tile.tap();
  await expect(editor.selection).toHaveText('Tundra Vixen');
  expect((await editor.saved()).placements[0]?.motifId).toBe(motif.id);

  await phone.setServerReachable(false);
  await phone.restart();
  await editor.open('Test Quilt');
  await expect(foxOutline(phone)).toBeAttached();
  await phone.tap('Motifs');
  await phone.field('Search motifs').fill('tundra vixens');
  await expectPicture(tile);
  await phone.tap('Close');

  await phone.setServerReachable(true);
  await phone.tap('Generate Pattern');
  await phone.tap('Generate');
  await expectPatternOpen(phone);
  expect((await readPdf((await phone.tapForFile('Save to Files')).bytes)).text).toContain('Tundra Vixen');
});

test('A design keeps a motif that the device lacks, and draws it on reconnecting, whatever the clock says', async ({
  phone,
  backend,
}) => {
  const editor = new EditorDriver(phone);
  await phone.setServerReachable(false);
  await phone.page.clock.install({ time: '2040-01-01' });
  const motif = await publishPack(backend, 'Night Walks', 'Midnight Prowler');
  const blank = newDesign({
    id: randomUUID(),
    name: 'From Elsewhere',
    blockWidthIn: 20,
    blockHeightIn: 20,
    backgroundFabricId: 'dawn',
  });
  const { design } = addMotif(blank, motif, { x: 10, y: 10 }, randomUUID);
  await editor.load(design);
  await editor.addBorder();
  await expect(foxOutline(phone)).not.toBeAttached();
  expect(await editor.saved()).toMatchObject({ borders: [{}], placements: design.placements });

  await phone.setOffline(true);
  await phone.setServerReachable(true);
  await phone.setOffline(false);
  await expect(foxOutline(phone)).toBeAttached();
  await phone.tap('Motifs');
  await phone.field('Search motifs').fill('prowler');
  await expect(motifTile(phone, motif.title)).toHaveAccessibleName(/new$/);

  await test.step('retiring it empties the picker but not the design', async () => {
    await admin(backend, 'packs', 'retire', motif.id);
    await phone.returnToApp();
    await expect(motifTile(phone, motif.title)).toBeHidden();
    await expect(foxOutline(phone)).toBeAttached();
  });
});

test('A supplier’s fabrics, prices and discontinuations arrive at launch and last without the server', async ({
  phone,
  backend,
}) => {
  const folder = test.info().outputPath();
  const sheet = path.join(folder, 'fabrics.csv');
  const rows = [
    'manufacturer,SKU,name,price,repeat,discontinued',
    'Example Mills,00412,Harbor Dots,$17.25,8,no',
    'Pressleaf Batiks,PL-1101,Poppy Field,$9.75,8,yes',
    'Pressleaf Batiks,PL-2302,First Light,$15.50,24,yes',
  ];
  await writeFile(sheet, rows.join('\n'));
  await copyFile(require.resolve('@pressleaf/library/catalog/fabrics/navy.jpg'), path.join(folder, '00412.jpg'));
  await admin(backend, 'fabrics', 'import', sheet, '--swatches', folder, '--apply');

  const editor = new EditorDriver(phone);
  await phone.restart();
  await editor.start();
  await phone.tap('Fabric');
  await editor.chooseFabric('Harbor Dots');
  await editor.saved();

  await phone.setServerReachable(false);
  await phone.restart();
  await editor.open('Test Quilt');
  await phone.tap('Fabric');
  await expect(phone.text('00412 · $17.25 a yard')).toBeVisible();
  await expectPicture(phone.button('Harbor Dots'));
  await phone.tap('Search fabrics');
  await phone.field('Search fabrics').fill('PL-1101');
  const preview = await holdForPreview(phone, phone.button('Poppy Field, discontinued'), 'Poppy Field');
  await expect(preview).toContainText('Discontinued');
  await expect(preview).toContainText('$9.75');

  await phone.restart();
  await phone.tap('New Design');
  await expect(phone.button('Fair Weather')).toHaveAttribute('aria-pressed', 'true');
  await expect(phone.button(/^First Light/)).toHaveCount(0);
});

test('A replaced swatch changes the open quilt, and the thumbnails of motifs in that fabric', async ({
  phone,
  backend,
}) => {
  const editor = new EditorDriver(phone);
  await editor.start();
  await editor.addMotif('Red Fox');
  await phone.tap('Motifs');
  await phone.field('Search motifs').fill('red fox');
  const thumbnail = motifTile(phone, 'Red Fox').locator('img');
  const downloadedCloth = phone.page.getByTestId('canvas').locator('image[href^="blob:"]').first();
  await expect(thumbnail).not.toHaveAttribute('src', /^blob:/);
  await expect(downloadedCloth).not.toBeAttached();

  const folder = test.info().outputPath();
  const sku = fabrics.find(({ id }) => id === fox.pieces[0]?.defaultFabricId)?.sku;
  await writeFile(path.join(folder, 'fabrics.csv'), `SKU,Repeat\n${sku},8`);
  await copyFile(require.resolve('@pressleaf/library/catalog/fabrics/navy.jpg'), path.join(folder, `${sku}.jpg`));
  await admin(backend, 'fabrics', 'import', path.join(folder, 'fabrics.csv'), '--swatches', folder, '--apply');
  await phone.returnToApp();
  await expect(downloadedCloth).toBeAttached({ timeout: 90_000 });
  await expect(thumbnail).toHaveAttribute('src', /^blob:/);
});
