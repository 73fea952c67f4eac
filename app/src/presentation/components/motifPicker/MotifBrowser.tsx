import { clamp } from '@pressleaf/core';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import type { ListedMotif } from '../../../data/catalog';
import { motifIndex } from '../../../data/catalog/search';
import { useCatalog } from '../../hooks/useCatalog';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { usePickerStore } from '../../store/pickerStore';
import { motifStrings } from '../../strings/pickers';
import { space } from '../../theme';
import type { GridPlace } from '../picker/gridRows';
import PickerBar from '../picker/PickerBar';
import PickerGrid from '../picker/PickerGrid';
import { motifShelves } from './motifShelves';
import MotifTile, { ROOMY_SIDE, TILE_TEXT_SCALE } from './MotifTile';

interface Props {
  readonly onPick: (motif: ListedMotif) => void;
  readonly onPreview: (motif: ListedMotif) => void;
}

interface Bookmark {
  readonly shelf?: string;
  readonly query: string;
  readonly place?: GridPlace;
}

/** Outlives the sheet, so that the picker reopens where it was left. */
const useBookmark = create<Bookmark>(() => ({ query: '' }));

const LEAST_TILE_SIDE = 90;
const WIDE_SCREEN = 380;

export default function MotifBrowser({ onPick, onPreview }: Props): ReactElement {
  const { motifs } = useCatalog();
  const { width, fontScale } = useWindowDimensions();
  const short = useIsShortScreen();
  const recentIds = usePickerStore(state => state.recentMotifIds);
  const starredIds = usePickerStore(state => state.starredMotifIds);
  const chosenShelf = useBookmark(bookmark => bookmark.shelf);
  const query = useBookmark(bookmark => bookmark.query);
  const sought = query.trim();

  const shelves = useMemo(() => motifShelves(motifs, recentIds, starredIds), [motifs, recentIds, starredIds]);
  const shelf = shelves.find(({ value }) => value === chosenShelf) ?? shelves[0];
  const sections = useMemo(
    () => (sought ? [{ items: motifIndex(motifs).search(sought) }] : shelf.sections()),
    [motifs, shelf, sought],
  );
  const renderTile = useCallback(
    (motif: ListedMotif, side: number) => <MotifTile motif={motif} side={side} onPick={onPick} onPreview={onPreview} />,
    [onPick, onPreview],
  );

  return (
    <>
      <PickerBar
        compact={short}
        searchLabel={motifStrings.search}
        query={query}
        onQuery={typed => useBookmark.setState({ query: typed, place: undefined })}
        onSearchFocus={() => motifIndex(motifs)}
        shelvesLabel={motifStrings.shelves}
        shelves={shelves}
        shelf={shelf.value}
        onShelf={chosen => useBookmark.setState({ shelf: chosen, place: undefined })}
      />
      <PickerGrid
        shelfKey={`${shelf.value}/${sought}`}
        sections={sections}
        renderTile={renderTile}
        leastTileSide={
          (width < WIDE_SCREEN ? LEAST_TILE_SIDE : ROOMY_SIDE) * clamp(fontScale, { min: 1, max: TILE_TEXT_SCALE })
        }
        gap={space.sm}
        startAt={useBookmark.getState().place}
        onMove={place => useBookmark.setState({ place })}
        emptyMessage={sought ? motifStrings.empty.search(sought) : shelf.emptyMessage}
      />
    </>
  );
}
