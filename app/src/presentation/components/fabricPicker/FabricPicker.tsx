import type { Fabric } from '@pressleaf/core';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fabricSearch } from '../../../data/catalog/search/fabricSearch';
import { fabricsByFamily } from '../../../data/catalog/shelves';
import { useCatalog } from '../../hooks/useCatalog';
import { useContainerSize } from '../../hooks/useContainerSize';
import { fabricStrings, pickerStrings } from '../../strings/pickers';
import { space } from '../../theme';
import type { ChipOption } from '../common/buttons/ChipRow';
import type { Section } from '../picker/gridRows';
import PickerBar from '../picker/PickerBar';
import PickerGrid from '../picker/PickerGrid';
import FabricPreviewSheet from './FabricPreviewSheet';
import FabricTile from './FabricTile';
import FamilyStripes from './FamilyStripes';
import SelectedFabricBar from './SelectedFabricBar';
import { useFabricTries, type FabricTries } from './useFabricTries';

interface Props {
  readonly selectedId: string | undefined;
  readonly inQuiltIds: readonly string[];
  readonly onPick: (fabricId: string) => void;
}

type Shelf = 'inQuilt' | 'recent' | 'all' | `family ${string}`;

const LEAST_SWATCH_SIDE = 52;
/** Any shorter, and a second row of swatches is worth more than the bar that names the fabric. */
const ROOMY_HEIGHT = 210;

const familyChip = ([family, fabrics]: [string, Fabric[]]): ChipOption<Shelf> => ({
  value: `family ${family}`,
  label: family,
  leading: <FamilyStripes fabrics={fabrics} />,
});

const Shelves = memo(function Shelves(props: FabricTries & Pick<Props, 'selectedId'>): ReactElement {
  const { selectedId, inQuiltIds, recentIds, pick } = props;
  const catalog = useCatalog();
  const [shelf, setShelf] = useState<Shelf>('all');
  const [query, setQuery] = useState('');
  const [previewed, setPreviewed] = useState<Fabric>();
  const [container, onLayout] = useContainerSize();
  const isRoomy = !container || container.height >= ROOMY_HEIGHT;
  const families = fabricsByFamily(catalog.fabrics);
  const sought = query.trim();
  const listedIds = shelf === 'inQuilt' ? inQuiltIds : shelf === 'recent' ? recentIds : undefined;

  const found = useMemo(() => (sought ? fabricSearch(catalog.fabrics)(sought) : undefined), [catalog, sought]);
  const sections = useMemo((): Section<Fabric>[] => {
    if (found) return [{ items: found.items }, { title: fabricStrings.namesakes, items: found.namesakes }];
    if (listedIds) return [{ items: listedIds.flatMap(id => catalog.fabric(id) ?? []) }];
    if (shelf === 'all') return [...families].map(([title, items]) => ({ title, items }));
    return [...families].filter(([family]) => shelf === `family ${family}`).map(([, items]) => ({ items }));
  }, [catalog, families, found, listedIds, shelf]);

  const renderTile = useCallback(
    (fabric: Fabric, side: number) => (
      <FabricTile
        fabric={fabric}
        side={side}
        selected={fabric.id === selectedId}
        onPick={pick}
        onPreview={setPreviewed}
      />
    ),
    [pick, selectedId],
  );

  const selected = selectedId ? catalog.fabric(selectedId) : undefined;
  return (
    <View onLayout={onLayout} style={styles.picker}>
      <PickerBar<Shelf>
        compact
        searchLabel={fabricStrings.search}
        searchHint={fabricStrings.searchHint}
        query={query}
        onQuery={setQuery}
        onSearchFocus={() => fabricSearch(catalog.fabrics)}
        shelvesLabel={fabricStrings.shelves}
        shelves={[
          { value: 'all', label: pickerStrings.all },
          ...(inQuiltIds.length > 0 ? [{ value: 'inQuilt' as const, label: fabricStrings.inQuilt }] : []),
          { value: 'recent', label: pickerStrings.recent },
          ...[...families].map(familyChip),
        ]}
        shelf={shelf}
        onShelf={setShelf}
      />
      <PickerGrid
        dense
        shelfKey={`${shelf}/${sought}`}
        sections={sections}
        renderTile={renderTile}
        leastTileSide={LEAST_SWATCH_SIDE}
        gap={space.xs}
        startAt={
          selectedId && !sought ? { anchor: selectedId, offset: isRoomy ? -LEAST_SWATCH_SIDE / 2 : 0 } : undefined
        }
        followId={selectedId}
        note={found?.guess && pickerStrings.guessed(sought, found.guess)}
        emptyMessage={sought ? fabricStrings.empty.search(sought) : fabricStrings.empty.recent}
      />
      {isRoomy && selected && <SelectedFabricBar fabric={selected} onPreview={setPreviewed} />}
      {previewed && <FabricPreviewSheet fabric={previewed} onPick={pick} onClose={() => setPreviewed(undefined)} />}
    </View>
  );
});

/** Fills its parent, which may be a short panel under the quilt. */
export default function FabricPicker({ selectedId, inQuiltIds, onPick }: Props): ReactElement {
  // The quilt shows a new fabric first, and the check mark follows.
  return <Shelves {...useDeferredValue({ selectedId, ...useFabricTries(selectedId, inQuiltIds, onPick) })} />;
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
