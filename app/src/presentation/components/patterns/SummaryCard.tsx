import type { ReadySummary } from '@pressleaf/core/api';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useRetryAll } from '../../hooks/useRetryAll';
import { patternStrings } from '../../strings/patterns';
import { colors } from '../../theme';
import Button from '../common/buttons/Button';
import Card from '../common/cards/Card';
import FactsRow from '../common/cards/FactsRow';
import ListRow from '../common/cards/ListRow';
import Notice from '../common/status/Notice';
import SummaryFabrics, { SwatchStrip } from './SummaryFabrics';
import type { SummaryLoading } from './usePatternSummary';

const words = patternStrings.summary;

/** It keeps its size while it waits, so that nothing moves under a finger when the figures come. */
function Figures({ ready }: { readonly ready?: ReadySummary }): ReactElement {
  const discontinued = ready?.fabrics.filter(fabric => fabric.discontinued).map(fabric => fabric.name) ?? [];
  return (
    <>
      <Card rows>
        <FactsRow
          style={styles.facts}
          facts={[
            [words.pages, ready?.pageCount.toLocaleString('en-US') ?? words.notYet],
            [words.fusibleSheets, ready?.fusibleSheets.toLocaleString('en-US') ?? words.notYet],
            [words.difficulty, ready?.difficulty ?? words.notYet],
          ]}
        />
        {ready ? (
          <SummaryFabrics summary={ready} />
        ) : (
          <ListRow {...words.working} trailing={<ActivityIndicator aria-hidden color={colors.accent} />}>
            <SwatchStrip fabrics={[]} />
          </ListRow>
        )}
      </Card>
      {discontinued.length > 0 && <Notice {...words.discontinued(discontinued)} />}
    </>
  );
}

/** What a pattern takes, before it is paid for. */
export default function SummaryCard({ summary }: { readonly summary: SummaryLoading }): ReactElement | null {
  const navigation = useNavigation();
  const { data, error, isFetching, refetch, needsAccount, refusal } = summary;
  const retryAll = useRetryAll(refetch);
  if (needsAccount) {
    return (
      <Card rows>
        <ListRow
          icon={FileText}
          {...words.signIn}
          onPress={() => navigation.navigate('SignIn', { reason: 'pattern' })}
        />
      </Card>
    );
  }
  if (data === null || refusal) return null;
  if (data?.status === 'ready') return <Figures ready={data} />;
  if (!error) return <Figures />;
  const retry = <Button compact variant="quiet" label={words.tryAgain} busy={isFetching} onPress={retryAll} />;
  return (
    <Card rows>
      <ListRow title={words.failed} trailing={retry} />
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { paddingHorizontal: 0 } });
