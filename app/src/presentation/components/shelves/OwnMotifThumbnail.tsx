import type { ReactElement } from 'react';
import type { ListedMotif } from '../../../data/catalog';
import MotifPicture from '../motifPicker/MotifPicture';
import { useOwnMotif } from './useOwnMotif';

/** A screenful of tiles with more pieces than this in batik would be slow to draw. */
const MOST_TEXTURED_PIECES = 30;

export default function OwnMotifThumbnail({ motif }: { readonly motif: ListedMotif }): ReactElement | undefined {
  const drawing = useOwnMotif(motif);
  return drawing && <MotifPicture key={motif.id} motif={drawing} textured={motif.pieceCount <= MOST_TEXTURED_PIECES} />;
}
