import svgpath from 'svgpath';
import { isConvex } from '../../finish/corners';
import { finishLayers } from '../../finish/finishLayers';
import { isBigEnough } from '../../finish/repair';
import { SAFE_SCALE } from '../../finish/rules';
import { crossesItself } from '../../geometry/crossing';
import { CurveKeeper } from '../../geometry/curveKeeper';
import { CUTTABLE, narrowPart, outlinesOf } from '../../geometry/cuttable';
import { parseOutline } from '../../geometry/editable/outline';
import { chainMatrices, IDENTITY, invertMatrix, type Matrix, pivotMatrix } from '../../geometry/matrix';
import { isPathData } from '../../geometry/pathData';
import { ORIGIN } from '../../geometry/point';
import { type Region, regionArea, transformRegion } from '../../geometry/region';
import { shapeOf } from '../../geometry/shape';
import { clamp, LimitError } from '../../limits';
import { type PlacedPiece, stretched } from '../../quilt/placedPieces';
import { isPlaceholder } from '../../quilt/placeholders';
import type { Piece } from '../../schema/motif';
import { runWhole } from '../../work';

export const TOO_THIN = 'That would leave a piece too thin to cut. Keep it at least ⅛ in wide.';

export function refusePlaceholder(placed: PlacedPiece): void {
  if (isPlaceholder(placed))
    throw new LimitError('This artwork has not been downloaded yet, so its shape is not known.');
}

/** A piece's outline on the quilt, ready for clipping. */
export function workingOutline(placed: PlacedPiece, curves: CurveKeeper): Region {
  refusePlaceholder(placed);
  return curves.flatten(parseOutline(placed.piece.pathData, placed.matrix));
}

/** From a piece as it is stored to the quilt. */
const ontoQuilt = ({ placement, matrix }: PlacedPiece): Matrix =>
  chainMatrices([1, 0, 0, placement.stretch, 0, 0], matrix);

/**
 * A motif that was made smaller may have parts as fine as 1/16 in. What is made from it is enlarged to match before it
 * is judged, so that a slender leg is neither refused nor fattened.
 */
const enlargingFactor = ({ placement: { scale, stretch } }: PlacedPiece): number =>
  1 / clamp(scale * Math.min(1, stretch), { min: SAFE_SCALE, max: 1 });

const enlargement = (source: PlacedPiece): Matrix => pivotMatrix(ORIGIN, 0, enlargingFactor(source));

/** The scale down to which a piece that is made from this one can still be cut. */
export const safeScaleOf = (source: PlacedPiece): number =>
  SAFE_SCALE * enlargingFactor(source) * source.placement.scale * Math.max(1, source.placement.stretch);

/** Whether a region of the quilt is enough to be a piece of its own. */
export const isWorthCutting = (source: PlacedPiece, region: Region): boolean =>
  isBigEnough(transformRegion(region, enlargement(source)));

/** The source's piece with another outline. It keeps the source's position, size and angle, so its print stays put. */
export function pieceWithPath(source: PlacedPiece, pathData: string, pathOntoQuilt = IDENTITY): Piece {
  const matrix = chainMatrices(pathOntoQuilt, invertMatrix(ontoQuilt(source)));
  const stored = svgpath(pathData)
    .matrix([...matrix])
    .round(4)
    .toString();
  if (!isPathData(stored)) throw new LimitError('That would make the piece too large. Try a smaller change.');
  return { ...source.piece, pathData: stored };
}

export function isCuttable(source: PlacedPiece, piece: Piece): boolean {
  const { region } = shapeOf(piece);
  const asShown = shapeOf(stretched(piece, source.placement.stretch)).region;
  if (outlinesOf(region).length !== 1 || [...new Set([region, asShown])].some(crossesItself)) return false;
  const judged = transformRegion(asShown, chainMatrices(source.matrix, enlargement(source)));
  if (isConvex(judged) && isBigEnough(judged)) return true;
  return regionArea(judged) >= CUTTABLE.areaSqIn && !narrowPart(judged, CUTTABLE.widthIn);
}

/** One island on the quilt, just as it is, as a piece in its source's place. Undefined if it could not be cut. */
export function exactPiece(source: PlacedPiece, island: Region, curves: CurveKeeper): Piece | undefined {
  const pathData = curves.pathData(island);
  const piece = pathData && pieceWithPath(source, pathData);
  return piece && isCuttable(source, piece) ? piece : undefined;
}

function repairedPiece(source: PlacedPiece, island: Region): Piece | undefined {
  const enlarged = enlargement(source);
  const layer = {
    name: source.piece.name,
    fabricId: source.placement.fabricId,
    region: transformRegion(island, enlarged),
  };
  const finished = runWhole(finishLayers([layer], { overhang: false }));
  const [piece, ...others] = finished?.geometry.pieces ?? [];
  if (!finished || !piece || others.length > 0) return undefined;
  return pieceWithPath(source, piece.pathData, invertMatrix(chainMatrices(enlarged, finished.matrix)));
}

/** Like `exactPiece`, but it widens narrow necks and fills tiny holes if it must, and refuses if that is not enough. */
export function cuttablePiece(source: PlacedPiece, island: Region, curves = new CurveKeeper()): Piece {
  const exact = exactPiece(source, island, curves);
  if (exact) return exact;
  const repaired = repairedPiece(source, island);
  if (repaired && isCuttable(source, repaired)) return repaired;
  throw new LimitError(TOO_THIN);
}
