import type { Design } from '@pressleaf/core';
import type { Session, StoredDesign } from '@pressleaf/core/api';
import type { Backend } from '../support/Backend';
import { EditorDriver } from '../support/EditorDriver';
import { expect, test } from '../support/editorFixtures';
import type { Phone } from '../support/Phone';
import { foxQuilt, listed, openFromAccount } from '../support/quilts';

const NAME = 'Fox at Dawn';

const card = (phone: Phone, sideIn: number, state: string, name = NAME) =>
  phone.button(`${name}, ${sideIn}×${sideIn} in, ${state}`);

const choice = (phone: Phone) => phone.page.getByRole('dialog', { name: 'Changed on two devices' });

const onServer = (backend: Backend, as: Session, { id }: Design) =>
  backend.call<StoredDesign>(`GET /designs/${id}`, { as });

/** A 24 in quilt in a new account, which each of the phones signs in to. */
async function syncedQuilt(backend: Backend, ...phones: Phone[]) {
  const [session, design] = [await backend.createUser(), foxQuilt({ name: NAME })];
  await backend.call(`PUT /designs/${design.id}`, { as: session, body: { baseVersion: 0, design } });
  for (const phone of phones) {
    await phone.signIn(session);
    await expect(card(phone, 24, 'Synced')).toBeVisible();
  }
  return { session, design };
}

/** From My Designs and back. Each border adds 4 in. */
async function addBorders(phone: Phone, count: number) {
  const editor = new EditorDriver(phone);
  await editor.open(NAME);
  for (let added = 0; added < count; added++) await editor.addBorder();
  await editor.saved();
  await phone.tap('Back');
}

