import type { FabricLine } from '../../artwork';
import { POINTS_PER_INCH } from '../../layout/paper';
import type { TemplateGroup } from '../../layout/sharedPages';
import type { TracingPage } from '../../layout/tracingGuide';
import type { Booklet } from '../Booklet';
import { COLORS, TYPE } from '../theme';
import { numbered } from '../words';
import { startGuidePage, windowCorner } from './guidePage';
import { drawLineArt } from './lineArt';
import { drawTilePage } from './tilePage';

export const TRACING_TITLE = 'Tracing guide';

const CUT_ON_BOTH = 'Cut on both solid and dashed lines.';
const HEADER = { title: TRACING_TITLE, facing: 'Reversed · full size' };

export const fabricTitle = ({ code, fabric }: FabricLine): string => `Fabric ${code} · ${fabric.name} · ${fabric.sku}`;

function drawGroup(booklet: Booklet, { line, topIn, drawing }: TemplateGroup): void {
  const corner = windowCorner(booklet);
  const width = booklet.pageWidth - 2 * corner.x;
  const y = corner.y + topIn * POINTS_PER_INCH;
  booklet.rule(corner.x, y, width, COLORS.gray);
  booklet.caption(fabricTitle(line), TYPE.cellStrong, { x: corner.x, y: y + 3, width });
  drawLineArt(booklet, drawing, corner);
}

export function drawTracingPage(booklet: Booklet, page: TracingPage): void {
  if (page.kind === 'tile') {
    const { line, sheet, tile } = page;
    const part = `Part ${sheet.tiles.indexOf(tile) + 1} of ${sheet.tiles.length} for ${numbered('piece', sheet.numbers)}`;
    drawTilePage(
      booklet,
      { ...HEADER, notes: [fabricTitle(line), sheet.tiles.length > 1 ? part : CUT_ON_BOTH] },
      sheet,
      tile,
    );
    return;
  }
  startGuidePage(booklet, {
    ...HEADER,
    notes: [
      'Trace onto the paper side of fusible web, or print on inkjet fusible.',
      `${CUT_ON_BOTH} A dashed edge ends up covered.`,
    ],
  });
  for (const group of page.groups) drawGroup(booklet, group);
}
