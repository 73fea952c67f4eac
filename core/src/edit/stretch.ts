import { groupBy } from '../collections';
import { boxCenter, boxOfBoxes } from '../geometry/box';
import { applyMatrix, chainMatrices, pivotMatrix, type Matrix } from '../geometry/matrix';
import { ORIGIN } from '../geometry/point';
import { clamp, LimitError, LIMITS, roundStored, type Range } from '../limits';
import type { Catalog } from '../quilt/catalog';
import { placementMatrix, type PlacedPiece } from '../quilt/placedPieces';
import { turnedBoxOf, type TurnedBox } from '../quilt/turnedBox';
import type { Design, Placement } from '../schema/design';
import { changeObjects } from './placements';
import { piecesOf, type ObjectIds } from './selection';
import { storedScale, transformObjects, type Axis } from './transform';

/** Factors along a box's own width and height. */
type Factors = Readonly<Record<Axis, number>>;

const SIZE_TOLERANCE_IN = 0.004;
const MOST_CORRECTIONS = 8;

/** How much of a stretch along the box's width goes to the piece's own width: 1 when they are parallel, 0 when crossed. */
const widthShare = ({ rotationDeg }: Placement, angleDeg: number): number =>
  Math.cos(((rotationDeg - angleDeg) * Math.PI) / 180) ** 2;

/** The factors along one side of a box that keep every placement in it within the limits. */
export function stretchRange(placements: readonly Placement[], angleDeg: number, axis: Axis): Range {
  let [min, max] = [0, Infinity];
  const keepWithin = (limit: Range, value: number, power: number): void => {
    if (Math.abs(power) < 1e-6) return;
    const ends = [limit.min, limit.max].map(end => (end / value) ** (1 / power));
    [min, max] = [Math.max(min, Math.min(...ends)), Math.min(max, Math.max(...ends))];
  };
  for (const placement of placements) {
    const share = widthShare(placement, axis === 'x' ? angleDeg : angleDeg + 90);
    keepWithin(LIMITS.scale, placement.scale, share);
    keepWithin(LIMITS.stretch, placement.stretch, 1 - 2 * share);
  }
  return { min, max };
}

function storedStretch(exact: number): number {
  const stretch = roundStored(exact);
  if (clamp(stretch, LIMITS.stretch) !== stretch) {
    throw new LimitError(`A motif can be stretched to ${LIMITS.stretch.max} times as wide or as tall as it was drawn`);
  }
  return stretch;
}

/**
 * Stretches pieces that share one transform. A placement cannot be slanted, so pieces that are tilted against the box
 * keep their angle and take the nearest stretch along their own sides. Their middle lands exactly where it should.
 */
function stretchTogether(
  pieces: readonly [PlacedPiece, ...PlacedPiece[]],
  angleDeg: number,
  by: Factors,
): Partial<Placement> {
  const [{ placement, matrix }] = pieces;
  const share = widthShare(placement, angleDeg);
  const wider = by.x ** share * by.y ** (1 - share);
  const taller = (by.x * by.y) / wider;
  const size = {
    stretch: storedStretch((placement.stretch * taller) / wider),
    scale: storedScale(placement.scale * wider),
  };

  const scaling: Matrix = [by.x, 0, 0, by.y, 0, 0];
  const exact = [matrix, pivotMatrix(ORIGIN, -angleDeg), scaling, pivotMatrix(ORIGIN, angleDeg)].reduce(chainMatrices);
  const middle = boxCenter(boxOfBoxes(pieces.map(piece => piece.shape.bounds)));
  const wanted = applyMatrix(exact, middle);
  const sized = placementMatrix({ ...placement, ...size, ...ORIGIN });
  const offset = applyMatrix(sized, { x: middle.x, y: (middle.y * taller) / wider });
  return { ...size, x: wanted.x - offset.x, y: wanted.y - offset.y };
}

const transformKey = ({
  placement: { objectId, x, y, scale, stretch, rotationDeg, flipH, flipV },
}: PlacedPiece): string => [objectId, x, y, scale, stretch, rotationDeg, flipH, flipV].join();

/** Stretches and moves objects until the box around them has a new width, height or center. The cloth keeps its scale. */
export function stretchToBox(
  design: Design,
  catalog: Catalog,
  objectIds: ObjectIds,
  wanted: Partial<Omit<TurnedBox, 'angleDeg'>>,
): Design {
  const pieces = piecesOf(design, catalog, objectIds);
  if (pieces.length === 0) return design;
  const parts = [...groupBy(pieces, transformKey).values()];
  let box = turnedBoxOf(design, pieces);
  const { center, widthIn, heightIn, angleDeg } = { ...box, ...wanted };
  let stretched = design;
  let by: Factors = { x: 1, y: 1 };
  // One round is exact unless some pieces are tilted. Then each further round corrects for what the last one missed.
  for (let round = 0; round < MOST_CORRECTIONS; round++) {
    if (Math.max(Math.abs(box.widthIn - widthIn), Math.abs(box.heightIn - heightIn)) < SIZE_TOLERANCE_IN) break;
    by = { x: (by.x * widthIn) / box.widthIn, y: (by.y * heightIn) / box.heightIn };
    const changes = new Map<string, Partial<Placement>>();
    for (const part of parts) {
      const change = stretchTogether(part, angleDeg, by);
      for (const { placement } of part) changes.set(placement.id, change);
    }
    stretched = changeObjects(design, objectIds, ({ id }) => changes.get(id) ?? {});
    box = turnedBoxOf(stretched, piecesOf(stretched, catalog, objectIds));
  }
  return transformObjects(stretched, objectIds, { shift: { x: center.x - box.center.x, y: center.y - box.center.y } });
}
