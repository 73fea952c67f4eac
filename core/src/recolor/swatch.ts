import { cached } from '../cached';
import { BOLD_PRINT } from '../color/boldness';
import { colorDistance, labOf, oklab, oklchOf, type Lab } from '../color/colors';
import { fabricLookOf, type Catalog } from '../quilt/catalog';
import type { Design } from '../schema/design';
import type { Fabric, FabricLook } from '../schema/fabric';

/** A fabric of the catalog, or one of the quilter's own, which has no family and is never discontinued. */
export type UsableFabric = FabricLook & Partial<Pick<Fabric, 'colorFamily' | 'discontinued'>>;

/** A color in OKLab times 100, so that lightness runs from 0 to 100. */
export interface Shade {
  readonly l: number;
  readonly a: number;
  readonly b: number;
}

/** A fabric with its color converted, since recoloring compares each one thousands of times. */
export interface Swatch extends Shade {
  readonly id: string;
  readonly fabric: UsableFabric;
  readonly lab: Lab;
  readonly chroma: number;
  readonly hue: number;
  readonly boldness: number;
  /** What its print is a picture of, if that makes it wrong for anything else. */
  readonly depicts: 'sky' | 'water' | undefined;
}

const DEPICTED: Readonly<Record<string, Swatch['depicts']>> = { Sky: 'sky', Water: 'water' };

export const swatchOf = cached((fabric: UsableFabric): Swatch => {
  const { id, color, boldness = BOLD_PRINT, colorFamily = '' } = fabric;
  const lab = labOf(color);
  const { l, a, b } = oklab(lab);
  const { c, h: hue = 0 } = oklchOf(lab);
  const depicts = DEPICTED[colorFamily];
  return { id, fabric, lab, l: 100 * l, a: 100 * a, b: 100 * b, chroma: 100 * c, hue, boldness, depicts };
});

/** Undefined while the catalog lacks the fabric. */
export function swatchIn(design: Design, catalog: Catalog, fabricId: string): Swatch | undefined {
  const look = fabricLookOf(design, catalog, fabricId);
  return look && swatchOf(look);
}

const differences = new WeakMap<Swatch, Map<Swatch, number>>();

/** `colorDistance`, worked out once for each pair. */
export function differenceOf(one: Swatch, other: Swatch): number {
  let known = differences.get(one);
  if (!known) differences.set(one, (known = new Map()));
  let difference = known.get(other) ?? differences.get(other)?.get(one);
  if (difference === undefined) known.set(other, (difference = colorDistance(one.lab, other.lab)));
  return difference;
}

/** Two fabrics this far apart, in the units of `colorDistance`, are told apart at a glance. */
const CLEAR_DIFFERENCE = 12;
/** Fabrics nearer than this in lightness are the same value to the eye, so they have no order to keep. */
const SAME_VALUE = 4;

type Pair = readonly [Swatch, Swatch];

/** How much of the edge between two fabrics is lost when others take their places, from 0 to 1. */
export function contrastLost(was: Pair, one: Swatch, other: Swatch): number {
  const needed = Math.min(CLEAR_DIFFERENCE, differenceOf(was[0], was[1]));
  // Lightness alone settles most pairs, and is far quicker to compare.
  if (needed === 0 || Math.abs(one.l - other.l) > 1.5 * needed) return 0;
  return Math.max(0, 1 - differenceOf(one, other) / needed);
}

/** Lettering is read by its value, and this step in lightness from what lies behind it is plenty. */
const LEGIBLE_STEP = 30;

/** How much of that step is lost when other fabrics take the places of lettering and its ground, from 0 to 1. */
export function legibilityLost(was: Pair, one: Shade, other: Shade): number {
  const needed = Math.min(LEGIBLE_STEP, Math.abs(was[0].l - was[1].l));
  return needed < SAME_VALUE ? 0 : Math.max(0, 1 - Math.abs(one.l - other.l) / needed);
}

/** Whether the lighter of two fabrics would no longer be the lighter when others take their places. */
export function swapsValues(was: Pair, one: Shade, other: Shade): boolean {
  const step = was[0].l - was[1].l;
  return Math.abs(step) >= SAME_VALUE && step * (one.l - other.l) <= 0;
}

/** Whether a fabric is a bold print, and clearly bolder than the one that it would replace. */
export const isBolder = (swatch: Swatch, than: Swatch): boolean =>
  swatch.boldness >= BOLD_PRINT && swatch.boldness > 1.25 * than.boldness;
