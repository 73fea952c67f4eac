import type { FabricLine } from '../../fabricLines';
import type { TracingPage } from '../../layout/templatePage';
import { fabricsOn, spansPages } from '../../layout/tracingGuide';
import type { Booklet } from '../Booklet';
import { OWN_FABRIC } from '../words';
import { drawTilePage, joinNote } from './tilePage';

export const TRACING_TITLE = 'Tracing guide';

export const fabricTitle = ({ code, look, fabric }: FabricLine): string =>
  `Fabric ${code} · ${look.name} · ${fabric?.sku ?? OWN_FABRIC}`;

/** The letters come first, since a long line is cut short. */
function fabricsNote(lines: readonly FabricLine[]): string {
  const [first, second] = lines;
  if (!first) return 'A blank page, to space its neighbors.';
  if (!second) return fabricTitle(first);
  return `Fabrics ${lines.map(line => line.code).join(', ')} · ${lines.map(line => line.look.name).join(', ')}`;
}

export function drawTracingPage(booklet: Booklet, page: TracingPage): void {
  const { sheet, tile } = page;
  const note = (spansPages(page) ? `${joinNote(booklet, sheet, tile)} ` : '') + fabricsNote(fabricsOn(page));
  drawTilePage(booklet, { title: TRACING_TITLE, facing: 'Reversed · full size', note }, sheet, tile);
}
