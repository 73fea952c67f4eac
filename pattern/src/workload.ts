// The editor's limits allow designs that no one could sew, and whose patterns would take many minutes or gigabytes.
// These quick measurements refuse them before any of that work begins.
import {
  boxArea,
  boxesOverlap,
  cuttingBox,
  motifOf,
  OWN_PREFIX,
  placedPieces,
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

/** The most of each measure that a design may have, if it has little of the others. */
const MOST: Workload = { points: 1_500_000, edgeIn: 400_000, areaSqIn: 400_000, overlap: 40_000_000 };
/** Parsing a stretched outline is slow in itself, so this is checked before any is parsed. */
const MOST_STRETCHED_LETTERS = 4_000_000;
/** Two outlines that overlap cost about as much to clip as this many more points would. */
const POINTS_PER_OVERLAP = 100;
/** The cost of a point that only has to be passed over, against one that is clipped. */
const PASSING_SHARE = 0.03;

const TOO_DETAILED =
  'The outlines in this design have too much detail for one pattern. Remove some of the most intricate shapes.';
const REASONS: Record<keyof Workload, string> = {
  points: TOO_DETAILED,
  edgeIn: 'This design has miles of edges to cut, too many for one pattern. Remove or shrink some long or lacy pieces.',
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

const pointsIn = ({ shape, placement }: PlacedPiece): number =>
  sumOf(shape.region, ring => ring.length) * Math.sqrt(Math.max(1, placement.scale));

function overlapOf(pieces: readonly { readonly box: Box; readonly points: number }[]): number {
  let overlap = 0;
  pieces.forEach(({ box, points }, index) => {
    for (let below = 0; below < index && overlap <= MOST.overlap; below++) {
      const lower = pieces[below];
      if (!lower || !boxesOverlap(box, lower.box)) continue;
      const share = boxArea(sharedBox(box, lower.box)) / boxArea(box);
      overlap += POINTS_PER_OVERLAP + points * (share || 0) + PASSING_SHARE * (points + lower.points);
    }
  });
  return overlap;
}

export function workloadOf(design: Design, catalog: Catalog): Workload {
  const pieces = placedPieces(design, catalog).flatMap(placed => {
    const limit = cuttingBox(design, placed.placement.underBorders);
    const onQuilt = boxesOverlap(limit, placed.bounds);
    return onQuilt ? [{ placed, box: sharedBox(limit, placed.bounds), points: pointsIn(placed) }] : [];
  });
  return {
    points: sumOf(pieces, piece => piece.points),
    edgeIn: sumOf(pieces, ({ placed }) => regionPerimeter(placed.shape.region) * placed.placement.scale),
    areaSqIn: sumOf(pieces, piece => boxArea(piece.box)),
    overlap: overlapOf(pieces),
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
    points += sumOf(region, ring => ring.length);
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
  const shareOf = (measure: keyof Workload): number => workload[measure] / MOST[measure];
  const measures = Object.keys(MOST) as (keyof Workload)[];
  if (sumOf(measures, shareOf) <= 1) return undefined;
  return REASONS[measures.reduce((worst, next) => (shareOf(next) > shareOf(worst) ? next : worst))];
}
