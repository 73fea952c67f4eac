import { boxRing, framePath, growBox, offset, SEAM_ALLOWANCE_IN } from '@pressleaf/core';
import type { Polyline, StackedPiece } from '@pressleaf/pattern/layout';
import { FABRICS } from '../design';
import { BACKGROUND, bird, BLOCK, CENTER, hills, QUILT, TOP } from '../sample';
import { COLORS } from '../stage/look';
import { during, eased, inTurn, partOf } from '../stage/motion';
import type { Shape } from '../stage/shapes';
import type { Pen, Stage } from '../stage/Stage';
import { sew } from './tools';

export const EDGE_THREAD: Pen = { color: 'rgba(255, 250, 235, 0.6)', width: 0.018, dash: [0.07, 0.06] };
export const EDGE_INSET_IN = 0.07;
const QUILTING_THREAD: Pen = { color: 'rgba(43, 48, 86, 0.5)', width: 0.03, dash: [0.1, 0.08] };
const BREEZES: Polyline[] = [4, 5, 3, 6, 2, 7, 1, 0].map(row =>
  Array.from({ length: 51 }, (_, step) => ({
    x: step / 5,
    y: 0.55 + 0.85 * row + 0.22 * Math.sin(step / 3.2 + row / 2),
  })),
);
const edgeStitches = new Map([...hills, ...bird].map(piece => [piece, offset(piece.outline, -EDGE_INSET_IN)]));

export function pieces(stage: Stage, list: readonly StackedPiece[], stitched = 0): void {
  for (const piece of list) {
    stage.cloth(piece.outline, piece.placed.placement.fabricId);
    stage.at({ alpha: stitched }, () => stage.outline(edgeStitches.get(piece) ?? [], EDGE_THREAD));
  }
}

/** Pieces coming down one after another, back to front. Returns the number of the latest. */
export function landPieces(stage: Stage, list: readonly StackedPiece[], t: number): number {
  let latest = list[0]?.number ?? 0;
  list.forEach((piece, index) => {
    const height = 1 - inTurn(t, index, list.length);
    if (height < 0.6) latest = piece.number;
    stage.at({ x: 1.2 * height, y: -2 * height, alpha: during(height, 1, 0.75) }, () => {
      if (height > 0) stage.shadow(piece.outline, 0.7 * height);
      pieces(stage, [piece]);
    });
  });
  return latest;
}

export function block(stage: Stage): void {
  stage.cloth(BACKGROUND, FABRICS.background);
  pieces(stage, hills);
}

/** Two opposite strips: laid face down, sewn, then pressed open. The block is square, so one strip serves, turned. */
export function borderPair(stage: Stage, pair: 'sides' | 'ends', t: number): void {
  const { top, bottom } = pair === 'sides' ? BACKGROUND : TOP;
  const strip = { left: BACKGROUND.left, right: BLOCK.left - TOP.left, top, bottom };
  const seam = [top, bottom].map(y => ({ x: BLOCK.left, y }));
  const laid = eased(t, 0, 0.2);
  for (const deg of pair === 'sides' ? [0, 180] : [90, 270]) {
    stage.at({ ...CENTER, deg, alpha: laid, anchor: { ...CENTER, x: CENTER.x + 3 * (1 - laid) } }, () =>
      stage.fold(
        { x: BLOCK.left, y: 0, deg: 0 },
        eased(t, 0.75, 1),
        () => {
          stage.cloth(strip, FABRICS.border, 'wrong');
          sew(stage, seam, deg < 180 ? during(t, 0.22, 0.46) : during(t, 0.48, 0.72));
        },
        () => stage.cloth(strip, FABRICS.border),
      ),
    );
  }
}

export function border(stage: Stage): void {
  stage.cloth(framePath(TOP, BLOCK), FABRICS.border);
  for (const y of [BLOCK.top, BLOCK.bottom])
    stage.outline(`M${TOP.left} ${y}H${TOP.right}`, { color: COLORS.shadow, width: 0.03 });
}

export function quiltTop(stage: Stage, stitched = 0, quilted = 0): void {
  stage.cloth(BACKGROUND, FABRICS.background);
  BREEZES.forEach((line, index) => stage.line(partOf(line, inTurn(quilted, index, BREEZES.length)), QUILTING_THREAD));
  pieces(stage, hills, stitched);
  border(stage);
  pieces(stage, bird, stitched);
}

/** The border's cloth, shaded so that it shows against the border. */
export function bindingCloth(stage: Stage, shape: Shape): void {
  stage.cloth(shape, FABRICS.border);
  stage.fill(shape, 'rgba(130, 35, 0, 0.36)');
}

export function binding(stage: Stage): void {
  const inner = growBox(QUILT, -SEAM_ALLOWANCE_IN);
  const frame = framePath(QUILT, inner);
  bindingCloth(stage, frame);
  stage.within(frame, () => {
    for (const corner of boxRing(QUILT)) stage.line([corner, CENTER], { color: COLORS.shadow, width: 0.04 });
  });
}

export const trimmedQuilt = (stage: Stage): void => stage.within(QUILT, () => quiltTop(stage, 1, 1));

export function finishedQuilt(stage: Stage): void {
  stage.shadow(QUILT, 0.2);
  trimmedQuilt(stage);
  binding(stage);
}
