import { intersect, offset, regionArea, simplify, unite, type Region } from '@pressleaf/core';
import { closeSlits } from '../finish/corners';
import { mayTouch } from '../finish/neighbors';
import type { Layer } from '../kit/defineMotif';

const UNDERLAP_IN = 0.15;
/** Pieces this close were meant to touch. */
const GAP_IN = 0.03;
const SHORTEST_JOIN_IN = 0.2;

/** Runs each piece on under the later ones that it only touches, so that no background shows at the join. */
export function withUnderlaps(layers: readonly Layer[], note: (text: string) => void): Layer[] {
  const sketches = layers.map(layer => simplify(layer.region, GAP_IN / 10));
  return layers.map((layer, index) => {
    const sketch = sketches[index] ?? [];
    let fringe: Region | undefined;
    const onlyTouches = (upper: Region = []): boolean => {
      if (!mayTouch(sketch, upper, GAP_IN)) return false;
      const near = regionArea(intersect((fringe ??= offset(sketch, GAP_IN)), upper));
      if (near < GAP_IN * SHORTEST_JOIN_IN) return false;
      // The fringe's share of the overlap tells how deep the overlap is.
      const overlap = regionArea(intersect(sketch, upper));
      return (overlap * GAP_IN) / (near - overlap) < UNDERLAP_IN / 3 && near > overlap;
    };
    const touching = layers
      .filter((_, other) => other > index && onlyTouches(sketches[other]))
      .map(upper => upper.region);
    if (touching.length === 0) return layer;
    note('gave an underlap to a piece that only touched its neighbor');
    const room = closeSlits(unite(layer.region, ...touching));
    return { ...layer, region: intersect(offset(layer.region, UNDERLAP_IN), room) };
  });
}
