import { formatMoney, formatYards } from '@pressleaf/core';
import type { Address, KitOrder, KitOrderClosure } from '@pressleaf/core/api';
import type { Mail } from '../../../shared/mailer';

export function addressLines({ name, line1, line2, city, region, postalCode, country }: Address): string[] {
  const place = [city, region, postalCode].filter(Boolean).join(' ');
  return [name, line1, line2, place, country].filter(Boolean);
}

export const fabricLines = ({ lines }: KitOrder): string[] =>
  lines.map(line => `${formatYards(line.yards)} ${line.name} (${line.manufacturer} ${line.sku})`);

const confirmationMail = (to: string, order: KitOrder): Mail => ({
  to,
  subject: `Your Pressleaf order ${order.number}`,
  text: [
    `Thank you. We are cutting the fabric for “${order.name}”.`,
    '',
    ...fabricLines(order),
    '',
    `Paid: ${formatMoney(order.totalCents, order.currency)}`,
    ...(order.address ? ['', 'It ships to:', ...addressLines(order.address)] : []),
  ].join('\n'),
});

export const CLOSURE_WORDS: Record<KitOrderClosure, string> = {
  cancelled: 'the order was canceled',
  replaced: 'the order was replaced by a newer one',
  discontinued: 'one of its fabrics is no longer sold',
};

const refundMail = (to: string, order: KitOrder, closure: KitOrderClosure): Mail => ({
  to,
  subject: `We will refund your Pressleaf order ${order.number}`,
  text: [
    `We received your payment for “${order.name}”, but ${CLOSURE_WORDS[closure]}.`,
    `This kit will not be sent, and ${formatMoney(order.totalCents, order.currency)} will go back to your card.`,
  ].join('\n'),
});

/** Tells the buyer what comes of their payment. */
export const paymentMail = (to: string, order: KitOrder): Mail =>
  order.closure ? refundMail(to, order, order.closure) : confirmationMail(to, order);
