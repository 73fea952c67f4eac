import Camera from 'lucide-react-native/icons/camera';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSold, listedFabric, withMyFabrics, type ListedFabric } from '../../../data/catalog/ownListings';
import { fabricSearch } from '../../../data/catalog/search/fabricSearch';
import { fabricsByFamily } from '../../../data/catalog/shelves';
import { useCatalog } from '../../hooks/useCatalog';
import { useContainerSize } from '../../hooks/useContainerSize';
import { fabricStrings, pickerStrings } from '../../strings/pickers';
import { myFabricStrings } from '../../strings/shelves';
import { space } from '../../theme';
import Button from '../common/buttons/Button';
import type { ChipOption } from '../common/buttons/ChipRow';
import type { Section } from '../picker/gridRows';
import PickerBar from '../picker/PickerBar';
import PickerGrid from '../picker/PickerGrid';
import AddFabricSheet from '../shelves/AddFabricSheet';
import AddFabricTile from '../shelves/AddFabricTile';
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

type Shelf = 'mine' | 'inQuilt' | 'recent' | 'all' | `family ${string}`;

const LEAST_SWATCH_SIDE = 52;
/** Any shorter, and a second row of swatches is worth more than the bar that names the fabric. */
const ROOMY_HEIGHT = 210;

const ADD_TILE = { id: 'add a fabric' } as const;
type Tile = ListedFabric | typeof ADD_TILE;

const familyChip = ([family, fabrics]: [string, ListedFabric[]]): ChipOption<Shelf> => ({
  value: `family ${family}`,
  label: family,
  leading: <FamilyStripes fabrics={fabrics} />,
});

const Shelves = memo(function Shelves(props: FabricTries & Pick<Props, 'selectedId'>): ReactElement {
  const { selectedId, inQuiltIds, recentIds, pick } = props;
  const catalog = useCatalog();
  const [shelf, setShelf] = useState<Shelf>('all');
  const [query, setQuery] = useState('');
  const [previewed, setPreviewed] = useState<ListedFabric>();
  const [isAdding, setAdding] = useState(false);
  const [container, onLayout] = useContainerSize();
  const isRoomy = !container || container.height >= ROOMY_HEIGHT;
  const fabrics = withMyFabrics(catalog.fabrics, catalog.myFabrics);
  const families = fabricsByFamily(fabrics);
  const sought = query.trim();
  const listedIds = shelf === 'inQuilt' ? inQuiltIds : shelf === 'recent' ? recentIds : undefined;

  const found = useMemo(() => (sought ? fabricSearch(fabrics)(sought) : undefined), [fabrics, sought]);
  const sections = useMemo((): Section<Tile>[] => {
    if (found) return [{ items: found.items }, { title: fabricStrings.namesakes, items: found.namesakes }];
    if (listedIds) return [{ items: listedIds.flatMap(id => listedFabric(catalog, id) ?? []) }];
    if (shelf === 'mine') {
      const mine = fabrics.filter(fabric => !isSold(fabric));
      return mine.length > 0 ? [{ title: myFabricStrings.hint, items: [ADD_TILE, ...mine] }] : [];
    }
    if (shelf === 'all') return [...families].map(([title, items]) => ({ title, items }));
    return [...families].filter(([family]) => shelf === `family ${family}`).map(([, items]) => ({ items }));
  }, [catalog, fabrics, families, found, listedIds, shelf]);

  const renderTile = useCallback(
    (fabric: Tile, side: number) =>
      'name' in fabric ? (
        <FabricTile
          fabric={fabric}
          side={side}
          selected={fabric.id === selectedId}
          onPick={pick}
          onPreview={setPreviewed}
        />
      ) : (
        <AddFabricTile side={side} onPress={() => setAdding(true)} />
      ),
    [pick, selectedId],
  );

  const selected = selectedId ? listedFabric(catalog, selectedId) : undefined;
  return (
    <View onLayout={onLayout} style={styles.picker}>
      <PickerBar<Shelf>
        compact
        searchLabel={fabricStrings.search}
        searchHint={fabricStrings.searchHint}
        query={query}
        onQuery={setQuery}
        onSearchFocus={() => fabricSearch(fabrics)}
        shelvesLabel={fabricStrings.shelves}
        shelves={[
          { value: 'all', label: pickerStrings.all },
          { value: 'mine', label: myFabricStrings.shelf },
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
        emptyMessage={
          sought
            ? fabricStrings.empty.search(sought)
            : shelf === 'mine'
              ? myFabricStrings.empty
              : fabricStrings.empty.recent
        }
        emptyAction={
          !sought &&
          shelf === 'mine' && (
            <Button compact icon={Camera} label={myFabricStrings.add} onPress={() => setAdding(true)} />
          )
        }
      />
      {isRoomy && selected && <SelectedFabricBar fabric={selected} onPreview={setPreviewed} />}
      {previewed && (
        <FabricPreviewSheet
          fabric={previewed}
          selected={previewed.id === selectedId}
          onPick={pick}
          onClose={() => setPreviewed(undefined)}
        />
      )}
      {isAdding && <AddFabricSheet onClose={() => setAdding(false)} />}
    </View>
  );
});

/** Fills its parent, which may be a short panel under the quilt. */
export default function FabricPicker({ selectedId, inQuiltIds, onPick }: Props): ReactElement {
  // The quilt shows a new fabric first, and the check mark follows.
  return <Shelves {...useDeferredValue({ selectedId, ...useFabricTries(selectedId, inQuiltIds, onPick) })} />;
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
