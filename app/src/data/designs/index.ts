import { services } from '../../domain/services';
import { DesignStore } from './DesignStore';

export * from './DesignStore';
export { isVisible } from '../sync/SyncedStore';
export type { SyncState } from '../sync/syncSummary';
export type { SaveState } from '../WriteBehind';
export type { Content } from './DesignWriter';
export type { DesignSummary } from './summary';
export { UnreadableDesignError } from './UnreadableDesignError';

let store: DesignStore | undefined;

export const designStore = (): DesignStore => (store ??= new DesignStore(services().storage, services().files));
