import { boxCenter, boxRing, boxWidth, growBox, IDENTITY, type BorderRing, type Box } from '@pressleaf/core';
import type { Panels } from '@pressleaf/core/yardage';
import { transformBox } from '../../geometry/moves';
import type { Booklet, Frame } from '../Booklet';
import type { Diagram } from '../chapters/step';
import { COLORS, TYPE } from '../theme';
import { inches } from '../words';
import { drawMiniature, fitInto, tintOf } from './miniature';

/** In points, like all the sizes here. */
const DIAGRAM_WIDTH = 150;
const CLOTH_STRENGTH = 0.45;
/** Strips are drawn this far from what they are about to be sewn to. */
const APART = 4;
const NARROWEST_STRIP = 5;
const LABEL_ROOM = 14;

const roomIn = ({ x, y, width }: Frame, height: number): Box => ({
  left: x,
  top: y,
  right: x + width,
  bottom: y + height,
});

const drawCloth = (booklet: Booklet, box: Box, fill: string): void =>
  drawMiniature(booklet, [boxRing(box)], IDENTITY, { fill, lineWidth: 0.6 });

function label(booklet: Booklet, text: string, x: number, y: number): void {
  const width = 80;
  booklet.caption(text, TYPE.diagram, { x: x - width / 2, y: y - TYPE.diagram.leading / 2, width, align: 'center' });
}

function drawSeam(booklet: Booklet, { left, top, right, bottom }: Box): void {
  booklet.save().dash(3, { space: 2 }).lineWidth(0.9);
  booklet.moveTo(left, top).lineTo(right, bottom).stroke(COLORS.ink).restore();
}

/** The top so far, with one border's four strips round it and the order in which they go on. */
export function borderDiagram({ inner, border }: BorderRing, color: string): Diagram {
  const height = 88;
  return {
    width: DIAGRAM_WIDTH,
    height,
    draw(booklet, frame) {
      const toPage = fitInto(growBox(inner, border.widthIn), growBox(roomIn(frame, height), -LABEL_ROOM - APART - 2));
      const middle = transformBox(inner, toPage);
      const near = growBox(middle, APART);
      const far = growBox(near, Math.max(NARROWEST_STRIP, border.widthIn * toPage[0]));
      drawCloth(booklet, middle, COLORS.tint);
      const strips = [
        { ...middle, left: far.left, right: near.left },
        { ...middle, left: near.right, right: far.right },
        { ...far, bottom: near.top },
        { ...far, top: near.bottom },
      ];
      for (const strip of strips) drawCloth(booklet, strip, tintOf(color, CLOTH_STRENGTH));
      const { x, y } = boxCenter(middle);
      for (const beside of [far.left - 10, far.right + 10]) label(booklet, '1st', beside, y);
      for (const beyond of [far.top - 7, far.bottom + 7]) label(booklet, '2nd', x, beyond);
    },
  };
}

/** Lengths of cloth side by side, with their sizes and the seams between them. */
export function panelsDiagram({ count, widthIn, lengthIn }: Panels, color: string): Diagram {
  const height = 88;
  return {
    width: DIAGRAM_WIDTH,
    height,
    draw(booklet, frame) {
      const whole = { left: 0, top: 0, right: count * widthIn, bottom: lengthIn };
      const room = roomIn({ ...frame, y: frame.y + LABEL_ROOM, width: frame.width - 40 }, height - LABEL_ROOM - 2);
      const cloth = transformBox(whole, fitInto(whole, room));
      const panelWidth = boxWidth(cloth) / count;
      drawCloth(booklet, cloth, tintOf(color, CLOTH_STRENGTH));
      for (let seam = 1; seam < count; seam++) {
        const x = cloth.left + seam * panelWidth;
        drawSeam(booklet, { ...cloth, left: x, right: x });
      }
      label(booklet, inches(widthIn), cloth.left + panelWidth / 2, cloth.top - 7);
      label(booklet, inches(lengthIn), cloth.right + 21, boxCenter(cloth).y);
    },
  };
}

/** Two strips crossed at their ends, and the seam that joins them. */
export const bindingDiagram = (color: string): Diagram => ({
  width: DIAGRAM_WIDTH,
  height: 72,
  draw(booklet, { x, y, width }) {
    const corner = { left: x + width - 46, top: y + 3, right: x + width - 20, bottom: y + 29 };
    drawCloth(booklet, { ...corner, left: x + 20 }, tintOf(color, CLOTH_STRENGTH));
    drawCloth(booklet, { ...corner, bottom: y + 70 }, tintOf(color, CLOTH_STRENGTH / 3));
    drawSeam(booklet, corner);
    label(booklet, 'right side up', (x + 20 + corner.left) / 2, boxCenter(corner).y);
    label(booklet, 'wrong side up', corner.left - 34, y + 54);
  },
});
