import { meanOf } from '../collections';
import { oklab, type Oklab } from './colors';

const SAMPLES = 4096;
/** Stepping by the golden ratio spreads the samples evenly, and never falls in step with a stripe. */
const SAMPLE_STEP = (Math.sqrt(5) - 1) / 2;
/** A print may cover little of the cloth and still catch the eye, so only the rarest specks are passed over. */
const COUNTED_SHARE = 0.98;

/** From this boldness up, a fabric reads as a print, and matches its mean color only from afar. */
export const BOLD_PRINT = 0.13;

/**
 * How far a fabric's colors stray from their mean, in OKLab: 0 for a solid, and 0.5 for black and white stripes.
 * `pixels` holds a picture of it as RGB or RGBA bytes.
 */
export function printBoldness(pixels: ArrayLike<number>, channels: 3 | 4): number {
  const samples = Array.from({ length: SAMPLES }, (_, index): Oklab => {
    const at = channels * Math.floor((((index * SAMPLE_STEP) % 1) * pixels.length) / channels);
    const level = (channel: number): number => (pixels[at + channel] ?? 0) / 255;
    return oklab({ mode: 'rgb', r: level(0), g: level(1), b: level(2) });
  });
  const mean = { l: meanOf(samples, ({ l }) => l), a: meanOf(samples, ({ a }) => a), b: meanOf(samples, ({ b }) => b) };
  const distances = Float64Array.from(samples, ({ l, a, b }) => Math.hypot(l - mean.l, a - mean.a, b - mean.b)).sort();
  return Number((distances[Math.floor(COUNTED_SHARE * SAMPLES)] ?? 0).toFixed(3));
}
