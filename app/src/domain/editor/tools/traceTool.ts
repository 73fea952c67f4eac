import {
  bearingDeg,
  clamp,
  cornersOf,
  distance,
  LIMITS,
  quiltBox,
  regionContains,
  snapAngle,
  type Point,
} from '@pressleaf/core';
import { toQuilt } from '../canvas/camera';
import type { Editor } from '../Editor';
import type { TracePhoto } from '../tracePhoto';
import { handlesAround } from './select/handles';
import { regionLines } from './selectionLines';
import type { HandleKind, Tool } from './tool';
import { handleAt } from './touchTargets';

const WIDTH_IN = { min: 1, max: 2 * LIMITS.finishedSideIn };

/** Moves, sizes and turns the photo that is being traced. */
export function traceTool(editor: Editor): Tool {
  const shown = (): TracePhoto | undefined => {
    const { photo } = editor.trace.state;
    return photo?.lies === 'hidden' ? undefined : photo;
  };

  function dragged(photo: TracePhoto, kind: HandleKind, from: Point, to: Point): TracePhoto {
    const { center } = photo;
    if (kind === 'rotate') {
      return { ...photo, angleDeg: snapAngle(photo.angleDeg + bearingDeg(center, to) - bearingDeg(center, from)) };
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
      const { camera } = editor.view;
      if (!handle && !regionContains([cornersOf(photo)], toQuilt(camera, from))) return undefined;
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
      return photo ? { lines: regionLines(editor, [cornersOf(photo)]), handles: handlesAround(editor, photo) } : {};
    },
  };
}
