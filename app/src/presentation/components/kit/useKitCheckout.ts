import { addressSchema, type Address, type KitChoice, type KitQuote } from '@pressleaf/core/api';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { KitOrdering, openCheckout } from '../../../data/kits/orders';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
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
  const [kitOrdering] = useState(() => new KitOrdering());
  const form = useZodForm(addressSchema, BLANK);
  const { reset, formState } = form;
  const { isDirty } = formState;

  // Only the first quote fills the form. A later one has the address of the very order that is being corrected.
  const hasHadQuote = useRef(false);
  useEffect(() => {
    if (!quote || hasHadQuote.current) return;
    hasHadQuote.current = true;
    if (quote.address) reset(quote.address);
  }, [quote, reset]);

  const ordering = useMutation({
    mutationFn: (address: Address) => kitOrdering.place({ ...choice, address, expectedTotalCents: quote?.totalCents }),
  });
  useDiscardGuard(isDirty && !ordering.isSuccess);

  const pay = form.handleSubmit(address => {
    Keyboard.dismiss();
    ordering.mutate(address, {
      onSuccess: order => {
        navigation.navigate('Order', { orderId: order.id });
        openCheckout(order).catch(showFailure);
      },
    });
  });
  return { form, pay, paying: ordering.isPending, error: ordering.error };
}
