import {
  provideServices,
  type FileService,
  type KeyValueStorage,
  type Services,
  type SessionStore,
} from '../../src/domain/services';

export function memoryStorage(rows = new Map<string, string>()): KeyValueStorage {
  return {
    get: async key => rows.get(key) ?? null,
    set: async (key, value) => void rows.set(key, value),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    setMany: async entries => Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    keys: async () => [...rows.keys()],
  };
}

/** Keeps only the names. */
export function memoryFiles(names = new Set<string>()) {
  return {
    writeBase64: async name => void names.add(name),
    download: async ({ name }) => void names.add(name),
    exists: async name => names.has(name),
    uri: name => name,
    remove: async folder => names.forEach(name => `${name}/`.startsWith(`${folder}/`) && names.delete(name)),
  } as FileService;
}

function memorySessionStore(): SessionStore {
  let held: string | null = null;
  return {
    read: async () => held,
    write: async token => void (held = token),
    clear: async () => void (held = null),
  };
}

/** Gives the app an empty device. Hand in whichever other services the test reaches. */
export function provideTestServices(given: Partial<Services> = {}) {
  const all = {
    storage: memoryStorage(),
    files: memoryFiles(),
    sessionStore: memorySessionStore(),
    signOutStore: memorySessionStore(),
    connectivity: { subscribe: () => () => undefined },
    crashReports: { report: jest.fn() },
    ...given,
  } as Services;
  provideServices(all);
  return all;
}
