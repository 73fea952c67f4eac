import { islands, regionArea, sumOf, type Point, type Region } from '@pressleaf/core';
import polylabel from 'polylabel';
import { lengthAround } from './polyline';

const PRECISION_IN = 0.015;

/** The point of a region that is furthest from its edges. */
export interface Spot {
  readonly region: Region;
  readonly point: Point;
  readonly clearanceIn: number;
}

/** Each separate outline with its holes. */
export function partsOf(region: Region): Region[] {
  const outlines = region.filter(ring => regionArea([ring]) > 0);
  if (outlines.length === region.length) return outlines.map(outline => [outline]);
  if (outlines.length > 1) return islands(region);
  return [[...outlines, ...region.filter(ring => !outlines.includes(ring))]];
}

export function spotIn(part: Region): Spot {
  // A thick part has room to spare, and a fine search of it is slow.
  const thickness = (2 * Math.abs(regionArea(part))) / (sumOf(part, lengthAround) || 1);
  const precision = Math.max(PRECISION_IN, thickness / 12);
  const pole = polylabel(
    part.map(ring => ring.map(({ x, y }): [number, number] => [x, y])),
    precision,
  );
  return { region: part, point: { x: pole[0], y: pole[1] }, clearanceIn: pole.distance };
}

export function roomiestSpot(region: Region): Spot | null {
  const parts = partsOf(region).map(part => ({ part, area: regionArea(part) }));
  let best: Spot | null = null;
  for (const { part, area } of parts.sort((a, b) => b.area - a.area)) {
    if (best && area < Math.PI * best.clearanceIn ** 2) break;
    const spot = spotIn(part);
    if (!best || spot.clearanceIn > best.clearanceIn) best = spot;
  }
  return best;
}
