import { boxHeight, boxOfBoxes, boxOfPoints, boxWidth, clamp, growBox, type Box, type Size } from '@pressleaf/core';
import { draftFusingGuide, fusingExtent, tileFusingGuide } from './layout/fusingGuide';
import { SURROUND_IN } from './layout/numberedOutlines';
import { HEADER_IN, MARGIN_IN, windowOn } from './layout/paper';
import type { TracingPage } from './layout/templatePage';
import { TileGrid } from './layout/tileGrid';
import { layOutTracingGuide, spansPages } from './layout/tracingGuide';
import { Booklet } from './pdf/Booklet';
import { drawFusingTile, FUSING_TITLE } from './pdf/guides/fusingPages';
import { drawTracingPage, TRACING_TITLE } from './pdf/guides/tracingPage';
import { planPieces, type PiecePlan, type PlanRequest } from './plan';

const ROLL_WIDTH_IN = 36;
const A0: Size = { widthIn: 841 / 25.4, heightIn: 1189 / 25.4 };
/** From a length that suits a table to the longest page that PDF readers open. */
const ROLL_LENGTH_IN = { min: 60, max: 200 };
/** Leaves room round the fusing guide for numbers that lie beside their pieces. */
const SPARE_IN = 1;

const offTheRoll = (contentIn: number): Size => ({
  widthIn: ROLL_WIDTH_IN,
  heightIn: Math.ceil(contentIn + HEADER_IN + 2 * MARGIN_IN),
});

const turned = ({ widthIn, heightIn }: Size): Size => ({ widthIn: heightIn, heightIn: widthIn });

/** Shops charge for a roll by the foot, so a page ends where its templates do. */
function trimmedToFit(page: TracingPage, sheet: Size): Size {
  const { strokes, labels } = page.sheet.drawingOn(page.tile);
  const { bottom } = boxOfBoxes([
    ...strokes.map(stroke => boxOfPoints(stroke.points)),
    ...labels.map(label => label.box),
  ]);
  return spansPages(page) ? sheet : offTheRoll(Math.max(SPARE_IN, bottom));
}

function drawTracingGuide(booklet: Booklet, { pieces, rectangles, lines, paper }: PiecePlan): void {
  const traced = pieces.filter(piece => !rectangles.has(piece));
  const longestIn = traced.reduce((longest, { box }) => Math.max(longest, boxWidth(box), boxHeight(box)), 0);
  const roll = { widthIn: ROLL_WIDTH_IN, heightIn: clamp(offTheRoll(longestIn + SPARE_IN).heightIn, ROLL_LENGTH_IN) };
  layOutTracingGuide(traced, lines, windowOn(paper === 'a4' ? A0 : roll)).forEach((page, index) => {
    booklet.changePaper(paper === 'a4' ? A0 : trimmedToFit(page, roll));
    drawTracingPage(booklet, page);
    if (index === 0) booklet.outline.addItem(TRACING_TITLE);
  });
}

/** Upright, unless it takes fewer sheets on its side. */
function fusingSheetFor(extent: Box, onRoll: boolean): { sheet: Size; sideways: boolean } {
  const upright = onRoll ? offTheRoll(boxHeight(extent) + SPARE_IN) : A0;
  const onItsSide = turned(onRoll ? offTheRoll(boxWidth(extent) + SPARE_IN) : A0);
  const sheetsOf = (sheet: Size): number => new TileGrid(growBox(extent, SURROUND_IN), windowOn(sheet)).count;
  const sideways = sheetsOf(onItsSide) < sheetsOf(upright);
  return { sheet: sideways ? onItsSide : upright, sideways };
}

function drawFusingGuide(booklet: Booklet, plan: PiecePlan): void {
  const { sheet, sideways } = fusingSheetFor(fusingExtent(plan.design, plan), plan.paper !== 'a4');
  const guide = tileFusingGuide(draftFusingGuide(plan.design, plan, windowOn(sheet)));
  booklet.changePaper(sheet, sideways);
  guide.tiles.forEach((tile, index) => {
    drawFusingTile(booklet, guide, tile);
    if (index === 0) booklet.outline.addItem(FUSING_TITLE);
  });
}

/**
 * Both guides as one PDF for a wide printer: 36 in wide for those who use Letter, and A0 for those who use A4. Only
 * what is larger than that paper is tiled. Throws `MissingArtworkError` or `LimitError`, with a message fit to show.
 */
export async function generateCopyShopFile(request: PlanRequest): Promise<Buffer> {
  const plan = planPieces(request);
  const booklet = new Booklet(plan.paper, plan.design.name);
  drawTracingGuide(booklet, plan);
  drawFusingGuide(booklet, plan);
  return booklet.finish();
}
