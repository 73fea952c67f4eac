import { boxCenter, boxHeight, boxOfBoxes, boxWidth, clamp, quiltBox, type Box } from '@pressleaf/core';
import { transformBox } from '../../geometry/moves';
import { withinJoins, type Cell } from '../../layout/tileGrid';
import type { Plan } from '../../plan';
import type { Picture } from '../Booklet';
import type { Diagram } from '../chapters/step';
import { COLORS, TYPE } from '../theme';
import { fitInto } from './miniature';

/** In points: the room for the row and column numbers, and for the map itself. */
const AXIS = 16;
const SIDE = { min: 134, max: 330 };
const POINTS_PER_QUILT_INCH = 3.4;

/** The fusing guide's pages over a picture of the quilt. Those that are not printed are crossed out. */
export function pageMap({ design, fusing: { grid, tiles, leftOut } }: Plan, picture: Picture): Diagram {
  const whole = boxOfBoxes([grid.box, quiltBox(design)]);
  const longIn = Math.max(boxWidth(whole), boxHeight(whole));
  const scale = clamp(POINTS_PER_QUILT_INCH * longIn, SIDE) / longIn;
  const [width, height] = [AXIS + scale * boxWidth(whole), AXIS + scale * boxHeight(whole)];
  return {
    width,
    height,
    draw(booklet, { x, y }) {
      const toPage = fitInto(whole, { left: x + AXIS, top: y + AXIS, right: x + width, bottom: y + height });
      const cellBox = (cell: Cell): Box => transformBox(withinJoins(grid.windowAt(cell)), toPage);
      const quilt = transformBox(quiltBox(design), toPage);
      booklet.save().opacity(0.45);
      booklet.image(picture, quilt.left, quilt.top, { width: boxWidth(quilt), height: boxHeight(quilt) }).restore();
      for (const box of leftOut.map(cellBox)) {
        booklet.lineWidth(0.4).strokeColor(COLORS.muted).box(box);
        booklet.moveTo(box.left, box.top).lineTo(box.right, box.bottom);
        booklet.moveTo(box.right, box.top).lineTo(box.left, box.bottom).stroke();
      }
      booklet.lineWidth(0.7).strokeColor(COLORS.ink);
      for (const tile of tiles) booklet.box(cellBox(tile)).stroke();

      const label = (index: number, left: number, middle: number): void =>
        booklet.caption(`${index + 1}`, TYPE.diagram, {
          x: left,
          y: middle - TYPE.diagram.leading / 2,
          width: AXIS,
          align: 'center',
        });
      for (const column of grid.columnsTouching(grid.box))
        label(column, boxCenter(cellBox({ row: 0, column })).x - AXIS / 2, y + AXIS / 2);
      for (const row of grid.rowsTouching(grid.box)) label(row, x, boxCenter(cellBox({ row, column: 0 })).y);
    },
  };
}
