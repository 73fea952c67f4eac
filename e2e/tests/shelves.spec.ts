import { fabricIdsOf } from '@pressleaf/core';
import type { Page, Submission } from '@pressleaf/core/api';
import { samplePhoto } from '@pressleaf/core/test';
import sharp from 'sharp';
import { EditorDriver } from '../support/EditorDriver';
import { expect, test } from '../support/editorFixtures';
import { readPdf, readSvgs } from '../support/patternFiles';
import type { Phone } from '../support/Phone';
import { addPlainFabric, choosePhoto } from '../support/photos';
import { holdForPreview, motifTile } from '../support/pickers';
import { expectPatternOpen } from '../support/quilts';

const svgOf = (shapes: string) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">${shapes}</svg>`);

/** A little crooked, and lit from the left. */
const GINGHAM = svgOf(`
  <pattern id="checks" width="70" height="70" patternUnits="userSpaceOnUse" patternTransform="rotate(2)">
    <path d="M0 0H70V70H0Z" fill="#fff"/>
    <g fill="#c01020" fill-opacity=".6"><path d="M0 0H35V70H0Z"/><path d="M0 0H70V35H0Z"/></g>
  </pattern>
  <linearGradient id="shade"><stop stop-opacity="0"/><stop offset="1" stop-opacity=".4"/></linearGradient>
  <rect width="900" height="1200" fill="url(#checks)"/><rect width="900" height="1200" fill="url(#shade)"/>`);

const ownTilesOnCanvas = (phone: Phone) => phone.page.getByTestId('canvas').locator('image[href^="blob:"]');

test("a guest's own fabric goes into a quilt, its pattern and the gallery", async ({
  phone,
  editor,
  backend,
  secondPhone: visitor,
}) => {
  await editor.start({ name: 'Picnic Tulip' });
  await editor.use('Fabric', 'My fabrics', 'Add a fabric');
  await choosePhoto(phone, {
    name: 'cloth.jpg',
    mimeType: 'image/jpeg',
    buffer: await sharp(GINGHAM).jpeg().toBuffer(),
  });
  await editor.use('Next', 'Lighter', 'Save');
  await expect(phone.text('Give it a name')).toBeVisible();
  await phone.field('Name').fill('Red gingham');
  await phone.field(/^Width of the square/).fill('8 1/2');
  await phone.expectAccessible();
  await editor.use('Save', 'Red gingham');
  await expect(ownTilesOnCanvas(phone).first()).toBeAttached();
  const repeatIn = async () => (await editor.saved()).ownFabrics[0]?.repeatIn ?? 0;
  const firstRepeatIn = await repeatIn();
  await phone.tap('Closer look at Red gingham');
  await phone.tap('Change');
  await phone.field(/^Width of the square/).fill('17');
  await phone.tap('Save');
  await expect.poll(repeatIn).toBeCloseTo(2 * firstRepeatIn);
  await holdForPreview(phone, phone.button('Red gingham'), 'Red gingham');
  await phone.tap('Delete');
  await phone.page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .tap();
  await expect(phone.text('Design with your own cloth.')).toBeVisible();
  await phone.tap('Done');
  await editor.addMotif('Simple Tulip');
  await editor.use('Fabric', 'In this quilt', 'Red gingham', 'Done');

  await phone.tap('Generate Pattern');
  await phone.page.getByRole('switch', { name: 'Submit to store' }).tap();
  await expect(phone.text(/own shapes and fabric pictures will be public/)).toBeVisible();
  await editor.use('I have the right', 'Generate');
  await phone.enterEmailAndCode((await backend.createUser({ gems: 1 })).user.email);
  await phone.tap('Generate');
  await expectPatternOpen(phone);
  expect((await readPdf((await phone.tapForFile('Save to Files')).bytes)).text).toMatch(/Red gingham · Your fabric/);
  const cutFiles = readSvgs((await phone.tapForFile('Export SVG cut files')).bytes);
  expect(cutFiles.map(file => file.name)).toContain('A-Red-gingham.svg');
  await phone.tap('Order Kit');
  await expect(phone.text(/leaves out 1 photographed fabric/)).toBeVisible();

  const as = await backend.createUser({ role: 'moderator' });
  const { items } = await backend.call<Page<Submission>>('GET /moderation/submissions', { as });
  const submission = items.find(({ title }) => title === 'Picnic Tulip');
  await backend.call(`POST /moderation/submissions/${submission?.id}`, { as, body: { decision: 'approve' } });
  await visitor.openTab('Gallery');
  await visitor.tap(/^Picnic Tulip/);
  await visitor.tap('Customize');
  await expect(ownTilesOnCanvas(visitor).first()).toBeAttached();
});

