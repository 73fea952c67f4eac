import { expect, test } from '../support/editorFixtures';
import { objectsIn } from '../support/scenes';

test('script lettering is set on an arch and retyped', async ({ phone, editor }) => {
  await editor.start();
  await editor.use('Create', 'Lettering');
  await phone.field('Words').fill('Welcome\nhome');
  await editor.use('Ribbon Script', 'Arch');
  await phone.field('Curve').fill('75');
  await phone.tap('Add lettering');
  await expect(editor.selection).toHaveText('Lettering');
  expect((await editor.saved()).ownMotifs.map(({ title }) => title)).toEqual(['“Welcome”', '“home”']);

  await editor.use('Shape', 'Edit words');
  await expect(phone.field('Words')).toHaveValue('Welcome\nhome');
  await expect(phone.field('Curve')).toHaveValue('75');
  await phone.field('Words').fill('„Garten“');
  await editor.use('Soft Round', 'Change lettering');
  expect(await editor.saved()).toMatchObject({
    ownMotifs: [],
    groups: [{ text: '„Garten“', alphabetId: 'rounded', arcDeg: 75 }],
  });
});

test('a motif is repeated along a border, and a wreath is reopened and cancelled', async ({ phone, editor }) => {
  await editor.start();
  await editor.addBorder();
  await editor.addMotif('Simple Tulip');
  await editor.use('Arrange', 'Repeat', 'Corners');
  expect(objectsIn(await editor.saved())).toHaveLength(4);
  await phone.tap('Border');
  await editor.type('Along the top', '6');
  await phone.tap('Done');
  expect(objectsIn(await editor.saved())).toHaveLength(20);

  await editor.use('Undo', 'Arrange', 'Wreath', 'Increase repeats', 'Done');
  const wreath = await editor.saved();
  await editor.use('Shape', 'Edit wreath');
  await expect(phone.field('Repeats')).toHaveValue('9');
  await phone.tap('Increase repeats');
  expect(objectsIn(await editor.saved())).toHaveLength(10);
  await phone.tap('Cancel');
  expect(await editor.saved()).toEqual(wreath);
});
