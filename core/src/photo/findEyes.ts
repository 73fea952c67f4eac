import { meanOf } from '../collections';
import { distance, midpoint, type Point } from '../geometry/point';
import { mapInSteps, withoutProgress, type Work } from '../work';
import { eyeScore } from './eyeScore';
import type { Glint } from './glints';
import { shadeAt, type LabImage } from './labImage';
import type { Oval } from './ovals';
import { findRoundEdges } from './roundEdges';
import { shareBetween } from './statistics';

export interface FoundEyes {
  /** A pair from left to right, a single one, or none. */
  readonly outlines: readonly Oval[];
  readonly isSure: boolean;
}

interface Candidate extends Oval {
  readonly score: number;
}

/** An eye where there is none is worse than a plain one, so one without a partner must be beyond doubt. */
const LEAST_SCORE = { ofDoubtful: -0.5, alone: 2.3, ofBetter: 0.8, ofPartner: -2, whenTilted: 0.5, ofPair: -0.5 };
/** However symmetrical, a pair may not pass over a candidate that beats both of them by this much. */
const MOST_BEHIND = 1.5;
const GLINTS_FOLLOWED = 10;
/** Beyond this tilt, an eye's seeming partner is more often an ear or a nostril. */
const LEVEL = 0.38;
const SYMMETRY = { usual: 0.15, weight: 5 };
/** What a pair loses for each way in which it is wholly unlike two eyes. */
const MISFIT = 8;
/** Places on one side of a face, in units of half the way between the eyes. */
const HALF_FACE = Array.from({ length: 8 * 12 }, (_, index) => ({
  out: 0.2 + 0.2 * (index % 8),
  down: 0.2 * Math.floor(index / 8) - 0.7,
}));

/** From 1 if the photo is its own mirror image about the line midway between two points, through 0 for chance. */
function symmetryOf(image: LabImage, left: Point, right: Point): number {
  const { x, y } = midpoint(left, right);
  const [dx, dy] = [right.x - x, right.y - y];
  const lightness = (out: number, down: number): number =>
    shadeAt(image, { x: x + out * dx - down * dy, y: y + out * dy + down * dx }).l;
  const pairs = HALF_FACE.map(({ out, down }) => ({ one: lightness(out, down), other: lightness(-out, down) }));
  const [oneMean, otherMean] = [meanOf(pairs, ({ one }) => one), meanOf(pairs, ({ other }) => other)];
  const spreads =
    meanOf(pairs, ({ one }) => (one - oneMean) ** 2) * meanOf(pairs, ({ other }) => (other - otherMean) ** 2);
  return meanOf(pairs, ({ one, other }) => (one - oneMean) * (other - otherMean)) / Math.sqrt(1 + spreads);
}

const tiltOf = (left: Point, right: Point): number => Math.abs(left.y - right.y) / distance(left, right);

/** Eyes are about level, of about one size, and a few of their own widths apart. */
function misfitOf(left: Oval, right: Oval): number {
  const apart = distance(left, right);
  const widthsApart = apart / (left.radius + right.radius);
  return (
    shareBetween(widthsApart, 2.2, 1.6) +
    shareBetween(widthsApart, 6, 9) +
    shareBetween(apart, 34, 22) +
    2 * shareBetween(tiltOf(left, right), 0.3, 1) ** 3 +
    shareBetween(Math.abs(Math.log(left.radius / right.radius)), 0.3, 2)
  );
}

/** Looks for the eyes of one subject. */
export function* findEyes(image: LabImage, glints: readonly Glint[]): Work<FoundEyes> {
  const edges = yield* findRoundEdges(image, glints.slice(0, GLINTS_FOLLOWED));
  const scoring = mapInSteps(edges, (edge): Candidate => ({ ...edge, score: eyeScore(image, edge, glints) }));
  const candidates = (yield* withoutProgress(scoring))
    .filter(({ score }) => score >= LEAST_SCORE.ofPartner)
    .sort((one, other) => other.score - one.score);
  let eyes = candidates.slice(0, 1).filter(({ score }) => score >= LEAST_SCORE.ofDoubtful);
  const leastOfBetter = Math.max(LEAST_SCORE.ofBetter, (candidates[0]?.score ?? 0) - MOST_BEHIND);
  let best = LEAST_SCORE.ofPair;
  for (const left of candidates) {
    for (const right of candidates) {
      if (left.x >= right.x || Math.max(left.score, right.score) < leastOfBetter) continue;
      if (tiltOf(left, right) > LEVEL && Math.min(left.score, right.score) < LEAST_SCORE.whenTilted) continue;
      const misfit = misfitOf(left, right);
      const own = left.score + right.score - MISFIT * misfit;
      if (misfit >= 1 || own + SYMMETRY.weight < best) continue;
      const score = own + SYMMETRY.weight * (symmetryOf(image, left, right) - SYMMETRY.usual);
      if (score > best) [eyes, best] = [[left, right], score];
      yield;
    }
  }
  return { outlines: eyes, isSure: eyes.length === 2 || eyes.some(({ score }) => score >= LEAST_SCORE.alone) };
}
