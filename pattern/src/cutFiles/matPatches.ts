// Shares a fabric's pieces among patches that each fit a mat, and that can all be cut from the cloth that is bought.
import {
  boxArea,
  boxContainsBox,
  boxesOverlap,
  boxHeight,
  boxOfBoxes,
  boxWidth,
  chainMatrices,
  growBox,
  IDENTITY,
  type Box,
  type CutPiece,
  type Matrix,
} from '@pressleaf/core';
import type { Mat } from '@pressleaf/core/api';
import { downToEighth, patchOf, QUARTER_TURN, roundUp, SQUARING_UP_IN } from '@pressleaf/core/yardage';
import { clothOf, type FabricLine } from '../fabricLines';
import { FreeSpace } from '../geometry/freeSpace';
import { boxOfSize, fitsIn, HALF_TURN, sizeOfBox } from '../geometry/moves';
import { areaOfAll, boxOfPosition, largestFirst, nest, shiftTo, type Nestable } from '../geometry/nesting';
import { silhouetteOf } from '../geometry/silhouette';
import { isCutOnMat, largestPatches, MAT_MARGIN_IN, patchFitsMat, withinMargins } from './mats';

const TURNS = [IDENTITY, QUARTER_TURN, HALF_TURN, chainMatrices(HALF_TURN, QUARTER_TURN)];
/** The cutting layout rounds its sizes, so a piece may be this much larger than the place that it has there. */
const ROUNDING_IN = 0.001;

interface LaidPiece {
  readonly piece: CutPiece;
  /** Mirrors it, and takes it to its place among the others of its patch. */
  readonly matrix: Matrix;
}

export interface MatPatch {
  /** On the cloth. Its sides are whole eighths of an inch. */
  readonly box: Box;
  readonly pieces: readonly LaidPiece[];
}

interface NestablePiece extends Nestable {
  readonly piece: CutPiece;
}

/** Up to the next ½ in where the cloth allows it. Where it is tight, the far margins give up as much as ⅛ in. */
function easyToMeasure(needed: Box, room: Box): Box {
  const side = (sideOf: (box: Box) => number): number =>
    Math.min(roundUp(2 * sideOf(needed)) / 2, downToEighth(sideOf(room)));
  return { ...room, right: room.left + side(boxWidth), bottom: room.top + side(boxHeight) };
}

/** The largest rectangles that are left of the cloth after a cut. They may overlap one another. */
function roomsAfter(rooms: readonly Box[], cut: Box): Box[] {
  const left = rooms
    .flatMap(room =>
      boxesOverlap(room, cut)
        ? [
            { ...room, bottom: cut.top },
            { ...room, right: cut.left },
            { ...room, left: cut.right },
            { ...room, top: cut.bottom },
          ]
        : [room],
    )
    .filter(room => Math.min(boxWidth(room), boxHeight(room)) > 2 * MAT_MARGIN_IN)
    .sort((a, b) => a.top - b.top || a.left - b.left || boxArea(b) - boxArea(a));
  return left.filter((room, index) => left.findIndex(other => boxContainsBox(other, room)) === index);
}

/** The most that a matful could take of each room, leaving out any that an earlier one is as large as. */
function framesIn(rooms: readonly Box[], mat: Mat): { room: Box; frame: Box }[] {
  const frames = largestPatches(mat).flatMap(largest =>
    rooms.map(room => {
      const widthIn = Math.min(largest.widthIn, boxWidth(room)) + ROUNDING_IN;
      const heightIn = Math.min(largest.heightIn, boxHeight(room)) + ROUNDING_IN;
      return { room, frame: boxOfSize(withinMargins({ widthIn, heightIn })) };
    }),
  );
  return frames.filter(
    ({ frame }, index) => frames.findIndex(other => fitsIn(frame, sizeOfBox(other.frame))) === index,
  );
}

function nestable(piece: CutPiece, directional: boolean): NestablePiece {
  const upright = patchOf(piece, directional).matrix;
  const orientations = (directional ? [IDENTITY] : TURNS).map(turn => {
    const matrix = chainMatrices(upright, turn);
    return { matrix, silhouette: silhouetteOf(piece.outline, matrix) };
  });
  return { piece, orientations };
}

/** Fills one mat after another from whichever room holds most. Undefined if the cloth runs out first. */
function nestedPatches(pieces: readonly NestablePiece[], cloth: readonly Box[], mat: Mat): MatPatch[] | undefined {
  const patches: MatPatch[] = [];
  let rooms = cloth;
  for (let waiting = largestFirst(pieces); waiting.length > 0;) {
    const holdsLargest = (frame: Box): boolean | undefined =>
      waiting[0]?.orientations.some(({ silhouette }) => fitsIn(silhouette.box, sizeOfBox(frame)));
    const [best] = framesIn(rooms, mat)
      .filter(({ frame }) => holdsLargest(frame))
      .map(({ room, frame }) => ({ room, ...nest(waiting, new FreeSpace(frame)) }))
      .sort((a, b) => areaOfAll(a.leftOver) - areaOfAll(b.leftOver));
    if (!best?.positions.length) return undefined;
    const box = easyToMeasure(growBox(boxOfBoxes(best.positions.map(boxOfPosition)), MAT_MARGIN_IN), best.room);
    const laid = best.positions.map(position => ({
      piece: position.item.piece,
      matrix: chainMatrices(position.orientation.matrix, shiftTo(position)),
    }));
    patches.push({ box, pieces: laid });
    rooms = roomsAfter(rooms, box);
    waiting = best.leftOver;
  }
  return patches;
}

/** Cuts the rows of the cutting layout into lengths that fit the mat. Buy is worked out from those rows, so they fit. */
function rowPatches(inRows: readonly (LaidPiece & { readonly box: Box })[], mat: Mat): MatPatch[] {
  const runs: { box: Box; pieces: LaidPiece[] }[] = [];
  for (const laid of inRows) {
    const run = runs.at(-1);
    const longer = run?.box.top === laid.box.top && boxOfBoxes([run.box, laid.box]);
    if (run && longer && patchFitsMat(longer, mat)) {
      run.box = longer;
      run.pieces.push(laid);
    } else {
      runs.push({ box: laid.box, pieces: [laid] });
    }
  }
  return runs.map(({ box, pieces }) => ({ box: easyToMeasure(box, box), pieces }));
}

/** Whatever is cut by hand keeps its place in the pattern's cutting layout, and the patches go round it. */
export function matPatchesOf(line: FabricLine, pieces: ReadonlyMap<string, CutPiece>, mat: Mat): MatPatch[] {
  const inRows = line.layout.flatMap(area => {
    const piece = pieces.get(area.label);
    return piece && isCutOnMat(area, mat) ? [{ ...area, piece }] : [];
  });
  const plain = rowPatches(inRows, mat);
  if (plain.length === 0) return [];
  const { widthIn, heightIn } = clothOf(line);
  const cloth = boxOfSize({ widthIn, heightIn: heightIn - SQUARING_UP_IN });
  const byHand = line.layout.filter(area => !isCutOnMat(area, mat));
  const rooms = byHand.reduce((left, area) => roomsAfter(left, area.box), [cloth]);
  const nestables = inRows.map(({ piece }) => nestable(piece, line.look.directional === true));
  const nested = nestedPatches(nestables, rooms, mat);
  return nested && nested.length <= plain.length ? nested : plain;
}
