export interface PixelSize {
  readonly width: number;
  readonly height: number;
}

/** Red, green, blue and opacity, a byte each, row by row from the top left. */
export interface Pixels extends PixelSize {
  readonly data: Uint8Array;
}

/** The same proportions in whole pixels, with the longer side as given. */
export function withLongerSide({ width, height }: PixelSize, side: number): PixelSize {
  const scale = side / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
