import { along, type Cubic, cubicLength, direction, pointOn } from '../cubic';
import { distance, type Point } from '../point';
import { FEWEST_POINTS, withEnoughPoints } from './firstPoints';
import {
  type Curve,
  type EditableOutline,
  lengthOfCurves,
  type Loop,
  markPoint,
  nearestPlace,
  type OutlinePoint,
  type PointKind,
  pointsOn,
  type Span,
  spansOf,
} from './outline';

/** The span that leads to a point, the one that leaves it, and the one after that. */
type Around = Readonly<Record<'before' | 'own' | 'after', Span>>;

const isAt = (point: OutlinePoint, at: Point): boolean => distance(point.at, at) === 0;

/** Replaces the curves between a point's two neighbors. The rest of the outline stays exactly as it is. */
function redrawAround(outline: EditableOutline, at: Point, redraw: (around: Around) => Loop): EditableOutline {
  return outline.map(loop => {
    const spans = spansOf(loop);
    const index = spans.findIndex(({ from }) => isAt(from, at));
    const [before, own, ...rest] = [...spans.slice(index - 1), ...spans.slice(0, index - 1)];
    const [after] = rest;
    if (index < 0 || !before || !own || !after) return loop;
    return [...redraw({ before, own, after }), ...rest.flatMap(({ curves }) => curves)];
  });
}

/**
 * How steeply a pull fades at the start and the end of a span, by the kinds of those two points. It is level at a smooth
 * point, which so stays smooth, and even between sharp ones, so that a straight side stays straight.
 */
const FADE_SLOPES = {
  sharp: { sharp: [1, 1], smooth: [2, 0] },
  smooth: { sharp: [0, 2], smooth: [0, 0] },
} as const;

/** Moves one end of a span. Its curves follow less and less toward the other end, and keep their detail. */
function pull({ from, curves }: Span, to: OutlinePoint, movedEnd: 'start' | 'end', shift: Point): Loop {
  const [first, last] = FADE_SLOPES[from.kind][to.kind];
  // The cubic that rises from 0 to 1 with those slopes.
  const [squared, cubed] = [3 - 2 * first - last, first + last - 2];
  const total = lengthOfCurves(curves);
  const moved = (point: Point, reach: number, beyond = 0): Point => {
    const t = reach / total;
    const risen =
      t * (first + t * (squared + t * cubed)) + ((first + t * (2 * squared + 3 * t * cubed)) * beyond) / total;
    return along(point, shift, movedEnd === 'end' ? risen : 1 - risen);
  };
  let end = 0;
  return curves.map(({ cubic, point }) => {
    const { 0: a, 1: b, 2: c, 3: d } = cubic;
    const start = end;
    end += cubicLength(cubic);
    return {
      point,
      cubic: [moved(a, start), moved(b, start, distance(a, b)), moved(c, end, -distance(c, d)), moved(d, end)],
    };
  });
}

export function movePoint(outline: EditableOutline, at: Point, to: Point): EditableOutline {
  const shift = { x: to.x - at.x, y: to.y - at.y };
  return redrawAround(outline, at, ({ before, own, after }) => [
    ...pull(before, own.from, 'end', shift),
    ...pull(own, after.from, 'start', shift),
  ]);
}

/** A point, and the way that the outline runs through it if it is smooth. */
interface Heading extends OutlinePoint {
  readonly way: Point;
}

const headingOf = ({ from, curves: [first] }: Span): Heading => ({
  ...from,
  way: direction(from.at, first ? pointOn(first.cubic, 0.001) : from.at),
});

/** One plain curve, which is a straight line if both points are sharp. */
function plainCurve(from: Heading, to: Heading): Curve {
  const handle = distance(from.at, to.at) / 3;
  const wayAt = ({ kind, way }: Heading): Point => (kind === 'smooth' ? way : direction(from.at, to.at));
  const cubic: Cubic = [from.at, along(from.at, wayAt(from), handle), along(to.at, wayAt(to), -handle), to.at];
  return { point: from.kind, cubic };
}

/** Rounds the outline through a point, or makes a corner of it. */
export const setPointKind = (outline: EditableOutline, at: Point, kind: PointKind): EditableOutline =>
  redrawAround(outline, at, ({ before, after }) => {
    const changed = { at, kind, way: direction(before.from.at, after.from.at) };
    return [plainCurve(headingOf(before), changed), plainCurve(changed, headingOf(after))];
  });

export const canRemovePoint = (outline: EditableOutline, at: Point): boolean =>
  outline
    .map(loop => pointsOn([loop]))
    .some(points => points.length > FEWEST_POINTS && points.some(each => isAt(each, at)));

/** The outline then runs directly between the point's neighbors. */
export const removePoint = (outline: EditableOutline, at: Point): EditableOutline =>
  redrawAround(outline, at, ({ before, after }) => [plainCurve(headingOf(before), headingOf(after))]);

/** Adds a smooth point where the outline is nearest to a place. A hole that had no points gets some more with it. */
export function addPoint(outline: EditableOutline, near: Point, fingerIn: number): EditableOutline {
  const { loop, at } = nearestPlace(outline, near);
  return markPoint(
    outline.map(each => (each === loop ? withEnoughPoints(loop, fingerIn) : each)),
    { at, kind: 'smooth' },
  );
}
