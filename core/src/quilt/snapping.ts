import type { Box } from '../geometry/box';
import type { Point } from '../geometry/point';

const RIGHT_ANGLE_PULL_DEG = 5;

/** The edges and centers that a dragged box is drawn to. */
interface SnapLines {
  readonly xs: readonly number[];
  readonly ys: readonly number[];
}

export interface Snap {
  readonly shift: Point;
  readonly guideX: number | null;
  readonly guideY: number | null;
}

const xsOf = ({ left, right }: Box): number[] => [(left + right) / 2, left, right];
const ysOf = ({ top, bottom }: Box): number[] => [(top + bottom) / 2, top, bottom];

export const snapLinesOf = (boxes: readonly Box[]): SnapLines => ({ xs: boxes.flatMap(xsOf), ys: boxes.flatMap(ysOf) });

function snapAxis(
  own: readonly number[],
  shift: number,
  tiers: readonly (readonly number[])[],
  reach: number,
): { shift: number; guide: number | null } {
  for (const lines of tiers) {
    let pull = reach;
    let guide: number | null = null;
    for (const mark of own) {
      for (const line of lines) {
        const gap = line - mark - shift;
        if (Math.abs(gap) < Math.abs(pull) - 1e-9) [pull, guide] = [gap, line];
      }
    }
    if (guide !== null) return { shift: shift + pull, guide };
  }
  return { shift, guide: null };
}

/** Pulls a shifted box onto the nearest line within reach. An earlier tier wins over a later one. */
export function snapShift(box: Box, shift: Point, tiers: readonly SnapLines[], reachIn: number): Snap {
  const across = snapAxis(
    xsOf(box),
    shift.x,
    tiers.map(tier => tier.xs),
    reachIn,
  );
  const down = snapAxis(
    ysOf(box),
    shift.y,
    tiers.map(tier => tier.ys),
    reachIn,
  );
  return { shift: { x: across.shift, y: down.shift }, guideX: across.guide, guideY: down.guide };
}

export function snapAngle(degrees: number): number {
  const rightAngle = Math.round(degrees / 90) * 90;
  return Math.abs(degrees - rightAngle) <= RIGHT_ANGLE_PULL_DEG ? rightAngle : degrees;
}
