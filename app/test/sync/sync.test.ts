import { addDays } from 'date-fns/addDays';
import { OfflineError } from '../../src/data/api/errors';
import { eraseExpired } from '../../src/data/designs/recentlyDeleted';
import { Device } from './Device';
import { account, create, id, namesOnServer, phone, renameAndSync, restorable, server, tablet } from './twoDevices';

const rowsOfDesign = (device: Device) => [...device.rows.keys()].filter(key => key.includes(id));

describe('saving', () => {
  test('an edit made during an upload stays pending', async () => {
    phone.edit(id, { name: 'First' });
    await phone.sync({ save: () => phone.edit(id, { name: 'Second' }) });
    expect([phone.cards, await namesOnServer()]).toEqual([['Second: pending'], ['First']]);
  });

  test('an unanswered save outlasts a restart, and is resent before a newer edit', async () => {
    phone.edit(id, { name: 'First' });
    await phone.sync({ save: 'replyLost' });
    expect(phone.status.failure).toBeInstanceOf(OfflineError);
    phone.edit(id, { name: 'Second' });
    await phone.restart();
    await phone.sync();
    expect([phone.cards, await namesOnServer()]).toEqual([['Second: synced'], ['Second']]);
    expect([...phone.rows.keys()].filter(key => key.includes('outbox'))).toEqual([]);
  });

  test('an unanswered save that the other device has built on is no conflict', async () => {
    phone.edit(id, { name: 'First' });
    await phone.sync({ save: 'replyLost' });
    await tablet.sync();
    await renameAndSync(tablet, 'Second');
    await phone.sync();
    expect(phone.cards).toEqual(['Second: synced']);
  });

  test('nor is an edit that was undone', async () => {
    phone.edit(id, { name: 'Second thoughts' });
    phone.edit(id, { name: 'Heron' });
    await renameAndSync(tablet, 'Egret');
    await phone.sync();
    expect(phone.cards).toEqual(['Egret: synced']);
  });

  test('a device with no room left still uploads', async () => {
    phone.diskFull = true;
    await renameAndSync(phone, 'Rescued');
    expect(await namesOnServer()).toEqual(['Rescued']);
    expect(server.crashes.splice(0)).toEqual([new Error('disk full')]);
    phone.diskFull = false;
    await phone.designs.flush();
  });
});

describe('conflicts and deletions', () => {
  test('keeping both fits " (copy)" within 60 characters, and the question outlasts a restart', async () => {
    await renameAndSync(tablet, 'Egret');
    await renameAndSync(phone, 'x'.repeat(60));
    await phone.restart();
    await phone.sync();
    expect(phone.status.askingId).toBe(id);
    await phone.engine.resolve(phone.status.otherCopies[id], 'both');
    await phone.sync();
    expect(await namesOnServer()).toEqual(['Egret', `${'x'.repeat(53)} (copy)`]);
  });

  test('a choice does not overrule an edit that it never showed', async () => {
    await renameAndSync(tablet, 'Egret');
    await renameAndSync(phone, 'Crane');
    await renameAndSync(tablet, 'Snowy Egret');
    await phone.engine.resolve(phone.status.otherCopies[id], 'this');
    await phone.sync();
    expect([phone.cards, phone.status.otherCopies[id]?.document.name]).toEqual([['Crane: conflict'], 'Snowy Egret']);
  });

  test.each(['deletion', 'edit'])('a deletion spares an edit that it had not seen, %s first', async first => {
    phone.designs.remove(id);
    tablet.edit(id, { name: 'Egret' });
    for (const device of first === 'edit' ? [tablet, phone] : [phone, tablet, phone]) await device.sync();
    expect([phone.cards, tablet.cards]).toEqual([['Egret: synced'], ['Egret: synced']]);
  });
});

describe('Recently deleted', () => {
  function eraseExpiredAfter(days: number, device: Device) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(addDays(new Date(), days).getTime());
    eraseExpired(device.designs);
    clock.mockRestore();
    return device.designs.flush();
  }

  test('a deletion reaches the other device, is kept on both for 30 days, and then leaves nothing on either', async () => {
    phone.designs.remove(id);
    for (const [device, reason] of [
      [phone, 'deletedHere'],
      [tablet, 'deletedElsewhere'],
    ] as const) {
      await device.sync();
      await device.restart();
      await eraseExpiredAfter(29, device);
      expect([device.cards, restorable(device)]).toEqual([[], [`Heron: ${reason}`]]);
      await eraseExpiredAfter(30, device);
      expect(rowsOfDesign(device)).toEqual([]);
    }
  });

  test('a design that is deleted forever while offline is still deleted on the server', async () => {
    phone.designs.remove(id);
    phone.designs.deleteForever(id);
    await phone.restart();
    await phone.sync();
    expect([rowsOfDesign(phone), await namesOnServer()]).toEqual([[], []]);
  });

  test.each(['arrives', 'requestLost', 'replyLost'] as const)(
    'a design is restored on every device, after a deletion whose fate is %s',
    async remove => {
      phone.designs.remove(id);
      await phone.sync({ remove });
      await tablet.sync();
      phone.designs.restore(id);
      await phone.restart();
      for (const device of [phone, tablet, phone]) {
        await device.sync();
        expect([device.cards, restorable(device)]).toEqual([['Heron: synced'], []]);
      }
    },
  );

  test.each([
    ['this', 'Crane', 'Egret (copy)'],
    ['other', 'Egret', 'Crane (copy)'],
  ] as const)('after "keep %s", the copy that was not kept can be restored', async (choice, kept, discarded) => {
    await renameAndSync(tablet, 'Egret');
    await renameAndSync(phone, 'Crane');
    await phone.engine.resolve(phone.status.otherCopies[id], choice);
    await phone.restart();
    await phone.sync();
    expect([restorable(phone), await namesOnServer()]).toEqual([[`${discarded}: notChosen`], [kept]]);
    phone.designs.restore(phone.recentlyDeleted[0].id);
    await phone.sync();
    expect(await namesOnServer()).toEqual([kept, discarded].sort());
  });

  test('a deleted copy stays when another device’s edit brings the design back', async () => {
    phone.edit(id, { name: 'Crane' });
    phone.designs.remove(id);
    await renameAndSync(tablet, 'Egret');
    await phone.sync();
    expect([phone.cards, restorable(phone)]).toEqual([['Egret: synced'], ['Crane (copy): notChosen']]);
  });

  test('the next account does not see it', async () => {
    phone.designs.remove(id);
    phone.signIn(await server.signIn());
    expect(restorable(phone)).toEqual([]);
  });
});

