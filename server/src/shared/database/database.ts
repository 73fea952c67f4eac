import { setImmediate } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3';
import { DataSource, type DataSourceOptions, type EntityManager } from 'typeorm';

/** What `read` and `write` hand to their work: TypeORM's manager without the methods that start a transaction. */
export type Tx = Omit<EntityManager, 'save' | 'remove' | 'softRemove' | 'recover' | 'transaction'>;

type Schema = Pick<DataSourceOptions, 'entities' | 'migrations'>;

/** Resolves or rejects a write's promise. It is called only after the commit. */
type Answer = () => void;

interface Write {
  readonly work: (tx: Tx) => Promise<Answer>;
  readonly reject: (error: unknown) => void;
}

/**
 * The only way to the database. TypeORM shares one SQLite connection and turns overlapping transactions into
 * savepoints, which loses committed writes, so work runs strictly one piece at a time.
 *
 * Work must not call `read` or `write` again, as it would wait for itself: pass the `Tx` on.
 */
export class Database {
  private readonly queue = new Mutex();
  private readonly source: DataSource;
  private connection?: Sqlite.Database;
  private waiting?: Write[];

  private constructor(file: string, schema: Schema) {
    this.source = new DataSource({
      ...schema,
      type: 'better-sqlite3',
      database: file,
      enableWAL: true,
      migrationsRun: true,
      prepareDatabase: (connection: Sqlite.Database) => {
        connection.pragma('synchronous = FULL');
        // A deleted account's details must not linger in free pages.
        connection.pragma('secure_delete = ON');
        // Otherwise each write's savepoint copies the pages that it changes to a temporary file.
        connection.pragma('temp_store = MEMORY');
        // Forty large saves fill the default 4 MB log, and each time it is full every request waits for a checkpoint.
        connection.pragma('wal_autocheckpoint = 8000');
        this.connection = connection;
      },
    });
  }

  static async open(file: string, schema: Schema): Promise<Database> {
    const database = new Database(file, schema);
    await database.source.initialize();
    return database;
  }

  async read<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    // SQLite never yields, so without this pause each request would run to its end before the next was even read.
    // With it, requests that arrive together reach the database together, and their writes can share a commit.
    await setImmediate();
    return this.queue.runExclusive(() => work(this.source.manager));
  }

  /**
   * All or nothing, and on disk before it resolves. Writes that arrive together share one commit, and so one wait for
   * the disk.
   */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (!this.waiting) void this.commitSoon((this.waiting = []));
      this.waiting.push({ work: tx => work(tx).then(result => () => resolve(result)), reject });
    });
  }

  /** The write-ahead log holds earlier copies of rows, deleted ones included. */
  async emptyLog(): Promise<void> {
    await this.read(tx => tx.query('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  async backUpTo(file: string): Promise<void> {
    // In one step: a backup made in several starts again whenever the server writes.
    await this.read(async () => this.connection?.backup(file, { progress: () => 0x7fffffff }));
  }

  close(): Promise<void> {
    return this.read(() => this.source.destroy());
  }

  private async commitSoon(writes: readonly Write[]): Promise<void> {
    try {
      for (const answer of await this.read(tx => this.commit(tx, writes))) answer();
    } catch (error) {
      for (const write of writes) write.reject(error);
    }
  }

  /** It takes SQLite's write lock at once, which also keeps it apart from `npm run admin`. */
  private async commit(tx: Tx, writes: readonly Write[]): Promise<Answer[]> {
    this.waiting = undefined;
    await tx.query('BEGIN IMMEDIATE');
    try {
      const answers: Answer[] = [];
      for (const write of writes) answers.push(await this.attempt(tx, write));
      await tx.query('COMMIT');
      return answers;
    } finally {
      if (this.connection?.inTransaction) await tx.query('ROLLBACK');
    }
  }

  private async attempt(tx: Tx, { work, reject }: Write): Promise<Answer> {
    await tx.query('SAVEPOINT attempt');
    try {
      return await work(tx);
    } catch (error) {
      // A full disk can end the whole transaction, and then none of its writes stands.
      if (!this.connection?.inTransaction) throw error;
      await tx.query('ROLLBACK TO attempt');
      return () => reject(error);
    } finally {
      if (this.connection?.inTransaction) await tx.query('RELEASE attempt');
    }
  }
}

/** Checks a backup's database file for damage. Nothing else may have the file open. */
export function isWholeDatabase(file: string): boolean {
  const connection = new Sqlite(file);
  try {
    const isMigrated = connection.prepare('SELECT 1 FROM migrations').get() !== undefined;
    return isMigrated && connection.pragma('integrity_check', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    connection.close();
  }
}
