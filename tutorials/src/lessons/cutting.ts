import { boxWidth, type Point } from '@pressleaf/core';
import { boxAround } from '@pressleaf/pattern/layout';
import { FABRICS } from '../design';
import type { Lesson } from '../lesson';
import { spotlight } from '../props/callouts';
import { iron, scissors } from '../props/tools';
import {
  CUT_LINE,
  cutWing,
  edgeOf,
  nearWing,
  ROUGH_CUT,
  tracedWeb,
  WEB,
  WING,
  WING_CENTER,
  WING_CLOTH,
  WING_LABEL,
  WING_TURN_DEG,
  WING_VIEW,
} from '../props/wing';
import { BACKGROUND, BACKING, TOP, wing } from '../sample';
import { during, eased, inTurn, partOf } from '../stage/motion';
import type { Stage } from '../stage/Stage';
import { machineCuttingScenes } from './machineCutting';

const WIDE_VIEW = { ...WING_CENTER, span: 9.6 };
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
    stage.line(partOf(edgeOf(ROUGH_CUT), cut), { ...CUT_LINE, width: 0.1 });
  });
  if (cut === 1) stage.within(ROUGH_CUT, () => tracedWeb(stage, WEB));
  scissors(stage, edgeOf(ROUGH_CUT), cut, 10);
}

function layOnCloth(stage: Stage, t: number): void {
  const away = 1 - eased(t, 0.5, 0.9);
  const turn = eased(t, 0.05, 0.4);
  stage.look(WIDE_VIEW);
  stage.at({ ...WING_CENTER, turn: 1 - turn, anchor: WING_CENTER }, () =>
    stage.cloth(WING_CLOTH, fabricId, turn > 0.5 ? 'wrong' : 'right'),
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
    stage.cloth(WING_CLOTH, fabricId, 'wrong');
    tracedWeb(stage, ROUGH_CUT);
    stage.line(partOf(edgeOf(WING), cut), { ...CUT_LINE, width: 0.15 });
  });
  cutWing(stage, WING_CENTER);
  scissors(stage, edgeOf(WING), cut, 16, 0.85);
}

function keepPaper(stage: Stage, t: number): void {
  const apart = 2.4 * eased(t, 0, 0.5);
  stage.look(WING_VIEW, WIDE_VIEW, eased(t, 0, 0.5));
  cutWing(stage, { ...nearWing(apart, 0), turn: eased(t, 0.1, 0.6) });
  cutWing(stage, nearWing(-apart, 0));
  spotlight(stage, { ...WING_LABEL, x: WING_LABEL.x - apart }, 0.65, eased(t, 0.8, 1));
  stage.tag('Back', nearWing(-apart, 2.7), eased(t, 0.5, 0.7));
  stage.tag('Front', nearWing(apart, 2.7), eased(t, 0.5, 0.7));
}

export const cutting: Lesson = {
  id: 'cutting',
  title: 'Cutting by hand or machine',
  summary: 'Fuse the templates to your fabrics and cut them out with scissors, or use the SVG cut files.',
  poster: stage => {
    cutOnLine(stage, 0.42);
    cutWing(stage, { ...nearWing(-4.8, 0), turn: 1, deg: WING_TURN_DEG, scale: 0.72 });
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
    ...machineCuttingScenes,
  ],
};
