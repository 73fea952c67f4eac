import { expect, test } from '../support/editorFixtures';
import { foxQuilt } from '../support/quilts';

test('A typed name or lettering is not dropped without a question', async ({ phone, editor }) => {
  await phone.tap('New Design');
  await phone.field('Name').fill('Half Done');
  for (const button of ['Back', 'Keep typing']) await phone.tap(button);
  await expect(phone.field('Name')).toHaveValue('Half Done');
  for (const button of ['Back', 'Discard']) await phone.tap(button);
  await expect(phone.heading('No designs yet')).toBeVisible();

  await editor.start();
  await editor.use('Create', 'Lettering');
  await phone.field('Words').fill('Happy Birthday');
  for (const button of ['Close', 'Keep typing']) await phone.tap(button);
  await expect(phone.field('Words')).toHaveValue('Happy Birthday');
  for (const button of ['Close', 'Discard']) await phone.tap(button);
  await expect(editor.infoBox).toContainText('1 piece ');
});

test('A refused number gives way to an undo, and a nudge starts from a half-typed one', async ({ phone, editor }) => {
  await editor.load(foxQuilt());
  await phone.tap('Borders');
  const width = phone.field('Border 1 width');
  await editor.type('Border 1 width', '3');
  await editor.type('Border 1 width', '30');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.tap('Undo');
  await expect(width).toHaveValue('2');
  await expect(phone.page.getByRole('alert')).toBeHidden();

  await width.fill('6');
  // A bare click, because on a phone a button leaves the focus in the field.
  await phone.button('Increase border 1 width').dispatchEvent('click');
  await expect(width).toHaveValue('6¼');
});

test('A change of size while zoomed in, or its undo, shows the whole quilt again', async ({ phone, editor }) => {
  await editor.start();
  for (const resize of [() => editor.addBorder(), () => phone.tap('Undo')]) {
    await editor.fingers.pinch(await editor.onScreen({ x: 10, y: 10 }), 60, 240);
    await expect(phone.button('Fit quilt to screen')).toBeVisible();
    await resize();
    await expect(editor.quilt).toBeInViewport({ ratio: 0.99 });
  }
});

test('The border tapped on the quilt is marked in the list, and can be removed', async ({ phone, editor }) => {
  await editor.load(foxQuilt());
  await editor.addBorder();
  await editor.tapAt({ x: 10, y: 23 });
  await phone.tap('Borders');
  const marked = phone.page.getByRole('group', { name: /, selected$/ });
  await marked.getByRole('button', { name: 'Remove Border 2' }).tap();
  await expect(marked).toBeHidden();
  expect((await editor.saved()).borders).toMatchObject([{ fabricId: 'jewel' }]);
});
