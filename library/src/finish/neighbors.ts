import {
  boxesOverlap,
  boxOfBoxes,
  boxOfPoints,
  growBox,
  regionArea,
  subtract,
  type Box,
  type Region,
} from '@pressleaf/core';

// Every piece is compared with every other, so each is measured once.
const measured = new WeakMap<Region, Box>();

function boundsOf(region: Region): Box {
  const bounds = measured.get(region) ?? boxOfBoxes(region.map(boxOfPoints));
  measured.set(region, bounds);
  return bounds;
}

/** A quick test by bounds, to rule out most pairs. */
export const mayTouch = (a: Region, b: Region, gapIn = 0): boolean =>
  boxesOverlap(growBox(boundsOf(a), gapIn), boundsOf(b));

/** Whether at least this much of a region is left in view by those above it. */
export function shows(region: Region, above: readonly Region[], squareInches: number): boolean {
  const cover = above.filter(other => mayTouch(region, other)).flat();
  return regionArea(region) - regionArea(cover) >= squareInches || regionArea(subtract(region, cover)) >= squareInches;
}
