import {
  designNameSchema,
  formatSize,
  newDesign,
  parseInches,
  withOwnFabrics,
  unusedCopyName,
  type Design,
  type Size,
} from '@pressleaf/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { currentCatalog } from '../../../data/catalog';
import { designStore } from '../../../data/designs';
import { newId } from '../../../data/newId';
import type { Picture } from '../../../domain/services';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import ButtonPair from '../../components/common/buttons/ButtonPair';
import ChipRow from '../../components/common/buttons/ChipRow';
import FormField from '../../components/common/forms/FormField';
import Screen from '../../components/common/layout/Screen';
import Text from '../../components/common/basics/Text';
import BackgroundChoice, { useBackgroundIds } from '../../components/myDesigns/BackgroundChoice';
import PhotoSourceSheet from '../../components/photo/PhotoSourceSheet';
import BlockSizeFields, { blockSizeShape } from '../../components/quilt/BlockSizeFields';
import StarterChoice from '../../components/starters/StarterChoice';
import { useDesignSummaries } from '../../hooks/useDesigns';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import { designStrings as strings } from '../../strings/designs';
import { photoStrings } from '../../strings/photo';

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
  const [chosenFabricId, setChosenFabricId] = useState<string>();
  const [defaultFabricId] = useBackgroundIds();
  const backgroundFabricId = chosenFabricId ?? defaultFabricId;
  const [choosingPhoto, setChoosingPhoto] = useState(false);
  const [picture, setPicture] = useState<Picture | null>(null);
  const [typedWidth, typedHeight] = form.watch(['widthIn', 'heightIn']).map(parseInches);
  const summaries = useDesignSummaries();
  const created = summaries.some(summary => summary.id === id);
  useDiscardGuard(form.watch('name').trim() !== '' && !created);
  // Leaves only once the guard is down.
  useEffect(() => {
    if (!created) return;
    const routes = [
      { name: 'Home' } as const,
      { name: 'Editor', params: { designId: id } } as const,
      ...(picture ? [{ name: 'Photo', params: { designId: id, picture } } as const] : []),
    ];
    navigation.reset({ index: routes.length - 1, routes });
  }, [created, id, picture, navigation]);

  const fillSize = (size: Size): void => {
    for (const side of ['widthIn', 'heightIn'] as const)
      form.setValue(side, String(size[side]), { shouldValidate: true });
  };
  const start = (design: Design): void => {
    if (designStore().summary(id)) return;
    designStore().create(withOwnFabrics(design, currentCatalog()));
    Keyboard.dismiss();
  };
  const create = form.handleSubmit(({ name, widthIn, heightIn }) =>
    start(newDesign({ id, name, blockWidthIn: widthIn, blockHeightIn: heightIn, backgroundFabricId })),
  );
  const startFromQuilt = (quilt: Omit<Design, 'id'>): void => {
    const typedName = designNameSchema.safeParse(form.getValues('name')).data;
    const taken = new Set(summaries.map(summary => summary.name));
    const freeName = taken.has(quilt.name) ? unusedCopyName(quilt.name, taken) : quilt.name;
    start({ ...quilt, id, name: typedName ?? freeName });
  };
  const choosePhoto = (): void => {
    if (form.getValues('name').trim() === '') form.setValue('name', photoStrings.designName);
    void form.handleSubmit(() => setChoosingPhoto(true))();
  };
  const createFromPhoto = (picked: Picture): Promise<void> => {
    setPicture(picked);
    return create();
  };

  return (
    <Screen
      scroll
      title={strings.newDesign}
      footer={
        <ButtonPair
          secondary={{ label: photoStrings.startFromPhoto, onPress: choosePhoto }}
          primary={{ label: strings.create, onPress: create }}
        />
      }
    >
      {choosingPhoto && <PhotoSourceSheet onPicked={createFromPhoto} onClose={() => setChoosingPhoto(false)} />}
      <StarterChoice onStart={startFromQuilt} />
      <Text role="heading" aria-level={2} variant="heading">
        {strings.blank}
      </Text>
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
      <BackgroundChoice fabricId={backgroundFabricId} onChange={setChosenFabricId} />
    </Screen>
  );
}
