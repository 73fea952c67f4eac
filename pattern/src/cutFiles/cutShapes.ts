import {
  type Box,
  boxRing,
  chainMatrices,
  type CutPiece,
  type Matrix,
  type PlacedPiece,
  type Region,
  transformRegion,
} from '@pressleaf/core';
import type { Cut } from '@pressleaf/core/yardage';
import svgpath from 'svgpath';
import type { FabricLine } from '../artwork';
import { boxOfSize } from '../geometry/moves';
import { ofFabric, type PatternPieces } from '../pieces/patternPieces';

/** Something to cut, in inches and the right way round. */
export interface CutShape {
  readonly id: string;
  readonly box: Box;
  /** Its path once it is moved, as absolute M, L, C and Z commands with their numbers. */
  pathAfter(move: Matrix): PathStep[];
}

type PathStep = readonly [command: string, ...numbers: number[]];

const polygonPath = (region: Region, move: Matrix): PathStep[] =>
  transformRegion(region, move).flatMap(ring => ring.map(({ x, y }, index): PathStep => [index ? 'L' : 'M', x, y]));

function curvedPath({ piece, matrix }: PlacedPiece, move: Matrix): PathStep[] {
  const steps: PathStep[] = [];
  svgpath(piece.pathData)
    .matrix([...chainMatrices(matrix, move)])
    .iterate(step => void steps.push(step));
  return steps;
}

/** A whole piece keeps its curves, which a blade follows more smoothly than short lines. */
function pieceShape(id: string, { placed, outline, box, trimmed }: CutPiece): CutShape {
  return { id, box, pathAfter: move => (trimmed ? polygonPath(outline, move) : curvedPath(placed, move)) };
}

function rectangle(id: string, widthIn: number, heightIn: number): CutShape {
  const box = boxOfSize({ widthIn, heightIn });
  return { id, box, pathAfter: move => polygonPath([boxRing(box)], move) };
}

export function rectanglesOf(cut: Cut): CutShape[] {
  if (cut.kind === 'background' || cut.kind === 'backing') {
    return [rectangle(cut.kind, cut.size.widthIn, cut.size.heightIn)];
  }
  if (cut.kind !== 'border') return [];
  const lengths = { left: cut.sideIn, right: cut.sideIn, top: cut.topIn, bottom: cut.topIn };
  return Object.entries(lengths).map(([side, lengthIn]) =>
    rectangle(`border-${cut.number}-${side}`, cut.stripWidthIn, lengthIn),
  );
}

/** A fabric's appliqué pieces, or its rectangles if it has none. */
export function cutShapesOf({ fabricId, cuts }: FabricLine, { onQuilt, offQuilt }: PatternPieces): CutShape[] {
  const pieces = [
    ...ofFabric(onQuilt, fabricId).map(piece => pieceShape(`piece-${piece.number}`, piece)),
    ...ofFabric(offQuilt, fabricId).map((piece, index) => pieceShape(`off-quilt-${index + 1}`, piece)),
  ];
  return pieces.length > 0 ? pieces : cuts.flatMap(rectanglesOf);
}
