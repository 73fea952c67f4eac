import { boxContainsBox, boxHeight, boxWidth, growBox, transformRegion, type Point, type Size } from '@pressleaf/core';
import { shiftBy, transformBox } from '../geometry/moves';
import { packFromTop } from '../geometry/skyline';
import { mergeDrawings, transformDrawing, type Drawing } from './drawing';
import { fillSpareRoom, type TemplateTile } from './spareRoom';
import { labelParts, type Template } from './templates';
import { TileGrid } from './tileGrid';
import { tileDrawing, type TiledSheet } from './tiling';

/** Keeps a template's straight edge from being taken for the page's frame. */
const INSET_IN = 0.1;
/** Where there is room to spare, templates also clear the join marks. */
const ROOMY_INSET_IN = 0.6;
/** How far a label may stray from its template's own space to get off a page's edge. */
const STRAY_IN = 0.1;

export interface TemplateSheet extends TiledSheet {
  readonly tiles: readonly TemplateTile[];
  /** Of the large templates. */
  readonly numbers: readonly number[];
}

export const gridFor = (template: Template, window: Size): TileGrid =>
  new TileGrid(growBox(template.box, INSET_IN), window);

function placeOnGrid(template: Template, shift: Point, grid: TileGrid): Drawing {
  const move = shiftBy(shift);
  const drawing = transformDrawing(template.drawing, move);
  if (drawing.labels.every(label => grid.keepsWhole(label.box))) return drawing;
  const outline = transformRegion(template.outline, move);
  const ownSpace = growBox(transformBox(template.box, move), STRAY_IN);
  const near = labelParts(template.text, outline, box => boxContainsBox(ownSpace, box) && grid.keepsWhole(box));
  if (near.length === drawing.labels.length) return { ...drawing, labels: near };
  return { ...drawing, labels: labelParts(template.text, outline, box => grid.keepsWhole(box)) };
}

/** The largest template sets the size of a sheet, and others of its fabric fill the room that is left on it. */
export function sheetsOf(
  large: readonly Template[],
  small: readonly Template[],
  window: Size,
  gapIn: number,
): { sheets: TemplateSheet[]; smallLeft: readonly Template[] } {
  const sheets: TemplateSheet[] = [];
  let waiting = large;
  let smallLeft = small;
  while (waiting.length > 0) {
    const largest = waiting.reduce((a, b) => (gridFor(b, window).count > gridFor(a, window).count ? b : a));
    const grid = gridFor(largest, window);
    const area = {
      widthIn: Math.max(boxWidth(largest.box), boxWidth(grid.box) - 2 * INSET_IN),
      heightIn: Math.max(boxHeight(largest.box), boxHeight(grid.box) - 2 * INSET_IN),
    };
    const { placed, leftOver, usedHeightIn } = packFromTop(
      [largest, ...waiting.filter(other => other !== largest)],
      area,
      gapIn,
    );
    const usedWidthIn = Math.max(...placed.map(({ item, shift }) => item.box.right + shift.x));
    const left = grid.box.left + Math.min(ROOMY_INSET_IN, (boxWidth(grid.box) - usedWidthIn) / 2);
    const top = grid.box.top + Math.min(ROOMY_INSET_IN, (boxHeight(grid.box) - usedHeightIn) / 2);
    const moved = placed.map(({ item, shift }) => ({ item, shift: { x: left + shift.x, y: top + shift.y } }));
    const sheet = tileDrawing(mergeDrawings(moved.map(({ item, shift }) => placeOnGrid(item, shift, grid))), grid);
    const taken = moved.map(({ item, shift }) => transformBox(item.box, shiftBy(shift)));
    const filled = fillSpareRoom(sheet.tiles, taken, smallLeft, gapIn);
    sheets.push({ ...sheet, tiles: filled.tiles, numbers: placed.map(({ item }) => item.number) });
    waiting = leftOver;
    smallLeft = filled.leftOver;
  }
  return { sheets, smallLeft };
}
