// A server restored from a backup has forgotten the versions and accounts made since. Devices give them back.
import type { DesignVersion, HistoryGap } from '@pressleaf/core/api';
import { z } from 'zod';
import type { KeyValueStorage } from '../../domain/services';
import { accountFolder } from '../account/accountFolder';
import type { DesignStore, DesignSummary } from '../designs';
import { parseRecord } from '../designs/records';

const ownerSchema = z.object({ id: z.string(), email: z.string(), createdAt: z.string() });
export type Owner = z.infer<typeof ownerSchema>;

export type Base = Pick<DesignSummary, 'version' | 'versionAt'>;

const NO_BASE: Base = { version: 0, versionAt: null };

export const baseOf = ({ version, updatedAt }: DesignVersion): Base => ({ version, versionAt: updatedAt });

const isBefore = (time: string, other: string): boolean => Date.parse(time) < Date.parse(other);

const isForgotten = (time: string, gaps: readonly HistoryGap[]): boolean =>
  gaps.some(({ after, before }) => isBefore(after, time) && isBefore(time, before));

/** The base to upload on when the server has forgotten the design's own, and otherwise null. */
export function baseAfterRestore(
  { version, versionAt }: Base,
  listed: DesignVersion | undefined,
  gaps: readonly HistoryGap[],
): Base | null {
  if (versionAt === null) return null;
  if (!listed) return NO_BASE;
  if (listed.updatedAt === versionAt) return null;
  if (listed.version > version && !isForgotten(versionAt, gaps)) return null;
  // An older copy is one that this device's grew from. A newer one has another device's edits: base 0 asks about them.
  return isBefore(listed.updatedAt, versionAt) ? baseOf(listed) : NO_BASE;
}

const ownerKey = (id: string): string => `${accountFolder(id)}/owner`;

export const rememberOwner = (storage: KeyValueStorage, { id, email, createdAt }: Owner): Promise<void> =>
  storage.set(ownerKey(id), JSON.stringify({ id, email, createdAt }));

/** A forgotten account gets a new id at its next sign-in. One that was deleted was not forgotten, and stays gone. */
export async function reclaimDesigns(
  { storage, designs }: { readonly storage: KeyValueStorage; readonly designs: DesignStore },
  owner: Owner,
  gaps: readonly HistoryGap[],
): Promise<void> {
  if (gaps.length === 0) return;
  const ownerIds = new Set(Object.values(designs.state.getState().summaries).flatMap(({ ownerId }) => ownerId ?? []));
  ownerIds.delete(owner.id);
  for (const ownerId of ownerIds) {
    const earlier = parseRecord(ownerSchema, await storage.get(ownerKey(ownerId)));
    if (earlier?.email !== owner.email || !isForgotten(earlier.createdAt, gaps)) continue;
    for (const { id } of designs.ownedBy(ownerId)) designs.amend(id, { ownerId: owner.id });
  }
}
