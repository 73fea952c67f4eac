import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3';
import { DataSource, type DataSourceOptions, type EntityManager } from 'typeorm';

/** A turn in the queue. It leaves out the methods that would start a transaction of their own. */
export type Tx = Omit<EntityManager, 'save' | 'remove' | 'softRemove' | 'recover' | 'transaction'>;

export type Schema = Pick<DataSourceOptions, 'entities' | 'migrations'>;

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
        this.connection = connection;
      },
    });
  }

  static async open(file: string, schema: Schema): Promise<Database> {
    const database = new Database(file, schema);
    await database.source.initialize();
    return database;
  }

  read<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return this.queue.runExclusive(() => work(this.source.manager));
  }

  /** All or nothing. It takes SQLite's write lock at once, which also keeps it apart from `npm run admin`. */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return this.read(async tx => {
      await tx.query('BEGIN IMMEDIATE');
      try {
        const result = await work(tx);
        await tx.query('COMMIT');
        return result;
      } finally {
        if (this.connection?.inTransaction) await tx.query('ROLLBACK');
      }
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
}

/** For a copy that nothing else has open. */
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
