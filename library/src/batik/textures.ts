import { at, atPoint, blurred, fieldOf, standardized, TILE_PX, warped, type Field } from './field';
import { cellWalls, fractalNoise } from './noise';
import type { Random } from './random';

/**
 * Noise is slow to make, so every fabric shares a few fields, each made on first use.
 * A texture hands out a copy that is shifted and mirrored at random.
 */
type Texture = (random: Random) => Field;

function texture(variants: number, make: (variant: number) => Field): Texture {
  const made: Field[] = [];
  return random => {
    const variant = Math.floor(random() * variants);
    const field = (made[variant] ??= make(variant));
    const [shiftX, shiftY] = [Math.floor(random() * TILE_PX), Math.floor(random() * TILE_PX)];
    const [signX, signY] = [random() < 0.5 ? 1 : -1, random() < 0.5 ? 1 : -1];
    return fieldOf((_, x, y) => atPoint(field, x * signX + shiftX, y * signY + shiftY));
  };
}

export const broadNoise = texture(4, n => fractalNoise(1 + n, { cells: 2 + (n % 2), octaves: 3, gain: 0.5 }));
export const mediumNoise = texture(3, n => fractalNoise(20 + n, { cells: 9, octaves: 4, gain: 0.55 }));
export const fineNoise = texture(2, n => fractalNoise(40 + n, { cells: 50, octaves: 3, gain: 0.7 }));

const fixedPair = (noise: Texture): [Field, Field] => [noise(() => 0.1), noise(() => 0.6)];

const roughened = (field: Field, wander: number, fray: number): Field =>
  warped(warped(field, fixedPair(mediumNoise), wander), fixedPair(fineNoise), fray);

/** Where a dye took. The broadest swings are removed, or the repeat would show as a grid. */
export const dyeBlotches = texture(6, n => {
  const blotches = roughened(fractalNoise(60 + n, { cells: 4 + (n % 3), octaves: 6, gain: 0.62 }), 4.5, 0);
  const broad = blurred(blurred(blotches, 45), 45);
  return standardized(blotches.map((value, pixel) => value - at(broad, pixel)));
});

export const billows = texture(4, n => roughened(fractalNoise(80 + n, { cells: 3, octaves: 6, gain: 0.56 }), 2.5, 0));

export const scrunches = texture(2, n => {
  const creases = roughened(cellWalls(3 + n, 90 + n * 70), 8, 1.4).map(distance => Math.sqrt(distance + 1));
  return standardized(blurred(creases, 2));
});

export const wideCracks = texture(1, () => roughened(cellWalls(1, 55), 1.6, 0.3));
export const fineCracks = texture(1, () => roughened(cellWalls(2, 240), 1.4, 0.3));
