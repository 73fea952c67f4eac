import type { MigrationInterface, QueryRunner } from 'typeorm';

export class DeletedAccounts1799371000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('CREATE TABLE deleted_accounts (idHash TEXT PRIMARY KEY) STRICT, WITHOUT ROWID');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE deleted_accounts');
  }
}
