import { printBoldness } from '../color/boldness';
import { formatHex } from '../color/colors';
import type { Pixels } from '../geometry/pixels';
import type { FabricLook } from '../schema/fabric';
import { asStage, type Work } from '../work';
import { evenlyLit } from './evenLighting';
import { seamless } from './seamless';

/** The side at which a cropped photo is read. It gives a tile of about the 512 pixels that a batik has. */
export const FABRIC_PHOTO_PX = 660;

/** A prime, so that the pixels whose color is taken never fall in step with a stripe. */
const COLOR_STEP = 13;
const LIGHTEN_STEP = 1.12;

/** Cloth is never see-through, so a transparent picture is laid on white. */
function* onWhite({ data, width, height }: Pixels): Work<Pixels> {
  const flat = new Uint8Array(data);
  for (let row = 0; row < height; row++) {
    for (let alpha = 4 * row * width + 3; alpha < 4 * (row + 1) * width; alpha += 4) {
      const opacity = (data[alpha] ?? 0) / 255;
      if (opacity < 1) for (let at = alpha - 3; at < alpha; at++) flat[at] = 255 - opacity * (255 - (data[at] ?? 0));
    }
    yield;
  }
  return { width, height, data: flat };
}

function meanColor({ data }: Pixels): string {
  const meanOf = (channel: number): number => {
    let sum = 0;
    for (let at = channel; at < data.length; at += 4 * COLOR_STEP) sum += data[at] ?? 0;
    return sum / Math.ceil(data.length / (4 * COLOR_STEP)) / 255;
  };
  return formatHex({ mode: 'rgb', r: meanOf(0), g: meanOf(1), b: meanOf(2) });
}

/** Turns a square photo of cloth into a tile that repeats with no seam and no change of light. */
export function* makeFabricTile(photo: Pixels): Work<Pixels> {
  const even = yield* asStage(0, 0.4, evenlyLit(yield* onWhite(photo)));
  return yield* asStage(0.4, 1, seamless(even));
}

/** A camera makes both pale and dark cloth too gray, which the quilter corrects in steps. Negative ones darken. */
export function lightened(tile: Pixels, steps: number): Pixels {
  const levels = Uint8ClampedArray.from({ length: 256 }, (_, level) => level * LIGHTEN_STEP ** steps);
  const data = new Uint8Array(tile.data);
  for (let at = 0; at < data.length; at += at % 4 === 2 ? 2 : 1) data[at] = levels[data[at] ?? 0] ?? 0;
  return { ...tile, data };
}

export const lookOfTile = (tile: Pixels): Pick<FabricLook, 'color' | 'boldness'> => ({
  color: meanColor(tile),
  boldness: printBoldness(tile.data, 4),
});
