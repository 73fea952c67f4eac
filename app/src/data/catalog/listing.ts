import { isPickable } from '@pressleaf/core';
import { millisecondsInWeek } from 'date-fns/constants';
import type { AddedMotif, Bundle, ListedMotif } from './types';

/** Counted back from the latest addition and not from today, so that the device's clock has no say. */
const NEW_SPAN_MS = 3 * millisecondsInWeek;

/** Each motif once. When the app bundles one that came in a pack, it keeps its place on that pack's shelf. */
export function listMotifs(
  bundle: Pick<Bundle, 'motifSummaries'>,
  added: ReadonlyMap<string, AddedMotif>,
): ListedMotif[] {
  const merged = new Map<string, AddedMotif>();
  for (const motif of bundle.motifSummaries) merged.set(motif.id, { ...motif, pack: null });
  let latest = 0;
  for (const motif of added.values()) {
    const bundled = merged.get(motif.id);
    // The server's copy of a bundled motif may be from an older release.
    const listed = motif.pack ? motif : (bundled ?? motif);
    merged.set(motif.id, { ...listed, retired: motif.retired || (bundled?.retired ?? false) });
    if (motif.pack) latest = Math.max(latest, Date.parse(motif.addedAt));
  }
  return [...merged.values()]
    .filter(isPickable)
    .map(motif => ({ ...motif, isNew: motif.pack !== null && Date.parse(motif.addedAt) > latest - NEW_SPAN_MS }));
}
