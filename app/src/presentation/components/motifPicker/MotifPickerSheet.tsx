import { withoutScenery, type Motif } from '@pressleaf/core';
import FileUp from 'lucide-react-native/icons/file-up';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { noteRecentMotif } from '../../../data/account/pickerChoices';
import { loadMotif, type ListedMotif } from '../../../data/catalog';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { showToast } from '../../store/toastStore';
import { motifStrings } from '../../strings/pickers';
import { myMotifStrings } from '../../strings/shelves';
import Button from '../common/buttons/Button';
import Sheet from '../common/overlays/Sheet';
import ImportSvgSheet from '../shelves/ImportSvgSheet';
import MotifBrowser, { useIsOnMyMotifs } from './MotifBrowser';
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

  const [isImporting, setImporting] = useState(false);
  const signInFirst = useSignInFirst();
  const importButton = useIsOnMyMotifs() && (
    <Button
      variant="secondary"
      icon={FileUp}
      label={myMotifStrings.import.title}
      onPress={() => signInFirst('import', () => setImporting(true))}
    />
  );

  return (
    <>
      <Sheet
        height="tall"
        title={motifStrings.title}
        subtitle={motifStrings.hint}
        onClose={onClose}
        footer={importButton}
      >
        <MotifBrowser onPick={pick} onPreview={setPreviewed} />
      </Sheet>
      {isImporting && <ImportSvgSheet onClose={() => setImporting(false)} />}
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
