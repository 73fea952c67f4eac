import { boxHeight, growBox, pointAlong, regionBounds, transformRegion, type Box, type Point } from '@pressleaf/core';
import { drawingOf, withinJoins, OVERLAP_IN } from '@pressleaf/pattern/layout';
import type { Lesson } from '../lesson';
import { doThis, notThis, spotlight } from '../props/callouts';
import { FRAME, joinedPage, LARGE_TEMPLATE, page, PAGE, PAGE_CENTER, WING_PAGE } from '../props/pages';
import { block, border, finishedQuilt, pieces } from '../props/quilt';
import { pencil, printer, PRINTER_VIEW, scissors } from '../props/tools';
import {
  cutWing,
  edgeOf,
  nearWing,
  PENCIL_LINE,
  pencilLabel,
  WEB,
  WING,
  WING_CENTER,
  WING_LABEL,
  WING_ON_QUILT,
  WING_TURN_DEG,
  WING_VIEW,
} from '../props/wing';
import { bird, CENTER, overWing, wing } from '../sample';
import { COLORS } from '../stage/look';
import { during, eased, mix, partOf, toolOn } from '../stage/motion';
import type { Stage } from '../stage/Stage';

const wingPage = (stage: Stage): void =>
  stage.at({ ...WING_LABEL, anchor: WING_PAGE.label }, () => page(stage, WING_PAGE.index));

function twoSides(stage: Stage, t: number): void {
  const sheet = { left: -4, top: -3, right: 4, bottom: 3 };
  const curl = 1.9 * eased(t, 0.25, 0.8);
  stage.look({ x: 0, y: 0, span: 8 });
  stage.fold(
    { x: sheet.right - curl, y: sheet.bottom - curl, deg: 45 },
    0.88,
    () => stage.fill(sheet, COLORS.web),
    () => {
      stage.shadow(sheet, 0.1);
      stage.fill(sheet, COLORS.glue);
      for (let row = 1; row < 40; row++) {
        stage.outline(`M${-3.9 + (row % 2) / 10} ${sheet.top + 0.15 * row}H3.9`, {
          color: COLORS.paper,
          width: 0.05,
          dash: [0.01, 0.19],
        });
      }
    },
  );
  stage.tag('Paper side: smooth', { x: -1.4, y: -1.9 }, eased(t, 0, 0.15));
  stage.tag('Glue side: rough', { x: 2.3, y: 2.1 }, eased(t, 0.8, 1));
}

function readLabel(stage: Stage, t: number): void {
  const { index, label } = WING_PAGE;
  const x = label.x + 3;
  stage.look({ ...PAGE_CENTER, span: 12 }, { x: label.x + 1.2, y: label.y + 0.6, span: 6.8 }, eased(t, 0.1, 0.4));
  page(stage, index);
  spotlight(stage, label, 0.42, eased(t, 0.4, 0.5));
  stage.tag(`${wing.piece.number}: fusing order`, { x, y: label.y - 0.4 }, eased(t, 0.5, 0.6));
  stage.at({ alpha: eased(t, 0.8, 0.95) }, () => {
    stage.cloth({ left: x - 0.6, top: label.y + 0.9, right: x + 0.6, bottom: label.y + 2.1 }, wing.line.fabricId);
    stage.tag(`${wing.line.code}: ${wing.line.look.name}`, { x, y: label.y + 0.4 });
  });
}

function layWeb(stage: Stage, t: number): void {
  stage.look(WING_VIEW);
  wingPage(stage);
  stage.at({ x: 7 * (1 - eased(t, 0, 0.8)) }, () => {
    stage.at({ alpha: 0.68 }, () => stage.fill(WEB, COLORS.web));
    stage.outline(WEB, { color: COLORS.glue, width: 0.03 });
  });
}

function trace(stage: Stage, t: number): void {
  const edge = edgeOf(WING);
  const [drawn, written] = [during(t, 0.03, 0.75), during(t, 0.82, 0.93)];
  const nib = { x: WING_LABEL.x - 0.5 + written, y: WING_LABEL.y + 0.13 * Math.sin(written * 8 * Math.PI) };
  layWeb(stage, 1);
  stage.line(partOf(edge, drawn), PENCIL_LINE);
  stage.within({ ...WEB, right: nib.x }, () => {
    stage.fill(`M${WING_LABEL.x - 0.25} ${WING_LABEL.y - 0.12}h.5v.24h-.5Z`, COLORS.webOverPaper);
    pencilLabel(stage);
  });
  pencil(
    stage,
    pointAlong(pointAlong(toolOn(edge, drawn), nib, eased(t, 0.75, 0.82)), nearWing(2.4, 1.5), eased(t, 0.93, 1)),
  );
}

function dashedEdges(stage: Stage, t: number): void {
  stage.look(WING_VIEW, { ...WING_CENTER, span: 6 }, eased(t, 0, 0.25));
  wingPage(stage);
  const covered = drawingOf(wing.template).strokes.filter(stroke => stroke.kind === 'under');
  stage.at({ alpha: 0.8 * eased(t, 0.45, 0.7) }, () => {
    for (const { outline, placed } of overWing.slice(0, 1))
      stage.cloth(transformRegion(outline, wing.template.matrix), placed.placement.fabricId, 'wrong');
  });
  stage.at({ alpha: eased(t, 0.2, 0.35) }, () => {
    for (const { points } of covered) stage.line(points, { color: COLORS.highlight, width: 0.05, dash: [0.1, 0.11] });
    stage.tag('Dashed: tucks under', nearWing(1.7, -1.7));
  });
}

