import 'reflect-metadata';
import { Command } from 'commander';
import { addAccountCommands } from './commands/accounts';
import { addBackupCommands } from './commands/backup';
import { addFabricCommands } from './commands/fabrics';
import { addFeedbackCommands } from './commands/feedback';
import { addGrantCommands } from './commands/grants';
import { addModeratorCommands } from './commands/moderators';
import { addOrderCommands } from './commands/orders';
import { addPackCommands } from './commands/packs';
import { addVideoCommands } from './commands/videos';
import { AdminContext, type AdminOptions } from './context';

export async function runAdmin(args: string[], options: AdminOptions): Promise<void> {
  const admin = new AdminContext(options);
  const program = new Command('npm run admin --')
    .description('Staff tasks on the data in DATA_DIR. They take effect at once, with the server running or not.')
    .showHelpAfterError();
  addAccountCommands(program, admin);
  addModeratorCommands(program, admin);
  addPackCommands(program, admin);
  addFabricCommands(program, admin);
  addOrderCommands(program, admin);
  addGrantCommands(program, admin);
  addFeedbackCommands(program, admin);
  addVideoCommands(program, admin);
  addBackupCommands(program, admin);
  try {
    await program.parseAsync(args, { from: 'user' });
  } finally {
    await admin.close();
  }
}
