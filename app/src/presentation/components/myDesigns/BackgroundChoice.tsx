import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { commonStrings } from '../../strings/common';
import { designStrings as strings } from '../../strings/designs';
import { colors, radius, space } from '../../theme';
import Button from '../common/Button';
import Section from '../common/Section';
import Sheet from '../common/Sheet';
import Tappable from '../common/Tappable';
import { toggledProps } from '../common/toggledProps';
import FabricPicker from '../fabricPicker/FabricPicker';
import FabricSwatch from '../fabricPicker/FabricSwatch';

/** Quiet cloths that most motifs show well on. The first is the default. */
export const BACKGROUND_IDS = [
  'dawn',
  'sky',
  'parch',
  'white',
  'sage',
  'lake',
  'sea',
  'sunset',
  'indigo',
  'black',
] as const;
const NONE_YET: readonly string[] = [];
const SWATCH_SIDE = 58;

interface Props {
  readonly fabricId: string;
  readonly onChange: (fabricId: string) => void;
}

export default function BackgroundChoice({ fabricId, onChange }: Props): ReactElement {
  const catalog = useCatalog();
  const [browsing, setBrowsing] = useState(false);
  const offered: string[] = BACKGROUND_IDS.filter(id => !catalog.fabric(id)?.discontinued);
  const shown = offered.includes(fabricId) ? offered : [fabricId, ...offered.slice(0, -1)];
  const close = (): void => setBrowsing(false);
  return (
    <Section title={strings.background} hint={catalog.fabric(fabricId)?.name}>
      <View style={styles.swatches}>
        {shown.map(id => (
          <Tappable
            key={id}
            aria-label={catalog.fabric(id)?.name}
            {...toggledProps(id === fabricId)}
            onPress={() => onChange(id)}
            style={[styles.swatch, id === fabricId && styles.chosen]}
          >
            <FabricSwatch fabricId={id} size={SWATCH_SIDE} />
          </Tappable>
        ))}
      </View>
      <Button variant="secondary" icon={SwatchBook} label={strings.allFabrics} onPress={() => setBrowsing(true)} />
      <Sheet
        visible={browsing}
        height="tall"
        title={strings.background}
        onClose={close}
        footer={<Button label={commonStrings.done} onPress={close} />}
      >
        <FabricPicker selectedId={fabricId} inQuiltIds={NONE_YET} onPick={onChange} />
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  swatch: { padding: 3, borderRadius: radius.control, borderWidth: 2, borderColor: colors.clear },
  chosen: { borderColor: colors.accent },
});
