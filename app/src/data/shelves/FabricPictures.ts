import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { ERROR_STATUS } from '@pressleaf/core/api';
import { Mutex } from 'async-mutex';
import { fromByteArray, toByteArray } from 'base64-js';
import { createStore } from 'zustand/vanilla';
import {
  DownloadError,
  FABRIC_PICTURES_FOLDER,
  PictureError,
  type FileService,
  type KeyValueStorage,
} from '../../domain/services';
import { absoluteUrl, bearerHeaders } from '../api/client';
import { OfflineError } from '../api/errors';

const FOLDER = `${FABRIC_PICTURES_FOLDER}/`;
/** How a picture is named in the JSON of a design, an undo step, a shelf item or an unanswered save. */
const MENTION = /"pictureId":"([0-9a-f]{64})"/g;

const fileOf = (id: string): string => `${FOLDER}${id}.jpg`;
const idOf = (jpeg: Uint8Array): string => bytesToHex(sha256(jpeg));

/**
 * The pictures of photographed fabrics, each stored once under the hash of its bytes. Each also has a row in storage,
 * which holds the time when it was last known to be in use.
 */
export class FabricPictures {
  /** The ids of those that are on this device. */
  readonly held = createStore<ReadonlySet<string>>(() => new Set());
  private readonly downloading = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly files: FileService,
  ) {}

  async hydrate(): Promise<void> {
    const ids = (await this.storage.keys()).flatMap(key => (key.startsWith(FOLDER) ? key.slice(FOLDER.length) : []));
    this.held.setState(new Set(ids), true);
  }

  has(id: string): boolean {
    return this.held.getState().has(id);
  }

  uri(id: string): string {
    return this.files.uri(fileOf(id));
  }

  /** Gives the picture's id. */
  async add(jpeg: Uint8Array): Promise<string> {
    const id = idOf(jpeg);
    try {
      await this.files.writeBase64(fileOf(id), fromByteArray(jpeg));
      await this.markInUse(id);
    } catch (error) {
      throw new PictureError('deviceFull', error);
    }
    return id;
  }

  /** Downloads a picture that this device lacks. It is no error if the server has none to give. */
  fetch(id: string): Promise<void> {
    return this.downloading.runExclusive(async () => {
      if (this.has(id)) return;
      try {
        const url = absoluteUrl(`/pictures/${id}`);
        await this.files.download({ url, name: fileOf(id), kind: 'jpg', headers: bearerHeaders() });
        await this.markInUse(id);
      } catch (error) {
        if (!(error instanceof DownloadError)) throw error;
        if (error.status !== ERROR_STATUS.not_found) throw new OfflineError(error.message);
      }
    });
  }

  /** The picture in base64, fetched first if it is a gallery quilt's. Null if there is no sound copy to be had. */
  async readToUpload(id: string): Promise<string | null> {
    await this.fetch(id);
    const base64 = (await this.files.exists(fileOf(id))) ? await this.files.readBase64(fileOf(id)) : '';
    if (idOf(toByteArray(base64)) === id) return base64;
    await this.erase(id);
    return null;
  }

  /** Erases the pictures that nothing stored names. That takes a read of every row, so recently used ones can be skipped. */
  async eraseUnused(lastUsedBefore = Infinity): Promise<void> {
    const unused = new Set<string>();
    for (const id of this.held.getState()) {
      if (Number(await this.storage.get(FOLDER + id)) < lastUsedBefore) unused.add(id);
    }
    for (const key of await this.storage.keys()) {
      if (unused.size === 0) return;
      for (const [, id = ''] of ((await this.storage.get(key)) ?? '').matchAll(MENTION)) {
        if (unused.delete(id)) await this.markInUse(id);
      }
    }
    for (const id of unused) await this.erase(id);
  }

  private async markInUse(id: string): Promise<void> {
    await this.storage.set(FOLDER + id, String(Date.now()));
    if (!this.has(id)) this.held.setState(held => new Set(held).add(id), true);
  }

  private async erase(id: string): Promise<void> {
    if (this.has(id)) this.held.setState(held => new Set([...held].filter(other => other !== id)), true);
    await this.files.remove(fileOf(id));
    await this.storage.removeMany([FOLDER + id]);
  }
}
