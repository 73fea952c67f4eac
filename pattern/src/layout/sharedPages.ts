import type { Size } from '@pressleaf/core';
import type { FabricLine } from '../artwork';
import { shiftBy } from '../geometry/moves';
import { fitsIn, packFromTop, type Packed } from '../geometry/skyline';
import { mergeDrawings, transformDrawing, type Drawing } from './drawing';
import type { Template } from './templates';

const HEADING_IN = 0.38;
const GROUP_GAP_IN = 0.2;
/** A fabric is not begun in less room than this unless it also ends there. */
const WORTH_STARTING_IN = 2;

/** Templates of one fabric under a heading. */
export interface TemplateGroup {
  readonly line: FabricLine;
  readonly topIn: number;
  readonly bottomIn: number;
  readonly numbers: readonly number[];
  readonly drawing: Drawing;
}

/** Several fabrics share a page, since printable fusible is sold by the sheet. */
export interface GroupsPage {
  readonly kind: 'groups';
  readonly groups: TemplateGroup[];
}

const freeFrom = ({ groups }: GroupsPage): number => (groups.at(-1)?.bottomIn ?? -GROUP_GAP_IN) + GROUP_GAP_IN;

export const roomBelow = (topIn: number, window: Size): Size => ({
  widthIn: window.widthIn,
  heightIn: window.heightIn - topIn - HEADING_IN,
});

function addGroup(page: GroupsPage, line: FabricLine, { placed, usedHeightIn }: Packed<Template>): void {
  const topIn = freeFrom(page);
  const drawings = placed.map(({ item, shift }) =>
    transformDrawing(item.drawing, shiftBy({ x: shift.x, y: shift.y + topIn + HEADING_IN })),
  );
  page.groups.push({
    line,
    topIn,
    bottomIn: topIn + HEADING_IN + usedHeightIn,
    numbers: placed.map(({ item }) => item.number),
    drawing: mergeDrawings(drawings),
  });
}

/**
 * Puts a fabric's templates at the foot of the first page that has room for them all, or else runs them on from the
 * last page. Returns the pages that it had to add.
 */
export function addToSharedPages(
  pages: readonly GroupsPage[],
  line: FabricLine,
  templates: readonly Template[],
  window: Size,
  gapIn: number,
): GroupsPage[] {
  const roomOn = (page: GroupsPage): Size => roomBelow(freeFrom(page), window);
  const holdsAll = (room: Size): boolean =>
    templates.every(({ box }) => fitsIn(box, room)) && packFromTop(templates, room, gapIn).leftOver.length === 0;
  const added: GroupsPage[] = [];
  let page = pages.find(earlier => holdsAll(roomOn(earlier))) ?? pages.at(-1);
  for (let waiting = templates; waiting.length > 0; page = undefined) {
    if (!page) added.push((page = { kind: 'groups', groups: [] }));
    const packed = packFromTop(waiting, roomOn(page), gapIn);
    if (packed.placed.length > 0 && (packed.leftOver.length === 0 || roomOn(page).heightIn >= WORTH_STARTING_IN)) {
      addGroup(page, line, packed);
      waiting = packed.leftOver;
    }
  }
  return added;
}
