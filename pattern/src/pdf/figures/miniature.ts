import { boxCenter, boxHeight, boxWidth, chainMatrices, type Box, type Matrix, type Region } from '@pressleaf/core';
import type { Booklet } from '../Booklet';
import { COLORS } from '../theme';

/** Paths are written in whole numbers, which are short and quick to print as text. */
const STEPS_PER_POINT = 10;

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
  const [a, b, c, d, e, f] = chainMatrices(toPage, [STEPS_PER_POINT, 0, 0, STEPS_PER_POINT, 0, 0]);
  let path = '';
  for (const ring of outline) {
    let [lastX, lastY] = [Infinity, Infinity];
    for (const point of ring) {
      const x = Math.round(a * point.x + c * point.y + e);
      const y = Math.round(b * point.x + d * point.y + f);
      // Finer detail than this would only swell the file.
      if (Math.abs(x - lastX) + Math.abs(y - lastY) < STEPS_PER_POINT) continue;
      path += `${x} ${y} ${lastX === Infinity ? 'm' : 'l'}\n`;
      lastX = x;
      lastY = y;
    }
    path += 'h\n';
  }
  booklet.save().scale(1 / STEPS_PER_POINT);
  booklet.lineWidth(lineWidth * STEPS_PER_POINT).lineJoin('round');
  booklet.fillColor(fill).strokeColor(line).addContent(path).fillAndStroke().restore();
}
