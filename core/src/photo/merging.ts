import TinyQueue from 'tinyqueue';
import type { Work } from '../work';
import { absorb, type Area, type Border } from './areas';
import { squaredDifference } from './labImage';
import { rootOf, separateSets } from './sets';

export interface Merge {
  readonly keeperId: number;
  readonly goneId: number;
}

/** What is lost if the smaller area joins the larger. A merge that costs less than 0 is always made. */
export type MergeCost = (smaller: Area, larger: Area, border: Border) => number;

interface Offer {
  readonly smaller: Area;
  readonly larger: Area;
  /** Of both together. If that has changed, the offer is out of date. */
  readonly size: number;
  readonly cost: number;
}

const OFFERS_PER_STEP = 300;
/** Under 1, so that a small, strong feature such as a pupil outlasts a wide, faint one. */
const SIZE_POWER = 0.8;
const SHARPNESS = { least: 2, most: 12, power: 0.7 };
const WAIST_POWER = 0.4;
/** In pixels. */
const EASY_WIDTH = 3;
/** In pixels. Smaller areas cannot be cut, so they merge early. */
const GLINT_SIZE = 9;

/** How much a viewer would miss the border between two areas, for each unit of squared color difference. */
export function prominence(smaller: Area, larger: Area, border: Border): number {
  const { size, perimeter, importance } = smaller;
  // Whiskers and the fringes of edges are too thin to cut. A glint is spared for being round, and a slit pupil for being dark.
  const wanted = Math.min(EASY_WIDTH, Math.sqrt(size) / (smaller.l < larger.l ? 3.5 : 2.5));
  const thickness = Math.min(1, (2 * size) / perimeter / wanted);
  const sharpness = Math.min(SHARPNESS.most, SHARPNESS.least + border.contrast / border.length) ** SHARPNESS.power;
  // Areas that barely touch would make a piece with a narrow waist.
  const waist = (perimeter / border.length) ** WAIST_POWER;
  return ((size * larger.size) / (size + larger.size)) ** SIZE_POWER * importance * thickness ** 3 * sharpness * waist;
}

export const likenessLost: MergeCost = (smaller, larger, border) =>
  (squaredDifference(smaller, larger) + 2) *
  Math.min(1, smaller.size / GLINT_SIZE) ** 3 *
  prominence(smaller, larger, border);

/** Keeps merging the cheapest two neighbors, in place, until `count` areas are left or none touch. */
export function* mergeCheapest(areas: readonly Area[], count: number, costOf: MergeCost): Work<Merge[]> {
  const offers = new TinyQueue<Offer>([], (one, other) => one.cost - other.cost);
  const offer = (one: Area, other: Area, border: Border): void => {
    const smaller = one.size < other.size ? one : other;
    const larger = smaller === one ? other : one;
    offers.push({ smaller, larger, size: one.size + other.size, cost: costOf(smaller, larger, border) });
  };
  let handled = 0;
  for (const area of areas) {
    area.borders.forEach((border, neighbor) => area.id < neighbor.id && offer(area, neighbor, border));
    if (++handled % OFFERS_PER_STEP === 0) yield;
  }
  const merges: Merge[] = [];
  for (let next = offers.pop(); next; next = offers.pop()) {
    if (++handled % OFFERS_PER_STEP === 0) yield merges.length / areas.length;
    const { smaller, larger, size, cost } = next;
    if (cost >= 0 && areas.length - merges.length <= count) break;
    if (smaller.size + larger.size !== size || !smaller.borders.has(larger)) continue;
    absorb(larger, smaller);
    merges.push({ keeperId: larger.id, goneId: smaller.id });
    larger.borders.forEach((border, neighbor) => offer(larger, neighbor, border));
  }
  return merges;
}

/** For each id below `idCount`, the id of the area that holds it after these merges. */
export function ownersAfter(merges: readonly Merge[], idCount: number): Int32Array {
  const sets = separateSets(idCount);
  for (const { keeperId, goneId } of merges) sets[goneId] = keeperId;
  return sets.map((_, id) => rootOf(sets, id));
}
