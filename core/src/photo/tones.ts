import { sumOf } from '../collections';
import { clamp } from '../limits';
import type { Area } from './areas';
import { shareBetween } from './statistics';

const BANDS = 20;
const BAND_WIDTH = 100 / BANDS;
const CLOTH_LIGHTNESS = { min: 10, max: 100 };
const SPREAD = 0.4;

const HUES = 72;
/** Hues within about this many radians are taken for one color, and drawn this share of the way together. */
const KINDRED = { within: 0.24, pull: 0.7, chromaPull: 0.2 };
/** Averaging dulls colors, and quilters choose cloth that is a little richer than life. */
const RICHNESS = { gain: 0.35, fullFrom: 12, fadesBy: 40 };
/** A dull red looks brown in cloth, though anyone sees a barn in shadow as red. */
const RED = { hue: 0.5, within: 0.36, gain: 0.7, from: 11, fullFrom: 17, fadesBy: 50 };
/** A dark pink looks like blood in cloth, so it is turned toward plum, by this many radians. */
const PINK = { hue: 0.1, within: 0.3, turn: -0.24, lightFrom: 55, darkBy: 40 };
/** A color of this chroma is not darkened, since it would look like another color and not like a shadow. */
const VIVID = { from: 18, fullFrom: 30 };

const kinshipWith = (kind: { hue: number; within: number }, hue: number): number =>
  shareBetween(Math.abs(hue - kind.hue), kind.within, 0.6 * kind.within);

/** The share by which a color is made richer. */
function richnessOf(hue: number, chroma: number): number {
  const usual = RICHNESS.gain * Math.min((chroma / RICHNESS.fullFrom) ** 2, 1 - chroma / RICHNESS.fadesBy);
  const dullness = shareBetween(chroma, chroma < RED.fullFrom ? RED.from : RED.fadesBy, RED.fullFrom);
  return Math.max(usual, RED.gain * dullness * kinshipWith(RED, hue));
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
    const spread = cell.l + SPREAD * (even - cell.l);
    const vividness = shareBetween(Math.hypot(cell.a, cell.b), VIVID.from, VIVID.fullFrom);
    cell.l = clamp(spread + vividness * Math.max(0, cell.plainL - spread), { min: 0, max: 100 });
  }
}

/**
 * Draws near hues together, and makes dull colors richer. Fur or skin then takes a run of one color from light to dark,
 * where the photo's own drift from pink to olive would look blotchy in cloth.
 */
export function harmonizeColors(cells: readonly Area[]): void {
  const step = (2 * Math.PI) / HUES;
  const bins = Array.from({ length: HUES }, () => ({ amount: 0, chromas: 0 }));
  const binOf = (hue: number): number => Math.round(hue / step + HUES) % HUES;
  for (const { a, b, size, importance } of cells) {
    const bin = bins[binOf(Math.atan2(b, a))];
    if (!bin) continue;
    const chroma = Math.sqrt(a * a + b * b);
    bin.amount += size * importance * chroma;
    bin.chromas += size * importance * chroma * chroma;
  }
  const means = bins.map((_, own) => {
    const turnTo = (other: number): number => (((other - own + 1.5 * HUES) % HUES) - HUES / 2) * step;
    const kinships = bins.map((_bin, other) => Math.exp(-((turnTo(other) / KINDRED.within) ** 4)));
    const total = (amountOf: (bin: (typeof bins)[number], other: number) => number): number =>
      sumOf(bins, (bin, other) => amountOf(bin, other) * (kinships[other] ?? 0));
    const amount = 1 + total(bin => bin.amount);
    return {
      turn: total((bin, other) => bin.amount * turnTo(other)) / amount,
      chroma: total(bin => bin.chromas) / amount,
    };
  });
  for (const cell of cells) {
    const hue = Math.atan2(cell.b, cell.a);
    const own = Math.sqrt(cell.a * cell.a + cell.b * cell.b);
    const { turn = 0, chroma = own } = means[binOf(hue)] ?? {};
    // Whites and grays are left as they are.
    const evened = own + KINDRED.chromaPull * (chroma - own) * Math.min(1, own / (chroma + 1));
    const drawn = hue + KINDRED.pull * turn;
    const richer = evened * (1 + richnessOf(drawn, evened));
    const turned =
      drawn + PINK.turn * kinshipWith(PINK, drawn) * shareBetween(cell.plainL, PINK.lightFrom, PINK.darkBy);
    cell.a = richer * Math.cos(turned);
    cell.b = richer * Math.sin(turned);
  }
}
