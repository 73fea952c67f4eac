import { boxContainsBox, formatHex, keptBounds, regionArea, regionContains, subtract } from '@pressleaf/core';
import type { Mark } from './MarkReader';

const liesWithin = ({ region: inner }: Mark, { region: outer }: Mark): boolean =>
  boxContainsBox(keptBounds(outer), keptBounds(inner)) &&
  inner.every(ring => ring.every(point => regionContains(outer, point)));

/**
 * The pieces that a cutter makes from closed lines, largest first, since its file has no front or back. A line inside
 * another cuts a hole, unless its color or name sets it apart as a piece to lay on top.
 */
export function piecesCutBy(loops: readonly Mark[]): Mark[] {
  const pieces: Mark[] = [];
  for (const loop of [...loops].sort((a, b) => regionArea(b.region) - regionArea(a.region))) {
    const index = pieces.findLastIndex(piece => liesWithin(loop, piece));
    const around = pieces[index];
    if (around && around.name === loop.name && formatHex(around.ink) === formatHex(loop.ink)) {
      pieces[index] = { ...around, region: subtract(around.region, loop.region) };
    } else pieces.push(loop);
  }
  return pieces;
}
