import {
  applyMatrix,
  boxCenter,
  boxHeight,
  boxRing,
  boxWidth,
  chainMatrices,
  regionBounds,
  type Box,
  type Matrix,
  type Point,
} from '@pressleaf/core';
import type { Mat } from '@pressleaf/core/api';
import { roundUp } from '@pressleaf/core/yardage';
import { clothOf, type FabricLine } from '../../fabricLines';
import { outlineInFile } from '../../cutFiles/cutShapes';
import type { Matful } from '../../cutFiles/matfuls';
import { isCutOnMat, MAT_MARGIN_IN, MATS } from '../../cutFiles/mats';
import { boxOfSize, transformBox } from '../../geometry/moves';
import { roomiestSpot } from '../../geometry/spot';
import type { Booklet } from '../Booklet';
import { drawMiniature, tintOf } from '../figures/miniature';
import type { Figure } from '../table';
import { COLORS, TYPE, type TextStyle } from '../theme';

/** Points to the inch. At this scale the numbers of two tiny pieces still stand apart. */
const MAT_SCALE = 24;
const LONG_MAT_SCALE = 20;
const MAT_WIDTH_IN = MATS['12x12'].widthIn;
export const FIGURE_WIDTH = MAT_SCALE * MAT_WIDTH_IN;
const CLOTH_SCALE = 4;
const TALLEST_CLOTH = 220;
/** A piece with this much room round its middle gets a larger number. */
const ROOMY_IN = 0.3;

function writeAt(booklet: Booklet, text: string, style: TextStyle, { x, y }: Point): void {
  const width = booklet.widthOfText(text, style) + 1;
  booklet.caption(text, style, { x: x - width / 2, y: y - style.leading / 2, width, align: 'center' });
}

/** Upright, such a patch would take a page to itself, so it is drawn on its side. */
export const isLong = ({ patch }: Matful): boolean => roundUp(patch.heightIn) > MAT_WIDTH_IN;

/** The part of the mat's grid that is used, with the patch in its corner and each piece numbered. */
export function matFigure(booklet: Booklet, matful: Matful): Figure {
  const { line, patch, sheet } = matful;
  const onItsSide = isLong(matful);
  const scale = onItsSide ? LONG_MAT_SCALE : MAT_SCALE;
  const columns = onItsSide ? MATS['12x24'].heightIn : MAT_WIDTH_IN;
  const rows = Math.max(2, roundUp(onItsSide ? patch.widthIn : patch.heightIn));
  const height = scale * rows;
  return {
    height,
    draw({ x, y }) {
      const toPage: Matrix = onItsSide ? [0, -scale, scale, 0, x, y + height] : [scale, 0, 0, scale, x, y];
      for (let row = 0; row <= rows; row++) booklet.rule(x, y + row * scale, columns * scale);
      for (let column = 0; column <= columns; column++) {
        booklet.moveTo(x + column * scale, y).lineTo(x + column * scale, y + height);
      }
      booklet.stroke(COLORS.rule);
      const cloth = { fill: tintOf(line.look.color, 0.14), lineWidth: 0.9 };
      drawMiniature(booklet, [boxRing(boxOfSize(patch))], toPage, cloth);
      const sheetToPage = chainMatrices([1, 0, 0, 1, MAT_MARGIN_IN, MAT_MARGIN_IN], toPage);
      const paint = { fill: tintOf(line.look.color, 0.42), line: COLORS.gray };
      const shapes = sheet.shapes.map(shape => ({ label: shape.label, outline: outlineInFile(shape) }));
      for (const { outline } of shapes) drawMiniature(booklet, outline, sheetToPage, paint);
      for (const { label, outline } of shapes) {
        const spot = roomiestSpot(outline);
        const style = spot && spot.clearanceIn > ROOMY_IN ? TYPE.cellStrong : TYPE.tiny;
        writeAt(booklet, label, style, applyMatrix(sheetToPage, spot?.point ?? boxCenter(regionBounds(outline))));
      }
    },
  };
}

/** The cloth that is bought, with each mat's patch in color, and in white whatever is cut by hand. */
export function clothFigure(booklet: Booklet, mat: Mat, line: FabricLine, matfuls: readonly Matful[]): Figure {
  const cloth = clothOf(line);
  const scale = Math.min(CLOTH_SCALE, TALLEST_CLOTH / cloth.heightIn);
  return {
    height: scale * cloth.heightIn,
    draw({ x, y }) {
      const toPage: Matrix = [scale, 0, 0, scale, x, y];
      const paint = { fill: tintOf(line.look.color, 0.14), line: COLORS.gray };
      drawMiniature(booklet, [boxRing(boxOfSize(cloth))], toPage, { ...paint, lineWidth: 0.9 });
      const writeIn = (box: Box, name: string, style: TextStyle, ifCramped: string): void => {
        const onPage = transformBox(box, toPage);
        const fits = booklet.widthOfText(name, style) < boxWidth(onPage) && style.size < boxHeight(onPage);
        writeAt(booklet, fits ? name : ifCramped, style, boxCenter(onPage));
      };
      for (const { box, kind, label } of line.layout.filter(area => !isCutOnMat(area, mat))) {
        drawMiniature(booklet, [boxRing(box)], toPage, { ...paint, fill: COLORS.paper });
        writeIn(box, kind === 'applique' ? `Piece ${label}` : label, TYPE.note, '');
      }
      for (const { onCloth, number } of matfuls) {
        drawMiniature(booklet, [boxRing(onCloth)], toPage, { fill: tintOf(line.look.color, 0.42) });
        writeIn(onCloth, `Mat ${number}`, TYPE.tiny, String(number));
      }
    },
  };
}
