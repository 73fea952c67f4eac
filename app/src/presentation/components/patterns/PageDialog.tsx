import type { ReactElement } from 'react';
import { z } from 'zod';
import { useZodForm } from '../../hooks/useZodForm';
import { patternStrings } from '../../strings/patterns';
import Dialog from '../common/overlays/Dialog';
import FormField from '../common/forms/FormField';

interface Props {
  readonly pageCount: number;
  readonly onChoose: (page: number) => void;
  readonly onClose: () => void;
}

/** A pattern can run to a hundred pages, and its cover lists where each part starts. */
export default function PageDialog({ pageCount, onChoose, onClose }: Props): ReactElement {
  const words = patternStrings.viewer.goTo;
  const isPage = (page: number): boolean => Number.isInteger(page) && page >= 1 && page <= pageCount;
  const schema = z.object({ page: z.string().transform(Number).refine(isPage, words.range(pageCount)) });
  const { control, handleSubmit } = useZodForm(schema, { page: '' });
  const go = handleSubmit(({ page }) => {
    onChoose(page);
    onClose();
  });
  return (
    <Dialog title={words.title} onClose={onClose} action={{ label: words.action, onPress: go }}>
      <FormField
        control={control}
        name="page"
        label={words.field}
        hint={words.range(pageCount)}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => go()}
      />
    </Dialog>
  );
}
