import { boxHeight, boxWidth, regionBounds, sumOf, transformRegion } from '@pressleaf/core';
import { NothingToCut, tooIntricate } from './ImportError';
import { HAIRLINE_NOTE, type Mark } from './MarkReader';
import type { NormalSvg } from './normalizeSvg';
import { readPage, type PageReading } from './pageMarks';
import type { Page } from './pages';

const FULL_PAGE = 0.9;
const MOST_OUTLINES = 3000;
const MOST_POINTS = 200_000;
/** Enough to find a small line drawing on a large page. */
const CLOSER_LOOK = 10;

function longerSide({ marks, notes }: PageReading): number {
  const outlines = marks.flatMap(mark => mark.region);
  if (outlines.length === 0) {
    throw notes.includes(HAIRLINE_NOTE)
      ? new NothingToCut('It has only open lines too thin to cut', 'Join them into closed shapes, or make them bolder')
      : new NothingToCut(
          'It has no shapes to cut',
          'Give the drawing filled shapes on a visible layer, inside the page',
        );
  }
  if (outlines.length > MOST_OUTLINES || sumOf(outlines, ring => ring.length) > MOST_POINTS) {
    throw tooIntricate('It has far more detail than cloth can hold');
  }
  const bounds = regionBounds(outlines);
  return Math.max(boxWidth(bounds), boxHeight(bounds));
}

/** What is too thin depends on the scale, and the scale on how much of its page the drawing fills. */
function atFullSize(svg: NormalSvg, reading: PageReading, sizeIn: number): PageReading {
  if (reading.marks.length === 0) return reading;
  const share = longerSide(reading) / sizeIn;
  return Math.min(share, 1 / share) < FULL_PAGE
    ? readPage(svg, { ...reading, pageIn: reading.pageIn / share })
    : reading;
}

/** A page of nothing but hairlines was made for a cutter, unless they prove wider once the drawing is full size. */
function readHairlines(svg: NormalSvg, page: Page, sizeIn: number): PageReading {
  const asLines = atFullSize(svg, readPage(svg, { page, pageIn: sizeIn * CLOSER_LOOK }), sizeIn);
  if (asLines.marks.length > 0) return asLines;
  const asCuts = atFullSize(svg, readPage(svg, { page, pageIn: sizeIn, isCutFile: true }), sizeIn);
  return {
    ...asCuts,
    notes: ['took each closed hairline as the edge of a piece, in the line’s color', ...asCuts.notes],
  };
}

/** All that shows on a page, scaled so that its longer side is `sizeIn`. */
export function sizedMarks(svg: NormalSvg, page: Page, sizeIn: number, note: (text: string) => void): Mark[] {
  const first = readPage(svg, { page, pageIn: sizeIn });
  const reading = first.marks.length > 0 ? atFullSize(svg, first, sizeIn) : readHairlines(svg, page, sizeIn);
  reading.notes.forEach(note);
  const factor = sizeIn / longerSide(reading);
  return reading.marks.map(mark => ({ ...mark, region: transformRegion(mark.region, [factor, 0, 0, factor, 0, 0]) }));
}
