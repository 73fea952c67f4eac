import { boxHeight, boxWidth, type Point } from '@pressleaf/core';
import { POINTS_PER_INCH } from '../../layout/paper';
import { cellName, JOIN_MARK_RADIUS_IN, joinMarksOf, OVERLAP_IN, type Cell } from '../../layout/tileGrid';
import type { Tile, TiledSheet } from '../../layout/tiling';
import type { Booklet } from '../Booklet';
import { COLORS, TYPE } from '../theme';
import { numbered } from '../words';
import { headerEnd, startGuidePage, windowCorner, type GuideHeader } from './guidePage';
import { drawLineArt } from './lineArt';

const MAP_SIDE = 21;
const LARGEST_MAP_CELL = 9;
const NAME_WIDTH = 52;
const OVERLAP_TICK = 9;

/** This page is dark, and those left out as empty are gray. Returns its width. */
function drawSmallMap(booklet: Booklet, { grid, leftOut }: TiledSheet, current: Cell): number {
  const side = Math.min(LARGEST_MAP_CELL, MAP_SIDE / Math.max(grid.rows, grid.columns));
  const end = headerEnd(booklet);
  const squares = (cells: readonly Cell[]): string => cells.map(cell => `${cell.column} ${cell.row} 1 1 re`).join('\n');
  const lines = [
    ...Array.from({ length: grid.rows + 1 }, (_, row) => `0 ${row} m ${grid.columns} ${row} l`),
    ...Array.from({ length: grid.columns + 1 }, (_, column) => `${column} 0 m ${column} ${grid.rows} l`),
  ];
  booklet.save().transform(side, 0, 0, side, end.x - side * grid.columns, end.y + (MAP_SIDE - side * grid.rows) / 2);
  if (leftOut.length > 0) booklet.fillColor(COLORS.rule).addContent(squares(leftOut)).fill();
  booklet
    .fillColor(COLORS.ink)
    .addContent(squares([current]))
    .fill();
  booklet.lineWidth(0.4 / side).strokeColor(COLORS.gray);
  booklet.addContent(lines.join('\n')).stroke().restore();
  return side * grid.columns;
}

/** The frame to trim on, ticks where a neighbor's edge falls, and the marks that match the neighbors'. */
function drawJoins(booklet: Booklet, { window }: Tile, origin: Point): void {
  const { x: left, y: top } = windowCorner(booklet);
  const right = left + boxWidth(window) * POINTS_PER_INCH;
  const bottom = top + boxHeight(window) * POINTS_PER_INCH;
  const overlap = OVERLAP_IN * POINTS_PER_INCH;
  const radius = JOIN_MARK_RADIUS_IN * POINTS_PER_INCH;
  const line = (x: number, y: number, dx: number, dy: number): Booklet => booklet.moveTo(x, y).lineTo(x + dx, y + dy);

  booklet.lineWidth(0.4).strokeColor(COLORS.gray);
  booklet.rect(left, top, right - left, bottom - top);
  for (const x of [left + overlap, right - overlap]) {
    line(x, top, 0, OVERLAP_TICK);
    line(x, bottom, 0, -OVERLAP_TICK);
  }
  for (const y of [top + overlap, bottom - overlap]) {
    line(left, y, OVERLAP_TICK, 0);
    line(right, y, -OVERLAP_TICK, 0);
  }
  for (const mark of joinMarksOf(window)) {
    const x = origin.x + mark.x * POINTS_PER_INCH;
    const y = origin.y + mark.y * POINTS_PER_INCH;
    booklet.circle(x, y, radius * 0.6);
    line(x - radius, y, 2 * radius, 0);
    line(x, y - radius, 0, 2 * radius);
  }
  booklet.stroke();
}

function drawWhereabouts(booklet: Booklet, sheet: TiledSheet, tile: Tile): void {
  const end = headerEnd(booklet);
  const mapWidth = drawSmallMap(booklet, sheet, tile);
  const name = { x: end.x - mapWidth - NAME_WIDTH - 5, width: NAME_WIDTH, align: 'right' } as const;
  booklet.caption(cellName(tile), TYPE.tileName, { ...name, y: end.y });
  booklet.caption('row-column', TYPE.note, { ...name, y: end.y + 11 });
}

/** Where the 0,0 of a tile's drawing falls on its page, in points. */
function originOf(booklet: Booklet, { window }: Tile): Point {
  const corner = windowCorner(booklet);
  return { x: corner.x - window.left * POINTS_PER_INCH, y: corner.y - window.top * POINTS_PER_INCH };
}

/** For the header of the page that is about to be started. */
export function joinNote(booklet: Booklet, { tiles }: TiledSheet, tile: Tile): string {
  const index = tiles.indexOf(tile);
  const pages = tiles.map((_, other) => booklet.pageNumber + 1 + other - index);
  return `Part ${index + 1} of ${pages.length}. Join ${numbered('page', pages)}.`;
}

export function drawTilePage(booklet: Booklet, header: GuideHeader, sheet: TiledSheet, tile: Tile): void {
  startGuidePage(booklet, header, sheet.tiles.length > 1 ? MAP_SIDE + NAME_WIDTH + 10 : 0);
  const origin = originOf(booklet, tile);
  if (sheet.tiles.length > 1) {
    drawWhereabouts(booklet, sheet, tile);
    drawJoins(booklet, tile, origin);
  }
  drawLineArt(booklet, sheet.drawingOn(tile), origin);
}
