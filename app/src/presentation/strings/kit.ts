import { counted, formatYards } from '@pressleaf/core';
import type { Address } from '@pressleaf/core/api';

export const kitStrings = {
  title: 'Order Kit',
  pricing: 'Pricing your fabrics…',
  fabrics: {
    title: 'Fabrics',
    hint: 'Yardage goes by area. Where a cut needs more cloth than that, the kit holds more.',
  },
  amounts: (yards: number, buyYards: number) =>
    buyYards > yards ? [`Yardage ${formatYards(yards)}`, `Buy ${formatYards(buyYards)}`] : [formatYards(buyYards)],
  total: 'Total',
  discontinued: 'Discontinued',
  swapped: 'Swapped in',
  matches: 'Swap for a close match',
  mustSwap: (count: number) => `Swap ${counted(count, 'discontinued fabric')} before ordering.`,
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
    news: {
      pending: {
        title: 'Waiting for your payment',
        message: 'Finish paying on the checkout page, then come back here.',
      },
      paid: { title: 'Order confirmed', message: 'Thank you! We’ll cut your fabric and send it to you.' },
      shipped: { title: 'Your kit has shipped', message: 'It is on its way. Happy quilting!' },
      failed: { title: 'This order was not paid', message: 'You were not charged, and nothing was ordered.' },
    },
    statuses: { pending: 'Awaiting payment', paid: 'Paid', shipped: 'Shipped', failed: 'Not paid' },
  },
  history: {
    title: 'Kit orders',
    empty: { title: 'No kit orders yet', message: 'Open any of your patterns to order all of its fabrics at once.' },
    openPatterns: 'Open My Patterns',
  },
} as const;
