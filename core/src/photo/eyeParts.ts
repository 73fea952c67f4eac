import { meanOf } from '../collections';
import { pointAlong, type Point } from '../geometry/point';
import { clamp } from '../limits';
import { glintIn } from './eyeScore';
import type { Glint } from './glints';
import { indexAt } from './grid';
import { meanShade, shadeAt, type LabImage, type Shade } from './labImage';
import { grown, inOval, ovalOfPixels, pixelsIn, reachOf, ringsOf, type Oval } from './ovals';
import { quantile, shareBetween } from './statistics';

/** A piece that is drawn as a clean oval over the rest, since it is too small to trace well from the pixels. */
export interface EyePart {
  readonly oval: Oval;
  readonly shade: Shade;
}

const BLACK: Shade = { l: 6, a: 0, b: 0 };
const WHITE: Shade = { l: 97, a: 0, b: 0 };
/** The darkest cloth that still shows against a pupil. An iris that is darker still is taken to be this brown. */
const DARKEST_IRIS: Shade = { l: 28, a: 10, b: 13 };
/** The lightness at which an iris's own color can be told from what it reflects. */
const COLOR_SHOWS = { from: 24, fullFrom: 40 };
const IRIS_GAIN = { lightness: 1.05, color: 1.5 };
/** In pixels, of which the narrowest piece that can be cut takes a little over two. */
const LEAST = { glint: 1.6, pupil: 2.5, iris: 4.4, rim: 1.3 };
/** As shares of the iris's radius. */
const SHARE = { glint: 0.19, rim: 0.16, pupil: { min: 0.43, max: 0.72 }, unseenPupil: 0.6 };
/** A pupil shows if it is this much darker than its iris. */
const PUPIL_DEPTH = 14;
/** Both irises take one fabric, unless their colors stray this far from their mean, as a blue and a gold one do. */
const ODD_EYE = 9;
const USUAL_GLINT = { x: -0.35, y: -0.4 };

export const glintPart = ({ x, y }: Point, radius = 0): EyePart => ({
  oval: { x, y, radius: Math.max(LEAST.glint, radius), wide: 0, slant: 0 },
  shade: WHITE,
});

/** Read in the lower half, clear of the glint and of the lid's shadow. */
function irisShade(image: LabImage, eye: Oval): Shade {
  const shades = ringsOf(eye, [0.45, 0.6, 0.75])
    .filter(({ y }) => y >= eye.y)
    .map(point => shadeAt(image, point))
    .sort((one, other) => one.l - other.l);
  return meanShade(shades.slice(0.4 * shades.length, 0.8 * shades.length));
}

function inCloth({ l, a, b }: Shade): Shade {
  const unseen = shareBetween(l, COLOR_SHOWS.fullFrom, COLOR_SHOWS.from);
  const color = pointAlong(
    { x: IRIS_GAIN.color * a, y: IRIS_GAIN.color * b },
    { x: DARKEST_IRIS.a, y: DARKEST_IRIS.b },
    unseen,
  );
  return { l: Math.max(DARKEST_IRIS.l, IRIS_GAIN.lightness * l), a: color.x, b: color.y };
}

/** The point, or the nearest to it that is within this share of the way from an oval's center to its edge. */
const keptWithin = (oval: Oval, point: Point, share: number): Point =>
  pointAlong(oval, point, Math.min(1, share / reachOf(oval, point)));

/** A slit or a disc, as the photo has it, or a disc where the photo does not show one. */
function pupilOf(image: LabImage, iris: Oval, irisLightness: number): Oval {
  const middle = pixelsIn({ ...iris, radius: SHARE.pupil.max * iris.radius });
  const lightnesses = middle.map(point => shadeAt(image, point).l);
  const darkest = quantile(lightnesses, 0.03);
  const dark = middle.filter((_, index) => (lightnesses[index] ?? 0) <= darkest + 0.35 * (irisLightness - darkest));
  const seen = ovalOfPixels(dark);
  if (irisLightness < DARKEST_IRIS.l || irisLightness - darkest < PUPIL_DEPTH || seen.radius < LEAST.pupil) {
    return { ...iris, radius: SHARE.unseenPupil * iris.radius, wide: iris.wide / 3, slant: iris.slant / 3 };
  }
  const share = clamp(seen.radius / iris.radius, SHARE.pupil);
  // A dark patch that is wider than it is tall has the lid's shadow in it, and no pupil may poke out of its iris.
  const stretch = seen.wide > 0 ? 0 : Math.min(1, (0.8 / share - 1) / Math.hypot(seen.wide, seen.slant));
  return {
    ...keptWithin(iris, seen, 0.2),
    radius: share * iris.radius,
    wide: stretch * seen.wide,
    slant: stretch * seen.slant,
  };
}

/** For each eye, back to front: its dark rim, iris, pupil and glint. Both catch the light from the same side. */
export function eyeParts(image: LabImage, eyes: readonly Oval[], glints: readonly Glint[]): EyePart[][] {
  const [light = USUAL_GLINT] = glints.flatMap(glint =>
    eyes
      .filter(eye => glintIn(eye, [glint]))
      .map(({ x, y, radius }) => ({ x: (glint.x - x) / radius, y: Math.min(-0.25, (glint.y - y) / radius) })),
  );
  const usualRadius = meanOf(eyes, ({ radius }) => radius);
  const irises = eyes.map(eye => ({ eye, shade: irisShade(image, eye) }));
  const both = meanShade(irises.map(({ shade }) => shade));
  return irises.map(({ eye, shade }) => {
    const isOdd = Math.hypot(shade.a - both.a, shade.b - both.b) > ODD_EYE;
    const radius = (eye.radius + 3 * usualRadius) / 4;
    const rimWidth = Math.max(LEAST.rim, SHARE.rim * radius);
    // The edge that shows most is inside the rim of a light eye, and outside that of a dark one.
    const inset = rimWidth * shareBetween(shade.l, 2 * DARKEST_IRIS.l, DARKEST_IRIS.l / 2) * 1.4;
    const iris = { ...eye, radius: Math.max(LEAST.iris, radius - inset) };
    return [
      { oval: grown(iris, rimWidth), shade: BLACK },
      { oval: iris, shade: inCloth(isOdd ? shade : both) },
      { oval: pupilOf(image, iris, shade.l), shade: BLACK },
      glintPart(keptWithin(iris, inOval(iris, light), 0.55), SHARE.glint * iris.radius),
    ];
  });
}

/** Draws the fur round an eye in over it, in place, so that no pieces are spent on what its parts will cover. */
export function paintOut({ grid, l, a, b }: LabImage, oval: Oval): void {
  const beyond = grown(oval, 1.5);
  for (const point of pixelsIn(grown(oval, 0.5))) {
    const reach = reachOf(beyond, point);
    const from = indexAt(grid, reach > 0 ? pointAlong(oval, point, 1 / reach) : inOval(beyond, { x: 1, y: 0 }));
    const at = indexAt(grid, point);
    for (const channel of [l, a, b]) channel[at] = channel[from] ?? 0;
  }
}
