import { boxArea, sumOf, type Box, type Matrix, type Point } from '@pressleaf/core';
import type { FreeSpace } from './freeSpace';
import type { Silhouette } from './silhouette';

/** A less preferred orientation is chosen only if it saves at least this much height. */
const WORTH_TURNING_IN = 0.05;

/** One way to lay a shape down. */
export interface Orientation {
  readonly matrix: Matrix;
  /** Of the shape as the matrix leaves it. */
  readonly silhouette: Silhouette;
}

export interface Nestable<Kind extends Orientation = Orientation> {
  /** In order of preference. */
  readonly orientations: readonly Kind[];
}

/** Where an item goes: its orientation, and the top-left corner of that orientation's box. */
export interface Position<Item extends Nestable = Nestable> {
  readonly item: Item;
  readonly orientation: Item['orientations'][number];
  readonly corner: Point;
}

export const boxOfPosition = ({ orientation: { silhouette }, corner: { x, y } }: Position): Box => ({
  left: x,
  top: y,
  right: x + silhouette.widthIn,
  bottom: y + silhouette.heightIn,
});

/** Takes the turned shape to its position. */
export function shiftTo({ orientation, corner }: Position): Matrix {
  const { left, top } = orientation.silhouette.box;
  return [1, 0, 0, 1, corner.x - left, corner.y - top];
}

/** The position that reaches least far down. */
export function highestPosition<Item extends Nestable>(
  item: Item,
  room: FreeSpace,
  within: Box,
): Position<Item> | undefined {
  const limit = { left: within.left, top: within.top, right: within.right, bottom: within.bottom };
  let best: Position<Item> | undefined;
  for (const orientation of item.orientations) {
    const corner = room.findCorner(orientation.silhouette, limit);
    if (!corner) continue;
    best = { item, orientation, corner };
    limit.bottom = corner.y + orientation.silhouette.heightIn - WORTH_TURNING_IN;
  }
  return best;
}

/** Takes room for each item in turn, passing over those that do not fit. */
export function nest<Item extends Nestable>(
  items: readonly Item[],
  room: FreeSpace,
  within: Box = room.box,
): { positions: Position<Item>[]; leftOver: Item[] } {
  const positions: Position<Item>[] = [];
  const leftOver: Item[] = [];
  for (const item of items) {
    const position = highestPosition(item, room, within);
    if (position) {
      room.take(position.orientation.silhouette, position.corner);
      positions.push(position);
    } else {
      leftOver.push(item);
    }
  }
  return { positions, leftOver };
}

export const areaOfAll = (items: readonly Nestable[]): number =>
  sumOf(items, item => item.orientations[0]?.silhouette.area ?? 0);

/** Whether `nest` would leave none over. It first checks their total area and each item alone, which is far quicker. */
export const allFit = (items: readonly Nestable[], room: FreeSpace, within: Box = room.box): boolean =>
  areaOfAll(items) <= Math.min(room.area, boxArea(within)) &&
  items.every(({ orientations }) =>
    orientations.some(orientation => room.findCorner(orientation.silhouette, within)),
  ) &&
  nest(items, room.copy(), within).leftOver.length === 0;

const leastBoxArea = ({ orientations }: Nestable): number =>
  Math.min(...orientations.map(orientation => boxArea(orientation.silhouette.box)));

/** The order that nests best. */
export const largestFirst = <Item extends Nestable>(items: readonly Item[]): Item[] =>
  items
    .map(item => ({ item, area: leastBoxArea(item) }))
    .sort((a, b) => b.area - a.area)
    .map(({ item }) => item);
