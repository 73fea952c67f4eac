import { batchesOf, groupBy, sumOf, type Size } from '@pressleaf/core';
import type { FabricLine } from '../fabricLines';
import { boxDiagonal } from '../geometry/moves';
import { areaOfAll, largestFirst } from '../geometry/nesting';
import type { StackedPiece } from '../pieces/stack';
import { TemplatePage, type TracingPage } from './templatePage';
import { looseTemplate, type LooseTemplate } from './templates';
import { TemplateSet } from './templateSet';

/** Every template is tried on the pages of every other, and takes memory by its length, so they are nested in batches. */
const MOST_AT_ONCE = { templates: 400, lengthIn: 3000 };
const MOST_SETS_TRIED = 16;

/** Those that already hold a fabric come first, so that its templates stay together. */
const ownFirst = <Host extends TemplateSet | TemplatePage>(hosts: readonly Host[], line: FabricLine): Host[] => [
  ...hosts.filter(host => host.holds(line)),
  ...hosts.filter(host => !host.holds(line)),
];

function setsFor(large: readonly LooseTemplate[], window: Size): TemplateSet[] {
  const sets: TemplateSet[] = [];
  for (const loose of large) {
    if (!ownFirst(sets.slice(-MOST_SETS_TRIED), loose.line).some(set => set.addLarge(loose)))
      sets.push(new TemplateSet(loose, window));
  }
  return sets;
}

/** Fills the pages that hold the fabric. The rest go together on another if they can, or else on the emptiest. */
function addSmall(line: FabricLine, small: readonly LooseTemplate[], pages: TemplatePage[], window: Size): void {
  const fill = (waiting: readonly LooseTemplate[], page: TemplatePage): LooseTemplate[] =>
    waiting.filter(loose => !page.add(loose));
  let waiting = pages.filter(page => page.holds(line)).reduce(fill, small);
  for (let [first] = waiting; first; [first] = waiting) {
    const [largest, all] = [first, waiting];
    const fullestFirst = pages.filter(page => !page.holds(line)).sort((a, b) => a.room.area - b.room.area);
    if (fullestFirst.some(page => page.addTogether(line, all))) return;
    let page = fullestFirst.findLast(each => each.add(largest));
    if (!page) pages.push((page = TemplatePage.startedWith(largest, window)));
    waiting = fill(waiting.slice(1), page);
  }
}

/** Each group of pages that belong together, with the fabric of its largest template. */
function nestBatch(batch: readonly LooseTemplate[], window: Size): { owner?: FabricLine; pages: TracingPage[] }[] {
  const bySize = groupBy(largestFirst(batch), loose => loose.size);
  const sets = setsFor(bySize.get('large') ?? [], window);
  const pages = sets.flatMap(set => set.openToSmall());
  const joined = pages.length;
  for (const loose of bySize.get('medium') ?? []) {
    if (!ownFirst(pages, loose.line).some(page => page.add(loose))) pages.push(TemplatePage.startedWith(loose, window));
  }
  const small = [...groupBy(bySize.get('small') ?? [], loose => loose.line)];
  for (const [line, ofLine] of small.sort(([, a], [, b]) => areaOfAll(b) - areaOfAll(a)))
    addSmall(line, ofLine, pages, window);
  return [
    ...sets.map(set => ({ owner: set.owner, pages: set.pages() })),
    ...pages.slice(joined).map(page => ({ owner: page.templates[0]?.line, pages: page.alone(window) })),
  ];
}

/** The larger templates are placed first, since they decide how many sheets it takes. The small ones fill the gaps. */
export function layOutTracingGuide(
  pieces: readonly StackedPiece[],
  lines: readonly FabricLine[],
  window: Size,
): TracingPage[] {
  const ofFabric = groupBy(pieces, piece => piece.placed.placement.fabricId);
  const byFabric = lines.flatMap(line => (ofFabric.get(line.fabricId) ?? []).map(piece => ({ piece, line })));
  const lengthIn = sumOf(pieces, ({ box }) => boxDiagonal(box));
  const batchCount = Math.ceil(Math.max(pieces.length / MOST_AT_ONCE.templates, lengthIn / MOST_AT_ONCE.lengthIn));
  const batches = batchesOf(byFabric, Math.ceil(byFabric.length / batchCount) || 1);
  const nested = batches.flatMap(batch =>
    nestBatch(
      batch.map(({ piece, line }) => looseTemplate(piece, line, window)),
      window,
    ),
  );
  const byOwner = groupBy(nested, group => group.owner);
  return lines.flatMap(line => byOwner.get(line) ?? []).flatMap(group => group.pages);
}

export const spansPages = (page: TracingPage): boolean => page.sheet.tiles.length > 1;

/** In the order of their letters. */
export const fabricsOn = ({ templates }: TracingPage): FabricLine[] =>
  [...new Set(templates.map(template => template.line))].sort(
    (a, b) => a.code.length - b.code.length || (a.code < b.code ? -1 : 1),
  );
