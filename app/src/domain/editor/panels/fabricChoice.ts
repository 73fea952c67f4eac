import { applyFabric, refreshOwnFabric, selectedFabricId, type Reach, type Selection } from '@pressleaf/core';
import type { Editor } from '../Editor';
import { selectionName } from '../names';
import { stepLabel, stepNames } from '../stepNames';

/** A tab of the Fabric panel. */
export type FabricTarget = Reach | 'background' | 'backing' | 'binding';

export function fabricTargetOf({ kind }: Selection, reach: Reach): FabricTarget {
  if (reach === 'everywhere' || kind === 'objects') return reach;
  if (kind === 'border') return 'part';
  return kind === 'backing' || kind === 'binding' ? kind : 'background';
}

/** Puts a fabric on the quilt in place of the last one tried. */
export function tryFabric(editor: Editor, fabricId: string): void {
  const { reach } = editor.panels.state;
  const swaps = reach === 'everywhere' || editor.state.selection.kind === 'fabric';
  const label = swaps ? stepNames.swap : stepLabel('fabric', selectionName(editor.state));
  editor.tryEdit(label, ({ design, selection, catalog }) =>
    applyFabric({ design: refreshOwnFabric(design, catalog, fabricId), selection }, fabricId, reach),
  );
}

/** A fabric that is being tried is put on again, with the new reach. */
function setReach(editor: Editor, reach: Reach): void {
  const fabricId = selectedFabricId(editor.state);
  editor.panels.set({ reach });
  if (editor.state.beforeTries && fabricId) tryFabric(editor, fabricId);
}

export function setFabricTarget(editor: Editor, target: FabricTarget): void {
  if (target === 'part' || target === 'object' || target === 'everywhere') return setReach(editor, target);
  // A swap that went everywhere is narrowed to its own part first, since selecting another part would keep it.
  setReach(editor, 'part');
  if (target !== fabricTargetOf(editor.state.selection, 'part')) editor.select({ kind: target });
}

/** Lets the binding follow the outermost border again, or the background if there is none. */
export function matchBindingToEdge(editor: Editor): void {
  editor.edit(stepNames.matchBinding, ({ design }) => ({ ...design, bindingFabricId: null }));
}
