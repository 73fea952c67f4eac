import {
  blockBox,
  boxCenter,
  boxOfBoxes,
  boxOfPoints,
  growBox,
  quiltBox,
  type Box,
  type Design,
  type Size,
} from '@pressleaf/core';
import { boxAround } from '../geometry/moves';
import type { Stack } from '../pieces/stack';
import type { Drawing, Stroke } from './drawing';
import { numberedDrawing, outlineStrokes, SURROUND_IN } from './numberedOutlines';
import { TileGrid } from './tileGrid';
import { tileDrawing, type TiledSheet } from './tiling';

const CENTER_CROSS_IN = 1;
/** Of the spare paper, how much goes above or to the left. Not half, which would put a join through the center. */
const SPARE_SHARES = [0.3, 0.7, 0, 1];
/** A guide this small is not worth pushing into a corner of its pages. */
const FEW_PAGES = 4;

export interface FusingDraft {
  readonly drawing: Drawing;
  /** The pages whose joins its numbers keep clear of. */
  readonly grid: TileGrid;
}

const centerCrossBox = (design: Design): Box =>
  boxAround(boxCenter(blockBox(design)), CENTER_CROSS_IN, CENTER_CROSS_IN);

function crossThrough(box: Box, kind: Stroke['kind']): Stroke[] {
  const { x, y } = boxCenter(box);
  return [
    { kind, points: [box.left, box.right].map(at => ({ x: at, y })) },
    { kind, points: [box.top, box.bottom].map(at => ({ x, y: at })) },
  ];
}

/** For trying one grid after another. A line's points are looked at only if its box reaches a page not yet counted. */
function pageCounter(strokes: readonly Stroke[]): (grid: TileGrid) => number {
  const lines = strokes.map(({ points }) => ({ points, box: boxOfPoints(points) }));
  return grid => {
    const pages = new Set<number>();
    for (const { points, box } of lines) {
      if (grid.indexesUnder(box).every(page => pages.has(page))) continue;
      for (const point of points) pages.add(grid.indexOf(grid.cellUnder(point)));
    }
    return pages.size;
  };
}

/** The fewest rows and columns that cover a box, shifted so that the lines in it fall on as few pages as they can. */
function gridAround(extent: Box, strokes: readonly Stroke[], window: Size): TileGrid {
  const content = growBox(extent, SURROUND_IN);
  const grid = new TileGrid(content, window);
  const spare = { x: grid.box.right - content.right, y: grid.box.bottom - content.bottom };
  const pagesTouched = pageCounter(strokes);
  return SPARE_SHARES.flatMap(down => SPARE_SHARES.map(across => ({ x: across * spare.x, y: down * spare.y })))
    .map(lead => new TileGrid(content, window, lead))
    .map(shifted => ({ shifted, pages: grid.count > FEW_PAGES ? pagesTouched(shifted) : grid.count }))
    .reduce((best, next) => (next.pages < best.pages ? next : best)).shifted;
}

/** What the guide has to show: the appliqué, and the center of the block, by which the background is laid on it. */
export const fusingExtent = (design: Design, { pieces }: Stack): Box =>
  boxOfBoxes([centerCrossBox(design), ...pieces.map(piece => piece.box)]);

/** The appliqué at full size, the right way round. */
export function draftFusingGuide(design: Design, stack: Stack, window: Size): FusingDraft {
  const needed = [...outlineStrokes(stack.pieces), ...crossThrough(centerCrossBox(design), 'center')];
  const grid = gridAround(fusingExtent(design, stack), needed, window);
  const strokes = [
    ...needed,
    ...stack.seams.filter(seam => !seam.covered).map(({ points }): Stroke => ({ kind: 'seam', points })),
    // They run on past the cloth, which may be too dark to see them through.
    ...crossThrough(growBox(quiltBox(design), CENTER_CROSS_IN), 'crease'),
  ];
  return { grid, drawing: numberedDrawing(stack.pieces, strokes, grid) };
}

/** A page with only seams and creases on it is printed only if it joins others. */
export const tileFusingGuide = ({ drawing, grid }: FusingDraft): TiledSheet =>
  tileDrawing(drawing, grid, ({ kind }) => kind !== 'seam' && kind !== 'crease');
