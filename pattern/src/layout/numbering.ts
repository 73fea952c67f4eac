import {
  type Box,
  boxContainsPoint,
  BoxIndex,
  boxOfPoints,
  clamp,
  growBox,
  type Point,
  type Polyline,
  polylineTouchesBox,
} from '@pressleaf/core';
import { boxAround } from '../geometry/moves';
import type { Spot } from '../geometry/spot';
import type { StackedPiece } from '../pieces/stack';
import type { Drawing, Label, Stroke } from './drawing';
import { labelBeside, labelInside, type BoxTest } from './labels';

const POINTS_PER_CHUNK = 12;
const DOT_ROOM_IN = 0.06;
const SHORTEST_LEADER_IN = 0.1;
const SAME_PLACE_IN = 0.25;

export type Numbered = Pick<StackedPiece, 'label' | 'showing'>;

export interface Search {
  readonly reachIn: number;
  /** What to keep clear of. Avoiding lines also avoids leaders, and avoiding leaders also avoids numbers. */
  readonly avoid: 'lines' | 'leaders' | 'numbers';
}

/** Where pieces are crowded, a number goes further off, then over the lines, and at last wherever no other number is. */
const SEARCHES: readonly Search[] = [
  { reachIn: 0.9, avoid: 'lines' },
  { reachIn: 1.8, avoid: 'lines' },
  { reachIn: 4, avoid: 'leaders' },
  { reachIn: 16, avoid: 'numbers' },
];

interface Chunk {
  readonly box: Box;
  readonly points: Polyline;
}

const chunkOf = (points: Polyline): Chunk => ({ points, box: growBox(boxOfPoints(points), 0.001) });

function chunksAlong(line: Polyline): Chunk[] {
  const chunks: Chunk[] = [];
  for (let start = 0; start < line.length - 1; start += POINTS_PER_CHUNK) {
    chunks.push(chunkOf(line.slice(start, start + POINTS_PER_CHUNK + 1)));
  }
  return chunks;
}

const leaderTo = (box: Box, from: Point): Polyline => [
  from,
  { x: clamp(from.x, { min: box.left, max: box.right }), y: clamp(from.y, { min: box.top, max: box.bottom }) },
];

const crosses = (index: BoxIndex<Chunk>, box: Box): boolean =>
  index.some(box, chunk => polylineTouchesBox(chunk.points, box));

/** Keeps track of the room that is left for numbers. */
class NumberPlacer implements Drawing {
  readonly labels: Label[] = [];
  readonly strokes: Stroke[] = [];
  private readonly lines: BoxIndex<Chunk>;
  private readonly leaders = new BoxIndex<Chunk>();
  private readonly dots = new BoxIndex<{ box: Box }>();
  private readonly taken = new BoxIndex<Label>();
  private readonly failed = new Set<string>();

  constructor(
    lines: readonly Polyline[],
    private readonly isAllowed: BoxTest,
  ) {
    this.lines = new BoxIndex(lines.flatMap(chunksAlong));
  }

  placeInside(text: string, spot: Spot): boolean {
    const label = labelInside({ text }, spot, box => this.isBlank(box));
    if (label) this.add(label);
    return label !== undefined;
  }

  reserveDot({ point }: Spot): void {
    this.dots.add({ box: boxAround(point, DOT_ROOM_IN, DOT_ROOM_IN) });
  }

  /** Beside the piece, with a line to it. */
  callOut(text: string, { point, clearanceIn }: Spot, { reachIn, avoid }: Search): boolean {
    // A search that failed would fail again from the same place, and a heap of tiny pieces asks thousands of times.
    const attempt = [
      reachIn,
      text.length,
      Math.round(point.x / SAME_PLACE_IN),
      Math.round(point.y / SAME_PLACE_IN),
    ].join();
    if (this.failed.has(attempt)) return false;
    const min = Math.min(clearanceIn, SHORTEST_LEADER_IN) + SHORTEST_LEADER_IN;
    const label = labelBeside({ text }, point, { min, max: reachIn }, box => {
      if (avoid === 'numbers') return !this.taken.some(box) && this.isAllowed(box);
      return (avoid === 'lines' ? this.isBlank(box) : this.isUnlabeled(box)) && this.canReach(box, point);
    });
    if (!label) {
      this.failed.add(attempt);
      return false;
    }
    const points = leaderTo(label.box, point);
    this.add(label);
    this.leaders.add(chunkOf(points));
    this.strokes.push({ kind: 'leader', points }, { kind: 'dot', points: [point, { ...point, x: point.x + 0.002 }] });
    return true;
  }

  private add(label: Label): void {
    this.labels.push(label);
    this.taken.add(label);
  }

  private isUnlabeled(box: Box): boolean {
    // Two numbers side by side must not read as one.
    const spaced = { ...box, left: box.left - DOT_ROOM_IN, right: box.right + DOT_ROOM_IN };
    return !this.taken.some(spaced) && !this.dots.some(box) && !crosses(this.leaders, box) && this.isAllowed(box);
  }

  private isBlank(box: Box): boolean {
    return this.isUnlabeled(box) && !crosses(this.lines, box);
  }

  private canReach(box: Box, from: Point): boolean {
    const leader = chunkOf(leaderTo(box, from));
    return !this.taken.some(
      leader.box,
      label => polylineTouchesBox(leader.points, label.box) && !boxContainsPoint(label.box, from),
    );
  }
}

/** Numbers each piece in the part of it that shows, clear of the given lines and of the other numbers. */
export function numberPieces(
  pieces: readonly Numbered[],
  lines: readonly Polyline[],
  isAllowed: BoxTest,
  searches = SEARCHES,
): Drawing {
  const placer = new NumberPlacer(lines, isAllowed);
  const cramped: [string, Spot][] = [];
  for (const { label, showing } of pieces) if (!placer.placeInside(label, showing)) cramped.push([label, showing]);
  for (const [, spot] of cramped) placer.reserveDot(spot);
  for (const [text, spot] of cramped) searches.some(search => placer.callOut(text, spot, search));
  return placer;
}
