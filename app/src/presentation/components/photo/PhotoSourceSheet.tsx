import type { ReactElement } from 'react';
import type { Picture } from '../../../domain/services';
import { photoStrings } from '../../strings/photo';
import Text from '../common/basics/Text';
import Sheet from '../common/overlays/Sheet';
import PictureSources from '../pictures/PictureSources';

interface Props {
  readonly onPicked: (picture: Picture) => void;
  readonly onClose: () => void;
}

export default function PhotoSourceSheet({ onPicked, onClose }: Props): ReactElement {
  return (
    <Sheet title={photoStrings.source.title} onClose={onClose} footer={<PictureSources onPicked={onPicked} />}>
      <Text tone="muted">{photoStrings.source.message}</Text>
    </Sheet>
  );
}
