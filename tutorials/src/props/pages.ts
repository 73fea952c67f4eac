// The sample's real PDF, page by page.
import { boxCenter, chainMatrices, offset, transformRegion, type Box, type Point } from '@pressleaf/core';
import { HEADER_IN, MARGIN_IN, PAPERS, windowOf, type Tile } from '@pressleaf/pattern/layout';
import { required } from '../required';
import { joinedTemplatePages, plan, wing } from '../sample';
import { COLORS } from '../stage/look';
import type { Stage, Supplies } from '../stage/Stage';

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
const tracingPage = (index: number): number =>
  index - plan.tracing.length - plan.placement.length - plan.fusing.tiles.length;

/** Where a page's corner lies once it is joined to its neighbors. */
export const cornerOf = (tile: Tile): Point => ({ x: tile.window.left - FRAME.left, y: tile.window.top - FRAME.top });

const wingSheet = required(
  plan.tracing.find(sheet => sheet.templates.includes(wing.template)),
  'the wing’s page',
);
const wingCorner = cornerOf(wingSheet.tile);

/** Where the wing is printed. */
export const WING_PAGE = {
  index: tracingPage(plan.tracing.indexOf(wingSheet)),
  label: { x: boxCenter(wing.label.box).x - wingCorner.x, y: boxCenter(wing.label.box).y - wingCorner.y },
};

const tiled = required(joinedTemplatePages[0], 'two tracing pages that are joined one above the other');
const large = required(tiled.templates[0], 'a template on two pages');
const corner = cornerOf(tiled.tile);
const largeOnPage = transformRegion(
  large.piece.outline,
  chainMatrices(large.matrix, [1, 0, 0, 1, -corner.x, -corner.y]),
);

/** One that runs on to the next page. It is cut out closely, since its neighbors are near. */
export const LARGE_TEMPLATE = {
  fabricId: large.line.fabricId,
  roughCut: offset(largeOnPage, 0.14),
};

function drawPage(stage: Stage, pictures: Supplies['pages'], index: number, part: Box): void {
  const picture = required(pictures.at(index), `page ${index}`);
  stage.outline(part, { color: COLORS.shadow, width: 0.04 });
  stage.within(part, () => stage.context.drawImage(picture, 0, 0, PAGE.right, PAGE.bottom));
}

export const page = (stage: Stage, index: number, part = PAGE): void =>
  drawPage(stage, stage.supplies.pages, index, part);

/** The upper (0) or lower (1) page of the large template. */
export const joinedPage = (stage: Stage, index: number, part: Box): void =>
  drawPage(stage, stage.supplies.joinedPages, index, part);

/** Taped together, in the quilt's own inches. */
export function fusingGuide(stage: Stage): void {
  for (const tile of plan.fusing.tiles) stage.at(cornerOf(tile), () => page(stage, fusingPage(tile), TRIMMED));
}
