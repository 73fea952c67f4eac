import { meanOf } from '../collections';
import { distance, midpoint } from '../geometry/point';
import type { Area } from './areas';
import type { Spot } from './grid';
import { shadeAt, type LabImage, type Shade } from './labImage';
import { ringsOf, type Oval } from './ovals';
import { quantile, shareBetween } from './statistics';

/** Skin of every shade has about the same hue, in radians. In cloth it looks best at this chroma. */
const SKIN = { hue: 0.92, within: 0.6, leastChroma: 2.5, chroma: 18, pull: 0.7 };
/** Of the pixels round a pair of eyes, and of those in their lower halves. */
const LEAST_SHARE = { skin: 0.85, whites: 0.015 };
/** A ginger cat has the colors of a face, but its eyes are larger for the space between them. */
const LEAST_WIDTHS_APART = 3.25;
/** The dullest of a face's skin has this share of the chroma of its richest. Fur varies more. */
const LEAST_EVENNESS = 0.42;
/** A hue. Gray fur under a lamp is yellower. */
const YELLOWEST_CHEEKS = 1.3;
/** The whites of eyes, against the skin round them. */
const WHITES = { lightness: 0.85, chroma: 0.6 };

const chromaOf = ({ a, b }: Shade): number => Math.hypot(a, b);

const isSkin = (shade: Shade): boolean =>
  chromaOf(shade) > SKIN.leastChroma && Math.abs(Math.atan2(shade.b, shade.a) - SKIN.hue) < SKIN.within;

/** No iris is this light and rosy, so an oval of this color is the lens of a pair of glasses. */
export const isLightSkin = ({ l, a, b }: Shade): boolean => l > 45 && a > 7 && b < 1.6 * a;

/** A circle on a face's middle line. Both measures are shares of the distance between its eyes. */
export function spotBelow(left: Spot, right: Spot, { below, radius }: { below: number; radius: number }): Spot {
  const { x, y } = midpoint(left, right);
  return {
    x: x - below * (right.y - left.y),
    y: y + below * (right.x - left.x),
    radius: radius * distance(left, right),
  };
}

/** The face round a pair of eyes, if they are a person's: set in skin, and with their whites showing. */
export function personsFace(image: LabImage, [left, right]: readonly Oval[]): Spot | undefined {
  if (!left || !right || distance(left, right) < LEAST_WIDTHS_APART * (left.radius + right.radius)) return undefined;
  const cheeks = { ...spotBelow(left, right, { below: 0.45, radius: 0.5 }), wide: 0.5, slant: 0 };
  const skin = ringsOf(cheeks, [0.3, 0.6, 0.9]).map(point => shadeAt(image, point));
  const lightness = quantile(
    skin.map(({ l }) => l),
    0.3,
  );
  const chromas = skin.map(chromaOf);
  const chroma = quantile(chromas, 0.5);
  const inEyes = [left, right]
    .flatMap(eye => ringsOf(eye, [0.5, 0.8, 1.1, 1.4]).filter(({ y }) => Math.abs(y - eye.y) < 0.6 * eye.radius))
    .map(point => shadeAt(image, point));
  const whites = meanOf(inEyes, shade =>
    Number(shade.l > WHITES.lightness * lightness && chromaOf(shade) < WHITES.chroma * chroma),
  );
  const isRosy =
    quantile(
      skin.map(({ a, b }) => Math.atan2(b, a)),
      0.5,
    ) < YELLOWEST_CHEEKS;
  const isEven = quantile(chromas, 0.1) >= LEAST_EVENNESS * quantile(chromas, 0.9);
  const isPerson =
    isRosy &&
    isEven &&
    whites >= LEAST_SHARE.whites &&
    meanOf(skin, shade => Number(isSkin(shade))) >= LEAST_SHARE.skin;
  return isPerson ? spotBelow(left, right, { below: 0.6, radius: 2 }) : undefined;
}

/** Draws a face's skin toward one color, in place. Otherwise pale skin takes gray cloth, and ruddy skin orange. */
export function evenSkin(cells: readonly Area[], face: Spot): void {
  const skin = cells.filter(cell => distance(cell, face) < face.radius && isSkin(cell));
  const usual = quantile(skin.map(chromaOf), 0.5);
  for (const cell of skin) {
    // Teeth and the whites of the eyes are much duller than the skin, and lips are much richer.
    const richness = chromaOf(cell) / usual;
    const pull = SKIN.pull * Math.min(shareBetween(richness, 0.2, 0.45), shareBetween(richness, 2.2, 1.6));
    cell.a += pull * (SKIN.chroma * Math.cos(SKIN.hue) - cell.a);
    cell.b += pull * (SKIN.chroma * Math.sin(SKIN.hue) - cell.b);
  }
}
