import type { KitChoice, KitQuoteLine } from '@pressleaf/core/api';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { kitQuote } from '../../../data/kits/orders';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Card from '../../components/common/cards/Card';
import Loaded from '../../components/common/status/Loaded';
import Notice from '../../components/common/status/Notice';
import Screen from '../../components/common/layout/Screen';
import Section from '../../components/common/layout/Section';
import AddressFields from '../../components/kit/AddressFields';
import PayFooter from '../../components/kit/PayFooter';
import QuoteLine from '../../components/kit/QuoteLine';
import TotalRow from '../../components/kit/TotalRow';
import { useKitCheckout } from '../../components/kit/useKitCheckout';
import { useSource } from '../../hooks/useSource';
import { kitStrings } from '../../strings/kit';
import { myFabricStrings } from '../../strings/shelves';

const swappableFirst = (lines: KitQuoteLine[]): KitQuoteLine[] => [
  ...lines.filter(line => line.matches.length > 0),
  ...lines.filter(line => line.matches.length === 0),
];

export default function OrderKitScreen({ route }: ScreenProps<'OrderKit'>): ReactElement {
  const [swaps, setSwaps] = useState<KitChoice['swaps']>({});
  const [atHome, setAtHome] = useState<KitChoice['atHome']>([]);
  const toggle = (id: string): void =>
    setAtHome(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));
  const choice = { patternId: route.params.patternId, swaps, atHome };
  const quoting = useSource(kitQuote(choice), { placeholderData: keepPreviousData, gcTime: 0 });
  const checkout = useKitCheckout(choice, quoting.data);
  return (
    <Screen
      title={kitStrings.title}
      subtitle={quoting.data?.name}
      scroll
      footer={
        quoting.data?.orderingOpen && (
          <PayFooter quote={quoting.data} repricing={quoting.isPlaceholderData} checkout={checkout} />
        )
      }
    >
      <Loaded from={quoting} waiting={kitStrings.pricing}>
        {quote => (
          <>
            {!quote.orderingOpen && <Notice {...kitStrings.closed} />}
            {quote.ownFabricCount > 0 && <Notice message={myFabricStrings.leftOutOfKit(quote.ownFabricCount)} />}
            <Section {...kitStrings.fabrics}>
              <Card rows>
                {swappableFirst(quote.lines).map(line => (
                  <QuoteLine
                    key={line.patternFabricId}
                    line={line}
                    currency={quote.currency}
                    included={!atHome.includes(line.patternFabricId)}
                    onToggle={() => toggle(line.patternFabricId)}
                    swap={swaps[line.patternFabricId]}
                    onSwap={fabricId => setSwaps({ ...swaps, [line.patternFabricId]: fabricId })}
                  />
                ))}
                <TotalRow of={quote} />
              </Card>
            </Section>
            {quote.orderingOpen && (
              <Section title={kitStrings.address.title}>
                <AddressFields form={checkout.form} />
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
