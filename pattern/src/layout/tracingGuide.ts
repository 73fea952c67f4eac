import { boxHeight, boxWidth, type Size } from '@pressleaf/core';
import type { FabricLine } from '../artwork';
import { MIRRORED, MIRRORED_ON_ITS_SIDE, shiftBy } from '../geometry/moves';
import { fitsIn, packFromTop, tallestFirst } from '../geometry/skyline';
import { ofFabric } from '../pieces/patternPieces';
import type { StackedPiece } from '../pieces/stack';
import { mergeDrawings, transformDrawing, type Drawing } from './drawing';
import { gridFor, sheetsOf, type TemplateSheet } from './largeTemplates';
import { templateOf, type Template } from './templates';
import type { Tile } from './tiling';

const TEMPLATE_GAP_IN = 0.3;
const HEADING_IN = 0.38;
const GROUP_GAP_IN = 0.2;
/** A fabric is not begun in less room than this unless it also ends there. */
const WORTH_STARTING_IN = 2;

/** Templates of one fabric under a heading. */
export interface TemplateGroup {
  readonly line: FabricLine;
  readonly topIn: number;
  readonly numbers: readonly number[];
  readonly drawing: Drawing;
}

/** Several fabrics share a page, since printable fusible is sold by the sheet. */
export interface GroupsPage {
  readonly kind: 'groups';
  readonly groups: TemplateGroup[];
}

export interface TilePage {
  readonly kind: 'tile';
  readonly line: FabricLine;
  readonly sheet: TemplateSheet;
  readonly tile: Tile;
}

export type TracingPage = GroupsPage | TilePage;

const roomBelow = (topIn: number, window: Size): Size => ({
  widthIn: window.widthIn,
  heightIn: window.heightIn - topIn - HEADING_IN,
});

/** Upright, unless it takes fewer pages on its side. Long ones stand on end if they can, to share a sheet. */
function bestTemplate(piece: StackedPiece, code: string, window: Size): Template {
  const tiles = (template: Template): number =>
    fitsIn(template.box, roomBelow(0, window)) ? 0 : gridFor(template, window).count;
  const upright = templateOf(piece, code, MIRRORED);
  if (tiles(upright) === 0) return upright;
  const onItsSide = templateOf(piece, code, MIRRORED_ON_ITS_SIDE);
  const saved = tiles(upright) - tiles(onItsSide);
  return saved > 0 || (saved === 0 && boxWidth(upright.box) > 2 * boxHeight(upright.box)) ? onItsSide : upright;
}

export function layOutTracingGuide(
  pieces: readonly StackedPiece[],
  lines: readonly FabricLine[],
  window: Size,
): TracingPage[] {
  const pages: TracingPage[] = [];
  let openGroups: TemplateGroup[] = [];
  let topIn = window.heightIn;

  const flow = (line: FabricLine, templates: readonly Template[]): void => {
    while (templates.length > 0) {
      const room = roomBelow(topIn, window);
      const { placed, leftOver, usedHeightIn } = packFromTop(templates, room, TEMPLATE_GAP_IN);
      if (placed.length > 0 && (leftOver.length === 0 || room.heightIn >= WORTH_STARTING_IN)) {
        const drawings = placed.map(({ item, shift }) =>
          transformDrawing(item.drawing, shiftBy({ x: shift.x, y: shift.y + topIn + HEADING_IN })),
        );
        const numbers = placed.map(({ item }) => item.number);
        openGroups.push({ line, topIn, numbers, drawing: mergeDrawings(drawings) });
        topIn += HEADING_IN + usedHeightIn + GROUP_GAP_IN;
        templates = leftOver;
      }
      if (templates.length > 0) {
        pages.push({ kind: 'groups', groups: (openGroups = []) });
        topIn = 0;
      }
    }
  };

  for (const line of lines) {
    const templates = tallestFirst(
      ofFabric(pieces, line.fabricId).map(piece => bestTemplate(piece, line.code, window)),
    );
    const fitsPage = (template: Template): boolean => fitsIn(template.box, roomBelow(0, window));
    flow(line, templates.filter(fitsPage));
    const large = templates.filter(template => !fitsPage(template));
    for (const sheet of sheetsOf(large, window, TEMPLATE_GAP_IN)) {
      for (const tile of sheet.tiles) pages.push({ kind: 'tile', line, sheet, tile });
    }
  }
  return pages;
}

export const spansPages = (page: TracingPage): boolean => page.kind === 'tile' && page.sheet.tiles.length > 1;

/** What a page holds, fabric by fabric. */
export const contentsOf = (page: TracingPage): Pick<TemplateGroup, 'line' | 'numbers'>[] =>
  page.kind === 'groups' ? page.groups : [{ line: page.line, numbers: page.sheet.numbers }];
