import { Path2D, StrokeCap, StrokeJoin } from '@napi-rs/canvas';
import {
  chainMatrices,
  determinant,
  fillEvenOdd,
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
const CAPS: Record<string, StrokeCap> = { round: StrokeCap.Round, square: StrokeCap.Square };
const JOINS: Record<string, StrokeJoin> = { round: StrokeJoin.Round, bevel: StrokeJoin.Bevel };

export const numbersIn = (text = ''): number[] => (text.match(/-?[\d.]+(e[+-]?\d+)?/g) ?? []).map(Number);

/** resvg writes every transform as one `matrix()`. */
export function transformOf({ attributes }: XmlElement): Matrix {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = numbersIn(attributes.transform);
  return [a, b, c, d, e, f];
}

const scaleOf = (matrix: Matrix): number => Math.sqrt(Math.abs(determinant(matrix)));

function ringsOf(pathData: string, matrix: Matrix): Region {
  const stretch = Math.max(Math.hypot(matrix[0], matrix[1]), Math.hypot(matrix[2], matrix[3]));
  return transformRegion(svgRings(pathData, FLATTEN_TOLERANCE_IN / stretch), matrix);
}

export function fillRegion({ attributes }: XmlElement, matrix: Matrix): Region {
  const rings = ringsOf(attributes.d ?? '', matrix);
  return (attributes['fill-rule'] ?? attributes['clip-rule']) === 'evenodd' ? fillEvenOdd(rings) : unite(rings);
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
