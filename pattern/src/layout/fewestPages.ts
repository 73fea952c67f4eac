import { boxRing, growBox, type Size } from '@pressleaf/core';
import type { Position } from '../geometry/nesting';
import { ROW_IN, RowSpans } from '../geometry/silhouette';
import type { LooseTemplate, TemplatePosition } from './templates';
import { TileGrid } from './tileGrid';

/** Keeps a template's straight edge from being taken for the page's frame. */
export const FRAME_INSET_IN = 0.07;

/** A large template's place on a grid of pages. */
interface PagePosition {
  readonly position: TemplatePosition;
  readonly grid: TileGrid;
  /** The indexes of those that it lies on. */
  readonly pages: ReadonlySet<number>;
}

function pagesUnder({ orientation: { silhouette }, corner }: Position, grid: TileGrid): Set<number> {
  const { spans, heightIn } = silhouette;
  // How far the template reaches each way in each row of pages.
  const reach = new RowSpans(grid.rows);
  for (let span = 0; span < spans.count; span++) {
    const last = grid.rowUnder(corner.y + Math.min(heightIn, (span + 1) * ROW_IN));
    for (let row = grid.rowUnder(corner.y + span * ROW_IN); row <= last; row++) {
      reach.widen(row, spans.left(span), spans.right(span));
    }
  }
  const pages = new Set<number>();
  for (let row = 0; row < grid.rows; row++) {
    if (reach.left(row) > reach.right(row)) continue;
    const last = grid.columnUnder(corner.x + reach.right(row));
    for (let column = grid.columnUnder(corner.x + reach.left(row)); column <= last; column++) {
      pages.add(grid.indexOf({ row, column }));
    }
  }
  return pages;
}

export const positionOnPages = (position: TemplatePosition, grid: TileGrid): PagePosition => ({
  position,
  grid,
  pages: pagesUnder(position, grid),
});

/** In a tie, a tall grid wins: pages joined by their short sides leave more room for other long templates. */
export const onFewestPages = (positions: readonly PagePosition[]): PagePosition =>
  positions.reduce((best, next) =>
    (next.pages.size - best.pages.size || next.grid.columns - best.grid.columns) < 0 ? next : best,
  );

/** Tries each orientation in each corner of the pages that its box needs. */
export function positionOnOwnPages(item: LooseTemplate, window: Size): PagePosition {
  const choices = item.orientations.map(orientation => ({
    orientation,
    grid: new TileGrid(growBox(orientation.silhouette.box, FRAME_INSET_IN), window),
  }));
  // A slanting template leaves some of its grid empty, but seldom enough to make up for one twice the size.
  const mostPages = 2 * Math.min(...choices.map(({ grid }) => grid.count));
  return onFewestPages(
    choices
      .filter(({ grid }) => grid.count <= mostPages)
      .flatMap(({ orientation, grid }) => {
        const { box, widthIn, heightIn } = orientation.silhouette;
        const far = growBox(grid.box, -FRAME_INSET_IN);
        const corners = boxRing({ ...box, right: far.right - widthIn, bottom: far.bottom - heightIn });
        return corners.map(corner => positionOnPages({ item, orientation, corner }, grid));
      }),
  );
}
