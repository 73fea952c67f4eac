import { distance, type Point, type Stroke } from '@pressleaf/core';
import { toQuilt } from '../canvas/camera';
import type { Editor } from '../Editor';
import type { Drag } from './tool';

const TREMOR_POINTS = 2;
/** A finger hides what is under it, so a stroke that stops this short of an edge counts as reaching it. */
export const REACH_POINTS = 20;

interface FingerStroke {
  /** The line so far, on screen. */
  points(): readonly Point[];
  drag(from: Point): Drag;
}

/** Follows a finger, and hands over its line, in the quilt's inches, when it lifts. */
export function fingerStroke(editor: Editor, onDrawn: (stroke: Stroke) => void): FingerStroke {
  let points: Point[] = [];
  return {
    points: () => points,
    drag(from) {
      points = [from];
      return {
        move(to) {
          if (distance(points.at(-1) ?? from, to) >= 1) points.push(to);
        },
        end(how) {
          const { camera } = editor.view;
          const onQuilt = points.map(point => toQuilt(camera, point));
          points = [];
          if (how !== 'released') return;
          onDrawn({ points: onQuilt, tremorIn: TREMOR_POINTS / camera.scale, reachIn: REACH_POINTS / camera.scale });
        },
      };
    },
  };
}
