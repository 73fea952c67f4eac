import { growBox, transformRegion, type Box, type Size } from '@pressleaf/core';
import type { FabricLine } from '../fabricLines';
import { highestPosition } from '../geometry/nesting';
import { FRAME_INSET_IN, onFewestPages, positionOnOwnPages, positionOnPages } from './fewestPages';
import { JoinedPages } from './joinedPages';
import { turnCaption } from './labels';
import { labelEachPage } from './templateLabels';
import { takeRoomFor, TemplatePage, templatesIn, tracingPagesOf, type TracingPage } from './templatePage';
import { templateAt, type LooseTemplate, type Template, type TemplatePosition } from './templates';

const MOST_STARTS = 6;

/** The pages that are joined for one large template, and whatever else fits in the room that it leaves on them. */
export class TemplateSet {
  /** The fabric of the template that it was made for. */
  readonly owner: FabricLine;
  private readonly large: Template[] = [];
  private readonly paper: JoinedPages;
  private roomLeft: readonly TemplatePage[] = [];

  constructor(first: LooseTemplate, window: Size) {
    const { position, grid, pages } = positionOnOwnPages(first, window);
    this.owner = first.line;
    this.paper = new JoinedPages(grid, pages);
    this.keep(this.labeled(position).template);
  }

  /** False, and nothing added, if there is no room for it and its labels. */
  addLarge(loose: LooseTemplate): boolean {
    const { grid, room, windows } = this.paper;
    const from = ({ left, top }: Box): Box => growBox({ ...grid.box, left, top }, -FRAME_INSET_IN);
    const highest = highestPosition(loose, room, from(grid.box));
    if (!highest) return false;
    // Starting from a later page, it may cross fewer joins.
    const corners = windows
      .slice(0, MOST_STARTS)
      .flatMap(window => room.findCorner(highest.orientation.silhouette, from(window)) ?? []);
    const positions = [highest, ...corners.map(corner => ({ ...highest, corner }))];
    const { position } = onFewestPages(positions.map(each => positionOnPages(each, grid)));
    const { template, namesEveryPart } = this.labeled(position);
    if (namesEveryPart) this.keep(template);
    return namesEveryPart;
  }

  holds(line: FabricLine): boolean {
    return this.large.some(template => template.line === line);
  }

  /** Once the large templates are in, gives what is left of each page, for small ones. */
  openToSmall(): readonly TemplatePage[] {
    const { room, interiors, windows } = this.paper;
    this.paper.takeMarks();
    const onPages = templatesIn(windows, this.large);
    this.roomLeft = interiors.map((interior, index) => {
      const lines = onPages[index]?.map(template => template.line);
      return new TemplatePage(room.within(interior), lines);
    });
    return this.roomLeft;
  }

  pages(): TracingPage[] {
    return tracingPagesOf([...this.large, ...this.roomLeft.flatMap(page => page.templates)], this.paper.grid);
  }

  private labeled(position: TemplatePosition): { template: Template; namesEveryPart: boolean } {
    const bare = templateAt(position);
    const { labels, namesEveryPart } = labelEachPage(
      turnCaption(position.item.caption, bare.matrix),
      transformRegion(bare.piece.outline, bare.matrix),
      this.paper.grid,
      box => this.paper.room.isBlank(box),
    );
    return { template: { ...bare, labels }, namesEveryPart };
  }

  private keep(template: Template): void {
    takeRoomFor(template, this.paper.room);
    this.large.push(template);
  }
}
