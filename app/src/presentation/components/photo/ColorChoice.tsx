import { quietFabrics, type Fabric, type FabricLook } from '@pressleaf/core';
import { PHOTO_LIMITS } from '@pressleaf/core/photo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { showToast } from '../../store/toastStore';
import { photoStrings } from '../../strings/photo';
import { myFabricStrings } from '../../strings/shelves';
import { space } from '../../theme';
import Text from '../common/basics/Text';
import ChipRow from '../common/buttons/ChipRow';
import FamilyStripes from '../fabricPicker/FamilyStripes';

const strings = photoStrings.pieces;
const MODES = ['true', 'values', 'mine'] as const;
/** Those that run from light to dark. */
const FAMILIES = ['Brown', 'Gray', 'Blue', 'Indigo', 'Teal', 'Green', 'Purple', 'Pink', 'Red', 'Orange'];

export interface Colors {
  readonly mode: (typeof MODES)[number];
  /** For values of one color. */
  readonly family: string;
}

export const TRUE_COLOR: Colors = { mode: 'true', family: 'Brown' };

const inFamily = (fabrics: readonly Fabric[], family: string): Fabric[] =>
  fabrics.filter(({ colorFamily }) => colorFamily === family);

/** The fabrics that a photo may use. */
export function fabricsFor(
  { mode, family }: Colors,
  batiks: readonly Fabric[],
  mine: readonly FabricLook[],
): readonly FabricLook[] {
  if (mode === 'mine') return mine;
  return quietFabrics(mode === 'values' ? inFamily(batiks, family) : batiks);
}

interface Props {
  readonly colors: Colors;
  readonly myFabricCount: number;
  readonly onChange: (colors: Colors) => void;
}

export default function ColorChoice({ colors, myFabricCount, onChange }: Props): ReactElement {
  const { fabrics } = useCatalog();
  function chooseMode(mode: Colors['mode']): void {
    const least = PHOTO_LIMITS.fabrics.min;
    if (mode === 'mine' && myFabricCount < least) showToast(myFabricStrings.tooFew(least));
    else onChange({ ...colors, mode });
  }
  return (
    <View style={styles.rows}>
      <ChipRow
        label={strings.tabs.colors}
        options={MODES.map(value => ({ value, label: strings.colors[value] }))}
        value={colors.mode}
        onChange={chooseMode}
      />
      {colors.mode === 'values' ? (
        <ChipRow
          label={strings.family}
          options={FAMILIES.map(value => ({
            value,
            label: value,
            leading: <FamilyStripes fabrics={inFamily(fabrics, value)} />,
          }))}
          value={colors.family}
          onChange={family => onChange({ ...colors, family })}
        />
      ) : (
        <Text variant="small" tone="muted" style={styles.hint}>
          {colors.mode === 'mine' ? strings.mineHint : strings.trueHint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm, paddingTop: space.xs },
  hint: { paddingHorizontal: space.lg },
});
