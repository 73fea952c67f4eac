import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isLocked, useEditor, type EditorProps, type EditorState } from '../../../store/editorStore';
import { colors, space } from '../../../theme';
import { back, duplicate, flipH, flipV, forward, remove, unlock } from '../tools/objectTools';
import type { Tool } from '../tools/tool';
import ToolButton from '../tools/ToolButton';
import * as workspace from '../tools/workspaceTools';

const { motifs, fabric, borders, layers, palette, size, adjust, more } = workspace;
const { lettering, draw, pick, values, snap, history } = workspace;

const ROOMY_WIDTH = 320;

type Rows = readonly [readonly Tool[], readonly Tool[]];

// Both rows are always there, so selecting never resizes the canvas.
const QUILT_ROWS: Rows = [
  [lettering, draw, pick, values, snap, history],
  [motifs, fabric, borders, layers, palette, size],
];
const OBJECT_ROWS: Rows = [
  [flipH, flipV, forward, back, duplicate, remove],
  [motifs, fabric, borders, layers, adjust, more],
];
const LOCKED_ROWS: Rows = [[flipH, flipV, forward, back, duplicate, unlock], OBJECT_ROWS[1]];

function rowsFor({ selected }: EditorState): Rows {
  if (selected.length === 0) return QUILT_ROWS;
  return isLocked(selected) ? LOCKED_ROWS : OBJECT_ROWS;
}

interface Props extends EditorProps {
  readonly beside: boolean;
  readonly width: number;
}

export default function Toolbar({ editor, beside, width }: Props): ReactElement {
  const rows = useEditor(editor, rowsFor);
  // Equal columns where the labels allow. With large text, each takes what it needs.
  const roomy = width / useWindowDimensions().fontScale >= ROOMY_WIDTH;
  const inRow = useMemo(() => [styles.tool, roomy && { minWidth: Math.min(width / 6 - 3, 96) }], [roomy, width]);
  const buttons = (tools: readonly Tool[]): ReactElement[] =>
    tools.map(tool => <ToolButton key={tool.name} editor={editor} tool={tool} style={beside ? styles.cell : inRow} />);
  if (beside)
    return (
      <ScrollView role="toolbar" contentContainerStyle={styles.grid}>
        {buttons(rows.flat())}
      </ScrollView>
    );
  return (
    <View role="toolbar">
      {rows.map((tools, index) => (
        <ScrollView
          key={index}
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          style={styles.row}
          contentContainerStyle={styles.tools}
        >
          {buttons(tools)}
        </ScrollView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, borderTopWidth: 1, borderTopColor: colors.border },
  tools: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xxs, paddingVertical: space.xs },
  tool: { flexGrow: 1, maxWidth: 96, paddingHorizontal: space.xxs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  cell: { width: '33.3%', minHeight: 56 },
});
