import { boxCenter, boxHeight, boxWidth, type Point } from '@pressleaf/core';
import type { Polyline } from '../../geometry/polyline';
import type { Drawing, Label, StrokeKind } from '../../layout/drawing';
import { LABEL_HEIGHT, labelAdvance } from '../../layout/labels';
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
  { kind: 'ghost', color: '#a8a8a8', widthPt: 0.45, dashPt: [1.6, 2.4] },
  { kind: 'seam', color: '#707070', widthPt: 1.6 },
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
    const center = boxCenter(box);
    const baseline = pageY(center.y) + (LABEL_HEIGHT * sizePt) / 2;
    const x = pageX(center.x) - (labelAdvance(text) * sizePt) / 2;
    booklet.fontSize(sizePt).text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
  }
}

/** At full size, with the drawing's 0,0 at `origin`, in points. */
export function drawLineArt(booklet: Booklet, { strokes, labels }: Drawing, origin: Point): void {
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
  drawLabels(booklet, labels, origin);
}
