import { withoutScenery, type Motif } from '@pressleaf/core';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { loadMotif, type ListedMotif } from '../../../data/catalog';
import { noteRecentMotif } from '../../store/pickerStore';
import { showToast } from '../../store/toastStore';
import { motifStrings } from '../../strings/pickers';
import Sheet from '../common/overlays/Sheet';
import MotifBrowser from './MotifBrowser';
import MotifPreviewSheet from './MotifPreviewSheet';

interface Props {
  /** The caller places the motif and hides the sheet. */
  readonly onPick: (motif: Motif) => void;
  readonly onClose: () => void;
}

export default function MotifPickerSheet({ onPick, onClose }: Props): ReactElement {
  const [previewed, setPreviewed] = useState<ListedMotif>();
  // A monthly motif is read from storage first. Only the last tap counts, and none once the sheet has closed.
  const lastTap = useRef<Promise<Motif | undefined>>(null);
  useEffect(
    () => () => {
      lastTap.current = null;
    },
    [],
  );

  const pick = useCallback(
    async ({ id }: ListedMotif, withScenery = true) => {
      Keyboard.dismiss();
      const loading = (lastTap.current = loadMotif(id));
      const motif = await loading;
      if (lastTap.current !== loading) return;
      if (!motif) return showToast(motifStrings.unavailable, 'error');
      setPreviewed(undefined);
      noteRecentMotif(id);
      onPick(withScenery ? motif : withoutScenery(motif));
    },
    [onPick],
  );

  return (
    <>
      <Sheet height="tall" title={motifStrings.title} subtitle={motifStrings.hint} onClose={onClose}>
        <MotifBrowser onPick={pick} onPreview={setPreviewed} />
      </Sheet>
      {previewed && (
        <MotifPreviewSheet
          key={previewed.id}
          motif={previewed}
          onAdd={withScenery => pick(previewed, withScenery)}
          onPreview={setPreviewed}
          onClose={() => setPreviewed(undefined)}
        />
      )}
    </>
  );
}
