import { fabricCount, finishedSize, OWN_PREFIX, pieceCount, type Design, type Size } from '@pressleaf/core';
import type { Paper } from '@pressleaf/core/api';
import { PAPERS, POINTS_PER_INCH } from '../layout/paper';
import type { Plan } from '../plan';
import type { Booklet, Frame, Picture } from './Booklet';
import { SIDE_MARGIN, textWidth } from './flow';
import { COLORS, TYPE, type TextStyle } from './theme';
import { size } from './words';

const PICTURE_DPI = 300;
/** Points of the page above and below the picture. */
const HEAD = 132;
const FOOT = 184;
const CONTENTS = { columns: 3, gutter: 30 };
const MOST_CREDIT_LINES = 3;
/** Ever smaller settings for a longer name. */
const TITLE_FITS = [
  { size: 40, lines: 1 },
  { size: 34, lines: 1 },
  { size: 28, lines: 1 },
  { size: 23, lines: 2 },
  { size: 18, lines: 2 },
  { size: 13, lines: 3 },
];
const TITLE_HEIGHT = 54;

export interface Chapter {
  readonly title: string;
  readonly page: number;
}

function pictureSize(design: Design, paper: Paper): Size {
  const { widthIn, heightIn } = finishedSize(design);
  const scale = Math.min(
    (PAPERS[paper].widthIn - (2 * SIDE_MARGIN) / POINTS_PER_INCH) / widthIn,
    (PAPERS[paper].heightIn - (HEAD + FOOT) / POINTS_PER_INCH) / heightIn,
  );
  return { widthIn: widthIn * scale, heightIn: heightIn * scale };
}

/** The long side that the reference picture needs. */
export function coverPicturePx(design: Design, paper: Paper): number {
  const { widthIn, heightIn } = pictureSize(design, paper);
  const shortIn = Math.min(widthIn, heightIn);
  return Math.ceil((Math.ceil(shortIn * PICTURE_DPI) / shortIn) * Math.max(widthIn, heightIn));
}

function credits({ pieces }: Plan): string {
  const motifs = new Set(pieces.map(piece => piece.placed.motif));
  const names = [...motifs].map(({ id, artistCredit }) =>
    id.startsWith(OWN_PREFIX) && !artistCredit ? 'shapes drawn by the quilt’s designer' : artistCredit,
  );
  const named = [...new Set(names)].filter(Boolean);
  return `${named.length > 0 ? `Artwork: ${named.join('; ')}. ` : ''}Pattern made with Pressleaf.`;
}

function drawTitle(booklet: Booklet, frame: Frame): void {
  const { nameplate } = booklet;
  for (const { size, lines } of TITLE_FITS) {
    const style: TextStyle = { ...TYPE.coverTitle, size, leading: TITLE_HEIGHT / lines };
    if (typeof nameplate === 'string' && booklet.breakLines(nameplate, style, frame.width).length <= lines) {
      booklet.paragraph(nameplate, style, frame);
      return;
    }
  }
  booklet.designName(TYPE.coverTitle, frame);
}

function drawFacts(booklet: Booklet, design: Design, y: number): void {
  const facts = [
    ['PIECES', pieceCount(design).toLocaleString('en-US')],
    ['FINISHED SIZE', size(finishedSize(design))],
    ['FABRICS', `${fabricCount(design)}`],
  ] as const;
  const width = 144;
  facts.forEach(([title, value], index) => {
    const frame = { x: booklet.pageWidth / 2 + (index - 1.5) * width, y, width, align: 'center' } as const;
    booklet.caption(value, TYPE.figure, frame);
    booklet.caption(title, TYPE.caps, { ...frame, y: y + TYPE.figure.leading });
  });
}

function drawContents(booklet: Booklet, chapters: readonly Chapter[], top: number): void {
  const step = (textWidth(booklet) + CONTENTS.gutter) / CONTENTS.columns;
  const rows = Math.ceil(chapters.length / CONTENTS.columns);
  chapters.forEach(({ title, page }, index) => {
    const x = SIDE_MARGIN + Math.floor(index / rows) * step;
    const frame = { x, y: top + (index % rows) * TYPE.cell.leading, width: step - CONTENTS.gutter };
    booklet.caption(title, TYPE.cell, frame);
    booklet.caption(`page ${page}`, TYPE.note, { ...frame, y: frame.y + 0.8, align: 'right' });
  });
}

export function drawCover(booklet: Booklet, plan: Plan, picture: Picture, chapters: readonly Chapter[]): void {
  const across = { x: SIDE_MARGIN, width: textWidth(booklet), align: 'center' } as const;
  booklet.caption('A FUSIBLE APPLIQUÉ ART QUILT', TYPE.eyebrow, { ...across, y: 44 });
  drawTitle(booklet, { ...across, y: 64 });

  const { widthIn, heightIn } = pictureSize(plan.design, plan.paper);
  const width = widthIn * POINTS_PER_INCH;
  const height = heightIn * POINTS_PER_INCH;
  const foot = booklet.pageHeight - FOOT;
  const x = (booklet.pageWidth - width) / 2;
  const y = (HEAD + foot - height) / 2;
  booklet.rect(x, y, width, height).lineWidth(0.8).stroke(COLORS.rule);
  booklet.image(picture, x, y, { width, height });

  drawFacts(booklet, plan.design, foot + 16);
  booklet.stitches(SIDE_MARGIN, foot + 61, across.width);
  drawContents(booklet, chapters, foot + 71);
  const lines = booklet.breakLines(credits(plan), TYPE.note, across.width);
  const shown = [...lines.slice(0, MOST_CREDIT_LINES - 1), lines.slice(MOST_CREDIT_LINES - 1).join(' ')];
  const top = foot + (lines.length > 1 ? 116 : 126);
  shown.forEach((line, index) => booklet.caption(line, TYPE.note, { ...across, y: top + index * TYPE.note.leading }));
}
