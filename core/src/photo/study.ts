import { withLongerSide, type Pixels, type PixelSize } from '../geometry/pixels';
import { asStage, type Work } from '../work';
import { measureAreas, type Area } from './areas';
import { findCells } from './cells';
import { FULL_FOCUS, measureFocus, withClarity, withoutFringes } from './clarity';
import { findFeatures } from './features';
import { enlargeGlints } from './glints';
import { smoothAlongGrain } from './grain';
import type { Labels, Spot } from './grid';
import { toLabImage, type LabImage } from './labImage';

/** At this scale the narrowest strip that can be cut, ⅛ in, is about two pixels. */
const PIXELS_PER_INCH = 18;
const MOST_PIXELS = 80_000;
/** The importance of what is wholly out of focus. */
const BLURRED = 0.4;

/** All that is worked out once for a photo, whatever the quilter then chooses. */
export interface PhotoStudy {
  readonly image: LabImage;
  readonly cellLabels: Labels;
  readonly cells: readonly Area[];
  /** Likely eyes and noses. */
  readonly features: readonly Spot[];
}

/** The size to scale a photo to, for a motif whose longer side is `sizeIn`. */
export function workingSize(photo: PixelSize, sizeIn: number): PixelSize {
  const longest = Math.max(photo.width, photo.height) * Math.sqrt(MOST_PIXELS / (photo.width * photo.height));
  return withLongerSide(photo, Math.min(longest, sizeIn * PIXELS_PER_INCH));
}

/** Takes a photo at its `workingSize`. */
export function* studyPhoto(pixels: Pixels): Work<PhotoStudy> {
  const sharp = yield* asStage(0, 0.15, toLabImage(pixels));
  const focus = yield* asStage(0.15, 0.2, measureFocus(sharp));
  const features = yield* asStage(0.2, 0.3, findFeatures(sharp, focus));
  const smooth = yield* asStage(0.3, 0.55, smoothAlongGrain(sharp));
  const crisp = yield* asStage(0.55, 0.6, withoutFringes(smooth));
  const image = yield* asStage(0.6, 0.65, withClarity(crisp));
  yield* asStage(0.65, 0.68, enlargeGlints(sharp, image, features));
  const cellLabels = yield* asStage(0.68, 0.9, findCells(image));
  const importanceAt = (at: number): number => BLURRED + ((1 - BLURRED) * (focus[at] ?? 0)) / FULL_FOCUS;
  const cells = yield* asStage(0.9, 1, measureAreas(image, cellLabels, importanceAt));
  return { image, cellLabels, cells, features };
}
