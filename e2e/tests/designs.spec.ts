import { boxOf } from '../support/EditorDriver';
import { expect, test } from '../support/editorFixtures';
import { objectIn, scene } from '../support/scenes';

test('Acceptance check 1: a fresh install, signed in, shows "No designs yet" and New Design', async ({ phone }) => {
  await phone.signIn();
  await expect(phone.text('No designs yet')).toBeVisible();
  await expect(phone.button('New Design')).toBeVisible();
  await phone.expectAccessible();
});

test('Acceptance check 2: a 2 in border on a 20×20 in design shows 24×24 in', async ({ editor }) => {
  await editor.start();
  await expect(editor.infoBox).toContainText('20×20 in');
  await editor.addBorder();
  await expect(editor.infoBox).toContainText('24×24 in');
});

test('Acceptance check 3: a 3-piece motif in two fabrics shows 4 pieces, 3 fabrics', async ({ editor }) => {
  await editor.start();
  await editor.addMotif('Simple Tulip');
  await expect(editor.infoBox).toContainText('4 pieces · 3 fabrics');
});

test('Acceptance check 4: flip, rotate 90° and two undos restore the motif', async ({ phone, editor }) => {
  await editor.start();
  await editor.addMotif('Red Fox');
  const original = await editor.saved();
  await phone.tap('Flip horizontally');
  await phone.tap('Arrange');
  await phone.tap('Rotate 90°');
  expect(objectIn(await editor.saved())).toMatchObject({ flipH: true, rotationDeg: 90 });
  await phone.tap('Undo');
  await phone.tap('Undo');
  expect(await editor.saved()).toEqual(original);
});

test('New Design shows each error at its field, and the API refuses the same values', async ({
  phone,
  editor,
  backend,
}) => {
  await phone.tap('New Design');
  await phone.field('Block width').fill('5');
  await phone.field('Block height').fill('tall');
  await phone.tap('Start designing');
  const errors = ['Give the design a name', 'Enter a size from 6 to 120 in', 'Enter inches, like 20, 20.5 or 20 1/2'];
  await expect(phone.page.getByRole('alert')).toHaveText(errors);
  await phone.expectAccessible();

  const as = await backend.createUser({});
  for (const [index, bad] of [{ name: '' }, { blockWidthIn: 5 }].entries()) {
    const design = { ...scene(20), ...bad };
    const saving = backend.call(`PUT /designs/${design.id}`, { as, body: { baseVersion: 0, design } });
    await expect(saving).rejects.toThrow(errors[index]);
  }

  await phone.field('Name').fill('Typed Sizes');
  await phone.field('Block width').fill('20 1/2"');
  await phone.field('Block height').fill('30,25');
  await phone.tap('Start designing');
  await expect(editor.infoBox).toContainText('20½×30¼ in');
});

test('My Designs shows thumbnails, and renames, duplicates and deletes', async ({ phone, editor }) => {
  await editor.storage.seed({ ...scene(20, ['red-fox', 10, 10]), name: 'Fox' });
  await phone.restart();
  const card = phone.button(/^Fox, 20×20 in/);
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 480);

  await editor.fingers.press({ x: 80, y: 180 });
  await expect(phone.button('Rename')).toBeVisible();
  await editor.fingers.lift();
  await phone.tap('Rename');
  await phone.field('Name').fill('Vixen');
  await phone.tap('Save');
  await phone.tap('Options for Vixen');
  await phone.tap('Duplicate');
  await expect(phone.button('Options for Vixen (copy)')).toBeVisible();
  await phone.tap('Options for Vixen');
  await phone.tap('Delete');
  await expect(phone.heading('Delete “Vixen”?')).toBeVisible();
  await phone.tap('Delete');
  await phone.tap('Recently deleted');
  await phone.tap(/^Vixen, .*, Deleted, 30 days left$/);
  await phone.tap('Delete forever');
  await phone.page
    .getByRole('dialog', { name: 'Delete “Vixen” forever?' })
    .getByRole('button', { name: 'Delete forever' })
    .tap();

  await expect.poll(async () => (await editor.storage.designs()).map(({ name }) => name)).toEqual(['Vixen (copy)']);
  await phone.restart();
  await editor.open('Vixen (copy)');
  expect(objectIn(await editor.saved()).motifId).toBe('red-fox');
});

test('a design that is copied or renamed low in My Designs is shown, and no card overlaps another', async ({
  phone,
  editor,
}) => {
  for (let number = 1; number <= 9; number++)
    await editor.storage.seed({ ...scene(20), name: `Morning Fox ${number}` });
  await phone.restart();
  const card = (name: string) => phone.page.getByRole('button', { name: `${name}, 20×20` });
  const chooseFor = async (name: string, action: string) => {
    await phone.page.mouse.move(195, 400);
    await expect(async () => {
      await phone.page.mouse.wheel(0, 3000);
      await expect(card(name)).toBeInViewport({ timeout: 500 });
    }).toPass();
    await editor.use(`Options for ${name}`, action);
  };
  for (const copy of ['Morning Fox 1 (copy)', 'Morning Fox 1 (copy 2)']) {
    await chooseFor('Morning Fox 1', 'Duplicate');
    await expect(card(copy)).toBeInViewport({ ratio: 1 });
  }
  await chooseFor('Morning Fox 1', 'Rename');
  await phone.field('Name').fill('Fox');
  await phone.tap('Save');
  await expect(card('Fox')).toBeInViewport({ ratio: 1 });
  const [twoLines, below] = [await boxOf(card('Morning Fox 1 (copy 2)')), await boxOf(card('Morning Fox 1 (copy)'))];
  expect(below.y).toBeGreaterThan(twoLines.y + twoLines.height);
});

test('Share sends a picture of the quilt, and hints show on a first visit only', async ({ phone, editor }) => {
  await editor.load({ ...scene(20, ['poppy', 10, 10]), name: 'Poppy / Field?', blockHeightIn: 40 });
  const { name, bytes } = await phone.tapForFile('Share');
  expect([name, bytes.readUInt32BE(16), bytes.readUInt32BE(20)]).toEqual(['Poppy Field.png', 800, 1600]);
  // Flat colour would pack into a small fraction of this.
  expect(bytes.length).toBeGreaterThan(400_000);

  await expect(phone.text(/^Tap Motifs/)).toBeVisible();
  await editor.addMotif('Simple Tulip');
  for (const button of ['Next', 'Got it']) await phone.tap(button);
  await expect.poll(async () => (await editor.storage.rows())['editor/hintsSeen']).toBe('3');
  await phone.restart();
  await editor.open('Poppy / Field?');
  await expect(phone.button('Next')).toBeHidden();
});
