import { distance } from '../geometry/point';
import type { Work } from '../work';
import { eyeParts, glintPart, paintOut, type EyePart } from './eyeParts';
import { glintIn } from './eyeScore';
import { findDarkSpots, SMALLEST_SPOT } from './darkSpots';
import { findEyes } from './findEyes';
import { findGlints, glintsWithin, type Glint } from './glints';
import type { Spot } from './grid';
import type { LabImage } from './labImage';
import { isLightSkin, personsFace, spotBelow } from './person';

export interface Feature extends Spot {
  /** How much each of its pixels matters to the likeness; 1 is ordinary. */
  readonly importance: number;
}

/** What was found of a face. Most of it is empty for a photo of something else. */
export interface Portrait {
  /** Likely eyes and noses. */
  readonly features: readonly Feature[];
  /** What is drawn over each eye, back to front. */
  readonly eyes: readonly (readonly EyePart[])[];
  readonly glints: readonly Glint[];
  /** Only a person's. */
  readonly face?: Spot;
}

const IMPORTANCE = { feature: 3.5, tracedEye: 7 };
/** In pixels. An eye of this radius traces well, with its true corners and shading. */
const LARGE_EYE = 17.5;
/** As shares of the distance between the eyes. */
const MUZZLE = { below: 0.65, radius: 0.35, toEdgeOfFace: 1.5 };

/** With a pair of eyes, the muzzle below them matters, and dark spots away from the face do not. */
function featuresOf(eyes: readonly Spot[], darkSpots: readonly Spot[], eyeImportance: number): Feature[] {
  const lids = eyes.map(({ x, y, radius }) => ({
    x,
    y,
    radius: Math.max(SMALLEST_SPOT, 1.5 * radius),
    importance: eyeImportance,
  }));
  let others = darkSpots.filter(spot => lids.every(lid => distance(spot, lid) > lid.radius));
  const [left, right] = eyes;
  if (left && right) {
    const muzzle = spotBelow(left, right, MUZZLE);
    others = [muzzle, ...others.filter(spot => distance(spot, muzzle) < MUZZLE.toEdgeOfFace * distance(left, right))];
  }
  return [...others.map(spot => ({ ...spot, importance: IMPORTANCE.feature })), ...lids];
}

/**
 * An animal's eyes are drawn as ovals, and painted out of `image`. A person's would stare if they were round, so they
 * are traced like the rest of the photo, as are large eyes and doubtful ones. Only the glints of those are drawn.
 */
export function* studyPortrait(image: LabImage, focus: Int32Array): Work<Portrait> {
  const glints = yield* findGlints(image);
  const { outlines, isSure } = yield* findEyes(image, glints);
  yield 0.6;
  const darkSpots = yield* findDarkSpots(image, focus);
  const face = personsFace(image, outlines);
  const eyes = eyeParts(image, outlines, glints);
  const areGlasses = eyes.some(([, iris]) => iris && isLightSkin(iris.shade));
  if (face || areGlasses || !isSure) {
    const middles = darkSpots.map(spot => ({ ...spot, radius: spot.radius / 3 }));
    const shown = face ? outlines.flatMap(eye => glintIn(eye, glints) ?? []) : glintsWithin(glints, middles, []);
    const features = featuresOf(outlines, darkSpots, IMPORTANCE.tracedEye);
    return { features, eyes: shown.map(glint => [glintPart(glint)]), glints, face };
  }
  if (outlines.every(({ radius }) => radius >= LARGE_EYE)) {
    const features = featuresOf(outlines, darkSpots, IMPORTANCE.tracedEye);
    return { features, eyes: eyes.map(parts => parts.slice(-1)), glints };
  }
  for (const [rim] of eyes) {
    yield;
    if (rim) paintOut(image, rim.oval);
  }
  return { features: featuresOf(outlines, darkSpots, IMPORTANCE.feature), eyes, glints };
}