test('a device waits for its designs until a round has finished', async () => {
  const device = await new Device().launch();
  expect(device.status.awaitingDesigns).toBe(false);
  device.signIn(account);
  await device.sync({ get: 'replyLost' });
  expect([device.cards, device.status.awaitingDesigns]).toEqual([[], true]);
  await device.sync();
  expect([device.cards, device.status.awaitingDesigns]).toEqual([['Heron: synced'], false]);
});

test('after a change of account in mid-upload, edits wait unseen for their own account', async () => {
  const next = await server.signIn();
  phone.edit(id, { name: 'Egret' });
  create(phone, 'Crane');
  await phone.sync({ save: () => phone.signIn(next) });
  await phone.sync();
  expect([phone.cards, phone.status.failure, await namesOnServer(next)]).toEqual([[], null, []]);
  phone.signIn(account);
  await phone.sync();
  expect(phone.cards).toEqual(['Crane: synced', 'Egret: synced']);
});

describe('one bad design', () => {
  const damage = (device: Device, designId: string, ...parts: string[]) =>
    parts.forEach(part => device.rows.set(`designs/${designId}/${part}`, '{"form'));

  test('whether refused or damaged, blocks no other', async () => {
    const refused = create(phone, 'Refused', { blockWidthIn: 500 });
    const damaged = create(phone, 'Damaged');
    create(phone, 'Sound');
    await phone.restart();
    damage(phone, damaged, 'content', 'content.spare');
    await phone.sync();
    expect(Object.keys(phone.status.problems)).toEqual([refused, damaged]);
    expect(await namesOnServer()).toEqual(['Heron', 'Sound']);

    create(phone, 'Refused', { id: refused, blockWidthIn: 50 });
    phone.designs.remove(damaged);
    await phone.sync();
    expect([phone.status.problems, await namesOnServer()]).toEqual([{}, ['Heron', 'Refused', 'Sound']]);
  });

  test('whose upload always times out goes last', async () => {
    phone.edit(id, { name: 'Huge' });
    create(phone, 'Small');
    phone.fateOf = ({ designId }) => (designId === id ? 'requestLost' : 'arrives');
    await phone.engine.syncNow();
    await phone.engine.syncNow();
    expect(phone.cards).toEqual(['Huge: pending', 'Small: synced']);
  });

  test.each([[['content']], [['content', 'content.spare']]])('with %j damaged is fetched again', async parts => {
    await phone.designs.open(id);
    await renameAndSync(phone, 'Egret');
    await phone.restart();
    damage(phone, id, ...parts);
    await Promise.allSettled([phone.designs.open(id)]);
    await phone.sync();
    expect([(await phone.designs.read(id)).name, await namesOnServer()]).toEqual(['Egret', ['Egret']]);
  });
});

describe('uploadNow', () => {
  test('sends the latest edit, and never gives an untouched design a new version', async () => {
    phone.edit(id, { name: 'Egret' });
    expect(await phone.engine.uploadNow(id)).toBe(2);
    phone.edit(id, { name: 'Egret' });
    await phone.restart();
    await tablet.sync();
    expect([await phone.engine.uploadNow(id), await tablet.engine.uploadNow(id)]).toEqual([2, 2]);
  });

  test('never gives the version of a copy that was not on screen', async () => {
    await renameAndSync(tablet, 'Egret');
    await expect(phone.engine.uploadNow(id)).rejects.toThrow('has just changed');
    expect([phone.cards, await phone.engine.uploadNow(id)]).toEqual([['Egret: synced'], 2]);
  });

  test('opens a choice that was put off', async () => {
    await renameAndSync(tablet, 'Egret');
    await renameAndSync(phone, 'Crane');
    phone.engine.askAbout(null);
    await renameAndSync(phone, 'Sandhill Crane');
    expect(phone.status.askingId).toBeNull();
    await expect(phone.engine.uploadNow(id)).rejects.toThrow('changed on two devices');
    expect(phone.status.askingId).toBe(id);
  });

  test('does not wait for a long round', async () => {
    const ids = ['A', 'B', 'C'].map(name => create(phone, name));
    let asked: Promise<number> | undefined;
    await phone.sync({ save: () => void (asked ??= phone.engine.uploadNow(ids[2])) });
    await phone.sync();
    const saved = phone.calls.filter(({ method }) => method === 'save').map(({ designId }) => designId);
    expect([await asked, saved]).toEqual([1, [id, ids[0], ids[2], ids[1]]]);
  });
});
