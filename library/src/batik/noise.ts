import { mix } from '../kit/points';
import { seededRandom } from '../kit/random';
import { at, fieldOf, standardized, TILE_PX, wrappedOffset, type Field } from './field';
import { times, TURN, type Random } from './random';

const ease = (along: number): number => along * along * along * (along * (along * 6 - 15) + 10);

/** Perlin noise on a lattice that wraps. */
function gradientNoise(random: Random, cells: number): Field {
  const angles = Float32Array.from(times(cells * cells, () => random() * TURN));
  const [cosines, sines] = [angles.map(Math.cos), angles.map(Math.sin)];
  const [shiftX, shiftY] = [random() * cells, random() * cells];
  const slope = (column: number, row: number, x: number, y: number): number => {
    const corner = (row % cells) * cells + (column % cells);
    return at(cosines, corner) * (x - column) + at(sines, corner) * (y - row);
  };
  return fieldOf((_, pixelX, pixelY) => {
    const x = (pixelX / TILE_PX) * cells + shiftX;
    const y = (pixelY / TILE_PX) * cells + shiftY;
    const column = Math.floor(x);
    const row = Math.floor(y);
    const across = ease(x - column);
    return mix(
      mix(slope(column, row, x, y), slope(column + 1, row, x, y), across),
      mix(slope(column, row + 1, x, y), slope(column + 1, row + 1, x, y), across),
      ease(y - row),
    );
  });
}

interface Fractal {
  /** Blotches across the tile in the coarsest octave. */
  readonly cells: number;
  readonly octaves: number;
  /** Each octave's strength beside the one before. */
  readonly gain: number;
}

export function fractalNoise(seed: number, { cells, octaves, gain }: Fractal): Field {
  const random = seededRandom(seed);
  let sum = fieldOf(() => 0);
  for (let octave = 0; octave < octaves; octave++) {
    // Not an exact doubling, so that the octaves' lattices don't line up.
    const layer = gradientNoise(random, cells * 2 ** octave + (octave % 2));
    const strength = gain ** octave;
    sum = sum.map((value, pixel) => value + at(layer, pixel) * strength);
  }
  return standardized(sum);
}

const CELL_SQUASH = 0.6;

/** The distance to the nearest wall between scattered cells, like the creases of scrunched cloth. */
export function cellWalls(seed: number, count: number): Field {
  const random = seededRandom(seed);
  const centers = times(count, () => ({ x: random() * TILE_PX, y: random() * TILE_PX }));
  const offsetsAcross = times(TILE_PX, pixelX => centers.map(({ x }) => wrappedOffset(x - pixelX)));
  const offsetsDown = times(TILE_PX, pixelY => centers.map(({ y }) => wrappedOffset(y - pixelY) * CELL_SQUASH));
  const nearest = { squared: 0, x: 0, y: 0 };
  const next = { ...nearest };
  const note = (cell: typeof nearest, squared: number, x: number, y: number): void => {
    cell.squared = squared;
    cell.x = x;
    cell.y = y;
  };
  return fieldOf((_, pixelX, pixelY) => {
    nearest.squared = next.squared = Infinity;
    const across = offsetsAcross[pixelX] ?? [];
    const down = offsetsDown[pixelY] ?? [];
    for (let cell = 0; cell < count; cell++) {
      const x = across[cell] ?? 0;
      const y = down[cell] ?? 0;
      const squared = x * x + y * y;
      if (squared < nearest.squared) {
        note(next, nearest.squared, nearest.x, nearest.y);
        note(nearest, squared, x, y);
      } else if (squared < next.squared) note(next, squared, x, y);
    }
    return (next.squared - nearest.squared) / Math.hypot(nearest.x - next.x, (nearest.y - next.y) * CELL_SQUASH);
  });
}