test('a saved selection and an imported SVG are in My motifs on another device', async ({
  phone,
  editor,
  backend,
  secondPhone: tablet,
}) => {
  async function chooseSvg(button: string, buffer: Buffer) {
    const chooser = phone.page.waitForEvent('filechooser');
    await phone.tap(button);
    await (await chooser).setFiles({ name: 'harvest-moon.svg', mimeType: 'image/svg+xml', buffer });
  }
  await editor.start();
  await editor.addMotif('Simple Tulip');
  await editor.use('Shape', 'Save motif');
  await phone.field('Name').fill('Garden tulip');
  await editor.use('Save', 'Motifs', 'My motifs', 'Import an SVG');
  const session = await backend.createUser();
  await phone.enterEmailAndCode(session.user.email);

  await chooseSvg('Choose a file', svgOf(''));
  await expect(phone.text(/It has no shapes to cut/)).toBeVisible();
  const moon =
    '<circle cx="450" cy="500" r="400" fill="gold"/><ellipse cx="500" cy="750" rx="380" ry="90" fill="slateblue"/>';
  await chooseSvg('Choose a file', svgOf(`${moon}<path d="M200 400H700" stroke="red" stroke-width=".3"/>`));
  await expect(phone.text('Left out a hairline.')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Save motif');
  await expect(motifTile(phone)).toHaveCount(2);
  await expect
    .poll(async () => (await backend.call<Page<unknown>>('GET /shelf-items', { as: session })).items)
    .toHaveLength(2);

  await tablet.signIn(session);
  const onTablet = new EditorDriver(tablet);
  await onTablet.start({ name: 'Night' });
  await onTablet.use('Motifs', 'My motifs');
  await expect(motifTile(tablet, 'Garden tulip')).toBeVisible();
  await motifTile(tablet, 'Harvest Moon').tap();
  await expect(onTablet.infoBox).toContainText('3 pieces');
});

test('a colorway and a photo can be held to my fabrics', async ({ phone, editor }) => {
  const batiksInQuilt = async () => fabricIdsOf(await editor.saved()).filter(id => !id.startsWith('own-'));
  await editor.start();
  await editor.use('Fabric', 'My fabrics');
  for (const color of ['Ivory', 'Peru', 'Navy']) await addPlainFabric(phone, color);
  await phone.tap('Done');
  await editor.addMotif('Simple Tulip');
  await editor.use('Deselect', 'Color', 'Colorways');
  await phone.page.getByRole('switch', { name: 'Use only my fabrics' }).tap();
  await phone.tap(/^Autumn/);
  await expect.poll(batiksInQuilt).toEqual([]);

  await editor.use('Done', 'Create', 'Photo');
  await choosePhoto(phone, samplePhoto('dog'));
  await editor.use('Next', 'Next', 'Colors', 'My fabrics');
  await expect(phone.text(/pieces\s· [23]\sfabrics/)).toBeVisible();
  await phone.tap('Add to quilt');
  await expect.poll(async () => (await editor.saved()).ownMotifs).toHaveLength(1);
  expect(await batiksInQuilt()).toEqual([]);
});
