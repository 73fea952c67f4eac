import { selectedIds } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectionBox } from '../../../../domain/editor/editState';
import { nameOfSelected } from '../../../../domain/editor/names';
import { adjust, valueIn } from '../../../../domain/editor/panels/adjustments';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { panelStrings } from '../../../strings/editorPanels';
import { space } from '../../../theme';
import SwitchRow from '../../common/forms/SwitchRow';
import FieldGrid from './FieldGrid';
import { ANGLE, POSITION, SIDE } from './measures';
import NudgeField from './NudgeField';
import Panel from './Panel';

const strings = panelStrings.adjust;

const FIELDS = [
  { field: 'widthIn', label: strings.width, measure: SIDE },
  { field: 'heightIn', label: strings.height, measure: SIDE },
  { field: 'x', label: strings.across, measure: POSITION },
  { field: 'y', label: strings.down, measure: POSITION },
  { field: 'angleDeg', label: strings.angle, measure: ANGLE },
] as const;

export default function AdjustPanel({ editor }: EditorProps): ReactElement {
  const state = useEditor(editor, all => all);
  const linked = useEditor(editor.options, options => options.keepProportions);
  const box = selectionBox(state);
  // The fields keep the ids of this render, so a value typed for one object never goes to the next one that is tapped.
  const ids = selectedIds(state.selection);
  return (
    <Panel editor={editor} title={nameOfSelected(state)}>
      <View style={styles.switch}>
        <SwitchRow
          label={strings.keepProportions}
          value={linked}
          onChange={on => editor.options.set({ keepProportions: on })}
        />
      </View>
      <FieldGrid key={ids.join()}>
        {FIELDS.map(({ field, ...shown }) => (
          <NudgeField
            key={field}
            {...shown}
            value={valueIn(box, field)}
            onChange={(value, runKey) => adjust(editor, ids, field, value, runKey)}
          />
        ))}
      </FieldGrid>
    </Panel>
  );
}

// The row has room of its own. Without these margins, a small phone gives no sign of the field below the fold.
const styles = StyleSheet.create({ switch: { marginTop: -space.sm, marginBottom: -space.lg } });
