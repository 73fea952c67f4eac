import { Path2D } from '@napi-rs/canvas';
import { boxRing, type Box, type Point, type Region } from '@pressleaf/core';
import { boxAround, type Polyline } from '@pressleaf/pattern/layout';

/** A box, rings, or SVG path data. */
export type Shape = Box | Region | string;

export const lineData = (line: Polyline): string =>
  line.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x} ${y}`).join('');

export function pathOf(shape: Shape): Path2D {
  if (typeof shape === 'string') return new Path2D(shape);
  return new Path2D(('left' in shape ? [boxRing(shape)] : shape).map(ring => `${lineData(ring)}Z`).join(''));
}

export function rounded({ left, top, right, bottom }: Box, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  return (
    `M${left + radius} ${top}H${right - radius}${arc} ${right} ${top + radius}V${bottom - radius}` +
    `${arc} ${right - radius} ${bottom}H${left + radius}${arc} ${left} ${bottom - radius}V${top + radius}` +
    `${arc} ${left + radius} ${top}Z`
  );
}

export const disc = (center: Point, radius: number): string =>
  rounded(boxAround(center, 2 * radius, 2 * radius), radius);
