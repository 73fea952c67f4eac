import { fabricStandingOut, type Catalog, type Design } from '@pressleaf/core';

/** Calm fabrics of many values, in the order in which they are tried. */
const FIRST_CHOICES = {
  shape: ['red', 'indigo', 'yellow', 'ivory', 'sea', 'black'],
  land: ['moss', 'forest', 'pistachio', 'tan', 'hemlock-shade', 'honeydew'],
  outline: ['black', 'ivory', 'gold', 'red'],
} as const;

/** A fabric for something new that stands out from its neighbors. A shape takes one that the quilt has, if any will do. */
export function newFabricId(
  design: Design,
  catalog: Catalog,
  use: keyof typeof FIRST_CHOICES,
  neighborIds: readonly string[],
): string {
  // The fabrics of hills and water are left out, or a house would come out as green as its meadow.
  const latestFirst =
    use === 'shape' ? design.placements.flatMap(each => (each.underBorders ? [] : each.fabricId)).reverse() : [];
  const choices = FIRST_CHOICES[use];
  return fabricStandingOut(design, catalog, [...latestFirst, ...choices], neighborIds) ?? choices[0];
}
