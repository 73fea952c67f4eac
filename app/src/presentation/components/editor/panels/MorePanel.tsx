import { unitsOf } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLocked, useEditor, type EditorProps } from '../../../store/editorStore';
import { nameOfPieces } from '../../../strings/editor';
import { panelStrings } from '../../../strings/editorPanels';
import { space } from '../../../theme';
import Text from '../../common/basics/Text';
import { ALIGN_TOOLS } from '../tools/alignTools';
import * as tools from '../tools/objectTools';
import type { Tool } from '../tools/tool';
import ToolButton from '../tools/ToolButton';
import { pickMore, snap, values } from '../tools/workspaceTools';
import Panel from './Panel';

export default function MorePanel({ editor }: EditorProps): ReactElement {
  const selected = useEditor(editor, state => state.selected);
  const several = unitsOf(selected).length > 1;
  const grid = (shown: readonly Tool[]): ReactElement => (
    <View style={styles.grid}>
      {shown.map(tool => (
        <ToolButton key={tool.name} editor={editor} tool={tool} style={styles.cell} />
      ))}
    </View>
  );
  return (
    <Panel editor={editor} title={nameOfPieces(selected)}>
      {grid([
        tools.toFront,
        tools.toBack,
        selected.every(piece => piece.placement.underBorders) ? tools.untuck : tools.tuck,
        isLocked(selected) ? tools.unlock : tools.lock,
        tools.quarterTurn,
        tools.wreath,
        tools.split,
        tools.removePiece,
        pickMore,
        !several && selected.some(piece => piece.placement.groupId !== null) ? tools.ungroup : tools.group,
        snap,
        values,
      ])}
      <Text variant="label" tone="muted">
        {several ? panelStrings.arrange.together : panelStrings.arrange.withBlock}
      </Text>
      {grid(ALIGN_TOOLS)}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -space.md },
  cell: { width: '25%', justifyContent: 'flex-start', paddingHorizontal: 0 },
});
