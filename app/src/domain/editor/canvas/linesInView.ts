import { clipPolyline, closeRing, growBox } from '@pressleaf/core';
import type { OverlayLine } from '../tools/tool';
import { viewportBox, type Viewport } from './camera';

/** Lines are cut this far outside the view, so that their ends do not show. */
const MARGIN = 4;

/** The stretches of the lines that are in view. A phone would work out every dash of a line, however far off screen. */
export function linesInView(lines: readonly OverlayLine[], viewport: Viewport): OverlayLine[] {
  const view = growBox(viewportBox(viewport), MARGIN);
  return lines.flatMap(line =>
    clipPolyline(line.closed ? closeRing(line.points) : line.points, view).map(points => ({ points })),
  );
}
