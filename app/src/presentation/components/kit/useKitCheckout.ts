import { addressSchema, type Address, type KitChoice, type KitQuote } from '@pressleaf/core/api';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { isRefusal } from '../../../data/api/errors';
import { kitOrder, kitQuote, placeKitOrder } from '../../../data/api/kits';
import { services } from '../../../domain/services';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRetryId } from '../../hooks/useRetryId';
import { useZodForm } from '../../hooks/useZodForm';
import { showFailure } from '../../store/toastStore';
import type { AddressForm } from './AddressFields';

export interface KitCheckout {
  readonly form: AddressForm;
  readonly pay: () => void;
  readonly paying: boolean;
  readonly error: unknown;
}

const BLANK: Address = {
  name: '',
  line1: '',
  line2: '',
  city: '',
  region: '',
  postalCode: '',
  country: 'United States',
};

/** Takes the address, places the order, and hands over to the card processor's page. */
export function useKitCheckout(choice: KitChoice, quote: KitQuote | undefined): KitCheckout {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const retryId = useRetryId();
  const form = useZodForm(addressSchema, BLANK);
  const { reset, formState } = form;
  const { isDirty } = formState;

  const remembered = quote?.address;
  useEffect(() => {
    if (remembered && !isDirty) reset(remembered);
  }, [remembered, isDirty, reset]);

  const ordering = useMutation({
    mutationFn: async (address: Address) => {
      const wanted = { ...choice, address, expectedTotalCents: quote?.totalCents };
      const order = await placeKitOrder(retryId.stamp(wanted));
      if (order.status !== 'failed') return order;
      // That attempt was declined, so this is a new order and not a retry of it.
      retryId.forget();
      return placeKitOrder(retryId.stamp(wanted));
    },
    onSuccess: order => queryClient.setQueryData(kitOrder(order.id).queryKey, order),
    onError: error => {
      if (isRefusal(error, 'fabric_discontinued', 'price_changed', 'ordering_closed')) {
        void queryClient.invalidateQueries({ queryKey: kitQuote(choice).queryKey });
      }
    },
  });
  useDiscardGuard(isDirty && !ordering.isSuccess);

  const pay = form.handleSubmit(address => {
    Keyboard.dismiss();
    ordering.mutate(address, {
      onSuccess: ({ id, checkoutUrl }) => {
        navigation.navigate('Order', { orderId: id });
        if (checkoutUrl) services().openLink(checkoutUrl).catch(showFailure);
      },
    });
  });
  return { form, pay, paying: ordering.isPending, error: ordering.error };
}
