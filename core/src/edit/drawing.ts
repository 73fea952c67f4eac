import { finishOwnMotif } from '../finish/ownMotif';
import type { Design } from '../schema/design';
import type { NewId } from '../schema/ids';
import { BACKDROP_TAG } from '../schema/motif';
import { runWhole } from '../work';
import { addOwnMotif } from './addMotif';
import type { Draft } from './selection';
import { areasOfStroke, type DrawnStroke, isLand } from './strokeShape';

export const DRAWN_CATEGORY = 'Drawn shapes';

interface Drawing extends DrawnStroke {
  readonly fabricId: string;
  readonly drawnAt: Date;
}

/**
 * Turns a stroke into a motif of the design's own. A figure eight or a mirrored pair gives two pieces. Land is tucked under
 * the borders, and from then on behaves as the library's hills do.
 */
export function addDrawnShape(design: Design, drawing: Drawing, newId: NewId): Draft {
  const land = isLand(design, drawing);
  const layers = areasOfStroke(design, drawing).map(region => ({
    name: land ? 'land' : 'shape',
    fabricId: drawing.fabricId,
    region,
  }));
  const details = { title: land ? 'Land' : 'Drawn Shape', category: DRAWN_CATEGORY, madeAt: drawing.drawnAt };
  const finished = runWhole(finishOwnMotif(layers, details, newId));
  const motif = { ...finished.motif, tags: land ? [BACKDROP_TAG] : [] };
  return addOwnMotif(design, motif, finished.center, newId);
}
