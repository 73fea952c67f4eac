import { boxWidth, formatSize, type Point } from '@pressleaf/core';
import { boxAround, cutFileName, MAT, pointAlong } from '@pressleaf/pattern/layout';
import { FABRICS } from '../design';
import type { Lesson } from '../lesson';
import { disc, iron, scissors, spotlight } from '../props/tools';
import {
  cutWing,
  edgeOf,
  nearWing,
  PENCIL_LINE,
  ROUGH_CUT,
  tracedWeb,
  WEB,
  WING,
  WING_CENTER,
  WING_LABEL,
  WING_VIEW,
} from '../props/wing';
import { BACKGROUND, BACKING, TOP, wing } from '../sample';
import { COLORS } from '../stage/look';
import { during, eased, inTurn, partOf, toolOn } from '../stage/motion';
import { ORIGIN, rounded, type Pen, type Stage } from '../stage/Stage';

const CLOTH = boxAround(WING_CENTER, 6.4, 6.6);
const WIDE_VIEW = { ...WING_CENTER, span: 9.6 };
const CUT: Pen = { color: COLORS.raised, width: 0.06 };
const { fabricId } = wing.line;

function chartFirst(stage: Stage, t: number): void {
  stage.look({ x: 18.5, y: 13.4, span: 37 });
  const strip = (left: number, top: number, length: number): void =>
    stage.cloth({ left, top, right: left + length, bottom: top + 2 }, FABRICS.border);
  const cuts: [string, Point, () => void][] = [
    ['Background', { x: 8, y: -2.4 }, () => stage.at({ x: 3 }, () => stage.cloth(BACKGROUND, FABRICS.background))],
    [
      'Border',
      { x: 8, y: 12.6 },
      () =>
        [BACKGROUND, BACKGROUND, TOP, TOP]
          .map(boxWidth)
          .forEach((length, row) => strip(8 - length / 2, 14.6 + 2.4 * row, length)),
    ],
    [
      'Backing',
      { x: 27.5, y: -2.4 },
      () => stage.at({ x: 22.5, y: 3.25 }, () => stage.cloth(BACKING, FABRICS.backing)),
    ],
    [
      'Binding',
      { x: 27.5, y: 23 },
      () => [26.3, 29.2].forEach(y => stage.cloth(boxAround({ x: 18.5, y }, 40, 2.5), FABRICS.border)),
    ],
  ];
  cuts.forEach(([name, tagAt, draw], index) => {
    const landed = inTurn(t, index, cuts.length);
    stage.at({ y: 3 * (1 - landed), alpha: landed }, () => {
      draw();
      stage.tag(name, tagAt);
    });
  });
}

function roughCut(stage: Stage, t: number): void {
  const cut = during(t, 0.05, 0.85);
  stage.look(WING_VIEW);
  stage.at({ alpha: 1 - eased(t, 0.85, 1) }, () => {
    tracedWeb(stage, WEB);
    stage.line(partOf(edgeOf(ROUGH_CUT), cut), { ...CUT, width: 0.1 });
  });
  stage.within(ROUGH_CUT, () => tracedWeb(stage, WEB));
  scissors(stage, edgeOf(ROUGH_CUT), cut, 10);
}

function layOnCloth(stage: Stage, t: number): void {
  const away = 1 - eased(t, 0.5, 0.9);
  const turn = eased(t, 0.05, 0.4);
  stage.look(WIDE_VIEW);
  stage.at({ ...WING_CENTER, turn: 1 - turn, anchor: WING_CENTER }, () =>
    stage.cloth(CLOTH, fabricId, turn > 0.5 ? 'wrong' : 'right'),
  );
  stage.at({ x: 8 * away, y: -away }, () => tracedWeb(stage, ROUGH_CUT));
  stage.tag(`Fabric ${wing.line.code}, wrong side up`, nearWing(0, -4), eased(t, 0.3, 0.45));
}

function fuse(stage: Stage, t: number): void {
  layOnCloth(stage, 1);
  iron(stage, [nearWing(0.6, -0.8), nearWing(-0.2, 1.4)], t);
}

function cutOnLine(stage: Stage, t: number): void {
  const cut = during(t, 0.12, 0.9);
  stage.look(WIDE_VIEW, WING_VIEW, eased(t, 0, 0.12));
  stage.at({ alpha: 1 - eased(t, 0.9, 1) }, () => {
    stage.cloth(CLOTH, fabricId, 'wrong');
    tracedWeb(stage, ROUGH_CUT);
    stage.line(partOf(edgeOf(WING), cut), { ...CUT, width: 0.15 });
  });
  cutWing(stage, WING_CENTER);
  scissors(stage, edgeOf(WING), cut, 16, 0.85);
}

