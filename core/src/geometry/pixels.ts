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

/** The squared difference in color between the pixels that start at two bytes. */
export function pixelDifference(data: Uint8Array, one: number, other: number): number {
  const red = (data[one] ?? 0) - (data[other] ?? 0);
  const green = (data[one + 1] ?? 0) - (data[other + 1] ?? 0);
  const blue = (data[one + 2] ?? 0) - (data[other + 2] ?? 0);
  return red * red + green * green + blue * blue;
}
