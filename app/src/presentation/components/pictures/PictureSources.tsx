import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { services, type Picture, type PictureSource } from '../../../domain/services';
import { pictureStrings } from '../../strings/photo';
import type { ButtonProps } from '../common/buttons/Button';
import ButtonPair from '../common/buttons/ButtonPair';
import PictureProblem from './PictureProblem';

interface Props {
  /** If it rejects, the reason is shown here. */
  readonly onPicked: (picture: Picture) => unknown;
}

/** Buttons for the camera and the photo library, under the reason that the last try failed. */
export default function PictureSources({ onPicked }: Props): ReactElement {
  const [open, setOpen] = useState<PictureSource | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function pick(source: PictureSource): Promise<void> {
    setOpen(source);
    setError(null);
    try {
      const picture = await services().pictures.pick(source);
      if (picture) await onPicked(picture);
    } catch (failure) {
      setError(failure);
    }
    setOpen(null);
  }

  const button = (source: PictureSource): ButtonProps => ({
    label: pictureStrings[source],
    icon: source === 'camera' ? Camera : Images,
    busy: open === source,
    disabled: open !== null,
    onPress: () => void pick(source),
  });
  return (
    <>
      <PictureProblem error={error} />
      <ButtonPair even secondary={button('camera')} primary={button('library')} />
    </>
  );
}
