import { fabricsOn } from '../layout/tracingGuide';
import type { Pictures } from '../pictures/patternPictures';
import type { Plan } from '../plan';
import { Booklet, type Picture } from './Booklet';
import { cuttingChapter } from './chapters/cutting';
import { fusingOrderChapter } from './chapters/fusingOrder';
import { instructionsChapter } from './chapters/instructions';
import { materialsChapter } from './chapters/materials';
import type { GuidePages } from './chapters/step';
import { drawCover, type Chapter } from './cover';
import { drawFooter, paginate, type TextPage } from './flow';
import { drawFusingTile, drawMapPage, FUSING_TITLE } from './guides/fusingPages';
import { drawTracingPage, fabricTitle, TRACING_TITLE } from './guides/tracingPage';

const FIRST_TEXT_PAGE = 2;

function guidePagesAfter(textPages: number, { tracing, fusing }: Plan): GuidePages {
  const first = FIRST_TEXT_PAGE + textPages;
  const map = first + tracing.length;
  return {
    tracing: tracing.map((_, index) => first + index),
    map,
    fusing: fusing.tiles.map((_, index) => map + 1 + index),
  };
}

/** The text names the guides' pages, which follow it, so it is laid out again until the two agree. */
function layOutText(
  booklet: Booklet,
  plan: Plan,
  swatches: Pictures['swatches'],
): { text: TextPage[]; guides: GuidePages } {
  for (let expected = 0; ;) {
    const guides = guidePagesAfter(expected, plan);
    const lists = [...materialsChapter(booklet, plan, guides, swatches), ...cuttingChapter(booklet, plan)];
    const steps = [...instructionsChapter(booklet, plan, guides), ...fusingOrderChapter(booklet, plan, guides)];
    const text = paginate(booklet, [...lists, ...steps]);
    // New page numbers can make the text a page shorter. A blank page then keeps those numbers true.
    while (text.length < expected) text.push([]);
    if (text.length === expected) return { text, guides };
    expected = text.length;
  }
}

const chaptersOf = (text: readonly TextPage[], guides: GuidePages): Chapter[] => [
  ...text.flatMap((page, index) =>
    page.flatMap(({ block }) => (block.chapter ? [{ title: block.chapter, page: FIRST_TEXT_PAGE + index }] : [])),
  ),
  ...guides.tracing.slice(0, 1).map(page => ({ title: TRACING_TITLE, page })),
  { title: FUSING_TITLE, page: guides.map },
];

function drawTextPage(booklet: Booklet, page: TextPage): void {
  booklet.startPage();
  for (const { block, y } of page) {
    if (block.chapter) booklet.outline.addItem(block.chapter);
    block.draw(y);
  }
  drawFooter(booklet);
}

function drawTracingGuide(booklet: Booklet, { tracing }: Plan): void {
  let bookmark: PDFKit.PDFOutline | undefined;
  const marked = new Set<string>();
  for (const page of tracing) {
    drawTracingPage(booklet, page);
    bookmark ??= booklet.outline.addItem(TRACING_TITLE);
    for (const line of fabricsOn(page)) {
      if (!marked.has(line.code)) bookmark.addItem(fabricTitle(line));
      marked.add(line.code);
    }
  }
}

function drawFusingGuide(booklet: Booklet, plan: Plan, picture: Picture): void {
  drawMapPage(booklet, plan, picture);
  const bookmark = booklet.outline.addItem(FUSING_TITLE);
  plan.fusing.tiles.forEach((tile, index, tiles) => {
    drawFusingTile(booklet, plan.fusing, tile);
    if (tile.row !== tiles[index - 1]?.row) bookmark.addItem(`Row ${tile.row + 1}`);
  });
}

export function countPages(plan: Plan): number {
  const { guides } = layOutText(new Booklet(plan.paper, ''), plan, new Map());
  return guides.map + guides.fusing.length;
}

export async function writePdf(
  plan: Plan,
  pictures: Pictures,
  onProgress: (done: number) => void,
): Promise<{ pdf: Buffer; pageCount: number }> {
  const booklet = new Booklet(plan.paper, plan.design.name);
  const { text, guides } = layOutText(booklet, plan, pictures.swatches);
  const pageCount = guides.map + guides.fusing.length;
  booklet.on('pageAdded', () => onProgress(booklet.pageNumber / pageCount));
  const picture = `data:image/jpeg;base64,${pictures.quilt.toString('base64')}`;

  booklet.startPage();
  booklet.outline.addItem('Cover');
  drawCover(booklet, plan, picture, chaptersOf(text, guides));
  for (const page of text) drawTextPage(booklet, page);
  drawTracingGuide(booklet, plan);
  drawFusingGuide(booklet, plan, picture);
  return { pdf: await booklet.finish(), pageCount };
}
