import { batchesOf } from '../collections';
import { boxCenter } from '../geometry/box';
import { LimitError, LIMITS } from '../limits';
import type { Catalog } from '../quilt/catalog';
import { TOO_MANY_PIECES } from '../quilt/designLimits';
import { boundsOf } from '../quilt/objects';
import type { Design } from '../schema/design';
import type { NewId } from '../schema/ids';
import { groupObjects, plainGroup } from './groups';
import { copyObjects } from './objects';
import { planRepeat, type Repeat } from './repeatSpots';
import { NO_SELECTION, piecesOf, selectedIds, selectObjects, type Draft, type ObjectIds } from './selection';
import { setUnderBorders } from './stacking';
import { flipObjects, transformObjects, type Motion } from './transform';

/** Repeats the objects in a row, in the four corners or along a border, as one group. They become the first repeat. */
export function repeatObjects(
  design: Design,
  catalog: Catalog,
  objectIds: ObjectIds,
  wanted: Repeat,
  newId: NewId,
): Draft {
  const pieces = piecesOf(design, catalog, objectIds);
  if (pieces.length === 0) return { design, selection: NO_SELECTION };
  const { repeat, spots } = planRepeat(design, pieces, wanted);
  if (design.placements.length + pieces.length * (spots.length - 1) > LIMITS.pieces)
    throw new LimitError(TOO_MANY_PIECES);

  const pivot = boxCenter(boundsOf(pieces));
  const [first = {}, ...others] = spots.map(({ center, degrees }): Motion => ({
    pivot,
    degrees,
    factor: repeat.factor,
    shift: { x: center.x - pivot.x, y: center.y - pivot.y },
  }));
  const inView = repeat.borderId ? setUnderBorders(design, objectIds, false) : design;
  const copies = copyObjects(inView, objectIds, others, newId);
  const ids = [...objectIds, ...selectedIds(copies.selection)];
  let result = transformObjects(copies.design, objectIds, first);
  batchesOf(ids, objectIds.length).forEach((member, index) => {
    for (const axis of spots[index]?.flips ?? []) result = flipObjects(result, catalog, member, axis);
  });
  result = groupObjects(result, ids, plainGroup(newId()));
  return { design: result, selection: selectObjects(result, ids) };
}
