import { clamp, mirrorImage, quiltBox, type Point } from '@pressleaf/core';
import { boxToScreen, toQuilt, toScreen } from '../../canvas/camera';
import type { Editor } from '../../Editor';
import type { Drag, Handle, OverlayLine } from '../tool';
import { HANDLE_TARGET, SNAP_POINTS } from '../touchTargets';

/** The upright line in which drawing is mirrored. A handle at its top slides it sideways. */
export class MirrorLine {
  /** On the quilt, or undefined while mirroring is off. */
  x: number | undefined;

  constructor(private readonly editor: Editor) {}

  get handles(): Handle[] {
    if (this.x === undefined) return [];
    const { view, state } = this.editor;
    const aboveQuilt = boxToScreen(view.camera, quiltBox(state.design)).top - HANDLE_TARGET / 2;
    const { x } = toScreen(view.camera, { x: this.x, y: 0 });
    return [{ kind: 'stretch', at: { x, y: Math.max(HANDLE_TARGET / 2, aboveQuilt) } }];
  }

  toggle(): void {
    this.x = this.x === undefined ? this.editor.view.center.x : undefined;
  }

  /** The line itself, and the mirror image of a line on screen. */
  linesWith(drawn: readonly Point[]): OverlayLine[] {
    return this.handles.flatMap(({ at }) => [
      { points: [at, { x: at.x, y: this.editor.view.state.viewport.height }], dashed: true },
      { points: mirrorImage(drawn, at.x) },
    ]);
  }

  drag(): Drag {
    const before = this.x;
    const { view, state } = this.editor;
    const { left, right } = quiltBox(state.design);
    const middle = (left + right) / 2;
    return {
      move: to => {
        const { x } = toQuilt(view.camera, to);
        this.x = Math.abs(x - middle) * view.camera.scale <= SNAP_POINTS ? middle : clamp(x, { min: left, max: right });
      },
      end: how => {
        if (how === 'cancelled') this.x = before;
      },
    };
  }
}
