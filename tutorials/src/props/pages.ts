// The sample's real PDF, page by page.
import { boxCenter, boxOfPoints, growBox, type Box, type Point } from '@pressleaf/core';
import { HEADER_IN, MARGIN_IN, PAPERS, windowOf, type Tile } from '@pressleaf/pattern/layout';
import { required } from '../required';
import { plan, wing } from '../sample';
import { COLORS } from '../stage/look';
import type { Stage } from '../stage/Stage';

const paper = PAPERS[plan.paper];
const window = windowOf(plan.paper);

export const PAGE: Box = { left: 0, top: 0, right: paper.widthIn, bottom: paper.heightIn };
export const PAGE_CENTER = boxCenter(PAGE);

/** The frame lines of a full-size page. */
export const FRAME: Box = {
  left: (paper.widthIn - window.widthIn) / 2,
  top: MARGIN_IN + HEADER_IN,
  right: (paper.widthIn + window.widthIn) / 2,
  bottom: MARGIN_IN + HEADER_IN + window.heightIn,
};
export const TRIMMED: Box = { ...PAGE, left: FRAME.left, top: FRAME.top };

// The guides end the PDF, so their pages are counted back from its end.
export const fusingPage = (tile: Tile): number => plan.fusing.tiles.indexOf(tile) - plan.fusing.tiles.length;
export const MAP_PAGE = -plan.fusing.tiles.length - 1;
const tracingPage = (index: number): number => MAP_PAGE - plan.tracing.length + index;

/** Where a page's corner lies once it is joined to its neighbors. */
export const cornerOf = (tile: Tile): Point => ({ x: tile.window.left - FRAME.left, y: tile.window.top - FRAME.top });

const wingIndex = plan.tracing.findIndex(sheet => sheet.templates.includes(wing.template));
const wingGroup = required(
  plan.tracing
    .flatMap(sheet => (sheet.kind === 'groups' ? sheet.groups : []))
    .find(group => group.templates.includes(wing.template)),
  'the wing’s template under a heading',
);

/** Where the wing is printed. */
export const WING_PAGE = {
  index: tracingPage(wingIndex),
  label: { x: FRAME.left + boxCenter(wing.label.box).x, y: FRAME.top + boxCenter(wing.label.box).y },
  headingY: FRAME.top + wingGroup.box.top,
};

const tiled = required(
  plan.tracing.find(sheet => sheet.kind === 'tile'),
  'tracing pages that are joined',
);
const large = required(tiled.templates[0], 'a template on two pages');
const corner = cornerOf(tiled.tile);
const largeLines = large.drawing.strokes.flatMap(stroke => stroke.points);

/** One that runs on to the next page. It is cut out closely, since its neighbors are near. */
export const LARGE_TEMPLATE = {
  index: tracingPage(plan.tracing.indexOf(tiled)),
  fabricId: large.line.fabricId,
  roughCut: growBox(boxOfPoints(largeLines, [1, 0, 0, 1, -corner.x, -corner.y]), 0.14),
};

export function page(stage: Stage, index: number, part = PAGE): void {
  const picture = required(stage.supplies.pages.at(index), `page ${index}`);
  stage.outline(part, { color: COLORS.shadow, width: 0.04 });
  stage.within(part, () => stage.context.drawImage(picture, 0, 0, PAGE.right, PAGE.bottom));
}

/** Taped together, in the quilt's own inches. */
export function fusingGuide(stage: Stage): void {
  for (const tile of plan.fusing.tiles) stage.at(cornerOf(tile), () => page(stage, fusingPage(tile), TRIMMED));
}
