import type { Point } from './point';
import type { Ring } from './region';

/** Indexes wrap around, both ways. */
export function vertexAt(ring: Ring, index: number): Point {
  const { length } = ring;
  const point = ring[index >= 0 && index < length ? index : ((index % length) + length) % length];
  if (!point) throw new RangeError('A ring needs at least one point');
  return point;
}

/** How far the outline turns at a vertex, in radians clockwise. */
export function turnAt(ring: Ring, index: number): number {
  const a = vertexAt(ring, index - 1);
  const b = vertexAt(ring, index);
  const c = vertexAt(ring, index + 1);
  const cross = (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);
  return Math.atan2(cross, (b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y));
}
