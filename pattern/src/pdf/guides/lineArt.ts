import {
  applyMatrix,
  boxCenter,
  boxHeight,
  boxWidth,
  distance,
  pivotMatrix,
  type Point,
  type Polyline,
} from '@pressleaf/core';
import type { Drawing, Label, Stroke, StrokeKind } from '../../layout/drawing';
import { AIR_IN, ARROWHEAD_IN, LABEL_HEIGHT } from '../../layout/labels';
import { POINTS_PER_INCH } from '../../layout/paper';
import type { Booklet } from '../Booklet';
import { COLORS } from '../theme';

/** Paths are written in whole thousandths of an inch, which are short and quick to print as text. */
const STEPS_PER_INCH = 1000;
const STEPS_PER_POINT = STEPS_PER_INCH / POINTS_PER_INCH;

interface Pen {
  readonly kind: StrokeKind;
  readonly color: string;
  readonly widthPt: number;
  readonly dashPt?: readonly [on: number, off: number];
}

/** In the order that they are drawn. */
const PENS: readonly Pen[] = [
  { kind: 'ghost', color: '#a8a8a8', widthPt: 0.65, dashPt: [2, 2.4] },
  { kind: 'seam', color: '#707070', widthPt: 1.6 },
  { kind: 'crease', color: COLORS.marigold, widthPt: 0.6, dashPt: [14, 7] },
  { kind: 'arrow', color: COLORS.blue, widthPt: 0.9 },
  { kind: 'center', color: COLORS.marigold, widthPt: 1.3 },
  { kind: 'under', color: COLORS.black, widthPt: 0.8, dashPt: [3, 2.6] },
  { kind: 'edge', color: COLORS.black, widthPt: 0.8 },
  { kind: 'leader', color: COLORS.ochre, widthPt: 0.5 },
  { kind: 'dot', color: COLORS.ochre, widthPt: 2 },
];

function pathOf(line: Polyline): string {
  let path = '';
  for (const { x, y } of line) {
    path += `${Math.round(x * STEPS_PER_INCH)} ${Math.round(y * STEPS_PER_INCH)} ${path ? 'l' : 'm'}\n`;
  }
  return path;
}

function drawLabels(booklet: Booklet, labels: readonly Label[], origin: Point): void {
  if (labels.length === 0) return;
  const pageX = (x: number): number => origin.x + x * POINTS_PER_INCH;
  const pageY = (y: number): number => origin.y + y * POINTS_PER_INCH;
  for (const { box } of labels) {
    booklet.rect(pageX(box.left), pageY(box.top), boxWidth(box) * POINTS_PER_INCH, boxHeight(box) * POINTS_PER_INCH);
  }
  booklet.fill(COLORS.paper).fillColor(COLORS.black).font('strong');
  for (const { text, sizePt, box } of labels) {
    const baseline = pageY(boxCenter(box).y) + (LABEL_HEIGHT * sizePt) / 2;
    const x = pageX(box.left + AIR_IN);
    booklet.fontSize(sizePt).text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
  }
}

function arrowOf({ arrow, box }: Label): Stroke[] {
  if (!arrow) return [];
  const middle = { x: box.right - ARROWHEAD_IN - Math.abs(arrow.x) / 2, y: boxCenter(box).y };
  const tail = { x: middle.x - arrow.x / 2, y: middle.y - arrow.y / 2 };
  const head = { x: middle.x + arrow.x / 2, y: middle.y + arrow.y / 2 };
  const barb = (degrees: number): Point =>
    applyMatrix(pivotMatrix(head, degrees, ARROWHEAD_IN / distance(head, tail)), tail);
  return [
    { kind: 'arrow', points: [tail, head] },
    { kind: 'arrow', points: [barb(-30), head, barb(30)] },
  ];
}

function drawStrokes(booklet: Booklet, strokes: readonly Stroke[], origin: Point): void {
  for (const { kind, color, widthPt, dashPt } of PENS) {
    const paths = strokes.filter(stroke => stroke.kind === kind).map(stroke => pathOf(stroke.points));
    if (paths.length === 0) continue;
    booklet.save().transform(1 / STEPS_PER_POINT, 0, 0, 1 / STEPS_PER_POINT, origin.x, origin.y);
    booklet
      .lineWidth(widthPt * STEPS_PER_POINT)
      .lineCap('round')
      .lineJoin('round');
    if (dashPt) booklet.dash(dashPt[0] * STEPS_PER_POINT, { space: dashPt[1] * STEPS_PER_POINT });
    booklet.strokeColor(color).addContent(paths.join('')).stroke().restore();
  }
}

/** At full size, with the drawing's 0,0 at `origin`, in points. */
export function drawLineArt(booklet: Booklet, { strokes, labels }: Drawing, origin: Point): void {
  drawStrokes(booklet, strokes, origin);
  drawLabels(booklet, labels, origin);
  drawStrokes(booklet, labels.flatMap(arrowOf), origin);
}
