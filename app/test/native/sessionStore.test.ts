import { createSessionStore } from '../../src/infrastructure/adapters/sessionStore';
import { memoryStorage } from '../support/services';
import { nativeKeychain } from './support/nativeModules';

const {
  getGenericPasswordForOptions: get,
  setGenericPasswordForOptions: set,
  resetGenericPasswordForOptions: reset,
} = nativeKeychain;
const report = jest.fn();
const install = () => createSessionStore(memoryStorage(), { report }, 'session');
const keychain = new Map<string, { password: string }>();

beforeEach(() => {
  keychain.clear();
  get.mockImplementation(async ({ service }) => keychain.get(service) ?? false);
  set.mockImplementation(
    async ({ service }, _username, password) => keychain.set(service, { password }) && { service },
  );
  reset.mockImplementation(async ({ service }) => keychain.delete(service));
});

describe('the session store', () => {
  it('holds a token on this device only, until it is cleared', async () => {
    const store = install();
    expect(await store.read()).toBeNull();
    await store.write('token');
    expect(await store.read()).toBe('token');
    expect(set.mock.lastCall[0].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
    await store.clear();
    expect([await store.read(), keychain.size]).toEqual([null, 0]);
  });

  it('keeps unsent sign-outs when the session is cleared', async () => {
    const storage = memoryStorage();
    const session = createSessionStore(storage, { report }, 'session');
    const signOuts = createSessionStore(storage, { report }, 'signOuts');
    await session.write('token');
    await signOuts.write('token');
    await session.clear();
    expect([await session.read(), await signOuts.read()]).toEqual([null, 'token']);
  });

  it('removes the token that an earlier install left', async () => {
    await install().write('token');
    expect([await install().read(), keychain.size]).toEqual([null, 0]);
  });

  it('starts as a guest, and reports it, when the keystore cannot decrypt', async () => {
    const store = install();
    await store.write('token');
    get.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));
    expect(await store.read()).toBeNull();
    expect(report).toHaveBeenCalledWith(new Error('E_CRYPTO_FAILED'));
  });

  it('fails a write that the keychain refuses', async () => {
    set.mockResolvedValueOnce(false);
    await expect(install().write('token')).rejects.toThrow('refused');
  });

  it('stays signed out when the keychain fails to delete', async () => {
    const store = install();
    await store.write('token');
    reset.mockRejectedValueOnce(new Error('E_KEYSTORE_ACCESS_ERROR'));
    await store.clear();
    expect([await store.read(), keychain.size]).toEqual([null, 0]);
  });
});
