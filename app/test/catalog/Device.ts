import { CatalogStore } from '../../src/data/catalog/CatalogStore';
import { DownloadError, type FileService } from '../../src/domain/services';
import { memoryFiles, memoryStorage, provideTestServices } from '../support/services';
import { aBundle } from './artwork';

/** A phone whose storage and files outlast each launch. */
export class Device {
  readonly rows = new Map<string, string>();
  readonly files = new Set<string>();
  readonly services;

  constructor(apiUrl: string) {
    const download: FileService['download'] = async ({ url, name }) => {
      const response = await fetch(url).catch(() => Promise.reject(new DownloadError(null)));
      await response.arrayBuffer();
      this.files.add(name);
    };
    this.services = provideTestServices({
      config: { apiUrl },
      storage: memoryStorage(this.rows),
      files: { ...memoryFiles(this.files), download },
    });
  }

  /** Starts the app without asking the server. */
  async launchOffline(bundle = aBundle()) {
    const store = new CatalogStore(bundle);
    await store.hydrate();
    return store;
  }

  async launch(bundle = aBundle()) {
    const store = await this.launchOffline(bundle);
    await store.checkForAdditions();
    return store;
  }

  has(picture: unknown) {
    return typeof picture === 'object' && this.files.has((picture as { uri: string }).uri);
  }
}

export const catalogOf = (store: CatalogStore) => store.state.getState();

export const motifIdsOf = (store: CatalogStore) => catalogOf(store).motifs.map(motif => motif.id);
