import { clamp } from '@pressleaf/core';

export const CUT_EDGE = 'rgba(20, 10, 10, 0.3)';

/** A thread wide on the cloth, within what reads as a faint line on screen. Half of it lies under the piece. */
export const cutEdgeIn = (pointsPerInch: number): number =>
  clamp(0.05 * pointsPerInch, { min: 0.9, max: 3 }) / pointsPerInch;
