import type { StoredDesign } from '@pressleaf/core/api';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../domain/services';
import type { DesignStore } from '../designs';
import type { DesignServer } from './designServer';

/** How sync stands for the account that is signed in. None of it is stored: the next round finds it out again. */
export interface SyncStatus {
  /** No round has finished yet, so the account may have designs that this device lacks. */
  readonly awaitingDesigns: boolean;
  /** Why the last round stopped, if it did. */
  readonly failure: unknown;
  /** Why a design could not be synced while the others were, by its id. */
  readonly problems: Readonly<Record<string, unknown>>;
  /** The server's copy of each design in conflict, by its id. */
  readonly otherCopies: Readonly<Record<string, StoredDesign>>;
  /** The design whose conflict is being asked about. */
  readonly askingId: string | null;
  /** The latest design that was deleted here, and came back for another device's edits. */
  readonly broughtBack: { readonly name: string } | null;
}

export const ALL_WELL: SyncStatus = {
  awaitingDesigns: false,
  failure: null,
  problems: {},
  otherCopies: {},
  askingId: null,
  broughtBack: null,
};

export interface SyncParts {
  readonly designs: DesignStore;
  readonly storage: KeyValueStorage;
  readonly server: DesignServer;
  readonly status: StoreApi<SyncStatus>;
}

/** A conflict is asked about when it is first found, unless another is on screen. */
export const withConflict = ({ otherCopies, askingId }: SyncStatus, other: StoredDesign): Partial<SyncStatus> => ({
  otherCopies: { ...otherCopies, [other.id]: other },
  askingId: askingId ?? (other.id in otherCopies ? null : other.id),
});

export function withoutConflict(status: SyncStatus, id: string): Partial<SyncStatus> {
  const { [id]: settled, ...otherCopies } = status.otherCopies;
  if (!settled) return status;
  return { otherCopies, askingId: status.askingId === id ? (Object.keys(otherCopies)[0] ?? null) : status.askingId };
}
