import { LIMITS, shelfNameSchema } from '@pressleaf/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { isRefusal } from '../../../data/api/errors';
import { importSvg, motifFromImport } from '../../../data/shelves/newItems';
import { services, type PickedFile } from '../../../domain/services';
import { useSystemSheet } from '../../hooks/useSystemSheet';
import { useZodForm } from '../../hooks/useZodForm';
import { showToast } from '../../store/toastStore';
import { commonStrings } from '../../strings/common';
import { myMotifStrings } from '../../strings/shelves';
import Text from '../common/basics/Text';
import Button from '../common/buttons/Button';
import ButtonPair from '../common/buttons/ButtonPair';
import ChipRow from '../common/buttons/ChipRow';
import FormField from '../common/forms/FormField';
import Section from '../common/layout/Section';
import Sheet from '../common/overlays/Sheet';
import FailureNotice from '../common/status/FailureNotice';
import LoadingState from '../common/status/LoadingState';
import Notice from '../common/status/Notice';
import ImportPreview from './ImportPreview';
import { shelve } from './shelfActions';

const strings = myMotifStrings.import;
const SIZES_IN = [6, 10, 16, 24];
const USUAL_SIZE_IN = 10;
const schema = z.object({ name: shelfNameSchema });

interface Request {
  readonly file: PickedFile;
  readonly sizeIn: number;
}

/** From a file to My motifs, by way of a preview. It needs a sign-in. */
export default function ImportSvgSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const form = useZodForm(schema, { name: '' });
  const [request, setRequest] = useState<Request>();
  const {
    mutate,
    data: pages,
    error,
    isPending,
  } = useMutation({ mutationFn: ({ file, sizeIn }: Request) => importSvg(file, sizeIn) });
  const openSystemSheet = useSystemSheet();

  function convert(wanted: Request): void {
    if (wanted.file !== request?.file) form.reset();
    setRequest(wanted);
    mutate(wanted, { onSuccess: ([first]) => form.setValue('name', form.getValues('name') || (first?.name ?? '')) });
  }
  const chooseFile = (): Promise<void> =>
    openSystemSheet(async () => {
      const file = await services().files.pickSvg(LIMITS.svgBytes);
      if (file === 'tooLarge') showToast(strings.tooLarge, 'error');
      else if (file) convert({ file, sizeIn: request?.sizeIn ?? USUAL_SIZE_IN });
    });
  // The pages of a file that has several keep their own names.
  const save = form.handleSubmit(async ({ name }) => {
    const motifs = (pages ?? []).map((page, _, all) => motifFromImport(page, all.length > 1 ? page.name : name));
    onClose();
    await shelve(motifs, motifs.length > 1 ? myMotifStrings.savedSeveral(motifs.length) : myMotifStrings.saved(name));
  });

  const footer = pages ? (
    <ButtonPair
      secondary={{ label: strings.chooseAnother, onPress: chooseFile }}
      primary={{ label: strings.save(pages.length), onPress: save }}
    />
  ) : (
    <Button label={strings.choose} disabled={isPending} onPress={chooseFile} />
  );
  return (
    <Sheet title={strings.title} subtitle={request?.file.name} onClose={onClose} footer={footer}>
      {!request && <Text tone="muted">{strings.intro}</Text>}
      {isPending && <LoadingState message={strings.working} />}
      {isRefusal(error, 'invalid_input') ? (
        <Notice tint="danger" title={strings.refused} message={error?.message} />
      ) : (
        <FailureNotice error={error} onRetry={request && (() => convert(request))} />
      )}
      {pages && <ImportPreview pages={pages} />}
      {pages?.length === 1 && <FormField control={form.control} name="name" label={commonStrings.name} />}
      {request && !isPending && (
        <Section title={strings.size} hint={strings.sizeHint}>
          <ChipRow
            wrap
            label={strings.size}
            options={SIZES_IN.map(value => ({ value, label: strings.inches(value) }))}
            value={request.sizeIn}
            onChange={sizeIn => convert({ ...request, sizeIn })}
          />
        </Section>
      )}
    </Sheet>
  );
}
