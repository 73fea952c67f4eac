import type { PatternQuoteQuery, PatternRequest } from '@pressleaf/core/api';
import FileText from 'lucide-react-native/icons/file-text';
import Gem from 'lucide-react-native/icons/gem';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement, ReactNode } from 'react';
import { patternQuote } from '../../../data/patterns/making';
import { useSource, type Loading } from '../../hooks/useSource';
import { useUser } from '../../hooks/useUser';
import { patternStrings } from '../../strings/patterns';
import PaperRow from '../account/PaperRow';
import Card from '../common/cards/Card';
import FailureNotice from '../common/status/FailureNotice';
import { isUnavailable } from '../common/status/FailureState';
import ListRow from '../common/cards/ListRow';
import Loaded from '../common/status/Loaded';
import Screen from '../common/layout/Screen';
import CostLine from './CostLine';
import MakingFooter from './MakingFooter';
import { usePatternMaking } from './usePatternMaking';

interface Props<Quilt> {
  readonly title: string;
  readonly subtitle: string | undefined;
  readonly action: string;
  readonly quilt: Loading<Quilt>;
  readonly quoteFor: PatternQuoteQuery;
  readonly prepare: () => Promise<PatternRequest>;
  readonly renderSummary: (quilt: Quilt) => ReactNode;
  readonly renderOptions?: (locked: boolean) => ReactNode;
}

/** What Generate Pattern and Download Pattern share: the quilt, its cost, and the making. */
export default function PatternCheckout<Quilt>(props: Props<Quilt>): ReactElement {
  const { title, subtitle, action, quilt, quoteFor, prepare, renderSummary, renderOptions } = props;
  const { cost, contents, papers } = patternStrings;
  const user = useUser();
  const making = usePatternMaking(prepare);
  // A price is never shown from an earlier visit, and holds still while the pattern is being made.
  const quote = useSource(patternQuote(quoteFor), {
    enabled: user !== null && !making.working,
    gcTime: 0,
    placeholderData: last => (making.working ? last : undefined),
  });
  const price = quote.data ? cost[quote.data.cost] : cost[quote.isFetching ? 'checking' : 'unknown'];
  // Back from the Store, the last balance is out of date until the new one has come.
  const current = quote.isSuccess && !quote.isFetching;
  const balance = current && quote.data.cost === 'gem' ? cost.balance(quote.data.gemBalance) : undefined;
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      scroll
      footer={
        quilt.data !== undefined &&
        !isUnavailable(quilt.error) && (
          <MakingFooter
            action={action}
            making={making}
            free={quote.data !== undefined && quote.data.cost !== 'gem'}
            cost={
              <CostLine
                icon={quote.data?.cost === 'pass' ? Ticket : Gem}
                price={price}
                note={user ? balance : cost.guest}
              />
            }
          />
        )
      }
    >
      <Loaded from={quilt}>
        {loaded => (
          <>
            {!making.error && !quilt.error && <FailureNotice error={quote.error} onRetry={quote.refetch} />}
            {renderSummary(loaded)}
            {renderOptions?.(making.working)}
            <Card rows>
              <ListRow
                icon={FileText}
                title={contents.title(papers[user?.paper ?? 'letter'])}
                subtitle={contents.subtitle}
              />
              {user && <PaperRow paper={user.paper} />}
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
