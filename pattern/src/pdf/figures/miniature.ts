import {
  applyMatrix,
  boxCenter,
  boxHeight,
  boxWidth,
  determinant,
  distance,
  type Box,
  type Matrix,
  type Point,
  type Region,
} from '@pressleaf/core';
import type { Booklet } from '../Booklet';
import { COLORS } from '../theme';

/** In points. Vertices closer together than this would only swell the file. */
const FINEST_DETAIL = 1;

export interface Paint {
  readonly fill: string;
  readonly line?: string;
  readonly lineWidth?: number;
}

/** A color thinned with white, so that ink still reads on it. A strength of 1 is the color itself. */
export const tintOf = (hex: string, strength: number): string =>
  hex.replace(/[0-9a-f]{2}/g, channel =>
    Math.round(255 - (255 - parseInt(channel, 16)) * strength)
      .toString(16)
      .padStart(2, '0'),
  );

/** Scales a box as large as fits in the middle of another. */
export function fitInto(content: Box, room: Box): Matrix {
  const scale = Math.min(boxWidth(room) / boxWidth(content), boxHeight(room) / boxHeight(content));
  const [from, to] = [boxCenter(content), boxCenter(room)];
  return [scale, 0, 0, scale, to.x - scale * from.x, to.y - scale * from.y];
}

/** A small, filled picture of an outline, which the matrix takes to the page's points. */
export function drawMiniature(
  booklet: Booklet,
  outline: Region,
  toPage: Matrix,
  { fill, line = COLORS.ink, lineWidth = 0.35 }: Paint,
): void {
  const finestIn = FINEST_DETAIL / Math.sqrt(Math.abs(determinant(toPage)));
  let path = '';
  for (const ring of outline) {
    let last: Point | undefined;
    for (const point of ring) {
      if (last && distance(last, point) < finestIn) continue;
      const { x, y } = applyMatrix(toPage, point);
      path += `${Math.round(10 * x) / 10} ${Math.round(10 * y) / 10} ${last ? 'l' : 'm'}\n`;
      last = point;
    }
    path += 'h\n';
  }
  booklet.lineWidth(lineWidth).lineJoin('round').fillColor(fill).strokeColor(line).addContent(path).fillAndStroke();
}
