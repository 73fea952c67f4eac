import type { DesignRow } from './design.entities';

type SaveOutcome = { action: 'store' | 'confirm'; version: number } | { action: 'conflict' };

export function decideSave(stored: DesignRow | null, baseVersion: number, contentHash: string): SaveOutcome {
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
