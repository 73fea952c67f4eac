import { formatSize, ORIGIN, pointAlong } from '@pressleaf/core';
import { boxAround, cutFileName, MAT } from '@pressleaf/pattern/layout';
import type { Scene } from '../lesson';
import { doThis, notThis } from '../props/callouts';
import { CUT_LINE, edgeOf, nearWing, PENCIL_LINE, WING, WING_CENTER, WING_CLOTH, WING_TURN_DEG } from '../props/wing';
import { wing } from '../sample';
import { COLORS } from '../stage/look';
import { during, eased, partOf, toolOn } from '../stage/motion';
import { disc, rounded } from '../stage/shapes';
import type { Stage } from '../stage/Stage';

function cutFile(stage: Stage, t: number): void {
  stage.look({ ...ORIGIN, span: 9.6 });
  stage.fill(rounded(boxAround(ORIGIN, 10, 8.4), 0.35), COLORS.page);
  stage.write(cutFileName(wing.line), { x: 0, y: -3.55 }, 0.48, COLORS.text);
  stage.fill(rounded({ left: -4.7, top: -2.9, right: 0.5, bottom: 3.9 }, 0.2), COLORS.paper);
  stage.at({ x: -2.1, y: 0.5, deg: -WING_TURN_DEG, anchor: WING_CENTER }, () => {
    stage.line(partOf(edgeOf(WING), eased(t, 0, 0.35)), PENCIL_LINE);
    stage.at({ alpha: eased(t, 0.3, 0.45) }, () => stage.fill(WING, wing.line.look.color));
  });
  doThis(stage, 'Mirror off', { x: 2.75, y: -0.7 }, eased(t, 0.5, 0.6));
  doThis(stage, 'Move', { x: 2.75, y: 0.5 }, eased(t, 0.75, 0.85));
  notThis(stage, 'Resize', { x: 2.75, y: 1.7 }, eased(t, 0.9, 1));
}

/** The blade runs from side to side while the rollers feed the mat in and out. */
function machine(stage: Stage, t: number): void {
  const cut = during(t, 0.3, 0.8);
  const blade = toolOn(edgeOf(WING), cut);
  const rail = nearWing(0, -2.6);
  const fed = eased(t, 0.2, 0.3) - eased(t, 0.8, 0.88);
  const lifted = eased(t, 0.88, 1);
  stage.look({ ...WING_CENTER, span: 14.4 });
  stage.at({ y: 1.6 + fed * (rail.y + 0.9 - blade.y - 1.6) }, () => {
    stage.fill(rounded(boxAround(nearWing(0, 2.2), 12.8, 12.8), 0.5), COLORS.outline);
    stage.cloth(WING_CLOTH, wing.line.fabricId, 'wrong');
    stage.fill(boxAround(WING_CENTER, 5.6, 6), COLORS.web);
    if (cut > 0) stage.line(partOf(edgeOf(WING), cut), CUT_LINE);
    stage.tag('Web side up', nearWing(0, 4.3));
    if (lifted === 0) return;
    stage.fill(WING, COLORS.outline);
    stage.at({ ...pointAlong(WING_CENTER, nearWing(5.5, 0.8), lifted), turn: lifted, anchor: WING_CENTER }, () =>
      lifted > 0.5 ? stage.cloth(WING, wing.line.fabricId) : stage.fill(WING, COLORS.webOverPaper),
    );
  });
  const bar = boxAround({ ...rail, y: rail.y - 0.5 }, 14, 0.45);
  const ends = [-7.2, 7.2].map(x => rounded(boxAround({ x: rail.x + x, y: rail.y - 0.5 }, 1.5, 4), 0.6));
  for (const part of [bar, ...ends]) {
    stage.shadow(part, 0.2);
    stage.fill(part, COLORS.steel);
  }
  stage.at({ x: blade.x, y: rail.y }, () => {
    stage.fill('M-.2 .3H.2L0 .9Z', COLORS.page);
    stage.fill(rounded(boxAround({ x: 0, y: -0.4 }, 1.5, 1.6), 0.3), COLORS.accent);
    stage.fill(disc({ x: 0, y: -0.4 }, 0.35), COLORS.page);
  });
}

function tooLarge(stage: Stage, t: number): void {
  machine(stage, 1);
  stage.tag(`Cuts up to ${formatSize(MAT)}`, nearWing(0, -5.6), eased(t));
}

export const machineCuttingScenes: Scene[] = [
  {
    draw: cutFile,
    actionSec: 6.5,
    caption: 'Or cut by machine. Each fabric has its own SVG file, already mirrored and at full size.',
  },
  { draw: machine, actionSec: 8.5, caption: 'Fuse web to the wrong side of the fabric, and cut with that side up.' },
  { draw: tooLarge, actionSec: 1, caption: 'Your pattern lists anything too large for the mat. Cut those by hand.' },
];
