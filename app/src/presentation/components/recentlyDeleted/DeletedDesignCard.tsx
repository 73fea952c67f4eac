import { formatSize } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { daysLeft, type DeletedSummary } from '../../../data/designs/recentlyDeleted';
import { designStrings } from '../../strings/designs';
import Text from '../common/basics/Text';
import PictureCard from '../common/cards/PictureCard';
import WallPicture, { storedPicture } from '../common/cards/WallPicture';

const strings = designStrings.recentlyDeleted;

interface Props {
  readonly summary: DeletedSummary;
  readonly onPress: () => void;
}

export default function DeletedDesignCard({ summary, onPress }: Props): ReactElement {
  const { name, thumbnailPath, recentlyDeleted } = summary;
  const facts = [formatSize(summary), strings.reasons[recentlyDeleted.reason], strings.daysLeft(daysLeft(summary))];
  return (
    <PictureCard
      title={name}
      label={[name, ...facts].join(', ')}
      picture={<WallPicture source={storedPicture(thumbnailPath)} />}
      onPress={onPress}
    >
      {facts.map(fact => (
        <Text key={fact} variant="small" tone="muted">
          {fact}
        </Text>
      ))}
    </PictureCard>
  );
}
