import {
  boxOfBoxes,
  boxRing,
  chainMatrices,
  ORIGIN,
  type Box,
  type CutPiece,
  type Matrix,
  type Size,
} from '@pressleaf/core';
import { strToU8, zipSync } from 'fflate';
import type { FabricLine } from '../artwork';
import { boxOfSize, fitsIn, MIRRORED, MIRRORED_ON_ITS_SIDE, transformBox } from '../geometry/moves';
import { boxOfPosition, largestFirst, nest, shiftTo, type Position, type Orientation } from '../geometry/nesting';
import { GAP_IN, FreeSpace } from '../geometry/freeSpace';
import { silhouetteOf } from '../geometry/silhouette';
import { cutShapesOf, type CutShape } from './cutShapes';

/** What a 12×24 in Cricut mat really cuts. */
export const MAT: Size = { widthIn: 11.5, heightIn: 23.5 };

/** Cricut and Silhouette both read this many units as an inch, whatever the file says. */
const UNITS_PER_INCH = 72;

interface Mirrored {
  readonly shape: CutShape;
  readonly orientations: readonly [Orientation];
}

/** Upright if that fits the area, else on its side; undefined if neither does. */
const mirrorToFit = (box: Box, area: Size): Matrix | undefined =>
  [MIRRORED, MIRRORED_ON_ITS_SIDE].find(mirror => fitsIn(transformBox(box, mirror), area));

export const fitsMat = (box: Box): boolean => mirrorToFit(box, MAT) !== undefined;

export function cutFileName({ code, fabric, look }: FabricLine): string {
  const words =
    (fabric?.sku ?? look.name)
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .match(/[A-Za-z0-9]+/g) ?? [];
  return `${[code, ...words].join('-')}.svg`;
}

/** Each keeps its whole box, so that it can be picked and moved by itself in a cutter's software. */
function mirrored(shape: CutShape): Mirrored {
  const matrix = mirrorToFit(shape.box, MAT) ?? mirrorToFit(shape.box, { ...MAT, heightIn: Infinity }) ?? MIRRORED;
  return { shape, orientations: [{ matrix, silhouette: silhouetteOf([boxRing(transformBox(shape.box, matrix))]) }] };
}

/** One matful under another, then whatever is too large for a mat. */
function layOut(shapes: readonly Mirrored[]): Position<Mirrored>[] {
  const laid: Position<Mirrored>[] = [];
  let top = 0;
  const addBelow = (positions: readonly Position<Mirrored>[]): void => {
    laid.push(
      ...positions.map(position => ({ ...position, corner: { x: position.corner.x, y: position.corner.y + top } })),
    );
    top += boxOfBoxes(positions.map(boxOfPosition)).bottom + GAP_IN;
  };
  for (let waiting = shapes.filter(({ shape }) => fitsMat(shape.box)); waiting.length > 0;) {
    const { positions, leftOver } = nest(waiting, new FreeSpace(boxOfSize(MAT)));
    addBelow(positions);
    waiting = leftOver;
  }
  for (const item of shapes)
    if (!fitsMat(item.shape.box)) addBelow([{ item, orientation: item.orientations[0], corner: ORIGIN }]);
  return laid;
}

const toUnits = (inches: number): number => Math.round(inches * UNITS_PER_INCH * 1000) / 1000 + 0;

function pathData(position: Position<Mirrored>): string {
  const commands: string[] = [];
  for (const [command, ...numbers] of position.item.shape.pathAfter(
    chainMatrices(position.orientation.matrix, shiftTo(position)),
  )) {
    if (command === 'M' && commands.length > 0) commands.push('Z');
    if (command !== 'Z') commands.push(command + numbers.map(toUnits).join(' '));
  }
  return `${commands.join(' ')} Z`;
}

function cutFileOf(line: FabricLine, pieces: readonly CutPiece[]): string {
  const laid = layOut(largestFirst(cutShapesOf(line, pieces).map(mirrored)));
  const { right, bottom } = boxOfBoxes(laid.map(boxOfPosition));
  const size = `width="${Number(right.toFixed(5))}in" height="${Number(bottom.toFixed(5))}in"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" version="1.1" ${size} viewBox="0 0 ${toUnits(right)} ${toUnits(bottom)}">`,
    ...laid.map(
      position => `  <path id="${position.item.shape.id}" fill="${line.look.color}" d="${pathData(position)}"/>`,
    ),
    '</svg>\n',
  ].join('\n');
}

/** A zip of exactly one SVG for each fabric. */
export const zipCutFiles = (lines: readonly FabricLine[], pieces: readonly CutPiece[]): Buffer =>
  Buffer.from(zipSync(Object.fromEntries(lines.map(line => [cutFileName(line), strToU8(cutFileOf(line, pieces))]))));
