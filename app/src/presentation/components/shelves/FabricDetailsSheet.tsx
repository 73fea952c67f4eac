import {
  fabricPhotoWidthSchema,
  formatInches,
  shelfNameSchema,
  typedInches,
  withPhotoWidth,
  type ShelfFabric,
} from '@pressleaf/core';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import { commonStrings } from '../../strings/common';
import { designStrings } from '../../strings/designs';
import { myFabricStrings as strings } from '../../strings/shelves';
import Text from '../common/basics/Text';
import ButtonPair from '../common/buttons/ButtonPair';
import FormField from '../common/forms/FormField';
import SwitchRow from '../common/forms/SwitchRow';
import Sheet from '../common/overlays/Sheet';
import SideBySide from '../common/layout/SideBySide';
import RepeatedTile from './RepeatedTile';
import { shelve } from './shelfActions';

interface Props {
  readonly fabric: ShelfFabric;
  /** Given for a new fabric, which is not on the shelf yet. */
  readonly onCropAgain?: () => void;
  readonly onSaved: () => void;
  readonly onClose: () => void;
  /** Controls for the picture, which stand under it. */
  readonly children?: ReactNode;
}

const schema = z.object({
  name: shelfNameSchema,
  widthIn: typedInches(fabricPhotoWidthSchema),
  directional: z.boolean(),
});

export default function FabricDetailsSheet({ fabric, onCropAgain, onSaved, onClose, children }: Props): ReactElement {
  const form = useZodForm(schema, {
    name: fabric.name,
    widthIn: formatInches(fabric.photoWidthIn),
    directional: fabric.directional ?? false,
  });
  const { isDirty, isSubmitting } = form.formState;
  const leaveBy = (way: () => void) => async () => {
    if (!isDirty || (await confirmDiscard())) way();
  };
  const save = form.handleSubmit(async ({ widthIn, ...details }) => {
    await shelve([{ ...withPhotoWidth(fabric, widthIn), ...details }], onCropAgain && strings.saved(details.name));
    onSaved();
  });
  const buttons = (
    <ButtonPair
      secondary={{
        label: onCropAgain ? strings.cropAgain : commonStrings.cancel,
        onPress: leaveBy(onCropAgain ?? onClose),
      }}
      primary={{ label: commonStrings.save, busy: isSubmitting, onPress: save }}
    />
  );
  const picture = (
    <>
      <RepeatedTile fabric={fabric} />
      {children}
    </>
  );
  return (
    <Sheet title={onCropAgain ? strings.details : strings.changeTitle} onClose={leaveBy(onClose)} footer={buttons}>
      <SideBySide first={picture}>
        <FormField
          control={form.control}
          name="name"
          label={commonStrings.name}
          placeholder={strings.namePlaceholder}
        />
        <FormField
          takes="inches"
          control={form.control}
          name="widthIn"
          label={strings.width}
          hint={strings.widthHint}
          suffix={designStrings.inches}
        />
        <SwitchRow
          {...strings.directional}
          value={form.watch('directional')}
          onChange={value => form.setValue('directional', value, { shouldDirty: true })}
        />
        {!onCropAgain && (
          <Text variant="small" tone="muted">
            {strings.changeNote}
          </Text>
        )}
      </SideBySide>
    </Sheet>
  );
}
