import { batchesOf } from '@pressleaf/core';
import type { Booklet } from './Booklet';
import { TYPE, type TextStyle } from './theme';

export const SIDE_MARGIN = 48;
export const TOP_MARGIN = 42;
const BOTTOM_MARGIN = 54;
const LINES_KEPT_TOGETHER = 8;

/** A slice of a text page that is never split. */
export interface Block {
  readonly height: number;
  /** Dropped at the top of a page. */
  readonly spaceAbove?: number;
  /** It moves to the next page if there is less room than this. */
  readonly roomNeeded?: number;
  readonly keepWithNext?: boolean;
  /** Drawn above it when it opens a page, as a table's head is. */
  readonly continuation?: Block;
  /** The title of the chapter that it opens. */
  readonly chapter?: string;
  draw(y: number): void;
}

export type TextPage = { readonly block: Block; readonly y: number }[];

export const textWidth = (booklet: Booklet): number => booklet.pageWidth - 2 * SIDE_MARGIN;

export const textBottom = (booklet: Booklet): number => booklet.pageHeight - BOTTOM_MARGIN;

function heightKeptTogether(blocks: readonly Block[], index: number): number {
  const block = blocks[index];
  if (!block) return 0;
  const following = block.keepWithNext ? heightKeptTogether(blocks, index + 1) : 0;
  return (block.spaceAbove ?? 0) + Math.max(block.height + following, block.roomNeeded ?? 0);
}

/** Nothing is drawn yet, so the first pages can name the numbers of later ones. */
export function paginate(booklet: Booklet, blocks: readonly Block[]): TextPage[] {
  const pages: TextPage[] = [];
  let y = Infinity;
  const put = (block: Block): void => {
    pages.at(-1)?.push({ block, y });
    y += block.height;
  };
  blocks.forEach((block, index) => {
    // What is kept with the block before it moves on only if the two cannot share even a whole page.
    const needed = blocks[index - 1]?.keepWithNext
      ? (block.spaceAbove ?? 0) + block.height
      : heightKeptTogether(blocks, index);
    if (y + needed > textBottom(booklet)) {
      pages.push([]);
      y = TOP_MARGIN;
      if (block.continuation) put(block.continuation);
    } else {
      y += block.spaceAbove ?? 0;
    }
    put(block);
  });
  return pages;
}

export const keepTogether = (blocks: readonly Block[]): Block[] =>
  blocks.map((block, index) => ({ ...block, keepWithNext: index < blocks.length - 1 }));

export function paragraph(booklet: Booklet, text: string, style: TextStyle = TYPE.body, indent = 0): Block {
  const width = textWidth(booklet) - indent;
  return {
    height: booklet.heightOfText(text, style, width),
    spaceAbove: 6,
    draw: y => booklet.paragraph(text, style, { x: SIDE_MARGIN + indent, y, width }),
  };
}

/** Words between a heading and what it announces, which keep the two on one page. */
export const introduction = (booklet: Booklet, text: string): Block => ({
  ...paragraph(booklet, text),
  keepWithNext: true,
});

/** For text that can outgrow a page, such as a list of a thousand piece numbers. */
export function passage(booklet: Booklet, text: string, indent: number): Block[] {
  const lines = booklet.breakLines(text, TYPE.body, textWidth(booklet) - indent);
  return batchesOf(lines, LINES_KEPT_TOGETHER).map((part, index) => ({
    ...paragraph(booklet, part.join(' '), TYPE.body, indent),
    ...(index > 0 && { spaceAbove: 0 }),
  }));
}

export const heading = (booklet: Booklet, text: string, indent = 0): Block => ({
  ...paragraph(booklet, text, TYPE.heading, indent),
  spaceAbove: 15,
  keepWithNext: true,
});

export const chapter = (booklet: Booklet, title: string): Block => ({
  chapter: title,
  height: 44,
  spaceAbove: 28,
  roomNeeded: 130,
  keepWithNext: true,
  draw(y) {
    booklet.caption(title, TYPE.chapter, { x: SIDE_MARGIN, y, width: textWidth(booklet) });
    booklet.stitches(SIDE_MARGIN, y + 36, textWidth(booklet));
  },
});

export function drawFooter(booklet: Booklet): void {
  const frame = { x: SIDE_MARGIN, y: booklet.pageHeight - 43, width: textWidth(booklet) };
  booklet.designName(TYPE.note, { ...frame, width: frame.width - 120 });
  booklet.caption(`Pressleaf · page ${booklet.pageNumber}`, TYPE.note, { ...frame, align: 'right' });
}
