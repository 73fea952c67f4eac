import { cached } from '../cached';
import { CUTTABLE, narrowPart, outlinesOf } from '../geometry/cuttable';
import { type Region, regionArea } from '../geometry/region';
import { shapeOf } from '../geometry/shape';
import { shows } from '../geometry/visible';
import type { Motif, Piece } from '../schema/motif';

/** Any cuttable piece can be shrunk this far and still be cut. */
export const SAFE_SCALE = CUTTABLE.finestWidthIn / CUTTABLE.widthIn;
const SMALLER_SCALES = [0.4, 0.3, 0.25, 0.2, 0.15, 0.1];

export function smallestScale(regions: readonly Region[]): number {
  const smallestFirst = [...regions].sort((a, b) => regionArea(a) - regionArea(b));
  let smallest = SAFE_SCALE;
  for (const scale of SMALLER_SCALES) {
    if (smallestFirst.some(region => narrowPart(region, CUTTABLE.finestWidthIn / scale))) break;
    smallest = scale;
  }
  return smallest;
}

const NARROW = { piece: 'holds no ⅛ in circle', neck: 'has a neck under ⅛ in', hole: 'has a hole under ⅛ in' };

// Finishing measures each piece, and the rules then ask again.
export const narrowPartOf = cached((piece: Piece) => narrowPart(shapeOf(piece).region, CUTTABLE.widthIn));

/** Why a piece cannot be cut, as words that follow its name. */
export function outlineProblem(piece: Piece): string | undefined {
  const { region } = shapeOf(piece);
  if (outlinesOf(region).length > 1) return 'is more than one island';
  const narrow = narrowPartOf(piece);
  if (narrow) return NARROW[narrow];
  return regionArea(region) < CUTTABLE.areaSqIn ? `is under ${CUTTABLE.areaSqIn} in²` : undefined;
}

/** Each of the library's rules that a motif breaks at its default size. */
export function cuttabilityProblems({ pieces }: Pick<Motif, 'pieces'>): string[] {
  const problems: string[] = [];
  const fabrics = new Set(pieces.map(piece => piece.defaultFabricId)).size;
  if (pieces.length > CUTTABLE.pieces) problems.push(`${pieces.length} pieces; the most is ${CUTTABLE.pieces}`);
  if (fabrics > CUTTABLE.fabrics) problems.push(`${fabrics} fabrics; the most is ${CUTTABLE.fabrics}`);
  if (new Set(pieces.map(piece => piece.pieceId)).size < pieces.length) problems.push('two pieces share an id');
  const regions = pieces.map(piece => shapeOf(piece).region);
  pieces.forEach((piece, index) => {
    const problem = outlineProblem(piece);
    if (problem) problems.push(`"${piece.name}" ${problem}`);
    else if (!shows(shapeOf(piece).region, regions.slice(index + 1))) {
      problems.push(`"${piece.name}" is hidden by the pieces above it`);
    }
  });
  return problems;
}
