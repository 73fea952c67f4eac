import { useState, type ReactElement } from 'react';
import { listedFabric } from '../../../data/catalog/ownListings';
import { useCatalog } from '../../hooks/useCatalog';
import { photoStrings } from '../../strings/photo';
import SidewaysRow from '../common/layout/SidewaysRow';
import FabricTile from '../fabricPicker/FabricTile';
import { useBackgroundIds } from '../myDesigns/BackgroundChoice';

interface Props {
  readonly fabricId: string;
  readonly onChange: (fabricId: string) => void;
}

const SWATCH_SIDE = 60;

/** Backgrounds to try behind a subject, starting with the quilt's own. */
export default function BackgroundRow({ fabricId, onChange }: Props): ReactElement {
  const catalog = useCatalog();
  const offered = useBackgroundIds();
  const [ids] = useState(() => [...new Set([fabricId, ...offered])]);
  return (
    <SidewaysRow label={photoStrings.pieces.tabs.background}>
      {ids
        .flatMap(id => listedFabric(catalog, id) ?? [])
        .map(fabric => (
          <FabricTile
            key={fabric.id}
            fabric={fabric}
            side={SWATCH_SIDE}
            selected={fabric.id === fabricId}
            onPick={onChange}
            onPreview={() => onChange(fabric.id)}
          />
        ))}
    </SidewaysRow>
  );
}
