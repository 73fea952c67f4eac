import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { colors, space } from '../../../theme';
import { OBJECT_ROWS, QUILT_ROWS, type EditorButton } from './buttons';
import CommandButton from './CommandButton';

export const TOOLBAR_ROW_HEIGHT = 59;
const ROOMY_WIDTH = 360;

interface Props extends EditorProps {
  readonly beside: boolean;
  readonly width: number;
}

/** Both rows are always there, so that selecting never resizes the canvas. */
export default function Toolbar({ editor, beside, width }: Props): ReactElement {
  const rows = useEditor(editor, state => (state.selected.length > 0 ? OBJECT_ROWS : QUILT_ROWS));
  // Equal columns where the labels allow. With large text, each takes what it needs.
  const roomy = width / useWindowDimensions().fontScale >= ROOMY_WIDTH;
  const inRow = useMemo(() => [styles.tool, roomy && { minWidth: Math.min(width / 6 - 3, 96) }], [roomy, width]);
  const buttons = (row: readonly EditorButton[]): ReactElement[] =>
    row.map(button => (
      <CommandButton key={button.name} editor={editor} button={button} style={beside ? styles.cell : inRow} />
    ));
  if (beside)
    return (
      <ScrollView role="toolbar" contentContainerStyle={styles.grid}>
        {buttons(rows.flat())}
      </ScrollView>
    );
  return (
    <View role="toolbar">
      {rows.map((row, index) => (
        <ScrollView
          key={index}
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          style={styles.row}
          contentContainerStyle={styles.tools}
        >
          {buttons(row)}
        </ScrollView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, minHeight: TOOLBAR_ROW_HEIGHT, borderTopWidth: 1, borderTopColor: colors.border },
  tools: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xxs, paddingVertical: space.xs },
  tool: { flexGrow: 1, maxWidth: 96, paddingHorizontal: space.xxs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  cell: { width: '33.3%', minHeight: 56 },
});
