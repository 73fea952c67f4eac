import { copyName, type Design } from '@pressleaf/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnreadableDesignError, type DesignSummary } from '../../../data/designs';
import { syncEngine, syncNow, type ConflictChoice, type Stored } from '../../../data/sync';
import { useDesignContent } from '../../hooks/useDesignContent';
import { useDesignSummary } from '../../hooks/useDesigns';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsSideways } from '../../hooks/useIsSideways';
import { showFailure, showToast } from '../../store/toastStore';
import { syncStrings } from '../../strings/sync';
import { space } from '../../theme';
import Button from '../common/buttons/Button';
import FailureState from '../common/status/FailureState';
import Loaded from '../common/status/Loaded';
import LoadingState from '../common/status/LoadingState';
import Sheet from '../common/overlays/Sheet';
import ConflictCopy from './ConflictCopy';
import { useSyncNow, useSyncStatus } from './useSync';

const strings = syncStrings.conflict;

interface Props {
  readonly designId: string;
  readonly onClose: () => void;
}

interface ChoiceProps extends Pick<Props, 'onClose'> {
  readonly mine: DesignSummary;
  readonly other: Stored<Design>;
}

function Choice({ mine, other, onClose }: ChoiceProps): ReactElement {
  const content = useDesignContent(mine.id, mine.revision);
  const sideways = useIsSideways();
  const largeText = useIsLargeText();
  const stacked = largeText && !sideways;
  const keeping = useMutation({
    mutationFn: async (choice: ConflictChoice) => {
      await syncEngine().resolve(other, choice);
      if (choice === 'both') showToast(strings.keptBoth(copyName(mine.name)), 'success');
      else if (content.data) showToast(strings.keptOne, 'success');
    },
    onError: showFailure,
  });
  const chosen = keeping.isPending ? keeping.variables : null;
  const keep = (choice: ConflictChoice): void => void (chosen ?? keeping.mutate(choice));
  // A damaged copy cannot be kept.
  const safest = content.error instanceof UnreadableDesignError ? 'other' : 'both';
  const label = safest === 'both' ? strings.both : strings.other.keep;
  return (
    <Sheet
      title={strings.title}
      subtitle={strings.question(mine.name)}
      onClose={onClose}
      footer={<Button label={label} busy={chosen === safest} onPress={() => keep(safest)} />}
    >
      <Loaded from={content}>
        {design => (
          <View style={stacked ? styles.stacked : styles.sideBySide}>
            {(['this', 'other'] as const).map(side => (
              <ConflictCopy
                key={side}
                side={side}
                design={side === 'this' ? design : other.document}
                updatedAt={(side === 'this' ? mine : other).updatedAt}
                named={design.name !== other.document.name}
                factsBeside={sideways && !largeText}
                busy={chosen === side}
                onKeep={() => keep(side)}
                style={!stacked && styles.half}
              />
            ))}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}

/** The other copy is not stored, so after a restart it has to be fetched again. */
function Fetching({ designId, onClose }: Props): ReactElement {
  const error = useSyncStatus(({ failure, problems }) => failure ?? problems[designId]);
  const [busy, retry] = useSyncNow();
  useEffect(() => void syncNow(), []);
  return (
    <Sheet title={strings.title} onClose={onClose}>
      {error && !busy ? <FailureState error={error} onRetry={retry} /> : <LoadingState />}
    </Sheet>
  );
}

/** The choice between the two copies of a design that was changed on two devices. Closing it puts the choice off. */
export default function ConflictSheet({ designId, onClose }: Props): ReactElement | null {
  const other = useSyncStatus(({ otherCopies }) => otherCopies[designId]);
  const mine = useDesignSummary(designId);
  if (mine?.syncState !== 'conflict') return null;
  if (!other) return <Fetching designId={designId} onClose={onClose} />;
  return <Choice key={designId} mine={mine} other={other} onClose={onClose} />;
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
  stacked: { gap: space.xl },
});
