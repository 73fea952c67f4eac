import type { MigrationInterface, QueryRunner } from 'typeorm';

const COLUMNS = {
  closure: 'TEXT',
  refund: "TEXT NOT NULL DEFAULT 'none'",
  closingDueSince: 'INTEGER',
  mailDueSince: 'INTEGER',
};
const INDEXED = ['status', 'closingDueSince', 'mailDueSince'];

/** An unpaid order can be closed for good, and a payment that still arrives is kept for a refund. */
export class ClosedOrders1799498065000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    for (const [name, type] of Object.entries(COLUMNS)) {
      await runner.query(`ALTER TABLE kit_orders ADD COLUMN ${name} ${type}`);
    }
    for (const name of INDEXED) await runner.query(`CREATE INDEX kit_orders_by_${name} ON kit_orders (${name})`);
    await runner.query(`
      UPDATE kit_orders AS earlier SET closure = 'replaced', closingDueSince = createdAt
      WHERE status = 'failed' AND EXISTS (
        SELECT 1 FROM kit_orders WHERE userId = earlier.userId AND patternId = earlier.patternId AND serial > earlier.serial)`);
    await runner.query(`
      UPDATE kit_orders SET status = 'failed', closure = 'cancelled', closingDueSince = createdAt
      WHERE userId IS NULL AND status IN ('pending', 'failed')`);
    await runner.query(`
      CREATE TABLE refunds (
        orderId TEXT NOT NULL,
        amountCents INTEGER NOT NULL,
        currency TEXT NOT NULL,
        reason TEXT NOT NULL,
        paidAt INTEGER NOT NULL,
        refundedAt INTEGER,
        PRIMARY KEY (orderId, amountCents, currency)) STRICT`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE refunds');
    for (const name of INDEXED) await runner.query(`DROP INDEX kit_orders_by_${name}`);
    for (const name of Object.keys(COLUMNS)) await runner.query(`ALTER TABLE kit_orders DROP COLUMN ${name}`);
  }
}
