// What `restore --deletions-from` takes from the folder that a backup replaces: whatever it would do harm to undo.
// Backups can be restored in any order, so no step brings anything back, or moves an order to an earlier state.
import { DESIGN_TABLES, type DocumentTables } from '../modules/designs/domain/design.entities';
import { SHELF_TABLES } from '../modules/shelves/application/shelves.service';

interface CarriedKind {
  /** A table and a column. The kind is skipped if the folder is from a release that lacked them. */
  readonly needs?: readonly [table: string, column: string];
  /** Runs on the folder that is being replaced. */
  readonly read: string;
  /** Runs on the restored database, for each row that was read. */
  readonly apply: string;
}

/** The backup's copy must be one that came before the deletion. Any other has edits that nobody chose to delete. */
const deletedDocuments = ({ table, versionsTable, idColumn }: DocumentTables): CarriedKind => ({
  needs: [table, 'deleted'],
  read: `
    SELECT id, saves.version, saves.contentHash
    FROM ${table} JOIN ${versionsTable} saves ON ${idColumn} = id WHERE deleted`,
  apply: `
    UPDATE ${table} SET deleted = 1, document = NULL, version = version + 1
    WHERE id = :id AND version = :version AND contentHash = :contentHash AND NOT deleted`,
});

const DELETIONS: CarriedKind[] = [
  // Accounts are only marked here. The server erases them, with their files, as it starts.
  { read: 'SELECT idHash FROM deleted_accounts', apply: 'INSERT OR IGNORE INTO deleted_accounts VALUES (:idHash)' },
  // A quilt that was not public when its author's account was deleted has left no row.
  {
    read: 'SELECT json_group_array(id) AS keptIds FROM gallery_items',
    apply: `
      DELETE FROM gallery_items
      WHERE digest(authorId) IN deleted_accounts AND id NOT IN (SELECT value FROM json_each(:keptIds))`,
  },
  deletedDocuments(DESIGN_TABLES),
  deletedDocuments(SHELF_TABLES),
];

const REMOVED_QUILTS = "gallery_items WHERE status IN ('withdrawn', 'takenDown')";

const GALLERY_DECISIONS: CarriedKind[] = [
  {
    needs: ['gallery_items', 'status'],
    read: `SELECT id, status, revision FROM ${REMOVED_QUILTS}`,
    apply: 'UPDATE gallery_items SET status = :status, reportedAt = NULL WHERE id = :id AND revision <= :revision',
  },
  {
    read: "SELECT id, storeReview FROM patterns WHERE storeReview IN ('none', 'rejected')",
    apply: "UPDATE patterns SET storeReview = :storeReview WHERE id = :id AND storeReview = 'pending'",
  },
  {
    needs: ['comments', 'held'],
    read: "SELECT id FROM comments WHERE status = 'hidden' AND openReports = 0 AND NOT held",
    apply: "UPDATE comments SET status = 'hidden', openReports = 0, held = 0 WHERE id = :id",
  },
  {
    needs: ['users', 'suspendedAt'],
    read: 'SELECT id, suspendedAt FROM users WHERE suspendedAt IS NOT NULL',
    apply: 'UPDATE users SET suspendedAt = :suspendedAt WHERE id = :id',
  },
  {
    read: "SELECT id FROM users WHERE role = 'quilter'",
    apply: "UPDATE users SET role = 'quilter' WHERE id = :id AND role = 'moderator'",
  },
];

/** Without these, a kit would be shipped twice, a payment refunded twice, or a paid order shown as unpaid. */
const ORDER_OUTCOMES: CarriedKind[] = [
  {
    read: "SELECT id, status FROM kit_orders WHERE status IN ('paid', 'shipped')",
    apply: `
      UPDATE kit_orders SET status = :status, closure = NULL
      WHERE id = :id AND status <> 'shipped' AND refund = 'none'`,
  },
  {
    needs: ['kit_orders', 'closure'],
    read: 'SELECT id, closure, closingDueSince, refund FROM kit_orders WHERE closure IS NOT NULL',
    apply: `
      UPDATE kit_orders SET status = 'failed', closure = :closure, closingDueSince = :closingDueSince,
        refund = iif(:refund = 'none' OR refund = 'made', refund, :refund)
      WHERE id = :id AND status IN ('pending', 'failed')`,
  },
  {
    needs: ['refunds', 'refundedAt'],
    read: 'SELECT * FROM refunds',
    apply: `
      INSERT INTO refunds (orderId, amountCents, currency, reason, paidAt, refundedAt)
      VALUES (:orderId, :amountCents, :currency, :reason, :paidAt, :refundedAt)
      ON CONFLICT DO UPDATE SET refundedAt = coalesce(refundedAt, excluded.refundedAt)`,
  },
];

export const CARRIED_KINDS = [...DELETIONS, ...GALLERY_DECISIONS, ...ORDER_OUTCOMES];

/**
 * Runs last. It removes what belonged only to the designs, shelf items and quilts that have now gone, and a deleted
 * account's details from the kits that have now shipped.
 */
export const CLEAN_UP = `
  UPDATE kit_orders SET address = NULL, name = '', requestHash = '', checkoutUrl = NULL
  WHERE userId IS NULL AND status = 'shipped';
  DELETE FROM picture_uses WHERE usedBy IN (
    SELECT 'designs/' || id FROM designs WHERE deleted UNION SELECT 'shelf_items/' || id FROM shelf_items WHERE deleted);
  DELETE FROM fabric_pictures WHERE (ownerId, pictureId) IN (
    SELECT ownerId, pictureId FROM fabric_pictures
    EXCEPT SELECT ownerId, pictureId FROM picture_uses EXCEPT SELECT ownerId, pictureId FROM pattern_pictures);
  DELETE FROM gallery_snapshots WHERE galleryId IN (SELECT id FROM ${REMOVED_QUILTS});
  DELETE FROM quilt_reports WHERE galleryId IN (SELECT id FROM ${REMOVED_QUILTS});
  UPDATE patterns SET storeReview = iif(removed.status = 'withdrawn', 'none', 'rejected')
  FROM (SELECT * FROM ${REMOVED_QUILTS}) removed
  WHERE ownerId = removed.authorId AND patterns.edition = removed.edition AND storeReview = 'approved'`;
