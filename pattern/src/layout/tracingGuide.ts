import { batchesOf, groupBy, type Size } from '@pressleaf/core';
import type { FabricLine } from '../artwork';
import { largestFirst } from '../geometry/nesting';
import { ofFabric } from '../pieces/patternPieces';
import type { StackedPiece } from '../pieces/stack';
import { belowHeading, SharedPage } from './sharedPage';
import { looseTemplate, type LooseTemplate } from './templates';
import { TemplateSet, type TilePage } from './templateSet';

export type TracingPage = SharedPage | TilePage;

/** Every template is tried on the pages of every other, so thousands are nested this many at a time. */
const MOST_AT_ONCE = 250;

/** Each goes where there is room beside its own fabric, or else beside another, and only then on new pages. */
function setsFor(large: readonly LooseTemplate[], window: Size): TemplateSet[] {
  const sets: TemplateSet[] = [];
  for (const loose of large) {
    const ownFirst = [...sets.filter(set => set.holds(loose.line)), ...sets.filter(set => !set.holds(loose.line))];
    if (!ownFirst.some(set => set.addLarge(loose))) sets.push(new TemplateSet(loose, window));
  }
  return sets;
}

/** Fills new pages until the rest can all go together on an earlier one, so that no fabric is scattered. */
function pagesFor(
  line: FabricLine,
  small: readonly LooseTemplate[],
  earlier: readonly (SharedPage | TemplateSet)[],
  window: Size,
): SharedPage[] {
  const pages: SharedPage[] = [];
  let waiting = small;
  while (waiting.length > 0 && !earlier.some(host => host.addTogether(line, waiting))) {
    const page = new SharedPage(line, waiting, window);
    pages.push(page);
    waiting = page.leftOver;
  }
  return pages;
}

/** Fabric by fabric. Small templates first fill the room round the large ones of their own fabric. */
export function layOutTracingGuide(
  pieces: readonly StackedPiece[],
  lines: readonly FabricLine[],
  window: Size,
): TracingPage[] {
  const all = largestFirst(
    lines.flatMap(line =>
      ofFabric(pieces, line.fabricId).map(piece => looseTemplate(piece, line, belowHeading(window))),
    ),
  );
  const large = all.filter(loose => !loose.isSmall);
  const sets = batchesOf(large, MOST_AT_ONCE).flatMap(batch => setsFor(batch, window));
  const small = groupBy(
    all.filter(loose => loose.isSmall),
    loose => loose.line,
  );
  const shared: SharedPage[] = [];
  const inOrder = lines.flatMap(line => {
    const earlier = [...shared, ...sets];
    let waiting: readonly LooseTemplate[] = small.get(line) ?? [];
    for (const set of sets) if (set.holds(line)) waiting = set.addSome(waiting);
    const own = batchesOf(waiting, MOST_AT_ONCE).flatMap(batch => pagesFor(line, batch, earlier, window));
    shared.push(...own);
    return [...own, ...sets.filter(set => set.owner === line)];
  });
  return inOrder.flatMap((part): TracingPage[] => (part instanceof TemplateSet ? part.pages() : [part]));
}

export const spansPages = (page: TracingPage): boolean => page.kind === 'tile' && page.sheet.tiles.length > 1;

/** In the order of their letters. */
export const fabricsOn = ({ templates }: TracingPage): FabricLine[] =>
  [...new Set(templates.map(template => template.line))].sort(
    (a, b) => a.code.length - b.code.length || (a.code < b.code ? -1 : 1),
  );
