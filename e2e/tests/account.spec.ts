import type { MotifChanges } from '@pressleaf/core/api';
import { newEmail } from '../support/Backend';
import { DeviceStorage } from '../support/DeviceStorage';
import { expect, test } from '../support/fixtures';
import { expectPatternOpen, foxQuilt, openFromAccount, openGeneratePattern } from '../support/quilts';
import { catalog } from '../support/scenes';

test('A bad address and a wrong code each show at their field, above the keyboard', async ({ phone, backend }) => {
  const email = newEmail();
  await openFromAccount(phone, 'Sign in');
  await phone.field('E-mail address').fill('quilter at home');
  await phone.tap('Send code');
  await expect(phone.text('Enter an e-mail address')).toBeVisible();
  await phone.field('E-mail address').fill(` ${email.toUpperCase()} `);
  await phone.tap('Send code');

  const field = phone.field('Six-digit code');
  await expect(field).toBeFocused();
  const code = await backend.latestCode(email);
  await phone.page.setViewportSize({ width: 320, height: 260 });
  await expect(field).toBeInViewport({ ratio: 0.99 });
  await field.fill(code === '000000' ? '111111' : '000000');
  await expect(field).toHaveAttribute('aria-invalid', 'true');
  await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 0.99 });

  await phone.setServerReachable(false);
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(phone.button('Retry')).toBeInViewport({ ratio: 0.99 });
  await phone.setServerReachable(true);
  await phone.tap('Retry');
  await expect(phone.button('Sign out')).toBeVisible();
  await phone.expectAccessible();
});

test('A handle is changed unless taken, lasts through a restart, and signing out ends the session', async ({
  phone,
  backend,
}) => {
  const other = await backend.createUser();
  const session = await phone.signIn();
  await openFromAccount(phone, 'Change handle');
  await phone.field('Handle').fill(other.user.handle);
  await phone.tap('Save');
  await expect(phone.field('Handle')).toHaveAttribute('aria-invalid', 'true');
  await phone.expectAccessible();
  await phone.field('Handle').fill('Thimble');
  await phone.field('Handle').press('Home');
  await phone.field('Handle').pressSequentially('Nimble ');
  await phone.tap('Save');
  await expect(phone.text('Nimble Thimble')).toBeVisible();

  await phone.restart('account');
  await expect(phone.text('Nimble Thimble')).toBeVisible();
  const as = { ...session, token: await phone.token() };
  await phone.tap('Sign out');
  await expect(phone.button('Sign in')).toBeVisible();
  await expect(() => expect(backend.call('GET /account', { as })).rejects.toThrow('401')).toPass();
});

test('A 401 returns to guest with a prompt, and loses neither a design nor typed feedback', async ({
  phone,
  backend,
}) => {
  const design = foxQuilt();
  await new DeviceStorage(phone.page).seed(design);
  await phone.restart();
  const session = await phone.signIn();
  await openFromAccount(phone, 'Feedback', 'A pattern error', 'Link a design', design.name);
  await phone.tap(/^Link a design/);
  await expect(phone.button(/^Fox at Dawn/)).toHaveAttribute('aria-pressed', 'true');
  await phone.tap('Close');
  await phone.field('Message').fill('The tail is on page 9 twice.');

  // The session ends just as the feedback sets out.
  const as = { ...session, token: await phone.token() };
  await phone.page.route(
    '**/feedback',
    route => backend.call('POST /auth/signout', { as }).then(() => route.continue()),
    { times: 1 },
  );
  await phone.tap('Send feedback');
  await expect(phone.page.getByRole('dialog', { name: 'You’ve been signed out' })).toBeVisible();
  expect(await phone.token()).toBe('');
  await phone.tap('Sign in');
  await phone.enterEmailAndCode(session.user.email);

  const [request] = await Promise.all([phone.page.waitForRequest('**/feedback'), phone.tap('Send feedback')]);
  expect(request.postDataJSON()).toMatchObject({
    category: 'patternError',
    message: 'The tail is on page 9 twice.',
    designId: design.id,
  });
  await phone.tap('Done');
  await phone.openTab('My Designs');
  await expect(phone.button(/^Fox at Dawn, /)).toBeVisible();
});

test('Deleting the account asks first, then leaves nothing of it on the device', async ({ phone, backend }) => {
  const design = foxQuilt();
  const session = await openGeneratePattern(phone, { gems: 1 }, design);
  await phone.tap('Generate');
  await expectPatternOpen(phone);
  await phone.restart();
  const onDevice = async () => JSON.stringify([await new DeviceStorage(phone.page).rows(), await phone.storedFiles()]);
  const traces = new RegExp([session.user.id, session.user.email, design.id, design.name].join('|'));

  await openFromAccount(phone, 'Delete account', 'Cancel');
  expect(await onDevice()).toMatch(traces);
  await phone.tap('Delete account');
  await phone.tap('Delete forever');
  await expect(phone.text('Your account has been deleted.')).toBeVisible();
  await expect.poll(onDevice).not.toMatch(traces);
  expect(await phone.token()).toBe('');
  await expect(backend.call('GET /account', { as: session })).rejects.toThrow('401');
});

test('Credits count the motifs, letters and batiks of each maker', async ({ phone, backend }) => {
  const published = await backend.call<MotifChanges>('GET /motifs?since=2000-01-01');
  await phone.openTab('Account');
  await phone.tap('Credits');
  const drawn = [...catalog.motifs, ...published.motifs].filter(
    motif => motif.artistCredit === 'Pressleaf Studio' && !motif.retired,
  );
  await expect(phone.text(`${drawn.length} motifs · Pressleaf Artwork License`)).toBeVisible();
  await expect(phone.text(/^[0-9]+ letters · SIL Open Font License/)).toHaveCount(catalog.alphabets.length);
  await expect(phone.text(`${catalog.fabrics.length} batiks`)).toBeVisible();
});

test('Feedback is sent even when its linked design has been deleted on another device', async ({ phone, backend }) => {
  const [as, design] = [await backend.createUser(), foxQuilt()];
  await backend.call(`PUT /designs/${design.id}`, { as, body: { baseVersion: 0, design } });
  await phone.signIn(as);
  await openFromAccount(phone, 'Feedback', 'Link a design', design.name);
  await phone.field('Message').fill('The ears are too small.');
  await backend.call(`DELETE /designs/${design.id}?baseVersion=1`, { as });
  await phone.tap('Send feedback');
  await expect(phone.heading('Thank you')).toBeVisible();
});
