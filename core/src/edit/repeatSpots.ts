import { boxCenter, boxHeight, boxOfPoints, boxRing, boxWidth, growBox, type Box } from '../geometry/box';
import { chainMatrices, pivotMatrix } from '../geometry/matrix';
import { distance, pointAlong, type Point } from '../geometry/point';
import { vertexAt } from '../geometry/vertices';
import { clamp, LimitError, LIMITS } from '../limits';
import { blockBox, borderRings, type BorderRing } from '../quilt/frame';
import { boundsOf } from '../quilt/objects';
import type { PlacedPiece } from '../quilt/placedPieces';
import type { Design } from '../schema/design';
import { BLOCK_FILL } from './addMotif';
import { factorRange, type Axis } from './transform';

/** How to repeat a selection. Whatever is left out is chosen so that the repeats fit. */
export interface Repeat {
  readonly layout: 'row' | 'corners' | 'border';
  /** In a row, or along the top of a border. */
  readonly count?: number;
  /** Resizes each repeat. */
  readonly factor?: number;
  /** Which way a row runs. */
  readonly axis?: Axis;
  /** From one center to the next in a row, or from the block's edges to a repeat in its corner. */
  readonly spacingIn?: number;
  readonly facing?: 'mirrored' | 'turned' | 'upright';
  /** The border to run along, or whose corners to use. Null means the block's corners. */
  readonly borderId?: string | null;
}

export interface Spot {
  readonly center: Point;
  readonly degrees?: number;
  readonly flips?: readonly Axis[];
}

export interface RepeatPlan {
  /** With every choice that the layout uses filled in. */
  readonly repeat: Repeat & { readonly factor: number };
  readonly spots: readonly Spot[];
}

/** Of a border's width. The rest stays clear of the seams and the binding. */
const BORDER_FILL = 0.8;
/** Of the step from one repeat on a border to the next, so that they do not touch. */
const STEP_FILL = 0.95;
// These two are shares of the block's shorter side.
const CORNER_SIZE = 0.35;
const CORNER_MARGIN = 0.04;
/** Anything longer for its height, such as a vine, runs along a border's sides and leaves the corners free. */
const LONGEST_IN_CORNER = 1.5;
const FEWEST_IN_ROW = 3;

/** A whole percentage that is no larger than fits, unless the pieces cannot be made that small. */
function wholeFactor(pieces: readonly PlacedPiece[], fitting: number): number {
  const { min, max } = factorRange(pieces.map(piece => piece.placement));
  return Math.max(Math.floor(100 * Math.min(fitting, max)), Math.ceil(100 * min)) / 100;
}

/** The row is centered on the block, and passes through where the selection is. */
function planRow(design: Design, pieces: readonly PlacedPiece[], wanted: Repeat): RepeatPlan {
  const { axis = 'x' } = wanted;
  const [bounds, lengthOf] = [boundsOf(pieces), axis === 'x' ? boxWidth : boxHeight];
  const roomIn = lengthOf(blockBox(design));
  const fitting = (BLOCK_FILL * roomIn) / lengthOf(bounds);
  const { count = clamp(Math.floor(fitting), { ...LIMITS.repeats, min: FEWEST_IN_ROW }) } = wanted;
  const { spacingIn = roomIn / count, factor = wholeFactor(pieces, Math.min(1, fitting / count)) } = wanted;
  const spots = Array.from({ length: count }, (_, index) => ({
    center: { ...boxCenter(bounds), [axis]: roomIn / 2 + (index - (count - 1) / 2) * spacingIn },
  }));
  return { repeat: { ...wanted, axis, count, spacingIn, factor }, spots };
}

const middleOf = ({ inner, border }: BorderRing): Box => growBox(inner, border.widthIn / 2);

