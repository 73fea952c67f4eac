import { copyName } from '@pressleaf/core';
import type { StoredDesign } from '@pressleaf/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnreadableDesignError, type DesignSummary } from '../../../data/designs';
import { syncEngine, type ConflictChoice } from '../../../data/sync';
import { useDesignContent } from '../../hooks/useDesignContent';
import { useDesignSummary } from '../../hooks/useDesigns';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { showFailure, showToast } from '../../store/toastStore';
import { syncStrings } from '../../strings/sync';
import { space } from '../../theme';
import Button from '../common/buttons/Button';
import Loaded from '../common/status/Loaded';
import Sheet from '../common/overlays/Sheet';
import ConflictCopy from './ConflictCopy';
import { useSyncStatus } from './useSync';

const strings = syncStrings.conflict;

function Choice({ mine, other }: { readonly mine: DesignSummary; readonly other: StoredDesign }): ReactElement {
  const content = useDesignContent(mine.id, mine.revision);
  const stacked = useIsLargeText();
  const keeping = useMutation({
    mutationFn: async (choice: ConflictChoice) => {
      await syncEngine().resolve(other, choice);
      if (choice === 'both') showToast(strings.keptBoth(copyName(mine.name)), 'success');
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
      onClose={() => syncEngine().askAbout(null)}
      footer={<Button label={label} busy={chosen === safest} onPress={() => keep(safest)} />}
    >
      <Loaded from={content}>
        {design => (
          <View style={stacked ? styles.stacked : styles.sideBySide}>
            {(['this', 'other'] as const).map(side => (
              <ConflictCopy
                key={side}
                side={side}
                design={side === 'this' ? design : other.design}
                updatedAt={(side === 'this' ? mine : other).updatedAt}
                named={design.name !== other.design.name}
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

/** Comes up over any screen when a design was changed on two devices. Closing it puts the choice off. */
export default function ConflictSheet(): ReactElement | null {
  const other = useSyncStatus(({ otherCopies, askingId }) => (askingId ? otherCopies[askingId] : undefined));
  const mine = useDesignSummary(other?.id ?? '');
  return other && mine?.syncState === 'conflict' ? <Choice key={other.id} mine={mine} other={other} /> : null;
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
  stacked: { gap: space.xl },
});
