import { boxHeight, boxWidth, regionBounds, sumOf, transformRegion } from '@pressleaf/core';
import { ImportError, tooIntricate } from './ImportError';
import { HAIRLINE_NOTE, type Mark } from './MarkReader';
import type { NormalSvg } from './normalizeSvg';
import { pageMarks } from './pageMarks';

const FULL_PAGE = 0.9;
const MOST_OUTLINES = 3000;
const MOST_POINTS = 200_000;
/** Enough to find a small line drawing on a large page. */
const CLOSER_LOOK = 10;

interface Reading {
  readonly pageIn: number;
  readonly marks: Mark[];
  readonly notes: string[];
}

function read(svg: NormalSvg, pageIn: number): Reading {
  const notes: string[] = [];
  return { pageIn, notes, marks: pageMarks(svg, pageIn, remark => notes.push(remark)) };
}

function longerSide({ marks, notes }: Reading): number {
  const outlines = marks.flatMap(mark => mark.region);
  if (outlines.length === 0) {
    throw notes.includes(HAIRLINE_NOTE)
      ? new ImportError('It has only lines too thin to cut', 'Fill its shapes with color, or make the lines bolder')
      : new ImportError(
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
export function sizedMarks(svg: NormalSvg, sizeIn: number, note: (text: string) => void): Mark[] {
  let reading = read(svg, sizeIn);
  if (reading.marks.length === 0) reading = read(svg, sizeIn * CLOSER_LOOK);
  const share = longerSide(reading) / sizeIn;
  if (Math.min(share, 1 / share) < FULL_PAGE) reading = read(svg, reading.pageIn / share);
  reading.notes.forEach(note);
  const factor = sizeIn / longerSide(reading);
  return reading.marks.map(mark => ({ ...mark, region: transformRegion(mark.region, [factor, 0, 0, factor, 0, 0]) }));
}
