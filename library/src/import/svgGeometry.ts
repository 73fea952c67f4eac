import { Path2D, StrokeCap, StrokeJoin } from '@napi-rs/canvas';
import {
  boxHeight,
  boxWidth,
  chainMatrices,
  determinant,
  fillEvenOdd,
  regionBounds,
  transformRegion,
  unite,
  type Matrix,
  type Region,
} from '@pressleaf/core';
import svgpath from 'svgpath';
import { svgRings } from '../svgRings';
import type { XmlElement } from './xml';

const FLATTEN_TOLERANCE_IN = 0.0025;
/** Skia outlines a stroke to within a quarter of its unit. */
const SKIA_UNITS_PER_INCH = 500;
/** A line that ends this near its start is closed, whether or not the file says so. */
const CLOSING_GAP_IN = 0.02;
const CAPS: Record<string, StrokeCap> = { round: StrokeCap.Round, square: StrokeCap.Square };
const JOINS: Record<string, StrokeJoin> = { round: StrokeJoin.Round, bevel: StrokeJoin.Bevel };

export const numbersIn = (text = ''): number[] => (text.match(/-?[\d.]+(e[+-]?\d+)?/g) ?? []).map(Number);

/** resvg writes every transform as one `matrix()`. */
export function transformOf({ attributes }: XmlElement): Matrix {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = numbersIn(attributes.transform ?? attributes.gradientTransform);
  return [a, b, c, d, e, f];
}

/** Leads from units that run from 0 to 1 across a region's bounds. */
export function boundsMatrix(region: Region): Matrix {
  const box = regionBounds(region);
  return [boxWidth(box) || 1, 0, 0, boxHeight(box) || 1, box.left, box.top];
}

const scaleOf = (matrix: Matrix): number => Math.sqrt(Math.abs(determinant(matrix)));

export function ringsOf(pathData: string, matrix: Matrix): Region {
  const stretch = Math.max(Math.hypot(matrix[0], matrix[1]), Math.hypot(matrix[2], matrix[3]));
  return transformRegion(svgRings(pathData, FLATTEN_TOLERANCE_IN / stretch), matrix);
}

export function fillRegion({ attributes }: XmlElement, matrix: Matrix): Region {
  const rings = ringsOf(attributes.d ?? '', matrix);
  return (attributes['fill-rule'] ?? attributes['clip-rule']) === 'evenodd' ? fillEvenOdd(rings) : unite(rings);
}

/** What the closed parts of a path enclose, where a loop inside another is a hole. */
export function enclosedBy({ attributes }: XmlElement, matrix: Matrix): { region: Region; hasOpenLines: boolean } {
  const lines = (attributes.d ?? '').split(/(?=M)/);
  const loops = lines.flatMap(line =>
    ringsOf(line, matrix).filter(ring => {
      const [start, end] = [ring[0], ring.at(-1)];
      return line.includes('Z') || (start && end && Math.hypot(end.x - start.x, end.y - start.y) < CLOSING_GAP_IN);
    }),
  );
  return { region: fillEvenOdd(loops), hasOpenLines: loops.length < lines.length };
}

export const strokeWidthIn = ({ attributes }: XmlElement, matrix: Matrix): number =>
  Number(attributes['stroke-width'] ?? 1) * scaleOf(matrix);

export function strokeRegion({ attributes }: XmlElement, matrix: Matrix, widthIn: number): Region {
  const zoom = scaleOf(matrix) * SKIA_UNITS_PER_INCH;
  const width = widthIn * SKIA_UNITS_PER_INCH;
  const line = new Path2D(
    svgpath(attributes.d ?? '')
      .scale(zoom)
      .round(3)
      .toString(),
  );
  const [dash = 0, gap = 0] = numbersIn(attributes['stroke-dasharray']).map(length => length * zoom);
  // Gaps much finer than the line would only be closed again.
  if (gap > width / 4) line.dash(dash, gap, Number(attributes['stroke-dashoffset'] ?? 0) * zoom);
  line.stroke({
    width,
    cap: CAPS[attributes['stroke-linecap'] ?? ''] ?? StrokeCap.Butt,
    join: JOINS[attributes['stroke-linejoin'] ?? ''] ?? StrokeJoin.Miter,
    miterLimit: Number(attributes['stroke-miterlimit'] ?? 4),
  });
  return unite(ringsOf(line.toSVGString(), chainMatrices([1 / zoom, 0, 0, 1 / zoom, 0, 0], matrix)));
}
