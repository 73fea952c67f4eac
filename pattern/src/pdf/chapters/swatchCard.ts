import { batchesOf } from '@pressleaf/core';
import type { FabricLine } from '../../fabricLines';
import type { Booklet, Picture } from '../Booklet';
import { chapter, introduction, keepTogether, SIDE_MARGIN, textWidth, type Block } from '../flow';
import { COLORS, TYPE } from '../theme';

const COLUMNS = 6;
const GUTTER = 7;
const SWATCH_SIDE = 32;
const ROW_HEIGHT = 52;
/** A card of more rows than this may run over two pages. */
const MOST_ROWS_KEPT_TOGETHER = 6;

export type Swatches = ReadonlyMap<string, Picture>;

export function drawSwatch(booklet: Booklet, swatch: Picture | undefined, x: number, y: number, side: number): void {
  booklet.rect(x, y, side, side).lineWidth(0.8).stroke(COLORS.rule);
  if (swatch) booklet.image(swatch, x, y, { width: side });
}

export function swatchCardChapter(booklet: Booklet, lines: readonly FabricLine[], swatches: Swatches): Block[] {
  const width = (textWidth(booklet) - (COLUMNS - 1) * GUTTER) / COLUMNS;
  const drawCell = ({ fabricId, code, look }: FabricLine, x: number, y: number): void => {
    const snip = { x: x + SWATCH_SIDE + 3, width: width - SWATCH_SIDE - 3 };
    drawSwatch(booklet, swatches.get(fabricId), x, y, SWATCH_SIDE);
    booklet.save().dash(2, { space: 2 }).lineWidth(0.6);
    booklet.rect(snip.x, y, snip.width, SWATCH_SIDE).stroke(COLORS.gray).restore();
    const afterCode = booklet.widthOfText(code, TYPE.cellStrong) + 4;
    booklet.caption(code, TYPE.cellStrong, { x, y: y + SWATCH_SIDE + 2, width });
    booklet.caption(look.name, TYPE.note, {
      x: x + afterCode,
      y: y + SWATCH_SIDE + 2.8,
      width: width - afterCode + GUTTER / 2,
    });
  };
  const rows = batchesOf(lines, COLUMNS).map((row, index): Block => ({
    height: ROW_HEIGHT,
    spaceAbove: index === 0 ? 10 : 0,
    draw: y => row.forEach((line, column) => drawCell(line, SIDE_MARGIN + column * (width + GUTTER), y)),
  }));
  return [
    chapter(booklet, 'Swatch card'),
    introduction(booklet, 'Glue a snip of each fabric in its box, so that you can tell near shades apart by letter.'),
    ...(rows.length <= MOST_ROWS_KEPT_TOGETHER ? keepTogether(rows) : rows),
  ];
}
