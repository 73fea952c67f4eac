import { BoxIndex, labOf, wordList } from '@pressleaf/core';
import { roomiestOf } from '../../geometry/spot';
import type { StackedPiece } from '../../pieces/stack';
import type { Plan } from '../../plan';
import { inches, piecesByNumber } from '../words';
import type { StepPart } from './step';

/** A piece with this much cloth between its middle and its nearest edge is worth windowing. */
const WINDOW_CLEARANCE_IN = 1.5;
const WINDOW_RIM_IN = 0.5;
/** On a scale from black at 0 to white at 100: what counts as pale, and how much darker cloth must be to show through. */
const LIGHTNESS = { pale: 82, contrast: 35 };
const MOST_EXAMPLES = 12;

export const NEEDLE_AND_THREAD: StepPart = {
  tip: 'Needle and thread',
  text:
    'Batiks are tightly woven, so start with a new sharp (Microtex) needle, size 70/10 or 80/12. If glue collects on it, ' +
    'wipe it with rubbing alcohol. A 50 weight cotton that matches each piece hides best; clear monofilament saves changing colors.',
};

export function windowing({ pieces, rectangles }: Plan): StepPart {
  const clearanceOf = (piece: StackedPiece): number => roomiestOf(piece.middles).clearanceIn;
  const large = pieces.filter(piece => !rectangles.has(piece) && clearanceOf(piece) > WINDOW_CLEARANCE_IN);
  const examples = large.sort((a, b) => clearanceOf(b) - clearanceOf(a)).slice(0, MOST_EXAMPLES);
  return {
    tip: 'Window large pieces to keep the quilt soft',
    text:
      `Before you fuse a large template, cut away the middle of its web and leave a rim about ${inches(WINDOW_RIM_IN)} ` +
      `wide inside the line. ${examples.length > 0 ? `It helps most with ${piecesByNumber(examples)}.` : 'The pieces of this quilt are small enough to do without.'}`,
  };
}

/** The pale fabrics that lie, or may lie, on a much darker one. */
function fabricsThatShowThrough({ design, pieces, lines }: Plan): string[] {
  const lightness = new Map(lines.map(line => [line.fabricId, labOf(line.look.color).l]));
  const lightnessOf = (fabricId: string): number => lightness.get(fabricId) ?? 0;
  const below = new BoxIndex<StackedPiece>();
  const atRisk = new Set<string>();
  for (const piece of pieces) {
    const { fabricId } = piece.placed.placement;
    const showsThrough = (lower: string): boolean => lightnessOf(fabricId) - lightnessOf(lower) > LIGHTNESS.contrast;
    const isOnDark = (): boolean =>
      showsThrough(design.backgroundFabricId) ||
      below.some(piece.box, lower => showsThrough(lower.placed.placement.fabricId));
    if (lightnessOf(fabricId) > LIGHTNESS.pale && !atRisk.has(fabricId) && isOnDark()) atRisk.add(fabricId);
    below.add(piece);
  }
  return lines.filter(line => atRisk.has(line.fabricId)).map(line => line.code);
}

export function showThrough(plan: Plan): StepPart {
  const pale = fabricsThatShowThrough(plan).slice(0, MOST_EXAMPLES);
  const which = pale.length > 0 ? `Lay fabric${pale.length > 1 ? 's' : ''} ${wordList(pale)}` : 'Lay each pale fabric';
  return {
    tip: 'Dark cloth can show through light',
    text:
      `${which} over a dark scrap before you cut. If you see a shadow, fuse the pale cloth to thin white cotton, or to a ` +
      'second layer of itself, and cut the two as one.',
  };
}
