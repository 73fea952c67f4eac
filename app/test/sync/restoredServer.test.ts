import { account, create, id, namesOnServer, phone, renameAndSync, restorable, server, tablet } from './twoDevices';

describe('a server that has gone back to a backup or a disk snapshot', () => {
  test('gets back the designs and edits made since', async () => {
    const restore = await server.snapshot();
    create(phone, 'Crane');
    await renameAndSync(phone, 'Egret');
    await restore();
    for (const device of [phone, tablet]) {
      await device.sync();
      expect(device.cards).toEqual(['Crane: synced', 'Egret: synced']);
    }
  });

  test('asks, when another device has since taken the version numbers past this one’s', async () => {
    const restore = await server.snapshot();
    await renameAndSync(phone, 'Egret');
    await restore();
    await renameAndSync(tablet, 'Crane', 'Sandhill Crane');
    await phone.sync();
    expect([phone.cards, await namesOnServer()]).toEqual([['Egret: conflict'], ['Sandhill Crane']]);
  });

  test('asks, when the restored server’s clock was set back too', async () => {
    const restore = await server.snapshot();
    await renameAndSync(phone, 'Egret', 'Snowy Egret', 'Great Egret');
    await restore({ withClock: true });
    await renameAndSync(tablet, 'Crane');
    await phone.sync();
    expect([phone.cards, await namesOnServer()]).toEqual([['Great Egret: conflict'], ['Crane']]);
  });

  test('asks, when a newer backup is restored after an older one has taken edits', async () => {
    const restoreFirst = await server.snapshot();
    await renameAndSync(phone, 'Egret');
    const restoreSecond = await server.snapshot();
    await restoreFirst();
    await renameAndSync(tablet, 'Crane', 'Sandhill Crane');
    await restoreSecond();
    for (const device of [tablet, phone]) await device.sync();
    expect([phone.cards, tablet.cards]).toEqual([['Egret: synced'], ['Sandhill Crane: conflict']]);
  });

  test.each(['save', 'remove'])(
    'refuses a %s whose version number was used again after the device’s listing',
    async method => {
      const restore = await server.snapshot();
      await renameAndSync(phone, 'Egret');
      if (method === 'save') phone.edit(id, { name: 'Snowy Egret' });
      else phone.designs.remove(id);
      await phone.sync({ [method]: () => restore().then(() => renameAndSync(tablet, 'Crane')) });
      expect(await namesOnServer()).toEqual(['Crane']);
      expect(phone.cards).toEqual([method === 'save' ? 'Snowy Egret: conflict' : 'Crane: synced']);
    },
  );

  test('does not replace a copy with one from a server that was restored during the download', async () => {
    const restore = await server.snapshot();
    await renameAndSync(phone, 'Egret');
    await tablet.sync();
    await renameAndSync(tablet, 'Snowy Egret');
    await phone.sync({ get: restore });
    expect(phone.cards).toEqual(['Egret: synced']);
  });

  test('hears again of a deletion that it forgot', async () => {
    const restore = await server.snapshot();
    await renameAndSync(phone, 'Egret');
    phone.designs.remove(id);
    await phone.sync();
    await restore();
    await phone.sync();
    expect([restorable(phone), await namesOnServer()]).toEqual([['Egret: deletedHere'], []]);
  });

  test('keeps the edits that it forgot, when another device has since deleted the design', async () => {
    const restore = await server.snapshot();
    await renameAndSync(phone, 'Egret');
    await restore();
    await renameAndSync(tablet, 'Crane');
    tablet.designs.remove(id);
    for (const device of [tablet, phone, tablet]) await device.sync();
    expect([phone.cards, tablet.cards]).toEqual([['Egret: synced'], ['Egret: synced']]);
  });

  test('does not ask, when another device has given the same edits back and built on them', async () => {
    const restore = await server.snapshot();
    await renameAndSync(phone, 'Egret');
    await tablet.sync();
    await restore();
    await tablet.sync();
    await renameAndSync(tablet, 'Snowy Egret');
    await phone.sync();
    expect(phone.cards).toEqual(['Snowy Egret: synced']);
  });

  test('gets back a forgotten account’s designs under the same address, but not a deleted account’s', async () => {
    const restore = await server.snapshot();
    const newcomer = await server.signIn();
    phone.signIn(newcomer);
    create(phone, 'Crane');
    await phone.sync();
    await restore();
    await server.as(account).delete('/account').expect(204);
    for (const [{ user }, names] of [
      [account, []],
      [newcomer, ['Crane']],
    ] as const) {
      const again = await server.signIn(user.email);
      phone.signIn(again);
      await phone.sync();
      expect(await namesOnServer(again)).toEqual(names);
    }
  });
});
