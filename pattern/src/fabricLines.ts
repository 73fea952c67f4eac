import type { CutPiece, FabricLook, Size } from '@pressleaf/core';
import { CLOTH_WIDTH_IN, INCHES_PER_YARD, type MaterialLine } from '@pressleaf/core/yardage';

/** A line of the materials list whose fabric is known, as all of a pattern's are. */
export interface FabricLine extends MaterialLine {
  readonly look: FabricLook;
}

export const hasLook = (line: MaterialLine): line is FabricLine => line.look !== undefined;

/** The cloth that is bought, with its selvages at the left and right. */
export const clothOf = ({ buyYards }: FabricLine): Size => ({
  widthIn: CLOTH_WIDTH_IN,
  heightIn: buyYards * INCHES_PER_YARD,
});

export function lineOf({ placed: { placement } }: CutPiece, lines: readonly FabricLine[]): FabricLine {
  const line = lines.find(({ fabricId }) => fabricId === placement.fabricId);
  if (!line) throw new Error(`The materials do not list the fabric "${placement.fabricId}"`);
  return line;
}
