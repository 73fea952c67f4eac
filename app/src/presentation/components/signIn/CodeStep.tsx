import { codeEntrySchema, signInCodeSchema } from '@pressleaf/core/api';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { requestCode, signIn } from '../../../data/account/account';
import { isRefusal } from '../../../data/api/errors';
import { useZodForm } from '../../hooks/useZodForm';
import { showFailure, showToast } from '../../store/toastStore';
import { signInStrings } from '../../strings/signIn';
import Button from '../common/buttons/Button';
import ButtonPair from '../common/buttons/ButtonPair';
import FormField from '../common/forms/FormField';
import FailureNotice from '../common/status/FailureNotice';
import StepIntro from './StepIntro';

interface Props {
  readonly email: string;
  readonly onSignedIn: () => void;
  readonly onChangeEmail: () => void;
}

export default function CodeStep({ email, onSignedIn, onChangeEmail }: Props): ReactElement {
  const form = useZodForm(codeEntrySchema, { email, code: '' });
  const verifying = useMutation({
    mutationFn: signIn,
    onError: error => {
      if (isRefusal(error, 'wrong_code')) form.setError('code', { message: error.message });
    },
  });
  const resending = useMutation({
    mutationFn: () => requestCode({ email }),
    onSuccess: () => {
      form.reset();
      verifying.reset();
      showToast(signInStrings.resent, 'success');
    },
    onError: showFailure,
  });
  const submit = form.handleSubmit(entry => {
    if (!verifying.isPending) verifying.mutate(entry, { onSuccess: onSignedIn });
  });

  // A number pad has no return key, so the sixth digit sends the code.
  const wholeCode = signInCodeSchema.safeParse(form.watch('code')).data;
  const submitWholeCode = useEffectEvent(() => void submit());
  useEffect(() => {
    if (wholeCode) submitWholeCode();
  }, [wholeCode]);

  return (
    <>
      <StepIntro title={signInStrings.checkMail} message={signInStrings.codeSent(email)} />
      <FormField
        control={form.control}
        name="code"
        label={signInStrings.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      {!isRefusal(verifying.error, 'wrong_code') && <FailureNotice inForm error={verifying.error} onRetry={submit} />}
      <Button label={signInStrings.title} busy={verifying.isPending} onPress={submit} />
      <ButtonPair
        even
        secondary={{
          variant: 'quiet',
          compact: true,
          label: signInStrings.resend,
          busy: resending.isPending,
          onPress: resending.mutate,
        }}
        primary={{ variant: 'quiet', compact: true, label: signInStrings.changeEmail, onPress: onChangeEmail }}
      />
    </>
  );
}
