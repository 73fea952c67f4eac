import { boxRing, framePath, growBox, midpoint, pointAlong } from '@pressleaf/core';
import { FABRICS } from '../design';
import type { Lesson } from '../lesson';
import { spotlight } from '../props/callouts';
import { fusingGuide } from '../props/pages';
import { block, border, borderPair, landPieces, pieces, quiltTop } from '../props/quilt';
import { iron } from '../props/tools';
import { nearWing, tracedWeb, WING, WING_CENTER, WING_VIEW } from '../props/wing';
import { BACKGROUND, bird, BLOCK, CENTER, hills, wing } from '../sample';
import { COLORS } from '../stage/look';
import { during, eased } from '../stage/motion';
import { rounded } from '../stage/shapes';
import type { Stage } from '../stage/Stage';

const VIEW = { ...CENTER, span: 14.6 };
const COUNTER = { x: CENTER.x, y: 11.3 };
const CREASE = { color: COLORS.shadow, width: 0.05 };
const CENTER_MARKS = boxRing(BLOCK).map((corner, index, ring) => midpoint(corner, ring.at(index - 1) ?? corner));

function creased(stage: Stage): void {
  const { left, top, right, bottom } = BACKGROUND;
  stage.cloth(BACKGROUND, FABRICS.background);
  stage.outline(`M${left} ${CENTER.y}H${right}M${CENTER.x} ${top}V${bottom}`, CREASE);
}

function crease(stage: Stage, t: number): void {
  const face = (): void => (t < 0.5 ? stage.cloth(BACKGROUND, FABRICS.background) : creased(stage));
  const halved = (): void => stage.fold({ ...CENTER, deg: 0 }, eased(t, 0.05, 0.25) - eased(t, 0.8, 1), face);
  stage.look(VIEW);
  stage.fold({ ...CENTER, deg: 90 }, eased(t, 0.27, 0.47) - eased(t, 0.58, 0.78), halved);
}

function onGuide(stage: Stage, showThrough: number): void {
  stage.look(VIEW);
  fusingGuide(stage);
  creased(stage);
  stage.at({ alpha: showThrough }, () =>
    stage.within(BACKGROUND, () => {
      stage.context.globalCompositeOperation = 'multiply';
      fusingGuide(stage);
    }),
  );
}

function matchMarks(stage: Stage, t: number): void {
  const away = 1 - eased(t, 0.3, 0.9);
  stage.look(VIEW);
  fusingGuide(stage);
  stage.at({ x: 15 * away, deg: 8 * away }, () => creased(stage));
  for (const mark of [CENTER, ...CENTER_MARKS]) spotlight(stage, mark, 0.6, eased(t, 0, 0.2));
}

function peel(stage: Stage, t: number): void {
  const turn = eased(t, 0.75, 0.95);
  const edge = pointAlong(nearWing(2.4, 1.8), nearWing(-2.2, -1), eased(t, 0.05, 0.7));
  stage.look(WING_VIEW);
  stage.at({ ...WING_CENTER, turn, anchor: WING_CENTER }, () =>
    stage.cloth(WING, wing.line.fabricId, turn > 0.5 ? 'right' : 'wrong'),
  );
  stage.at({ alpha: 1 - eased(t, 0.62, 0.72) }, () =>
    stage.fold(
      { ...edge, deg: 15 },
      0.8,
      () => tracedWeb(stage, WING),
      () => {
        stage.shadow(WING, 0.12);
        stage.fill(WING, COLORS.paper);
      },
    ),
  );
  stage.tag('Glue side down', nearWing(0, 3.15), eased(t, 0.9, 1));
}

function placeHills(stage: Stage, t: number): void {
  onGuide(stage, 0.7);
  // The first few land slowly enough to follow.
  stage.tag(`Piece ${landPieces(stage, hills, t ** 1.6)}`, COUNTER);
}

