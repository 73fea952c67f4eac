import type { Work } from '../work';
import { eachRow, OUTSIDE, type Labels } from './grid';
import { squaredStep, STEPS, type LabImage, type Shade } from './labImage';

/** Where two areas meet. Both hold the same object. */
export interface Border {
  length: number;
  /** The change of color across it, summed along it. It is high at a true edge, and low in gentle shading. */
  contrast: number;
}

/** Connected pixels, with their mean shade and their center. */
export interface Area extends Shade {
  readonly id: number;
  /** The lightness before its contrast was raised. */
  plainL: number;
  x: number;
  y: number;
  /** In pixels. */
  size: number;
  /** How much each of its pixels matters to the likeness; 1 is ordinary. */
  importance: number;
  /** The sum of its borders' lengths. */
  perimeter: number;
  /** An index into the palette, once it has a fabric. */
  fabric: number;
  readonly borders: Map<Area, Border>;
}

const AREAS_PER_STEP = 200;

const emptyArea = (id: number): Area => ({
  id,
  l: 0,
  a: 0,
  b: 0,
  plainL: 0,
  x: 0,
  y: 0,
  size: 0,
  importance: 1,
  perimeter: 0,
  fabric: 0,
  borders: new Map(),
});

function addBorder(one: Area, other: Area, length: number, contrast: number): void {
  let border = one.borders.get(other);
  if (!border) {
    border = { length: 0, contrast: 0 };
    one.borders.set(other, border);
    other.borders.set(one, border);
  }
  border.length += length;
  border.contrast += contrast;
  one.perimeter += length;
  other.perimeter += length;
}

function addPixels(area: Area, more: Omit<Area, 'id' | 'perimeter' | 'fabric' | 'borders'>): void {
  area.size += more.size;
  const share = more.size / area.size;
  area.l += (more.l - area.l) * share;
  area.a += (more.a - area.a) * share;
  area.b += (more.b - area.b) * share;
  area.plainL += (more.plainL - area.plainL) * share;
  area.x += (more.x - area.x) * share;
  area.y += (more.y - area.y) * share;
  area.importance += (more.importance - area.importance) * share;
}

/** Gives one area the pixels and borders of its neighbor. */
export function absorb(keeper: Area, gone: Area): void {
  addPixels(keeper, gone);
  gone.borders.forEach(({ length, contrast }, neighbor) => {
    neighbor.borders.delete(gone);
    neighbor.perimeter -= length;
    if (neighbor !== keeper) addBorder(keeper, neighbor, length, contrast);
  });
  gone.borders.clear();
}

/** An area for each label, which is also its id and its index. Labels must run from 0 with none missed. */
export function* measureAreas(image: LabImage, labels: Labels, importanceAt: (at: number) => number): Work<Area[]> {
  const { grid, l, a, b, plainL } = image;
  const areas: Area[] = [];
  const areaOf = (label: number): Area => (areas[label] ??= emptyArea(label));
  const meet = (area: Area, at: number, beside: number): void => {
    const label = labels[beside] ?? OUTSIDE;
    if (label >= 0) addBorder(area, areaOf(label), 1, Math.sqrt(squaredStep(image, at, beside)) / STEPS);
  };
  const { stride } = grid;
  yield* eachRow(grid, (start, end, y) => {
    for (let at = start; at < end;) {
      const first = at;
      const label = labels[at] ?? OUTSIDE;
      if (label < 0) {
        at++;
        continue;
      }
      const area = areaOf(label);
      let sumL = 0;
      let sumPlainL = 0;
      let sumA = 0;
      let sumB = 0;
      for (; labels[at] === label; at++) {
        sumL += l[at] ?? 0;
        sumPlainL += plainL[at] ?? 0;
        sumA += a[at] ?? 0;
        sumB += b[at] ?? 0;
        if (labels[at + stride] !== label) meet(area, at, at + stride);
      }
      meet(area, at - 1, at);
      const size = at - first;
      const steps = size * STEPS;
      const x = first - start + size / 2;
      const importance = importanceAt((first + at - 1) >> 1);
      addPixels(area, {
        l: sumL / steps,
        a: sumA / steps,
        b: sumB / steps,
        plainL: sumPlainL / steps,
        x,
        y: y + 0.5,
        size,
        importance,
      });
    }
  });
  return areas;
}

/** New areas, one for each group, whose number becomes its id. Areas in the group OUTSIDE are left out. */
export function* groupAreas(areas: readonly Area[], groupOf: (area: Area) => number): Work<Area[]> {
  const groups = new Map<number, Area>();
  const placed = new Map<Area, Area>();
  for (const area of areas) {
    const id = groupOf(area);
    if (id === OUTSIDE) continue;
    const group = groups.get(id) ?? emptyArea(id);
    groups.set(id, group);
    placed.set(area, group);
    addPixels(group, area);
    area.borders.forEach((border, neighbor) => {
      const beside = placed.get(neighbor);
      if (beside && beside !== group) addBorder(group, beside, border.length, border.contrast);
    });
    if (placed.size % AREAS_PER_STEP === 0) yield;
  }
  return [...groups.values()];
}
