import { boxContainsBox, growBox, quiltBox, type Matrix } from '@pressleaf/core';
import { transformBox } from '../geometry/moves';
import { roomiestOf, transformSpot } from '../geometry/spot';
import { rangeOf } from '../pieces/pieceRuns';
import type { Plan } from '../plan';
import { transformStroke, type Drawing } from './drawing';
import { outlineStrokes } from './numberedOutlines';
import { numberPieces, type Search } from './numbering';

/** The numbers of more pieces than this would bury the picture, so each motif gets one label for all of its own. */
export const MOST_NUMBERED_ON_KEY = 400;

/** A long leader is hard to follow across a small picture. */
const SEARCHES: readonly Search[] = [
  { reachIn: 0.45, avoid: 'lines' },
  { reachIn: 1, avoid: 'leaders' },
  { reachIn: 2.5, avoid: 'numbers' },
];
const SURROUND_IN = 0.2;

/** The numbers for a picture of the whole quilt, to which `shrink` takes it. */
export function numberKey({ design, pieces, runs }: Plan, shrink: Matrix): Drawing {
  const byMotif = pieces.length > MOST_NUMBERED_ON_KEY;
  const named = byMotif
    ? runs.map(run => ({ label: rangeOf(run.pieces), showing: roomiestOf(run.pieces.map(piece => piece.showing)) }))
    : pieces;
  const edges = byMotif ? [] : outlineStrokes(pieces).filter(stroke => stroke.kind === 'edge');
  const picture = growBox(transformBox(quiltBox(design), shrink), SURROUND_IN);
  return numberPieces(
    named.map(({ label, showing }) => ({ label, showing: transformSpot(showing, shrink) })),
    edges.map(stroke => transformStroke(stroke, shrink).points),
    box => boxContainsBox(picture, box),
    SEARCHES,
  );
}
