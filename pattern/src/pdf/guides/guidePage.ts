import type { Point, Size } from '@pressleaf/core';
import { HEADER_IN, MARGIN_IN, POINTS_PER_INCH, windowOn } from '../../layout/paper';
import type { Booklet, Frame } from '../Booklet';
import { COLORS, TYPE } from '../theme';

const SQUARE = POINTS_PER_INCH;
const GUTTER = 8;
const SECOND_LINE = 11;

export interface GuideHeader {
  readonly title: string;
  /** Says whether the page is reversed. */
  readonly facing: string;
  readonly note: string;
}

const windowSize = (booklet: Booklet): Size => windowOn(booklet.sheet);

/** The top-left corner of a full-size page's window, in points. */
export const windowCorner = (booklet: Booklet): Point => ({
  x: (booklet.pageWidth - windowSize(booklet).widthIn * POINTS_PER_INCH) / 2,
  y: (MARGIN_IN + HEADER_IN) * POINTS_PER_INCH,
});

/** The top-right corner of the header's room, just left of the test square's caption. */
export const headerEnd = (booklet: Booklet): Point => ({
  x: booklet.pageWidth - windowCorner(booklet).x - SQUARE - GUTTER,
  y: MARGIN_IN * POINTS_PER_INCH,
});

/** `reserved` points are left free at the end of the header. */
export function startGuidePage(booklet: Booklet, { title, facing, note }: GuideHeader, reserved = 0): void {
  booklet.startPage();
  const corner = windowCorner(booklet);
  const { x: end, y } = headerEnd(booklet);
  const from = (x: number, top = y): Frame => ({
    x,
    y: top,
    width: end - reserved - x,
  });

  let { x } = corner;
  const firstLine = [
    [title, TYPE.guideTitle, GUTTER],
    [facing.toUpperCase(), TYPE.guideFacing, GUTTER],
    [`Page ${booklet.pageNumber} ·`, TYPE.note, 3],
  ] as const;
  for (const [text, style, gap] of firstLine) {
    booklet.caption(text, style, from(x));
    x += booklet.widthOfText(text, style) + gap;
  }
  booklet.designName(TYPE.note, from(x));
  booklet.caption(note, TYPE.note, from(corner.x, y + SECOND_LINE));

  booklet
    .rect(end + GUTTER, corner.y, SQUARE, SQUARE)
    .lineWidth(0.6)
    .stroke(COLORS.blue);
  const caption = { x: end + GUTTER, y: y + SECOND_LINE, width: SQUARE, align: 'center' } as const;
  booklet.caption('1 in test square', { ...TYPE.note, color: COLORS.blue }, caption);
}
