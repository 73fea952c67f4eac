import { useState, type ReactElement } from 'react';
import type { ReviewQueue } from '../../../data/api/moderation';
import ChipRow from '../../components/common/buttons/ChipRow';
import Screen from '../../components/common/layout/Screen';
import CommentQueue from '../../components/moderation/CommentQueue';
import SubmissionQueue from '../../components/moderation/SubmissionQueue';
import { moderationStrings } from '../../strings/moderation';

const QUEUES = (['submissions', 'comments'] as const).map(value => ({ value, label: moderationStrings.queues[value] }));

export default function ModerationScreen(): ReactElement {
  const [queue, setQueue] = useState<ReviewQueue>('submissions');
  return (
    <Screen title={moderationStrings.title} scroll>
      <ChipRow wrap label={moderationStrings.queue} options={QUEUES} value={queue} onChange={setQueue} />
      {queue === 'submissions' ? <SubmissionQueue /> : <CommentQueue />}
    </Screen>
  );
}
