import type { Command } from 'commander';
import { AccountService } from '../../modules/account/application/account.service';
import { UsersService } from '../../modules/users/application/users.service';
import type { AdminContext } from '../context';
import { emailOf } from '../inputs';

async function remove(admin: AdminContext, address: string, { apply }: { apply?: boolean }): Promise<void> {
  const email = emailOf(address);
  const { database } = await admin.storage();
  const users = await admin.get(UsersService);
  const { id, handle } = await database.read(tx => users.namedByStaff(tx, email));
  if (!apply) return admin.print(`This would delete ${email} (${handle}) for good. Run it again with --apply.`);
  await (await admin.get(AccountService)).remove(id);
  return admin.print(`Deleted ${email}.`);
}

export function addAccountCommands(program: Command, admin: AdminContext): void {
  const accounts = program.command('accounts').description('delete an account for a quilter who asks by e-mail');
  accounts
    .command('delete <email>')
    .description('do what Delete account does in the app')
    .option('--apply', 'delete it, rather than only show which account it is')
    .action((email: string, options: { apply?: boolean }) => remove(admin, email, options));
}
