import type { Page, PageQuery } from '@pressleaf/core/api';
import type { EntityTarget, FindOptionsWhere } from 'typeorm';
import { z } from 'zod';
import { ApiError } from '../errors';
import type { Tx } from './database';

/** The values that a row is sorted by. The last is its id, so that no two rows tie. */
export type SortKey = (number | string)[];

const sortKeySchema = z.array(z.union([z.number(), z.string()]));

export function readCursor(cursor: string, length: number): SortKey {
  const invalid = (): never => {
    throw new ApiError('invalid_input', 'That is not a cursor for this list.', 'cursor');
  };
  try {
    const key = sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return key.length === length ? key : invalid();
  } catch {
    return invalid();
  }
}

/** Takes up to `limit + 1` rows: the extra one only shows that there is another page. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => SortKey): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(row => toItem(row)),
  nextCursor: page.nextCursor,
});

type Where<Row> = FindOptionsWhere<Row> | FindOptionsWhere<Row>[];
type First = 'newest' | 'oldest';

/** A page of rows in the order of one of their time columns. */
export async function findPageBy<Row extends { id: string }>(
  tx: Tx,
  entity: EntityTarget<Row>,
  where: Where<Row>,
  { cursor, limit }: PageQuery,
  { time, first }: { time: keyof Row & string; first: First },
): Promise<Page<Row>> {
  const [direction, beyond] = first === 'newest' ? (['DESC', '<'] as const) : (['ASC', '>'] as const);
  const query = tx.createQueryBuilder(entity, 'entry').where(where);
  if (cursor) {
    const [lastTime, lastId] = readCursor(cursor, 2);
    query.andWhere(`(entry.${time}, entry.id) ${beyond} (:lastTime, :lastId)`, { lastTime, lastId });
  }
  query.orderBy({ [`entry.${time}`]: direction, 'entry.id': direction }).limit(limit + 1);
  return toPage(await query.getMany(), limit, row => [Number(row[time]), row.id]);
}

/** A page of rows in the order in which they were created. */
export const findPage = <Row extends { id: string; createdAt: number }>(
  tx: Tx,
  entity: EntityTarget<Row>,
  where: Where<Row>,
  query: PageQuery,
  first: First = 'newest',
): Promise<Page<Row>> => findPageBy(tx, entity, where, query, { time: 'createdAt', first });
