import { blockBox, boxCenter, growBox, quiltBox, type Box, type Design, type Size } from '@pressleaf/core';
import type { Stack } from '../pieces/stack';
import { mergeDrawings, type Drawing, type Stroke } from './drawing';
import { numberPieces } from './numbering';
import { TileGrid } from './tileGrid';

/** Room for the seam allowance of tucked pieces on a quilt with no borders. */
const SURROUND_IN = 0.45;
/** Under half an overlap, so that blank paper alone never adds a row or a column. */
const FAR_MARGIN_IN = 0.2;
const CENTER_ARM_IN = 0.5;
const SIDE_MARK_IN = 0.4;

export interface FusingDraft {
  readonly drawing: Drawing;
  /** The pages whose joins its numbers keep clear of. */
  readonly grid: TileGrid;
}

function fusingGrid(design: Design, window: Size): TileGrid {
  const surround = growBox(quiltBox(design), SURROUND_IN);
  const overhangs = design.borders.length === 0 && design.placements.some(placement => placement.underBorders);
  const { right, bottom } = overhangs ? surround : growBox(quiltBox(design), FAR_MARGIN_IN);
  return new TileGrid({ ...surround, right, bottom }, window);
}

/** A cross in the middle of the block and a mark halfway along each side, to match the creases of the background. */
function centerMarks(block: Box): Stroke[] {
  const { x, y } = boxCenter(block);
  const level = (...xs: number[]): Stroke => ({ kind: 'center', points: xs.map(at => ({ x: at, y })) });
  const upright = (...ys: number[]): Stroke => ({ kind: 'center', points: ys.map(at => ({ x, y: at })) });
  return [
    level(x - CENTER_ARM_IN, x + CENTER_ARM_IN),
    upright(y - CENTER_ARM_IN, y + CENTER_ARM_IN),
    level(block.left, block.left + SIDE_MARK_IN),
    level(block.right, block.right - SIDE_MARK_IN),
    upright(block.top, block.top + SIDE_MARK_IN),
    upright(block.bottom, block.bottom - SIDE_MARK_IN),
  ];
}

/** The whole quilt at full size, the right way round. */
export function draftFusingGuide(design: Design, { pieces, seams }: Stack, window: Size): FusingDraft {
  const grid = fusingGrid(design, window);
  const strokes = [
    ...pieces.flatMap(({ edges }) =>
      edges.map(({ covered, points }): Stroke => ({ kind: covered ? 'ghost' : 'edge', points })),
    ),
    ...seams.filter(seam => !seam.covered).map(({ points }): Stroke => ({ kind: 'seam', points })),
    ...centerMarks(blockBox(design)),
  ];
  const lines = strokes.filter(stroke => stroke.kind !== 'ghost').map(stroke => stroke.points);
  return { grid, drawing: mergeDrawings([{ strokes, labels: [] }, numberPieces(pieces, lines, grid)]) };
}
