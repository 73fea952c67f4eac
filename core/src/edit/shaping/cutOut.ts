import { boxesOverlap } from '../../geometry/box';
import { intersect, islands, subtract, unite } from '../../geometry/clipping';
import { CurveKeeper } from '../../geometry/curveKeeper';
import { largestFirst } from '../../geometry/region';
import { LimitError } from '../../limits';
import { boundsOf, objectsOf } from '../../quilt/objects';
import { outlineOf, type PlacedPiece } from '../../quilt/placedPieces';
import type { Design } from '../../schema/design';
import type { NewId } from '../../schema/ids';
import { type Draft, selectObjects } from '../selection';
import { cuttablePiece, isWorthCutting, workingOutline } from './cuttablePiece';
import { type NewPiece, ownPieces, replacePieces } from './ownPieces';

/** Of the nearest object that a shape lies on, the pieces that are behind the shape. `stack` runs from back to front. */
export function piecesBehind(stack: readonly PlacedPiece[], shape: readonly PlacedPiece[]): readonly PlacedPiece[] {
  const isUnderShape = (lower: PlacedPiece): boolean =>
    shape.some(
      upper => boxesOverlap(upper.bounds, lower.bounds) && intersect(outlineOf(upper), outlineOf(lower)).length > 0,
    );
  const behind = shape[0] ? stack.slice(0, stack.indexOf(shape[0])) : [];
  return (
    objectsOf(behind)
      .reverse()
      .find(({ pieces }) => pieces.some(isUnderShape))?.pieces ?? []
  );
}

/** Uses a shape as a cookie cutter on some pieces. The shape goes, and so do crumbs that are too small to cut. */
export function cutOut(
  design: Design,
  shape: readonly PlacedPiece[],
  from: readonly PlacedPiece[],
  newId: NewId,
): Draft {
  const curves = new CurveKeeper();
  const cutter = unite(...shape.map(placed => workingOutline(placed, curves)));
  const reach = boundsOf(shape);
  const bitten = from
    .filter(placed => boxesOverlap(placed.bounds, reach))
    .map(placed => ({ placed, cloth: workingOutline(placed, curves) }))
    .map(each => ({ ...each, bite: intersect(each.cloth, cutter) }))
    .filter(({ bite }) => bite.length > 0);
  if (bitten.length === 0) throw new LimitError('Move the shape onto the piece that it is to be cut out of.');
  if (!bitten.some(({ placed, bite }) => isWorthCutting(placed, bite))) {
    throw new LimitError('That is too small to cut out. Make it at least ⅛ in wide.');
  }

  const replacements = new Map<string, NewPiece[]>(shape.map(({ placement }) => [placement.id, []]));
  for (const { placed, cloth } of bitten) {
    const left = largestFirst(islands(subtract(cloth, cutter))).filter(part => isWorthCutting(placed, part));
    replacements.set(
      placed.placement.id,
      ownPieces(placed, left, part => cuttablePiece(placed, part, curves), newId),
    );
  }
  if (from.every(({ placement }) => replacements.get(placement.id)?.length === 0)) {
    throw new LimitError('That would leave nothing wide enough to cut. Make the front shape smaller, or move it.');
  }
  const cut = replacePieces(design, replacements);
  return {
    design: cut,
    selection: selectObjects(
      cut,
      from.map(({ placement }) => placement.objectId),
    ),
  };
}
