import {
  blockBox,
  borderRings,
  type Box,
  boxContainsBox,
  BoxIndex,
  boxRing,
  type CutPiece,
  type Design,
  growBox,
  partsOf,
} from '@pressleaf/core';
import { roomiestOf, spotIn, type Spot } from '../geometry/spot';
import { Cover } from './cover';
import { CoverProbe, splitEdges, type Stretch } from './edges';
import { splitAtBorders } from './patternPieces';
import { visibleSpot } from './visibleSpot';

/** A piece, with what the pieces above it leave showing. */
export interface StackedPiece extends CutPiece {
  readonly edges: readonly Stretch[];
  /** One for each of its parts, whatever covers them. */
  readonly middles: readonly Spot[];
  /** Where its number goes. */
  readonly showing: Spot;
}

export interface Stack {
  /** In fusing order. */
  readonly pieces: readonly StackedPiece[];
  /** Round the block and round each border. */
  readonly seams: readonly Stretch[];
}

/** What a tucked piece runs under: the first border, or the binding. */
const coverBeyond = (block: Box): Cover => new Cover([boxRing(growBox(block, 1)), boxRing(block).reverse()]);

/** Finds each piece's covered edges and the place for its number, from the top down. */
export function stackPieces(design: Design, pieces: readonly CutPiece[]): Stack {
  const above = new BoxIndex<Cover>();
  const lookUnder = (piece: CutPiece): StackedPiece => {
    const probe = new CoverProbe(above.overlapping(piece.box));
    const edges = splitEdges(piece.outline, probe);
    const middles = partsOf(piece.outline).map(spotIn);
    const showing = visibleSpot(piece, roomiestOf(middles), probe) ?? roomiestOf(middles);
    above.add(new Cover(piece.outline, piece.box));
    return { ...piece, edges, middles, showing };
  };
  const topDown = splitAtBorders(pieces.toReversed());

  const overBorders = topDown.over.map(lookUnder);
  const seams = [blockBox(design), ...borderRings(design).map(ring => ring.outer)].flatMap(box => {
    const crossing = above.overlapping(box).filter(cover => !boxContainsBox(box, cover.box));
    return splitEdges([boxRing(box)], new CoverProbe(crossing));
  });
  above.add(coverBeyond(blockBox(design)));
  const tucked = topDown.tucked.map(lookUnder);

  return { pieces: [...overBorders, ...tucked].reverse(), seams };
}
