import { randomUUID } from 'node:crypto';
import type { Route } from '@playwright/test';
import type { GalleryComment } from '@pressleaf/core/api';
import { newEmail } from '../support/Backend';
import { PHONE } from '../support/browser';
import { doubleTap } from '../support/doubleTap';
import { EditorDriver } from '../support/EditorDriver';
import { expect, test } from '../support/fixtures';
import { readPdf } from '../support/patternFiles';
import {
  expectPatternOpen,
  gemsOf,
  listed,
  openFromAccount,
  openGeneratePattern,
  originalQuilt,
  publishedQuilt,
  UNTIL_MADE,
} from '../support/quilts';

test('Acceptance check 9: Customize copies a gallery quilt into My Designs and opens the Editor', async ({
  phone,
  backend,
}) => {
  const item = await publishedQuilt(backend, 'Borrowed Fox');
  const editor = new EditorDriver(phone);
  await phone.openTab('Gallery');
  const card = phone.button(`Borrowed Fox by ${item.authorHandle}, 24×24 in, 0 favorites`);
  await expect(card).toBeVisible();
  await phone.expectAccessible();
  await card.tap();
  await expect(phone.text('No comments yet')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Customize');
  await expect(editor.quilt).toBeVisible();
  await expect.poll(() => editor.storage.designs()).toMatchObject([{ name: 'Borrowed Fox', sourceGalleryId: item.id }]);
  await phone.restart();
  await expect(phone.button(/^Borrowed Fox, /)).toBeVisible();
});

test('Acceptance check 11: a submitted pattern that a moderator approves appears in the Gallery', async ({
  phone,
  secondPhone: moderator,
}) => {
  await openGeneratePattern(phone, { gems: 1 }, originalQuilt('Submitted Fox'));
  await phone.page.getByRole('switch', { name: 'Submit to store' }).tap();
  await phone.tap('Generate');
  await expect(phone.text(/^Submitted\. /)).toBeVisible(UNTIL_MADE);
  await expectPatternOpen(phone);
  await phone.restart();
  await phone.openTab('Account');
  await expect(phone.button('Sign out')).toBeVisible();
  await expect(phone.button('Moderation')).toBeHidden();
  await phone.tap('My Patterns');
  await expect(phone.button(/^Submitted Fox/)).toContainText('In review');
  await phone.expectAccessible();

  await moderator.signIn({ role: 'moderator' });
  await openFromAccount(moderator, 'Moderation');
  await expect(moderator.page.getByRole('img', { name: 'Submitted Fox' })).toBeVisible();
  await moderator.expectAccessible();
  await moderator.tap('Approve Submitted Fox');
  await expect(moderator.heading('Submitted Fox')).toBeHidden();

  await phone.tap('Back');
  await phone.openTab('Gallery');
  await expect(phone.button(/^Submitted Fox by /)).toBeVisible();
  await openFromAccount(phone, 'My Patterns');
  await expect(phone.button(/^Submitted Fox/)).toContainText('In the Gallery');

  await phone.restart();
  await new EditorDriver(phone).open('Submitted Fox');
  await phone.tap('Generate Pattern');
  await phone.page.getByRole('switch', { name: 'Submit to store' }).tap();
  await phone.tap('Generate');
  await expect(phone.text('This version was submitted before.')).toBeVisible();
});

test('A guest’s favorite carries on after sign-in, and one that fails is taken back', async ({ phone, backend }) => {
  await publishedQuilt(backend, 'Beloved Fox');
  await phone.openTab('Gallery');
  const heart = phone.button('Favorite Beloved Fox');
  await heart.tap();
  await phone.enterEmailAndCode(newEmail());
  await expect(phone.button(/^Beloved Fox by .*, 1 favorite$/)).toBeVisible();
  await phone.tap('Favorites');
  await expect(phone.button(/^Favorite /)).toHaveCount(1);

  await phone.setServerReachable(false);
  await heart.tap();
  await expect(phone.text("You're offline. Check")).toBeVisible();
  await expect(heart).toHaveAttribute('aria-pressed', 'true');
  await phone.setServerReachable(true);

  await test.step('two taps that both fail end where the server is', async () => {
    const calls: Route[] = [];
    await phone.page.route('**/favorite', route => void calls.push(route));
    await heart.tap();
    await expect(heart).toHaveAttribute('aria-pressed', 'false');
    await heart.tap();
    for (const sent of [1, 2]) {
      await expect.poll(() => calls.length).toBe(sent);
      const json = { code: 'server_error', message: `Refusal ${sent}` };
      await calls.at(-1)?.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' }, json });
    }
    await expect(phone.text('Refusal 2')).toBeVisible();
    await phone.page.unroute('**/favorite');
    await expect(heart).toHaveAttribute('aria-pressed', 'true');
  });

  await heart.tap();
  await expect(phone.heading('No favorites yet')).toBeVisible();
});

test('A link opens its quilt, which a guest shares, and comments on without retyping', async ({ phone, backend }) => {
  const item = await publishedQuilt(backend, 'Linked Fox');
  await phone.restart(`gallery/${item.id}`);
  await phone.tap('Share');
  await expect(phone.text(item.shareUrl)).toBeVisible();

  const box = phone.field('Add a comment');
  await box.fill('x'.repeat(501));
  await phone.page.setViewportSize({ width: 320, height: 300 });
  await expect(phone.button('Post'), 'Post is above the keyboard').toBeInViewport({ ratio: 0.99 });
  await phone.page.setViewportSize(PHONE.viewport);
  await phone.tap('Post');
  await expect(phone.text('Use at most 500 characters')).toBeVisible();
  await box.fill('<b>Lovely</b> 🦊');
  await phone.tap('Back');
  await phone.tap('Keep typing');
  await phone.tap('Post');
  await phone.enterEmailAndCode(newEmail());
  await expect(phone.text('Your comment is posted.')).toBeVisible();
  await expect(box).toHaveValue('');
  await expect(phone.text('<b>Lovely</b> 🦊')).toBeVisible();

  await test.step('words typed while a comment is on its way are kept', async () => {
    await box.fill('First thought');
    await phone.page.route(`${backend.url}/comments`, route => box.fill('Second').then(() => route.continue()));
    await phone.tap('Post');
    await expect(phone.text('First thought').and(phone.page.locator('div'))).toBeVisible();
    await expect(box).toHaveValue('Second');
    await box.clear();
  });

  await phone.tap('Back');
  await expect(phone.heading('My Designs')).toBeVisible();

  await phone.restart(`gallery/${randomUUID()}`);
  await expect(phone.text('That quilt could not be found.')).toBeVisible();
  await phone.tap('Go back');
  await expect(phone.heading('My Designs')).toBeVisible();
});

test('A third report hides a comment until a moderator approves it', async ({ phone, backend }) => {
  const { id: galleryId } = await publishedQuilt(backend, 'Debated Fox');
  const { id } = await backend.call<GalleryComment>('POST /comments', {
    as: await backend.createUser(),
    body: { galleryId, text: 'Too orange' },
  });
  for (const as of [await backend.createUser(), await backend.createUser()])
    await backend.call(`POST /comments/${id}/report`, { as });
  await phone.signIn({ role: 'moderator' });
  await phone.restart(`gallery/${galleryId}`);
  await phone.tap(/^Report the comment/);
  await phone.tap('Report');
  await expect(phone.text('No comments yet')).toBeVisible();

  const next = await backend.call<GalleryComment>('POST /comments', {
    as: await backend.createUser(),
    body: { galleryId, text: 'Too green' },
  });
  await backend.call(`POST /comments/${next.id}/report`, { as: await backend.createUser() });
  await phone.tap('Back');
  await openFromAccount(phone, 'Moderation', 'Comments');
  await expect(phone.text('3 reports · hidden')).toBeVisible();

  await test.step('a double tap does not approve the comment that moves up', async () => {
    const decisions: string[] = [];
    phone.page.on('request', request => request.method() === 'POST' && decisions.push(request.url()));
    await doubleTap(phone.button(/^Approve the comment/).first());
    await expect(phone.button(/^Approve the comment/)).toHaveCount(1);
    await phone.button(/^Approve the comment/).tap({ trial: true });
    expect(decisions).toHaveLength(1);
  });
  await phone.tap(/^Approve the comment/);
  await expect(phone.heading('No reported comments')).toBeVisible();
  await phone.restart(`gallery/${galleryId}`);
  await expect(phone.text('Too orange')).toBeVisible();
});

test('A gallery pattern costs one gem and comes on the paper chosen in Account', async ({ phone, backend }) => {
  await publishedQuilt(backend, 'Bought Fox');
  const session = await phone.signIn({ gems: 2 });
  await openFromAccount(phone, 'A4');
  await phone.openTab('Gallery');
  await phone.tap(/^Bought Fox by /);
  await doubleTap(phone.button('Download Pattern'));
  await expect(phone.text('A4 PDF and SVG cut files')).toBeVisible();
  await expect(phone.button('A4')).toHaveAttribute('aria-pressed', 'true');
  expect(await listed(backend, '/patterns', session), 'a double tap buys nothing').toEqual([]);
  await phone.tap('Download');
  await expectPatternOpen(phone);
  expect((await readPdf((await phone.tapForFile('Save to Files')).bytes)).sizesInPoints).toEqual(['595×842']);
  expect(await gemsOf(backend, session)).toBe(1);
});

test('The feed loads its next page as the end comes into view, and its tab leads back to the top', async ({
  phone,
  backend,
}) => {
  await publishedQuilt(backend, 'Older Fox');
  await publishedQuilt(backend, 'Newer Fox');
  await phone.page.route('**/gallery?*', route => route.continue({ url: `${route.request().url()}&limit=1` }));
  await phone.openTab('Gallery');
  const picture = phone.button(/^Older Fox by /).locator('img');
  await expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);

  await expect(async () => {
    await phone.page.mouse.move(200, 400);
    await phone.page.mouse.wheel(0, 400);
    await expect(picture).not.toBeInViewport({ timeout: 200 });
  }).toPass();
  await phone.openTab('Gallery');
  await expect(picture).toBeInViewport({ ratio: 0.99 });
});
