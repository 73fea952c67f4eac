import { boxRing } from '../geometry/box';
import { intersect, islands, unite } from '../geometry/clipping';
import { outlinesOf } from '../geometry/cuttable';
import { distance, type Point } from '../geometry/point';
import { type Region, type Ring, withoutStrayLoops } from '../geometry/region';
import { smoothLine, smoothLoop } from '../geometry/tremor';
import { vertexAt } from '../geometry/vertices';
import { cuttingBox, type Framed } from '../quilt/frame';

type Line = readonly Point[];

/** A finger's line on the quilt. Both of its allowances depend on the zoom. */
export interface Stroke {
  readonly points: Line;
  /** How much of the line is tremor. With 0, the points are corners with straight sides between them. */
  readonly tremorIn: number;
  /** How far an end may fall short of an edge that it was meant to reach. */
  readonly reachIn?: number;
}

export interface DrawnStroke extends Stroke {
  /** Where the upright line lies in which the stroke is mirrored, if it is. */
  readonly mirrorX?: number;
}

/** The mirror image, from its last point to its first. So it carries on from the line's end, and a ring keeps its winding. */
export const mirrorImage = (line: Line, mirrorX: number): Point[] =>
  line.map(({ x, y }) => ({ x: 2 * mirrorX - x, y })).reverse();

const endsOf = (line: Line): [Point, Point] => [vertexAt(line, 0), vertexAt(line, -1)];

const openLine = ({ points, tremorIn }: Stroke): Line => (tremorIn > 0 ? smoothLine(points, tremorIn) : points);

type Reached = 'left' | 'right' | 'bottom' | 'mirror' | undefined;

function reachedBy({ x, y }: Point, frame: Framed, { reachIn = 0, mirrorX = Infinity }: DrawnStroke): Reached {
  if (x <= reachIn) return 'left';
  if (x >= frame.blockWidthIn - reachIn) return 'right';
  if (y >= frame.blockHeightIn - reachIn) return 'bottom';
  return Math.abs(x - mirrorX) <= reachIn ? 'mirror' : undefined;
}

/** Land runs from one side of the block to the other side, to the bottom, or to the mirror line. */
export function isLand(frame: Framed, stroke: DrawnStroke): boolean {
  if (stroke.points.length < 2) return false;
  const ends = endsOf(stroke.points);
  const [from, to] = ends.map(end => reachedBy(end, frame, stroke));
  const isOpen = distance(...ends) > 3 * (stroke.reachIn ?? 0);
  return isOpen && !!from && !!to && from !== to && [from, to].some(edge => edge === 'left' || edge === 'right');
}

/** From the line down into the block's seam. */
function landRing(frame: Framed, stroke: DrawnStroke): Ring {
  const seam = cuttingBox(frame, true);
  const downFrom = (end: Point): Point[] => {
    const edge = reachedBy(end, frame, stroke) ?? 'bottom';
    const x = { left: seam.left, right: seam.right, bottom: end.x, mirror: stroke.mirrorX ?? end.x }[edge];
    return [
      { x, y: end.y },
      { x, y: Math.max(end.y, seam.bottom) },
    ];
  };
  const [start, end] = endsOf(stroke.points);
  return [...downFrom(start).reverse(), ...openLine(stroke), ...downFrom(end)];
}

/** A freehand stroke is half of a shape if its ends are nearer to the mirror line than they are to each other. */
function halfRing(stroke: DrawnStroke): Ring | undefined {
  const { points, tremorIn, mirrorX, reachIn = 0 } = stroke;
  if (mirrorX === undefined || tremorIn === 0) return undefined;
  const [start, end] = endsOf(points);
  const gapTo = ({ x }: Point): number => Math.abs(x - mirrorX);
  if (gapTo(start) + gapTo(end) > distance(start, end)) return undefined;
  const toMirror = (tip: Point): Point[] => [...(gapTo(tip) > reachIn ? [tip] : []), { x: mirrorX, y: tip.y }];
  const half = [...toMirror(start).reverse(), ...openLine(stroke).slice(1, -1), ...toMirror(end)];
  return [...half, ...mirrorImage(half, mirrorX)];
}

const closedRing = ({ points, tremorIn }: Stroke): Ring => (tremorIn > 0 ? smoothLoop(points, tremorIn) : points);

/** The separate areas that a stroke fills. Unless it is land or half of a shape, its end is joined to its start. */
export function areasOfStroke(frame: Framed, stroke: DrawnStroke): Region[] {
  if (stroke.points.length < 2) return [];
  const { mirrorX } = stroke;
  const land = isLand(frame, stroke);
  const drawn = unite([land ? landRing(frame, stroke) : (halfRing(stroke) ?? closedRing(stroke))]);
  const whole =
    mirrorX === undefined
      ? drawn
      : unite(
          drawn,
          drawn.map(ring => mirrorImage(ring, mirrorX)),
        );
  return withoutStrayLoops(islands(outlinesOf(land ? intersect(whole, [boxRing(cuttingBox(frame, true))]) : whole)));
}
