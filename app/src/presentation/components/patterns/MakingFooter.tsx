import type { Pattern } from '@pressleaf/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSideways } from '../../hooks/useIsSideways';
import { commonStrings } from '../../strings/common';
import { patternStrings } from '../../strings/patterns';
import { space } from '../../theme';
import Button from '../common/buttons/Button';
import FailureNotice from '../common/status/FailureNotice';
import Notice from '../common/status/Notice';
import ProgressBar from '../common/status/ProgressBar';
import CostLine from './CostLine';
import type { PatternMaking } from './usePatternMaking';

function Progress({ of: pattern }: { readonly of: Pattern | null }): ReactElement {
  const progress = pattern?.progress ?? 0;
  const stage = patternStrings.progress[pattern?.status === 'generating' ? 'generating' : 'starting'];
  return <ProgressBar label={stage} progress={progress} />;
}

interface Props {
  readonly action: string;
  readonly making: PatternMaking;
  /** Why no pattern can be made, where that is known beforehand. It takes the button's place. */
  readonly refusal?: string;
}

/** The button that starts a pattern, then its progress, then what went wrong. */
export default function MakingFooter({ action, making, refusal }: Props): ReactElement {
  const { quote, start, working, inFlight, failed, error, openMyPatterns } = making;
  const sideways = useIsSideways();
  if (refusal) return <Notice tint="danger" {...patternStrings.refused(refusal)} />;
  const next = openMyPatterns
    ? { label: patternStrings.mine.open, onPress: openMyPatterns }
    : { label: failed || error ? commonStrings.retry : action, onPress: start };
  return (
    <>
      {failed && <Notice tint="danger" {...patternStrings.failed(failed.failureMessage)} />}
      <FailureNotice error={error} />
      <View style={[styles.purchase, sideways && styles.across]}>
        <View style={sideways && styles.half}>
          <CostLine quote={quote} />
        </View>
        <View style={sideways && styles.half}>{working ? <Progress of={inFlight} /> : <Button {...next} />}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  purchase: { gap: space.sm },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  half: { flex: 1 },
});
