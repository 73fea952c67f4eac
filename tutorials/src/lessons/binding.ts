import { growBox, ORIGIN, SEAM_ALLOWANCE_IN } from '@pressleaf/core';
import { FABRICS } from '../design';
import type { Scene } from '../lesson';
import { binding, bindingCloth, trimmedQuilt } from '../props/quilt';
import { handStitch, sew, THREAD } from '../props/tools';
import { QUILT } from '../sample';
import { COLORS } from '../stage/look';
import { during, eased } from '../stage/motion';
import type { Stage } from '../stage/Stage';

/** Half the width of a 2½ in strip. */
const HALF = 1.25;
const PALE_THREAD = { ...THREAD, color: COLORS.text };
const SEAM = growBox(QUILT, -SEAM_ALLOWANCE_IN);

function joinStrips(stage: Stage, t: number): void {
  const level = { left: -12, top: -HALF, right: HALF, bottom: HALF };
  const upright = { left: -HALF, top: -HALF, right: HALF, bottom: 12 };
  const crossed = (): void => {
    stage.cloth(level, FABRICS.border);
    stage.cloth(upright, FABRICS.border, 'wrong');
  };
  const trimmed = (draw: () => void): void => stage.within('M-19.65 -20L20.35 20H-20Z', draw);
  const joined = (): void => {
    trimmed(() => stage.cloth(level, FABRICS.border));
    stage.fold(
      { ...ORIGIN, deg: 135 },
      eased(t, 0.5, 0.68),
      () => {
        trimmed(() => stage.cloth(upright, FABRICS.border, 'wrong'));
        if (t < 0.62)
          sew(
            stage,
            [-HALF, HALF].map(at => ({ x: at, y: at })),
            during(t, 0.1, 0.35),
          );
      },
      () => stage.cloth(upright, FABRICS.border),
    );
  };
  stage.look({ x: 0, y: 0.8, span: 8 });
  stage.at({ alpha: 1 - eased(t, 0.38, 0.48) }, crossed);
  // The lower half folds away behind, which leaves the right side out.
  const lower = HALF * Math.cos((Math.PI / 2) * eased(t, 0.8, 0.97));
  stage.within({ ...level, right: 12, top: -12, bottom: t < 0.8 ? 12 : lower }, joined);
  stage.tag(t < 0.38 ? 'Right sides together' : t < 0.76 ? 'Trim and open' : 'Wrong sides together', { x: 0, y: -2.3 });
}

function miter(stage: Stage, t: number): void {
  const { right, top } = QUILT;
  const strip = (): void => bindingCloth(stage, { left: 2, top, right: right + 8, bottom: top + HALF });
  const sewn = (): void => {
    strip();
    sew(
      stage,
      [6, SEAM.right].map(x => ({ x, y: SEAM.top })),
      during(t, 0, 0.35),
      PALE_THREAD,
    );
  };
  const creased = (): void => {
    strip();
    stage.outline(`M${right} ${top}l${-HALF} ${HALF}`, { color: COLORS.page, width: 0.05 });
  };
  stage.look({ x: right - 1.2, y: top + 1.2, span: 7 });
  trimmedQuilt(stage);
  stage.fold(
    { x: right, y: top, deg: -90 },
    eased(t, 0.6, 0.75),
    () => stage.fold({ x: right, y: top, deg: 45 }, eased(t, 0.42, 0.55), sewn, creased),
    () => bindingCloth(stage, { left: right - HALF, top: top - 8, right, bottom: top }),
  );
  sew(
    stage,
    [top, top + 6].map(y => ({ x: SEAM.right, y })),
    during(t, 0.78, 1),
    PALE_THREAD,
  );
  stage.tag('Stop ¼ inch from the corner', { x: right - 1, y: top - 0.9 }, eased(t, 0.2, 0.25) - eased(t, 0.38, 0.42));
}

export function quiltBack(stage: Stage, t: number): void {
  const turned = eased(t, 0.05, 0.3);
  bindingCloth(stage, growBox(QUILT, 0.6 * (1 - turned)));
  stage.cloth(growBox(QUILT, -SEAM_ALLOWANCE_IN * turned), FABRICS.backing);
  stage.at({ alpha: eased(t, 0.25, 0.35) }, () => binding(stage));
}

function turnAndStitch(stage: Stage, t: number): void {
  const corner = { x: SEAM.right, y: SEAM.top };
  stage.look({ x: corner.x - 1.6, y: corner.y + 1.2, span: 5 });
  quiltBack(stage, t);
  handStitch(stage, [{ ...corner, x: corner.x - 4.6 }, corner, { ...corner, y: corner.y + 4 }], during(t, 0.35, 1));
}

export const bindingScenes: Scene[] = [
  {
    draw: joinStrips,
    actionSec: 6.8,
    caption: 'Join the binding strips with diagonal seams. Press in half lengthwise.',
  },
  {
    draw: (stage, t) => miter(stage, 0.36 * t),
    actionSec: 3.5,
    caption: 'Sew it to the front, with raw edges even and a ¼ inch seam.',
  },
  {
    draw: (stage, t) => miter(stage, 0.36 + 0.64 * t),
    actionSec: 6,
    caption: 'Miter each corner: fold up, fold down, and sew on. Join the ends where they meet.',
  },
  { draw: turnAndStitch, actionSec: 5.5, caption: 'Turn the fold to the back, and stitch it down by hand.' },
];
