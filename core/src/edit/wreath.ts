import { groupBy, meanOf } from '../collections';
import { boxCenter } from '../geometry/box';
import { applyMatrix, pivotMatrix } from '../geometry/matrix';
import { bearingDeg, distance, ORIGIN, type Point } from '../geometry/point';
import { normalizeDegrees } from '../limits';
import type { Catalog } from '../quilt/catalog';
import { blockBox } from '../quilt/frame';
import { unitIdOf } from '../quilt/groups';
import { unitsOf } from '../quilt/objects';
import { turnedBoxOf, type TurnedBox } from '../quilt/turnedBox';
import type { Design } from '../schema/design';
import type { Group } from '../schema/group';
import type { NewId } from '../schema/ids';
import { groupObjects, groupsAround, plainGroup, ungroupObjects } from './groups';
import { copyObjects } from './objects';
import {
  piecesOf,
  placementsOf,
  selectedIds,
  selectionOf,
  selectObjects,
  type Draft,
  type ObjectIds,
} from './selection';
import { stackInPlaceOf } from './stacking';
import { transformObjects, type Motion } from './transform';

export interface Wreath {
  readonly count: number;
  readonly radiusIn: number;
  /** Resizes each repeat. */
  readonly factor: number;
  /** Turns each repeat about its own center. */
  readonly turnDeg: number;
}

interface WreathMember extends TurnedBox {
  readonly objectIds: ObjectIds;
}

/** A wreath as it now lies on the quilt. */
export interface PlacedWreath {
  readonly settings: Wreath;
  readonly group: Group;
  /** In the order that they were made. */
  readonly members: readonly [WreathMember, ...WreathMember[]];
  readonly hub: Point;
  /** The bearing of the first member from the hub. */
  readonly startDeg: number;
}

/**
 * The circle on which members lie if each is the first one turned about the hub. It is a least-squares fit, so it also
 * finds the hub of a wreath that has been stretched or has lost some members.
 */
function circleOf(members: PlacedWreath['members']): { hub: Point; spoke: Point } {
  const mean = (pointOf: (member: WreathMember) => Point): Point => ({
    x: meanOf(members, member => pointOf(member).x),
    y: meanOf(members, member => pointOf(member).y),
  });
  const turnOf = ({ angleDeg }: WreathMember): Point =>
    applyMatrix(pivotMatrix(ORIGIN, angleDeg - members[0].angleDeg), { x: 1, y: 0 });
  const turned = (point: Point, by: Point): Point => applyMatrix([by.x, by.y, -by.y, by.x, 0, 0], point);
  const [middle, usual] = [mean(({ center }) => center), mean(turnOf)];
  const spread = 1 - usual.x ** 2 - usual.y ** 2;
  const spoke = mean(member => {
    const turn = turnOf(member);
    return turned(member.center, { x: (turn.x - usual.x) / spread, y: (usual.y - turn.y) / spread });
  });
  const lean = turned(spoke, usual);
  return { hub: { x: middle.x - lean.x, y: middle.y - lean.y }, spoke };
}

/** The entry of the wreath that these objects make up, if they are one. */
function wreathGroupOf(design: Design, objectIds: ObjectIds): Extract<Group, { kind: 'wreath' }> | undefined {
  const [group, ...others] = groupsAround(design, objectIds).filter(({ parentId }) => parentId === null);
  const isAlone = others.length === 0 && placementsOf(design, objectIds).every(({ groupId }) => groupId !== null);
  return isAlone && group?.kind === 'wreath' ? group : undefined;
}

/** Undefined unless the objects are one wreath, with enough of it left to tell where its center is. */
export function readWreath(design: Design, catalog: Catalog, objectIds: ObjectIds): PlacedWreath | undefined {
  const group = wreathGroupOf(design, objectIds);
  if (!group) return undefined;
  const loose = ungroupObjects(design, objectIds);
  const units = groupBy(placementsOf(loose, objectIds), placement => unitIdOf(loose, placement));
  const [first, ...rest] = [...units.values()].map(placements => {
    const ids = selectedIds(selectionOf(placements));
    return { objectIds: ids, ...turnedBoxOf(loose, piecesOf(loose, catalog, ids)) };
  });
  if (!first || rest.every(({ angleDeg }) => angleDeg === first.angleDeg)) return undefined;
  const members = [first, ...rest] as const;
  const { hub, spoke } = circleOf(members);
  const radiusIn = Math.round(distance(ORIGIN, spoke) * 1000) / 1000;
  const settings = { count: members.length, radiusIn, factor: group.factor, turnDeg: group.turnDeg };
  return { settings, group, members, hub, startDeg: bearingDeg(ORIGIN, spoke) };
}

