import {
  boxHeight,
  boxOfBoxes,
  boxWidth,
  chainMatrices,
  cutListOf,
  determinant,
  groupBy,
  growBox,
  invertMatrix,
  LIMITS,
  runWhole,
  type Box,
  type Catalog,
  type Design,
  type PlacedPiece,
} from '@pressleaf/core';
import type { PieceRun } from './pieceRuns';
import { stackPieces, type StackedPiece } from './stack';

/** Fewer pieces than this are as easy to place straight onto the quilt. */
const MANY_PIECES = 6;

/** A motif that can be built on a pressing sheet and moved to the quilt as one. */
export interface Unit {
  /** As its placement sheet shows them, with the numbers of the first copy. */
  readonly pieces: readonly StackedPiece[];
  readonly copies: readonly [PieceRun, ...PieceRun[]];
}

export const boundsOf = (pieces: readonly StackedPiece[]): Box => boxOfBoxes(pieces.map(piece => piece.box));

const placedIn = ({ pieces }: PieceRun): PlacedPiece[] => [...new Set(pieces.map(piece => piece.placed))];

/** Whether every piece of a copy is in the model, the same size and in the same place once the two are turned alike. */
function fitsOn(copy: PieceRun, model: PieceRun): boolean {
  const originals = new Map(placedIn(model).map(placed => [placed.piece.pieceId, placed]));
  const moves = placedIn(copy).map(({ piece, matrix }) => {
    const original = originals.get(piece.pieceId);
    return original?.piece.pathData === piece.pathData && chainMatrices(invertMatrix(original.matrix), matrix);
  });
  const [first] = moves;
  if (!first || Math.abs(determinant(first) - 1) > 0.002) return false;
  return moves.every(move => move && move.every((value, index) => Math.abs(value - (first[index] ?? 0)) < 0.01));
}

/** Each copy is trimmed where other things cover it, so their shared sheet shows the motif with nothing on top. */
function standingAlone(
  design: Design,
  catalog: Catalog,
  model: PieceRun,
  wholeShapes: boolean,
): readonly StackedPiece[] {
  const block = growBox(boxOfBoxes(placedIn(model).map(placed => placed.bounds)), 1);
  if (Math.max(boxWidth(block), boxHeight(block)) > LIMITS.finishedSideIn) return model.pieces;
  const numbers = new Map(model.pieces.map(({ placed, number }) => [placed.placement.id, number]));
  const placements = placedIn(model).map(({ placement }) => ({
    ...placement,
    x: placement.x - block.left,
    y: placement.y - block.top,
    underBorders: false,
  }));
  const alone = { ...design, borders: [], blockWidthIn: boxWidth(block), blockHeightIn: boxHeight(block), placements };
  return stackPieces(alone, runWhole(cutListOf(alone, catalog, { wholeShapes })).pieces).pieces.map(piece => {
    const number = numbers.get(piece.placed.placement.id) ?? piece.number;
    return { ...piece, number, label: `${number}` };
  });
}

/** The motifs of many pieces, in fusing order, with identical copies together. */
export function unitsOf(design: Design, catalog: Catalog, runs: readonly PieceRun[], wholeShapes: boolean): Unit[] {
  const many = runs.filter(run => run.isOneMotif && placedIn(run).length >= MANY_PIECES);
  const fullestFirst = many.toSorted((a, b) => placedIn(b).length - placedIn(a).length);
  const sets = [...groupBy(fullestFirst, run => run.pieces[0].placed.motif).values()].flatMap(ofOneMotif => {
    const alike: [PieceRun, ...PieceRun[]][] = [];
    for (const run of ofOneMotif) {
      const copies = alike.find(([model]) => fitsOn(run, model));
      if (copies) copies.push(run);
      else alike.push([run]);
    }
    return alike;
  });
  return sets
    .sort(([a], [b]) => a.pieces[0].number - b.pieces[0].number)
    .map(copies => ({
      copies,
      pieces: copies.length > 1 ? standingAlone(design, catalog, copies[0], wholeShapes) : copies[0].pieces,
    }));
}
