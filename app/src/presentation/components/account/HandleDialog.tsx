import { accountChangeSchema } from '@pressleaf/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { changeAccount } from '../../../data/account/account';
import { useZodForm } from '../../hooks/useZodForm';
import { accountStrings } from '../../strings/account';
import { commonStrings } from '../../strings/common';
import { failureMessage } from '../../strings/failure';
import Dialog from '../common/overlays/Dialog';
import FormField from '../common/forms/FormField';

interface Props {
  readonly handle: string;
  readonly onClose: () => void;
}

export default function HandleDialog({ handle, onClose }: Props): ReactElement {
  const { control, handleSubmit, setError } = useZodForm(accountChangeSchema, { handle });
  const saving = useMutation({
    mutationFn: changeAccount,
    onSuccess: onClose,
    onError: error => setError('handle', { message: failureMessage(error) }),
  });
  const save = handleSubmit(change => saving.mutate(change));
  return (
    <Dialog
      title={accountStrings.handle.change}
      onClose={onClose}
      action={{ label: commonStrings.save, busy: saving.isPending, onPress: save }}
    >
      <FormField
        control={control}
        name="handle"
        label={accountStrings.handle.field}
        hint={accountStrings.handle.hint}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
    </Dialog>
  );
}
