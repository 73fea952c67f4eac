import { boxesOverlap, cached, type PlacedPiece, type Shape } from '@pressleaf/core';

export type Batch = [PlacedPiece, ...PlacedPiece[]];

/** The most pieces in a batch, and the most batches that a piece looks back through. It keeps huge motifs quick. */
const SEARCH_LIMIT = 24;

/** The slanted directions in which two shapes are tried for a gap. Their boxes cover across and down. */
const SLANTS = [1, 2, 3, 5, 6, 7].map(eighths => ({
  x: Math.cos((eighths * Math.PI) / 8),
  y: Math.sin((eighths * Math.PI) / 8),
}));

interface Span {
  readonly min: number;
  readonly max: number;
}

const spansOf = cached((shape: Shape): readonly Span[] =>
  SLANTS.map(slant => {
    const along = shape.hull.map(({ x, y }) => x * slant.x + y * slant.y);
    return { min: Math.min(...along), max: Math.max(...along) };
  }),
);

/** False only if a straight line passes between the shapes. An exact test joins few more, and takes thrice as long. */
function mayOverlap(a: Shape, b: Shape): boolean {
  if (!boxesOverlap(a.bounds, b.bounds)) return false;
  const others = spansOf(b);
  return spansOf(a).every(({ min, max }, index) => {
    const other = others[index];
    return other !== undefined && min <= other.max && other.min <= max;
  });
}

/**
 * Sorts the pieces of a run into batches that can each be drawn as one shape. A piece joins an earlier batch of its
 * fabric only if it overlaps neither that batch nor any between them, so the picture stays the same.
 */
export function batchesByFabric(pieces: readonly PlacedPiece[]): Batch[] {
  const batches: Batch[] = [];
  for (const piece of pieces) {
    let earliest: Batch | undefined;
    for (const batch of batches.slice(-SEARCH_LIMIT).reverse()) {
      if (batch.some(other => mayOverlap(piece.shape, other.shape))) break;
      if (batch[0].placement.fabricId === piece.placement.fabricId && batch.length < SEARCH_LIMIT) earliest = batch;
    }
    if (earliest) earliest.push(piece);
    else batches.push([piece]);
  }
  return batches;
}
