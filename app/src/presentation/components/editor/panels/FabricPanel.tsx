import { fabricIdsOf, selectedFabricId, type Selection } from '@pressleaf/core';
import { useMemo, type ReactElement } from 'react';
import { partNames, selectionName } from '../../../../domain/editor/names';
import {
  fabricTargetOf,
  matchBindingToEdge,
  setFabricTarget,
  tryFabric,
  type FabricTarget,
} from '../../../../domain/editor/panels/fabricChoice';
import { settledDesign } from '../../../../domain/editor/panels/Recoloring';
import { useEditor } from '../../../hooks/useEditor';
import { panelStrings } from '../../../strings/editorPanels';
import Button from '../../common/buttons/Button';
import FabricPicker from '../../fabricPicker/FabricPicker';
import Panel, { type DockedProps } from './Panel';
import Tabs, { type Tab } from './Tabs';

const strings = panelStrings.fabric;

const EVERYWHERE: Tab<FabricTarget> = { value: 'everywhere', label: strings.everywhere };

function targetsFor({ kind }: Selection): Tab<FabricTarget>[] {
  if (kind === 'fabric') return [];
  if (kind === 'border') return [{ value: 'part', label: strings.border }, EVERYWHERE];
  if (kind === 'objects')
    return [{ value: 'part', label: strings.piece }, { value: 'object', label: strings.object }, EVERYWHERE];
  const parts = ['background', 'backing', 'binding'] as const;
  return [...parts.map(value => ({ value, label: partNames[value] })), EVERYWHERE];
}

/** Each tap tries a fabric on the quilt in place of the last one tried. */
export default function FabricPanel({ editor, cramped }: DockedProps): ReactElement {
  const selection = useEditor(editor, state => state.selection);
  const reach = useEditor(editor.panels, state => state.reach);
  const name = useEditor(editor, selectionName);
  const fabricId = useEditor(editor, selectedFabricId);
  // Taken from before the tries, so that the "In this quilt" swatches do not shift under the finger.
  const settled = useEditor(editor, settledDesign);
  const inQuiltIds = useMemo(() => fabricIdsOf(settled), [settled]);
  const hasBinding = useEditor(editor, state => state.design.bindingFabricId !== null);

  const matchEdge = selection.kind === 'binding' && hasBinding && (
    <Button compact variant="secondary" label={strings.matchEdge} onPress={() => matchBindingToEdge(editor)} />
  );
  const targets = targetsFor(selection);
  return (
    <Panel bare editor={editor} title={selection.kind === 'fabric' ? strings.swapTitle : name} action={matchEdge}>
      {targets.length > 0 && !cramped && (
        <Tabs
          label={strings.reach}
          tabs={targets}
          value={fabricTargetOf(selection, reach)}
          onChange={target => setFabricTarget(editor, target)}
        />
      )}
      <FabricPicker selectedId={fabricId} inQuiltIds={inQuiltIds} onPick={id => tryFabric(editor, id)} />
    </Panel>
  );
}
