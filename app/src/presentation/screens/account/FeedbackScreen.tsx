import { FEEDBACK_CATEGORIES, FEEDBACK_MAX_LENGTH, newFeedbackSchema } from '@pressleaf/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { sendFeedback } from '../../../data/account/support';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import DesignLink from '../../components/account/DesignLink';
import Button from '../../components/common/buttons/Button';
import ChipRow from '../../components/common/buttons/ChipRow';
import EmptyState from '../../components/common/status/EmptyState';
import FormField from '../../components/common/forms/FormField';
import Screen from '../../components/common/layout/Screen';
import Section from '../../components/common/layout/Section';
import FailureNotice from '../../components/common/status/FailureNotice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRetryId } from '../../hooks/useRetryId';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { useZodForm } from '../../hooks/useZodForm';
import { accountStrings } from '../../strings/account';
import { commonStrings, lengthHint } from '../../strings/common';

const words = accountStrings.feedback;
const CATEGORIES = FEEDBACK_CATEGORIES.map(value => ({ value, label: words.categories[value] }));

export default function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>): ReactElement {
  const signInFirst = useSignInFirst();
  const retryId = useRetryId();
  const form = useZodForm(newFeedbackSchema, { category: 'feature', message: '', designId: null });
  const { category, message, designId = null } = form.watch();
  const sending = useMutation({ mutationFn: sendFeedback });
  const send = form.handleSubmit(feedback => signInFirst('feedback', () => sending.mutate(retryId.stamp(feedback))));
  useDiscardGuard(message.trim() !== '' && !sending.isSuccess);

  if (sending.isSuccess) {
    return (
      <Screen title={words.title}>
        <EmptyState {...words.sent} action={{ label: commonStrings.done, onPress: navigation.goBack }} />
      </Screen>
    );
  }
  return (
    <Screen
      title={words.title}
      scroll
      footer={
        <>
          <FailureNotice inForm error={sending.error} onRetry={send} />
          <Button label={words.send} busy={sending.isPending} onPress={send} />
        </>
      }
    >
      <Section title={words.category}>
        <ChipRow
          wrap
          label={words.category}
          options={CATEGORIES}
          value={category}
          onChange={chosen => form.setValue('category', chosen)}
        />
      </Section>
      <FormField
        control={form.control}
        name="message"
        label={words.message}
        hint={lengthHint(message, FEEDBACK_MAX_LENGTH)}
        multiline
      />
      <DesignLink designId={designId} onChange={chosen => form.setValue('designId', chosen)} />
    </Screen>
  );
}
