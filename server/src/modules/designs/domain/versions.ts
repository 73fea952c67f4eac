import { randomBytes } from 'node:crypto';
import type { DesignBase } from '@pressleaf/core/api';
import { In } from 'typeorm';
import type { Tx } from '../../../shared/database/database';
import type { DocumentRow, DocumentTables } from './design.entities';

export const newVersionId = (): string => randomBytes(8).toString('base64url');

/** The number of the newest version in this database that the sender's copy grew from, or 0 if there is none. */
export async function sharedVersion(
  tx: Tx,
  { versions }: DocumentTables,
  stored: DocumentRow,
  { baseVersion, baseLineage }: DesignBase,
): Promise<number> {
  if (!baseLineage) return baseVersion;
  if (baseLineage.includes(stored.versionId)) return stored.version;
  return (await tx.maximum(versions, 'version', { documentId: stored.id, versionId: In(baseLineage) })) ?? 0;
}

type SaveOutcome = { action: 'store' | 'confirm'; version: number } | { action: 'conflict' };

export function decideSave(stored: DocumentRow | null, baseVersion: number, contentHash: string): SaveOutcome {
  // The base is above 0 here only when the server was restored from a backup older than the design.
  if (!stored) return { action: 'store', version: baseVersion + 1 };
  const isSame = stored.contentHash === contentHash;
  if (stored.deleted) {
    // A resent save is confirmed at the version it had, so its device goes on to learn of the deletion.
    // Anything else is an edit that the deleting device never saw, and brings the design back.
    return isSame && baseVersion < stored.version
      ? { action: 'confirm', version: stored.version - 1 }
      : { action: 'store', version: stored.version + 1 };
  }
  if (isSame) return { action: 'confirm', version: stored.version };
  return baseVersion === stored.version ? { action: 'store', version: stored.version + 1 } : { action: 'conflict' };
}
