import { ORIGIN, pointAlong, type Point } from '@pressleaf/core';
import { boxAround, type Polyline } from '@pressleaf/pattern/layout';
import { COLORS } from '../stage/look';
import { during, eased, partOf, toolOn, underWay } from '../stage/motion';
import { disc, rounded } from '../stage/shapes';
import type { Pen, Stage } from '../stage/Stage';

const RIM: Pen = { color: COLORS.page, width: 0.035 };
export const THREAD: Pen = { color: COLORS.page, width: 0.05, dash: [0.13, 0.11] };

function part(stage: Stage, shape: string, color: string): void {
  stage.fill(shape, color);
  stage.outline(shape, RIM);
}

export function pencil(stage: Stage, { x, y }: Point): void {
  stage.at({ x, y, deg: 44 }, () => stage.fill('M0 0L.6 -.14H4V.14H.6Z', COLORS.shadow));
  stage.at({ x, y, deg: 34 }, () => {
    part(stage, 'M0 0L.65 -.17V.17Z', COLORS.wood);
    part(stage, 'M0 0L.2 -.05V.05Z', COLORS.graphite);
    part(stage, 'M.65 -.17H3.6V.17H.65Z', COLORS.accent);
    part(stage, 'M3.6 -.17H3.85V.17H3.6Z', COLORS.steel);
    part(stage, 'M3.85 -.17H4.1Q4.3 0 4.1 .17H3.85Z', COLORS.danger);
    stage.fill('M.65 .06H3.6V.17H.65Z', COLORS.shadow);
  });
}

/** Scissors snipping their way along a line. */
export function scissors(stage: Stage, line: Polyline, t: number, snips: number, scale = 1): void {
  if (!underWay(t)) return;
  const open = 11 + 7 * Math.sin(2 * Math.PI * snips * t);
  stage.at({ ...toolOn(line, t), scale, anchor: { x: 0.45, y: 0 } }, () => {
    for (const side of [-1, 1]) {
      stage.at({ deg: open * side }, () => {
        const grip = `M-.3 0L-.9 ${-0.1 * side}${rounded(boxAround({ x: -1.35, y: -0.26 * side }, 0.95, 0.56), 0.28)}`;
        part(stage, `M-.4 ${-0.08 * side}L1.9 0Q1 ${0.26 * side} -.4 ${0.14 * side}Z`, COLORS.steel);
        stage.outline(grip, { ...RIM, width: 0.23 });
        stage.outline(grip, { color: COLORS.accent, width: 0.16 });
      });
    }
    part(stage, disc(ORIGIN, 0.07), COLORS.outline);
  });
}

/** An iron that comes in from the right, is lifted from each spot to the next, and leaves. */
export function iron(stage: Stage, spots: readonly Point[], t: number): void {
  if (!underWay(t)) return;
  const away = { x: (spots[0]?.x ?? 0) + 19, y: 9 };
  const progress = t * (spots.length + 1);
  const move = eased(progress % 1, 0, 0.55);
  const at = pointAlong(spots[Math.floor(progress) - 1] ?? away, spots[Math.floor(progress)] ?? away, move);
  const lift = Math.sin(Math.PI * move);
  const steam = during(progress % 1, 0.55, 1);
  const sole = 'M0 -3.2C1.5 -2.1 2 0 1.9 2.4Q1.9 2.8 1.5 2.8H-1.5Q-1.9 2.8 -1.9 2.4C-2 0 -1.5 -2.1 0 -3.2Z';
  stage.at({ ...at, deg: -35, scale: 1 + 0.14 * lift }, () => {
    stage.at({ alpha: 0.6 * Math.sin(Math.PI * steam) }, () =>
      stage.outline(sole, { color: COLORS.paper, width: 0.3 + 0.9 * steam }),
    );
    stage.shadow(sole, 0.12 + 0.8 * lift);
    part(stage, sole, COLORS.steel);
    stage.at({ scale: 0.91 }, () => part(stage, sole, COLORS.text));
    stage.at({ scale: 0.66, y: 0.35 }, () => part(stage, sole, COLORS.outline));
    stage.outline('M0 2.7C0 5 2.5 5 2 8S3 14 3 24', { ...RIM, width: 0.16 });
    part(stage, rounded(boxAround({ x: 0, y: 1.1 }, 0.9, 3.5), 0.45), COLORS.page);
    part(stage, disc({ x: 0, y: -0.15 }, 0.28), COLORS.accent);
  });
}

/** A line of machine stitches, with the presser foot at its head. */
export function sew(stage: Stage, line: Polyline, t: number, thread = THREAD): void {
  if (t > 0) stage.line(partOf(line, t), thread);
  if (!underWay(t)) return;
  stage.at(toolOn(line, t), () => {
    const foot = 'M-.5 -.3H.5Q.8 -.2 .5 -.08H0V.08H.5Q.8 .2 .5 .3H-.5Z';
    stage.shadow(foot);
    part(stage, foot, COLORS.steel);
    part(stage, disc({ x: -0.33, y: 0 }, 0.2), COLORS.outline);
  });
}

/** With its zero at the origin, and its marked edge along the x axis. */
export function ruler(stage: Stage): void {
  const body = 'M-.2 0H6.2V.8H-.2Z';
  stage.shadow(body, 0.04);
  stage.fill(body, COLORS.accent);
  for (let eighth = 0; eighth <= 48; eighth++) {
    const length = eighth % 8 === 0 ? 0.3 : eighth % 2 === 0 ? 0.18 : 0.1;
    stage.outline(`M${eighth / 8} 0v${length}`, { ...RIM, width: 0.016 });
    if (eighth % 8 === 0) stage.write(String(eighth / 8), { x: eighth / 8, y: 0.5 }, 0.26, COLORS.page);
  }
}

/** Leaves room for callouts on the right. */
export const PRINTER_VIEW = { x: 3.2, y: 3.8, span: 16.5 };

/** Seen from above, with its slot at the origin. A Letter sheet comes out downward. */
export function printer(stage: Stage, t: number, sheet: () => void): void {
  stage.within('M-6 0H6V14H-6Z', () => stage.at({ x: -4.25, y: 11.2 * t - 11 }, sheet));
  const body = rounded({ left: -5.5, top: -3.6, right: 5.5, bottom: 0 }, 0.7);
  stage.shadow(body, 0.2);
  stage.fill(body, COLORS.steel);
  stage.fill(rounded({ left: -4.6, top: -3, right: 3, bottom: -1.1 }, 0.3), COLORS.text);
  stage.fill('M-4.6 -.45H4.6V0H-4.6Z', COLORS.page);
  part(stage, disc({ x: 4.2, y: -2.05 }, 0.42), underWay(t) ? COLORS.success : COLORS.outline);
}

/** Small hand stitches, with a threaded needle at their head. */
export function handStitch(stage: Stage, line: Polyline, t: number): void {
  if (t > 0) stage.line(partOf(line, t), { ...THREAD, dash: [0.05, 0.25] });
  if (!underWay(t)) return;
  stage.at({ ...toolOn(line, t), deg: -50 + 12 * Math.sin(40 * t) }, () => {
    stage.outline('M1.6 0C2.6 .6 1 1.4 0 0', { ...RIM, width: 0.04 });
    part(stage, 'M0 0L1.6 -.08Q1.9 0 1.6 .08Z', COLORS.paper);
  });
}
