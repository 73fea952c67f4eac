import { motifDifficulty, sumOf, type Difficulty } from '@pressleaf/core';
import Gauge from 'lucide-react-native/icons/gauge';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { create } from 'zustand';
import type { ListedMotif } from '../../../data/catalog';
import { withMyMotifs } from '../../../data/catalog/ownListings';
import { motifSearch } from '../../../data/catalog/search/motifSearch';
import { useCatalog } from '../../hooks/useCatalog';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { usePickerChoices } from '../../hooks/usePickerChoices';
import { motifStrings, pickerStrings } from '../../strings/pickers';
import { space } from '../../theme';
import IconButton from '../common/buttons/IconButton';
import DifficultyChips from '../picker/DifficultyChips';
import type { GridPlace, Section } from '../picker/gridRows';
import PickerBar from '../picker/PickerBar';
import PickerGrid from '../picker/PickerGrid';
import { motifShelves } from './motifShelves';
import MotifTile, { useLeastTileSide } from './MotifTile';

interface Props {
  readonly onPick: (motif: ListedMotif) => void;
  readonly onPreview: (motif: ListedMotif) => void;
}

interface Bookmark {
  readonly shelf?: string;
  readonly query: string;
  readonly difficulty: Difficulty | null;
  readonly place?: GridPlace;
}

/** Outlives the sheet, so that the picker reopens where it was left. */
const useBookmark = create<Bookmark>(() => ({ query: '', difficulty: null }));

export const useIsOnMyMotifs = (): boolean => useBookmark(({ shelf, query }) => shelf === 'mine' && !query);

const ofDifficulty = (sections: readonly Section<ListedMotif>[], difficulty: Difficulty): Section<ListedMotif>[] =>
  sections.map(section => ({ ...section, items: section.items.filter(item => motifDifficulty(item) === difficulty) }));

export default function MotifBrowser({ onPick, onPreview }: Props): ReactElement {
  const catalog = useCatalog();
  const motifs = withMyMotifs(catalog.motifs, catalog.myMotifs);
  const leastTileSide = useLeastTileSide();
  const short = useIsShortScreen();
  const recentIds = usePickerChoices(state => state.recentMotifIds);
  const starredIds = usePickerChoices(state => state.starredMotifIds);
  const chosenShelf = useBookmark(bookmark => bookmark.shelf);
  const query = useBookmark(bookmark => bookmark.query);
  const difficulty = useBookmark(bookmark => bookmark.difficulty);
  // The chips show for as long as one is chosen, so that nothing is hidden without a sign.
  const [isFiltering, setFiltering] = useState(difficulty !== null);
  const sought = query.trim();

  const shelves = useMemo(() => motifShelves(motifs, recentIds, starredIds), [motifs, recentIds, starredIds]);
  const shelf = shelves.find(({ value }) => value === chosenShelf) ?? shelves[0];
  const found = useMemo(() => (sought ? motifSearch(motifs)(sought) : undefined), [motifs, sought]);
  const unfiltered = useMemo(() => (found ? [{ items: found.items }] : shelf.sections()), [found, shelf]);
  const sections = useMemo(
    () => (difficulty ? ofDifficulty(unfiltered, difficulty) : unfiltered),
    [difficulty, unfiltered],
  );
  const renderTile = useCallback(
    (motif: ListedMotif, side: number) => <MotifTile motif={motif} side={side} onPick={onPick} onPreview={onPreview} />,
    [onPick, onPreview],
  );
  const setDifficulty = (chosen: Difficulty | null): void =>
    useBookmark.setState({ difficulty: chosen, place: undefined });
  const toggleFiltering = (): void => {
    setFiltering(!isFiltering);
    if (difficulty) setDifficulty(null);
  };

  function emptyMessage(): string | undefined {
    const others = sumOf(unfiltered, section => section.items.length);
    if (difficulty && others > 0) return motifStrings.empty.difficulty(difficulty, others);
    return sought ? motifStrings.empty.search(sought) : shelf.emptyMessage;
  }

  return (
    <>
      <PickerBar
        compact={short}
        searchLabel={motifStrings.search}
        query={query}
        onQuery={typed => useBookmark.setState({ query: typed, place: undefined })}
        onSearchFocus={() => motifSearch(motifs)}
        shelvesLabel={motifStrings.shelves}
        shelves={shelves}
        shelf={shelf.value}
        onShelf={chosen => useBookmark.setState({ shelf: chosen, place: undefined })}
        filterButton={
          <IconButton
            caption
            icon={Gauge}
            label={pickerStrings.difficulty}
            selected={isFiltering}
            onPress={toggleFiltering}
          />
        }
      >
        {isFiltering && <DifficultyChips value={difficulty} onChange={setDifficulty} />}
      </PickerBar>
      <PickerGrid
        shelfKey={`${shelf.value}/${difficulty}/${sought}`}
        sections={sections}
        renderTile={renderTile}
        leastTileSide={leastTileSide}
        gap={space.sm}
        startAt={useBookmark.getState().place}
        onMove={place => useBookmark.setState({ place })}
        note={found?.guess && pickerStrings.guessed(sought, found.guess)}
        emptyMessage={emptyMessage()}
      />
    </>
  );
}
