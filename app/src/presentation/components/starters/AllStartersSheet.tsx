import { formatFacts, quiltDifficulty, type Difficulty } from '@pressleaf/core';
import { starters, type Starter } from '@pressleaf/library/catalog/starters';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { starterStrings as strings } from '../../strings/designs';
import { space } from '../../theme';
import Text from '../common/basics/Text';
import PictureCard, { useHasSidePicture } from '../common/cards/PictureCard';
import WallPicture from '../common/cards/WallPicture';
import Sheet from '../common/overlays/Sheet';
import DifficultyChips from '../picker/DifficultyChips';
import PickerGrid from '../picker/PickerGrid';

interface Props {
  readonly onChoose: (starter: Starter) => void;
  readonly onClose: () => void;
}

const LEAST_CARD_SIDE = 136;

export default function AllStartersSheet({ onChoose, onClose }: Props): ReactElement {
  const [difficulty, setDifficulty] = useState<Difficulty | null>(null);
  const isLargeText = useIsLargeText();
  const leastWordsWidth = LEAST_CARD_SIDE * (isLargeText ? 2 : 1);
  const leastCardSide = leastWordsWidth + (useHasSidePicture() ? LEAST_CARD_SIDE : 0);
  const sections = useMemo(
    () => [{ items: starters.filter(starter => !difficulty || quiltDifficulty(starter) === difficulty) }],
    [difficulty],
  );
  const renderCard = (starter: Starter, width: number): ReactElement => {
    const [size, pieces] = formatFacts(starter);
    return (
      <View style={{ width }}>
        <PictureCard
          title={starter.name}
          label={strings.label(starter)}
          picture={<WallPicture source={starter.thumbnail()} />}
          onPress={() => onChoose(starter)}
        >
          <Text variant="small" tone="muted">{`${size}\n${pieces}\n${quiltDifficulty(starter)}`}</Text>
        </PictureCard>
      </View>
    );
  };
  return (
    <Sheet height="tall" title={strings.title} onClose={onClose}>
      <View style={styles.chips}>
        <DifficultyChips value={difficulty} onChange={setDifficulty} />
      </View>
      <PickerGrid
        shelfKey={String(difficulty)}
        sections={sections}
        renderTile={renderCard}
        leastTileSide={leastCardSide}
        gap={space.md}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { paddingBottom: space.md } });
