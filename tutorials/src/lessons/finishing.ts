import {
  boxCenter,
  boxRing,
  finishedSize,
  formatSize,
  growBox,
  offset,
  regionContains,
  type Point,
} from '@pressleaf/core';
import { closeRing } from '@pressleaf/pattern/layout';
import { FABRICS } from '../design';
import type { Lesson } from '../lesson';
import {
  block,
  borderPair,
  EDGE_INSET_IN,
  EDGE_THREAD,
  finishedQuilt,
  landPieces,
  quiltTop,
  trimmedQuilt,
} from '../props/quilt';
import { handStitch, scissors, sew } from '../props/tools';
import { BACKING, bird, CENTER, design, overWing, QUILT, wing } from '../sample';
import { COLORS } from '../stage/look';
import { during, eased, inTurn, partOf } from '../stage/motion';
import { disc, rounded } from '../stage/shapes';
import type { Stage } from '../stage/Stage';
import { bindingScenes, quiltBack } from './binding';

const VIEW = { ...CENTER, span: 15.4 };
const WIDE_VIEW = { ...CENTER, span: 19 };
const SLEEVE = { left: QUILT.left + 0.9, top: QUILT.top + 0.4, right: QUILT.right - 0.9, bottom: QUILT.top + 2.4 };
const PINS = [
  ...boxRing(growBox(QUILT, -0.8)),
  { x: 8.5, y: 1.2 },
  { x: 0.9, y: 4.8 },
  { x: 10.7, y: 5 },
  { x: 5, y: 10.7 },
];

function sides(stage: Stage, t: number): void {
  stage.look(VIEW);
  block(stage);
  borderPair(stage, 'sides', t);
}

function ends(stage: Stage, t: number): void {
  sides(stage, 1);
  borderPair(stage, 'ends', during(t, 0, 0.65));
  landPieces(stage, bird, during(t, 0.68, 1));
}

function underLayers(stage: Stage, t = 1): void {
  stage.cloth(BACKING, FABRICS.backing, 'wrong');
  stage.at({ x: 20 * (1 - t) }, () => stage.fill(rounded(growBox(BACKING, -0.35), 0.3), COLORS.text));
}

function layer(stage: Stage, t: number): void {
  stage.look(WIDE_VIEW);
  underLayers(stage, eased(t, 0.2, 0.4));
  stage.at({ x: 20 * (1 - eased(t, 0.5, 0.7)) }, () => quiltTop(stage));
  PINS.forEach((pin, index) =>
    stage.at({ ...pin, deg: -30, alpha: inTurn(during(t, 0.75, 1), index, PINS.length) }, () => {
      stage.outline('M-.5 0L.45 -.14V.14Z', { color: COLORS.graphite, width: 0.07 });
      stage.fill(disc({ x: 0.45, y: 0 }, 0.19), COLORS.outline);
    }),
  );
  stage.tag(t < 0.3 ? 'Backing, wrong side up' : t < 0.6 ? 'Batting' : 'Top, right side up', { ...CENTER, y: -3.2 });
}

const inset = offset(wing.piece.outline, -EDGE_INSET_IN).flat();
const isHidden = (point: Point): boolean => overWing.some(piece => regionContains(piece.outline, point));
const firstHidden = inset.findIndex(isHidden);
/** Just inside the part of the wing's edge that shows. */
const WING_STITCHES = [...inset.slice(firstHidden), ...inset.slice(0, firstHidden)].filter(point => !isHidden(point));

function stitchEdges(stage: Stage, t: number): void {
  stage.look({ ...boxCenter(wing.piece.box), span: 6.2 });
  underLayers(stage);
  quiltTop(stage, eased(t, 0.85, 1));
  sew(stage, WING_STITCHES, during(t, 0.03, 0.85), { ...EDGE_THREAD, color: COLORS.page, width: 0.026 });
}

function quiltAndTrim(stage: Stage, t: number): void {
  const edge = closeRing(boxRing(QUILT));
  const cut = during(t, 0.54, 0.9);
  stage.look({ x: 7.2, y: 2.8, span: 6.2 }, WIDE_VIEW, eased(t, 0.4, 0.54));
  stage.at({ alpha: 1 - eased(t, 0.9, 1) }, () => {
    underLayers(stage);
    quiltTop(stage, 1, during(t, 0, 0.4));
    if (cut > 0) stage.line(partOf(edge, cut), { color: COLORS.raised, width: 0.1 });
  });
  if (cut === 1) trimmedQuilt(stage);
  scissors(stage, edge, cut, 9, 1.6);
  stage.tag(formatSize(finishedSize(design)), { ...CENTER, y: -3 }, eased(t, 0.9, 1));
}

function rod(stage: Stage, shiftIn = 0): void {
  stage.at({ x: shiftIn, y: QUILT.top + 1.2 }, () => {
    stage.outline(`M${QUILT.left - 1} 0H${QUILT.right + 1}`, { color: COLORS.wood, width: 0.42 });
  });
}

function sleeve(stage: Stage, t: number): void {
  const [topLeft, topRight, bottomRight, bottomLeft] = boxRing(SLEEVE);
  const laid = eased(t, 0, 0.2);
  stage.look(VIEW);
  quiltBack(stage, 1);
  rod(stage, 18 * (1 - eased(t, 0.75, 1)));
  stage.at({ y: 3 * (1 - laid), alpha: laid }, () => {
    stage.shadow(SLEEVE, 0.1);
    stage.fill(SLEEVE, COLORS.web);
  });
  handStitch(stage, [topLeft, topRight], during(t, 0.22, 0.47));
  handStitch(stage, [bottomRight, bottomLeft], during(t, 0.5, 0.75));
}

function hang(stage: Stage, t: number): void {
  stage.look(VIEW);
  stage.fill(growBox(QUILT, 20), COLORS.raised);
  stage.at({ y: 1 - eased(t) }, () => {
    rod(stage);
    finishedQuilt(stage);
  });
}

export const finishing: Lesson = {
  id: 'borders-and-finishing',
  title: 'Borders and finishing',
  summary: 'Sew on the borders, then layer, quilt, bind and hang your quilt.',
  poster: stage => hang(stage, 1),
  scenes: [
    {
      draw: sides,
      actionSec: 6.5,
      caption: 'Sew on the side borders, right sides together, with ¼ inch seams. Press away from the center.',
    },
    { draw: ends, actionSec: 6.5, caption: 'Add the top and bottom strips. Then fuse the remaining pieces.' },
    { draw: layer, actionSec: 6.5, caption: 'Layer the backing, the batting and the top, centered. Baste.' },
    {
      draw: stitchEdges,
      actionSec: 5.5,
      caption: 'Stitch just inside the raw edge of each piece, to hold it for good.',
    },
    {
      draw: quiltAndTrim,
      actionSec: 6.8,
      caption: 'Quilt the open areas from the center out. Trim all three layers to the finished size.',
    },
    ...bindingScenes,
    {
      draw: sleeve,
      actionSec: 6,
      caption: 'Hem the sleeve and sew it into a tube. Hand stitch it below the binding, with slack for the rod.',
    },
    { draw: hang, actionSec: 1.2, caption: 'Sign and date your quilt, and hang it where you’ll see it.' },
  ],
};
