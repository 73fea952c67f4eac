import { Inject, Injectable } from '@nestjs/common';
import type { StorageUse } from '@pressleaf/core/api';
import { CONFIG, type Config } from '../../shared/config';
import type { Tx } from '../../shared/database/database';
import { ApiError } from '../../shared/errors';

const MB = 1_000_000;

/** Counting a small design, shelf item or picture as this much limits how many there can be, which keeps lists quick. */
const LEAST_BYTES = 20_000;

/** What one of those counts as, given its length. A deleted one has none. */
export const countedBytes = (length: number): number => length && Math.max(length, LEAST_BYTES);

interface StoredKind {
  readonly table: string;
  readonly ownerColumn: string;
  /** SQL for the size of one row. A row for which it is null counts as nothing. */
  readonly bytes: string;
}

/**
 * What counts toward an account's limit. To add a kind, list it here and call `requireRoom` before storing one.
 * Patterns are left out, because they are paid for and cannot be deleted to make room.
 */
const STORED_KINDS: StoredKind[] = [
  { table: 'designs', ownerColumn: 'ownerId', bytes: `max(octet_length(document), ${LEAST_BYTES})` },
  { table: 'shelf_items', ownerColumn: 'ownerId', bytes: `max(octet_length(document), ${LEAST_BYTES})` },
  { table: 'fabric_pictures', ownerColumn: 'ownerId', bytes: `max(octet_length(jpeg), ${LEAST_BYTES})` },
  { table: 'feedback', ownerColumn: 'userId', bytes: 'octet_length(design)' },
];

/** The one limit on what an account keeps on the server. Use is summed from the rows, so it cannot drift. */
@Injectable()
export class StorageQuota {
  constructor(@Inject(CONFIG) private readonly config: Pick<Config, 'ACCOUNT_STORAGE_MB'>) {}

  async useOf(tx: Tx, userId: string): Promise<StorageUse> {
    let usedBytes = 0;
    for (const { table, ownerColumn, bytes } of STORED_KINDS) {
      const sql = `SELECT total(${bytes}) AS total FROM ${table} WHERE ${ownerColumn} = ?`;
      const [{ total }] = await tx.query<[{ total: number }]>(sql, [userId]);
      usedBytes += total;
    }
    return { usedBytes, limitBytes: this.config.ACCOUNT_STORAGE_MB * MB };
  }

  /** A change that adds nothing always fits, so an account that is over its limit can still shrink its designs. */
  async hasRoom(tx: Tx, userId: string, addedBytes: number): Promise<boolean> {
    if (addedBytes <= 0) return true;
    const { usedBytes, limitBytes } = await this.useOf(tx, userId);
    return usedBytes + addedBytes <= limitBytes;
  }

  /** Call it in the transaction that does the storing. */
  async requireRoom(tx: Tx, userId: string, addedBytes: number): Promise<void> {
    if (await this.hasRoom(tx, userId, addedBytes)) return;
    throw new ApiError(
      'storage_full',
      `Your ${this.config.ACCOUNT_STORAGE_MB} MB of cloud storage is full. Your work is safe on this device. ` +
        'Delete designs, fabrics or motifs that you no longer need to make room.',
    );
  }
}
