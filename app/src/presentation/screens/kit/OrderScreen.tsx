import { formatYards } from '@pressleaf/core';
import type { KitOrder } from '@pressleaf/core/api';
import { CommonActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { kitOrder } from '../../../data/api/kits';
import { services } from '../../../domain/services';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Button, { type ButtonProps } from '../../components/common/buttons/Button';
import Card from '../../components/common/cards/Card';
import Loaded from '../../components/common/status/Loaded';
import Notice from '../../components/common/status/Notice';
import Screen from '../../components/common/layout/Screen';
import Section from '../../components/common/layout/Section';
import Text from '../../components/common/basics/Text';
import FabricLine from '../../components/kit/FabricLine';
import { ORDER_LOOKS } from '../../components/kit/orderLooks';
import TotalRow from '../../components/kit/TotalRow';
import { useSource } from '../../hooks/useSource';
import { showFailure } from '../../store/toastStore';
import { commonStrings, dotted, formatDate } from '../../strings/common';
import { kitStrings } from '../../strings/kit';

const PAYMENT_POLL_MS = 1500;

export default function OrderScreen({ navigation, route }: ScreenProps<'Order'>): ReactElement {
  const loading = useSource(kitOrder(route.params.orderId), {
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PAYMENT_POLL_MS,
  });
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

  function nextStep({ status, checkoutUrl, patternId }: KitOrder): ButtonProps {
    const { tryAgain, openCheckout } = kitStrings.order;
    if (status === 'failed') return { label: tryAgain, onPress: () => navigation.popTo('OrderKit', { patternId }) };
    if (checkoutUrl) return { label: openCheckout, onPress: () => services().openLink(checkoutUrl).catch(showFailure) };
    return { label: commonStrings.done, onPress: navigation.goBack };
  }

  return (
    <Screen
      title={kitStrings.order.title}
      subtitle={loaded && dotted(loaded.number, formatDate(loaded.createdAt))}
      scroll
      footer={loaded && <Button {...nextStep(loaded)} />}
    >
      <Loaded from={loading}>
        {order => (
          <>
            <Notice {...ORDER_LOOKS[order.status]} {...kitStrings.order.news[order.status]} />
            {order.address && (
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
