import { sumOf } from '../collections';
import { clamp } from '../limits';
import type { Work } from '../work';
import type { Area } from './areas';
import { centrality, type Spot } from './grid';
import type { Shade } from './labImage';
import type { PhotoStudy } from './study';

const IMPORTANCE = { feature: 4, brushed: 12 };
/** Olive eyes look green only beside orange fur. A fabric has to be greener than the pixels to look the same. */
const DETAIL_CONTRAST = { lightness: 0.2, color: 0.6, ofOwnChroma: 0.28 };
/** Averaging dulls colors, and quilters choose cloth that is a little richer than life. */
const RICHNESS = { gain: 0.35, fadesBy: 40 };

const BANDS = 20;
const BAND_WIDTH = 100 / BANDS;
const CLOTH_LIGHTNESS = { min: 6, max: 100 };
const SPREAD = 0.4;

const within = (cells: readonly Area[], { x, y }: Spot, radius: number): Area[] =>
  cells.filter(cell => (cell.x - x) * (cell.x - x) + (cell.y - y) * (cell.y - y) <= radius * radius);

function meanShade(cells: readonly Area[]): Shade {
  const size = sumOf(cells, cell => cell.size);
  const mean = (axis: keyof Shade): number => sumOf(cells, cell => cell[axis] * cell.size) / size;
  return { l: mean('l'), a: mean('a'), b: mean('b') };
}

/** Sets each cell's importance, and makes those in a feature or under the brush stand out from their surroundings. */
export function* emphasize(
  { image, features }: PhotoStudy,
  cells: readonly Area[],
  brushed: readonly Spot[],
): Work<void> {
  const stressed = new Map<Area, { importance: number; surround: Shade }>();
  for (const [index, spot] of [...features, ...brushed].entries()) {
    const near = within(cells, spot, 2 * spot.radius);
    const stress = {
      importance: index < features.length ? IMPORTANCE.feature : IMPORTANCE.brushed,
      surround: meanShade(near),
    };
    for (const cell of within(near, spot, spot.radius)) stressed.set(cell, stress);
    yield;
  }
  for (const cell of cells) {
    const { importance, surround = cell } = stressed.get(cell) ?? {};
    cell.importance = importance ?? cell.importance * centrality(image.grid, cell);
    cell.l += DETAIL_CONTRAST.lightness * (cell.l - surround.l);
    const chroma = Math.hypot(cell.a, cell.b);
    // Grays stay neutral, and a color that already stands out needs no help.
    const apart = Math.hypot(cell.a - surround.a, cell.b - surround.b);
    const push = Math.min(DETAIL_CONTRAST.color * apart, DETAIL_CONTRAST.ofOwnChroma * chroma);
    const gain = apart && push / apart;
    const richness = 1 + RICHNESS.gain * Math.max(0, 1 - chroma / RICHNESS.fadesBy);
    cell.a = richness * (cell.a + gain * (cell.a - surround.a));
    cell.b = richness * (cell.b + gain * (cell.b - surround.b));
  }
}

/**
 * Moves the commonest values a little apart, as a quilter does when choosing fabrics, so that a black cat or a dim room
 * still has lights and darks. It is a partial histogram equalization, in which busy areas count for most.
 */
export function spreadValues(cells: readonly Area[]): void {
  const bandOf = (lightness: number): number => clamp(Math.floor(lightness / BAND_WIDTH), { min: 0, max: BANDS - 1 });
  const amounts = new Array<number>(BANDS).fill(0);
  for (const { l, size, importance } of cells) {
    amounts[bandOf(l)] = (amounts[bandOf(l)] ?? 0) + Math.sqrt(size * importance);
  }
  const rises = amounts.map(Math.sqrt);
  const scale = (CLOTH_LIGHTNESS.max - CLOTH_LIGHTNESS.min) / sumOf(rises, rise => rise);
  const starts = rises.map((_, band) => sumOf(rises.slice(0, band), rise => rise));
  for (const cell of cells) {
    const band = bandOf(cell.l);
    const even =
      CLOTH_LIGHTNESS.min + scale * ((starts[band] ?? 0) + (rises[band] ?? 0) * (cell.l / BAND_WIDTH - band));
    cell.l += SPREAD * (even - cell.l);
  }
}
