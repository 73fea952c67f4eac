import { counted } from '@pressleaf/core';
import { emailSchema, type Role } from '@pressleaf/core/api';
import type { Command } from 'commander';
import { UsersService } from '../../modules/users/application/users.service';
import { OperatorError } from '../../shared/errors';
import { checked } from '../checked';
import type { Office } from '../office';

async function setRole(office: Office, address: string, role: Role): Promise<void> {
  const email = checked(address, emailSchema, address);
  const { database } = await office.storage();
  const users = await office.get(UsersService);
  await database.write(async tx => {
    const user = await users.findByEmail(tx, email);
    if (!user) throw new OperatorError(`No account has the address ${email}. Ask them to sign in once first.`);
    await users.change(tx, user.id, { role });
  });
  office.print(`${email} is now a ${role}.`);
}

async function list(office: Office): Promise<void> {
  const { database } = await office.storage();
  const users = await office.get(UsersService);
  const moderators = await database.read(tx => users.moderators(tx));
  office.print(...moderators.map(user => `${user.email}  ${user.handle}`), counted(moderators.length, 'moderator'));
}

export function addModeratorCommands(program: Command, office: Office): void {
  const moderators = program.command('moderators').description('choose who reviews designs and comments');
  moderators.command('list').action(() => list(office));
  moderators.command('grant <email>').action((email: string) => setRole(office, email, 'moderator'));
  moderators.command('revoke <email>').action((email: string) => setRole(office, email, 'quilter'));
}