function keepPaper(stage: Stage, t: number): void {
  const apart = 2 * eased(t, 0, 0.5);
  stage.look(WING_VIEW);
  cutWing(stage, { ...nearWing(apart, 0), turn: eased(t, 0.1, 0.6) });
  cutWing(stage, nearWing(-apart, 0));
  spotlight(stage, { ...WING_LABEL, x: WING_LABEL.x - apart }, 0.65, eased(t, 0.8, 1));
  stage.tag('Back', nearWing(-2, 3.15), eased(t, 0.5, 0.7));
  stage.tag('Front', nearWing(2, 3.15), eased(t, 0.5, 0.7));
}

function cutFile(stage: Stage, t: number): void {
  stage.look({ ...ORIGIN, span: 9.6 });
  stage.fill(rounded(boxAround(ORIGIN, 10, 8.4), 0.35), COLORS.page);
  stage.write(cutFileName(wing.line), { x: 0, y: -3.55 }, 0.48, COLORS.text);
  stage.fill(rounded({ left: -4.7, top: -2.9, right: 0.5, bottom: 3.9 }, 0.2), COLORS.paper);
  stage.at({ x: -2.1, y: 0.5, anchor: WING_CENTER }, () => {
    stage.line(partOf(edgeOf(WING), eased(t, 0, 0.35)), PENCIL_LINE);
    stage.at({ alpha: eased(t, 0.3, 0.45) }, () => stage.fill(WING, wing.line.fabric.color));
  });
  stage.tag('✓ Mirror off', { x: 2.75, y: -0.7 }, eased(t, 0.5, 0.6), COLORS.success);
  stage.tag('✓ Move', { x: 2.75, y: 0.5 }, eased(t, 0.75, 0.85), COLORS.success);
  stage.tag('✗ Resize', { x: 2.75, y: 1.7 }, eased(t, 0.9, 1), COLORS.danger);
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
    stage.cloth(CLOTH, fabricId, 'wrong');
    stage.fill(boxAround(WING_CENTER, 5.6, 6), COLORS.web);
    if (cut > 0) stage.line(partOf(edgeOf(WING), cut), CUT);
    stage.tag('Web side up', nearWing(0, 4.3));
    if (lifted === 0) return;
    stage.fill(WING, COLORS.outline);
    stage.at({ ...pointAlong(WING_CENTER, nearWing(4.7, 0.4), lifted), turn: lifted, anchor: WING_CENTER }, () =>
      lifted > 0.5 ? stage.cloth(WING, fabricId) : stage.fill(WING, COLORS.webOverPaper),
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

export const cutting: Lesson = {
  id: 'cutting',
  title: 'Cutting by hand or machine',
  summary: 'Fuse the templates to your fabrics and cut them out with scissors, or use the SVG cut files.',
  poster: stage => {
    cutOnLine(stage, 0.42);
    cutWing(stage, { ...nearWing(-4.9, 0), turn: 1, deg: 8 });
  },
  scenes: [
    {
      draw: chartFirst,
      actionSec: 4,
      caption: 'Start with the cutting chart. Cut these before any appliqué from the same fabric.',
    },
    { draw: roughCut, actionSec: 5.5, caption: 'Cut the templates apart, up to ¼ inch outside their lines.' },
    {
      draw: layOnCloth,
      actionSec: 4.5,
      caption: 'Lay out all of one fabric’s templates on its wrong side, glue side down, before you iron.',
    },
    { draw: fuse, actionSec: 5.5, caption: 'Fuse with the heat and time that the maker of your web gives.' },
    { draw: cutOnLine, actionSec: 8.5, caption: 'Let them cool, then cut on the lines with small, sharp scissors.' },
    {
      draw: keepPaper,
      actionSec: 3.5,
      caption: 'Leave the paper on until you need each piece, so that it keeps its number.',
    },
    {
      draw: cutFile,
      actionSec: 6.5,
      caption: 'Or cut by machine. Each fabric has its own SVG file, already mirrored and at full size.',
    },
    { draw: machine, actionSec: 8.5, caption: 'Fuse web to the wrong side of the fabric, and cut with that side up.' },
    { draw: tooLarge, actionSec: 1, caption: 'Your pattern lists anything too large for the mat. Cut those by hand.' },
  ],
};
