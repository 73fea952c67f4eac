import { groupBy, sumOf } from '@pressleaf/core';
import type { Paint } from './paint';
import type { Patch } from './patches';
import type { PatchGroup } from './patchGroups';

/**
 * Android draws a tile only from its image cache, which holds about 50 of them on a mid-range phone. An Svg with more
 * would load them, push others out and be painted again, without end.
 */
export const MOST_PRINTS = 40;

/** What one Svg draws in batik. */
export interface Prints {
  /** By fabric id. */
  readonly paints: ReadonlyMap<string, Paint>;
  readonly patches: readonly Patch[];
}

/** Past the limit, the fabrics of which the least is shown stay flat. */
export function printsOf(groups: readonly PatchGroup[], shown = groups): Prints {
  const showing = new Set(shown.flatMap(group => group.patches));
  const tiled = groups.flatMap(group => group.patches.filter(patch => patch.tiles.length > 0));
  const kept = [...groupBy(tiled, patch => patch.paint.fabricId).values()]
    .map(patches => ({ paint: patches[0].paint, area: sumOf(patches, each => (showing.has(each) ? each.area : 0)) }))
    .sort((a, b) => b.area - a.area)
    .slice(0, MOST_PRINTS);
  const paints = new Map(kept.map(({ paint }) => [paint.fabricId, paint]));
  return { paints, patches: tiled.filter(patch => paints.has(patch.paint.fabricId)) };
}

/**
 * iOS decodes a bundled tile once, but a downloaded or photographed one once for each image node that shows it. A
 * stored tile is a bare address. A bundled one is a number, or in a browser an address with a size.
 */
export const isStored = ({ tile }: Paint): boolean => typeof tile === 'object' && 'uri' in tile && !('width' in tile);

/** How many image nodes draw the prints. A stored fabric has one, which all its tiles refer to. */
export const imageCountOf = ({ paints, patches }: Prints): number =>
  [...paints.values()].filter(isStored).length +
  sumOf(patches, patch => (isStored(patch.paint) ? 0 : patch.tiles.length));
