import { roundStored } from '../limits';
import type { Fabric } from '../schema/fabric';

/** What is left of quilting cotton between its selvages. */
export const CLOTH_WIDTH_IN = 40;

/** Lost in cutting the end of the cloth straight. */
export const SQUARING_UP_IN = 1;

export const INCHES_PER_YARD = 36;
const WASTE_FACTOR = 1.15;

/** Rounds up, but not for the float noise on a number that is really whole. */
export const roundUp = (value: number): number => Math.max(0, Math.ceil(value - 1e-9));

export const upToEighth = (value: number): number => roundUp(value * 8) / 8;

export const downToEighth = (value: number): number => Math.floor(roundStored(value) * 8) / 8;

export const yardsForLength = (lengthIn: number): number => upToEighth(lengthIn / INCHES_PER_YARD);

export const yardsForArea = (squareInches: number): number =>
  yardsForLength((squareInches * WASTE_FACTOR) / CLOTH_WIDTH_IN);

/** In whole cents. */
export const costOf = (yards: number, fabric: Pick<Fabric, 'pricePerYardCents'>): number =>
  Math.round(yards * fabric.pricePerYardCents);
