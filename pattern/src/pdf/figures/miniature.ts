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

/** The path of a small picture of an outline, which the matrix takes to the page's points. */
export function miniaturePath(outline: Region, toPage: Matrix): string {
  const { 0: a, 1: b, 2: c, 3: d, 4: e, 5: f } = chainMatrices(toPage, [STEPS_PER_POINT, 0, 0, STEPS_PER_POINT, 0, 0]);
  const lines: string[] = [];
  for (const ring of outline) {
    let lastX = 0;
    let lastY = 0;
    let operator = 'm';
    for (const point of ring) {
      const x = Math.round(a * point.x + c * point.y + e);
      const y = Math.round(b * point.x + d * point.y + f);
      // Finer detail than this would only swell the file.
      if (operator === 'l' && Math.abs(x - lastX) + Math.abs(y - lastY) < STEPS_PER_POINT) continue;
      lines.push(`${x} ${y} ${operator}`);
      lastX = x;
      lastY = y;
      operator = 'l';
    }
    lines.push('h');
  }
  return lines.join('\n');
}

export function paintMiniature(booklet: Booklet, path: string, paint: Paint): void {
  const { fill, line = COLORS.ink, lineWidth = 0.35 } = paint;
  booklet.save().scale(1 / STEPS_PER_POINT);
  booklet.lineWidth(lineWidth * STEPS_PER_POINT).lineJoin('round');
  booklet.fillColor(fill).strokeColor(line).addContent(path).fillAndStroke().restore();
}

/** A small, filled picture of an outline. */
export const drawMiniature = (booklet: Booklet, outline: Region, toPage: Matrix, paint: Paint): void =>
  paintMiniature(booklet, miniaturePath(outline, toPage), paint);
