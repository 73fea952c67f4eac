import {
  kitOrderSchema,
  kitQuoteSchema,
  type KitChoice,
  type KitOrder,
  type KitQuote,
  type NewKitOrder,
} from '@pressleaf/core/api';
import { api } from './client';
import { pagedSource, source, type Source } from './source';

export const kitQuote = (choice: KitChoice): Source<KitQuote> => ({
  queryKey: ['/kit-orders/quote', choice],
  queryFn: () => api.post('/kit-orders/quote', kitQuoteSchema, choice),
});

export const placeKitOrder = (order: NewKitOrder): Promise<KitOrder> => api.post('/kit-orders', kitOrderSchema, order);

export const kitOrder = (id: string): Source<KitOrder> =>
  source(`/kit-orders/${encodeURIComponent(id)}`, kitOrderSchema);

export const kitOrders = pagedSource('/kit-orders', kitOrderSchema);
