import { DRAWN_CATEGORY, fabricStandingOut, type Catalog, type Design } from '@pressleaf/core';

/** Calm fabrics of many values, in the order in which they are tried. */
const FIRST_CHOICES = {
  shape: ['red', 'indigo', 'yellow', 'ivory', 'sea', 'black'],
  land: ['moss', 'forest', 'pistachio', 'tan', 'hemlock-shade', 'honeydew'],
  outline: ['black', 'ivory', 'gold', 'red'],
} as const;

/** Land and library motifs are left out, or a house would come out as green as its meadow or as black as a fox's nose. */
function drawnFabricIds({ ownMotifs, placements }: Design): string[] {
  const drawnIds = new Set(ownMotifs.flatMap(({ id, category }) => (category === DRAWN_CATEGORY ? id : [])));
  return placements.flatMap(each => (drawnIds.has(each.motifId) && !each.underBorders ? each.fabricId : []));
}

/** A fabric for something new that stands out from its neighbors. A shape takes an earlier shape's, if that will do. */
export function newFabricId(
  design: Design,
  catalog: Catalog,
  use: keyof typeof FIRST_CHOICES,
  neighborIds: readonly string[],
): string {
  const latestFirst = use === 'shape' ? drawnFabricIds(design).reverse() : [];
  const choices = FIRST_CHOICES[use];
  return fabricStandingOut(design, catalog, [...latestFirst, ...choices], neighborIds) ?? choices[0];
}
