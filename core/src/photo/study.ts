import { withLongerSide, type Pixels, type PixelSize } from '../geometry/pixels';
import { asStage, type Work } from '../work';
import { measureAreas, type Area } from './areas';
import { findCells } from './cells';
import { FULL_FOCUS, measureFocus, withClarity, withoutFringes } from './clarity';
import { smoothAlongGrain } from './grain';
import type { Labels } from './grid';
import { toLabImage, type LabImage } from './labImage';
import { studyPortrait, type Portrait } from './portrait';

/** At this scale the narrowest strip that can be cut, ⅛ in, is about two pixels. */
const PIXELS_PER_INCH = 18;
const MOST_PIXELS = 80_000;
/** The importance of what is wholly out of focus. */
const BLURRED = 0.4;

/** All that is worked out once for a photo, whatever the quilter then chooses. */
export interface PhotoStudy extends Portrait {
  readonly image: LabImage;
  readonly cellLabels: Labels;
  readonly cells: readonly Area[];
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
  const portrait = yield* asStage(0.2, 0.35, studyPortrait(sharp, focus));
  const smooth = yield* asStage(0.35, 0.55, smoothAlongGrain(sharp));
  const crisp = yield* asStage(0.55, 0.6, withoutFringes(smooth));
  const image = yield* asStage(0.6, 0.65, withClarity(crisp));
  const cellLabels = yield* asStage(0.65, 0.9, findCells(image));
  const importanceAt = (at: number): number => BLURRED + ((1 - BLURRED) * (focus[at] ?? 0)) / FULL_FOCUS;
  const cells = yield* asStage(0.9, 1, measureAreas(image, cellLabels, importanceAt));
  return { image, cellLabels, cells, ...portrait };
}
