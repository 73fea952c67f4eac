import 'reflect-metadata';
import { Command } from 'commander';
import { addBackupCommands } from './commands/backup';
import { addFabricCommands } from './commands/fabrics';
import { addFeedbackCommands } from './commands/feedback';
import { addModeratorCommands } from './commands/moderators';
import { addOrderCommands } from './commands/orders';
import { addPackCommands } from './commands/packs';
import { addVideoCommands } from './commands/videos';
import { Office, type Surroundings } from './office';

export async function runAdmin(args: string[], surroundings: Surroundings): Promise<void> {
  const office = new Office(surroundings);
  const program = new Command('npm run admin --')
    .description('Staff tasks on the data in DATA_DIR. They take effect at once, with the server running or not.')
    .showHelpAfterError();
  addModeratorCommands(program, office);
  addPackCommands(program, office);
  addFabricCommands(program, office);
  addOrderCommands(program, office);
  addFeedbackCommands(program, office);
  addVideoCommands(program, office);
  addBackupCommands(program, office);
  try {
    await program.parseAsync(args, { from: 'user' });
  } finally {
    await office.close();
  }
}
