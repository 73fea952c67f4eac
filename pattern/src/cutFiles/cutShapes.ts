import { type Box, curvesOf, type CutPiece, type Matrix } from '@pressleaf/core';
import { CLOTH_WIDTH_IN, type Cut } from '@pressleaf/core/yardage';
import svgpath from 'svgpath';
import type { FabricLine } from '../artwork';
import { boxOfSize } from '../geometry/moves';
import { ofFabric } from '../pieces/patternPieces';

/** Something to cut, in inches and the right way round. */
export interface CutShape {
  readonly id: string;
  readonly box: Box;
  /** Its path once it is moved, as absolute M, L, C and Z commands with their numbers. */
  pathAfter(move: Matrix): PathStep[];
}

type PathStep = readonly [command: string, ...numbers: number[]];

function shapeOfPath(id: string, box: Box, pathData: string): CutShape {
  const pathAfter = (move: Matrix): PathStep[] => {
    const steps: PathStep[] = [];
    svgpath(pathData)
      .matrix([...move])
      .iterate(step => void steps.push(step));
    return steps;
  };
  return { id, box, pathAfter };
}

const rectangle = (id: string, widthIn: number, heightIn: number): CutShape =>
  shapeOfPath(id, boxOfSize({ widthIn, heightIn }), `M0 0L${widthIn} 0L${widthIn} ${heightIn}L0 ${heightIn}Z`);

export function rectanglesOf(cut: Cut): CutShape[] {
  if (cut.kind === 'background' || cut.kind === 'backing') {
    return [rectangle(cut.kind, cut.size.widthIn, cut.size.heightIn)];
  }
  if (cut.kind === 'binding') {
    return Array.from({ length: cut.strips }, (_, index) =>
      rectangle(`binding-${index + 1}`, cut.stripWidthIn, CLOTH_WIDTH_IN),
    );
  }
  if (cut.kind !== 'border') return [];
  const lengths = { left: cut.sideIn, right: cut.sideIn, top: cut.topIn, bottom: cut.topIn };
  return Object.entries(lengths).map(([side, lengthIn]) =>
    rectangle(`border-${cut.number}-${side}`, cut.stripWidthIn, lengthIn),
  );
}

/** A fabric's appliqué pieces, or its rectangles if it has none. */
export function cutShapesOf({ fabricId, cuts }: FabricLine, pieces: readonly CutPiece[]): CutShape[] {
  const shapes = ofFabric(pieces, fabricId).map(piece =>
    shapeOfPath(`piece-${piece.label}`, piece.box, curvesOf(piece)),
  );
  return shapes.length > 0 ? shapes : cuts.flatMap(rectanglesOf);
}
