import { pivotMatrix, transformRegion, unite, type Region } from '@pressleaf/core';
import { range } from './points';

export const move = (shape: Region, x: number, y: number): Region => transformRegion(shape, [1, 0, 0, 1, x, y]);

/** Clockwise about x,y. */
export const turn = (shape: Region, degrees: number, x = 0, y = 0): Region =>
  transformRegion(shape, pivotMatrix({ x, y }, degrees));

export const stretch = (shape: Region, across: number, down: number, x = 0, y = 0): Region =>
  transformRegion(shape, [across, 0, 0, down, x - across * x, y - down * y]);

export const scale = (shape: Region, factor: number, x = 0, y = 0): Region => stretch(shape, factor, factor, x, y);

/** The reflection alone. */
export const flip = (shape: Region, axisX = 0): Region => stretch(shape, -1, 1, axisX);

/** The shape together with its reflection. */
export const mirror = (shape: Region, axisX = 0): Region => unite(shape, flip(shape, axisX));

/** Copies spaced evenly around x,y. */
export const radial = (shape: Region, count: number, x = 0, y = 0): Region =>
  unite(...range(count).map(index => turn(shape, (index * 360) / count, x, y)));

export interface PartPlacement {
  readonly x?: number;
  readonly y?: number;
  readonly turn?: number;
  readonly scale?: number;
  readonly flip?: boolean;
}

/** Takes a part drawn around 0,0, then flips, scales, turns and moves it. */
export function place(shape: Region, placement: PartPlacement): Region {
  const sized = scale(placement.flip ? flip(shape) : shape, placement.scale ?? 1);
  return move(turn(sized, placement.turn ?? 0), placement.x ?? 0, placement.y ?? 0);
}
