import { addDrawnShape, type Point } from '@pressleaf/core';
import { newId } from '../../../../data/newId';
import { editorStrings } from '../../../strings/editor';
import { toQuilt } from '../canvas/camera';
import type { Stage } from '../canvas/Stage';
import { contrastingFabricId } from '../contrast';

/** One finger's movement, from where it first touched. Points are on screen. */
export interface Drag {
  move(to: Point): void;
  /** `interrupted` is a second finger landing, and `cancelled` the system taking the touch away. */
  end(how: 'lifted' | 'interrupted' | 'cancelled'): void;
}

export function panDrag(stage: Stage, from: Point): Drag {
  const held = toQuilt(stage.camera, from);
  return { move: to => stage.moveCamera(held, to, stage.camera.scale), end: () => stage.releaseCamera() };
}

const TREMOR_POINTS = 1.5;

export function drawDrag(stage: Stage, from: Point): Drag {
  const { editor, camera } = stage;
  let stroke = [from];
  return {
    move(to) {
      stroke = [...stroke, to];
      stage.store.setState({ gesture: 'drawing', stroke });
    },
    end(how) {
      stage.release();
      if (how !== 'lifted') return;
      const points = stroke.map(point => toQuilt(camera, point));
      const drawn = { points, tremorIn: TREMOR_POINTS / camera.scale, drawnAt: new Date() };
      const taken = editor.edit(editorStrings.steps.draw, ({ design, catalog }) =>
        addDrawnShape(design, { ...drawn, fabricId: contrastingFabricId(catalog, design.backgroundFabricId) }, newId),
      );
      if (taken) editor.arrange({ mode: 'edit' });
    },
  };
}
