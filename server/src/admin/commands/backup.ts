import { existsSync } from 'node:fs';
import { copyFile, cp, mkdir, readdir, rename } from 'node:fs/promises';
import { PARTIAL_SUFFIX, userPath } from '@pressleaf/library';
import type { Command } from 'commander';
import { isWholeDatabase } from '../../shared/database/database';
import { OperatorError } from '../../shared/errors';
import { DataPaths, KEPT_FOLDERS, removePath } from '../../shared/files';
import type { AdminContext } from '../context';
import { applyDeletions, endSessions, readDeletions } from '../restored-database';

/**
 * The database is copied first: files are written before the rows that name them, so every row finds its file.
 * It takes its proper name last, so a copy that was cut off is never taken for a whole one.
 */
async function copyData(from: DataPaths, to: DataPaths, copyDatabase: (file: string) => Promise<void>): Promise<void> {
  await mkdir(to.root, { recursive: true });
  if ((await readdir(to.root)).length > 0) {
    throw new OperatorError(`${to.root} is not empty, and nothing is ever overwritten. Use a new folder.`);
  }
  const unfinished = to.database + PARTIAL_SUFFIX;
  try {
    await copyDatabase(unfinished);
    for (const folder of KEPT_FOLDERS.filter(name => existsSync(from[name]))) {
      await cp(from[folder], to[folder], { recursive: true, filter: path => !path.endsWith(PARTIAL_SUFFIX) });
    }
    await rename(unfinished, to.database);
  } finally {
    await removePath(unfinished);
  }
}

async function backUp(admin: AdminContext, folder: string): Promise<void> {
  const { paths, database } = await admin.storage();
  await copyData(paths, new DataPaths(folder), file => database.backUpTo(file));
  admin.print(`Backed up to ${folder}.`);
}

interface RestoreOptions {
  readonly deletionsFrom?: string;
}

async function restore(admin: AdminContext, folder: string, { deletionsFrom }: RestoreOptions): Promise<void> {
  const backup = new DataPaths(folder);
  if (!existsSync(backup.database)) throw new OperatorError(`${folder} is not a finished backup: it has no database.`);
  if (existsSync(`${backup.database}-wal`)) {
    throw new OperatorError(`${folder} is a server's own folder. Make a backup of it, and restore that.`);
  }
  const deletions = deletionsFrom === undefined ? null : readDeletions(new DataPaths(userPath(deletionsFrom)));
  await copyData(backup, new DataPaths(admin.dataDir), async file => {
    await copyFile(backup.database, file);
    if (!isWholeDatabase(file)) throw new OperatorError(`The database in ${folder} is damaged. Use another backup.`);
    endSessions(file);
    if (deletions) await applyDeletions(file, deletions);
  });
  admin.print(
    `Restored into ${admin.dataDir}. Start the server with that DATA_DIR. Everyone must sign in again.`,
    deletions
      ? `What was deleted, withdrawn, taken down, shipped or refunded in ${deletionsFrom} stays so.`
      : 'Accounts deleted since the backup are back, as are removed quilts, and kits shipped since are listed to ship ' +
          'again. To prevent that, restore with --deletions-from instead.',
  );
}

export function addBackupCommands(program: Command, admin: AdminContext): void {
  program
    .command('backup <folder>')
    .description('copy the database and files into a new folder')
    .action((folder: string) => backUp(admin, userPath(folder)));
  program
    .command('restore <folder>')
    .description('copy a backup into DATA_DIR, which must be new or empty, and end all its sessions')
    .option(
      '--deletions-from <folder>',
      'the data folder being replaced, whose deletions, gallery removals and order outcomes are kept',
    )
    .action((folder: string, options: RestoreOptions) => restore(admin, userPath(folder), options));
}
