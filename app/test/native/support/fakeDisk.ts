import { posix } from 'node:path';
import { DeviceEventEmitter, NativeModules } from 'react-native';

type Reply = (...values: unknown[]) => void;

export const disk = new Map<string, Buffer>();
const folders = new Set<string>();
const within = (path: string, folder: string) => `${path}/`.startsWith(`${folder}/`);
const exists = (path: string) => folders.has(path) || [...disk.keys()].some(file => within(file, path));

interface Transfer {
  readonly headers: Record<string, string>;
  receive(bytes: Buffer | string): void;
  finish(status: number): void;
  fail(message: string): void;
}

/** Stands in for the server's side of a download. */
export const serve = jest.fn<unknown, [Transfer]>();

function put(path: string, bytes: Buffer) {
  if (!folders.has(posix.dirname(path))) throw new Error(`No folder for ${path}`);
  disk.set(path, bytes);
}

function read(path: string) {
  const bytes = disk.get(path);
  if (!bytes) throw new Error(`No such file ${path}`);
  return bytes;
}

function copy(from: string, to: string) {
  if (exists(to)) throw new Error(`${to} already exists`);
  put(to, read(from));
}

/** blob-util's native half, as strict in each call as the stricter of the two phones. */
export const blobUtil = (NativeModules.ReactNativeBlobUtil = {
  getConstants: () => ({ DocumentDir: '/my documents', CacheDir: '/cache' }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  enableProgressReport: jest.fn(),
  fetchBlobForm: jest.fn(),
  cancelRequest: jest.fn(),
  exists: (path: string, reply: Reply) => reply(exists(path), folders.has(path)),
  df: jest.fn((reply: Reply) => reply(null, { free: 1e10 })),
  async ls(folder: string) {
    const inside = [...disk.keys()].filter(path => within(path, folder));
    return [...new Set(inside.map(path => posix.relative(folder, path).split('/')[0]))];
  },
  excludeFromBackupKey: jest.fn(),
  stat: (path: string, reply: Reply) => reply(null, { size: String(read(path).length) }),
  readFile: async (path: string, encoding: string) =>
    encoding === 'base64' ? read(path).toString(encoding) : [...Int8Array.from(read(path))],
  writeFile: async (path: string, encoding: 'base64', data: string) => put(path, Buffer.from(data, encoding)),
  slice: async (from: string, to: string, start: number, end: number) => put(to, read(from).subarray(start, end)),
  async mkdir(path: string) {
    if (exists(path)) throw new Error(`${path} already exists`);
    for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) folders.add(folder);
  },
  cp(from: string, to: string, reply: Reply) {
    copy(from, to);
    reply();
  },
  mv(from: string, to: string, reply: Reply) {
    copy(from, to);
    disk.delete(from);
    reply();
  },
  unlink(path: string, reply: Reply) {
    if (!exists(path)) return reply(`Failed to delete ${path}`);
    for (const entries of [disk, folders]) {
      [...entries.keys()].filter(entry => within(entry, path)).forEach(entry => entries.delete(entry));
    }
    reply();
  },
  async fetchBlob(...call: [{ path: string }, string, string, string, Record<string, string>, unknown, Reply]) {
    const [{ path }, taskId, , , headers, , reply] = call;
    await Promise.resolve();
    put(path, Buffer.alloc(0));
    serve({
      headers,
      receive(bytes) {
        put(path, Buffer.concat([read(path), Buffer.from(bytes)]));
        DeviceEventEmitter.emit('ReactNativeBlobUtilProgress', { taskId, written: read(path).length, total: -1 });
      },
      finish: status => reply(null, 'path', path, { status }),
      fail: message => reply(message),
    });
  },
});

beforeEach(() => {
  disk.clear();
  folders.clear();
});