function whyReversed(stage: Stage, t: number): void {
  const landed = eased(t, 0.6, 0.85);
  stage.look({ x: 2.6, y: 5, span: 17 });
  block(stage);
  border(stage);
  pieces(
    stage,
    bird.filter(piece => piece.number < wing.piece.number),
  );
  cutWing(stage, {
    ...pointAlong({ x: -4.2, y: 4 }, WING_ON_QUILT, landed),
    deg: WING_TURN_DEG * landed,
    turn: eased(t, 0.3, 0.55),
  });
  pieces(stage, overWing);
  stage.tag('Reversed', { x: -4.3, y: 7.8 }, 1 - eased(t, 0.3, 0.4));
}

function printable(stage: Stage, t: number): void {
  stage.look(PRINTER_VIEW);
  printer(stage, t, () => {
    page(stage, WING_PAGE.index);
    stage.at({ alpha: 0.35 }, () => stage.fill(PAGE, COLORS.web));
  });
  stage.tag('Printable fusible', { x: 8.5, y: 1.6 });
}

function inkjetOnly(stage: Stage, t: number): void {
  printable(stage, 1);
  doThis(stage, 'Inkjet', { x: 8.5, y: 4.6 }, eased(t, 0, 0.2));
  notThis(stage, 'Laser printer', { x: 8.5, y: 6.5 }, eased(t, 0.5, 0.7));
  notThis(stage, 'Copier', { x: 8.5, y: 8.4 }, eased(t, 0.8, 1));
}

function buttPages(stage: Stage, t: number): void {
  const { fabricId, roughCut } = LARGE_TEMPLATE;
  const [upper, lower] = [0, 1];
  const pageStep = boxHeight(FRAME) - OVERLAP_IN;
  const marks = withinJoins(FRAME);
  const gap = 1 - eased(t, 0.72, 0.95);
  const cutAt = (y: number): Point[] => [PAGE.right, 0].map(x => ({ x, y }));
  const fading = (index: number, part: Box, from: number): void =>
    stage.at({ alpha: 1 - eased(t, from, from + 0.1) }, () => joinedPage(stage, index, part));

  stage.look({
    x: PAGE_CENTER.x,
    y: marks.bottom + 1.4 * gap,
    span: mix(8, 9.6, gap),
  });
  stage.at({ alpha: eased(t, 0.65, 0.8) }, () => stage.cloth(growBox(regionBounds(roughCut), 1), fabricId, 'wrong'));
  stage.within(roughCut, () => joinedPage(stage, upper, { ...PAGE, bottom: marks.bottom }));
  fading(upper, PAGE, 0.3);
  fading(upper, { ...PAGE, bottom: marks.bottom }, 0.65);
  stage.at({ y: pageStep + 2.8 * gap }, () => {
    stage.within(transformRegion(roughCut, [1, 0, 0, 1, 0, -pageStep]), () =>
      joinedPage(stage, lower, { ...PAGE, top: marks.top }),
    );
    fading(lower, PAGE, 0.62);
    fading(lower, { ...PAGE, top: marks.top }, 0.65);
    scissors(stage, cutAt(marks.top), during(t, 0.36, 0.62), 4);
  });
  scissors(stage, cutAt(marks.bottom), during(t, 0.04, 0.3), 4);
}

export const tracing: Lesson = {
  id: 'tracing-and-printable-fusible',
  title: 'Tracing and printable fusible',
  summary: 'Trace the reversed templates onto fusible web, or let an inkjet printer do it.',
  poster: stage => {
    trace(stage, 0.5);
    stage.at({ ...nearWing(-4.35, 0), deg: -6, scale: 0.28, anchor: CENTER }, () => finishedQuilt(stage));
  },
  scenes: [
    {
      draw: twoSides,
      actionSec: 4,
      caption: 'Fusible web is iron-on glue with a paper backing. You draw on the paper side.',
    },
    {
      draw: readLabel,
      actionSec: 5.5,
      caption: 'In the tracing guide, each template has its number in the fusing order and a fabric letter.',
    },
    { draw: layWeb, actionSec: 2.5, caption: 'Lay the web over the tracing guide, paper side up.' },
    { draw: trace, actionSec: 8, caption: 'Trace each template, with its number, its fabric letter and any arrow.' },
    {
      draw: dashedEdges,
      actionSec: 5,
      caption: 'A dashed edge tucks under another piece. Trace it and cut it just like a solid one.',
    },
    {
      draw: whyReversed,
      actionSec: 6.5,
      caption: 'Templates are already reversed. They go on the back of the cloth, and come out right.',
    },
    {
      draw: printable,
      actionSec: 4.5,
      caption: 'To skip tracing, print the tracing guide straight onto printable fusible sheets.',
    },
    {
      draw: inkjetOnly,
      actionSec: 3,
      caption: 'Use an inkjet printer only. The heat of a laser printer or copier melts the glue.',
    },
    {
      draw: buttPages,
      actionSec: 7.5,
      caption:
        'Don’t tape fusible sheets. Trim both through the marks’ centers, and butt each template’s parts on its fabric.',
    },
  ],
};
