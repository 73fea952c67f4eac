import type { Mat } from '@pressleaf/core/api';
import { boxOfSize } from '../geometry/moves';
import { writeMatKey } from '../pdf/matKey/writeMatKey';
import { COLORS } from '../pdf/theme';
import { planPieces, type PlanRequest } from '../plan';
import { shapeOfBox, sheetOf, type CutSheet } from './cutShapes';
import { dxfOf, svgOf, zipOf, type NamedFile } from './formats';
import { matfulsOf, TEST_SQUARE_FILE } from './matfuls';

export interface MatFiles {
  /** An SVG and a DXF for each matful and for the test square, and the key. */
  readonly zip: Buffer;
  /** The key by itself, a PDF. */
  readonly key: Buffer;
}

const inBothFormats = (fileName: string, sheet: CutSheet, color: string): NamedFile[] => [
  [`${fileName}.svg`, svgOf(sheet, color)],
  [`${fileName}.dxf`, dxfOf(sheet)],
];

/** Throws `MissingArtworkError` or `LimitError`, both with a message fit to show. */
export async function generateMatFiles(request: PlanRequest, mat: Mat): Promise<MatFiles> {
  const plan = planPieces(request);
  const matfuls = matfulsOf(plan, mat);
  const key = await writeMatKey(plan, mat, matfuls);
  const testSquare = sheetOf([shapeOfBox('test-square', boxOfSize({ widthIn: 1, heightIn: 1 }))]);
  const zip = zipOf([
    ['key.pdf', key],
    ...inBothFormats(TEST_SQUARE_FILE, testSquare, COLORS.blue),
    ...matfuls.flatMap(({ fileName, sheet, line }) => inBothFormats(fileName, sheet, line.look.color)),
  ]);
  return { zip, key };
}
