import {
  applyMatrix,
  boxContainsPoint,
  boxHeight,
  boxWidth,
  chainMatrices,
  invertMatrix,
  keptBounds,
  mayTouch,
  regionContains,
  type Matrix,
  type Point,
  type Region,
} from '@pressleaf/core';
import { inkOf, meanInk, type Ink } from './svgColors';
import { transformOf } from './svgGeometry';
import type { XmlElement } from './xml';

/** A gradient's color at each point, in inches. */
export type Shading = (point: Point) => Ink;

const SAMPLES_A_SIDE = 16;

/** How far along the gradient a point in its own units lies: 0 at its start and 1 at its end. */
function offsetIn({ name, attributes }: XmlElement): (point: Point) => number {
  const number = (attribute: string): number => Number(attributes[attribute] ?? 0);
  const [fromX, fromY, toX, toY] =
    name === 'linearGradient' ? (['x1', 'y1', 'x2', 'y2'] as const) : (['fx', 'fy', 'cx', 'cy'] as const);
  const start = { x: number(fromX), y: number(fromY) };
  const axis = { x: number(toX) - start.x, y: number(toY) - start.y };
  const lengthSquared = axis.x ** 2 + axis.y ** 2;
  const room = number('r') ** 2 - lengthSquared;
  return point => {
    const [x, y] = [point.x - start.x, point.y - start.y];
    const along = x * axis.x + y * axis.y;
    if (name === 'linearGradient') return along / lengthSquared;
    // Circles grow from the focus to the rim; this finds the one that the point lies on.
    return (x * x + y * y) / (along + Math.sqrt(along ** 2 + room * (x * x + y * y)));
  };
}

function spread(offset: number, method: string | undefined): number {
  if (!Number.isFinite(offset)) return 1;
  if (method === 'repeat') return offset - Math.floor(offset);
  return method === 'reflect' ? Math.abs(offset - 2 * Math.round(offset / 2)) : offset;
}

/** `matrix` leads from the units that the gradient is measured in to inches. */
export function shadingOf(gradient: XmlElement, matrix: Matrix): Shading {
  const fromInches = invertMatrix(chainMatrices(transformOf(gradient), matrix));
  const offsetOf = offsetIn(gradient);
  const stops = gradient.children.map(({ attributes }) => ({
    offset: Number(attributes.offset),
    ink: inkOf(attributes['stop-color'], attributes['stop-opacity']),
  }));
  return point => {
    const offset = spread(offsetOf(applyMatrix(fromInches, point)), gradient.attributes.spreadMethod);
    const index = stops.findLastIndex(stop => stop.offset <= offset);
    const [before, after] = [stops[index], stops[index + 1]];
    if (!before || !after) return (before ?? after)?.ink ?? inkOf('none');
    return meanInk([
      [before.ink, after.offset - offset],
      [after.ink, offset - before.offset],
    ]);
  };
}

/** Evenly spread over the region. A line so thin that the grid misses it gives points of its outline. */
function samplePoints(region: Region): readonly Point[] {
  const box = keptBounds(region);
  const steps = Array.from({ length: SAMPLES_A_SIDE }, (_, index) => (index + 0.5) / SAMPLES_A_SIDE);
  const inside = steps
    .flatMap(down =>
      steps.map(across => ({ x: box.left + across * boxWidth(box), y: box.top + down * boxHeight(box) })),
    )
    .filter(point => regionContains(region, point));
  return inside.length > 0 ? inside : (region[0] ?? []);
}

/** The mean color of the part of a shaded region that the covers leave showing. */
export function shownInk(shading: Shading, region: Region, covers: readonly Region[] = []): Ink {
  const near = covers.filter(cover => mayTouch(cover, region));
  const points = samplePoints(region);
  const showing = points.filter(
    point => !near.some(cover => boxContainsPoint(keptBounds(cover), point) && regionContains(cover, point)),
  );
  return meanInk((showing.length > 0 ? showing : points).map(point => [shading(point), 1]));
}
