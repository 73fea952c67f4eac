import { boxHeight, boxOfBoxes, type Box, type Matrix, type Point, type Size } from '@pressleaf/core';
import { strToU8, zipSync } from 'fflate';
import type { FabricLine } from '../artwork';
import { MIRRORED, mirrorToFit, shiftBy, transformBox } from '../geometry/moves';
import { fitsIn, packFromTop, tallestFirst } from '../geometry/skyline';
import type { PatternPieces } from '../pieces/patternPieces';
import { cutShapesOf, type CutShape } from './cutShapes';

/** What a 12×24 in Cricut mat really cuts. */
export const MAT: Size = { widthIn: 11.5, heightIn: 23.5 };

/** Cricut and Silhouette both read this many units as an inch, whatever the file says. */
const UNITS_PER_INCH = 72;
const GAP_IN = 0.25;

interface Mirrored {
  readonly shape: CutShape;
  readonly mirror: Matrix;
  readonly box: Box;
}

type Laid = Mirrored & { readonly shift: Point };

export const fitsMat = (box: Box): boolean => mirrorToFit(box, MAT) !== undefined;

export function cutFileName({ code, fabric }: FabricLine): string {
  const words =
    fabric.sku
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .match(/[A-Za-z0-9]+/g) ?? [];
  return `${[code, ...words].join('-')}.svg`;
}

function mirrored(shape: CutShape): Mirrored {
  const mirror = mirrorToFit(shape.box, MAT) ?? mirrorToFit(shape.box, { ...MAT, heightIn: Infinity }) ?? MIRRORED;
  return { shape, mirror, box: transformBox(shape.box, mirror) };
}

/** One matful under another, then whatever is too large for a mat. */
function layOut(shapes: readonly Mirrored[]): Laid[] {
  const laid: Laid[] = [];
  let top = 0;
  for (let waiting = shapes.filter(({ box }) => fitsIn(box, MAT)); waiting.length > 0;) {
    const { placed, leftOver, usedHeightIn } = packFromTop(waiting, MAT, GAP_IN);
    for (const { item, shift } of placed) laid.push({ ...item, shift: { x: shift.x, y: shift.y + top } });
    top += usedHeightIn + GAP_IN;
    waiting = leftOver;
  }
  for (const item of shapes.filter(({ box }) => !fitsIn(box, MAT))) {
    laid.push({ ...item, shift: { x: -item.box.left, y: top - item.box.top } });
    top += boxHeight(item.box) + GAP_IN;
  }
  return laid;
}

const toUnits = (inches: number): number => Math.round(inches * UNITS_PER_INCH * 1000) / 1000 + 0;

function pathData({ shape, mirror, shift }: Laid): string {
  const commands: string[] = [];
  shape.path
    .matrix([...mirror])
    .translate(shift.x, shift.y)
    .iterate(([command, ...numbers]) => {
      if (command === 'M' && commands.length > 0) commands.push('Z');
      if (command !== 'Z') commands.push(command + numbers.map(toUnits).join(' '));
    });
  return `${commands.join(' ')} Z`;
}

function cutFileOf(line: FabricLine, pieces: PatternPieces): string {
  const laid = layOut(tallestFirst(cutShapesOf(line, pieces).map(mirrored)));
  const { right, bottom } = boxOfBoxes(laid.map(({ box, shift }) => transformBox(box, shiftBy(shift))));
  const size = `width="${Number(right.toFixed(5))}in" height="${Number(bottom.toFixed(5))}in"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" version="1.1" ${size} viewBox="0 0 ${toUnits(right)} ${toUnits(bottom)}">`,
    ...laid.map(item => `  <path id="${item.shape.id}" fill="${line.fabric.color}" d="${pathData(item)}"/>`),
    '</svg>\n',
  ].join('\n');
}

/** A zip of exactly one SVG for each fabric. */
export function zipCutFiles(lines: readonly FabricLine[], pieces: PatternPieces): Buffer {
  const files = lines.map(line => [cutFileName(line), strToU8(cutFileOf(line, pieces))] as const);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
