import type { Box, Pixels } from '@pressleaf/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { tileFromPhoto } from '../../../data/shelves/newItems';
import type { Picture } from '../../../domain/services';
import { myFabricStrings as strings } from '../../strings/shelves';
import Button from '../common/buttons/Button';
import Sheet from '../common/overlays/Sheet';
import ProgressBar from '../common/status/ProgressBar';
import CropControl from '../pictures/CropControl';
import PictureProblem from '../pictures/PictureProblem';

interface Props {
  readonly picture: Picture;
  readonly crop: Box;
  readonly onChange: (crop: Box) => void;
  /** If it rejects, the reason is shown here. */
  readonly onMade: (tile: Pixels) => Promise<void>;
  readonly onClose: () => void;
}

export default function FabricCropSheet({ picture, crop, onChange, onMade, onClose }: Props): ReactElement {
  const [progress, setProgress] = useState<number>();
  const [error, setError] = useState<unknown>();
  const making = useRef<AbortController>(undefined);
  useEffect(() => () => making.current?.abort(), []);

  async function make(): Promise<void> {
    const { signal } = (making.current = new AbortController());
    setError(undefined);
    setProgress(0);
    await tileFromPhoto(picture, crop, { signal, onProgress: setProgress })
      .then(tile => tile && onMade(tile))
      .catch(setError);
    setProgress(undefined);
  }

  const footer = (
    <>
      <PictureProblem error={error} />
      {progress === undefined ? (
        <Button label={strings.crop.next} onPress={make} />
      ) : (
        <ProgressBar label={strings.making} progress={progress} />
      )}
    </>
  );
  return (
    <Sheet height="tall" title={strings.crop.title} subtitle={strings.crop.hint} onClose={onClose} footer={footer}>
      <CropControl picture={picture} crop={crop} aspect={1} onChange={onChange} />
    </Sheet>
  );
}
