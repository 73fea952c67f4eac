// The wing on its way from template to cloth, reversed and turned as the tracing guide prints it.
import {
  applyMatrix,
  bearingDeg,
  boxCenter,
  growBox,
  invertMatrix,
  offset,
  ORIGIN,
  regionBounds,
  transformRegion,
  type Region,
} from '@pressleaf/core';
import { ROUGH_CUT_MARGIN_IN } from '@pressleaf/core/yardage';
import { boxAround, closeRing, type Polyline } from '@pressleaf/pattern/layout';
import { required } from '../required';
import { wing } from '../sample';
import { COLORS } from '../stage/look';
import type { Shape } from '../stage/shapes';
import type { Pen, Pose, Stage } from '../stage/Stage';

export const edgeOf = (region: Region): Polyline => closeRing(required(region[0], 'an outline'));

const { matrix } = wing.template;

export const WING = transformRegion(wing.piece.outline, matrix);
const WING_BOX = regionBounds(WING);
export const WING_CENTER = boxCenter(WING_BOX);
export const WING_LABEL = boxCenter(wing.label.box);
/** How far the tracing guide turns it to save paper. */
export const WING_TURN_DEG = bearingDeg(applyMatrix(matrix, { x: 1, y: 0 }), applyMatrix(matrix, ORIGIN));
/** Where its center lands, in the quilt's own inches. */
export const WING_ON_QUILT = applyMatrix(invertMatrix(matrix), WING_CENTER);
export const WING_VIEW = { ...WING_CENTER, span: 7.4 };
export const ROUGH_CUT = offset(WING, ROUGH_CUT_MARGIN_IN);
export const WEB = { ...growBox(WING_BOX, 0.42), right: WING_BOX.right + 1.2 };
export const WING_CLOTH = boxAround(WING_CENTER, 6.4, 6.6);
export const PENCIL_LINE: Pen = { color: COLORS.graphite, width: 0.04 };
export const CUT_LINE: Pen = { color: COLORS.raised, width: 0.06 };

export const nearWing = (x: number, y: number): typeof WING_CENTER => ({ x: WING_CENTER.x + x, y: WING_CENTER.y + y });

export const pencilLabel = (stage: Stage): void => stage.write(wing.label.text, WING_LABEL, 0.42);

/** Fusible web of any shape, paper side up, with the wing traced on it. */
export function tracedWeb(stage: Stage, shape: Shape): void {
  stage.shadow(shape, 0.04);
  stage.fill(shape, COLORS.web);
  stage.outline(WING, PENCIL_LINE);
  pencilLabel(stage);
}

/** The cut piece: paper on this side, and cloth once it is turned over. */
export function cutWing(stage: Stage, pose: Pose): void {
  stage.at({ ...pose, anchor: WING_CENTER }, () =>
    (pose.turn ?? 0) > 0.5 ? stage.cloth(WING, wing.line.fabricId) : tracedWeb(stage, WING),
  );
}
