import type { Design, ShelfItem } from '@pressleaf/core';
import { Mutex } from 'async-mutex';
import memoizeOne from 'memoize-one';
import { services } from '../../domain/services';
import { designStore } from '../designs';
import { fabricPictures, shelfStore } from '../shelves';
import { DESIGNS, SHELF_ITEMS } from './documentKinds';
import { designServer, shelfServer } from './servers';
import { SyncEngine } from './SyncEngine';

export type { ConflictChoice } from './Reconciler';
export { scheduleSync } from './schedule';
export type { Stored } from './servers';
export type { SyncStatus } from './status';

const engines = memoizeOne(() => {
  const device = { storage: services().storage, pictures: fabricPictures(), turn: new Mutex() };
  return {
    designs: new SyncEngine({ ...device, kind: DESIGNS, store: designStore(), server: designServer }),
    shelves: new SyncEngine({ ...device, kind: SHELF_ITEMS, store: shelfStore(), server: shelfServer }),
  };
});

export const syncEngine = (): SyncEngine<Design> => engines().designs;

export const shelfSyncEngine = (): SyncEngine<ShelfItem> => engines().shelves;

/** Resolves once the designs have synced. The shelves follow them. */
export function syncNow(): Promise<void> {
  const round = syncEngine().syncNow();
  void shelfSyncEngine().syncNow();
  return round;
}

/** Rejects with an OfflineError, or an ApiError whose message is fit to show. */
export const uploadNow = (designId: string): Promise<number> => syncEngine().uploadNow(designId);
