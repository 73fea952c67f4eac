import {
  counted,
  selectObjects,
  selectPiece,
  setLocked,
  toggleSelected,
  type PlacedPiece,
  type Selection,
} from '@pressleaf/core';
import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openBorders } from '../../../../domain/editor/commands/navigationCommands';
import { isLocked } from '../../../../domain/editor/editState';
import { nameOfPieces, partNames } from '../../../../domain/editor/names';
import {
  layerRows,
  moveRow,
  selectedRowIndex,
  type LayerRow,
  type UnitRow,
} from '../../../../domain/editor/panels/layerRows';
import { stepLabel } from '../../../../domain/editor/stepNames';
import { selectSeveralTool } from '../../../../domain/editor/tools/selectSeveralTool';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { panelStrings } from '../../../strings/editorPanels';
import { colors, radius, size, space } from '../../../theme';
import IconButton from '../../common/buttons/IconButton';
import Tappable from '../../common/buttons/Tappable';
import FabricSwatch from '../../fabricPicker/FabricSwatch';
import PiecesPicture from '../../quilt/PiecesPicture';
import Panel from './Panel';
import PanelRow from './PanelRow';

const strings = panelStrings.layers;
const PICTURE_SIDE = size.target - 2 * space.xs;

const thumbnail = (pieces: readonly PlacedPiece[]): ReactElement => (
  <View style={styles.thumbnail}>
    <PiecesPicture pieces={pieces} width={PICTURE_SIDE} height={PICTURE_SIDE} />
  </View>
);

interface LayerProps<Row> extends EditorProps {
  readonly row: Row;
  /** Lists the object's pieces, or stops listing them. */
  readonly onToggle: (key: string) => void;
}

function UnitLayer({ editor, row, onToggle }: LayerProps<UnitRow>): ReactElement {
  const { pieces, unit } = row;
  const name = nameOfPieces(editor.state.design, pieces);
  const ids = unit.pieces.map(piece => piece.placement.objectId);
  const locked = isLocked(unit.pieces);

  const select = (): void => {
    const { design } = editor.state;
    if (editor.tool.state.factory === selectSeveralTool)
      return editor.select(toggleSelected(editor.state, pieces[0].placement.objectId));
    editor.select(selectObjects(design, ids));
    onToggle(row.key);
  };
  const toggleLock = (): void =>
    void editor.edit(stepLabel(locked ? 'unlock' : 'lock', name), ({ design }) => setLocked(design, ids, !locked));

  return (
    <PanelRow
      title={name}
      detail={pieces.length < unit.pieces.length ? strings.partOfGroup : counted(pieces.length, 'piece')}
      picture={thumbnail(pieces)}
      selected={row.selected}
      onPress={select}
    >
      <IconButton
        icon={ChevronUp}
        label={strings.raise(name)}
        disabled={locked || !row.inFront}
        onPress={() => moveRow(editor, row, 'front')}
      />
      <IconButton
        icon={ChevronDown}
        label={strings.lower(name)}
        disabled={locked || !row.behind}
        onPress={() => moveRow(editor, row, 'back')}
      />
      <IconButton
        icon={locked ? Lock : LockOpen}
        tone="muted"
        label={strings.lock(name)}
        selected={locked}
        onPress={toggleLock}
      />
    </PanelRow>
  );
}

function Layer({ editor, row, onToggle }: LayerProps<LayerRow>): ReactElement {
  if (row.kind === 'unit') return <UnitLayer editor={editor} row={row} onToggle={onToggle} />;
  if (row.kind === 'piece') {
    const { piece, placement } = row.piece;
    const picking = (): Selection => selectPiece(editor.state.design, placement);
    return (
      <PanelRow
        indented
        title={piece.name}
        picture={thumbnail([row.piece])}
        selected={row.selected}
        onPress={() => editor.select(picking())}
      >
        <Tappable
          once
          aria-label={panelStrings.fabricOf(piece.name)}
          onPress={() => editor.panels.openFabrics(picking())}
          style={styles.swatch}
        >
          <FabricSwatch fabricId={placement.fabricId} size={PICTURE_SIDE} />
        </Tappable>
      </PanelRow>
    );
  }
  const isBorders = row.kind === 'borders';
  return (
    <PanelRow
      title={isBorders ? strings.borders : partNames.background}
      picture={<FabricSwatch fabricId={row.fabricId} size={size.target} />}
      selected={row.selected}
      onPress={() => (isBorders ? openBorders.run(editor) : editor.select({ kind: 'background' }))}
    />
  );
}

export default function LayersPanel({ editor }: EditorProps): ReactElement {
  const [openedKey, setOpenedKey] = useState<string | null>(null);
  const toggle = (key: string): void => setOpenedKey(opened => (opened === key ? null : key));
  const rows = layerRows(
    useEditor(editor, state => state),
    openedKey,
  );
  const [firstShown] = useState(() => Math.max(0, selectedRowIndex(rows) - 1));
  return (
    <Panel
      bare
      editor={editor}
      title={strings.title}
      subtitle={rows.some(row => row.kind === 'unit') ? strings.subtitle : strings.empty}
    >
      <FlashList
        data={rows}
        initialScrollIndex={firstShown}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <Layer editor={editor} row={item} onToggle={toggle} />}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  thumbnail: { padding: space.xs, borderRadius: radius.chip, backgroundColor: colors.mat },
  swatch: { padding: space.xs },
});
