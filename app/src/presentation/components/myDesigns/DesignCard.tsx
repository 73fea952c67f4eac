import { formatSize } from '@pressleaf/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import type { DesignSummary } from '../../../data/designs';
import { designStrings } from '../../strings/designs';
import { syncStrings } from '../../strings/sync';
import CornerButton from '../common/buttons/CornerButton';
import PictureCard from '../common/cards/PictureCard';
import Text from '../common/basics/Text';
import WallPicture, { storedPicture } from '../common/cards/WallPicture';
import SyncMark from '../sync/SyncMark';
import { useSyncState } from '../sync/useSync';

interface Props {
  readonly summary: DesignSummary;
  readonly onOpen: (id: string) => void;
  readonly onMenu: (id: string) => void;
}

function DesignCard({ summary, onOpen, onMenu }: Props): ReactElement {
  const { id, name, thumbnailPath } = summary;
  const size = formatSize(summary);
  const syncState = useSyncState(id);
  return (
    <PictureCard
      title={name}
      label={`${name}, ${size}, ${syncStrings.state[syncState]}`}
      picture={<WallPicture source={storedPicture(thumbnailPath)} />}
      corner={<CornerButton icon={Ellipsis} label={designStrings.menu(name)} onPress={() => onMenu(id)} />}
      onPress={() => onOpen(id)}
      onLongPress={() => onMenu(id)}
    >
      <Text variant="small" tone="muted">
        {size}
      </Text>
      <SyncMark state={syncState} />
    </PictureCard>
  );
}

export default memo(DesignCard);
