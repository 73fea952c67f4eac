import { boxCenter, boxOfPoints, boxRing, type Box, type Point } from '@pressleaf/core';
import type { Mark, Page, Writing } from './readPdf';

const HEADER_BOTTOM_IN = 0.73;

/** One page, or several as a quilter would tape them together. */
export interface Sheet {
  pages: Page[];
  marks: Mark[];
  labels: Writing[];
}

export const guidePages = (pages: Page[], title: string) =>
  pages.filter(page => page.text.startsWith(title) && page.text.includes('test square'));

export function cellOf(page: Page) {
  const [, row, column] = /(\d+)-(\d+) row-column/.exec(page.text) ?? [];
  return { row: Number(row ?? 1), column: Number(column ?? 1) };
}

/** The box whose corners are the page's four round join marks. */
export const joinMarksOf = (page: Page): Box =>
  boxOfPoints(page.marks.filter(mark => mark.curved).map(mark => boxCenter(boxOfPoints(mark.points))));

/** Goes by nothing but what is printed: each page's row-column label and its marks. */
export function tapeTogether(pages: Page[]): Sheet {
  const sheet: Sheet = { pages, marks: [], labels: [] };
  for (const page of pages) {
    const { row, column } = cellOf(page);
    const { left, top, right, bottom } = joinMarksOf(page);
    const move = ({ x, y }: Point) =>
      pages.length === 1 ? { x, y } : { x: x + (column - 1) * (right - left), y: y + (row - 1) * (bottom - top) };
    for (const mark of page.marks.filter(({ points }) => points.every(point => point.y > HEADER_BOTTOM_IN))) {
      sheet.marks.push({ ...mark, points: mark.points.map(move) });
    }
    for (const { text, box } of page.labels) sheet.labels.push({ text, box: boxOfPoints(boxRing(box).map(move)) });
  }
  return sheet;
}

export function tracingSheets(pages: Page[]): Sheet[] {
  const sets: Page[][] = [];
  for (const page of guidePages(pages, 'Tracing guide')) {
    if (/Part (?!1 of)\d+ of/.test(page.text)) sets.at(-1)?.push(page);
    else sets.push([page]);
  }
  return sets.map(tapeTogether);
}

/** Whether every page can be reached from the first through shared sides. */
export function holdsTogether({ pages }: Sheet) {
  const cells = pages.map(cellOf);
  const reached = new Set(cells.slice(0, 1));
  for (const from of reached) {
    for (const to of cells) if (Math.abs(from.row - to.row) + Math.abs(from.column - to.column) === 1) reached.add(to);
  }
  return reached.size === cells.length;
}

export const linesOf = (sheet: Sheet, isWanted: (mark: Mark) => boolean) =>
  sheet.marks.filter(isWanted).map(mark => mark.points);

export const isBlack = (mark: Mark) => mark.color === '#000000';
