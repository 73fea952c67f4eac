import { distance, type Point } from '@pressleaf/core';
import { toQuilt, toScreen } from '../../canvas/camera';
import type { Editor } from '../../Editor';
import type { Drag, Handle } from '../tool';
import { SNAP_POINTS } from '../touchTargets';

/** Less than a handle's usual reach, so that the last corner of a small window does not count as its first. */
const ON_CORNER_POINTS = 15;

/** The corners of a shape that is being drawn, which are no part of the design until it is closed. */
export class Corners {
  /** On the quilt. */
  points: Point[] = [];

  constructor(
    private readonly editor: Editor,
    private readonly mirrorX: () => number | undefined,
  ) {}

  get handles(): Handle[] {
    const { camera } = this.editor.view;
    return this.points.map((point, index) => ({
      kind: 'sharpPoint',
      at: toScreen(camera, point),
      chosen: index === 0,
    }));
  }

  /** The corner under a finger, or -1. */
  indexAt(finger: Point): number {
    return this.handles.findIndex(({ at }) => distance(at, finger) <= ON_CORNER_POINTS);
  }

  /** A corner lines up with the others and with the mirror line when it is nearly there, so walls come out upright. */
  place(finger: Point, index = this.points.length): void {
    const { view, options } = this.editor;
    const { x, y } = toQuilt(view.camera, finger);
    const others = options.state.snapping ? this.points.filter((_, each) => each !== index) : [];
    const nearestOf = (lines: number[], value: number): number | undefined =>
      lines
        .filter(line => Math.abs(line - value) * view.camera.scale <= SNAP_POINTS)
        .sort((a, b) => Math.abs(a - value) - Math.abs(b - value))[0];
    this.points[index] = {
      x:
        nearestOf([this.mirrorX() ?? Infinity], x) ??
        nearestOf(
          others.map(other => other.x),
          x,
        ) ??
        x,
      y:
        nearestOf(
          others.map(other => other.y),
          y,
        ) ?? y,
    };
  }

  /** Moves the corner under the finger, or else slides a new one into place. */
  drag(from: Point): Drag {
    const before = [...this.points];
    const touched = this.indexAt(from);
    return {
      move: to => this.place(to, touched < 0 ? before.length : touched),
      end: how => {
        if (how === 'cancelled') this.points = before;
      },
    };
  }
}
