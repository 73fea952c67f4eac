import { finishOwnMotif } from '../finish/ownMotif';
import { islands, simplify, unite } from '../geometry/clipping';
import { outlinesOf } from '../geometry/cuttable';
import type { Point } from '../geometry/point';
import { type Region, regionArea, type Ring } from '../geometry/region';
import { turnAt, vertexAt } from '../geometry/vertices';
import type { Design } from '../schema/design';
import type { NewId } from '../schema/ids';
import { runWhole } from '../work';
import { addOwnMotif } from './addMotif';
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

const toward = (from: Point, to: Point): Point => ({ x: (3 * from.x + to.x) / 4, y: (3 * from.y + to.y) / 4 });

/** Chaikin's corner cutting, sparing the corners that the finger meant. */
const roundOff = (ring: Ring): Ring =>
  ring.flatMap((point, index) =>
    Math.abs(turnAt(ring, index)) > MEANT_CORNER
      ? [point]
      : [toward(point, vertexAt(ring, index - 1)), toward(point, vertexAt(ring, index + 1))],
  );

/** The areas that a stroke goes round, smoothed. */
function loopsOf({ points, tremorIn }: Stroke): Region[] {
  const smooth = simplify([points], tremorIn).map(ring => roundOff(roundOff(roundOff(roundOff(ring)))));
  const loops = islands(outlinesOf(unite(smooth)));
  const largest = Math.max(...loops.map(regionArea));
  return loops.filter(loop => regionArea(loop) >= largest * STRAY_LOOP_SHARE);
}

/** Turns a closed finger stroke into a motif of the design's own. A figure eight gives two pieces. */
export function addDrawnShape(design: Design, stroke: Stroke, newId: NewId): Draft {
  const loops = loopsOf(stroke);
  const name = loops.length > 1 ? 'loop' : 'drawn shape';
  const layers = loops.map(region => ({ name, fabricId: stroke.fabricId, region }));
  const details = { title: 'Drawn Shape', category: 'Drawn shapes', madeAt: stroke.drawnAt };
  const { motif, center } = runWhole(finishOwnMotif(layers, details, newId));
  return addOwnMotif(design, motif, center, newId);
}
