import { simplify, simplifyLine } from './clipping';
import { distance, type Point, pointAlong } from './point';
import type { Ring } from './region';
import { turnAt, vertexAt } from './vertices';

const SHARP_TURN = (75 * Math.PI) / 180;
const BLUNT_TURN = (28 * Math.PI) / 180;
/** Along a curve, a turn in radians times the side next to it stays under this many times the tremor. */
const CURVE_TREMORS = 10;
const ROUNDS = 4;

const shorterSide = (line: Ring, index: number): number =>
  Math.min(...[-1, 1].map(step => distance(vertexAt(line, index), vertexAt(line, index + step))));

/** A sharp turn, or a blunter one between straight sides, such as the eaves of a house. */
function isMeantCorner(line: Ring, index: number, tremor: number): boolean {
  const turn = Math.abs(turnAt(line, index));
  return turn > SHARP_TURN || (turn > BLUNT_TURN && turn * shorterSide(line, index) > CURVE_TREMORS * tremor);
}

/** Chaikin's corner cutting. It takes little from a long side next to a short one, so straight sides stay straight. */
const cutCorners = (line: Ring, kept: ReadonlySet<Point>): Ring =>
  line.flatMap((point, index) => {
    if (kept.has(point)) return [point];
    const most = shorterSide(line, index) / 2;
    return [vertexAt(line, index - 1), vertexAt(line, index + 1)].map(next =>
      pointAlong(point, next, Math.min(1 / 4, most / (distance(point, next) || 1))),
    );
  });

function roundOff(line: Ring, tremor: number, ends: readonly Point[]): Ring {
  const kept = new Set([...ends, ...line.filter((_, index) => isMeantCorner(line, index, tremor))]);
  let rounded = line;
  for (let round = 0; round < ROUNDS; round++) rounded = cutCorners(rounded, kept);
  return rounded;
}

/** Takes a finger's tremor out of a loop, and keeps the corners that were meant. */
export const smoothLoop = (points: Ring, tremor: number): Ring =>
  roundOff(simplify([points], tremor).flat(), tremor, []);

/** The same for an open line, whose ends stay where they are. */
export function smoothLine(points: readonly Point[], tremor: number): readonly Point[] {
  const line = simplifyLine(points, tremor);
  return roundOff(line, tremor, [...line.slice(0, 1), ...line.slice(-1)]);
}
