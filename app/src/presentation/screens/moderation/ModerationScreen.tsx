import { useState, type ReactElement } from 'react';
import { suspendedQuilters, type ReviewQueue } from '../../../data/api/moderation';
import ChipRow from '../../components/common/buttons/ChipRow';
import Screen from '../../components/common/layout/Screen';
import { galleryActions } from '../../components/gallery/galleryActions';
import QuilterList from '../../components/gallery/QuilterList';
import CommentQueue from '../../components/moderation/CommentQueue';
import QuiltQueue from '../../components/moderation/QuiltQueue';
import SubmissionQueue from '../../components/moderation/SubmissionQueue';
import { moderationStrings } from '../../strings/moderation';

const QUEUES = (['submissions', 'quilts', 'comments', 'suspended'] as const).map(value => ({
  value,
  label: moderationStrings.queues[value],
}));

export default function ModerationScreen(): ReactElement {
  const [queue, setQueue] = useState<ReviewQueue | 'suspended'>('submissions');
  return (
    <Screen title={moderationStrings.title} scroll>
      <ChipRow wrap label={moderationStrings.queue} options={QUEUES} value={queue} onChange={setQueue} />
      {queue === 'submissions' && <SubmissionQueue />}
      {queue === 'quilts' && <QuiltQueue />}
      {queue === 'comments' && <CommentQueue />}
      {queue === 'suspended' && (
        <QuilterList
          source={suspendedQuilters}
          empty={moderationStrings.empty.suspended}
          actionFor={galleryActions.liftSuspension}
        />
      )}
    </Screen>
  );
}
