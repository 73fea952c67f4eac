import { applyFabric, refreshOwnFabric, selectedFabricId, type Reach, type Selection } from '@pressleaf/core';
import type { Editor } from '../Editor';
import { selectionName } from '../names';
import { stepLabel, stepNames } from '../stepNames';

/** A tab of the Fabric panel. */
export type FabricTarget = Reach | 'background' | 'backing';

export function fabricTargetOf({ kind }: Selection, reach: Reach): FabricTarget {
  if (reach === 'everywhere' || kind === 'objects') return reach;
  if (kind === 'border') return 'part';
  return kind === 'backing' ? 'backing' : 'background';
}

/** Puts a fabric on the quilt in place of the last one tried. */
export function tryFabric(editor: Editor, fabricId: string): void {
  const { reach } = editor.panels.state;
  const swaps = reach === 'everywhere' || editor.state.selection.kind === 'fabric';
  const label = swaps ? stepNames.swap : stepLabel('fabric', selectionName(editor.state));
  const refusal = editor.tryEdit(label, ({ design, selection, catalog }) =>
    applyFabric({ design: refreshOwnFabric(design, catalog, fabricId), selection }, fabricId, reach),
  );
  if (refusal) editor.host.notify(refusal, 'error');
}

/** A fabric that is being tried is put on again, with the new reach. */
export function setFabricTarget(editor: Editor, target: FabricTarget): void {
  const fabricId = selectedFabricId(editor.state);
  const isPart = target === 'background' || target === 'backing';
  if (isPart && target !== fabricTargetOf(editor.state.selection, 'part')) editor.select({ kind: target });
  editor.panels.set({ reach: isPart ? 'part' : target });
  if (editor.state.beforeTries && fabricId) tryFabric(editor, fabricId);
}
