import type { Pattern } from '@pressleaf/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { commonStrings } from '../../strings/common';
import { patternStrings } from '../../strings/patterns';
import { colors, size, space } from '../../theme';
import Button from '../common/buttons/Button';
import FailureNotice from '../common/status/FailureNotice';
import Notice from '../common/status/Notice';
import Text from '../common/basics/Text';
import CostLine from './CostLine';
import type { PatternMaking } from './usePatternMaking';

function Progress({ of: pattern }: { readonly of: Pattern | null }): ReactElement {
  const progress = pattern?.progress ?? 0;
  const stage = patternStrings.progress[pattern?.status === 'generating' ? 'generating' : 'starting'];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={stage}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.progress}
    >
      <Text centered>{stage}</Text>
      <Bar
        progress={progress}
        indeterminate={progress === 0}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.raised}
      />
    </View>
  );
}

interface Props {
  readonly action: string;
  readonly making: PatternMaking;
}

/** The button that starts a pattern, then its progress, then what went wrong. */
export default function MakingFooter({ action, making }: Props): ReactElement {
  const { quote, start, working, inFlight, failed, error } = making;
  return (
    <>
      {failed && <Notice tint="danger" {...patternStrings.failed(failed.failureMessage)} />}
      <FailureNotice error={error} />
      <CostLine quote={quote} />
      {working ? (
        <Progress of={inFlight} />
      ) : (
        <Button label={failed || error ? commonStrings.retry : action} onPress={start} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: size.control, justifyContent: 'center', gap: space.sm } });
