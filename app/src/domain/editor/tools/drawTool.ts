import { addDrawnShape, type Point } from '@pressleaf/core';
import { toQuilt } from '../canvas/camera';
import { contrastingFabricId } from '../contrast';
import type { Editor } from '../Editor';
import type { Tool } from './tool';

const words = { prompt: 'Draw a closed shape', step: 'Draw a shape' };
const TREMOR_POINTS = 1.5;

/** A finger's loop becomes a shape. */
export function drawTool(editor: Editor): Tool {
  let stroke: Point[] = [];

  function addShape(): boolean {
    const { camera } = editor.view;
    const points = stroke.map(point => toQuilt(camera, point));
    const drawn = { points, tremorIn: TREMOR_POINTS / camera.scale, drawnAt: new Date() };
    return editor.edit(words.step, ({ design, catalog, newId }) =>
      addDrawnShape(design, { ...drawn, fabricId: contrastingFabricId(catalog, design.backgroundFabricId) }, newId),
    );
  }

  return {
    drag(from) {
      stroke = [from];
      return {
        move: to => void stroke.push(to),
        end(how) {
          if (how === 'released' && addShape()) editor.tool.finish();
          stroke = [];
        },
      };
    },
    overlay: () => ({ lines: [{ points: stroke }] }),
    bar: () => ({ prompt: words.prompt }),
  };
}
