import { DeviceEventEmitter } from 'react-native';
import { readConfig } from '../../src/infrastructure/adapters/config';
import { connectivity } from '../../src/infrastructure/adapters/connectivity';
import { noPurchases } from '../../src/infrastructure/adapters/purchases';
import { storage } from '../../src/infrastructure/adapters/storage';
import { nativeStorage } from './support/nativeModules';

const settle = () => new Promise(resolve => setImmediate(resolve));

describe('storage', () => {
  it("stays within old SQLite's 999 values a statement", async () => {
    const keys = Array.from({ length: 1200 }, (_, index) => `design/${index}`);
    const statement = async (_database: string, batch: string[]) => {
      if (batch.length > 999) throw new Error('too many SQL variables');
      return batch.map(key => ({ key, value: key }));
    };
    nativeStorage.getValues.mockImplementation(statement);
    nativeStorage.removeValues.mockImplementation(statement);
    expect(Object.values(await storage.getMany(keys))).toEqual(keys);
    await storage.removeMany(keys);
    expect(nativeStorage.removeValues.mock.calls.flatMap(([, batch]) => batch)).toEqual(keys);
  });

  it('gives Android no row that is too large to read back', async () => {
    const rows = new Map<string, string>();
    const design = '🦊'.repeat(600_000);
    nativeStorage.setValues.mockImplementationOnce(async (_database, entries: { key: string; value: string }[]) =>
      entries.forEach(({ key, value }) => rows.set(key, Buffer.from(value).toString())),
    );
    nativeStorage.getValues.mockImplementationOnce(async (_database, keys: string[]) =>
      keys.map(key => ({ key, value: rows.get(key) ?? null })),
    );
    await storage.set('large', design);
    expect(Math.max(...[...rows.values()].map(row => Buffer.byteLength(row)))).toBeLessThan(1_000_000);
    expect((await storage.get('large')) === design).toBe(true);
  });

  it('starts a save only when the one before has ended, even in failure', async () => {
    let failFirst = (_error: Error) => {};
    nativeStorage.setValues.mockReturnValueOnce(new Promise((_resolve, reject) => (failFirst = reject)));
    const first = storage.set('design', 'older');
    const second = storage.setMany({ design: 'newer' });
    await settle();
    expect(nativeStorage.setValues).toHaveBeenCalledTimes(1);
    failFirst(new Error('database or disk is full'));
    await expect(first).rejects.toThrow('disk is full');
    await second;
    expect(nativeStorage.setValues).toHaveBeenLastCalledWith('pressleaf', [{ key: 'design', value: 'newer' }]);
  });
});

describe('connectivity', () => {
  it('counts unknown as online, reports only changes, and polls nobody', async () => {
    const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network in tests'));
    const change = (type: string, isConnected: boolean) =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected });
    const heard: boolean[] = [];
    const unsubscribe = connectivity.subscribe(online => heard.push(online));
    await settle();
    expect(heard).toEqual([true]);
    change('wifi', true);
    change('none', false);
    change('cellular', true);
    unsubscribe();
    change('none', false);
    expect(heard).toEqual([true, false, true]);
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('config', () => {
  it('tidies the address', () => {
    expect(readConfig({ API_URL: ' https://api.invalid/v1/\r' })).toEqual({ apiUrl: 'https://api.invalid/v1' });
  });

  it.each([undefined, '', 'api.invalid', 'https://'])('names the setting when it is %j', API_URL => {
    expect(() => readConfig({ API_URL })).toThrow('API_URL');
  });
});

describe('purchases with no vendor', () => {
  it('are unavailable', async () => {
    const calls = [
      noPurchases.loadProducts(),
      noPurchases.buyGems('gems-5'),
      noPurchases.buyPass(30),
      noPurchases.restore(),
    ];
    const reasons = await Promise.all(calls.map(call => call.catch(error => error.reason)));
    expect(reasons).toEqual(Array(4).fill('unavailable'));
  });
});
