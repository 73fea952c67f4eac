// Changes to the copy of a backup's database, made before it takes its proper name. They are plain SQL on columns that
// every release has, because a backup is not migrated until a server opens it.
import Sqlite from 'better-sqlite3';
import { OperatorError } from '../shared/errors';
import type { DataPaths } from '../shared/files';

export interface Deletions {
  readonly accounts: readonly unknown[];
  /** Every save of every deleted design. */
  readonly saves: readonly unknown[];
}

const DELETED_SAVES = `
  SELECT designId, saves.version, saves.contentHash
  FROM designs JOIN design_versions saves ON designId = id WHERE deleted`;

/** The backup's copy must be one that came before the deletion. Any other has edits that nobody chose to delete. */
const DELETE_DESIGN = `
  UPDATE designs SET deleted = 1, document = NULL, version = version + 1
  WHERE id = :designId AND version = :version AND contentHash = :contentHash AND NOT deleted`;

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

export function readDeletions(from: DataPaths): Deletions {
  try {
    return withDatabase(from.database, database => ({
      accounts: database.prepare('SELECT idHash FROM deleted_accounts').all(),
      saves: database.prepare(DELETED_SAVES).all(),
    }));
  } catch {
    throw new OperatorError(`${from.root} has no database that can be read. Check it, or leave out --deletions-from.`);
  }
}

/** Accounts are only marked here. The server erases them, with their files, as it starts. */
export function applyDeletions(file: string, { accounts, saves }: Deletions): void {
  withDatabase(file, database => {
    const markAccount = database.prepare('INSERT OR IGNORE INTO deleted_accounts (idHash) VALUES (:idHash)');
    const deleteDesign = database.prepare(DELETE_DESIGN);
    database.transaction(() => {
      for (const account of accounts) markAccount.run(account);
      for (const save of saves) deleteDesign.run(save);
    })();
  });
}

/** A backup cannot tell which of its sessions have been signed out since, or which of its codes have been used. */
export function endSessions(file: string): void {
  withDatabase(file, database => database.exec('DELETE FROM sessions; DELETE FROM sign_in_codes'));
}
