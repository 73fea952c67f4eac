import { counted, formatYards, type Fabric } from '@pressleaf/core';
import type { Address } from '@pressleaf/core/api';

export const kitStrings = {
  title: 'Order Kit',
  pricing: 'Pricing your fabrics…',
  fabrics: {
    title: 'Fabrics',
    hint: 'Uncheck any that you have at home. Yardage goes by area. Where a cut needs more cloth than that, the kit holds more.',
  },
  amounts: (yards: number, buyYards: number) =>
    buyYards > yards ? [`Yardage ${formatYards(yards)}`, `Buy ${formatYards(buyYards)}`] : [formatYards(buyYards)],
  total: 'Total',
  atHome: 'At home',
  nothingChosen: 'Check at least one fabric to order.',
  makerAndSku: ({ manufacturer, sku }: Fabric) => `${manufacturer}\nSKU ${sku}`,
  discontinued: 'Discontinued',
  swapped: 'Swapped in',
  matches: 'Swap for a close match',
  mustSwap: (count: number) => `Swap or uncheck ${counted(count, 'discontinued fabric')} before ordering.`,
  closed: { title: 'Ordering is not open yet', message: 'You can still take this list to your quilt shop.' },
  address: {
    title: 'Ship to',
    name: 'Full name',
    line1: 'Street address',
    line2: 'Apartment or suite (optional)',
    city: 'City',
    region: 'State or province',
    postalCode: 'ZIP or postal code',
    country: 'Country',
  },
  addressLines: ({ name, line1, line2, city, region, postalCode, country }: Address) =>
    [name, line1, line2, `${region ? `${city}, ${region}` : city} ${postalCode}`, country].filter(Boolean).join('\n'),
  pay: (total: string) => `Pay ${total}`,
  order: {
    title: 'Kit order',
    openCheckout: 'Open checkout',
    tryAgain: 'Try again',
    orderAgain: 'Order again',
    cancel: 'Cancel order',
    confirmCancel: {
      title: 'Cancel this order?',
      message: 'Its checkout page will close, and nothing will be sent.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep order',
    },
    news: {
      pending: {
        title: 'Waiting for your payment',
        message: 'Finish paying on the checkout page, then come back here.',
      },
      paid: { title: 'Order confirmed', message: 'Thank you! We’ll cut your fabric and send it to you.' },
      shipped: { title: 'Your kit has shipped', message: 'It is on its way. Happy quilting!' },
      failed: { title: 'This order was not paid', message: 'You were not charged, and nothing was ordered.' },
      cancelled: { title: 'This order was canceled', message: 'You were not charged, and nothing will be sent.' },
      replaced: { title: 'A newer order replaced this one', message: 'You were not charged for this one.' },
      discontinued: {
        title: 'One of these fabrics is no longer sold',
        message: 'You were not charged. Order again to swap it for a close match.',
      },
      refundDue: {
        title: 'Your payment will be refunded',
        message: 'It reached us after this order was closed, so this kit will not be sent.',
      },
      refunded: { title: 'Your payment was refunded', message: 'It can take a few days to show on your card.' },
    },
    statuses: {
      pending: 'Awaiting payment',
      paid: 'Paid',
      shipped: 'Shipped',
      failed: 'Not paid',
      cancelled: 'Canceled',
      replaced: 'Replaced',
      discontinued: 'Fabric discontinued',
      refundDue: 'Refund coming',
      refunded: 'Refunded',
    },
  },
  history: {
    title: 'Kit orders',
    empty: { title: 'No kit orders yet', message: 'Open any of your patterns to order all of its fabrics at once.' },
  },
} as const;
