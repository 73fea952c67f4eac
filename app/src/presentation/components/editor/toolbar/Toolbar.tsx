import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBarTextScale } from '../../../hooks/useBarTextScale';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { colors, space } from '../../../theme';
import { OBJECT_ROWS, QUILT_ROWS } from './buttons';
import CommandButton from './CommandButton';

export const TOOLBAR_ROW_HEIGHT = 59;

/** The widths that six labels need at the usual text size: side by side, and in equal columns. */
const SIX_ACROSS = { tight: 320, equal: 380 };

interface Props extends EditorProps {
  readonly beside: boolean;
  readonly width: number;
}

/**
 * Two rows of six, or three rows of four beside the quilt and where large text needs them.
 * It is as tall whatever is selected, so that selecting never resizes the canvas.
 */
export default function Toolbar({ editor, beside, width }: Props): ReactElement {
  const rows = useEditor(editor, state => (state.selected.length > 0 ? OBJECT_ROWS : QUILT_ROWS));
  const room = width / useBarTextScale();
  const sixAcross = room >= SIX_ACROSS.equal ? styles.equal : styles.tight;
  const wraps = beside || room < SIX_ACROSS.tight;
  return (
    <View role="toolbar">
      {(wraps ? [rows.flat()] : rows).map((row, index) => (
        <View key={index} style={[styles.row, wraps && styles.wrapped]}>
          {row.map(button => (
            <CommandButton
              key={button.name}
              editor={editor}
              button={button}
              style={wraps ? styles.quarter : sixAcross}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOOLBAR_ROW_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  wrapped: { flexWrap: 'wrap' },
  equal: { flex: 1, maxWidth: 96, paddingHorizontal: 0 },
  tight: { flexGrow: 1, paddingHorizontal: space.xxs },
  // A little under a quarter, so that one long label can take more than its share.
  quarter: { minWidth: '24%', paddingHorizontal: 0 },
});
