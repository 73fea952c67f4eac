import { boxHeight, boxWidth, type Size } from '@pressleaf/core';
import type { FabricLine } from '../artwork';
import { MIRRORED, MIRRORED_ON_ITS_SIDE } from '../geometry/moves';
import { fitsIn, tallestFirst } from '../geometry/skyline';
import { ofFabric } from '../pieces/patternPieces';
import type { StackedPiece } from '../pieces/stack';
import { gridFor, sheetsOf, type TemplateSheet } from './largeTemplates';
import { addToSharedPages, roomBelow, type GroupsPage, type TemplateGroup } from './sharedPages';
import type { TemplateTile } from './spareRoom';
import { templateOf, type Template } from './templates';

const TEMPLATE_GAP_IN = 0.3;
/** Times as long as it is wide. */
const SLENDER = 2;

export interface TilePage {
  readonly kind: 'tile';
  readonly line: FabricLine;
  readonly sheet: TemplateSheet;
  readonly tile: TemplateTile;
}

export type TracingPage = GroupsPage | TilePage;

/**
 * Upright, unless it takes fewer pages on its side. A slender one lies down if it fits a page that way, to leave the
 * rest for other fabrics; if it needs several pages it stands on end, to share them.
 */
function bestTemplate(piece: StackedPiece, code: string, window: Size): Template {
  const tiles = (template: Template): number =>
    fitsIn(template.box, roomBelow(0, window)) ? 0 : gridFor(template, window).count;
  const upright = templateOf(piece, code, MIRRORED);
  const [width, height] = [boxWidth(upright.box), boxHeight(upright.box)];
  const towers = height > SLENDER * width && height > window.heightIn / 3;
  if (tiles(upright) === 0 && !towers) return upright;
  const onItsSide = templateOf(piece, code, MIRRORED_ON_ITS_SIDE);
  const saved = tiles(upright) - tiles(onItsSide);
  return saved > 0 || tiles(onItsSide) === 0 || (saved === 0 && width > SLENDER * height) ? onItsSide : upright;
}

export function layOutTracingGuide(
  pieces: readonly StackedPiece[],
  lines: readonly FabricLine[],
  window: Size,
): TracingPage[] {
  const pages: TracingPage[] = [];
  const fitsPage = (template: Template): boolean => fitsIn(template.box, roomBelow(0, window));
  for (const line of lines) {
    const templates = tallestFirst(
      ofFabric(pieces, line.fabricId).map(piece => bestTemplate(piece, line.code, window)),
    );
    const large = templates.filter(template => !fitsPage(template));
    const { sheets, smallLeft } = sheetsOf(large, templates.filter(fitsPage), window, TEMPLATE_GAP_IN);
    const shared = pages.filter(page => page.kind === 'groups');
    pages.push(...addToSharedPages(shared, line, smallLeft, window, TEMPLATE_GAP_IN));
    for (const sheet of sheets) for (const tile of sheet.tiles) pages.push({ kind: 'tile', line, sheet, tile });
  }
  return pages;
}

export const spansPages = (page: TracingPage): boolean => page.kind === 'tile' && page.sheet.tiles.length > 1;

/** What a page holds, fabric by fabric. */
export const contentsOf = (page: TracingPage): Pick<TemplateGroup, 'line' | 'numbers'>[] =>
  page.kind === 'groups' ? page.groups : [{ line: page.line, numbers: [...page.sheet.numbers, ...page.tile.fillers] }];
