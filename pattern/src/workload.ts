// The editor's limits allow designs that no one could sew, and whose patterns would take many minutes or gigabytes.
// These quick measurements refuse them before any of that work begins.
import {
  boxArea,
  boxesOverlap,
  BoxIndex,
  cuttingBox,
  motifOf,
  OWN_PREFIX,
  placedPieces,
  pointCount,
  regionPerimeter,
  shapeOf,
  sumOf,
  type Box,
  type Catalog,
  type Design,
  type Piece,
  type PlacedPiece,
} from '@pressleaf/core';
import { isTangled } from './geometry/tangles';

const MOST: Workload = { points: 460_000, edgeIn: 70_000, areaSqIn: 200_000, overlap: 40_000_000 };
/** Lace takes more memory for its size, so a piece's points beyond this many count half as much again. */
const LACY_POINTS = 1000;
const MOST_POINTS_IN_A_PIECE = 15_000;
/** Parsing a stretched outline is slow in itself, so this is checked before any is parsed. */
const MOST_STRETCHED_LETTERS = 4_000_000;
/** Two outlines that overlap cost about as much to clip as this many more points would. */
const POINTS_PER_OVERLAP = 50;
/** The cost of a point that only has to be passed over, against one that is clipped. */
const PASSING_SHARE = 0.03;

const TOO_DETAILED =
  'The outlines in this design have too much detail for one pattern. Remove some of the most intricate shapes.';
const REASONS: Record<keyof Workload, string> = {
  points: TOO_DETAILED,
  edgeIn:
    'This design has over a mile of edges to cut, too many for one pattern. Remove or shrink some long or lacy pieces.',
  areaSqIn: 'This design’s templates would fill thousands of pages. Remove or shrink some large pieces.',
  overlap: 'Too many pieces lie on top of one another to make a pattern. Spread them out, or remove some.',
};

interface Workload {
  /** Of the outlines, once their curves are flattened. */
  readonly points: number;
  readonly edgeIn: number;
  /** Of the pieces' boxes. */
  readonly areaSqIn: number;
  /** The points that have to be clipped against other pieces. */
  readonly overlap: number;
}

const sharedBox = (a: Box, b: Box): Box => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

/** The part of a piece's box that is on the quilt, and how much outline there is to it. */
interface Extent {
  readonly box: Box;
  readonly points: number;
  readonly edgeInPerSqIn: number;
}

function extentOf({ shape, placement: { scale }, bounds }: PlacedPiece, limit: Box): Extent {
  return {
    box: sharedBox(limit, bounds),
    points: pointCount(shape.region) * Math.sqrt(Math.max(1, scale)),
    edgeInPerSqIn: (regionPerimeter(shape.region) * scale) / (boxArea(bounds) || 1),
  };
}

/** In points. Each crossing of two outlines costs more, the more of them there are. */
function costOfOverlap(upper: Extent, lower: Extent): number {
  const sharedSqIn = boxArea(sharedBox(upper.box, lower.box));
  const crossings = (2 / Math.PI) * upper.edgeInPerSqIn * lower.edgeInPerSqIn * sharedSqIn;
  const clipped = (upper.points * sharedSqIn) / (boxArea(upper.box) || 1);
  return POINTS_PER_OVERLAP + clipped + PASSING_SHARE * (upper.points + lower.points) + 7 * crossings ** 1.3;
}

function overlapOf(extents: readonly Extent[]): number {
  let overlap = 0;
  const below = new BoxIndex<Extent>();
  for (const upper of extents) {
    overlap += sumOf(below.overlapping(upper.box), lower => costOfOverlap(upper, lower));
    if (overlap > MOST.overlap) break;
    below.add(upper);
  }
  return overlap;
}

function workloadOf(design: Design, catalog: Catalog): Workload {
  const extents = placedPieces(design, catalog).flatMap(placed => {
    const limit = cuttingBox(design, placed.placement.underBorders);
    return boxesOverlap(limit, placed.bounds) ? [extentOf(placed, limit)] : [];
  });
  return {
    points: sumOf(extents, ({ points }) => points + Math.max(0, points - LACY_POINTS) / 2),
    areaSqIn: sumOf(extents, extent => boxArea(extent.box)),
    edgeIn: sumOf(extents, extent => extent.edgeInPerSqIn * boxArea(extent.box)),
    overlap: overlapOf(extents),
  };
}

/** Looks at the outlines as they are stored, since placing thousands of copies of a vast one is already too slow. */
function refusalOfOutlines(design: Design, catalog: Catalog): string | undefined {
  const checked = new Set<Piece>();
  let points = 0;
  let stretchedLetters = 0;
  for (const { motifId, pieceId, stretch } of design.placements) {
    const motif = motifOf(design, catalog, motifId);
    const piece = motif?.pieces.find(each => each.pieceId === pieceId);
    if (!motif || !piece) continue;
    const { region } = shapeOf(piece);
    const pointsInPiece = pointCount(region);
    if (pointsInPiece > MOST_POINTS_IN_A_PIECE) return TOO_DETAILED;
    points += pointsInPiece;
    if (stretch !== 1) stretchedLetters += piece.pathData.length;
    if (points > MOST.points || stretchedLetters > MOST_STRETCHED_LETTERS) return TOO_DETAILED;
    if (motifId.startsWith(OWN_PREFIX) && !checked.has(piece) && isTangled(region)) {
      return `The outline of “${motif.title}” crosses or doubles back on itself too often to be cut. Draw it again more simply.`;
    }
    checked.add(piece);
  }
  return undefined;
}

/** What there is too much of, if anything, in words fit to show. */
export function refusalOf(design: Design, catalog: Catalog): string | undefined {
  const refusal = refusalOfOutlines(design, catalog);
  if (refusal) return refusal;
  const workload = workloadOf(design, catalog);
  const passed = (Object.keys(workload) as (keyof Workload)[]).find(measure => workload[measure] > MOST[measure]);
  return passed && REASONS[passed];
}
