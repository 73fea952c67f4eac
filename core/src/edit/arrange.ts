import { sumOf } from '../collections';
import type { Box } from '../geometry/box';
import type { Catalog } from '../quilt/catalog';
import { blockBox } from '../quilt/frame';
import { unitIdOf } from '../quilt/groups';
import { boundsOf, unitsOf } from '../quilt/objects';
import type { Design } from '../schema/design';
import { changeObjects } from './placements';
import { piecesOf, type ObjectIds } from './selection';
import { placementAfter, type Axis } from './transform';

export type Edge = 'start' | 'center' | 'end';

type Span = Readonly<Record<Edge, number>>;

function spanOf(box: Box, axis: Axis): Span {
  const [start, end] = axis === 'x' ? [box.left, box.right] : [box.top, box.bottom];
  return { start, center: (start + end) / 2, end };
}

const unitSpans = (design: Design, catalog: Catalog, objectIds: ObjectIds, axis: Axis): (Span & { id: string })[] =>
  unitsOf(design, piecesOf(design, catalog, objectIds)).map(unit => ({
    id: unit.id,
    ...spanOf(boundsOf(unit.pieces), axis),
  }));

const shiftUnits = (design: Design, objectIds: ObjectIds, axis: Axis, shifts: Map<string, number>): Design =>
  changeObjects(design, objectIds, placement =>
    placementAfter(placement, { shift: { x: 0, y: 0, [axis]: shifts.get(unitIdOf(design, placement)) ?? 0 } }),
  );

/** Lines several objects up with each other, or a single one with the block. */
export function alignObjects(design: Design, catalog: Catalog, objectIds: ObjectIds, axis: Axis, edge: Edge): Design {
  const spans = unitSpans(design, catalog, objectIds, axis);
  const reference = spans.length > 1 ? boundsOf(piecesOf(design, catalog, objectIds)) : blockBox(design);
  const line = spanOf(reference, axis)[edge];
  return shiftUnits(design, objectIds, axis, new Map(spans.map(span => [span.id, line - span[edge]])));
}

/** Evens out the gaps between objects, leaving the first and the last where they are. */
export function distributeObjects(design: Design, catalog: Catalog, objectIds: ObjectIds, axis: Axis): Design {
  const spans = unitSpans(design, catalog, objectIds, axis).sort((a, b) => a.center - b.center);
  const first = spans[0];
  const last = spans[spans.length - 1];
  if (!first || !last || spans.length < 3) return design;
  const filled = sumOf(spans, span => span.end - span.start);
  const gap = (last.end - first.start - filled) / (spans.length - 1);
  const shifts = new Map<string, number>();
  let next = first.start;
  for (const span of spans) {
    shifts.set(span.id, next - span.start);
    next += span.end - span.start + gap;
  }
  return shiftUnits(design, objectIds, axis, shifts);
}
