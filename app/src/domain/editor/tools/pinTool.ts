import { arePinned, boundsOf, boxCenter, selectedIds, selectObjects, unitsOf } from '@pressleaf/core';
import { toScreen } from '../canvas/camera';
import type { Editor } from '../Editor';
import { selectionLines } from './selectionLines';
import type { Handle, Tool } from './tool';
import { handleAt, hitAt } from './touchTargets';

/** While Colorways or Fewer fabrics is open, a tap pins or unpins an object, and nothing can be moved. */
export function pinTool(editor: Editor): Tool {
  function pins(): (Handle & { readonly objectId: string })[] {
    const { design, pieces } = editor.state;
    const pinned = pieces.filter(({ placement }) => arePinned(design, [placement.objectId]));
    return unitsOf(design, pinned).map(unit => ({
      kind: 'pin',
      at: toScreen(editor.view.camera, boxCenter(boundsOf(unit.pieces))),
      objectId: unit.pieces[0].placement.objectId,
    }));
  }

  return {
    tap(at) {
      const hit = hitAt(editor, at);
      const objectId = handleAt(pins(), at)?.objectId ?? (hit.kind === 'piece' && hit.piece.placement.objectId);
      if (objectId) editor.recoloring.toggleObjectPins(selectedIds(selectObjects(editor.state.design, [objectId])));
    },
    overlay: () => ({
      lines: editor.panels.state.panel === 'colorways' ? selectionLines(editor) : [],
      handles: pins(),
    }),
  };
}
