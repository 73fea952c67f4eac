import { groupBy } from '../collections';
import { fabricLookOf, type Catalog } from '../quilt/catalog';
import type { Design } from '../schema/design';
import type { Work } from '../work';
import type { Grid } from './grid';
import { surveyOf, type PartFabrics } from './survey';

/** A small picture of a quilt with one path for each fabric, however many pieces it has. */
export interface FlatPicture {
  readonly width: number;
  readonly height: number;
  /** They do not overlap. A fabric that the catalog lacks has no color. */
  readonly paths: readonly { readonly color: string | undefined; readonly pathData: string }[];
}

const traced = new WeakMap<Grid, readonly string[]>();

/** For each number in the grid, its cells as rectangles. Each is made as wide and then as tall as it can be. */
function* traceCells({ cells, columns, rows }: Grid): Work<string[]> {
  const paths: string[] = [];
  const left = Int32Array.from(cells);
  const runFrom = (at: number, number: number, most: number): number => {
    let length = 0;
    while (length < most && left[at + length] === number) length++;
    return length;
  };
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const start = row * columns + column;
      const number = left[start] ?? -1;
      if (number < 0) continue;
      const width = runFrom(start, number, columns - column);
      let height = 0;
      for (let at = start; runFrom(at, number, width) === width; at += columns, height++) left.fill(-1, at, at + width);
      paths[number] = `${paths[number] ?? ''}M${column} ${row}h${width}v${height}h-${width}z`;
    }
    yield;
  }
  return paths;
}

/** The quilt as it would look with these fabrics. */
export function* flatPictureOf(design: Design, catalog: Catalog, fabrics?: PartFabrics): Work<FlatPicture> {
  const { parts, grid } = yield* surveyOf(design, catalog);
  const partPaths = traced.get(grid) ?? (yield* traceCells(grid));
  traced.set(grid, partPaths);
  const shown = parts.flatMap(({ id, fabricId }, number) => {
    const look = fabrics?.get(id) ?? fabricLookOf(design, catalog, fabricId);
    return partPaths[number] ? { color: look?.color, pathData: partPaths[number] } : [];
  });
  const paths = [...groupBy(shown, ({ color }) => color)].map(([color, alike]) => ({
    color,
    pathData: alike.map(({ pathData }) => pathData).join(''),
  }));
  return { width: grid.columns, height: grid.rows, paths };
}
