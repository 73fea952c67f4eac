import { expect, test } from '../support/editorFixtures';
import { expectPicture } from '../support/pickers';
import { openFromAccount } from '../support/quilts';

test('a guest with no server reads Help from Account and from the editor', async ({ phone, editor }) => {
  const sheet = (name: string) => phone.page.getByRole('dialog', { name, exact: true });
  await phone.setServerReachable(false);
  await openFromAccount(phone, 'Help', 'Understand Yardage and Buy');
  await expect(sheet('Understand Yardage and Buy')).toContainText('Buy is the amount to shop for');
  await phone.expectAccessible();
  await phone.tap('Close Help');

  await phone.openTab('My Designs');
  await editor.start();
  await editor.use('Help', 'Make a wreath');
  await expectPicture(sheet('Make a wreath'));
  await phone.tap('All topics');
  await expect(phone.button('Make a wreath')).toBeInViewport();
  await editor.use('Close', 'Color', 'Help with Color');
  await expect(phone.button('Use fewer fabrics')).toBeInViewport();
  await editor.use('Use fewer fabrics', 'Close Help');
  await expect(phone.button('Colorways')).toBeVisible();
});
