import { formatMoney, formatYards } from '@pressleaf/core';
import type { Address, KitOrder } from '@pressleaf/core/api';
import type { Mail } from '../../../shared/mailer';

export function addressLines({ name, line1, line2, city, region, postalCode, country }: Address): string[] {
  const place = [city, region, postalCode].filter(Boolean).join(' ');
  return [name, line1, line2, place, country].filter(Boolean);
}

export const fabricLines = ({ lines }: KitOrder): string[] =>
  lines.map(line => `${formatYards(line.yards)} ${line.name} (${line.manufacturer} ${line.sku})`);

export const confirmationMail = (to: string, order: KitOrder): Mail => ({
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
