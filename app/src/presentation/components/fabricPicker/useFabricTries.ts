import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { noteRecentFabric } from '../../../data/account/pickerChoices';
import { usePickerChoices } from '../../hooks/usePickerChoices';

interface Lists {
  readonly inQuiltIds: readonly string[];
  readonly recentIds: readonly string[];
}

export interface FabricTries extends Lists {
  readonly pick: (fabricId: string) => void;
}

/**
 * While one fabric after another is tried on the same piece, the "In this quilt" and Recent lists stay as they
 * were, so that no swatch moves under the finger and the piece's first fabric can be had back.
 */
export function useFabricTries(
  selectedId: string | undefined,
  inQuiltIds: readonly string[],
  onPick: (fabricId: string) => void,
): FabricTries {
  const recentIds = usePickerChoices(state => state.recentFabricIds);
  const [trial, setTrial] = useState<{ readonly fabricId: string; readonly before: Lists }>();
  const [seenId, setSeenId] = useState(selectedId);
  if (seenId !== selectedId) {
    setSeenId(selectedId);
    if (trial?.fabricId !== selectedId) setTrial(undefined);
  }
  const lists = trial?.before ?? { inQuiltIds, recentIds };

  // `pick` keeps its identity, so a tap draws two swatches again and not the whole grid.
  const latest = useRef({ lists, onPick });
  useLayoutEffect(() => {
    latest.current = { lists, onPick };
  });
  const pick = useCallback((fabricId: string) => {
    // After a search, the keyboard leaves no room to see the fabric on the quilt.
    Keyboard.dismiss();
    const before = latest.current.lists;
    setTrial({ fabricId, before });
    noteRecentFabric(fabricId, before.recentIds);
    latest.current.onPick(fabricId);
  }, []);

  const withTrial = (ids: readonly string[]): readonly string[] =>
    trial && !ids.includes(trial.fabricId) ? [...ids, trial.fabricId] : ids;
  return { inQuiltIds: withTrial(lists.inQuiltIds), recentIds: withTrial(lists.recentIds), pick };
}
