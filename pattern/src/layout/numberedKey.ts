import { boxArea, boxContainsBox, growBox, quiltBox, type Matrix } from '@pressleaf/core';
import { transformBox } from '../geometry/moves';
import { roomiestOf, transformSpot } from '../geometry/spot';
import { rangeOf, type PieceRun } from '../pieces/pieceRuns';
import { boundsOf } from '../pieces/units';
import type { Plan } from '../plan';
import { transformStroke, type Drawing } from './drawing';
import { outlineStrokes } from './numberedOutlines';
import { numberPieces, type Numbered, type Search } from './numbering';

/** The numbers of more pieces than this would bury the picture, so each motif gets one label for all of its own. */
const MOST_NUMBERED_ON_KEY = 400;
/** So does a motif that has more pieces than this, and less room for each of them on the key. */
const CROWDED = { pieces: 12, sqInEach: 0.05 };

/** A long leader is hard to follow across a small picture. */
const SEARCHES: readonly Search[] = [
  { reachIn: 0.45, avoid: 'lines' },
  { reachIn: 1, avoid: 'leaders' },
  { reachIn: 2.5, avoid: 'numbers' },
];
const SURROUND_IN = 0.2;

const mayBeCrowded = ({ isOneMotif, pieces }: PieceRun): boolean => isOneMotif && pieces.length > CROWDED.pieces;

/** Whether the key, at some size, would give a motif only its first and last numbers. */
export const mayShowRanges = ({ pieces, runs }: Plan): boolean =>
  pieces.length > MOST_NUMBERED_ON_KEY || runs.some(mayBeCrowded);

const asOne = ({ pieces }: PieceRun): Numbered => ({
  label: rangeOf(pieces),
  showing: roomiestOf(pieces.map(piece => piece.showing)),
});

/** The numbers for a picture of the whole quilt, to which `shrink` takes it. */
export function numberKey({ design, pieces, runs }: Plan, shrink: Matrix): Drawing {
  const byMotif = pieces.length > MOST_NUMBERED_ON_KEY;
  const isCrowded = (run: PieceRun): boolean =>
    mayBeCrowded(run) && boxArea(transformBox(boundsOf(run.pieces), shrink)) < CROWDED.sqInEach * run.pieces.length;
  const named = runs.flatMap((run): readonly Numbered[] => (byMotif || isCrowded(run) ? [asOne(run)] : run.pieces));
  const edges = byMotif ? [] : outlineStrokes(pieces).filter(stroke => stroke.kind === 'edge');
  const picture = growBox(transformBox(quiltBox(design), shrink), SURROUND_IN);
  return numberPieces(
    named.map(({ label, showing }) => ({ label, showing: transformSpot(showing, shrink) })),
    edges.map(stroke => transformStroke(stroke, shrink).points),
    box => boxContainsBox(picture, box),
    SEARCHES,
  );
}
