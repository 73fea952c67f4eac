import type { Box, PixelSize } from '@pressleaf/core';
import UPNG from 'upng-js';

// No native library hands JavaScript bare pixels, so they cross as PNGs. The decoder cannot pause, so a picture
// crosses in bands that are each too small to hold up the screen.
const PIXELS_PER_BAND = 12_000;

export function bandsOf({ width, height }: PixelSize): Box[] {
  const rows = Math.ceil(PIXELS_PER_BAND / width);
  return Array.from({ length: Math.ceil(height / rows) }, (_, band) => ({
    left: 0,
    top: band * rows,
    right: width,
    bottom: Math.min(height, (band + 1) * rows),
  }));
}

export const decodeBand = (png: Uint8Array): Uint8Array =>
  new Uint8Array(UPNG.toRGBA8(UPNG.decode(png.buffer as ArrayBuffer))[0] as ArrayBuffer);
