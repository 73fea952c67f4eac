import { boxHeight, boxOfBoxes, boxWidth, type Box, type Size } from '@pressleaf/core';
import type { FabricLine } from '../artwork';
import { boxOfSize } from '../geometry/moves';
import { allFit, boxOfPosition, nest } from '../geometry/nesting';
import { FreeSpace } from '../geometry/freeSpace';
import { templateAt, type LooseTemplate, type Template } from './templates';

const HEADING: Size = { widthIn: 2.75, heightIn: 0.32 };
export const GROUP_GAP_IN = { across: 0.3, down: 0.15 };
/** A space shorter than this has no room for a template below its heading. */
const LEAST_HEIGHT_IN = 0.8;

/** Templates of one fabric under a heading. */
export interface TemplateGroup {
  readonly line: FabricLine;
  /** Round the heading and the templates. */
  readonly box: Box;
  readonly templates: readonly Template[];
}

export const belowHeading = ({ widthIn, heightIn }: Size): Size => ({ widthIn, heightIn: heightIn - HEADING.heightIn });

const roomIn = (space: Box): FreeSpace => new FreeSpace({ ...space, top: space.top + HEADING.heightIn });

/** A page of small templates. Fabrics share it, one below or beside another, since fusible is sold by the sheet. */
export class SharedPage {
  readonly kind = 'groups';
  readonly groups: TemplateGroup[] = [];
  readonly templates: Template[] = [];
  /** Those that did not fit when the page was begun. */
  readonly leftOver: readonly LooseTemplate[];
  /** The blank rectangles, less a heading, in which another group could start. */
  private rooms: FreeSpace[] = [];

  constructor(line: FabricLine, small: readonly LooseTemplate[], window: Size) {
    this.leftOver = this.fill(roomIn(boxOfSize(window)), line, small);
  }

  /** False, and nothing added, unless the templates all fit as one group. */
  addTogether(line: FabricLine, small: readonly LooseTemplate[]): boolean {
    const room = this.rooms.find(each => allFit(small, each));
    if (room) this.fill(room, line, small);
    return room !== undefined;
  }

  private fill(room: FreeSpace, line: FabricLine, small: readonly LooseTemplate[]): readonly LooseTemplate[] {
    const { positions, leftOver } = nest(small, room);
    const space = { ...room.box, top: room.box.top - HEADING.heightIn };
    const used = boxOfBoxes(positions.map(boxOfPosition));
    const below = { ...space, top: used.bottom + GROUP_GAP_IN.down };
    const bottom = boxHeight(below) < LEAST_HEIGHT_IN ? space.bottom : used.bottom;
    const right = Math.max(used.right, space.left + HEADING.widthIn);
    const beside = { ...space, left: right + GROUP_GAP_IN.across, bottom };
    const spaces = [beside, below].filter(box => boxWidth(box) >= HEADING.widthIn && boxHeight(box) >= LEAST_HEIGHT_IN);
    this.rooms = [...this.rooms.filter(other => other !== room), ...spaces.map(roomIn)];
    const templates = positions.map(templateAt);
    this.groups.push({ line, box: { ...space, right, bottom }, templates });
    this.templates.push(...templates);
    return leftOver;
  }
}
