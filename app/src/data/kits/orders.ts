import {
  kitOrderSchema,
  kitQuoteSchema,
  type KitChoice,
  type KitOrder,
  type KitQuote,
  type NewKitOrder,
} from '@pressleaf/core/api';
import { services } from '../../domain/services';
import { api } from '../api/client';
import { isRefusal } from '../api/errors';
import { queryClient, reload } from '../api/queryClient';
import { pagedSource, source, type Source } from '../api/source';
import { createRetryId } from '../retryId';

const QUOTE_URL = '/kit-orders/quote';

export const kitQuote = (choice: KitChoice): Source<KitQuote> => ({
  queryKey: [QUOTE_URL, choice],
  queryFn: () => api.post(QUOTE_URL, kitQuoteSchema, choice),
});

export const kitOrders = pagedSource('/kit-orders', kitOrderSchema);

const urlOf = (orderId: string): string => `/kit-orders/${encodeURIComponent(orderId)}`;

export const kitOrder = (id: string): Source<KitOrder> => ({
  ...source(urlOf(id), kitOrderSchema),
  isChanging: order => order.status === 'pending',
});

/** The reply is cached, so that the order's screen shows it without another call. */
async function postOrder(url: string, body?: NewKitOrder): Promise<KitOrder> {
  const order = await api.post(url, kitOrderSchema, body);
  queryClient.setQueryData(kitOrder(order.id).queryKey, order);
  return order;
}

/** One visit to Order Kit. Asking for the same kit again is a retry, which never makes a second order. */
export class KitOrdering {
  private readonly retryId = createRetryId();

  async place(wanted: Omit<NewKitOrder, 'id'>): Promise<KitOrder> {
    try {
      const order = await postOrder('/kit-orders', this.retryId.stamp(wanted));
      if (order.status !== 'failed') return order;
      // That order was declined or cancelled, so this is a new one and not a retry of it.
      this.retryId.forget();
      return await postOrder('/kit-orders', this.retryId.stamp(wanted));
    } catch (error) {
      const isQuoteStale = isRefusal(error, 'fabric_discontinued', 'price_changed', 'ordering_closed');
      if (isQuoteStale) void reload({ queryKey: [QUOTE_URL] });
      throw error;
    }
  }
}

/** Hands over to the card processor's page. If the processor failed to open one before, it is asked again. */
export async function openCheckout(order: KitOrder): Promise<void> {
  const { checkoutUrl } = order.checkoutUrl ? order : await postOrder(`${urlOf(order.id)}/checkout`);
  if (checkoutUrl) await services().openLink(checkoutUrl);
}

export const cancelKitOrder = (id: string): Promise<KitOrder> => postOrder(`${urlOf(id)}/cancel`);
