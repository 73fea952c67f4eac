import { fabricsOn } from '../layout/tracingGuide';
import type { Pictures } from '../pictures/patternPictures';
import type { Plan } from '../plan';
import { Booklet, type Picture } from './Booklet';
import { cuttingChapter } from './chapters/cutting';
import { fusingOrderChapter } from './chapters/fusingOrder';
import { instructionsChapter } from './chapters/instructions';
import { materialsChapter } from './chapters/materials';
import { numberedKeyChapter } from './chapters/numberedKey';
import type { GuidePages } from './chapters/step';
import { swatchCardChapter, type Swatches } from './chapters/swatchCard';
import { drawCover, type Chapter } from './cover';
import { drawFooter, paginate, type TextPage } from './flow';
import { drawFusingTile, FUSING_TITLE } from './guides/fusingPages';
import { drawPlacementPage, PLACEMENT_TITLE } from './guides/placementPage';
import { drawTracingPage, fabricTitle, TRACING_TITLE } from './guides/tracingPage';

const FIRST_TEXT_PAGE = 2;

interface Pagination {
  readonly text: readonly TextPage[];
  readonly guides: GuidePages;
  readonly pageCount: number;
}

function pagesAfterText(textPages: number, plan: Plan): Omit<Pagination, 'text'> {
  let pageCount = FIRST_TEXT_PAGE - 1 + textPages;
  const take = (length: number): number[] => Array.from({ length }, () => ++pageCount);
  const guides = {
    tracing: take(plan.tracing.length),
    placement: take(plan.placement.length),
    fusing: take(plan.fusing.tiles.length),
  };
  return { guides, pageCount };
}

/** The text names the guides' pages, which follow it, so it is laid out again until the two agree. */
function layOutText(booklet: Booklet, plan: Plan, picture: Picture, swatches: Swatches): Pagination {
  const cutting = cuttingChapter(booklet, plan);
  for (let expected = 0; ;) {
    const { guides, pageCount } = pagesAfterText(expected, plan);
    const text = paginate(booklet, [
      ...numberedKeyChapter(booklet, plan),
      ...materialsChapter(booklet, plan, guides, swatches),
      ...swatchCardChapter(booklet, plan.lines, swatches),
      ...cutting,
      ...instructionsChapter(booklet, plan, guides, picture),
      ...fusingOrderChapter(booklet, plan, guides),
    ]);
    // New page numbers can make the text a page shorter. A blank page then keeps those numbers true.
    while (text.length < expected) text.push([]);
    if (text.length === expected) return { text, guides, pageCount };
    expected = text.length;
  }
}

export const countPages = (plan: Plan): number =>
  layOutText(new Booklet(plan.paper, ''), plan, '', new Map()).pageCount;

const chapterAt = (title: string, [page]: readonly number[]): Chapter[] => (page ? [{ title, page }] : []);

const chaptersOf = ({ text, guides }: Pagination): Chapter[] => [
  ...text.flatMap((page, index) =>
    page.flatMap(({ block }) => (block.chapter ? [{ title: block.chapter, page: FIRST_TEXT_PAGE + index }] : [])),
  ),
  ...chapterAt(TRACING_TITLE, guides.tracing),
  ...chapterAt(PLACEMENT_TITLE, guides.placement),
  ...chapterAt(FUSING_TITLE, guides.fusing),
];

export function drawTextPage(booklet: Booklet, page: TextPage): void {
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

function drawPlacementSheets(booklet: Booklet, plan: Plan, guides: GuidePages): void {
  let bookmark: PDFKit.PDFOutline | undefined;
  for (const page of plan.placement) {
    drawPlacementPage(booklet, plan, guides, page);
    bookmark ??= booklet.outline.addItem(PLACEMENT_TITLE);
    for (const { unit } of page.cards) bookmark.addItem(unit.copies[0].title);
  }
}

function drawFusingGuide(booklet: Booklet, plan: Plan): void {
  let bookmark: PDFKit.PDFOutline | undefined;
  plan.fusing.tiles.forEach((tile, index, tiles) => {
    drawFusingTile(booklet, plan.fusing, tile);
    bookmark ??= booklet.outline.addItem(FUSING_TITLE);
    if (tiles.length > 1 && tile.row !== tiles[index - 1]?.row) bookmark.addItem(`Row ${tile.row + 1}`);
  });
}

const pictureOf = (jpeg: Buffer): Picture => `data:image/jpeg;base64,${jpeg.toString('base64')}`;

export async function writePdf(
  plan: Plan,
  pictures: Pictures,
  onProgress: (done: number) => void,
): Promise<{ pdf: Buffer; pageCount: number }> {
  const booklet = new Booklet(plan.paper, plan.design.name);
  const swatches = new Map([...pictures.swatches].map(([fabricId, jpeg]) => [fabricId, pictureOf(jpeg)]));
  const picture = pictureOf(pictures.quilt);
  const pagination = layOutText(booklet, plan, picture, swatches);
  const { text, guides, pageCount } = pagination;
  booklet.on('pageAdded', () => onProgress(booklet.pageNumber / pageCount));

  booklet.startPage();
  booklet.outline.addItem('Cover');
  drawCover(booklet, plan, picture, chaptersOf(pagination));
  for (const page of text) drawTextPage(booklet, page);
  drawTracingGuide(booklet, plan);
  drawPlacementSheets(booklet, plan, guides);
  drawFusingGuide(booklet, plan);
  return { pdf: await booklet.finish(), pageCount };
}
