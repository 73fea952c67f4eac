import { boxArea, boxContainsBox, boxesOverlap, transformRegion, type Box, type Size } from '@pressleaf/core';
import type { FabricLine } from '../fabricLines';
import { FreeSpace } from '../geometry/freeSpace';
import { boxOfSize } from '../geometry/moves';
import { allFit, highestPosition, nest } from '../geometry/nesting';
import { clipDrawing, mergeDrawings, showsIn, type Drawing } from './drawing';
import { takeTestSquare } from './joinedPages';
import { drawingOf, templateAt, type LooseTemplate, type Template } from './templates';
import { TileGrid } from './tileGrid';
import { chooseTiles, type Tile, type TiledSheet } from './tiling';

/** More fabrics on a page would be a chore to sort. A copy shop's sheet takes more, by its area. */
const MOST_FABRICS = { onAnyPage: 5, perSqIn: 1 / 25 };

export interface TracingPage {
  /** The pages that it is joined to, or just itself. */
  readonly sheet: TiledSheet;
  readonly tile: Tile;
  /** Those with a line on this page. */
  readonly templates: readonly Template[];
}

const mayShowIn = (template: Template, area: Box): boolean =>
  boxesOverlap(template.box, area) || template.labels.some(label => boxesOverlap(label.box, area));

const drawnAfresh =
  (templates: readonly Template[]) =>
  ({ window }: Tile): Drawing =>
    clipDrawing(mergeDrawings(templates.filter(template => mayShowIn(template, window)).map(drawingOf)), window);

/** For each area, the templates that have a line or a label in it. */
export function templatesIn(areas: readonly Box[], templates: readonly Template[]): Template[][] {
  const found = areas.map(area => ({ area, templates: [] as Template[] }));
  for (const template of templates) {
    let drawing: Drawing | undefined;
    const isIn = (area: Box): boolean =>
      boxContainsBox(area, template.box) ||
      (mayShowIn(template, area) && showsIn((drawing ??= drawingOf(template)), area));
    for (const each of found) if (isIn(each.area)) each.templates.push(template);
  }
  return found.map(each => each.templates);
}

/** The pages of a grid that these templates lie on. */
export function tracingPagesOf(templates: readonly Template[], grid: TileGrid): TracingPage[] {
  const shares = grid.cellsTouching(grid.box).map(cell => grid.shareOf(cell));
  const byPage = templatesIn(shares, templates);
  const templatesOn = (tile: Tile): Template[] => byPage[grid.indexOf(tile)] ?? [];
  const sheet = { ...chooseTiles(grid, tile => templatesOn(tile).length > 0), drawingOn: drawnAfresh(templates) };
  return sheet.tiles.map(tile => ({ sheet, tile, templates: templatesOn(tile) }));
}

export function takeRoomFor({ piece, matrix, labels }: Template, room: FreeSpace): void {
  room.takeRegion(transformRegion(piece.outline, matrix));
  for (const { box } of labels) room.takeBox(box);
}

/** The room on one page for templates that cross no join. */
export class TemplatePage {
  readonly templates: Template[] = [];
  private readonly lines: Set<FabricLine>;

  /** `lines` are the fabrics of the large templates that are already there. */
  constructor(
    readonly room: FreeSpace,
    lines: readonly FabricLine[] = [],
  ) {
    this.lines = new Set(lines);
  }

  static startedWith(first: LooseTemplate, window: Size): TemplatePage {
    const whole = new FreeSpace(boxOfSize(window));
    const besideSquare = whole.copy();
    takeTestSquare(besideSquare, whole.box);
    // A template that needs the whole page may run across the test square.
    const page = new TemplatePage(highestPosition(first, besideSquare, whole.box) ? besideSquare : whole);
    page.add(first);
    takeTestSquare(page.room, whole.box);
    return page;
  }

  holds(line: FabricLine): boolean {
    return this.lines.has(line);
  }

  admits(line: FabricLine): boolean {
    return (
      this.holds(line) ||
      this.lines.size < Math.max(MOST_FABRICS.onAnyPage, MOST_FABRICS.perSqIn * boxArea(this.room.box))
    );
  }

  /** False, and nothing added, if it does not fit. */
  add(loose: LooseTemplate): boolean {
    const position = this.admits(loose.line) && highestPosition(loose, this.room, this.room.box);
    if (!position) return false;
    const template = templateAt(position);
    takeRoomFor(template, this.room);
    this.templates.push(template);
    this.lines.add(loose.line);
    return true;
  }

  /** False, and nothing added, unless one fabric's templates all fit. */
  addTogether(line: FabricLine, small: readonly LooseTemplate[]): boolean {
    if (!this.admits(line) || !allFit(small, this.room)) return false;
    this.templates.push(...nest(small, this.room).positions.map(templateAt));
    this.lines.add(line);
    return true;
  }

  /** As a page that is joined to no other. */
  alone(window: Size): TracingPage[] {
    return tracingPagesOf(this.templates, new TileGrid(boxOfSize(window), window));
  }
}