/** The selection goes as it is to the corner that it is nearest, and the other three follow from that one. */
function planCorners(design: Design, pieces: readonly PlacedPiece[], wanted: Repeat): RepeatPlan {
  const [bounds, block] = [boundsOf(pieces), blockBox(design)];
  const shorterIn = Math.min(design.blockWidthIn, design.blockHeightIn);
  const longerSideIn = Math.max(boxWidth(bounds), boxHeight(bounds));
  const { facing = 'mirrored', borderId = null, spacingIn = Math.ceil(4 * CORNER_MARGIN * shorterIn) / 4 } = wanted;
  const ring = borderRings(design).find(({ border }) => border.id === borderId);
  const roomIn = ring ? BORDER_FILL * ring.border.widthIn : Math.min(longerSideIn, CORNER_SIZE * shorterIn);
  const { factor = wholeFactor(pieces, roomIn / longerSideIn) } = wanted;

  const corners = boxRing(ring ? middleOf(ring) : block);
  const distances = corners.map(corner => Math.round(100 * distance(corner, boxCenter(bounds))));
  const home = distances.indexOf(Math.min(...distances));
  const spots = corners.map((_, turns): Spot => {
    const corner = vertexAt(corners, home + turns);
    const degrees = facing === 'turned' ? 90 * turns : 0;
    const size = boxOfPoints(boxRing(bounds), pivotMatrix(corner, degrees, factor));
    const inward = (axis: Axis, sideIn: number): number =>
      corner[axis] + (ring ? 0 : (corner[axis] > 0 ? -1 : 1) * (spacingIn + sideIn / 2));
    const across = (['x', 'y'] as const).filter(axis => corner[axis] !== vertexAt(corners, home)[axis]);
    const center = { x: inward('x', boxWidth(size)), y: inward('y', boxHeight(size)) };
    return { center, degrees, flips: facing === 'mirrored' ? across : [] };
  });
  return { repeat: { ...wanted, facing, borderId, factor, spacingIn: ring ? undefined : spacingIn }, spots };
}

/** The side of the square, about their own center, that pieces need once they are turned to face a corner. */
function diagonalSizeOf(pieces: readonly PlacedPiece[]): number {
  const center = boxCenter(boundsOf(pieces));
  const turn = pivotMatrix(center, -45);
  return pieces.reduce((sideIn, { shape, matrix }) => {
    const { left, top, right, bottom } = boxOfPoints(shape.hull, chainMatrices(matrix, turn));
    return Math.max(sideIn, 2 * Math.max(center.x - left, right - center.x, center.y - top, bottom - center.y));
  }, 0);
}

/** Clockwise from the top left. The sides take as many repeats as keeps their spacing nearest to the top's. */
function planBorder(design: Design, pieces: readonly PlacedPiece[], wanted: Repeat): RepeatPlan {
  const widestFirst = borderRings(design).sort((a, b) => b.border.widthIn - a.border.widthIn);
  const ring = widestFirst.find(({ border }) => border.id === wanted.borderId) ?? widestFirst[0];
  if (!ring) throw new LimitError('This quilt has no border yet. Add one with Borders first.');
  const { facing = 'turned' } = wanted;
  const isTurned = facing === 'turned';
  const bounds = boundsOf(pieces);
  const longerSideIn = Math.max(boxWidth(bounds), boxHeight(bounds));
  const inCorners = !isTurned || boxWidth(bounds) <= LONGEST_IN_CORNER * boxHeight(bounds);
  const acrossIn = inCorners
    ? Math.max(isTurned ? BLOCK_FILL * diagonalSizeOf(pieces) : longerSideIn, boxHeight(bounds))
    : boxHeight(bounds);
  const fitting = (BORDER_FILL * ring.border.widthIn) / acrossIn;

  // A repeat in each corner makes one more along the top than there are steps between them.
  const extra = inCorners ? 1 : 0;
  const clearIn = inCorners ? 0 : ring.border.widthIn;
  const middle = middleOf(ring);
  const [topIn, sideIn] = [boxWidth(middle) - clearIn, boxHeight(middle) - clearIn];
  const { count = clamp(Math.round((BLOCK_FILL * topIn) / (fitting * longerSideIn)) + extra, LIMITS.repeats) } = wanted;
  const stepsAlong = (lengthIn: number): number => Math.max(1, Math.round(((count - extra) * lengthIn) / topIn));
  const stepIn = Math.min(topIn / stepsAlong(topIn), sideIn / stepsAlong(sideIn));
  const alongIn = isTurned ? boxWidth(bounds) : longerSideIn;
  const { factor = wholeFactor(pieces, Math.min(fitting, (STEP_FILL * stepIn) / alongIn)) } = wanted;

  const spots = boxRing(middle).flatMap((start, side, corners) => {
    const lengthIn = side % 2 === 0 ? topIn : sideIn;
    const steps = stepsAlong(lengthIn);
    return Array.from({ length: steps }, (_, step): Spot => {
      const fromStartIn = clearIn / 2 + (lengthIn * (inCorners ? step : step + 0.5)) / steps;
      const center = pointAlong(start, vertexAt(corners, side + 1), fromStartIn / (lengthIn + clearIn));
      return { center, degrees: isTurned ? 90 * side - (fromStartIn === 0 ? 45 : 0) : 0 };
    });
  });
  return { repeat: { ...wanted, borderId: ring.border.id, facing, count, factor }, spots };
}

const PLANNERS = { row: planRow, corners: planCorners, border: planBorder };

/** Where the repeats of some pieces go, and how large they are. */
export const planRepeat = (design: Design, pieces: readonly PlacedPiece[], repeat: Repeat): RepeatPlan =>
  PLANNERS[repeat.layout](design, pieces, repeat);
