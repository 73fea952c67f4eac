import { boxRing, growBox, type Size } from '@pressleaf/core';
import type { Berth } from '../geometry/nesting';
import { ROW_IN } from '../geometry/silhouette';
import type { LooseTemplate, TemplateBerth } from './templates';
import { TileGrid } from './tileGrid';

/** Keeps a template's straight edge from being taken for the page's frame. */
export const FRAME_INSET_IN = 0.1;

/** A large template's place on a grid of pages. */
interface Spread {
  readonly berth: TemplateBerth;
  readonly grid: TileGrid;
  /** The indexes of those that it lies on. */
  readonly pages: ReadonlySet<number>;
}

function pagesUnder({ pose: { silhouette }, corner }: Berth, grid: TileGrid): Set<number> {
  const pages = new Set<number>();
  const { spans, heightIn } = silhouette;
  for (let span = 0; span < spans.count; span++) {
    const foot = Math.min(heightIn, (span + 1) * ROW_IN);
    const first = grid.cellUnder({ x: corner.x + spans.left(span), y: corner.y + span * ROW_IN });
    const last = grid.cellUnder({ x: corner.x + spans.right(span), y: corner.y + foot });
    for (let row = first.row; row <= last.row; row++) {
      for (let column = first.column; column <= last.column; column++) pages.add(grid.indexOf({ row, column }));
    }
  }
  return pages;
}

export const spreadOf = (berth: TemplateBerth, grid: TileGrid): Spread => ({
  berth,
  grid,
  pages: pagesUnder(berth, grid),
});

/** Of equals, a tall grid wins: pages joined by their short sides leave more room for other long templates. */
export const onFewestPages = (spreads: readonly Spread[]): Spread =>
  spreads.reduce((best, next) =>
    (next.pages.size - best.pages.size || next.grid.columns - best.grid.columns) < 0 ? next : best,
  );

/** Tries each pose in each corner of the pages that its box needs. */
export const spreadAlone = (item: LooseTemplate, window: Size): Spread =>
  onFewestPages(
    item.poses.flatMap(pose => {
      const { box, widthIn, heightIn } = pose.silhouette;
      const grid = new TileGrid(growBox(box, FRAME_INSET_IN), window);
      const far = growBox(grid.box, -FRAME_INSET_IN);
      const corners = boxRing({ ...box, right: far.right - widthIn, bottom: far.bottom - heightIn });
      return corners.map(corner => spreadOf({ item, pose, corner }, grid));
    }),
  );
