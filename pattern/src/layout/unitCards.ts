import { boxHeight, boxRing, boxWidth, type Box, type Size } from '@pressleaf/core';
import { boxOfSize } from '../geometry/moves';
import type { Orientation } from '../geometry/nesting';
import { silhouetteOf } from '../geometry/silhouette';
import { boundsOf, type Unit } from '../pieces/units';

export const CARD_IN = { padding: 0.08, title: 0.42, caption: 0.2, narrowest: 1.35, withNote: 2.3 };

/** The most room for one picture. They are larger where they have no full-size outline beside them. */
export const PICTURE_IN = {
  small: { widthIn: 1.15, heightIn: 1.15 },
  large: { widthIn: 1.8, heightIn: 2.1 },
  /** Twelve of these fill a page. */
  portrait: { widthIn: 2.4, heightIn: 1.75 },
} satisfies Record<string, Size>;
/** Enough for its caption. */
const NARROWEST_PICTURE_IN = 1.1;

/** A motif's name, above a small picture of each stage in building it. */
export interface UnitCard {
  readonly unit: Unit;
  readonly box: Box;
  readonly stages: number;
  readonly columns: number;
  readonly picture: Size;
}

/** A card, with or without its motif's outline, in a rectangle whose corner is at 0,0. The matrix moves the outline. */
export interface Arrangement extends Orientation {
  readonly card: UnitCard;
}

/** Only a motif made from a photo has so many pieces. */
export const isPortrait = ({ pieces }: Unit): boolean => pieces.length > 60;

function stagesFor(unit: Unit): number {
  if (isPortrait(unit)) return 12;
  const { pieces } = unit;
  return pieces.length > 30 ? 8 : pieces.length > 9 ? 4 : 3;
}

function pictureWithin(most: Size, motif: Box): Size {
  const scale = Math.min(most.widthIn / boxWidth(motif), most.heightIn / boxHeight(motif));
  return { widthIn: Math.max(NARROWEST_PICTURE_IN, scale * boxWidth(motif)), heightIn: scale * boxHeight(motif) };
}

/** The ways to set out a card, with the outline whose bounds are given below it or to its right. */
export function arrangementsOf(
  unit: Unit,
  most: Size,
  outline: Box = boxOfSize({ widthIn: 0, heightIn: 0 }),
): Arrangement[] {
  const stages = stagesFor(unit);
  const picture = pictureWithin(most, boundsOf(unit.pieces));
  const [width, height] = [boxWidth(outline), boxHeight(outline)];
  return [stages % 3 === 0 ? 3 : 4, 2, 1].flatMap(columns => {
    const rows = Math.ceil(stages / columns);
    const widthIn =
      2 * CARD_IN.padding + Math.max(columns > 1 ? CARD_IN.withNote : CARD_IN.narrowest, columns * picture.widthIn);
    const heightIn = 2 * CARD_IN.padding + CARD_IN.title + rows * (picture.heightIn + CARD_IN.caption);
    const arranged = (whole: Size, x: number, y: number): Arrangement => ({
      card: { unit, stages, columns, picture, box: boxOfSize({ widthIn, heightIn }) },
      silhouette: silhouetteOf([boxRing(boxOfSize(whole))]),
      matrix: [1, 0, 0, 1, x - outline.left, y - outline.top],
    });
    const [wide, tall] = [Math.max(widthIn, width), Math.max(heightIn, height)];
    return [
      arranged({ widthIn: wide, heightIn: heightIn + height }, (wide - width) / 2, heightIn),
      arranged({ widthIn: widthIn + width, heightIn: tall }, widthIn, (tall - height) / 2),
    ];
  });
}
