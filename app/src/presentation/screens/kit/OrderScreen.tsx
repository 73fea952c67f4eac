import { formatYards } from '@pressleaf/core';
import { CommonActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { kitOrder } from '../../../data/kits/orders';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Card from '../../components/common/cards/Card';
import Loaded from '../../components/common/status/Loaded';
import Notice from '../../components/common/status/Notice';
import Screen from '../../components/common/layout/Screen';
import Section from '../../components/common/layout/Section';
import Text from '../../components/common/basics/Text';
import FabricLine from '../../components/kit/FabricLine';
import OrderFooter from '../../components/kit/OrderFooter';
import { ORDER_LOOKS, stateOf } from '../../components/kit/orderLooks';
import TotalRow from '../../components/kit/TotalRow';
import { useSource } from '../../hooks/useSource';
import { dotted, formatDate } from '../../strings/common';
import { kitStrings } from '../../strings/kit';

export default function OrderScreen({ navigation, route }: ScreenProps<'Order'>): ReactElement {
  const loading = useSource(kitOrder(route.params.orderId));
  const loaded = loading.data;

  // Once it is paid, going back must not lead to the Pay button again.
  const paid = loaded?.status === 'paid';
  useEffect(() => {
    if (!paid) return;
    navigation.dispatch(state => {
      const routes = state.routes.filter(({ name }) => name !== 'OrderKit');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [paid, navigation]);

  return (
    <Screen
      title={kitStrings.order.title}
      subtitle={loaded && dotted(loaded.number, formatDate(loaded.createdAt))}
      scroll
      footer={loaded && <OrderFooter order={loaded} />}
    >
      <Loaded from={loading}>
        {order => (
          <>
            <Notice {...ORDER_LOOKS[stateOf(order)]} {...kitStrings.order.news[stateOf(order)]} />
            {order.address && order.status !== 'failed' && (
              <Section title={kitStrings.address.title}>
                <Card>
                  <Text>{kitStrings.addressLines(order.address)}</Text>
                </Card>
              </Section>
            )}
            <Section title={order.name}>
              <Card rows>
                {order.lines.map((line, index) => (
                  <FabricLine key={index} {...line} amounts={[formatYards(line.yards)]} currency={order.currency} />
                ))}
                <TotalRow of={order} />
              </Card>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
