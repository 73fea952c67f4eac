import { isOffQuilt, placedPieces, type Design, type PlacedPiece } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { useChecks } from '../../hooks/useWorkedOut';
import { patternStrings } from '../../strings/patterns';
import type { Tint } from '../../theme';
import Notice from '../common/status/Notice';

interface WarningProps {
  readonly fault: 'offQuilt' | 'tooSmall';
  readonly pieces: readonly PlacedPiece[];
  readonly tint?: Tint;
}

function Warning({ fault, pieces, tint }: WarningProps): ReactElement | null {
  if (pieces.length === 0) return null;
  const { title, message } = patternStrings[fault];
  const motifs = new Set(pieces.map(({ motif }) => motif.title));
  return <Notice tint={tint} title={title(pieces.length)} message={message([...motifs])} />;
}

/** What is better mended now, since a mended design is a new pattern and another gem. */
export default function DesignWarnings({ design }: { readonly design: Design }): ReactElement {
  const catalog = useCatalog();
  const strays = placedPieces(design, catalog).filter(placed => isOffQuilt(design, placed));
  const tooSmall = useChecks(design).result?.faults.tooSmall ?? [];
  return (
    <>
      {design.placements.length === 0 && <Notice {...patternStrings.noMotifs} />}
      <Warning fault="offQuilt" pieces={strays} tint="danger" />
      <Warning fault="tooSmall" pieces={tooSmall} />
    </>
  );
}
