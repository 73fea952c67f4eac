import { counted, formatMoney } from '@pressleaf/core';
import { kitOrderStatusSchema, type KitOrder, type KitOrderStatus } from '@pressleaf/core/api';
import { Option, type Command } from 'commander';
import { Fulfillment, type DueRefund } from '../../modules/kits/application/fulfillment';
import { addressLines, CLOSURE_WORDS, fabricLines } from '../../modules/kits/domain/order-text';
import { isoDate } from '../../shared/time';
import type { AdminContext } from '../context';

const STATUS_AFTER_REFUND = { none: null, due: 'refund due', made: 'refunded' };

const describe = (order: KitOrder): string[] => [
  `${order.number}  ${STATUS_AFTER_REFUND[order.refund] ?? order.status}  ${order.createdAt.slice(0, 10)}  ${formatMoney(order.totalCents, order.currency)}`,
  `  To: ${order.address ? addressLines(order.address).join(', ') : '(the account was deleted)'}`,
  ...fabricLines(order).map(line => `  ${line}`),
  '',
];

const REFUND_REASONS: Record<DueRefund['reason'], string> = {
  ...CLOSURE_WORDS,
  unknownOrder: 'this database has no such order, as after a restore',
  wrongAmount: 'it is not the total of the order',
};

const describeRefund = ({ orderNumber, orderId, paidAt, amountCents, currency, reason }: DueRefund): string[] => [
  `${orderNumber ?? 'Unknown order'}  ${isoDate(paidAt)}  ${formatMoney(amountCents, currency)}`,
  `  Refund it, because ${REFUND_REASONS[reason]}.`,
  `  The card processor knows it as ${orderId}`,
  '',
];

function printRefunds(admin: AdminContext, refunds: DueRefund[]): void {
  admin.print(...refunds.flatMap(describeRefund), `${counted(refunds.length, 'payment')} to refund`);
}

export function addOrderCommands(program: Command, admin: AdminContext): void {
  const orders = program.command('orders').description('list kit orders, and mark them shipped or refunded');
  orders
    .command('list')
    .addOption(new Option('--status <status>', 'paid ones are waiting to ship').choices(kitOrderStatusSchema.options))
    .action(async ({ status }: { status?: KitOrderStatus }) => {
      const fulfillment = await admin.get(Fulfillment);
      const [listed, refunds] = [await fulfillment.list(status), await fulfillment.refundsDue()];
      for (const order of listed) admin.print(...describe(order));
      admin.print(counted(listed.length, 'order'));
      if (refunds.length > 0) admin.print(`${counted(refunds.length, 'payment')} to refund: see "orders refunds".`);
    });
  orders.command('ship <number>').action(async (number: string) => {
    const order = await (await admin.get(Fulfillment)).markShipped(number);
    admin.print(`${order.number} is marked shipped.`);
  });
  orders
    .command('refunds')
    .description('list the payments that no kit will be sent for')
    .action(async () => printRefunds(admin, await (await admin.get(Fulfillment)).refundsDue()));
  orders
    .command('refunded <number>')
    .description('note a refund that you made at the card processor; an unknown order goes by its id')
    .action(async (number: string) => {
      await (await admin.get(Fulfillment)).markRefunded(number);
      admin.print(`${number} is marked refunded.`);
    });
}
