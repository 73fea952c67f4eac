import {
  addBorder,
  borderRings,
  moveBorder,
  NO_SELECTION,
  removeBorder,
  resizeBorder,
  type Border,
} from '@pressleaf/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useContext, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { newId } from '../../../../data/newId';
import { contrastingFabricId } from '../../../../domain/editor/contrast';
import type { Editor } from '../../../../domain/editor/Editor';
import { partNames } from '../../../../domain/editor/names';
import { stepLabel } from '../../../../domain/editor/stepNames';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { panelStrings } from '../../../strings/editorPanels';
import { colors, radius, size, space } from '../../../theme';
import Text from '../../common/basics/Text';
import Button from '../../common/buttons/Button';
import IconButton from '../../common/buttons/IconButton';
import Tappable from '../../common/buttons/Tappable';
import { RevealContext } from '../../common/layout/ScrollArea';
import FabricSwatch from '../../fabricPicker/FabricSwatch';
import { BORDER_WIDTH } from './measures';
import NudgeField from './NudgeField';
import Panel from './Panel';

const strings = panelStrings.borders;
const FIRST_WIDTH_IN = 2;

function add(editor: Editor): void {
  const name = partNames.border(editor.state.design.borders.length + 1);
  editor.edit(stepLabel('add', name), ({ design, catalog }) => {
    const besideId = borderRings(design).pop()?.border.fabricId ?? design.backgroundFabricId;
    return addBorder(design, {
      id: newId(),
      widthIn: FIRST_WIDTH_IN,
      fabricId: contrastingFabricId(catalog, besideId),
    });
  });
}

interface RowProps extends EditorProps {
  readonly border: Border;
  readonly index: number;
  readonly count: number;
  /** It was added while the panel was open. */
  readonly isNew: boolean;
}

function BorderRow({ editor, border: { id, widthIn, fabricId }, index, count, isNew }: RowProps): ReactElement {
  const name = partNames.border(index + 1);
  const selected = useEditor(editor, ({ selection }) => selection.kind === 'border' && selection.borderId === id);
  const isLargeText = useIsLargeText();
  const row = useRef<View>(null);
  const area = useContext(RevealContext);
  const chooseFabric = (): void => editor.panels.openFabrics({ kind: 'border', borderId: id });
  const resize = (width: number, runKey?: string): string | undefined =>
    editor.attempt(stepLabel('resize', name), ({ design }) => resizeBorder(design, id, width), runKey);
  const move = (direction: 'inward' | 'outward'): void =>
    void editor.edit(stepLabel('move', name), ({ design }) => moveBorder(design, id, direction));
  const remove = (): void =>
    void editor.edit(stepLabel('remove', name), ({ design }) => ({
      design: removeBorder(design, id),
      selection: NO_SELECTION,
    }));
  return (
    <View
      ref={row}
      onLayout={() => ((isNew && index === count - 1) || selected) && area?.reveal(row.current)}
      role="group"
      aria-label={selected ? strings.selected(name) : name}
      style={[styles.row, isLargeText && styles.wider, selected && styles.selected]}
    >
      <Tappable once aria-label={panelStrings.fabricOf(name)} onPress={chooseFabric} style={styles.swatch}>
        <FabricSwatch fabricId={fabricId} size={size.target} />
        <View style={styles.number}>
          <Text variant="label" maxFontSizeMultiplier={1}>
            {index + 1}
          </Text>
        </View>
      </Tappable>
      <View style={styles.width}>
        <NudgeField hideLabel label={strings.width(name)} measure={BORDER_WIDTH} value={widthIn} onChange={resize} />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon={ChevronUp}
          label={strings.inward(name)}
          disabled={index === 0}
          onPress={() => move('inward')}
        />
        <IconButton
          icon={ChevronDown}
          label={strings.outward(name)}
          disabled={index === count - 1}
          onPress={() => move('outward')}
        />
        <IconButton once icon={Trash} tone="danger" label={strings.remove(name)} onPress={remove} />
      </View>
    </View>
  );
}

export default function BordersPanel({ editor }: EditorProps): ReactElement {
  const rings = borderRings(useEditor(editor, state => state.design));
  const [firstIds] = useState(() => rings.map(ring => ring.border.id));
  return (
    <Panel
      editor={editor}
      title={strings.title}
      subtitle={rings.length > 0 ? strings.subtitle : undefined}
      footer={<Button compact variant="secondary" icon={Plus} label={strings.add} onPress={() => add(editor)} />}
    >
      {rings.length === 0 && (
        <Text variant="small" tone="muted">
          {strings.empty}
        </Text>
      )}
      {rings.map(({ border }, index) => (
        <BorderRow
          key={border.id}
          editor={editor}
          border={border}
          index={index}
          count={rings.length}
          isNew={!firstIds.includes(border.id)}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginLeft: -space.xs, marginRight: -space.lg },
  wider: { marginLeft: -space.md },
  selected: { borderRadius: radius.control, backgroundColor: colors.accentTint },
  swatch: { minHeight: size.control, justifyContent: 'center', marginRight: space.xs },
  number: {
    position: 'absolute',
    alignSelf: 'center',
    minWidth: 24,
    alignItems: 'center',
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  width: { flex: 1, maxWidth: 200, flexDirection: 'row' },
  buttons: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
