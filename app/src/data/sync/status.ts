import type { Design } from '@pressleaf/core';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../domain/services';
import type { FabricPictures } from '../shelves/FabricPictures';
import type { DocumentKind } from './documentKinds';
import type { DocumentServer, Stored } from './servers';
import type { SyncedDocument, Syncable } from './SyncedStore';

/** How sync stands for the account that is signed in. None of it is stored: the next round finds it out again. */
export interface SyncStatus<Doc = Design> {
  /** No round has finished yet, so the account may have designs that this device lacks. */
  readonly awaitingDesigns: boolean;
  /** Why the last round stopped, if it did. */
  readonly failure: unknown;
  /** Why a document could not be synced while the others were, by its id. */
  readonly problems: Readonly<Record<string, unknown>>;
  /** The server's copy of each document in conflict, by its id. */
  readonly otherCopies: Readonly<Record<string, Stored<Doc>>>;
  /** The document whose conflict is being asked about. */
  readonly askingId: string | null;
  /** The latest document that was deleted here, and came back for another device's edits. */
  readonly broughtBack: { readonly name: string } | null;
}

export const ALL_WELL: SyncStatus<never> = {
  awaitingDesigns: false,
  failure: null,
  problems: {},
  otherCopies: {},
  askingId: null,
  broughtBack: null,
};

export interface SyncParts<Doc extends SyncedDocument> {
  readonly kind: DocumentKind<Doc>;
  readonly store: Syncable<Doc>;
  readonly server: DocumentServer<Doc>;
  readonly storage: KeyValueStorage;
  readonly pictures: Pick<FabricPictures, 'readToUpload'>;
  readonly status: StoreApi<SyncStatus<Doc>>;
}

/** A conflict is asked about when it is first found, unless another is on screen. */
export const withConflict = <Doc>(
  { otherCopies, askingId }: SyncStatus<Doc>,
  other: Stored<Doc>,
): Partial<SyncStatus<Doc>> => ({
  otherCopies: { ...otherCopies, [other.id]: other },
  askingId: askingId ?? (other.id in otherCopies ? null : other.id),
});

export function withoutConflict<Doc>(status: SyncStatus<Doc>, id: string): Partial<SyncStatus<Doc>> {
  const { [id]: settled, ...otherCopies } = status.otherCopies;
  if (!settled) return status;
  return { otherCopies, askingId: status.askingId === id ? (Object.keys(otherCopies)[0] ?? null) : status.askingId };
}