/** From My Designs and back. */
async function restore(phone: Phone, label: string) {
  await phone.tap('Recently deleted');
  await expect(phone.button(label)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap(label);
  await phone.tap('Restore');
  await phone.tap('Back');
}

/** Leaves `phone` asked to choose between its own 28 in copy and the other's 32 in one. */
async function editOnBoth(backend: Backend, phone: Phone, other: Phone) {
  await syncedQuilt(backend, phone, other);
  await phone.setServerReachable(false);
  await addBorders(phone, 1);
  await addBorders(other, 2);
  await expect(card(other, 32, 'Synced')).toBeVisible();
  await phone.setServerReachable(true);
  await phone.returnToApp();
  await expect(choice(phone).getByRole('group', { name: 'This device' })).toContainText('28×28 in');
  await expect(choice(phone).getByRole('group', { name: 'Other device' })).toContainText('32×32 in');
}

test('Acceptance check 10: a design edited in airplane mode goes from pending to synced on reconnecting', async ({
  phone,
  editor,
  backend,
}) => {
  const { session, design } = await syncedQuilt(backend, phone);
  await phone.setOffline(true);
  await addBorders(phone, 1);
  await expect(card(phone, 28, 'Waiting to sync')).toBeVisible();
  await expect(phone.text("You're offline")).toBeVisible();
  expect(await editor.storage.summaries()).toMatchObject([{ syncState: 'pending', version: 1 }]);
  await phone.expectAccessible();

  await phone.setOffline(false);
  await expect(card(phone, 28, 'Synced')).toBeVisible();
  await expect(phone.text("You're offline")).toBeHidden();
  await expect.poll(() => editor.storage.summaries()).toMatchObject([{ syncState: 'synced', version: 2 }]);
  expect((await onServer(backend, session, design)).design.borders).toHaveLength(2);
});

test('A guest’s design joins the account, opens on another device, is deleted from both, and is restored', async ({
  phone,
  secondPhone,
  editor,
  backend,
}) => {
  await editor.start({ name: NAME });
  await phone.tap('Back');
  await expect(card(phone, 20, 'On this device')).toBeVisible();
  const session = await phone.signIn();
  await expect(card(phone, 20, 'Synced')).toBeVisible();

  await test.step('a pending edit outlasts a restart, and Retry sends it', async () => {
    await secondPhone.signIn(session);
    await expect(card(secondPhone, 20, 'Synced')).toBeVisible();
    await secondPhone.setServerReachable(false);
    await addBorders(secondPhone, 1);
    await secondPhone.restart();
    await expect(card(secondPhone, 24, 'Waiting to sync')).toBeVisible();
    await expect(secondPhone.text("You're offline")).toBeVisible();
    // Calls get through only once Retry is at work, so that the app's own next try cannot take the button away.
    const retrying = expect(secondPhone.button('Retry')).toHaveAttribute('aria-busy', 'true');
    await secondPhone.page.route(`${backend.url}/**`, route => retrying.then(() => route.continue()));
    await Promise.all([retrying, secondPhone.tap('Retry')]);
    await expect(card(secondPhone, 24, 'Synced')).toBeVisible();
  });

  await phone.returnToApp();
  await expect(card(phone, 24, 'Synced')).toBeVisible();
  await new EditorDriver(secondPhone).open(NAME);
  await phone.tap(`Options for ${NAME}`);
  await phone.tap('Delete');
  const deleted = phone.page.waitForResponse(response => response.request().method() === 'DELETE');
  await phone.page
    .getByRole('dialog', { name: `Delete “${NAME}”?` })
    .getByRole('button', { name: 'Delete' })
    .tap();
  await deleted;
  await secondPhone.returnToApp();
  await expect(secondPhone.text(/^“Fox at Dawn” was deleted on another device/)).toBeVisible();
  await expect(secondPhone.heading('No designs yet')).toBeVisible();

  await restore(secondPhone, `${NAME}, 24×24 in, Deleted on another device, 30 days left`);
  await expect(card(secondPhone, 24, 'Synced')).toBeVisible();
  await phone.returnToApp();
  await expect(card(phone, 24, 'Synced')).toBeVisible();
  await expect(phone.button('Recently deleted')).toBeHidden();
});

const CHOICES = [
  { button: 'Keep this one', kept: { [NAME]: 28 } },
  { button: 'Keep the other', kept: { [NAME]: 32 } },
  { button: 'Keep both', kept: { [NAME]: 32, [`${NAME} (copy)`]: 28 } },
];

for (const { button, kept } of CHOICES) {
  test(`Conflict between two devices: "${button}" reaches both`, async ({ phone, secondPhone, backend }) => {
    await editOnBoth(backend, phone, secondPhone);
    await expect(
      choice(phone)
        .getByRole('img', { name: `copy of ${NAME}` })
        .locator('> svg'),
    ).toHaveCount(2);
    await phone.tap(button);
    for (const device of [phone, secondPhone]) {
      if (device === secondPhone) await device.returnToApp();
      for (const [name, sideIn] of Object.entries(kept))
        await expect(card(device, sideIn, 'Synced', name)).toBeVisible();
      await expect(device.button(/^Options for /)).toHaveCount(Object.keys(kept).length);
    }
  });
}

test('A conflict can be put off, and settled later in the editor', async ({ phone, secondPhone, editor, backend }) => {
  await editOnBoth(backend, phone, secondPhone);
  await phone.expectAccessible();
  await phone.tap('Close');
  await card(phone, 28, 'Choose a copy').tap();
  await expect(editor.infoBox).toContainText('28×28 in');
  await phone.tap('Choose');
  await phone.tap('Keep the other');
  await expect(editor.infoBox).toContainText('32×32 in');
  await expect(phone.text('Saved, synced')).toBeVisible();
});

test('A conflict found in the editor shows only a banner, and the copy that is not kept can be restored', async ({
  phone,
  editor,
  backend,
}) => {
  const { session, design } = await syncedQuilt(backend, phone);
  await editor.open(NAME);
  await phone.setServerReachable(false);
  await editor.addBorder();
  const larger = { ...design, blockWidthIn: 28, blockHeightIn: 28 };
  await backend.call(`PUT /designs/${design.id}`, { as: session, body: { baseVersion: 1, design: larger } });
  await phone.setServerReachable(true);
  await phone.returnToApp();
  await expect(phone.button('Choose')).toBeVisible();
  await expect(choice(phone)).toBeHidden();

  await phone.tap('Choose');
  await phone.tap('Keep the other');
  await expect(editor.infoBox).toContainText('32×32 in');
  await phone.tap('Back');
  await restore(phone, `${NAME} (copy), 28×28 in, Copy not kept, 30 days left`);
  await expect(card(phone, 28, 'Synced', `${NAME} (copy)`)).toBeVisible();
  await expect(card(phone, 32, 'Synced')).toBeVisible();
});

test('A new device says that it is getting its designs, and a sign-out made offline is sent later', async ({
  phone,
  backend,
}) => {
  const { session, design } = await syncedQuilt(backend);
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await phone.page.route(`${backend.url}/designs/${design.id}`, route => released.then(() => route.continue()));
  await phone.signIn(session);
  await expect(phone.heading('Getting your designs…')).toBeVisible();
  await expect(phone.heading('No designs yet')).toBeHidden();
  release();
  await expect(card(phone, 24, 'Synced')).toBeVisible();

  const headers = { Authorization: `Bearer ${await phone.token()}` };
  const statusOfToken = async () => (await fetch(`${backend.url}/account`, { headers })).status;
  await phone.setServerReachable(false);
  await openFromAccount(phone, 'Sign out');
  await expect.poll(() => phone.token()).toBe('');
  await phone.restart();
  expect(await statusOfToken()).toBe(200);
  await phone.setServerReachable(true);
  await phone.returnToApp();
  await expect.poll(statusOfToken).toBe(401);
});

test('A conflict whose copy on this device is damaged offers the other', async ({ phone, editor, backend }) => {
  const { session, design } = await syncedQuilt(backend, phone);
  await phone.setServerReachable(false);
  await addBorders(phone, 1);
  const larger = { ...design, blockWidthIn: 28, blockHeightIn: 28 };
  await backend.call(`PUT /designs/${design.id}`, { as: session, body: { baseVersion: 1, design: larger } });
  await phone.setServerReachable(true);
  await phone.returnToApp();
  await phone.tap('Close');

  await editor.storage.write({ [`designs/${design.id}/content`]: '{', [`designs/${design.id}/content.spare`]: '{' });
  await card(phone, 28, 'Choose a copy').tap();
  await phone.tap('Choose');
  await expect(choice(phone)).toContainText('file on this device is damaged');
  await phone.tap('Keep the other');
  await expect(editor.infoBox).toContainText('32×32 in');
});

test('A 401 in mid-edit loses no edit, which waits for its own account', async ({ phone, editor, backend }) => {
  const { session, design } = await syncedQuilt(backend, phone);
  const as = { ...session, token: await phone.token() };
  // The session ends just as the edit sets out.
  await phone.page.route(
    `${backend.url}/designs/${design.id}`,
    route => backend.call('POST /auth/signout', { as }).then(() => route.continue()),
    { times: 1 },
  );
  await editor.open(NAME);
  await phone.tap('Borders');
  await phone.tap('Add border');
  await phone.page
    .getByRole('dialog', { name: 'You’ve been signed out' })
    .getByRole('button', { name: 'Sign in' })
    .tap();

  const next = await backend.createUser();
  await phone.enterEmailAndCode(next.user.email);
  await expect(phone.heading('No designs yet')).toBeVisible();
  await phone.restart('account');
  await phone.tap('Sign out');
  expect(await listed(backend, '/designs', next)).toEqual([]);

  await phone.signIn(session);
  await expect(card(phone, 28, 'Synced')).toBeVisible();
  expect((await onServer(backend, session, design)).design.borders).toHaveLength(2);

  await test.step('deleting that account erases it alone, though the reply is lost', async () => {
    await phone.page.route(`${backend.url}/account`, route =>
      route.request().method() === 'DELETE' ? route.fetch().then(() => route.abort()) : route.continue(),
    );
    await openFromAccount(phone, 'Delete account', 'Delete forever');
    await expect(phone.text(/^(You're offline|Your account has been deleted)\./)).toBeVisible();
    await phone.returnToApp();
    await expect(phone.text('Your account has been deleted.')).toBeVisible();
    await expect(phone.page.getByRole('dialog')).toBeHidden();
    const keys = Object.keys(await editor.storage.rows());
    expect(keys.filter(key => /^(accounts|designs)\//.test(key))).toEqual([`accounts/${next.user.id}/owner`]);
  });
});
