import { OWN_PREFIX, type Motif } from '@pressleaf/core';
import { bundledCatalog, geometryFingerprint, SHIPPED_SUFFIX, svgUrlOf, type Pack } from '@pressleaf/library';
import { isoDate } from '../../../shared/time';
import type { MotifRow, PackRow } from './catalog.entities';

export const releaseTime = ({ releaseDate }: Pick<PackRow, 'releaseDate'>): number => Date.parse(releaseDate);

/** What the catalog holds under the ids of a pack and its motifs. */
export interface CatalogState {
  readonly now: number;
  readonly storedPack: PackRow | null;
  readonly storedMotifs: ReadonlyMap<string, MotifRow>;
  readonly fabricIds: ReadonlySet<string>;
}

/** Whether each of the motifs is one of the others, with the same id and outlines. */
export const areAllAmong = (motifs: readonly Motif[], others: readonly Motif[]): boolean =>
  motifs.every(motif =>
    others.some(other => other.id === motif.id && geometryFingerprint(other) === geometryFingerprint(motif)),
  );

/** Why a motif that is new to its pack cannot have this id. */
function idProblem(id: string, stored: MotifRow | undefined): string | null {
  if (id.startsWith(OWN_PREFIX)) return `ids that start "${OWN_PREFIX}" are for quilters' own shapes`;
  if (stored?.packId) return `pack ${stored.packId} has a motif with this id`;
  if (bundledCatalog().motif(id)) return 'the app already has a motif with this id';
  return id.endsWith(SHIPPED_SUFFIX)
    ? `ids that end "${SHIPPED_SUFFIX}" are for motifs that ship with Pressleaf`
    : null;
}

function motifProblem(motif: Motif, packId: string, { now, storedMotifs, fabricIds }: CatalogState): string | null {
  const stored = storedMotifs.get(motif.id);
  const taken = stored?.packId === packId ? null : idProblem(motif.id, stored);
  if (taken) return `${taken}. Rename your file and import it again`;
  if (stored && stored.changedAt <= now && geometryFingerprint(stored.motif) !== geometryFingerprint(motif)) {
    return 'it is released, so its shapes cannot change. Publish the redraw under a new file name and retire this one';
  }
  const unknown = motif.pieces.find(piece => !fabricIds.has(piece.defaultFabricId));
  return unknown ? `there is no fabric "${unknown.defaultFabricId}"` : null;
}

/** Why the pack cannot join the catalog as it stands. Saved designs depend on all that has been released. */
export function packProblems(pack: Pack, state: CatalogState): string[] {
  const { storedPack, now } = state;
  const problems = pack.motifs.flatMap(motif => {
    const problem = motifProblem(motif, pack.id, state);
    return problem ? [`${motif.id}: ${problem}.`] : [];
  });
  if (storedPack && releaseTime(storedPack) <= now && storedPack.releaseDate !== pack.releaseDate) {
    problems.push(`Pack ${pack.id} was released on ${storedPack.releaseDate}. Keep that date, or use a new pack id.`);
  }
  return problems;
}

/** The rows to store, leaving out motifs that are published as they are. */
export function changedMotifs(pack: Pack, { now, storedPack, storedMotifs }: CatalogState): MotifRow[] {
  // A late pack is stamped with the present, since devices have already asked about its release date.
  const changedAt = Math.max(now, releaseTime(pack));
  return pack.motifs.flatMap(given => {
    const stored = storedMotifs.get(given.id);
    const motif: Motif = {
      ...given,
      addedAt: stored && stored.changedAt <= now ? stored.motif.addedAt : isoDate(changedAt),
      svgUrl: svgUrlOf(given.id),
      retired: given.retired || (stored?.motif.retired ?? false),
    };
    const isSame =
      stored?.packId === pack.id &&
      storedPack?.title === pack.title &&
      JSON.stringify(motif) === JSON.stringify(stored.motif);
    return isSame ? [] : [{ id: motif.id, packId: pack.id, changedAt, motif }];
  });
}
