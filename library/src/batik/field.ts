import { mix } from '../kit/points';

export const TILE_PX = 512;
export const TILE_AREA = TILE_PX * TILE_PX;
const WRAP = TILE_PX - 1;

/** One number for each pixel of a tile. Every operation wraps at the edges, which is what makes tiles seamless. */
export type Field = Float32Array;

export const at = (field: Field, pixel: number): number => field[pixel] ?? 0;

export const atPoint = (field: Field, x: number, y: number): number => at(field, (y & WRAP) * TILE_PX + (x & WRAP));

export function fieldOf(valueAt: (pixel: number, x: number, y: number) => number): Field {
  const field = new Float32Array(TILE_AREA);
  for (let y = 0, pixel = 0; y < TILE_PX; y++) {
    for (let x = 0; x < TILE_PX; x++, pixel++) field[pixel] = valueAt(pixel, x, y);
  }
  return field;
}

export function smoothstep(low: number, high: number, value: number): number {
  const along = (value - low) / (high - low);
  return along <= 0 ? 0 : along >= 1 ? 1 : along * along * (3 - 2 * along);
}

/** The shortest way from one coordinate to another, which may cross the tile's edge. */
export const wrappedOffset = (offset: number): number =>
  offset > TILE_PX / 2 ? offset - TILE_PX : offset < -TILE_PX / 2 ? offset + TILE_PX : offset;

/** Rescaled to a mean of 0 and a standard deviation of 1. */
export function standardized(field: Field): Field {
  const mean = field.reduce((sum, value) => sum + value, 0) / TILE_AREA;
  const deviation = Math.sqrt(field.reduce((sum, value) => sum + (value - mean) ** 2, 0) / TILE_AREA);
  return field.map(value => (value - mean) / deviation);
}

export const transposed = (field: Field): Field => fieldOf((_, x, y) => atPoint(field, y, x));

export function blurredAcross(field: Field, radius: number): Field {
  const blurred = new Float32Array(TILE_AREA);
  for (let y = 0; y < TILE_PX; y++) {
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += atPoint(field, x, y);
    for (let x = 0; x < TILE_PX; x++) {
      blurred[y * TILE_PX + x] = sum / (2 * radius + 1);
      sum += atPoint(field, x + radius + 1, y) - atPoint(field, x - radius, y);
    }
  }
  return blurred;
}

export const blurred = (field: Field, radius: number): Field =>
  transposed(blurredAcross(transposed(blurredAcross(field, radius)), radius));

/** Pushes each pixel by two other fields, times `distance` pixels. */
export const warped = (field: Field, [across, down]: readonly [Field, Field], distance: number): Field =>
  fieldOf((pixel, x, y) => {
    const fromX = x + at(across, pixel) * distance;
    const fromY = y + at(down, pixel) * distance;
    const left = Math.floor(fromX);
    const top = Math.floor(fromY);
    return mix(
      mix(atPoint(field, left, top), atPoint(field, left + 1, top), fromX - left),
      mix(atPoint(field, left, top + 1), atPoint(field, left + 1, top + 1), fromX - left),
      fromY - top,
    );
  });
