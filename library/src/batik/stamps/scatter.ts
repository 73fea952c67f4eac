import { seededRandom } from '../../kit/random';
import { TILE_PX, wrappedOffset } from '../field';
import { dot, wrapping, type Pen, type WaxPattern } from '../pen';
import { between, TURN, type Random } from '../random';

export interface Stamp {
  /** In pixels, largest first: each size fills the gaps that the one before left. */
  readonly radii: readonly number[];
  /** Below 1, slender stamps may nest into each other's circles. */
  readonly spacing?: number;
  /** Whether the last gaps get drips of wax. */
  readonly drips?: boolean;
  /** Draws about the origin. */
  draw(pen: Pen, radius: number, random: Random): void;
}

interface Seat {
  readonly x: number;
  readonly y: number;
  readonly radius: number;
}

const TRIES_PER_SIZE = 2600;
const DRIP_ROOM_PX = 6;

/** Finds room for more circles, and adds them to `taken`. */
function seat(taken: Seat[], radius: number, spacing: number, random: Random): Seat[] {
  const before = taken.length;
  for (let attempt = 0; attempt < TRIES_PER_SIZE; attempt++) {
    const [x, y] = [random() * TILE_PX, random() * TILE_PX];
    const isClear = (other: Seat): boolean =>
      wrappedOffset(other.x - x) ** 2 + wrappedOffset(other.y - y) ** 2 > ((radius + other.radius) * spacing) ** 2;
    if (taken.every(isClear)) taken.push({ x, y, radius });
  }
  return taken.slice(before);
}

/** Tosses a stamp closely over the tile, turned every way. */
export const scatter =
  ({ radii, spacing = 1, drips = true, draw }: Stamp): WaxPattern =>
  (pen, random) => {
    const taken: Seat[] = [];
    for (const { x, y, radius } of radii.flatMap(size => seat(taken, size, spacing, random))) {
      const [seed, angle] = [Math.floor(random() * 1e9), random() * TURN];
      wrapping(pen, x, y, radius * 1.8, () => {
        pen.rotate(angle);
        draw(pen, radius, seededRandom(seed));
      });
    }
    for (const { x, y } of drips ? seat(taken, DRIP_ROOM_PX, 1, random) : []) {
      const radius = between(random, 1.8, 3.1);
      wrapping(pen, x, y, radius, () => dot(pen, 0, 0, radius));
    }
  };
