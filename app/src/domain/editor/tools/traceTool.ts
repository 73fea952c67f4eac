import {
  applyMatrix,
  bearingDeg,
  boxRing,
  clamp,
  distance,
  LIMITS,
  pivotMatrix,
  quiltBox,
  regionContains,
  type Point,
} from '@pressleaf/core';
import { toQuilt, toScreen } from '../canvas/camera';
import type { Editor } from '../Editor';
import type { TracePhoto } from '../tracePhoto';
import { handlesAround } from './select/handles';
import type { HandleKind, Tool } from './tool';
import { handleAt } from './touchTargets';

const WIDTH_IN = { min: 1, max: 2 * LIMITS.finishedSideIn };
const SQUARE_WITHIN_DEG = 4;

/** Moves, sizes and turns the photo that is being traced. */
export function traceTool(editor: Editor): Tool {
  const shown = (): TracePhoto | undefined => {
    const { photo } = editor.trace.state;
    return photo?.lies === 'hidden' ? undefined : photo;
  };

  function cornersOf({ center, widthIn, heightIn, angleDeg }: TracePhoto): Point[] {
    const [left, top] = [center.x - widthIn / 2, center.y - heightIn / 2];
    return boxRing({ left, top, right: left + widthIn, bottom: top + heightIn }).map(corner =>
      toScreen(editor.view.camera, applyMatrix(pivotMatrix(center, angleDeg), corner)),
    );
  }

  function dragged(photo: TracePhoto, kind: HandleKind, from: Point, to: Point): TracePhoto {
    const { center } = photo;
    if (kind === 'rotate') {
      const turned = photo.angleDeg + bearingDeg(center, to) - bearingDeg(center, from);
      const square = 90 * Math.round(turned / 90);
      return { ...photo, angleDeg: Math.abs(turned - square) < SQUARE_WITHIN_DEG ? square : turned };
    }
    if (kind === 'resize') {
      const widthIn = clamp((photo.widthIn * distance(center, to)) / (distance(center, from) || 1), WIDTH_IN);
      return { ...photo, widthIn, heightIn: (photo.heightIn * widthIn) / photo.widthIn };
    }
    // Some of it stays on the quilt, where it can be found again.
    const reach = Math.min(photo.widthIn, photo.heightIn) / 3;
    const { left, top, right, bottom } = quiltBox(editor.state.design);
    const x = clamp(center.x + to.x - from.x, { min: left - reach, max: right + reach });
    return { ...photo, center: { x, y: clamp(center.y + to.y - from.y, { min: top - reach, max: bottom + reach }) } };
  }

  return {
    drag(from) {
      const photo = shown();
      if (!photo) return undefined;
      const handle = handleAt(handlesAround(editor, photo), from);
      if (!handle && !regionContains([cornersOf(photo)], from)) return undefined;
      const { camera } = editor.view;
      return {
        move: to =>
          editor.trace.set({
            photo: dragged(photo, handle?.kind ?? 'move', toQuilt(camera, from), toQuilt(camera, to)),
          }),
        end(how) {
          if (how === 'cancelled') editor.trace.set({ photo });
        },
      };
    },
    overlay() {
      const photo = shown();
      return photo
        ? { lines: [{ points: cornersOf(photo), closed: true }], handles: handlesAround(editor, photo) }
        : {};
    },
  };
}
