import { boxCenter } from '../geometry/box';
import { LimitError, LIMITS } from '../limits';
import type { Catalog } from '../quilt/catalog';
import { TOO_MANY_PIECES } from '../quilt/designLimits';
import { blockBox } from '../quilt/frame';
import { turnedBoxOf } from '../quilt/objects';
import type { Design } from '../schema/design';
import type { NewId } from '../schema/ids';
import { copyPlacements, setGroup } from './objects';
import { addPlacements } from './placements';
import { piecesOf, placementsOf, selectedIds, selectObjects, type Draft, type ObjectIds } from './selection';
import { transformObjects } from './transform';

export interface Wreath {
  readonly count: number;
  readonly radiusIn: number;
  /** Resizes each repeat. */
  readonly factor: number;
  /** Turns each repeat about its own centre. */
  readonly turnDeg: number;
}

/** Repeats the objects round the block's centre, starting at the top, as one group. */
export function makeWreath(
  design: Design,
  catalog: Catalog,
  objectIds: ObjectIds,
  { count, radiusIn, factor, turnDeg }: Wreath,
  newId: NewId,
): Draft {
  const pieces = piecesOf(design, catalog, objectIds);
  if (design.placements.length + pieces.length * (count - 1) > LIMITS.pieces) throw new LimitError(TOO_MANY_PIECES);
  const hub = boxCenter(blockBox(design));
  const { center } = turnedBoxOf(pieces);
  const shift = { x: hub.x - center.x, y: hub.y - radiusIn - center.y };
  const started = transformObjects(design, objectIds, { pivot: center, factor, degrees: turnDeg, shift });
  const first = placementsOf(started, objectIds);
  const repeats = Array.from({ length: count - 1 }, (_, index) =>
    copyPlacements(first, { pivot: hub, degrees: (360 * (index + 1)) / count }, newId),
  );
  const added = addPlacements(started, repeats.flat());
  const grouped = setGroup(added.design, [...objectIds, ...selectedIds(added.selection)], newId());
  return { design: grouped, selection: selectObjects(grouped, objectIds) };
}
