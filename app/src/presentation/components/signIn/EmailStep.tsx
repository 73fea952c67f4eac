import { codeRequestSchema } from '@pressleaf/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { requestCode } from '../../../data/account/account';
import type { SignInReason } from '../../../infrastructure/navigation/routes';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useZodForm } from '../../hooks/useZodForm';
import { signInStrings } from '../../strings/signIn';
import LegalLinks from '../account/LegalLinks';
import Text from '../common/basics/Text';
import Button from '../common/buttons/Button';
import FormField from '../common/forms/FormField';
import FailureNotice from '../common/status/FailureNotice';
import StepIntro from './StepIntro';

interface Props {
  readonly reason: SignInReason;
  readonly email: string;
  readonly onSent: (email: string) => void;
}

export default function EmailStep({ reason, email, onSent }: Props): ReactElement {
  const { control, handleSubmit } = useZodForm(codeRequestSchema, { email });
  // Large text would push the field off the screen, so there the explanation follows the button.
  const explainsLast = useIsLargeText();
  const sending = useMutation({ mutationFn: requestCode });
  const submit = handleSubmit(request => {
    if (!sending.isPending) sending.mutate(request, { onSuccess: () => onSent(request.email) });
  });
  return (
    <>
      <StepIntro title={signInStrings.reasons[reason]} message={explainsLast ? undefined : signInStrings.intro} />
      <FormField
        control={control}
        name="email"
        label={signInStrings.email}
        placeholder={signInStrings.emailExample}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <FailureNotice inForm error={sending.error} onRetry={submit} />
      <Button label={signInStrings.sendCode} busy={sending.isPending} onPress={submit} />
      {explainsLast && <Text tone="muted">{signInStrings.intro}</Text>}
      <Text variant="small" tone="muted" centered>
        {signInStrings.agreement}
      </Text>
      <LegalLinks />
    </>
  );
}
