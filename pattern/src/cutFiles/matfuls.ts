import { boxWidth, chainMatrices, IDENTITY, nearestEighth, type Box, type CutPiece, type Size } from '@pressleaf/core';
import type { Mat } from '@pressleaf/core/api';
import { QUARTER_TURN } from '@pressleaf/core/yardage';
import type { FabricLine } from '../fabricLines';
import { sizeOfBox, transformBox } from '../geometry/moves';
import { piecesByLabel } from '../pieces/patternPieces';
import { shapeOfPiece, sheetOf, type CutSheet } from './cutShapes';
import { matPatchesOf } from './matPatches';
import { isCutOnMat, MATS } from './mats';

export const TEST_SQUARE_FILE = 'test-square-1x1in';

interface Cutting {
  readonly lines: readonly FabricLine[];
  readonly pieces: readonly CutPiece[];
}

/** What the machine cuts in one go, from one patch of one fabric. */
export interface Matful {
  /** From 1. */
  readonly number: number;
  /** Without an extension. It ends in the sheet's size, since some software opens a file at another. */
  readonly fileName: string;
  readonly line: FabricLine;
  readonly onCloth: Box;
  /** As it lies on the mat. */
  readonly patch: Size;
  /** The patch is wider than the mat, so it lies with the top of the cloth to the right. */
  readonly isTurned: boolean;
  readonly sheet: CutSheet;
}

/** In decimals, as cutter software shows it. */
const decimalSize = ({ widthIn, heightIn }: Size): string => `${widthIn.toFixed(2)}x${heightIn.toFixed(2)}in`;

export function matfulsOf({ lines, pieces }: Cutting, mat: Mat): Matful[] {
  const byLabel = piecesByLabel(pieces);
  const patches = lines.flatMap(line => matPatchesOf(line, byLabel, mat).map(patch => ({ line, ...patch })));
  const digits = Math.max(2, String(patches.length).length);
  return patches.map(({ line, box, pieces: laid }, index) => {
    const number = index + 1;
    const isTurned = nearestEighth(boxWidth(box)) > MATS[mat].widthIn;
    const turn = isTurned ? QUARTER_TURN : IDENTITY;
    const inOrder = laid.toSorted(
      (a, b) => a.piece.number - b.piece.number || a.piece.label.localeCompare(b.piece.label),
    );
    const sheet = sheetOf(inOrder.map(({ piece, matrix }) => shapeOfPiece(piece, chainMatrices(matrix, turn))));
    const fileName = `mat-${String(number).padStart(digits, '0')}-fabric-${line.code}-${decimalSize(sheet)}`;
    return { number, fileName, line, onCloth: box, patch: sizeOfBox(transformBox(box, turn)), isTurned, sheet };
  });
}

/** The appliqué that is too large for the mat, in fusing order. */
export function piecesCutByHand({ lines, pieces }: Cutting, mat: Mat): CutPiece[] {
  const onMats = lines.flatMap(line => line.layout.filter(area => isCutOnMat(area, mat)));
  const labels = new Set(onMats.map(area => area.label));
  return pieces.filter(piece => !labels.has(piece.label));
}
