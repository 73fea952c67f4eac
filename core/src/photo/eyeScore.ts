import { meanOf, sumOf } from '../collections';
import { distance } from '../geometry/point';
import { clamp } from '../limits';
import type { Glint } from './glints';
import { indexAt } from './grid';
import { shadeAt, STEPS, type LabImage, type Shade } from './labImage';
import { ringsOf, type Oval } from './ovals';
import type { RoundEdge } from './roundEdges';
import { quantile } from './statistics';

/** From a logistic regression over the round edges of 35 photos of pets, people, flowers and buildings. */
const WEIGHTS = {
  any: -6.6,
  roundness: 11.5,
  glint: 3.9,
  size: 2.1,
  darkMiddle: -1.2,
  darkerThanAllRound: 3.5,
  rimLightness: 0.082,
  offCenter: -9.3,
  unevenSurround: -0.05,
  busySurround: -1.6,
  squareSurround: -14.8,
  unlikeFur: -0.46,
};
type Signs = Record<keyof typeof WEIGHTS, number>;

/** In pixels. Being larger than `ample` counts for no more. */
const RADIUS = { usual: 8, ample: 12 };
/** As shares of the picture. */
const USUAL_PLACE = { x: 0.5, y: 0.4 };
const CLEAR_EDGE = 14 * STEPS;

/** How much darker one lightness is than another, as a share, so that it means the same in shadow. */
const depthBelow = (light: number, dark: number): number => (light - dark) / (light + 10);

/** How much greener, bluer, pinker or more vivid a shade is than any fur or skin. */
const unlikeFur = ({ a, b }: Shade): number =>
  clamp(Math.max(-a, -b - 3, Math.hypot(a, b) - 34, a - Math.max(0, b) - 3), { min: 0, max: 10 });

export const glintIn = (oval: Oval, glints: readonly Glint[]): Glint | undefined =>
  glints.find(glint => distance(glint, oval) < 0.8 * oval.radius);

function signsOf(image: LabImage, edge: RoundEdge, glints: readonly Glint[]): Signs {
  const { grid, l } = image;
  const lightnessOn = (...scales: number[]): number[] =>
    ringsOf(edge, scales).map(point => (l[indexAt(grid, point)] ?? 0) / STEPS);
  const onEachRay = (pick: (...values: number[]) => number, scales: number[]): number[] =>
    scales
      .map(scale => lightnessOn(scale))
      .reduce((picked, ring) => ring.map((own, ray) => pick(own, picked[ray] ?? 0)));
  const rim = onEachRay(Math.min, [0.6, 0.8, 1, 1.15]);
  const depths = onEachRay(Math.max, [1.4, 1.9]).map((outside, ray) => depthBelow(outside, rim[ray] ?? 0));
  const fur = lightnessOn(1.7, 2.3);
  const surround = ringsOf(edge, [1.8, 2.5, 3.2]);
  const slopes = surround.map(point => {
    const at = indexAt(grid, point);
    const across = (l[at + 1] ?? 0) - (l[at - 1] ?? 0);
    const down = (l[at + grid.stride] ?? 0) - (l[at - grid.stride] ?? 0);
    const squared = across * across + down * down;
    return { strength: squared / (squared + CLEAR_EDGE * CLEAR_EDGE), angle: Math.atan2(down, across) };
  });
  // Level and upright edges round a dark spot make it a window.
  const squareness = meanOf(slopes, ({ strength, angle }) => strength * Math.cos(4 * angle));
  return {
    any: 1,
    roundness: edge.roundness,
    glint: glintIn(edge, glints)?.strength ?? 0,
    size: Math.log(Math.min(edge.radius, RADIUS.ample) / RADIUS.usual),
    darkMiddle: depthBelow(quantile(fur, 0.63), quantile(lightnessOn(0.15, 0.5, 0.85), 0.09)),
    darkerThanAllRound: quantile(depths, 0.13),
    rimLightness: quantile(rim, 0.88),
    offCenter: distance({ x: edge.x / grid.width, y: edge.y / grid.height }, USUAL_PLACE),
    unevenSurround: quantile(fur, 0.88) - quantile(fur, 0.13),
    busySurround: meanOf(slopes, ({ strength }) => strength),
    squareSurround: Math.max(0, squareness),
    unlikeFur: meanOf(surround, point => unlikeFur(shadeAt(image, point))),
  };
}

/** How like an eye a round edge is. Above 0 it is more likely one than not. */
export function eyeScore(image: LabImage, edge: RoundEdge, glints: readonly Glint[]): number {
  const signs = signsOf(image, edge, glints);
  return sumOf(Object.keys(WEIGHTS) as (keyof Signs)[], sign => WEIGHTS[sign] * signs[sign]);
}
