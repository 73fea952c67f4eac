import { boxCenter, boxHeight, boxWidth, counted, quiltBox, type Box } from '@pressleaf/core';
import { transformBox } from '../../geometry/moves';
import { withinJoins, type Cell } from '../../layout/tileGrid';
import type { Tile, TiledSheet } from '../../layout/tiling';
import type { Plan } from '../../plan';
import type { Booklet, Picture } from '../Booklet';
import { HOW_TO_JOIN_PAGES } from '../chapters/preparingSteps';
import { chapter, drawFooter, SIDE_MARGIN, textBottom, textWidth, TOP_MARGIN } from '../flow';
import { COLORS, TYPE } from '../theme';
import { drawLineArt } from './lineArt';
import { drawTilePage } from './tilePage';

export const FUSING_TITLE = 'Fusing guide';

const AXIS = 20;
const KEY_HEIGHT = 30;
const KEY = [
  ['edge', 'Edge that shows'],
  ['ghost', 'Covered edge'],
  ['seam', 'Seam or quilt edge'],
  ['center', 'Center mark'],
] as const;

export function drawFusingTile(booklet: Booklet, sheet: TiledSheet, tile: Tile): void {
  const notes = [
    'Print on plain paper. Fuse in number order.',
    'Pale dashes and (numbers) mark what ends up covered.',
  ] as const;
  drawTilePage(booklet, { title: FUSING_TITLE, facing: 'Not reversed · full size', notes }, sheet, tile);
}

function introduction({ grid, tiles, leftOut }: TiledSheet): string {
  if (grid.count === 1) return 'The whole quilt fits on the next page, at full size.';
  return (
    `The next ${tiles.length} pages make one full-size sheet, in ${counted(grid.rows, 'row')} and ` +
    `${counted(grid.columns, 'column')}. Each is labeled with its row, then its column. ${HOW_TO_JOIN_PAGES}` +
    (leftOut.length > 0 ? ' The pages crossed out below would be empty, so they are left out.' : '')
  );
}

function drawKey(booklet: Booklet, y: number): void {
  const width = textWidth(booklet) / KEY.length;
  const points = [0, 0.3].map(x => ({ x, y: 0 }));
  KEY.forEach(([kind, meaning], index) => {
    const x = SIDE_MARGIN + index * width;
    drawLineArt(booklet, { strokes: [{ kind, points }], labels: [] }, { x, y: y + TYPE.note.leading / 2 });
    booklet.caption(meaning, TYPE.note, { x: x + 28, y, width: width - 28 });
  });
}

function drawMap(booklet: Booklet, { design, fusing }: Plan, picture: Picture, top: number): void {
  const { grid, tiles, leftOut } = fusing;
  const scale = Math.min(
    (textWidth(booklet) - 2 * AXIS) / boxWidth(grid.box),
    (textBottom(booklet) - top) / boxHeight(grid.box),
  );
  const left = (booklet.pageWidth - boxWidth(grid.box) * scale) / 2;
  const onPage = (box: Box): Box =>
    transformBox(box, [scale, 0, 0, scale, left - grid.box.left * scale, top - grid.box.top * scale]);
  const cellBox = (cell: Cell): Box => onPage(withinJoins(grid.windowAt(cell)));
  const outline = (box: Box): Booklet => booklet.rect(box.left, box.top, boxWidth(box), boxHeight(box));

  const quilt = onPage(quiltBox(design));
  booklet.save().opacity(0.45);
  booklet.image(picture, quilt.left, quilt.top, { width: boxWidth(quilt), height: boxHeight(quilt) }).restore();
  for (const box of leftOut.map(cellBox)) {
    booklet.lineWidth(0.4).fillColor(COLORS.tint).strokeColor(COLORS.gray);
    outline(box).fillAndStroke();
    booklet.moveTo(box.left, box.top).lineTo(box.right, box.bottom);
    booklet.moveTo(box.right, box.top).lineTo(box.left, box.bottom).stroke();
  }
  booklet.lineWidth(0.7).strokeColor(COLORS.ink);
  for (const tile of tiles) outline(cellBox(tile)).stroke();

  for (const column of grid.columnsTouching(grid.box)) {
    const { x } = boxCenter(cellBox({ row: 0, column }));
    booklet.caption(`${column + 1}`, TYPE.cellStrong, { x: x - AXIS / 2, y: top - 16, width: AXIS, align: 'center' });
  }
  for (const row of grid.rowsTouching(grid.box)) {
    const y = boxCenter(cellBox({ row, column: 0 })).y - TYPE.cellStrong.leading / 2;
    booklet.caption(`${row + 1}`, TYPE.cellStrong, { x: left - AXIS - 4, y, width: AXIS, align: 'right' });
  }
}

export function drawMapPage(booklet: Booklet, plan: Plan, picture: Picture): void {
  booklet.startPage();
  const title = chapter(booklet, FUSING_TITLE);
  title.draw(TOP_MARGIN);
  const frame = { x: SIDE_MARGIN, y: TOP_MARGIN + title.height + 6, width: textWidth(booklet) };
  const y = booklet.paragraph(introduction(plan.fusing), TYPE.body, frame);
  drawKey(booklet, y + 10);
  drawMap(booklet, plan, picture, y + KEY_HEIGHT + AXIS + 10);
  drawFooter(booklet);
}
