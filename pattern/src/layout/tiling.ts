import { type Box, boxOfPoints, clipPolyline } from '@pressleaf/core';
import { BLANK, showsIn, type Drawing, type Label, type Stroke } from './drawing';
import type { Cell, TileGrid } from './tileGrid';

export interface Tile extends Cell {
  readonly window: Box;
}

/** A drawing spread over pages that are taped together. */
export interface TiledSheet {
  readonly grid: TileGrid;
  /** In reading order, without the empty ones. */
  readonly tiles: readonly Tile[];
  readonly leftOut: readonly Cell[];
  /** Only what lies in the tile's window. */
  drawingOn(tile: Tile): Drawing;
}

function cutUp({ strokes, labels }: Drawing, grid: TileGrid): Drawing[] {
  const tiles = Array.from({ length: grid.count }, (_, index) => ({
    window: grid.windowAt(grid.cellAt(index)),
    drawing: { strokes: [] as Stroke[], labels: [] as Label[] },
  }));
  const addToRow = (row: number, { kind, points: line }: Stroke): void => {
    for (const column of grid.columnsTouching(boxOfPoints(line))) {
      const tile = tiles[grid.indexOf({ row, column })];
      if (tile) for (const points of clipPolyline(line, tile.window)) tile.drawing.strokes.push({ kind, points });
    }
  };
  // Into rows first, so that a long line is not walked once for every page.
  for (const { kind, points: line } of strokes) {
    for (const row of grid.rowsTouching(boxOfPoints(line))) {
      const band = { ...grid.windowAt({ row, column: 0 }), right: grid.box.right };
      for (const points of clipPolyline(line, band)) addToRow(row, { kind, points });
    }
  }
  for (const label of labels) {
    for (const cell of grid.cellsTouching(label.box)) tiles[grid.indexOf(cell)]?.drawing.labels.push(label);
  }
  return tiles.map(tile => tile.drawing);
}

/** The shortest run of pages from those already joined to the nearest wanted one; empty when none is left. */
function pathToNearest(joined: ReadonlySet<number>, wanted: ReadonlySet<number>, grid: TileGrid): number[] {
  const paths = new Map([...joined].map((index): [number, number[]] => [index, []]));
  for (const [index, path] of paths) {
    if (path.length > 0 && wanted.has(index)) return path;
    for (const next of grid.neighborsOf(index)) if (!paths.has(next)) paths.set(next, [...path, next]);
  }
  return [];
}

/** Adds the few blank pages without which some part could not be taped to the rest. */
function withSpacers(wanted: ReadonlySet<number>, grid: TileGrid): Set<number> {
  const joined = new Set<number>();
  for (let path = [...wanted].slice(0, 1); path.length > 0; path = pathToNearest(joined, wanted, grid)) {
    for (const index of path) joined.add(index);
    for (const index of joined) for (const next of grid.neighborsOf(index)) if (wanted.has(next)) joined.add(next);
  }
  return joined;
}

/** The pages that are wanted, and those that are needed to join them. */
export function chooseTiles(grid: TileGrid, isWanted: (tile: Tile) => boolean): Omit<TiledSheet, 'drawingOn'> {
  const tiles = grid.cellsTouching(grid.box).map(cell => ({ ...cell, window: grid.windowAt(cell) }));
  const kept = withSpacers(new Set(tiles.filter(isWanted).map(tile => grid.indexOf(tile))), grid);
  return {
    grid,
    tiles: tiles.filter((_, index) => kept.has(index)),
    leftOut: tiles.filter((_, index) => !kept.has(index)),
  };
}

/** A page is wanted if it has a label or a stroke that `matters`. */
export function tileDrawing(drawing: Drawing, grid: TileGrid, matters: (stroke: Stroke) => boolean): TiledSheet {
  const drawings = cutUp(drawing, grid);
  const drawingOn = (tile: Tile): Drawing => drawings[grid.indexOf(tile)] ?? BLANK;
  // Lines in the outer half of an overlap do not count: the neighboring page has them too.
  const isWanted = (tile: Tile): boolean => {
    const { strokes, labels } = drawingOn(tile);
    return showsIn({ strokes: strokes.filter(matters), labels }, grid.shareOf(tile));
  };
  return { ...chooseTiles(grid, isWanted), drawingOn };
}
