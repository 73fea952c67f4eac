import { formatSize } from '@pressleaf/core';
import type { Pattern } from '@pressleaf/core/api';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { privatePicture } from '../../../data/api/client';
import { isBeingMade } from '../../../data/patterns/making';
import type { ShelvedPattern } from '../../../data/patterns/shelf';
import { commonStrings, dotted, formatDate } from '../../strings/common';
import { patternStrings } from '../../strings/patterns';
import { space } from '../../theme';
import Badge from '../common/basics/Badge';
import Text from '../common/basics/Text';
import ListRow from '../common/cards/ListRow';
import WallPicture, { storedPicture } from '../common/cards/WallPicture';

interface Props {
  readonly pattern: Pattern;
  readonly shelved: ShelvedPattern | undefined;
}

const REVIEW_TINTS = { pending: 'accent', approved: 'success', rejected: 'danger' } as const;

export default function PatternRow({ pattern, shelved }: Props): ReactElement {
  const navigation = useNavigation();
  const { mine, papers } = patternStrings;
  const { id, name, paper, status, storeReview, thumbnailUrl, galleryId, createdAt } = pattern;
  const remote = thumbnailUrl ? privatePicture(thumbnailUrl) : null;
  return (
    <ListRow
      leading={<WallPicture source={storedPicture(shelved?.thumbnailPath) ?? remote} small />}
      title={name}
      subtitle={dotted(formatSize(pattern), papers[paper], formatDate(createdAt))}
      trailing={
        status === 'failed' ? (
          <Text variant="label" tone="accent">
            {commonStrings.retry}
          </Text>
        ) : undefined
      }
      onPress={() => navigation.navigate('PatternViewer', { patternId: id })}
    >
      <View style={styles.badges}>
        {isBeingMade(pattern) && <Badge tint="accent" label={mine.beingMade} />}
        {status === 'failed' && <Badge tint="danger" label={mine.failed} />}
        {pattern.wholeShapes && <Badge label={patternStrings.wholeShapes.label} />}
        {pattern.isOutdated && <Badge label={mine.outdated} />}
        {shelved && <Badge icon={Check} label={mine.downloaded} />}
        {galleryId !== null && <Badge label={mine.fromGallery} />}
        {storeReview !== 'none' && <Badge tint={REVIEW_TINTS[storeReview]} label={mine.reviews[storeReview]} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xxs },
});
