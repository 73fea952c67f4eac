import {
  applyMatrix,
  bearingDeg,
  boxCenter,
  boxesOverlap,
  distance,
  growBox,
  pivotMatrix,
  pointsOf,
  regionBounds,
  turnAt,
  vertexAt,
  type Box,
  type Point,
  type Region,
} from '@pressleaf/core';
import { TOLERANCE_IN, type Ink } from './ink';
import { mapPoints } from './truth';

const SHARP_TURN = 0.5;

/** Two vertices can round to the same printed point, which would hide the turn there. */
const withoutRepeats = (line: readonly Point[]) =>
  line.filter((point, index) => distance(point, vertexAt(line, index - 1)) > 0);

const cornersOf = (lines: Region, least: number) =>
  lines.map(withoutRepeats).flatMap(line => line.filter((_, index) => Math.abs(turnAt(line, index)) > least));

const mirror = ({ x, y }: Point) => ({ x: -x, y });

/**
 * The piece's mirror image where the ink shows it by its label, at any angle. Two of its points that any drawing of it
 * must have as vertices are laid on each pair of printed vertices that are as far apart, until the rest falls on ink.
 */
export function findTemplate({ outline, nodes }: { outline: Region; nodes: Point[] }, ink: Ink, label: Box) {
  const image = mapPoints(outline, mirror);
  const sharp = cornersOf(image, SHARP_TURN);
  // A piece that is trimmed all round has no corner, so every printed vertex has to be tried.
  const corners = sharp.length > 0 ? sharp : nodes.slice(0, 1).map(mirror);
  const [from, to] = corners
    .flatMap(corner => [...corners, ...nodes.map(mirror)].map(other => [corner, other] as const))
    .reduce((longest, pair) => (distance(...pair) > distance(...longest) ? pair : longest));
  const { left, top, right, bottom } = regionBounds(image);
  const isNear = (point: Point) => distance(point, boxCenter(label)) < Math.hypot(right - left, bottom - top) + 1;
  const ends = ink.lines.flatMap(line => [...line.slice(0, 1), ...line.slice(-1)]);
  const vertices = pointsOf(ink.lines).filter(isNear);

  const misfit = (start: Point, end: Point) => Math.abs(distance(start, end) - distance(from, to));
  const pairs = (sharp.length > 0 ? [...ends, ...cornersOf(ink.lines, SHARP_TURN / 2)] : vertices)
    .filter(isNear)
    .flatMap(start => vertices.filter(end => misfit(start, end) < TOLERANCE_IN).map(end => [start, end] as const));

  pairs.sort((a, b) => misfit(...a) - misfit(...b));
  // A thin piece can slide along its own ink, so a close fit is looked for first.
  const tries = [TOLERANCE_IN / 2, TOLERANCE_IN].flatMap(withinIn => pairs.map(pair => [...pair, withinIn] as const));
  for (const [start, end, withinIn] of tries) {
    const turn = pivotMatrix(start, bearingDeg(start, end) - bearingDeg(from, to));
    const lay = ({ x, y }: Point) => applyMatrix(turn, { x: x - from.x + start.x, y: y - from.y + start.y });
    if (!image.every(ring => ring.every(point => ink.passesThrough(lay(point), withinIn)))) continue;
    const template = mapPoints(image, lay);
    if (boxesOverlap(label, growBox(regionBounds(template), 0.2))) return template;
  }
  throw new Error(`No true mirror image of the piece at ${JSON.stringify(regionBounds(outline))}`);
}
