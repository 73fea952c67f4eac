import { counted } from '@pressleaf/core';
import type { Role } from '@pressleaf/core/api';
import type { Command } from 'commander';
import { UsersService } from '../../modules/users/application/users.service';
import { emailOf } from '../inputs';
import type { AdminContext } from '../context';

async function setRole(admin: AdminContext, address: string, role: Role): Promise<void> {
  const email = emailOf(address);
  const { database } = await admin.storage();
  const users = await admin.get(UsersService);
  await database.write(async tx => {
    const user = await users.namedByStaff(tx, email);
    await users.change(tx, user.id, { role });
  });
  admin.print(`${email} is now a ${role}.`);
}

async function list(admin: AdminContext): Promise<void> {
  const { database } = await admin.storage();
  const users = await admin.get(UsersService);
  const moderators = await database.read(tx => users.moderators(tx));
  admin.print(...moderators.map(user => `${user.email}  ${user.handle}`), counted(moderators.length, 'moderator'));
}

export function addModeratorCommands(program: Command, admin: AdminContext): void {
  const moderators = program.command('moderators').description('choose who reviews designs and comments');
  moderators.command('list').action(() => list(admin));
  moderators.command('grant <email>').action((email: string) => setRole(admin, email, 'moderator'));
  moderators.command('revoke <email>').action((email: string) => setRole(admin, email, 'quilter'));
}
