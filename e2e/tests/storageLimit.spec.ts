import { Backend } from '../support/Backend';
import { DeviceStorage } from '../support/DeviceStorage';
import { expect, test } from '../support/fixtures';
import { Phone } from '../support/Phone';
import { foxQuilt } from '../support/quilts';

let backend: Backend;
test.beforeAll(async () => void (backend = await Backend.start({ ACCOUNT_STORAGE_MB: '1' })));
test.afterAll(() => backend.stop());

test('A design that finds cloud storage full says so, stays on the device, and syncs once there is room', async ({
  page,
}) => {
  const as = await backend.createUser();
  // A small design counts as 20 KB.
  const fillers = Array.from({ length: 50 }, () => foxQuilt({ name: 'Filler' }));
  for (const design of fillers)
    await backend.call(`PUT /designs/${design.id}`, { as, body: { baseVersion: 0, design } });
  const phone = await new Phone(page, backend).install();
  const design = foxQuilt({ name: 'One Too Many' });
  await new DeviceStorage(page).seed(design);
  await phone.restart();
  await phone.signIn(as);
  await expect(phone.text('“One Too Many” could not sync')).toBeVisible();
  await phone.openTab('Account');
  await expect(phone.text('1 of 1 MB used')).toBeVisible();

  await phone.restart();
  await expect(phone.text('cloud storage is full. Your work is safe on this device.')).toBeVisible();
  await backend.call(`DELETE /designs/${fillers[0]?.id}?baseVersion=1`, { as });
  await phone.returnToApp();
  await expect(phone.text('cloud storage is full')).toBeHidden();
  expect(await backend.call(`GET /designs/${design.id}`, { as })).toMatchObject({ design });
});
