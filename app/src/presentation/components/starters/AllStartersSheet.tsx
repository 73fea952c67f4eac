import { formatFacts, quiltDifficulty, type Difficulty } from '@pressleaf/core';
import { starters, type Starter } from '@pressleaf/library/catalog/starters';
import { useMemo, useState, type ReactElement } from 'react';
import { starterStrings as strings } from '../../strings/designs';
import Text from '../common/basics/Text';
import CardGrid from '../common/cards/CardGrid';
import PictureCard from '../common/cards/PictureCard';
import WallPicture from '../common/cards/WallPicture';
import Sheet from '../common/overlays/Sheet';
import DifficultyChips from '../picker/DifficultyChips';

interface Props {
  readonly onChoose: (starter: Starter) => void;
  readonly onClose: () => void;
}

export default function AllStartersSheet({ onChoose, onClose }: Props): ReactElement {
  const [difficulty, setDifficulty] = useState<Difficulty | null>(null);
  const shown = useMemo(
    () => starters.filter(starter => !difficulty || quiltDifficulty(starter) === difficulty),
    [difficulty],
  );
  const renderCard = (starter: Starter): ReactElement => {
    const [size, pieces] = formatFacts(starter);
    return (
      <PictureCard
        title={starter.name}
        label={strings.label(starter)}
        picture={<WallPicture source={starter.thumbnail()} />}
        onPress={() => onChoose(starter)}
      >
        <Text variant="small" tone="muted">{`${size}\n${pieces}\n${quiltDifficulty(starter)}`}</Text>
      </PictureCard>
    );
  };
  return (
    <Sheet height="tall" title={strings.title} onClose={onClose}>
      <DifficultyChips value={difficulty} onChange={setDifficulty} />
      <CardGrid key={difficulty} items={shown} keyOf={starter => starter.id} renderCard={renderCard} />
    </Sheet>
  );
}
