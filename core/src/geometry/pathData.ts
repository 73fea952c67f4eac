import svgpath from 'svgpath';
import { LIMITS } from '../limits';
import { flattenCubic, type Cubic } from './cubic';
import type { Point } from './point';
import type { Region } from './region';

/** How far the straight edges that stand in for a curve may stray from it. */
export const FLATTEN_TOLERANCE_IN = 0.003;

/** Whether text is what a piece may hold: closed, absolute M/L/C/Z paths of a sane size. */
export function isPathData(text: string): boolean {
  if (!/^\s*M[MLCZ\d\s.,e+-]*$/.test(text) || !text.trimEnd().endsWith('Z')) return false;
  let drawn = 0;
  let inRange = true;
  // svgpath yields no segments when the text does not parse.
  svgpath(text).iterate(([command, ...numbers]) => {
    if (command === 'L' || command === 'C') drawn += 1;
    inRange &&= numbers.every(value => Math.abs(value) <= LIMITS.motifSideIn);
  });
  return drawn > 0 && inRange;
}

/** One ring a subpath, wound as written. */
export function flattenPath(pathData: string, tolerance = FLATTEN_TOLERANCE_IN): Region {
  const rings: Point[][] = [];
  let ring: Point[] = [];
  svgpath(pathData).iterate((segment, _index, x0, y0) => {
    if (segment[0] === 'M') rings.push((ring = []));
    if (segment[0] === 'M' || segment[0] === 'L') ring.push({ x: segment[1], y: segment[2] });
    if (segment[0] !== 'C') return;
    const [, x1, y1, x2, y2, x3, y3] = segment;
    const cubic: Cubic = [
      { x: x0, y: y0 },
      { x: x1, y: y1 },
      { x: x2, y: y2 },
      { x: x3, y: y3 },
    ];
    for (const point of flattenCubic(cubic, tolerance)) ring.push(point);
  });
  return rings;
}

/** A region as straight edges, for drawing. A piece's outline is fitted with curves instead. */
export const polygonPath = (region: Region, decimals: number): string =>
  region.map(ring => `M${ring.map(({ x, y }) => `${x.toFixed(decimals)} ${y.toFixed(decimals)}`).join('L')}Z`).join('');
