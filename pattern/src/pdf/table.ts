import { sumOf } from '@pressleaf/core';
import type { Booklet, Frame } from './Booklet';
import { SIDE_MARGIN, textWidth, type Block } from './flow';
import { COLORS, TYPE, type TextStyle } from './theme';

const GUTTER = 10;
const PADDING = 4.5;

export interface Column {
  readonly title: string;
  /** Left out for the one column that takes the rest. */
  readonly width?: number;
}

export type Words = readonly (readonly [text: string, style: TextStyle])[];

export interface Figure {
  readonly height: number;
  draw(frame: Frame): void;
}

export type Row = readonly (Words | Figure)[];

export function figureOf(booklet: Booklet, cell: Words | Figure, width: number): Figure {
  if ('draw' in cell) return cell;
  return {
    height: sumOf(cell, ([text, style]) => booklet.heightOfText(text, style, width)),
    draw: frame => cell.reduce((y, [text, style]) => booklet.paragraph(text, style, { ...frame, y }), frame.y),
  };
}

/** Its head is repeated on every page that it runs onto. */
export function table(booklet: Booklet, columns: readonly Column[], rows: readonly Row[]): Block[] {
  const rest = columns.reduce((left, { width = 0 }) => left - width - GUTTER, textWidth(booklet) + GUTTER);
  const rowBlock = (row: Row, padding: number, ruleColor: string): Block => {
    const cells = columns.map(({ width = rest }, index) => ({
      width,
      figure: figureOf(booklet, row[index] ?? [], width),
    }));
    const height = Math.max(...cells.map(cell => cell.figure.height)) + 2 * padding;
    return {
      height,
      draw(y) {
        let x = SIDE_MARGIN;
        for (const { width, figure } of cells) {
          figure.draw({ x, y: y + padding, width });
          x += width + GUTTER;
        }
        booklet.rule(SIDE_MARGIN, y + height, textWidth(booklet), ruleColor);
      },
    };
  };
  const titles = columns.map(({ title }): Words => [[title.toUpperCase(), TYPE.caps]]);
  const head = rowBlock(titles, PADDING / 2, COLORS.ink);
  return [
    { ...head, spaceAbove: 8, keepWithNext: true },
    ...rows.map(row => ({ ...rowBlock(row, PADDING, COLORS.rule), continuation: head })),
  ];
}
