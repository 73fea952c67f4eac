import { formatSize } from '@pressleaf/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import type { DesignSummary } from '../../../data/designs';
import { services } from '../../../domain/services';
import { designStrings } from '../../strings/designs';
import IconButton from '../common/IconButton';
import PictureCard from '../common/PictureCard';
import Text from '../common/Text';
import WallPicture from '../common/WallPicture';

interface Props {
  readonly summary: DesignSummary;
  readonly onOpen: (id: string) => void;
  readonly onMenu: (id: string) => void;
}

function DesignCard({ summary, onOpen, onMenu }: Props): ReactElement {
  const { id, name, thumbnailPath } = summary;
  const size = formatSize(summary);
  return (
    <PictureCard
      title={name}
      label={`${name}, ${size}`}
      picture={<WallPicture source={thumbnailPath ? { uri: services().files.uri(thumbnailPath) } : null} />}
      corner={<IconButton icon={Ellipsis} label={designStrings.menu(name)} onPress={() => onMenu(id)} />}
      onPress={() => onOpen(id)}
      onLongPress={() => onMenu(id)}
    >
      <Text variant="small" tone="muted">
        {size}
      </Text>
    </PictureCard>
  );
}

export default memo(DesignCard);
