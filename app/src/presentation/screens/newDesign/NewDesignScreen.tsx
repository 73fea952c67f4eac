import { designNameSchema, formatSize, newDesign, parseInches, type Size } from '@pressleaf/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { designStore } from '../../../data/designs';
import { newId } from '../../../data/newId';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Button from '../../components/common/buttons/Button';
import ChipRow from '../../components/common/buttons/ChipRow';
import FormField from '../../components/common/forms/FormField';
import Screen from '../../components/common/layout/Screen';
import Text from '../../components/common/basics/Text';
import BackgroundChoice, { BACKGROUND_IDS } from '../../components/myDesigns/BackgroundChoice';
import BlockSizeFields, { blockSizeShape } from '../../components/quilt/BlockSizeFields';
import { useDesignSummary } from '../../hooks/useDesigns';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import { designStrings as strings } from '../../strings/designs';

const schema = z.object({ name: designNameSchema, ...blockSizeShape });

const COMMON_SIZES: readonly Size[] = [
  { widthIn: 12, heightIn: 12 },
  { widthIn: 20, heightIn: 20 },
  { widthIn: 24, heightIn: 36 },
];

export default function NewDesignScreen({ navigation }: ScreenProps<'NewDesign'>): ReactElement {
  const form = useZodForm(schema, { name: '', widthIn: '20', heightIn: '20' });
  // Made once, so that a double tap cannot start two designs.
  const [id] = useState(newId);
  const [backgroundFabricId, setBackgroundFabricId] = useState<string>(BACKGROUND_IDS[0]);
  const [typedWidth, typedHeight] = form.watch(['widthIn', 'heightIn']).map(parseInches);
  const created = useDesignSummary(id) !== undefined;
  useDiscardGuard(form.watch('name').trim() !== '' && !created);
  // Leaves only once the guard is down.
  useEffect(() => {
    if (created)
      navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Editor', params: { designId: id } }] });
  }, [created, id, navigation]);

  const fillSize = (size: Size): void => {
    for (const side of ['widthIn', 'heightIn'] as const)
      form.setValue(side, String(size[side]), { shouldValidate: true });
  };
  const create = form.handleSubmit(({ name, widthIn, heightIn }) => {
    if (designStore().summary(id)) return;
    designStore().create(newDesign({ id, name, blockWidthIn: widthIn, blockHeightIn: heightIn, backgroundFabricId }));
    Keyboard.dismiss();
  });

  return (
    <Screen scroll title={strings.newDesign} footer={<Button label={strings.create} onPress={create} />}>
      <FormField
        control={form.control}
        name="name"
        label={strings.name}
        placeholder={strings.namePlaceholder}
        autoCapitalize="words"
      />
      <BlockSizeFields control={form.control} />
      <ChipRow
        wrap
        label={strings.commonSizes}
        options={COMMON_SIZES.map(value => ({ value, label: formatSize(value) }))}
        value={COMMON_SIZES.find(size => size.widthIn === typedWidth && size.heightIn === typedHeight)}
        onChange={fillSize}
      />
      <Text variant="small" tone="muted">
        {strings.sizeHint}
      </Text>
      <BackgroundChoice fabricId={backgroundFabricId} onChange={setBackgroundFabricId} />
    </Screen>
  );
}
