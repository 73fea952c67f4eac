import {
  CUTTABLE,
  narrowPart,
  outlinesOf,
  regionArea,
  shapeOf,
  type Motif,
  type Piece,
  type Region,
} from '@pressleaf/core';
import { shows } from './neighbors';

const VISIBLE_SQ_IN = 0.002;
const SMALLER_SCALES = [0.4, 0.3, 0.25, 0.2, 0.15, 0.1];

export function smallestScale(regions: readonly Region[]): number {
  const smallestFirst = [...regions].sort((a, b) => regionArea(a) - regionArea(b));
  let smallest = CUTTABLE.finestWidthIn / CUTTABLE.widthIn;
  for (const scale of SMALLER_SCALES) {
    if (smallestFirst.some(region => narrowPart(region, CUTTABLE.finestWidthIn / scale))) break;
    smallest = scale;
  }
  return smallest;
}

const NARROW = { piece: 'holds no ⅛ in circle', neck: 'has a neck under ⅛ in', hole: 'has a hole under ⅛ in' };

// Finishing measures each piece, and the rules then ask again.
const narrowParts = new WeakMap<Piece, ReturnType<typeof narrowPart>>();

export function narrowPartOf(piece: Piece): ReturnType<typeof narrowPart> {
  if (!narrowParts.has(piece)) narrowParts.set(piece, narrowPart(shapeOf(piece).region, CUTTABLE.widthIn));
  return narrowParts.get(piece);
}

function pieceProblem(piece: Piece, above: readonly Region[]): string | undefined {
  const { region } = shapeOf(piece);
  if (outlinesOf(region).length > 1) return 'is more than one island';
  const narrow = narrowPartOf(piece);
  if (narrow) return NARROW[narrow];
  if (regionArea(region) < CUTTABLE.areaSqIn) return `is under ${CUTTABLE.areaSqIn} in²`;
  return shows(region, above, VISIBLE_SQ_IN) ? undefined : 'is hidden by the pieces above it';
}

/** Each rule that a motif breaks at its default size. */
export function cuttabilityProblems({ pieces }: Pick<Motif, 'pieces'>): string[] {
  const problems: string[] = [];
  const fabrics = new Set(pieces.map(piece => piece.defaultFabricId)).size;
  if (pieces.length > CUTTABLE.pieces) problems.push(`${pieces.length} pieces; the most is ${CUTTABLE.pieces}`);
  if (fabrics > CUTTABLE.fabrics) problems.push(`${fabrics} fabrics; the most is ${CUTTABLE.fabrics}`);
  if (new Set(pieces.map(piece => piece.pieceId)).size < pieces.length) problems.push('two pieces share an id');
  const regions = pieces.map(piece => shapeOf(piece).region);
  pieces.forEach((piece, index) => {
    const problem = pieceProblem(piece, regions.slice(index + 1));
    if (problem) problems.push(`"${piece.name}" ${problem}`);
  });
  return problems;
}
