import type { Pattern } from '@pressleaf/core/api';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { removeFailedPattern } from '../../../data/patterns/making';
import { showFailure } from '../../store/toastStore';
import { commonStrings } from '../../strings/common';
import { patternStrings } from '../../strings/patterns';
import Screen from '../common/layout/Screen';
import EmptyState from '../common/status/EmptyState';
import MakingFooter from './MakingFooter';
import { usePatternMaking } from './usePatternMaking';

/** What the viewer shows for a pattern that could not be made. */
export default function FailedPattern({ pattern }: { readonly pattern: Pattern }): ReactElement {
  const navigation = useNavigation();
  const making = usePatternMaking({ patternId: pattern.id });
  const removing = useMutation({ mutationFn: removeFailedPattern, onError: showFailure });
  const remove = (): void => removing.mutate(pattern.id, { onSuccess: () => navigation.goBack() });
  return (
    <Screen
      title={pattern.name}
      footer={<MakingFooter action={commonStrings.retry} making={{ ...making, failed: null }} />}
    >
      {making.working ? (
        <EmptyState {...patternStrings.retrying} />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          {...patternStrings.failed((making.failed ?? pattern).failureMessage)}
          action={{ label: patternStrings.mine.remove, variant: 'quiet', busy: removing.isPending, onPress: remove }}
        />
      )}
    </Screen>
  );
}
