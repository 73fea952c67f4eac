import type { Size } from '@pressleaf/core';
import type { Paper } from '@pressleaf/core/api';

export const POINTS_PER_INCH = 72;

/** No printer is asked to come nearer than 0.4 in to the edge; the rest allows for the width of a line. */
export const MARGIN_IN = 0.42;

/** The top of every full-size page, which holds its title and the 1 in test square. */
export const HEADER_IN = 1.125;

export const PAPERS: Record<Paper, Size & { readonly name: string }> = {
  letter: { name: 'US Letter', widthIn: 8.5, heightIn: 11 },
  a4: { name: 'A4', widthIn: 210 / 25.4, heightIn: 297 / 25.4 },
};

const downToEighth = (inches: number): number => Math.floor(inches * 8) / 8;

/** The part of a full-size page that is drawn on. */
export const windowOf = (paper: Paper): Size => ({
  widthIn: downToEighth(PAPERS[paper].widthIn - 2 * MARGIN_IN),
  heightIn: downToEighth(PAPERS[paper].heightIn - 2 * MARGIN_IN - HEADER_IN),
});
