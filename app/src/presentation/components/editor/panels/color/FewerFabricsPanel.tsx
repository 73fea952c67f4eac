import { counted, fabricIdsOf, fewestFabrics, formatMoney, type Design } from '@pressleaf/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOfFabric } from '../../../../../domain/editor/names';
import { settledDesign } from '../../../../../domain/editor/panels/Recoloring';
import { useEditor, type EditorProps } from '../../../../hooks/useEditor';
import { useMaterials } from '../../../../hooks/useWorkedOut';
import { dotted } from '../../../../strings/common';
import { panelStrings } from '../../../../strings/editorPanels';
import { colors, size, space } from '../../../../theme';
import Text from '../../../common/basics/Text';
import ChipRow from '../../../common/buttons/ChipRow';
import IconButton from '../../../common/buttons/IconButton';
import SidewaysRow from '../../../common/layout/SidewaysRow';
import Panel from '../Panel';
import PinnableSwatch from './PinnableSwatch';

const strings = panelStrings.fewerFabrics;
const USUAL_COUNTS = [20, 16, 14, 12, 10, 8, 6, 4];

function Cost({ design, before }: { readonly design: Design; readonly before: Design }): ReactElement {
  const { result, isCurrent } = useMaterials(design);
  const earlier = useMaterials(before);
  const savedCents = result && earlier.result && earlier.isCurrent ? earlier.result.costCents - result.costCents : 0;
  const saving = savedCents > 0 ? [strings.saving(formatMoney(savedCents))] : [];
  return (
    <Text testID="fabric-cost" aria-busy={!isCurrent} variant="small" tone={isCurrent ? 'text' : 'muted'} centered>
      {result ? dotted(strings.cost(formatMoney(result.costCents)), ...saving) : strings.measuring}
    </Text>
  );
}

/** Each count is worked out from the quilt as it was when the panel opened, so stepping back up loses nothing. */
export default function FewerFabricsPanel({ editor }: EditorProps): ReactElement {
  const design = useEditor(editor, state => state.design);
  const before = useEditor(editor, settledDesign);
  const catalog = useEditor(editor, state => state.catalog);
  const fewest = useMemo(() => fewestFabrics(before, catalog), [before, catalog]);
  const [allIds, keptIds] = [fabricIdsOf(before), fabricIdsOf(design)];
  const count = keptIds.length;
  const shortcuts = USUAL_COUNTS.filter(usual => usual >= fewest && usual < allIds.length);
  const hasPins = before.pinnedFabricIds.length + before.pinnedObjectIds.length > 0;
  const tryCount = (wanted: number): void => editor.recoloring.tryFabricCount(wanted);
  return (
    <Panel editor={editor} title={strings.title}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={strings.fewer}
          disabled={count <= fewest}
          onPress={() => tryCount(count - 1)}
          style={styles.step}
        />
        <View aria-live="polite" style={styles.figures}>
          <Text variant="heading" centered>
            {counted(count, 'fabric')}
          </Text>
          <Cost design={design} before={before} />
        </View>
        <IconButton
          icon={Plus}
          label={strings.more}
          disabled={count >= allIds.length}
          onPress={() => tryCount(count + 1)}
          style={styles.step}
        />
      </View>
      {shortcuts.length > 0 && (
        <View style={styles.shortcuts}>
          <ChipRow
            label={strings.shortcuts}
            options={shortcuts.map(value => ({ value, label: String(value) }))}
            value={count}
            onChange={tryCount}
          />
        </View>
      )}
      <Text variant="small" tone="muted">
        {count <= fewest && hasPins ? strings.restPinned : strings.pinHint}
      </Text>
      <SidewaysRow label={panelStrings.info.fabrics} inView={8}>
        {allIds.map(fabricId => (
          <PinnableSwatch
            key={fabricId}
            fabricId={fabricId}
            name={nameOfFabric({ design: before, catalog }, fabricId)}
            pinned={before.pinnedFabricIds.includes(fabricId)}
            dropped={!keptIds.includes(fabricId)}
            onPress={() => editor.recoloring.toggleFabricPin(fabricId)}
          />
        ))}
      </SidewaysRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  step: { width: size.control, height: size.control, borderWidth: 1, borderColor: colors.outline },
  figures: { flex: 1, paddingHorizontal: space.xs },
  shortcuts: { marginHorizontal: -space.lg },
});
