import { boxRing, type Box, type Region } from '@pressleaf/core';
import type { Cut } from '@pressleaf/core/yardage';
import svgpath from 'svgpath';
import type { FabricLine } from '../artwork';
import { ofFabric, type CutPiece, type PatternPieces } from '../pieces/patternPieces';

/** Something to cut, in inches and the right way round. */
export interface CutShape {
  readonly id: string;
  readonly path: ReturnType<typeof svgpath>;
  readonly box: Box;
}

const pathOfRegion = (region: Region): CutShape['path'] =>
  svgpath(region.map(ring => `M${ring.map(({ x, y }) => `${x} ${y}`).join('L')}Z`).join(''));

/** A whole piece keeps its curves, which a blade follows more smoothly than short lines. */
function pieceShape(id: string, { placed, outline, box, trimmed }: CutPiece): CutShape {
  return { id, box, path: trimmed ? pathOfRegion(outline) : svgpath(placed.piece.pathData).matrix([...placed.matrix]) };
}

function rectangle(id: string, widthIn: number, heightIn: number): CutShape {
  const box = { left: 0, top: 0, right: widthIn, bottom: heightIn };
  return { id, box, path: pathOfRegion([boxRing(box)]) };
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
