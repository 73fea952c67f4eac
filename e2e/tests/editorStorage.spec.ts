import { expect, test } from '../support/editorFixtures';
import { objectIn, scene, spotOn } from '../support/scenes';

test('history has named steps, restores the selection, survives a restart and belongs to its design', async ({
  phone,
  editor,
}) => {
  const design = scene(30, ['red-fox', 15, 15]);
  const other = { ...scene(30, ['poppy', 15, 15]), name: 'Other' };
  await editor.storage.seed(other);
  await editor.load(design);
  await editor.tapAt(spotOn(design));
  await phone.tap('Flip horizontally');
  await phone.tap('Delete');
  await editor.addBorder();
  await phone.tap('Back');

  await editor.open('Other');
  await expect(phone.button('Undo')).toBeDisabled();
  expect(await editor.saved()).toEqual(other);

  await phone.restart();
  await editor.open(design.name);
  await phone.tap('History');
  const steps = phone.page.getByRole('region', { name: 'History' }).getByRole('button');
  await expect(steps).toHaveText(['Done', 'Add Border 1', 'Delete Red Fox', 'Flip Red Fox', 'Start']);
  await phone.tap('Start');
  expect(await editor.saved()).toEqual(design);
  await phone.tap('Done');
  await phone.tap('Redo');
  await expect(editor.selection).toHaveText('Red Fox');
  expect(objectIn(await editor.saved()).flipH).toBe(true);
});

test('an edit is stored at once when the app goes to the background, and is there after a kill', async ({
  phone,
  editor,
}) => {
  const design = scene(30, ['red-fox', 15, 15]);
  await editor.load(design);
  await editor.tapAt(spotOn(design));
  // With the autosave timer stopped, only going to the background can store the edit.
  await phone.page.evaluate(() => {
    const start = window.setTimeout;
    Object.assign(window, { setTimeout: (run: () => void, ms = 0) => (ms < 200 ? start(run, ms) : 0) });
  });
  await phone.tap('Flip vertically');
  await expect(phone.text('Saving…')).toBeVisible();
  await phone.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await editor.saved();
  await phone.restart();
  await editor.open(design.name);
  expect(objectIn(await editor.saved()).flipV).toBe(true);
});

test('a full disk is shown, loses nothing already stored, and the save is retried', async ({ phone, editor }) => {
  const design = scene(30, ['red-fox', 15, 15]);
  await editor.load(design);
  const freeSpace = await phone.page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    const { error } = console;
    const reports: string[] = [];
    console.error = report => reports.push(String(report));
    return () => {
      [IDBObjectStore.prototype.put, console.error] = [put, error];
      return reports;
    };
  });
  await editor.addBorder();
  await expect(phone.page.getByRole('alert')).toContainText('not saved yet');
  await phone.page.setViewportSize({ width: 320, height: 400 });
  await expect(phone.page.getByTestId('canvas'), 'the notice leaves room for the quilt').toHaveCSS('height', '160px');
  expect(await editor.storage.designs()).toEqual([design]);
  expect(await freeSpace.evaluate(free => free()), 'crash reports').toEqual([expect.stringContaining('disk is full')]);
  expect((await editor.saved()).borders).toHaveLength(1);
});

test('a damaged design opens from its last good copy, and says so', async ({ phone, editor }) => {
  const design = scene(30, ['red-fox', 15, 15]);
  await editor.storage.seed(design);
  await editor.storage.write({ [`designs/${design.id}/content`]: '{"format":1,"placem' });
  await phone.restart();
  const message = phone.page.getByRole('dialog', { name: 'Restored from the last good copy' });
  await Promise.all([editor.open(design.name), message.getByRole('button', { name: 'Got it' }).tap()]);
  expect(await editor.saved()).toEqual(design);
});

test('offline, a motif that the device lacks is a placeholder whose placement is kept', async ({ phone, editor }) => {
  const known = scene(30, ['simple-tulip', 15, 15]);
  const placements = known.placements.map(placement => ({ ...placement, motifId: 'from-next-month' }));
  await phone.setServerReachable(false);
  await editor.load({ ...known, placements });
  await editor.tapAt({ x: 15, y: 15 });
  await expect(editor.selection).toHaveText('Artwork not downloaded yet');
  await editor.addBorder();
  expect(await editor.saved()).toMatchObject({ placements, borders: [{ widthIn: 2 }] });
});
