import type { Point } from '@pressleaf/core';
import { HEADER_IN, MARGIN_IN, POINTS_PER_INCH, windowOf } from '../../layout/paper';
import type { Booklet } from '../Booklet';
import { COLORS, TYPE } from '../theme';

const SQUARE = POINTS_PER_INCH;
const GUTTER = 12;

export interface GuideHeader {
  readonly title: string;
  /** Says whether the page is reversed. */
  readonly facing: string;
  readonly notes: readonly [string, string];
}

/** The top-left corner of a full-size page's window, in points. */
export const windowCorner = (booklet: Booklet): Point => ({
  x: (booklet.pageWidth - windowOf(booklet.paper).widthIn * POINTS_PER_INCH) / 2,
  y: (MARGIN_IN + HEADER_IN) * POINTS_PER_INCH,
});

/** The top-right corner of the header's room, just left of the test square. */
export const headerEnd = (booklet: Booklet): Point => ({
  x: booklet.pageWidth - windowCorner(booklet).x - SQUARE - GUTTER,
  y: MARGIN_IN * POINTS_PER_INCH,
});

/** `reserved` points of the header are left free beside the test square. */
export function startGuidePage(booklet: Booklet, { title, facing, notes }: GuideHeader, reserved = 0): void {
  booklet.startPage();
  const { x } = windowCorner(booklet);
  const { x: end, y } = headerEnd(booklet);
  const width = end - reserved - x;

  const afterTitle = booklet.widthOfText(title, TYPE.heading) + 9;
  booklet.caption(title, TYPE.heading, { x, y, width });
  booklet.caption(facing.toUpperCase(), TYPE.eyebrow, { x: x + afterTitle, y: y + 5, width: width - afterTitle });
  booklet.caption(notes[0], TYPE.cell, { x, y: y + 23, width });
  booklet.caption(notes[1], TYPE.note, { x, y: y + 37, width });
  const folio = `Page ${booklet.pageNumber} ·`;
  const afterFolio = booklet.widthOfText(`${folio} `, TYPE.note);
  booklet.caption(folio, TYPE.note, { x, y: y + 61, width });
  booklet.designName(TYPE.note, { x: x + afterFolio, y: y + 61, width: width - afterFolio });

  const square = { x: end + GUTTER, width: SQUARE, align: 'center' } as const;
  booklet.rect(square.x, y, SQUARE, SQUARE).lineWidth(0.5).stroke(COLORS.ink);
  booklet.caption('1 in', TYPE.figure, { ...square, y: y + 20 });
  booklet.caption('test square', TYPE.note, { ...square, y: y + 39 });
}
