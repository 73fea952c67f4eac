import { counted, formatMoney } from '@pressleaf/core';
import { kitOrderStatusSchema, type KitOrder, type KitOrderStatus } from '@pressleaf/core/api';
import { Option, type Command } from 'commander';
import { Fulfillment } from '../../modules/kits/application/fulfillment';
import { addressLines, fabricLines } from '../../modules/kits/domain/order-text';
import type { AdminContext } from '../context';

const describe = (order: KitOrder): string[] => [
  `${order.number}  ${order.status}  ${order.createdAt.slice(0, 10)}  ${formatMoney(order.totalCents, order.currency)}`,
  `  To: ${order.address ? addressLines(order.address).join(', ') : '(the account was deleted)'}`,
  ...fabricLines(order).map(line => `  ${line}`),
  '',
];

export function addOrderCommands(program: Command, admin: AdminContext): void {
  const orders = program.command('orders').description('list kit orders and mark them shipped');
  orders
    .command('list')
    .addOption(new Option('--status <status>', 'paid ones are waiting to ship').choices(kitOrderStatusSchema.options))
    .action(async ({ status }: { status?: KitOrderStatus }) => {
      const listed = await (await admin.get(Fulfillment)).list(status);
      for (const order of listed) admin.print(...describe(order));
      admin.print(counted(listed.length, 'order'));
    });
  orders.command('ship <number>').action(async (number: string) => {
    const order = await (await admin.get(Fulfillment)).markShipped(number);
    admin.print(`${order.number} is marked shipped.`);
  });
}
