import {
  batchesOf,
  boxCenter,
  boxHeight,
  boxRing,
  boxWidth,
  chainMatrices,
  groupBy,
  type CutPiece,
  type Matrix,
} from '@pressleaf/core';
import { CLOTH_WIDTH_IN, type ClothArea } from '@pressleaf/core/yardage';
import { clothOf, type FabricLine } from '../../fabricLines';
import { boxOfSize, transformBox } from '../../geometry/moves';
import { piecesByLabel } from '../../pieces/patternPieces';
import type { Plan } from '../../plan';
import type { Booklet, Frame } from '../Booklet';
import { drawMiniature, tintOf } from '../figures/miniature';
import { heading, introduction, SIDE_MARGIN, textWidth, type Block } from '../flow';
import type { Figure } from '../table';
import { COLORS, TYPE } from '../theme';
import { inches, yards } from '../words';

const COLUMNS = 3;
const GUTTER = 12;
/** Longer cloth is drawn across the page, and not down it. */
const LONGEST_UPRIGHT_IN = 45;
/** Points to the inch. */
const MOST_SIDEWAYS_SCALE = 3;
const MOST_LISTED = 60;
const STRENGTH = { cloth: 0.12, cut: 0.42 };

const lengthOf = (line: FabricLine): number => clothOf(line).heightIn;

/** Narrow strips and small patches have no room for their names, so everything is also listed. */
function rowList({ layout }: FabricLine): string {
  const patches = layout.filter(area => area.matrix);
  const rows = [...groupBy(patches.slice(0, MOST_LISTED), area => area.box.top).values()];
  const pieces =
    `${patches.length === 1 ? 'Piece' : 'Pieces'} ${rows.map(row => row.map(area => area.label).join(', ')).join(' / ')}` +
    (patches.length > MOST_LISTED ? ' and the smaller ones' : '');
  const nameOf = ({ kind, label, matrix }: ClothArea): string => {
    if (matrix) return pieces;
    return kind === 'applique' ? `Panels for piece ${label}` : label;
  };
  return [...new Set(layout.map(nameOf))].join(' / ');
}

function drawArea(booklet: Booklet, area: ClothArea, piece: CutPiece | undefined, toPage: Matrix, color: string): void {
  const cut = tintOf(color, STRENGTH.cut);
  const paint = area.matrix ? { fill: tintOf(color, STRENGTH.cloth), line: COLORS.rule } : { fill: cut };
  drawMiniature(booklet, [boxRing(area.box)], toPage, paint);
  if (area.matrix && piece)
    drawMiniature(booklet, piece.outline, chainMatrices(area.matrix, toPage), { fill: cut, line: COLORS.muted });
  const box = transformBox(area.box, toPage);
  if (booklet.widthOfText(area.label, TYPE.tiny) + 2 > boxWidth(box) || boxHeight(box) < TYPE.tiny.leading) return;
  const y = boxCenter(box).y - TYPE.tiny.leading / 2;
  booklet.caption(area.label, TYPE.tiny, { x: box.left, y, width: boxWidth(box), align: 'center' });
}

function layoutFigure(
  booklet: Booklet,
  line: FabricLine,
  pieces: ReadonlyMap<string, CutPiece>,
  width: number,
): Figure {
  const { code, look, layout, buyYards } = line;
  const isSideways = lengthOf(line) > LONGEST_UPRIGHT_IN;
  const scale = isSideways ? Math.min(width / lengthOf(line), MOST_SIDEWAYS_SCALE) : width / CLOTH_WIDTH_IN;
  const clothHeight = scale * (isSideways ? CLOTH_WIDTH_IN : lengthOf(line));
  const notes = [
    isSideways && 'Selvages at the top and bottom.',
    look.directional && (isSideways ? 'Top of the print at the left.' : 'Print runs upright.'),
    rowList(line),
  ];
  const note = notes.filter(Boolean).join(' ');
  const titleHeight = TYPE.cellStrong.leading + 1;
  return {
    height: titleHeight + clothHeight + (note ? 2 + booklet.heightOfText(note, TYPE.diagram, width) : 0),
    draw({ x, y }: Frame) {
      const top = y + titleHeight;
      const amount = yards(buyYards);
      booklet.caption(`${code} · ${look.name}`, TYPE.cellStrong, {
        x,
        y,
        width: width - booklet.widthOfText(amount, TYPE.cell) - 4,
      });
      booklet.caption(amount, TYPE.cell, { x, y, width: isSideways ? scale * lengthOf(line) : width, align: 'right' });
      const toPage: Matrix = isSideways ? [0, -scale, scale, 0, x, top + clothHeight] : [scale, 0, 0, scale, x, top];
      drawMiniature(booklet, [boxRing(boxOfSize(clothOf(line)))], toPage, {
        fill: tintOf(look.color, STRENGTH.cloth),
        lineWidth: 0.9,
        line: COLORS.gray,
      });
      for (const area of layout) drawArea(booklet, area, pieces.get(area.label), toPage, look.color);
      if (note) booklet.paragraph(note, TYPE.diagram, { x, y: top + clothHeight + 2, width });
    },
  };
}

/** A drawing of each fabric as it is bought, with all that is cut from it. */
export function cuttingLayouts(booklet: Booklet, plan: Plan): Block[] {
  const pieces = piecesByLabel(plan.pieces);
  const rowOf = (lines: readonly FabricLine[], columns: number): Block => {
    const width = (textWidth(booklet) - (columns - 1) * GUTTER) / columns;
    const figures = lines.map(line => layoutFigure(booklet, line, pieces, width));
    return {
      height: Math.max(...figures.map(figure => figure.height)),
      spaceAbove: 10,
      draw: y =>
        figures.forEach((figure, column) => figure.draw({ x: SIDE_MARGIN + column * (width + GUTTER), y, width })),
    };
  };
  const long = plan.lines.filter(line => lengthOf(line) > LONGEST_UPRIGHT_IN);
  const short = plan.lines.filter(line => !long.includes(line));
  return [
    heading(booklet, 'Cutting layouts'),
    introduction(
      booklet,
      `Each drawing shows ${inches(CLOTH_WIDTH_IN)} wide cloth from the wrong side, with its selvages at the left and ` +
        `right unless it says otherwise. The list under it names the cuts in order, with a slash between rows.`,
    ),
    ...long.map(line => rowOf([line], 1)),
    ...batchesOf(short, COLUMNS).map(lines => rowOf(lines, COLUMNS)),
  ];
}
