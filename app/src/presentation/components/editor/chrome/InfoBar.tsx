import { fabricIdsOf, formatFacts, measureQuilt } from '@pressleaf/core';
import Info from 'lucide-react-native/icons/info';
import Redo from 'lucide-react-native/icons/redo-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { dotted } from '../../../strings/common';
import { editorStrings } from '../../../strings/editor';
import { panelStrings } from '../../../strings/editorPanels';
import { colors, size, space } from '../../../theme';
import Icon from '../../common/basics/Icon';
import Text from '../../common/basics/Text';
import IconButton from '../../common/buttons/IconButton';
import Tappable from '../../common/buttons/Tappable';

function InfoBox({ editor }: EditorProps): ReactElement {
  const design = useEditor(editor, state => state.design);
  const [finished, ...counts] = formatFacts(measureQuilt(design));
  const catalog = useEditor(editor, state => state.catalog);
  const discontinued = fabricIdsOf(design).filter(id => catalog.fabric(id)?.discontinued).length;
  const warning = discontinued > 0 ? panelStrings.info.discontinuedCount(discontinued) : undefined;
  // With large text, the figures need the icon's room to keep to two lines.
  const hasIcon = !useIsLargeText();
  return (
    <Tappable
      aria-label={panelStrings.info.open([finished, ...counts].concat(warning ?? []).join(', '))}
      onPress={() => editor.panels.openSheet('info')}
      style={styles.box}
    >
      {hasIcon && <Icon icon={warning ? TriangleAlert : Info} tone={warning ? 'danger' : 'accent'} size={20} />}
      <View style={styles.figures}>
        <Text variant="label">{finished}</Text>
        {warning && (
          <Text variant="label" tone="danger">
            {warning}
          </Text>
        )}
        <Text variant="small" tone="muted">
          {dotted(...counts)}
        </Text>
      </View>
    </Tappable>
  );
}

/** The live info box, with undo and redo. */
export default function InfoBar({ editor }: EditorProps): ReactElement {
  const canUndo = useEditor(editor, ({ history }) => history.position > 0);
  const canRedo = useEditor(editor, ({ history }) => history.position < history.steps.length);
  return (
    <View style={styles.bar}>
      <InfoBox editor={editor} />
      <IconButton icon={Undo} label={editorStrings.undo} disabled={!canUndo} onPress={() => editor.travel(-1)} />
      <IconButton icon={Redo} label={editorStrings.redo} disabled={!canRedo} onPress={() => editor.travel(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs, backgroundColor: colors.card },
  box: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
  },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
