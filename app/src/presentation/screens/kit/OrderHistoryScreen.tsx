import { formatMoney } from '@pressleaf/core';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { kitOrders } from '../../../data/kits/orders';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Badge from '../../components/common/basics/Badge';
import Card from '../../components/common/cards/Card';
import EmptyState from '../../components/common/status/EmptyState';
import ListRow from '../../components/common/cards/ListRow';
import PagedList from '../../components/common/cards/PagedList';
import Screen from '../../components/common/layout/Screen';
import { ORDER_LOOKS, stateOf } from '../../components/kit/orderLooks';
import { usePages } from '../../hooks/usePages';
import { dotted, formatDate } from '../../strings/common';
import { kitStrings } from '../../strings/kit';
import { patternStrings } from '../../strings/patterns';

export default function OrderHistoryScreen({ navigation }: ScreenProps<'OrderHistory'>): ReactElement {
  const pages = usePages(kitOrders);
  const openPatterns = { label: patternStrings.mine.open, onPress: () => navigation.navigate('MyPatterns') };
  return (
    <Screen title={kitStrings.history.title} scroll>
      <PagedList
        pages={pages}
        empty={<EmptyState icon={Package} {...kitStrings.history.empty} action={openPatterns} />}
      >
        {orders => (
          <Card rows>
            {orders.map(order => (
              <ListRow
                key={order.id}
                title={order.name}
                subtitle={dotted(
                  order.number,
                  formatMoney(order.totalCents, order.currency),
                  formatDate(order.createdAt),
                )}
                onPress={() => navigation.navigate('Order', { orderId: order.id })}
              >
                <Badge {...ORDER_LOOKS[stateOf(order)]} label={kitStrings.order.statuses[stateOf(order)]} />
              </ListRow>
            ))}
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}
