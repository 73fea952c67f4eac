import { lightened, type Box, type Pixels, type ShelfFabric } from '@pressleaf/core';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';
import { fabricFromTile } from '../../../data/shelves/newItems';
import { largestCrop } from '../../../domain/photo/crop';
import type { Picture } from '../../../domain/services';
import { myFabricStrings as strings } from '../../strings/shelves';
import Text from '../common/basics/Text';
import ButtonPair from '../common/buttons/ButtonPair';
import Sheet from '../common/overlays/Sheet';
import PictureProblem from '../pictures/PictureProblem';
import PictureSources from '../pictures/PictureSources';
import FabricCropSheet from './FabricCropSheet';
import FabricDetailsSheet from './FabricDetailsSheet';

interface Made {
  readonly tile: Pixels;
  readonly lightSteps: number;
  readonly fabric: ShelfFabric;
}

/** The three steps from a photo to one of My fabrics: choose, crop and name. */
export default function AddFabricSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const [photo, setPhoto] = useState<{ readonly picture: Picture; readonly crop: Box }>();
  const [made, setMade] = useState<Made>();
  const [error, setError] = useState<unknown>();
  async function makeFabric(tile: Pixels, lightSteps = 0): Promise<void> {
    setError(undefined);
    setMade({ tile, lightSteps, fabric: await fabricFromTile(lightened(tile, lightSteps)) });
  }

  if (made) {
    const lightenBy = (steps: number) => () => makeFabric(made.tile, made.lightSteps + steps).catch(setError);
    return (
      <FabricDetailsSheet
        fabric={made.fabric}
        onCropAgain={() => setMade(undefined)}
        onSaved={onClose}
        onClose={onClose}
      >
        <ButtonPair
          even
          secondary={{ label: strings.darker, icon: Moon, compact: true, onPress: lightenBy(-1) }}
          primary={{ label: strings.lighter, icon: Sun, compact: true, variant: 'secondary', onPress: lightenBy(1) }}
        />
        <PictureProblem error={error} />
      </FabricDetailsSheet>
    );
  }
  if (photo) {
    return (
      <FabricCropSheet
        {...photo}
        onChange={crop => setPhoto({ ...photo, crop })}
        onMade={makeFabric}
        onClose={onClose}
      />
    );
  }
  const sources = <PictureSources onPicked={picture => setPhoto({ picture, crop: largestCrop(picture, 1) })} />;
  return (
    <Sheet title={strings.add} onClose={onClose} footer={sources}>
      <Text tone="muted">{strings.tips}</Text>
    </Sheet>
  );
}
