import { selectPiece } from '@pressleaf/core';
import type { Editor } from '../Editor';
import { clothEdges } from './selectionLines';
import type { Tool } from './tool';
import { hitAt } from './touchTargets';

/** While the Fabric panel is open, one tap picks the piece, border or background to change, and nothing can be moved. */
export function fabricTool(editor: Editor): Tool {
  return {
    tap(at) {
      const hit = hitAt(editor, at);
      editor.select(hit.kind === 'piece' ? selectPiece(editor.state.design, hit.piece.placement) : hit);
    },
    // Once fabrics are being tried, an outline would only hide them.
    overlay: () => ({ lines: editor.state.beforeTries ? [] : clothEdges(editor) }),
  };
}
