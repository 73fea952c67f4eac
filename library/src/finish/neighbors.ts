import {
  boxesOverlap,
  boxHeight,
  boxWidth,
  distanceToEdge,
  growBox,
  regionArea,
  regionBounds,
  regionContains,
  subtract,
  type Box,
  type Region,
} from '@pressleaf/core';

// Every piece is compared with every other, so each is measured once.
const measured = new WeakMap<Region, Box>();

function boundsOf(region: Region): Box {
  const bounds = measured.get(region) ?? regionBounds(region);
  measured.set(region, bounds);
  return bounds;
}

/** A quick test by bounds, to rule out most pairs. */
export const mayTouch = (a: Region, b: Region, gapIn = 0): boolean =>
  boxesOverlap(growBox(boundsOf(a), gapIn), boundsOf(b));

const PROBE_SHARES = [0.5, 0.3, 0.7, 0.1, 0.9];

/** Looks in a few places for an uncovered disc of this area, which is far quicker than subtracting the cover. */
function hasBareSpot(region: Region, cover: Region, squareInches: number): boolean {
  const bounds = boundsOf(region);
  const radius = Math.sqrt(squareInches / Math.PI);
  return PROBE_SHARES.some(across =>
    PROBE_SHARES.some(down => {
      const spot = { x: bounds.left + across * boxWidth(bounds), y: bounds.top + down * boxHeight(bounds) };
      return (
        regionContains(region, spot) &&
        !regionContains(cover, spot) &&
        distanceToEdge([...region, ...cover], spot) > radius
      );
    }),
  );
}

/** Whether at least this much of a region is left in view by those above it. */
export function shows(region: Region, above: readonly Region[], squareInches: number): boolean {
  const cover = above.filter(other => mayTouch(region, other)).flat();
  return (
    regionArea(region) - regionArea(cover) >= squareInches ||
    hasBareSpot(region, cover, squareInches) ||
    regionArea(subtract(region, cover)) >= squareInches
  );
}
