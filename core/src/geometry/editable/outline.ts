import svgpath from 'svgpath';
import { sumOf } from '../../collections';
import { clamp } from '../../limits';
import { type Cubic, cubicLength, flattenCubic, pointOn, SampledCubic, splitCubic, straightCubic } from '../cubic';
import { applyMatrix, type Matrix } from '../matrix';
import { distance, distanceToSegment, type Point } from '../point';
import { type Region, regionArea } from '../region';

export type PointKind = 'smooth' | 'sharp';

/** A place on an outline that a finger can drag. */
export interface OutlinePoint {
  readonly at: Point;
  readonly kind: PointKind;
}

export interface Curve {
  readonly cubic: Cubic;
  /** Given if the curve starts at one of the outline's points. */
  readonly point?: PointKind;
}

export type Loop = readonly Curve[];

/**
 * A piece's exact curves: its outer loop, then its holes. Only a few curves start at a point, so that an outline with a
 * hundred tufts is as easy to handle as a square, and keeps its tufts.
 */
export type EditableOutline = readonly Loop[];

/** Places this near to each other differ only by rounding. */
const ROUNDING_IN = 0.001;
/** A new point this near to the start of a curve goes there, and does not split off a speck of a curve. */
const SAME_PLACE_IN = 0.01;

export const lengthOfCurves = (curves: Loop): number => sumOf(curves, ({ cubic }) => cubicLength(cubic));

export const isStraight = ([start, first, second, end]: Cubic): boolean =>
  Math.max(distanceToSegment(first, start, end), distanceToSegment(second, start, end)) < ROUNDING_IN;

export const pointsOn = (outline: EditableOutline): OutlinePoint[] =>
  outline.flatMap(loop => loop.flatMap(({ cubic, point }) => (point ? { at: cubic[0], kind: point } : [])));

export const flattenOutline = (outline: EditableOutline, tolerance: number): Region =>
  outline.map(loop => loop.flatMap(({ cubic }) => flattenCubic(cubic, tolerance)));

const reversed = (loop: Loop): Loop =>
  loop.map(({ cubic: [a, b, c, d] }): Curve => ({ cubic: [d, c, b, a] })).reverse();

/** Absolute M/L/C/Z, moved by a matrix, as an outline with no points yet. Its loops are wound as a region's rings are. */
export function parseOutline(pathData: string, matrix: Matrix): EditableOutline {
  const at = (x: number, y: number): Point => applyMatrix(matrix, { x, y });
  const loops: Curve[][] = [];
  let loop: Curve[] = [];
  svgpath(pathData).iterate((segment, _index, x, y) => {
    const start = at(x, y);
    const lineTo = (end: Point): void => {
      if (distance(start, end) > 0) loop.push({ cubic: straightCubic(start, end) });
    };
    if (segment[0] === 'M') loops.push((loop = []));
    if (segment[0] === 'L') lineTo(at(segment[1], segment[2]));
    if (segment[0] === 'Z') lineTo(loop[0]?.cubic[0] ?? start);
    if (segment[0] === 'C') {
      loop.push({ cubic: [start, at(segment[1], segment[2]), at(segment[3], segment[4]), at(segment[5], segment[6])] });
    }
  });
  const measured = loops
    .map(curves => ({ curves, area: regionArea(flattenOutline([curves], SAME_PLACE_IN)) }))
    .filter(({ area }) => area !== 0)
    .sort((a, b) => Math.abs(b.area) - Math.abs(a.area));
  const isBackward = sumOf(measured, ({ area }) => area) < 0;
  return measured.map(({ curves }) => (isBackward ? reversed(curves) : curves));
}

const text = ({ x, y }: Point): string => `${x.toFixed(6)} ${y.toFixed(6)}`;

/** The path command that draws a curve from its start. */
export const curveCommand = (cubic: Cubic): string =>
  isStraight(cubic) ? `L${text(cubic[3])}` : `C${text(cubic[1])} ${text(cubic[2])} ${text(cubic[3])}`;

export function outlinePathData(outline: EditableOutline): string {
  const command = ({ cubic }: Curve, index: number): string =>
    (index === 0 ? `M${text(cubic[0])}` : '') + curveCommand(cubic);
  return outline.map(loop => `${loop.map(command).join('')}Z`).join('');
}

interface Place {
  readonly loop: Loop;
  readonly curve: Curve;
  readonly t: number;
  readonly at: Point;
}

/** The place on an outline that is nearest to a target. */
export function nearestPlace(outline: EditableOutline, target: Point): Place {
  const places = outline.flatMap(loop => loop.map(curve => ({ loop, curve, t: 0, at: curve.cubic[0] })));
  const nearestOnCurve = ({ loop, curve }: Place): Place => {
    const t = clamp(new SampledCubic(curve.cubic).nearestParameter(target), { min: 0, max: 1 });
    return { loop, curve, t, at: pointOn(curve.cubic, t) };
  };
  return (
    places.find(({ at }) => distance(at, target) < ROUNDING_IN) ??
    places
      .map(nearestOnCurve)
      .reduce((best, next) => (distance(next.at, target) < distance(best.at, target) ? next : best))
  );
}

/** Puts a point on the outline, as near as can be to where it is wanted. The shape does not change. */
export function markPoint(outline: EditableOutline, { at: wanted, kind }: OutlinePoint): EditableOutline {
  const { loop, curve, t, at } = nearestPlace(outline, wanted);
  const following = loop[(loop.indexOf(curve) + 1) % loop.length] ?? curve;
  const startingThere = [curve, following].find(({ cubic }) => distance(cubic[0], at) < SAME_PLACE_IN);
  const [before, after] = splitCubic(curve.cubic, t);
  const marked = startingThere
    ? loop.map(each => (each === startingThere ? { ...each, point: kind } : each))
    : loop.flatMap(each =>
        each === curve
          ? [
              { ...curve, cubic: before },
              { cubic: after, point: kind },
            ]
          : each,
      );
  return outline.map(each => (each === loop ? marked : each));
}

/** The curves from one point up to the next. */
export interface Span {
  readonly from: OutlinePoint;
  readonly curves: Loop;
}

/** One for each of a loop's points, in order. */
export function spansOf(loop: Loop): Span[] {
  const first = loop.findIndex(curve => curve.point);
  const spans: { from: OutlinePoint; curves: Curve[] }[] = [];
  for (const curve of [...loop.slice(first), ...loop.slice(0, first)]) {
    if (curve.point) spans.push({ from: { at: curve.cubic[0], kind: curve.point }, curves: [] });
    spans.at(-1)?.curves.push(curve);
  }
  return spans;
}
