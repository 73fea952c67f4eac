import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { PatternWishes, QuiltChoice } from '../../../data/patterns/making';
import { useRetryAll } from '../../hooks/useRetryAll';
import type { Loading } from '../../hooks/useSource';
import { useUser } from '../../hooks/useUser';
import { patternStrings } from '../../strings/patterns';
import PaperRow from '../account/PaperRow';
import Text from '../common/basics/Text';
import Card from '../common/cards/Card';
import FailureNotice from '../common/status/FailureNotice';
import { isUnavailable } from '../common/status/FailureState';
import ListRow from '../common/cards/ListRow';
import Loaded from '../common/status/Loaded';
import Screen from '../common/layout/Screen';
import SwitchRow from '../common/forms/SwitchRow';
import UncreditedNotice from '../store/UncreditedNotice';
import MakingFooter from './MakingFooter';
import SummaryCard from './SummaryCard';
import { usePatternMaking } from './usePatternMaking';
import { usePatternSummary } from './usePatternSummary';

interface Props<Quilt> {
  readonly title: string;
  readonly subtitle: string | undefined;
  readonly action: string;
  readonly quilt: Loading<Quilt>;
  readonly choice: QuiltChoice;
  readonly wishes?: PatternWishes;
  readonly footnote: string;
  readonly renderQuilt: (quilt: Quilt) => ReactNode;
  readonly renderOptions?: (locked: boolean) => ReactNode;
}

/** What Generate Pattern and Download Pattern share: the quilt, what it takes, its cost, and the making. */
export default function PatternCheckout<Quilt>(props: Props<Quilt>): ReactElement {
  const { title, subtitle, action, quilt, choice, wishes, footnote, renderQuilt, renderOptions } = props;
  const { contents, papers } = patternStrings;
  const user = useUser();
  const [wholeShapes, setWholeShapes] = useState(false);
  const making = usePatternMaking(choice, { ...wishes, wholeShapes });
  const summary = usePatternSummary(choice, { wholeShapes });
  const { quote } = making;
  const retry = useRetryAll(quote.refetch);
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      scroll
      footer={
        quilt.data !== undefined &&
        !isUnavailable(quilt.error) && <MakingFooter action={action} making={making} refusal={summary.refusal} />
      }
    >
      <Loaded from={quilt}>
        {loaded => (
          <>
            {!making.error && !quilt.error && <FailureNotice error={quote.error} onRetry={retry} />}
            <UncreditedNotice />
            {renderQuilt(loaded)}
            <SummaryCard summary={summary} />
            <Card rows>
              <ListRow
                icon={FileText}
                title={contents.title(papers[user?.paper ?? 'letter'])}
                subtitle={contents.subtitle}
              />
              {user && <PaperRow paper={user.paper} />}
            </Card>
            <Card>
              <SwitchRow
                {...patternStrings.wholeShapes}
                value={wholeShapes}
                onChange={setWholeShapes}
                disabled={making.working}
              />
            </Card>
            {renderOptions?.(making.working)}
            <Text variant="small" tone="muted">
              {footnote}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
