import type { MigrationInterface, QueryRunner } from 'typeorm';

export class IdleSessions1799497975001 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE sessions RENAME COLUMN createdAt TO lastUsedAt');
    // Use was not recorded until now, so every session counts as used today, and the upgrade signs nobody out.
    await runner.query('UPDATE sessions SET lastUsedAt = MAX(lastUsedAt, unixepoch() * 1000)');
    await runner.query('CREATE INDEX sessions_by_use ON sessions (lastUsedAt)');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX sessions_by_use');
    await runner.query('ALTER TABLE sessions RENAME COLUMN lastUsedAt TO createdAt');
  }
}
