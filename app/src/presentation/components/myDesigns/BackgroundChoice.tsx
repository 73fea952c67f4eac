import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { onSaleFabricId } from '../../../data/catalog/onSale';
import { listedFabric, type ListedFabric } from '../../../data/catalog/ownListings';
import { useCatalog } from '../../hooks/useCatalog';
import { useContainerSize } from '../../hooks/useContainerSize';
import { commonStrings } from '../../strings/common';
import { designStrings as strings } from '../../strings/designs';
import { space } from '../../theme';
import Button from '../common/buttons/Button';
import Section from '../common/layout/Section';
import Sheet from '../common/overlays/Sheet';
import FabricPicker from '../fabricPicker/FabricPicker';
import FabricPreviewSheet from '../fabricPicker/FabricPreviewSheet';
import FabricTile from '../fabricPicker/FabricTile';

/** Quiet cloths that most motifs show well on. */
const BACKGROUND_IDS = ['dawn', 'sky', 'parch', 'white', 'sage', 'lake', 'sea', 'sunset', 'indigo', 'black'] as const;
const NONE_YET: readonly string[] = [];
/** From this width the ten stand in one row, and below it in two. */
const ONE_ROW_WIDTH = 520;

function swatchSide(width: number): number {
  const columns = BACKGROUND_IDS.length / (width < ONE_ROW_WIDTH ? 2 : 1);
  return Math.floor((width + space.sm) / columns) - space.sm;
}

/** Those that are still sold, the default first. If none is, the nearest that is takes their place. */
export function useBackgroundIds(): [string, ...string[]] {
  const catalog = useCatalog();
  return useMemo(() => {
    const [first, ...others] = BACKGROUND_IDS.filter(id => !catalog.fabric(id)?.discontinued);
    return [first ?? onSaleFabricId(BACKGROUND_IDS[0], catalog), ...others];
  }, [catalog]);
}

interface Props {
  readonly fabricId: string;
  readonly onChange: (fabricId: string) => void;
}

export default function BackgroundChoice({ fabricId, onChange }: Props): ReactElement {
  const catalog = useCatalog();
  const [browsing, setBrowsing] = useState(false);
  const [previewed, setPreviewed] = useState<ListedFabric>();
  const [container, onLayout] = useContainerSize();
  const offered = useBackgroundIds();
  const shown = offered.includes(fabricId) ? offered : [fabricId, ...offered.slice(0, -1)];
  const close = (): void => setBrowsing(false);
  return (
    <Section title={strings.background} hint={listedFabric(catalog, fabricId)?.name}>
      <View onLayout={onLayout} style={styles.swatches}>
        {container &&
          shown
            .flatMap(id => listedFabric(catalog, id) ?? [])
            .map(fabric => (
              <FabricTile
                key={fabric.id}
                fabric={fabric}
                side={swatchSide(container.width)}
                selected={fabric.id === fabricId}
                onPick={onChange}
                onPreview={setPreviewed}
              />
            ))}
      </View>
      {previewed && <FabricPreviewSheet fabric={previewed} onPick={onChange} onClose={() => setPreviewed(undefined)} />}
      <Button variant="secondary" icon={SwatchBook} label={strings.allFabrics} onPress={() => setBrowsing(true)} />
      {browsing && (
        <Sheet
          height="tall"
          title={strings.background}
          onClose={close}
          footer={<Button label={commonStrings.done} onPress={close} />}
        >
          <FabricPicker selectedId={fabricId} inQuiltIds={NONE_YET} onPick={onChange} />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
