import { services } from '../../domain/services';
import { designStore } from '../designs';
import { designServer } from './designServer';
import { SyncEngine } from './SyncEngine';

export type { ConflictChoice } from './Reconciler';
export { scheduleSync } from './schedule';
export type { SyncStatus } from './status';

let engine: SyncEngine | undefined;

export const syncEngine = (): SyncEngine =>
  (engine ??= new SyncEngine({ designs: designStore(), storage: services().storage, server: designServer }));

export const syncNow = (): Promise<void> => syncEngine().syncNow();

/** Rejects with an OfflineError, or an ApiError whose message is fit to show. */
export const uploadNow = (designId: string): Promise<number> => syncEngine().uploadNow(designId);
