import memoizeOne from 'memoize-one';
import { services } from '../../domain/services';
import { DesignStore } from './DesignStore';

export * from './DesignStore';
export { isVisible } from '../sync/SyncedStore';
export type { SyncState } from '../sync/syncSummary';
export type { SaveState } from '../WriteBehind';
export type { Content } from './DesignWriter';
export type { DesignSummary } from './summary';
export { UnreadableDesignError } from './UnreadableDesignError';

export const designStore = memoizeOne((): DesignStore => new DesignStore(services().storage, services().files));
