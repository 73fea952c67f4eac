import { boxCenter, boxHeight, boxWidth } from '../geometry/box';
import { islands, offset, simplify, unite } from '../geometry/clipping';
import { fitPathData } from '../geometry/curveFit';
import { CUTTABLE, outlinesOf } from '../geometry/cuttable';
import type { Point } from '../geometry/point';
import { regionArea, regionBounds, transformRegion, type Region, type Ring } from '../geometry/region';
import { turnAt, vertexAt } from '../geometry/vertices';
import { LimitError, LIMITS } from '../limits';
import { plainMotif } from '../quilt/plainMotif';
import type { Design } from '../schema/design';
import { OWN_PREFIX, type NewId } from '../schema/ids';
import { motifPlacements } from './addMotif';
import { addPlacements } from './placements';
import type { Draft } from './selection';

export interface Stroke {
  /** On the quilt. The last is joined to the first. */
  readonly points: readonly Point[];
  /** How much of the line is the finger's tremor, which depends on the zoom. */
  readonly tremorIn: number;
  readonly fabricId: string;
  readonly drawnAt: Date;
}

const MEANT_CORNER = (75 * Math.PI) / 180;
/** A loop this much smaller than the shape is only where the stroke overshot its start. */
const STRAY_LOOP_SHARE = 0.05;
const CURVE_TOLERANCE_IN = 0.01;

const toward = (from: Point, to: Point): Point => ({ x: (3 * from.x + to.x) / 4, y: (3 * from.y + to.y) / 4 });

/** Chaikin's corner cutting, sparing the corners that the finger meant. */
const roundOff = (ring: Ring): Ring =>
  ring.flatMap((point, index) =>
    Math.abs(turnAt(ring, index)) > MEANT_CORNER
      ? [point]
      : [toward(point, vertexAt(ring, index - 1)), toward(point, vertexAt(ring, index + 1))],
  );

/** The loops of a stroke, smoothed, with nothing narrower than scissors can cut. */
function cuttableLoops({ points, tremorIn }: Stroke): Region[] {
  const smooth = simplify([points], tremorIn).map(ring => roundOff(roundOff(roundOff(roundOff(ring)))));
  const reach = CUTTABLE.widthIn / 2;
  const loops = islands(offset(offset(outlinesOf(unite(smooth)), -reach), reach));
  const largest = Math.max(...loops.map(regionArea));
  return loops.filter(loop => regionArea(loop) >= Math.max(CUTTABLE.areaSqIn, largest * STRAY_LOOP_SHARE));
}

/** Turns a closed finger stroke into a motif of the design's own. A figure eight gives two pieces. */
export function addDrawnShape(design: Design, stroke: Stroke, newId: NewId): Draft {
  const loops = cuttableLoops(stroke);
  if (loops.length === 0) throw new LimitError('That shape is too thin to cut. Draw a wider loop.');
  const bounds = regionBounds(loops.flat());
  const center = boxCenter(bounds);
  if (Math.max(boxWidth(bounds), boxHeight(bounds)) > LIMITS.motifSideIn) {
    throw new LimitError(`A drawn shape is at most ${LIMITS.motifSideIn} in across`);
  }
  const motif = plainMotif({
    id: OWN_PREFIX + newId(),
    title: 'Drawn Shape',
    category: 'Drawn shapes',
    widthIn: Number(boxWidth(bounds).toFixed(3)),
    heightIn: Number(boxHeight(bounds).toFixed(3)),
    minScale: CUTTABLE.finestWidthIn / CUTTABLE.widthIn,
    addedAt: stroke.drawnAt.toISOString(),
    pieces: loops.map((loop, index) => ({
      pieceId: `shape-${index + 1}`,
      name: loops.length > 1 ? `loop ${index + 1}` : 'drawn shape',
      pathData: fitPathData(transformRegion(loop, [1, 0, 0, 1, -center.x, -center.y]), CURVE_TOLERANCE_IN),
      defaultFabricId: stroke.fabricId,
    })),
  });
  const withMotif = { ...design, ownMotifs: [...design.ownMotifs, motif] };
  return addPlacements(withMotif, motifPlacements(motif, { ...center, scale: 1 }, newId));
}
