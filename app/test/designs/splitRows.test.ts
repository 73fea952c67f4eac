import { splitRows } from '../../src/data/splitRows';
import { reportError } from '../../src/domain/services';
import { memoryStorage, provideTestServices } from '../support/services';

test.each([
  ['three-byte characters', '語'.repeat(1_000_000)],
  ['emoji that straddle a row’s end', `a${'🦊'.repeat(400_000)}`],
])('a long value of %s is stored in small, whole rows', async (_kind, text) => {
  const rows = new Map<string, string>();
  await splitRows(memoryStorage(rows)).set('long', text);
  for (const [key, row] of rows) {
    expect(Buffer.byteLength(row)).toBeLessThanOrEqual(1e6);
    rows.set(key, Buffer.from(row).toString());
  }
  const restarted = splitRows(memoryStorage(rows));
  expect((await restarted.get('long')) === text).toBe(true);
  expect(await restarted.keys()).toEqual(['long']);

  await restarted.set('long', 'short');
  expect(await splitRows(memoryStorage(rows)).getMany(['long', 'absent'])).toEqual({ long: 'short', absent: null });
  await restarted.removeMany(['long']);
  expect(rows.size).toBe(0);
});

test('the keys are listed once, and again only after a failure that may have changed them', async () => {
  const rows = new Map([['old', '1']]);
  const device = memoryStorage(rows);
  const [keys, removeMany] = [jest.fn(device.keys), jest.fn(device.removeMany)];
  const storage = splitRows({ ...device, keys, removeMany });
  await storage.setMany({ long: 'x'.repeat(700_000), empty: '', last: '2' });
  await storage.removeMany(['old']);
  expect([await storage.keys(), await storage.get('empty')]).toEqual([['long', 'empty', 'last'], '']);
  expect(keys).toHaveBeenCalledTimes(1);

  removeMany.mockImplementationOnce(async given => {
    await device.removeMany(given.slice(0, 2));
    throw new Error('Cut short');
  });
  await expect(storage.removeMany(['long', 'last'])).rejects.toThrow('Cut short');
  expect(await storage.keys()).toEqual(['empty', 'last']);
  await storage.set('long', 'short');
  expect(await storage.get('long')).toBe('short');
});

test('a spell of failed writes is reported once, whichever parts of the app meet it', async () => {
  const { crashReports } = provideTestServices();
  const device = memoryStorage();
  const setMany: typeof device.setMany = async entries => {
    if (!('fits' in entries)) throw new Error(`No room for ${Object.keys(entries)}`);
  };
  const storage = splitRows({ ...device, setMany });
  for (const key of ['catalog', 'design', 'design', 'fits', 'shelf']) await storage.set(key, '1').catch(reportError);
  expect(jest.mocked(crashReports.report).mock.calls.join()).toBe(
    'Error: No room for catalog,Error: No room for shelf',
  );
});
