import { useMemo, type ReactElement } from 'react';
import type { ListedMotif } from '../../../data/catalog';
import { companionsOf } from '../../../data/catalog/companions';
import { useCatalog } from '../../hooks/useCatalog';
import { motifStrings } from '../../strings/pickers';
import Section from '../common/layout/Section';
import SidewaysRow from '../common/layout/SidewaysRow';
import MotifTile, { useLeastTileSide } from './MotifTile';

interface Props {
  readonly motif: ListedMotif;
  readonly onPreview: (motif: ListedMotif) => void;
}

/** Other motifs that would make a scene with this one. */
export default function Companions({ motif, onPreview }: Props): ReactElement | null {
  const { motifs } = useCatalog();
  const companions = useMemo(() => companionsOf(motif, motifs), [motif, motifs]);
  const side = useLeastTileSide();
  if (companions.length === 0) return null;
  return (
    <Section title={motifStrings.companions}>
      <SidewaysRow label={motifStrings.companions}>
        {companions.map(companion => (
          <MotifTile key={companion.id} motif={companion} side={side} onPick={onPreview} onPreview={onPreview} />
        ))}
      </SidewaysRow>
    </Section>
  );
}
