import { boxArea, sumOf, type Box, type Matrix, type Point } from '@pressleaf/core';
import type { Room } from './room';
import type { Silhouette } from './silhouette';

/** A later pose has to end this much higher to be chosen over an earlier one. */
const WORTH_TURNING_IN = 0.05;

/** One way to lay a shape down. */
export interface Pose {
  readonly matrix: Matrix;
  /** Of the shape as the matrix leaves it. */
  readonly silhouette: Silhouette;
}

export interface Nestable<Kind extends Pose = Pose> {
  /** In order of preference. */
  readonly poses: readonly Kind[];
}

/** Where an item goes: its pose, and the top-left corner of that pose's box. */
export interface Berth<Item extends Nestable = Nestable> {
  readonly item: Item;
  readonly pose: Item['poses'][number];
  readonly corner: Point;
}

export const boxOfBerth = ({ pose: { silhouette }, corner: { x, y } }: Berth): Box => ({
  left: x,
  top: y,
  right: x + silhouette.widthIn,
  bottom: y + silhouette.heightIn,
});

/** Takes the posed shape to its berth. */
export function shiftTo({ pose, corner }: Berth): Matrix {
  const { left, top } = pose.silhouette.box;
  return [1, 0, 0, 1, corner.x - left, corner.y - top];
}

/** The berth that reaches least far down. */
export function highestBerth<Item extends Nestable>(item: Item, room: Room, within: Box): Berth<Item> | undefined {
  const limit = { left: within.left, top: within.top, right: within.right, bottom: within.bottom };
  let best: Berth<Item> | undefined;
  for (const pose of item.poses) {
    const corner = room.findCorner(pose.silhouette, limit);
    if (!corner) continue;
    best = { item, pose, corner };
    limit.bottom = corner.y + pose.silhouette.heightIn - WORTH_TURNING_IN;
  }
  return best;
}

/** Takes room for each item in turn, passing over those that do not fit. */
export function nest<Item extends Nestable>(
  items: readonly Item[],
  room: Room,
  within: Box = room.box,
): { berths: Berth<Item>[]; leftOver: Item[] } {
  const berths: Berth<Item>[] = [];
  const leftOver: Item[] = [];
  for (const item of items) {
    const berth = highestBerth(item, room, within);
    if (berth) {
      room.take(berth.pose.silhouette, berth.corner);
      berths.push(berth);
    } else {
      leftOver.push(item);
    }
  }
  return { berths, leftOver };
}

/** Whether `nest` would leave none over. Their area, and then each alone, rule out most rooms far more quickly. */
export const allFit = (items: readonly Nestable[], room: Room, within: Box = room.box): boolean =>
  sumOf(items, item => item.poses[0]?.silhouette.area ?? 0) <= Math.min(room.area, boxArea(within)) &&
  items.every(({ poses }) => poses.some(pose => room.findCorner(pose.silhouette, within))) &&
  nest(items, room.copy(), within).leftOver.length === 0;

const bulkOf = ({ poses }: Nestable): number => Math.min(...poses.map(pose => boxArea(pose.silhouette.box)));

/** The order that nests best. */
export const largestFirst = <Item extends Nestable>(items: readonly Item[]): Item[] =>
  items
    .map(item => ({ item, bulk: bulkOf(item) }))
    .sort((a, b) => b.bulk - a.bulk)
    .map(({ item }) => item);
