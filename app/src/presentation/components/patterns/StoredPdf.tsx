import { useMutation } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { reportError } from '../../../domain/services';
import type { Loading } from '../../hooks/useSource';
import { showFailure } from '../../store/toastStore';
import { patternStrings } from '../../strings/patterns';
import EmptyState, { withRetry } from '../common/status/EmptyState';
import Loaded from '../common/status/Loaded';
import PatternPages from './PatternPages';

interface PdfRepair {
  readonly unreadable: boolean;
  readonly isDownloading: boolean;
  readonly onError: (error: unknown) => void;
  readonly downloadAgain: () => void;
}

/** Knows whether a PDF on this device would not open, so that its screen offers a fresh one and sends none. */
export function usePdfRepair(download: () => Promise<unknown>): PdfRepair {
  const [unreadable, setUnreadable] = useState(false);
  const onError = useCallback((error: unknown) => {
    reportError(error);
    setUnreadable(true);
  }, []);
  const downloading = useMutation({
    mutationFn: download,
    onError: showFailure,
    // Even when no fresh copy came, the one on the device is tried again.
    onSettled: () => setUnreadable(false),
  });
  return { unreadable, onError, isDownloading: downloading.isPending, downloadAgain: () => downloading.mutate() };
}

interface Props {
  readonly path: Loading<string>;
  readonly waiting: string;
  readonly repair: PdfRepair;
}

export default function StoredPdf({ path, waiting, repair }: Props): ReactElement {
  return (
    <Loaded from={{ ...path, data: repair.isDownloading ? undefined : path.data }} waiting={waiting} edgeToEdge>
      {stored =>
        repair.unreadable ? (
          <EmptyState {...withRetry(repair.downloadAgain)} {...patternStrings.viewer.unreadable} />
        ) : (
          <PatternPages path={stored} onError={repair.onError} />
        )
      }
    </Loaded>
  );
}
