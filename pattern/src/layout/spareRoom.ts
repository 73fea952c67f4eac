import { boxesOverlap, boxHeight, boxOfBoxes, boxWidth, growBox, type Box, type Point } from '@pressleaf/core';
import { shiftBy } from '../geometry/moves';
import { packFromTop } from '../geometry/skyline';
import { mergeDrawings, transformDrawing } from './drawing';
import type { Template } from './templates';
import { OVERLAP_IN } from './tileGrid';
import type { Tile } from './tiling';

/** From a page's frame, so as to clear the overlap and its marks. */
export const SPARE_ROOM_INSET_IN = OVERLAP_IN + 0.1;

export interface TemplateTile extends Tile {
  /** The numbers of the small templates that lie wholly on this page. */
  readonly fillers: readonly number[];
}

/** The strips above and below what is taken, and the room to either side between them. */
function roomsAround(taken: readonly Box[], page: Box): Box[] {
  const onPage = taken.filter(box => boxesOverlap(box, page));
  if (onPage.length === 0) return [page];
  const { left, top, right, bottom } = boxOfBoxes(onPage);
  const band = { ...page, top: Math.max(top, page.top), bottom: Math.min(bottom, page.bottom) };
  return [
    { ...page, bottom: top },
    { ...page, top: bottom },
    { ...band, right: left },
    { ...band, left: right },
  ];
}

/** Puts small templates where the large ones, whose boxes are `taken`, leave a page blank. None crosses a join. */
export function fillSpareRoom(
  tiles: readonly Tile[],
  taken: readonly Box[],
  small: readonly Template[],
  gapIn: number,
): { tiles: TemplateTile[]; leftOver: readonly Template[] } {
  let waiting = small;
  const fill = (room: Box): { item: Template; shift: Point }[] => {
    const { placed, leftOver } = packFromTop(waiting, { widthIn: boxWidth(room), heightIn: boxHeight(room) }, gapIn);
    waiting = leftOver;
    return placed.map(({ item, shift }) => ({ item, shift: { x: room.left + shift.x, y: room.top + shift.y } }));
  };
  const filled = tiles.map((tile): TemplateTile => {
    // The rooms and what is taken each give up half of the gap between them.
    const padded = [...taken, ...tile.drawing.labels.map(label => label.box)].map(box => growBox(box, gapIn / 2));
    const rooms = roomsAround(padded, growBox(tile.window, gapIn / 2 - SPARE_ROOM_INSET_IN));
    const placed = rooms.flatMap(room => fill(growBox(room, -gapIn / 2)));
    const drawings = placed.map(({ item, shift }) => transformDrawing(item.drawing, shiftBy(shift)));
    return {
      ...tile,
      drawing: mergeDrawings([tile.drawing, ...drawings]),
      fillers: placed.map(({ item }) => item.number),
    };
  });
  return { tiles: filled, leftOver: waiting };
}
