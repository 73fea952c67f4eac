import type { CatalogQuery } from '@pressleaf/core/api';
import type { EntityTarget } from 'typeorm';
import type { Tx } from '../../../shared/database/database';
import { isoTime } from '../../../shared/time';

const ROWS_PER_REPLY = 60;

export interface Changes<Row> {
  readonly rows: Row[];
  readonly since: string;
  readonly hasMore: boolean;
}

/**
 * Rows that changed from `since` to `now`. Rows that share a time, as a pack's do, are never split between replies.
 *
 * Call it, and read the clock, in a write transaction. Staff stamp their changes under the same lock, so none can be
 * stamped before `now` and yet commit after this reply, where no device would ever ask for it.
 */
export async function changesSince<Row extends { changedAt: number }>(
  tx: Tx,
  entity: EntityTarget<Row>,
  { since }: CatalogQuery,
  now: number,
): Promise<Changes<Row>> {
  const from = since ? Date.parse(since) : 0;
  const changed = tx
    .createQueryBuilder(entity, 'entry')
    .where('entry.changedAt BETWEEN :from AND :to', { from, to: now })
    .orderBy('entry.changedAt');
  const last = await changed
    .clone()
    .offset(ROWS_PER_REPLY - 1)
    .limit(1)
    .getOne();
  const to = last?.changedAt ?? now;
  const rows = await changed.clone().setParameters({ to }).getMany();
  const hasMore = to < now && (await changed.setParameters({ from: to + 1 }).getExists());
  return { rows, hasMore, since: isoTime(hasMore ? to + 1 : now) };
}
