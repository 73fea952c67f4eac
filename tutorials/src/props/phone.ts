import type { Image } from '@napi-rs/canvas';
import { growBox, ORIGIN, type Point } from '@pressleaf/core';
import { SCREEN } from '../recording';
import { COLORS } from '../stage/look';
import { mix } from '../stage/motion';
import { disc, rounded } from '../stage/shapes';
import type { Stage } from '../stage/Stage';

// Drawn in the screen's points, from its top left corner.

const GLASS = { left: 0, top: 0, right: SCREEN.width, bottom: SCREEN.height };
const CASE = rounded(growBox(GLASS, 7), 18);

export const SCREEN_CENTER = { x: SCREEN.width / 2, y: SCREEN.height / 2 };

/** A right hand that points up, with its fingertip on 0, 0. */
const HAND =
  'M-10 4A10 10 0 0 1 10 4V42A9 9 0 0 1 28 45A9 9 0 0 1 45 50A8 8 0 0 1 60 56V88Q60 108 50 122H2Q-6 108 -18 94L-33 73' +
  'A9 9 0 0 1 -19 62L-10 72Z';
const CREASES = 'M10 42V62M28 45V63M45 50V65';

export function phone(stage: Stage, screen: Image): void {
  stage.fill(CASE, COLORS.page);
  stage.outline(CASE, { color: COLORS.outline, width: 1.5 });
  stage.within(rounded(GLASS, 11), () => stage.context.drawImage(screen, 0, 0, SCREEN.width, SCREEN.height));
}

/** `pressed` runs from 0, above the glass, to 1, touching it. */
export function finger(stage: Stage, at: Point, pressed: number, alpha: number): void {
  stage.at({ x: at.x, y: at.y, alpha }, () => {
    stage.at({ alpha: pressed }, () => {
      const ring = disc(ORIGIN, mix(34, 21, pressed));
      stage.outline(ring, { color: COLORS.paper, width: 7 });
      stage.outline(ring, { color: COLORS.highlight, width: 4 });
    });
    // Near the foot of the screen it comes from the side, or the hand would be out of the picture.
    const deg = mix(-20, -80, (at.y / SCREEN.height) ** 3);
    stage.at({ deg, scale: mix(0.88, 0.76, pressed) }, () => {
      stage.shadow(HAND, mix(9, 3, pressed));
      stage.fill(HAND, COLORS.text);
      stage.outline(HAND + CREASES, { color: COLORS.graphite, width: 2.5 });
    });
  });
}
