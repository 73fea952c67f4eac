import { growBox, transformRegion, type Box, type Size } from '@pressleaf/core';
import type { FabricLine } from '../artwork';
import { allFit, highestPosition, nest } from '../geometry/nesting';
import { FreeSpace } from '../geometry/freeSpace';
import { showsIn } from './drawing';
import { FRAME_INSET_IN, onFewestPages, positionOnOwnPages, positionOnPages } from './fewestPages';
import { labelEachPage } from './templateLabels';
import { drawingOf, templateAt, type LooseTemplate, type Template, type TemplatePosition } from './templates';
import { OVERLAP_IN, type TileGrid } from './tileGrid';
import { tileDrawing, type Tile, type TiledSheet } from './tiling';

/** Keeps a small template off the overlaps and their marks. */
const SMALL_INSET_IN = OVERLAP_IN + 0.02;
/** More fabrics on one set of pages would be a chore to sort, and would save next to no paper. */
const MOST_FABRICS = 3;

export interface TilePage {
  readonly kind: 'tile';
  readonly sheet: TiledSheet;
  readonly tile: Tile;
  /** Those with a line on this page. */
  readonly templates: readonly Template[];
}

/** The pages that are joined for one large template, and whatever else fits in the room that it leaves on them. */
export class TemplateSet {
  /** The fabric of the template that it was made for. */
  readonly owner: FabricLine;
  private readonly lines = new Set<FabricLine>();
  private readonly templates: Template[] = [];
  private readonly grid: TileGrid;
  private readonly room: FreeSpace;
  private readonly windows: readonly Box[];

  constructor(first: LooseTemplate, window: Size) {
    const { position, grid, pages } = positionOnOwnPages(first, window);
    const cells = grid.cellsTouching(grid.box);
    this.owner = first.line;
    this.grid = grid;
    this.room = new FreeSpace(grid.box);
    this.windows = cells.filter(cell => pages.has(grid.indexOf(cell))).map(cell => grid.windowAt(cell));
    this.keepLarge(this.labeled(position).template, position);
    for (const cell of cells) if (!pages.has(grid.indexOf(cell))) this.room.takeBox(grid.shareOf(cell));
  }

  holds(line: FabricLine): boolean {
    return this.lines.has(line);
  }

  /** False, and nothing added, if there is no room for it and its labels. */
  addLarge(loose: LooseTemplate): boolean {
    const { grid, room } = this;
    const from = ({ left, top }: Box): Box => growBox({ ...grid.box, left, top }, -FRAME_INSET_IN);
    const highest = this.admits(loose.line) && highestPosition(loose, room, from(grid.box));
    if (!highest) return false;
    // Starting from a later page, it may cross fewer joins.
    const corners = this.windows.flatMap(window => room.findCorner(highest.orientation.silhouette, from(window)) ?? []);
    const positions = [highest, ...corners.map(corner => ({ ...highest, corner }))];
    const { position } = onFewestPages(positions.map(each => positionOnPages(each, grid)));
    const { template, namesEveryPart } = this.labeled(position);
    if (namesEveryPart) this.keepLarge(template, position);
    return namesEveryPart;
  }

  /** Puts each small template wholly on one page, and returns those that did not fit. */
  addSome(small: readonly LooseTemplate[]): readonly LooseTemplate[] {
    return this.pageInteriors().reduce((waiting, interior) => this.fill(interior, waiting), small);
  }

  /** False, and nothing added, unless the small templates all fit on the same page. */
  addTogether(line: FabricLine, small: readonly LooseTemplate[]): boolean {
    if (!this.admits(line)) return false;
    const interior = this.pageInteriors().find(each => allFit(small, this.room, each));
    if (interior) this.fill(interior, small);
    return interior !== undefined;
  }

  pages(): TilePage[] {
    const sheet = tileDrawing(drawingOf(this.templates), this.grid);
    return sheet.tiles.map(tile => {
      const templates = this.templates.filter(({ drawing }) => showsIn(drawing, this.grid.shareOf(tile)));
      return { kind: 'tile', sheet, tile, templates };
    });
  }

  private admits(line: FabricLine): boolean {
    return this.holds(line) || this.lines.size < MOST_FABRICS;
  }

  private pageInteriors(): Box[] {
    return this.windows.map(window => growBox(window, -SMALL_INSET_IN));
  }

  private fill(interior: Box, small: readonly LooseTemplate[]): readonly LooseTemplate[] {
    const { positions, leftOver } = nest(small, this.room, interior);
    for (const position of positions) this.keep(templateAt(position));
    return leftOver;
  }

  private labeled(position: TemplatePosition): { template: Template; namesEveryPart: boolean } {
    const bare = templateAt(position);
    const outline = transformRegion(position.item.piece.outline, bare.matrix);
    const { labels, namesEveryPart } = labelEachPage(position.item.text, outline, this.grid, box =>
      this.room.isBlank(box),
    );
    return { template: { ...bare, drawing: { ...bare.drawing, labels } }, namesEveryPart };
  }

  private keepLarge(template: Template, { orientation, corner }: TemplatePosition): void {
    this.room.take(orientation.silhouette, corner);
    for (const { box } of template.drawing.labels) this.room.takeBox(box);
    this.keep(template);
  }

  private keep(template: Template): void {
    this.templates.push(template);
    this.lines.add(template.line);
  }
}
