import { islands, regionArea, type Region } from '@pressleaf/core';
import type { Layer } from '../kit/defineMotif';
import { closeSlits, roundTips } from './corners';
import { shows } from './neighbors';
import { overhangs } from './overhang';
import { fillSmallHoles, isBigEnough, plump, SAFE_WIDTH_IN, strengthen } from './repair';

/** Less than this in view is not worth cutting, nor missed when it goes. */
const NOTICEABLE_SQ_IN = 0.01;

export interface Dropped {
  readonly layer: Layer;
  readonly region: Region;
  readonly reason: 'empty' | 'hidden' | 'too small';
}

interface Island extends Layer {
  readonly layer: Layer;
}

interface Candidate extends Island {
  readonly cuttable: boolean;
  readonly repairs: string[];
}

const largestFirst = (regions: Region[]): Region[] => regions.sort((a, b) => regionArea(b) - regionArea(a));

/** A small piece that was drawn on purpose, like a pupil, is grown. An offcut of a much larger shape is not. */
function isDeliberate({ layer, region }: Island): boolean {
  return layer.region.every(ring => regionArea([ring]) < 3 * regionArea(region));
}

function repair(island: Island, overhangIn: number): Candidate {
  const closed = closeSlits(island.region);
  const solid = fillSmallHoles(closed);
  const sturdy = strengthen(solid, SAFE_WIDTH_IN);
  const rounded = roundTips(sturdy, overhangIn);
  const [body = []] = rounded.length === 1 ? [rounded] : largestFirst(islands(rounded));
  const sized = isBigEnough(body) ? body : isDeliberate(island) && plump(body);
  if (!sized) return { ...island, cuttable: false, repairs: [] };
  const repairs = [
    ...(solid === closed ? [] : [`filled the smallest holes of "${island.name}"`]),
    ...(sturdy === solid ? [] : [`widened a narrow neck of "${island.name}"`]),
    ...(sized === body ? [] : [`enlarged "${island.name}" enough to cut`]),
  ];
  return { ...island, region: fillSmallHoles(sized), cuttable: true, repairs };
}

/** Splits layers, in inches, into islands; repairs those that can be cut and leaves out the rest. */
export function cutPieces(layers: readonly Layer[]): { pieces: Layer[]; dropped: Dropped[]; repairs: string[] } {
  const parts = layers.flatMap(layer => islands(layer.region).map(region => ({ ...layer, layer, region })));
  const growths = overhangs(parts.map(part => part.region));
  const candidates = parts.map((part, index) => repair(part, growths[index] ?? 0));

  const pieces: Candidate[] = [];
  const dropped: Dropped[] = [];
  for (const candidate of candidates.reverse()) {
    const { layer, region, cuttable } = candidate;
    const above = pieces.map(piece => piece.region);
    if (!shows(region, above, NOTICEABLE_SQ_IN)) continue;
    if (cuttable) pieces.unshift(candidate);
    else dropped.unshift({ layer, region, reason: 'too small' });
  }
  for (const layer of layers) {
    if ([...pieces, ...dropped].some(part => part.layer === layer)) continue;
    const area = regionArea(layer.region);
    const reason = area === 0 ? 'empty' : area < NOTICEABLE_SQ_IN ? 'too small' : 'hidden';
    dropped.push({ layer, region: layer.region, reason });
  }
  return { pieces, dropped, repairs: pieces.flatMap(piece => piece.repairs) };
}
