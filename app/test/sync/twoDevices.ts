// Before each test of a file that imports this, a phone and a tablet sign in to a new account.
import { randomUUID } from 'node:crypto';
import type { Session } from '@pressleaf/core/api';
import { emptyDesign } from '@pressleaf/core/test';
import { Device } from './Device';
import { serverForSuite } from './server';

export const server = serverForSuite();
export let account: Session;
export let phone: Device;
export let tablet: Device;
/** A design named Heron, which both devices have. */
export let id: string;

export function create(device: Device, name: string, change = {}) {
  const design = { ...emptyDesign(), id: randomUUID(), name, ...change };
  device.designs.create(design);
  return design.id;
}

export async function renameAndSync(device: Device, ...names: string[]) {
  for (const name of names) {
    device.edit(id, { name });
    await device.sync();
  }
}

export const namesOnServer = async (as = account) => (await server.designsOf(as)).map(({ name }) => name).sort();

export const restorable = (device: Device) =>
  device.recentlyDeleted.map(({ name, recentlyDeleted }) => `${name}: ${recentlyDeleted.reason}`);

beforeEach(async () => {
  account = await server.signIn();
  [phone, tablet] = [await new Device().launch(), await new Device().launch()];
  id = create(phone, 'Heron');
  for (const device of [phone, tablet]) {
    device.signIn(account);
    await device.sync();
  }
});
