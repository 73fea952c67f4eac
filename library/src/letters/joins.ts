import { holdsCircle, intersect, transformRegion, type Region } from '@pressleaf/core';

/** Letters that share this much cloth stay joined when the word is made small. */
const JOIN_WIDTH_IN = 0.16;
/** Any closer, and the letters would be hard to tell apart. */
const PULLS_IN = [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];
/** A dot or an accent stays this far from the letter before it. */
const DOT_GAP_IN = 0.06;

/**
 * How much closer a script letter, given as its body and then its dots, must come to run into the one before it.
 * It is 0 if they join already, or could not without crowding.
 */
export function pullToJoin(before: Region, [body = [], ...dots]: readonly Region[], advanceIn: number): number {
  const overlap = (part: Region, pullIn: number): Region =>
    intersect(before, transformRegion(part, [1, 0, 0, 1, advanceIn - pullIn, 0]));
  const pullIn = PULLS_IN.find(each => holdsCircle(overlap(body, each), JOIN_WIDTH_IN)) ?? 0;
  return overlap(dots.flat(), pullIn + DOT_GAP_IN).length > 0 ? 0 : pullIn;
}
