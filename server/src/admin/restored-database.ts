// Changes to the copy of a backup's database, made before it takes its proper name.
import Sqlite from 'better-sqlite3';
import { OperatorError } from '../shared/errors';
import type { DataPaths } from '../shared/files';
import { digest } from '../shared/text';
import { openDatabase } from '../storage';
import { CARRIED_KINDS, CLEAN_UP } from './carried-over';

type Deletions = readonly { readonly apply: string; readonly rows: readonly unknown[] }[];

function withDatabase<Result>(file: string, work: (database: Sqlite.Database) => Result): Result {
  const database = new Sqlite(file, { fileMustExist: true });
  try {
    // Otherwise what is deleted here would stay in free pages, and outlast its account.
    database.pragma('secure_delete = ON');
    return work(database);
  } finally {
    database.close();
  }
}

/** The folder is not migrated, so that it stays as it was. */
export function readDeletions(from: DataPaths): Deletions {
  try {
    return withDatabase(from.database, database => {
      const column = database.prepare('SELECT 1 FROM pragma_table_info(?) WHERE name = ?');
      const kinds = CARRIED_KINDS.filter(({ needs }) => !needs || column.get(...needs));
      return kinds.map(({ read, apply }) => ({ apply, rows: database.prepare(read).all() }));
    });
  } catch {
    throw new OperatorError(`${from.root} has no database that can be read. Check it, or leave out --deletions-from.`);
  }
}

export async function applyDeletions(file: string, deletions: Deletions): Promise<void> {
  // Opening it brings an earlier release's backup up to date.
  await (await openDatabase(file)).close();
  withDatabase(file, database => {
    database.function('digest', (id: string | null) => id && digest(id));
    database.transaction(() => {
      for (const { apply, rows } of deletions) {
        const statement = database.prepare(apply);
        for (const row of rows) statement.run(row);
      }
      database.exec(CLEAN_UP);
    })();
  });
}

/** A backup cannot tell which of its sessions have been signed out since, or which of its codes have been used. */
export function endSessions(file: string): void {
  withDatabase(file, database => database.exec('DELETE FROM sessions; DELETE FROM sign_in_codes'));
}
