import type { KitOrder } from '@pressleaf/core/api';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { cancelKitOrder, openCheckout } from '../../../data/kits/orders';
import { confirm } from '../../store/confirmStore';
import { showFailure } from '../../store/toastStore';
import { commonStrings } from '../../strings/common';
import { kitStrings } from '../../strings/kit';
import Button from '../common/buttons/Button';
import ButtonPair from '../common/buttons/ButtonPair';

/** What can be done next with an order. */
export default function OrderFooter({ order }: { readonly order: KitOrder }): ReactElement {
  const navigation = useNavigation();
  const words = kitStrings.order;
  const paying = useMutation({ mutationFn: openCheckout, onError: showFailure });
  const cancelling = useMutation({ mutationFn: cancelKitOrder, onError: showFailure });

  async function cancel(): Promise<void> {
    if (await confirm({ ...words.confirmCancel, destructive: true })) cancelling.mutate(order.id);
  }

  if (order.status === 'pending') {
    return (
      <ButtonPair
        secondary={{ label: words.cancel, busy: cancelling.isPending, onPress: cancel }}
        primary={{ label: words.openCheckout, busy: paying.isPending, onPress: () => paying.mutate(order) }}
      />
    );
  }
  // A replaced order has a newer one already, and ordering again would make a third.
  if (order.status === 'failed' && order.closure !== 'replaced') {
    const orderAgain = StackActions.popTo('OrderKit', { patternId: order.patternId });
    return (
      <Button
        label={order.closure ? words.orderAgain : words.tryAgain}
        onPress={() => navigation.dispatch(orderAgain)}
      />
    );
  }
  return <Button label={commonStrings.done} onPress={navigation.goBack} />;
}
