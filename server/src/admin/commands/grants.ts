import { counted } from '@pressleaf/core';
import type { User } from '@pressleaf/core/api';
import type { Command } from 'commander';
import { z } from 'zod';
import { EntitlementsService, type Goods } from '../../modules/store/application/entitlements.service';
import type { AdminContext } from '../context';
import { checked, emailOf } from '../inputs';

/** Large enough for any gift, and small enough to catch a slip of the keyboard. */
const [MOST_GEMS, MOST_DAYS] = [1000, 3650];

function amountOf(name: string, typed: string, most: number): number {
  const rule = `give a whole number from 1 to ${most}`;
  return checked(name, z.coerce.number(rule).int(rule).min(1, rule).max(most, rule), typed);
}

async function grant(admin: AdminContext, address: string, goods: Goods): Promise<User> {
  const email = emailOf(address);
  return (await admin.get(EntitlementsService)).grant(email, goods);
}

export function addGrantCommands(program: Command, admin: AdminContext): void {
  const gems = program.command('gems').description('give an account gems');
  gems.command('grant <email> <count>').action(async (address: string, count: string) => {
    const quantity = amountOf('count', count, MOST_GEMS);
    const user = await grant(admin, address, { kind: 'gems', quantity, daysGranted: 0 });
    admin.print(`${user.email} now has ${counted(user.gemBalance, 'gem')}.`);
  });

  const passes = program.command('passes').description('give an account a pass, or more days on its pass');
  passes.command('grant <email> <days>').action(async (address: string, days: string) => {
    const daysGranted = amountOf('days', days, MOST_DAYS);
    const user = await grant(admin, address, { kind: 'pass', quantity: 0, daysGranted });
    admin.print(`${user.email} now has a pass until ${user.passExpiresAt?.slice(0, 10)}.`);
  });
}
