import type { Box } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { largestCrop } from '../../../domain/photo/crop';
import type { Picture } from '../../../domain/services';
import { photoStrings } from '../../strings/photo';
import Text from '../common/basics/Text';
import Button from '../common/buttons/Button';
import ChipRow from '../common/buttons/ChipRow';
import CropControl from '../pictures/CropControl';
import StepLayout from './StepLayout';

const strings = photoStrings.crop;

export interface Framing {
  readonly crop: Box;
  readonly aspect: number | undefined;
}

interface Props {
  readonly picture: Picture;
  readonly blockAspect: number;
  readonly framing: Framing;
  readonly onChange: (framing: Framing) => void;
  readonly onNext: () => void;
}

export default function CropStep({ picture, blockAspect, framing, onChange, onNext }: Props): ReactElement {
  return (
    <StepLayout
      title={strings.title}
      subtitle={photoStrings.step(1)}
      picture={<CropControl picture={picture} {...framing} onChange={crop => onChange({ ...framing, crop })} />}
      action={<Button label={photoStrings.next} onPress={onNext} />}
    >
      <ChipRow
        wrap
        label={strings.shape}
        options={[
          { value: blockAspect, label: strings.blockShape },
          { value: undefined, label: strings.anyShape },
        ]}
        value={framing.aspect}
        onChange={aspect => onChange({ aspect, crop: largestCrop(picture, aspect) })}
      />
      <Text tone="muted">{strings.hint}</Text>
    </StepLayout>
  );
}
