import { quiltDifficulty, type Design } from '@pressleaf/core';
import { starters, type Starter } from '@pressleaf/library/catalog/starters';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { starterStrings as strings } from '../../strings/designs';
import { radius } from '../../theme';
import Button from '../common/buttons/Button';
import Tappable from '../common/buttons/Tappable';
import WallPicture from '../common/cards/WallPicture';
import Section from '../common/layout/Section';
import SidewaysRow from '../common/layout/SidewaysRow';
import AllStartersSheet from './AllStartersSheet';
import StarterSheet from './StarterSheet';

interface Props {
  /** Gets the chosen quilt, which still needs an id of its own. */
  readonly onStart: (design: Omit<Design, 'id'>) => void;
}

const PICTURE_SIDE = 104;
const PAIRS_IN_ROW = 4;

const EASY = starters.filter(starter => quiltDifficulty(starter) === 'Easy');
/** A showpiece and an easy quilt take turns, so that everyone sees one within reach. */
const IN_ROW = starters
  .filter(starter => !EASY.includes(starter))
  .slice(0, PAIRS_IN_ROW)
  .flatMap((starter, index) => [starter, ...EASY.slice(index, index + 1)]);

/** A row of the bundled quilts, with a way to see them all. */
export default function StarterChoice({ onStart }: Props): ReactElement {
  const [isBrowsing, setBrowsing] = useState(false);
  const [previewed, setPreviewed] = useState<Starter>();
  const preview = (starter: Starter): void => {
    Keyboard.dismiss();
    setPreviewed(starter);
  };
  const browse = (): void => {
    Keyboard.dismiss();
    setBrowsing(true);
  };
  const start = (design: Design): void => {
    setPreviewed(undefined);
    setBrowsing(false);
    // The gallery lists each of these quilts under the id of its design.
    onStart({ ...design, sourceGalleryId: design.id });
  };
  return (
    <Section
      title={strings.title}
      action={<Button compact variant="quiet" label={strings.seeAll(starters.length)} onPress={browse} />}
    >
      <SidewaysRow label={strings.title}>
        {IN_ROW.map(starter => (
          <Tappable key={starter.id} once aria-label={strings.label(starter)} onPress={() => preview(starter)}>
            <WallPicture source={starter.thumbnail()} style={styles.picture} />
          </Tappable>
        ))}
      </SidewaysRow>
      {isBrowsing && <AllStartersSheet onChoose={preview} onClose={() => setBrowsing(false)} />}
      {previewed && <StarterSheet starter={previewed} onStart={start} onClose={() => setPreviewed(undefined)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ picture: { width: PICTURE_SIDE, borderRadius: radius.chip } });
