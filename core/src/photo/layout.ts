import type { Layer } from '../finish/layers';
import { transformRegion } from '../geometry/region';
import { asStage, mapInSteps, withoutProgress, type Work } from '../work';
import { choosePieces } from './choosePieces';
import { pieceName } from './names';
import { pieceOutlines } from './outlines';
import { ovalRing } from './ovals';
import { choosePalette, type PaletteSettings } from './palette';
import type { PhotoPlan } from './plan';
import { indexOfLeast } from './statistics';
import { mismatch } from './swatches';

export const PHOTO_LIMITS = { pieces: { min: 20, max: 300 }, fabrics: { min: 3, max: 20 } } as const;
export const PHOTO_DEFAULTS = { pieceCount: 80, fabricCount: 14 } as const;

export interface PhotoSettings extends PaletteSettings {
  /** The longer side of the whole photo. */
  readonly sizeIn: number;
  /** The most to use. A plain photo may need fewer. */
  readonly pieceCount: number;
}

/** The pieces, back to front, in inches from the photo's top left corner. They are quick enough for a live preview. */
export function* layOutPhoto(plan: PhotoPlan, settings: PhotoSettings): Work<Layer[]> {
  const { image } = plan.study;
  const palette = yield* withoutProgress(choosePalette(plan, settings));
  yield 0.2;
  const stack = yield* withoutProgress(choosePieces(plan, palette, settings.pieceCount - plan.eyeParts.length));
  const outlines = yield* asStage(0.7, 1, pieceOutlines(image, stack, plan.importanceAt));
  const scale = settings.sizeIn / Math.max(image.grid.width, image.grid.height);
  const pieces = [
    ...stack.pieces.map(({ area }, level) => ({ center: area, swatch: area.fabric, outline: outlines[level] ?? [] })),
    ...plan.eyeParts.map(({ oval, shade }) => ({
      center: oval,
      swatch: indexOfLeast(palette.map(swatch => mismatch(shade, swatch))),
      outline: [ovalRing(oval)],
    })),
  ];
  const layers = mapInSteps(pieces, ({ center, swatch, outline }) => {
    const fabric = palette[swatch]?.fabric;
    if (!fabric) throw new Error('A photo needs at least one fabric to choose from');
    const region = transformRegion(outline, [scale, 0, 0, scale, 0, 0]);
    return { name: pieceName(fabric.color, center, image.grid), fabricId: fabric.id, region };
  });
  return yield* withoutProgress(layers);
}
