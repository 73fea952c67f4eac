import type { MigrationInterface, QueryRunner } from 'typeorm';

export class NoHistoryGaps1799372000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE history_gaps');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE history_gaps (id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL, lastKnownAt INTEGER NOT NULL, resumedAt INTEGER)
      STRICT`);
  }
}
