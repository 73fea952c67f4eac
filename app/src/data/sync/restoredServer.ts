// A server restored from a backup or a disk snapshot has forgotten the versions and accounts made since, and does not
// know it. Devices find out, and give them back.
import type { DesignVersion } from '@pressleaf/core/api';
import { isBefore } from 'date-fns/isBefore';
import { readOwner, type Owner } from '../account/owner';
import type { DesignSummary } from '../designs';
import type { SyncParts } from './status';

type Base = Pick<DesignSummary, 'version' | 'versionAt'>;

const NO_BASE: Base = { version: 0, versionAt: null };

export const baseOf = ({ version, updatedAt }: DesignVersion): Base => ({ version, versionAt: updatedAt });

/** The base to upload on when the server has forgotten the design's own, and otherwise null. */
export async function baseAfterRestore(
  { version, versionAt, syncState }: DesignSummary,
  listed: DesignVersion | undefined,
  fetchVersion: (version: number) => Promise<DesignVersion | null>,
): Promise<Base | null> {
  if (versionAt === null || listed?.updatedAt === versionAt) return null;
  if (!listed) return NO_BASE;
  const isOlder = isBefore(listed.updatedAt, versionAt);
  // An earlier copy is one that this device's grew from. Any other may have another device's edits: base 0 asks.
  if (isOlder && listed.version < version) return baseOf(listed);
  if (isOlder || listed.version <= version) return NO_BASE;
  // A later copy is about to replace a sound, synced one unasked, so it must have grown from that very version.
  if (syncState !== 'synced' || version === 0) return null;
  return (await fetchVersion(version))?.updatedAt === versionAt ? null : NO_BASE;
}

/** A forgotten account gets a new id at its next sign-in. One that was deleted was not forgotten, and stays gone. */
export async function reclaimDesigns({ storage, designs, server }: SyncParts, owner: Owner): Promise<void> {
  for (const ownerId of designs.ownerIds()) {
    if (ownerId === owner.id || (await readOwner(storage, ownerId))?.email !== owner.email) continue;
    if (await server.isAccountDeleted(ownerId)) continue;
    for (const { id } of designs.ownedBy(ownerId)) designs.amend(id, { ownerId: owner.id });
  }
}
