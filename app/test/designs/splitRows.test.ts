import { splitRows } from '../../src/data/splitRows';
import { memoryStorage } from '../support/services';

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
