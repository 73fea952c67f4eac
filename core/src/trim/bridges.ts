import { boxContainsPoint, growBox, type Box } from '../geometry/box';
import { BoxIndex } from '../geometry/boxIndex';
import { direction } from '../geometry/cubic';
import { distance, pointAlong, type Point } from '../geometry/point';
import { regionBounds, type Region, type Ring } from '../geometry/region';
import { vertexAt } from '../geometry/vertices';
import type { Work } from '../work';

const SAMPLE_SPACING_IN = 0.4;
const HALF_WIDTH_IN = 0.02;

interface Island {
  readonly box: Box;
  readonly shore: readonly Point[];
  /** An island that it has been joined to. Following these links leads to the same one from all that are joined. */
  link?: Island;
}

interface Gap {
  readonly between: readonly [Island, Island];
  readonly ends: readonly [Point, Point];
  readonly lengthIn: number;
}

function evenlySpaced(ring: Ring): Point[] {
  const points: Point[] = [];
  let nextIn = 0;
  ring.forEach((start, index) => {
    const end = vertexAt(ring, index + 1);
    const lengthIn = distance(start, end);
    for (; nextIn < lengthIn; nextIn += SAMPLE_SPACING_IN) points.push(pointAlong(start, end, nextIn / lengthIn));
    nextIn -= lengthIn;
  });
  return points;
}

function narrowestGap(one: Island, other: Island, withinIn: number): Gap | undefined {
  const facing = other.shore.filter(point => boxContainsPoint(one.box, point, withinIn));
  let gap: Gap | undefined;
  for (const from of one.shore) {
    if (!boxContainsPoint(other.box, from, gap?.lengthIn ?? withinIn)) continue;
    for (const to of facing) {
      const lengthIn = distance(from, to);
      if (lengthIn < (gap?.lengthIn ?? withinIn)) gap = { between: [one, other], ends: [from, to], lengthIn };
    }
  }
  return gap;
}

function groupOf(island: Island): Island {
  let last = island;
  while (last.link) last = last.link;
  if (last !== island) island.link = last;
  return last;
}

function stripAcross({ ends: [from, to] }: Gap): Ring {
  const { x, y } = direction(from, to);
  const beside = (end: Point, side: number): Point => ({ x: end.x + side * y, y: end.y - side * x });
  return [
    beside(from, HALF_WIDTH_IN),
    beside(to, HALF_WIDTH_IN),
    beside(to, -HALF_WIDTH_IN),
    beside(from, -HALF_WIDTH_IN),
  ];
}

/** The shortest set of thin strips that joins all the regions that lie within a distance of one another. */
export function* bridgesBetween(regions: readonly Region[], withinIn: number): Work<Region> {
  if (regions.length < 2) return [];
  const islands = new BoxIndex<Island>();
  const gaps: Gap[] = [];
  for (const region of regions) {
    const island = { box: regionBounds(region), shore: region.flatMap(evenlySpaced) };
    for (const other of islands.overlapping(growBox(island.box, withinIn))) {
      const gap = narrowestGap(island, other, withinIn);
      if (gap) gaps.push(gap);
    }
    islands.add(island);
    yield;
  }
  const bridges: Ring[] = [];
  for (const gap of gaps.sort((a, b) => a.lengthIn - b.lengthIn)) {
    const [one, other] = [groupOf(gap.between[0]), groupOf(gap.between[1])];
    if (one === other) continue;
    one.link = other;
    bridges.push(stripAcross(gap));
  }
  return bridges;
}
