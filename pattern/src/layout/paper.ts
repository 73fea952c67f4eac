import { roundStored, type Box, type Size } from '@pressleaf/core';
import type { Paper } from '@pressleaf/core/api';

export const POINTS_PER_INCH = 72;

/** No printer is asked to come nearer than 0.4 in to the edge; the rest allows for the width of a line. */
export const MARGIN_IN = 0.41;

/** The two lines of text at the top of every full-size page. */
export const HEADER_IN = 0.34;

export const PAPERS: Record<Paper, Size & { readonly name: string }> = {
  letter: { name: 'US Letter', widthIn: 8.5, heightIn: 11 },
  a4: { name: 'A4', widthIn: 210 / 25.4, heightIn: 297 / 25.4 },
};

/** The part of a full-size page that is drawn on. */
export const windowOn = ({ widthIn, heightIn }: Size): Size => ({
  widthIn: roundStored(widthIn - 2 * MARGIN_IN),
  heightIn: roundStored(heightIn - 2 * MARGIN_IN - HEADER_IN),
});

export const windowOf = (paper: Paper): Size => windowOn(PAPERS[paper]);

/** The 1 in test square lies in the window's corner, where it costs no strip of the page. Lines may run across it. */
export const testSquareIn = ({ top, right }: Box): Box => ({ left: right - 1, top, right, bottom: top + 1 });
