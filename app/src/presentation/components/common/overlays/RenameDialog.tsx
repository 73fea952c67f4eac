import type { ReactElement } from 'react';
import { z } from 'zod';
import { useZodForm } from '../../../hooks/useZodForm';
import { commonStrings } from '../../../strings/common';
import FormField from '../forms/FormField';
import Dialog from './Dialog';

interface Props {
  readonly title: string;
  readonly name: string;
  readonly schema: z.ZodType<string, string>;
  readonly onSave: (name: string) => void | Promise<void>;
  readonly onClose: () => void;
}

export default function RenameDialog({ title, name, schema, onSave, onClose }: Props): ReactElement {
  const form = useZodForm(z.object({ name: schema }), { name });
  const save = form.handleSubmit(values => onSave(values.name));
  return (
    <Dialog title={title} action={{ label: commonStrings.save, onPress: save }} onClose={onClose}>
      <FormField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="name"
        label={commonStrings.name}
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
