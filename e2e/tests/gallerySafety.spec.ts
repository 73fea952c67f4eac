import { expect, test } from '../support/fixtures';
import { gemsOf, openFromAccount, originalQuilt, publishedQuilt, readyPattern } from '../support/quilts';

test('A guest reports a quilt, and a moderator suspends its maker and takes it down', async ({
  phone,
  secondPhone: moderator,
  backend,
}) => {
  const source = await publishedQuilt(backend, 'First Fox');
  const { id, authorHandle } = await publishedQuilt(backend, 'Reported Fox', { sourceGalleryId: source.id });
  await phone.restart(`gallery/${id}`);
  await phone.tap(/^Based on “First Fox”/);
  await expect(phone.heading('First Fox')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Report this quilt');
  await phone.enterEmailAndCode((await backend.createUser()).user.email);
  await phone.tap(/^It copies/);
  await phone.expectAccessible();
  await phone.tap('Send report');
  await expect(phone.button('You reported this quilt')).toBeDisabled();

  await moderator.signIn({ role: 'moderator' });
  await openFromAccount(moderator, 'Moderation', 'Reported quilts');
  await expect(moderator.text('Copied')).toBeVisible();
  await moderator.expectAccessible();
  await moderator.tap('More about Reported Fox');
  await moderator.tap(`Suspend ${authorHandle}`);
  await moderator.tap('Suspend');
  await moderator.tap('Reject Reported Fox');
  await expect(moderator.heading('No reported quilts')).toBeVisible();
  await moderator.tap('Suspended');
  await moderator.tap(`Lift the suspension of ${authorHandle}`);
  await expect(moderator.heading('Nobody is suspended')).toBeVisible();

  await phone.restart(`gallery/${id}`);
  await expect(phone.text('That quilt could not be found.')).toBeVisible();
});

test('An author withdraws one quilt from review and another from the Gallery', async ({ phone, backend }) => {
  const author = await phone.signIn({ gems: 2 });
  await publishedQuilt(backend, 'Shown Fox', { author });
  await readyPattern(backend, author, originalQuilt('Waiting Fox'), true);
  await openFromAccount(phone, 'My Gallery quilts');
  await expect(phone.text('In review')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Withdraw Waiting Fox');
  await phone.tap('Withdraw');
  await expect(phone.text('In review')).toBeHidden();

  await phone.tap('See it in the Gallery');
  await phone.tap('Withdraw Shown Fox');
  await phone.tap('Withdraw');
  await expect(phone.heading('Nothing submitted yet')).toBeVisible();
});

test('An unchanged copy cannot be submitted, and trying costs no gem', async ({ phone, backend }) => {
  const { id } = await publishedQuilt(backend, 'Copied Fox');
  const session = await phone.signIn({ gems: 1 });
  await phone.restart(`gallery/${id}`);
  await phone.tap('Customize');
  await phone.tap('Generate Pattern');
  await phone.page.getByRole('switch', { name: 'Submit to store' }).tap();
  await phone.tap('Generate');
  await expect(phone.text('This design is an unchanged copy of a Gallery quilt.')).toBeVisible();
  await expect(phone.page.getByRole('switch', { name: 'Submit to store' })).toBeEnabled();
  expect(await gemsOf(backend, session)).toBe(1);
});

test('A quilter deletes a held comment, and blocks and unblocks another quilter', async ({ phone, backend }) => {
  const { id: galleryId } = await publishedQuilt(backend, 'Discussed Fox');
  const pest = await backend.createUser();
  await backend.call('POST /comments', { as: pest, body: { galleryId, text: 'Mine is better' } });
  await phone.signIn();
  await phone.restart(`gallery/${galleryId}`);
  await phone.field('Add a comment').fill('Yours is shit');
  await phone.tap('Post');
  await expect(phone.text('Waiting for review')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Delete your comment');
  await phone.tap('Delete');
  await expect(phone.text('Yours is shit')).toBeHidden();

  await phone.tap(`More about the comment by ${pest.user.handle}`);
  await phone.tap(`Block ${pest.user.handle}`);
  await phone.tap('Block');
  await expect(phone.text('No comments yet')).toBeVisible();
  await phone.tap('Back');
  await openFromAccount(phone, 'Blocked quilters');
  await phone.tap(`Unblock ${pest.user.handle}`);
  await expect(phone.heading('Nobody is blocked')).toBeVisible();
});

test('Sign-in and Account lead to the legal pages, and Back from the code keeps the address', async ({ phone }) => {
  async function expectOpens(row: string, heading: string) {
    const [page] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap(row)]);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
    await page.close();
  }

  await phone.openTab('Account');
  await expectOpens('About deleting an account', 'Deleting your account');
  await phone.tap('Sign in');
  await expect(phone.button(/^Contact us/)).toContainText('hello@pressleaf.example');
  await phone.expectAccessible();
  await expectOpens('Terms of use', 'Terms of use');
  await expectOpens('Privacy policy', 'Privacy policy');

  await phone.field('E-mail address').fill('typo@example.com');
  await phone.tap('Send code');
  await expect(phone.field('Six-digit code')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.field('E-mail address')).toHaveValue('typo@example.com');
  await phone.tap('Back');
  await expect(phone.heading('Account')).toBeVisible();
});
