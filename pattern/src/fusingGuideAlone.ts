// The fusing guide by itself, in two steps, so that each can be timed against tools that can only do the second.
import type { Catalog, Design } from '@pressleaf/core';
import type { Paper } from '@pressleaf/core/api';
import { draftFusingGuide, type FusingDraft } from './layout/fusingGuide';
import { windowOf } from './layout/paper';
import { tileDrawing } from './layout/tiling';
import { Booklet } from './pdf/Booklet';
import { drawFusingTile, FUSING_TITLE } from './pdf/guides/fusingPages';
import { patternPieces } from './pieces/patternPieces';
import { stackPieces } from './pieces/stack';

export type { FusingDraft };

export const draftGuide = (design: Design, catalog: Catalog, paper: Paper): FusingDraft =>
  draftFusingGuide(design, stackPieces(design, patternPieces(design, catalog).onQuilt), windowOf(paper));

/** A PDF of its full-size pages. */
export function printGuide({ drawing, grid }: FusingDraft, paper: Paper): Promise<Buffer> {
  const sheet = tileDrawing(drawing, grid);
  const booklet = new Booklet(paper, FUSING_TITLE);
  for (const tile of sheet.tiles) drawFusingTile(booklet, sheet, tile);
  return booklet.finish();
}
