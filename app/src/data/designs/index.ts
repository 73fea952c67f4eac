import { services } from '../../domain/services';
import { DesignStore } from './DesignStore';

export * from './DesignStore';
export type { Content, SaveState } from './DesignWriter';
export type { DesignSummary, SyncState } from './summary';
export { UnreadableDesignError } from './UnreadableDesignError';

let store: DesignStore | undefined;

export const designStore = (): DesignStore => (store ??= new DesignStore(services().storage, services().files));
