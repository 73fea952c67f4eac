import { applyFabric, fabricIdsOf, selectedFabricId, type Reach, type Selection } from '@pressleaf/core';
import { useMemo, type ReactElement } from 'react';
import { showRefusal, useEditor } from '../../../store/editorStore';
import { editorStrings, stepLabel } from '../../../strings/editor';
import { panelStrings } from '../../../strings/editorPanels';
import FabricPicker from '../../fabricPicker/FabricPicker';
import { selectionName } from '../selectionName';
import Panel, { type DockedProps } from './Panel';
import Tabs, { type Tab } from './Tabs';

const strings = panelStrings.fabric;

type Target = Reach | 'background' | 'backing';

const EVERYWHERE: Tab<Target> = { value: 'everywhere', label: strings.everywhere };

function targetsFor({ kind }: Selection): Tab<Target>[] {
  if (kind === 'fabric') return [];
  if (kind === 'border') return [{ value: 'part', label: strings.border }, EVERYWHERE];
  if (kind === 'objects')
    return [{ value: 'part', label: strings.piece }, { value: 'object', label: strings.object }, EVERYWHERE];
  const { background, backing } = editorStrings.parts;
  return [{ value: 'background', label: background }, { value: 'backing', label: backing }, EVERYWHERE];
}

function currentTarget({ kind }: Selection, reach: Reach): Target {
  if (reach === 'everywhere' || kind === 'objects') return reach;
  if (kind === 'border') return 'part';
  return kind === 'backing' ? 'backing' : 'background';
}

/** Each tap tries a fabric on the quilt in place of the last one tried. */
export default function FabricPanel({ editor, cramped }: DockedProps): ReactElement {
  const selection = useEditor(editor, state => state.selection);
  const reach = useEditor(editor, state => state.reach);
  const name = useEditor(editor, selectionName);
  const fabricId = useEditor(editor, selectedFabricId);
  // Taken from before the tries, so that the "In this quilt" swatches do not shift under the finger.
  const settled = useEditor(editor, state => state.auditionStart?.design ?? state.design);
  const inQuiltIds = useMemo(() => fabricIdsOf(settled), [settled]);

  const tryFabric = (id: string, withReach: Reach): void => {
    const swap = withReach === 'everywhere' || selection.kind === 'fabric';
    const label = swap ? editorStrings.steps.swap : stepLabel('fabric', name);
    showRefusal(editor.audition(label, draft => applyFabric(draft, id, withReach)));
  };
  const aim = (target: Target): void => {
    const isPart = target === 'background' || target === 'backing';
    if (isPart && target !== currentTarget(selection, 'part')) editor.select({ kind: target });
    editor.arrange({ reach: isPart ? 'part' : target });
    if (editor.state.auditionStart && fabricId) tryFabric(fabricId, editor.state.reach);
  };

  const targets = targetsFor(selection);
  return (
    <Panel bare editor={editor} title={selection.kind === 'fabric' ? strings.swapTitle : name}>
      {targets.length > 0 && !cramped && (
        <Tabs label={strings.reach} tabs={targets} value={currentTarget(selection, reach)} onChange={aim} />
      )}
      <FabricPicker selectedId={fabricId} inQuiltIds={inQuiltIds} onPick={id => tryFabric(id, reach)} />
    </Panel>
  );
}
