import * as clipper from 'clipper2-ts';
import type { Point } from './point';
import type { Region } from './region';

// Clipper works in integers.
const STEPS_PER_UNIT = 10_000;
const { NonZero, EvenOdd } = clipper.FillRule;

// Clipper's own points have a z, and it runs faster when all points are of one shape.
const toPaths = (region: Region): clipper.Paths64 =>
  region.map(ring =>
    ring.map(({ x, y }) => ({ x: Math.round(x * STEPS_PER_UNIT), y: Math.round(y * STEPS_PER_UNIT), z: 0 })),
  );

const toRegion = (paths: clipper.Paths64): Region =>
  paths.map(path => path.map(({ x, y }) => ({ x: x / STEPS_PER_UNIT, y: y / STEPS_PER_UNIT })));

/** Also repairs rings that cross themselves or are wound the wrong way. */
export const unite = (...regions: Region[]): Region => toRegion(clipper.union(toPaths(regions.flat()), NonZero));

export const fillEvenOdd = (rings: Region): Region => toRegion(clipper.union(toPaths(rings), EvenOdd));

export const intersect = (a: Region, b: Region): Region => toRegion(clipper.intersect(toPaths(a), toPaths(b), NonZero));

export const subtract = (a: Region, b: Region): Region => toRegion(clipper.difference(toPaths(a), toPaths(b), NonZero));

// The integer version gives the same points at a quilt's sizes, but slowly, through BigInt.
const simplified = (paths: clipper.Paths64, steps: number): Region =>
  toRegion(clipper.Clipper.simplifyPathsD(paths, steps));

export const simplify = (region: Region, tolerance: number): Region =>
  simplified(toPaths(region), tolerance * STEPS_PER_UNIT);

/** Like `simplify`, for a line whose two ends stay where they are. */
export const simplifyLine = (line: readonly Point[], tolerance: number): readonly Point[] =>
  toRegion(clipper.Clipper.simplifyPathsD(toPaths([line]), tolerance * STEPS_PER_UNIT, false)).flat();

/** The strip that a pen of this width covers along a line. */
export function stripAlong(line: readonly Point[], width: number): Region {
  const { JoinType, EndType } = clipper;
  return toRegion(clipper.inflatePaths(toPaths([line]), (width / 2) * STEPS_PER_UNIT, JoinType.Miter, EndType.Square));
}

/** Grows a region, or shrinks it by a negative distance. Sharp corners add no points, where round ones add many. */
export function offset(
  region: Region,
  distance: number,
  tolerance = 0.002,
  corners: 'round' | 'sharp' = 'round',
): Region {
  if (region.length === 0) return region;
  const steps = tolerance * STEPS_PER_UNIT;
  const { JoinType, EndType } = clipper;
  const grown = clipper.inflatePaths(
    toPaths(region),
    distance * STEPS_PER_UNIT,
    corners === 'round' ? JoinType.Round : JoinType.Miter,
    EndType.Polygon,
    2,
    steps,
  );
  return simplified(grown, steps / 2);
}

/** Each separate outline, followed by its holes. */
export function islands(region: Region): Region[] {
  const tree = new clipper.PolyTree64();
  clipper.booleanOpWithPolyTree(clipper.ClipType.Union, toPaths(region), null, tree, NonZero);
  const childrenOf = (node: clipper.PolyPath64): clipper.PolyPath64[] =>
    Array.from({ length: node.count }, (_, index) => node.child(index));
  const collect = (node: clipper.PolyPath64): Region[] =>
    childrenOf(node).flatMap(outline => {
      const holes = childrenOf(outline);
      return [toRegion([outline, ...holes].map(ring => ring.poly ?? [])), ...holes.flatMap(collect)];
    });
  return collect(tree);
}