/** Spaces ungrouped members round the hub and groups them. Further ones are copied from those that there are, in turn. */
function arrangeMembers(design: Design, old: PlacedWreath, settings: Wreath, newId: NewId): Draft {
  const { members, hub } = old;
  const { count, radiusIn, factor, turnDeg } = settings;
  const [first, second = first] = members;
  const way = normalizeDegrees(second.angleDeg - first.angleDeg) > 180 ? -1 : 1;
  const motionTo = (index: number, { center, angleDeg }: WreathMember): Motion => {
    const roundDeg = way * Math.round((360 * index) / count);
    const spot = applyMatrix(pivotMatrix(hub, old.startDeg + roundDeg), { x: hub.x + radiusIn, y: hub.y });
    return {
      pivot: center,
      factor: factor / old.settings.factor,
      degrees: first.angleDeg + roundDeg - angleDeg + turnDeg - old.settings.turnDeg,
      shift: { x: spot.x - center.x, y: spot.y - center.y },
    };
  };

  const kept = members.slice(0, count);
  const gone = new Set(members.slice(count).flatMap(member => member.objectIds));
  const ids = kept.flatMap(member => member.objectIds);
  let result = { ...design, placements: design.placements.filter(({ objectId }) => !gone.has(objectId)) };
  for (let index = kept.length; index < count; index++) {
    const source = members[index % members.length] ?? first;
    const copy = copyObjects(result, source.objectIds, [motionTo(index, source)], newId);
    ids.push(...selectedIds(copy.selection));
    result = copy.design;
  }
  result = kept.reduce(
    (moved, member, index) => transformObjects(moved, member.objectIds, motionTo(index, member)),
    result,
  );
  result = groupObjects(result, ids, {
    ...plainGroup(old.group.id, old.group.angleDeg),
    kind: 'wreath',
    factor,
    turnDeg,
  });
  return { design: result, selection: selectObjects(result, ids) };
}

/** Repeats the objects round the block's center, starting at the top, as one group. */
export function makeWreath(
  design: Design,
  catalog: Catalog,
  objectIds: ObjectIds,
  settings: Wreath,
  newId: NewId,
): Draft {
  const pieces = piecesOf(design, catalog, objectIds);
  const box = turnedBoxOf(design, pieces);
  // Each repeat is one member of the wreath's group, which is how the repeats are found again.
  const isOneUnit = unitsOf(design, pieces).length <= 1;
  const start: PlacedWreath = {
    settings: { count: 1, radiusIn: 0, factor: 1, turnDeg: 0 },
    group: plainGroup(newId()),
    members: [{ objectIds, ...box }],
    hub: boxCenter(blockBox(design)),
    startDeg: -90,
  };
  const gathered = isOneUnit ? design : groupObjects(design, objectIds, plainGroup(newId(), box.angleDeg));
  return arrangeMembers(gathered, start, settings, newId);
}

/** Gives a wreath other settings where it lies. Its repeats keep their fabrics, and added ones stay at its height in the stack. */
export function changeWreath(design: Design, wreath: PlacedWreath, settings: Wreath, newId: NewId): Draft {
  const oldIds = wreath.members.flatMap(member => member.objectIds);
  const changed = arrangeMembers(ungroupObjects(design, oldIds), wreath, settings, newId);
  const added = selectedIds(changed.selection).filter(id => !oldIds.includes(id));
  const top = placementsOf(design, oldIds).reduce((highest, each) => (each.z > highest.z ? each : highest));
  return { ...changed, design: stackInPlaceOf(changed.design, added, top) };
}
