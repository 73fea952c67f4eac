import {
  formatSize,
  hasScenery,
  LIMITS,
  motifDifficulty,
  nearestEighth,
  OWN_PREFIX,
  summaryOf,
  withoutScenery,
} from '@pressleaf/core';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { toggleStar } from '../../../data/account/pickerChoices';
import { loadMotif, type ListedMotif } from '../../../data/catalog';
import { useCatalog } from '../../hooks/useCatalog';
import { usePickerChoices } from '../../hooks/usePickerChoices';
import { motifStrings } from '../../strings/pickers';
import ButtonPair from '../common/buttons/ButtonPair';
import SwitchRow from '../common/forms/SwitchRow';
import Sheet from '../common/overlays/Sheet';
import Text from '../common/basics/Text';
import FactGrid from '../picker/FactGrid';
import PreviewLayout from '../picker/PreviewLayout';
import OwnMotifActions from '../shelves/OwnMotifActions';
import { useOwnMotif } from '../shelves/useOwnMotif';
import Companions from './Companions';
import MotifPicture from './MotifPicture';

interface Props {
  readonly motif: ListedMotif;
  readonly onAdd: (withScenery: boolean) => void;
  /** Called with one of the motifs that go with this one. */
  readonly onPreview: (motif: ListedMotif) => void;
  readonly onClose: () => void;
}

const eighthAbove = (inches: number): number => Math.ceil(inches * 8) / 8;

export default function MotifPreviewSheet({ motif, onAdd, onPreview, onClose }: Props): ReactElement {
  const own = useOwnMotif(motif);
  const whole = useCatalog().motif(motif.id) ?? own;
  const [withScenery, setWithScenery] = useState(true);
  const drawing = useMemo(() => (whole && !withScenery ? withoutScenery(whole) : whole), [whole, withScenery]);
  const counts = drawing ? summaryOf(drawing) : motif;
  const isStarred = usePickerChoices(state => state.starredMotifIds.includes(motif.id));
  useEffect(() => void loadMotif(motif.id), [motif.id]);

  const sizeBy = (side: (inches: number) => number): string =>
    formatSize({ widthIn: side(motif.widthIn), heightIn: side(motif.heightIn) });
  const leastScale = Math.max(motif.minScale, LIMITS.scale.min);
  const { facts } = motifStrings;
  const buttons = (
    <ButtonPair
      secondary={{
        label: isStarred ? motifStrings.unstar : motifStrings.star,
        icon: isStarred ? StarOff : Star,
        onPress: () => toggleStar(motif.id),
      }}
      primary={{ label: motifStrings.add, onPress: () => onAdd(withScenery) }}
    />
  );
  return (
    <Sheet title={motif.title} onClose={onClose} footer={buttons}>
      <PreviewLayout pictureLabel={motif.title} picture={drawing && <MotifPicture motif={drawing} />}>
        {whole && hasScenery(whole) && (
          <SwitchRow label={motifStrings.withScenery} value={withScenery} onChange={setWithScenery} />
        )}
        <FactGrid
          facts={[
            [facts.size, sizeBy(nearestEighth)],
            [facts.smallest, sizeBy(side => Math.min(nearestEighth(side), eighthAbove(side * leastScale)))],
            [facts.difficulty, motifDifficulty(counts)],
            [facts.takes, motifStrings.takes(counts)],
          ]}
        />
        {motif.id.startsWith(OWN_PREFIX) ? (
          <OwnMotifActions motif={motif} onDone={onClose} />
        ) : (
          <>
            <Companions motif={motif} onPreview={onPreview} />
            <View>
              <Text variant="small">{motifStrings.credit(motif.artistCredit)}</Text>
              <Text variant="small" tone="muted">
                {motif.license}
              </Text>
            </View>
          </>
        )}
      </PreviewLayout>
    </Sheet>
  );
}