function fuseHills(stage: Stage, t: number): void {
  stage.look(VIEW);
  block(stage);
  iron(
    stage,
    [1.6, 5, 8.4].map(x => ({ x, y: 8 })),
    t,
  );
}

function addBorder(stage: Stage, t: number): void {
  stage.look(VIEW);
  block(stage);
  borderPair(stage, 'sides', during(t, 0, 0.5));
  borderPair(stage, 'ends', during(t, 0.5, 1));
}

function buildBird(stage: Stage, t: number): void {
  stage.look(VIEW);
  fusingGuide(stage);
  stage.at({ x: 15 * (1 - eased(t, 0, 0.1)) - 0.6, y: -0.8, alpha: 0.5 }, () =>
    stage.fill(rounded(growBox(BLOCK, 0.6), 0.3), COLORS.wood),
  );
  const latest = landPieces(stage, bird, during(t, 0.15, 0.75));
  stage.tag(t < 0.16 ? 'Pressing sheet' : `Piece ${latest}`, COUNTER);
  iron(stage, [{ x: 4.4, y: 4.4 }], during(t, 0.75, 1));
}

function moveBird(stage: Stage, t: number): void {
  const away = 1 - eased(t, 0.25, 1);
  onGuide(stage, 0.7);
  pieces(stage, hills);
  border(stage);
  stage.at({ alpha: Math.sin(Math.PI * during(t, 0, 0.5)) }, () =>
    stage.outline(framePath(BLOCK), { color: COLORS.page, width: 0.12 }),
  );
  stage.at({ x: -13 * away, y: 2 * away, deg: -10 * away }, () => pieces(stage, bird));
}

function fuseBird(stage: Stage, t: number): void {
  stage.look(VIEW);
  quiltTop(stage);
  iron(
    stage,
    [
      { x: 2.2, y: 2 },
      { x: 6.5, y: 3.2 },
      { x: 2.4, y: 6.6 },
    ],
    during(t, 0.2, 1),
  );
}

export const fusing: Lesson = {
  id: 'fusing',
  title: 'Fusing the picture',
  summary: 'Peel the pieces, lay them over the guide in number order, and iron them down.',
  poster: stage => {
    stage.look({ x: 6.8, y: 4.2, span: 11.4 });
    quiltTop(stage);
    iron(stage, [{ x: 12, y: 4.6 }], 0.49);
  },
  scenes: [
    { draw: crease, actionSec: 4.8, caption: 'Fold the background in half both ways, and crease it lightly.' },
    {
      draw: matchMarks,
      actionSec: 4.5,
      caption: 'Lay it right side up on the fusing guide, with the creases on the gold center lines.',
    },
    {
      draw: (stage, t) => onGuide(stage, 0.7 * eased(t)),
      actionSec: 2.5,
      caption: 'If the lines don’t show through, use a light box. Move off it before you iron.',
    },
    { draw: peel, actionSec: 4.8, caption: 'Peel each piece as you need it, and lay it glue side down.' },
    {
      draw: placeHills,
      actionSec: 7.5,
      caption: 'Start with any pieces that go under the borders. Every number lies on top of the ones before it.',
    },
    { draw: fuseHills, actionSec: 5.5, caption: 'Fuse, lifting the iron rather than sliding it.' },
    { draw: addBorder, actionSec: 4.8, caption: 'Now sew on any borders. The next video shows how.' },
    {
      draw: buildBird,
      actionSec: 10.5,
      caption:
        'Build a motif of many parts on a pressing sheet. Its placement sheet shows the order, and where to build it.',
    },
    {
      draw: moveBird,
      actionSec: 5,
      caption: 'Lay the top back on the guide, matching the border seams. When the motif is cool, move it as one.',
    },
    {
      draw: fuseBird,
      actionSec: 6.5,
      caption: 'Check against the cover picture, then fuse. Pieces that cross a seam lie over the border.',
    },
  ],
};
