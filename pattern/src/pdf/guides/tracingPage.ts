import type { FabricLine } from '../../artwork';
import { transformBox } from '../../geometry/moves';
import { POINTS_PER_INCH } from '../../layout/paper';
import { GROUP_GAP_IN, type TemplateGroup } from '../../layout/sharedPage';
import { drawingOf } from '../../layout/templates';
import type { TilePage } from '../../layout/templateSet';
import { fabricsOn, type TracingPage } from '../../layout/tracingGuide';
import type { Booklet } from '../Booklet';
import { COLORS, TYPE } from '../theme';
import { numbered, OWN_FABRIC } from '../words';
import { startGuidePage, windowCorner } from './guidePage';
import { drawLineArt } from './lineArt';
import { drawTilePage } from './tilePage';

export const TRACING_TITLE = 'Tracing guide';

const CUT_ON_BOTH = 'Cut on both solid and dashed lines.';
const HEADER = { title: TRACING_TITLE, facing: 'Reversed · full size' };

export const fabricTitle = ({ code, look, fabric }: FabricLine): string =>
  `Fabric ${code} · ${look.name} · ${fabric?.sku ?? OWN_FABRIC}`;

/** A rule sets it off from the group above, and another from any group to its left. */
function drawGroup(booklet: Booklet, { line, box, templates }: TemplateGroup): void {
  const corner = windowCorner(booklet);
  const { left, top, right, bottom } = transformBox(box, [POINTS_PER_INCH, 0, 0, POINTS_PER_INCH, corner.x, corner.y]);
  const gutter = box.left > 0 ? (GROUP_GAP_IN.across * POINTS_PER_INCH) / 2 : 0;
  booklet.moveTo(booklet.pageWidth - corner.x, top).lineTo(left - gutter, top);
  if (gutter > 0) booklet.lineTo(left - gutter, bottom);
  booklet.lineWidth(0.6).stroke(COLORS.gray);
  booklet.caption(fabricTitle(line), TYPE.cellStrong, { x: left, y: top + 3, width: right - left });
  drawLineArt(booklet, drawingOf(templates), corner);
}

function fabricsNote(lines: readonly FabricLine[]): string {
  const [first, second] = lines;
  if (!first) return 'A blank page, to space its neighbors.';
  if (!second) return fabricTitle(first);
  return `Fabrics ${lines.map(line => line.code).join(', ')} · ${lines.map(line => line.look.name).join(', ')}`;
}

function drawPartOfSet(booklet: Booklet, page: TilePage): void {
  const { sheet, tile } = page;
  const index = sheet.tiles.indexOf(tile);
  const pages = sheet.tiles.map((_, other) => booklet.pageNumber + 1 + other - index);
  const part = `Part ${index + 1} of ${pages.length}. Join ${numbered('page', pages)}.`;
  const notes = [fabricsNote(fabricsOn(page)), pages.length > 1 ? part : CUT_ON_BOTH] as const;
  drawTilePage(booklet, { ...HEADER, notes }, sheet, tile);
}

export function drawTracingPage(booklet: Booklet, page: TracingPage): void {
  if (page.kind === 'tile') return drawPartOfSet(booklet, page);
  startGuidePage(booklet, {
    ...HEADER,
    notes: [
      'Trace onto the paper side of fusible web, or print on inkjet fusible.',
      `${CUT_ON_BOTH} A dashed edge ends up covered.`,
    ],
  });
  for (const group of page.groups) drawGroup(booklet, group);
}
