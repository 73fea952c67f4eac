import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { HistoryGap } from '@pressleaf/core/api';
import { IsNull } from 'typeorm';
import { Database } from '../../../shared/database/database';
import { Clock, isoTime } from '../../../shared/time';
import { HistoryGapRow } from '../domain/history.entities';

const OPEN_GAP = `
  INSERT INTO history_gaps (lastKnownAt)
  SELECT coalesce(max(time), 0) FROM (SELECT updatedAt AS time FROM designs UNION ALL SELECT createdAt FROM users)`;

/** For a database that has just been restored. */
export const openHistoryGap = (database: Database): Promise<void> => database.write(tx => tx.query(OPEN_GAP));

/** Devices compare these with what they hold, and give back the designs that a restore forgot. */
@Injectable()
export class HistoryGaps implements OnModuleInit {
  all: HistoryGap[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    const now = this.clock.now();
    const rows = await this.database.write(async tx => {
      await tx.update(HistoryGapRow, { resumedAt: IsNull() }, { resumedAt: now });
      return tx.find(HistoryGapRow);
    });
    this.all = rows.map(row => ({ after: isoTime(row.lastKnownAt), before: isoTime(row.resumedAt ?? now) }));
  }
}
