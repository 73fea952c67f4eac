import { boxCenter } from '../geometry/box';
import { LimitError, LIMITS } from '../limits';
import type { Catalog } from '../quilt/catalog';
import { TOO_MANY_PIECES } from '../quilt/designLimits';
import { blockBox } from '../quilt/frame';
import { turnedBoxOf } from '../quilt/turnedBox';
import type { Design } from '../schema/design';
import type { Group } from '../schema/group';
import type { NewId } from '../schema/ids';
import { groupObjects, plainGroup } from './groups';
import { copyObjects } from './objects';
import { piecesOf, selectedIds, selectObjects, type Draft, type ObjectIds } from './selection';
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
  const { center } = turnedBoxOf(design, pieces);
  const shift = { x: hub.x - center.x, y: hub.y - radiusIn - center.y };
  const started = transformObjects(design, objectIds, { pivot: center, factor, degrees: turnDeg, shift });
  const turns = Array.from({ length: count - 1 }, (_, index) => ({ pivot: hub, degrees: (360 * (index + 1)) / count }));
  const added = copyObjects(started, objectIds, turns, newId);
  const wreath: Group = { ...plainGroup(newId()), kind: 'wreath', count, radiusIn, factor, turnDeg };
  const grouped = groupObjects(added.design, [...objectIds, ...selectedIds(added.selection)], wreath);
  return { design: grouped, selection: selectObjects(grouped, objectIds) };
}
