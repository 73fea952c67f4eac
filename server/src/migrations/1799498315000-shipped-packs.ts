import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The server fills in `shippedDigest` as it starts, since that takes the shipped packs' files. */
export class ShippedPacks1799498315000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE packs ADD COLUMN shippedDigest TEXT');
    await runner.query('ALTER TABLE motifs ADD COLUMN repaintedAt INTEGER');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE packs DROP COLUMN shippedDigest');
    await runner.query('ALTER TABLE motifs DROP COLUMN repaintedAt');
  }
}
