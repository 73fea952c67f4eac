// The busiest queries, as plain SQL: each walks one index from its cursor, so a deep page costs what the first does.
import type { GalleryFilter, GalleryQuery, Page, QuiltFacts } from '@pressleaf/core/api';
import type { Tx } from '../../../shared/database/database';
import { readCursor, toPage } from '../../../shared/database/paging';

export interface FeedRow extends QuiltFacts {
  id: string;
  title: string;
  byPublisher: 0 | 1;
  handle: string | null;
  favoriteCount: number;
  publishedAt: number;
  /** When the viewer made it a favorite. */
  favoritedAt: number | null;
}

const SELECT = `
  SELECT item.id, title, byPublisher, handle, widthIn, heightIn, pieceCount, fabricCount, favoriteCount, publishedAt,
    favorite.createdAt AS favoritedAt
  FROM gallery_items item
  LEFT JOIN favorites favorite ON favorite.galleryId = item.id AND favorite.userId = ?
  LEFT JOIN users author ON author.id = item.authorId`;

interface Feed {
  readonly where: string;
  readonly sortBy: string[];
  readonly keyOf: (row: FeedRow) => (number | string)[];
}

const NEWEST: Feed = { where: 'TRUE', sortBy: ['publishedAt', 'item.id'], keyOf: row => [row.publishedAt, row.id] };

const FEEDS: Record<GalleryFilter, Feed> = {
  newest: NEWEST,
  publisher: { ...NEWEST, where: 'byPublisher = 1' },
  popular: {
    where: 'TRUE',
    sortBy: ['favoriteCount', 'publishedAt', 'item.id'],
    keyOf: row => [row.favoriteCount, row.publishedAt, row.id],
  },
  favorites: {
    where: 'favorite.createdAt > 0',
    sortBy: ['favorite.createdAt', 'favorite.galleryId'],
    keyOf: row => [row.favoritedAt ?? 0, row.id],
  },
};

export async function feedPage(tx: Tx, viewerId: string | null, query: GalleryQuery): Promise<Page<FeedRow>> {
  const { where, sortBy, keyOf } = FEEDS[query.filter];
  const after = query.cursor ? readCursor(query.cursor, sortBy.length) : [];
  const beyond = query.cursor ? `AND (${sortBy.join()}) < (${after.map(() => '?').join()})` : '';
  const order = sortBy.map(column => `${column} DESC`).join();
  const sql = `${SELECT} WHERE ${where} ${beyond} ORDER BY ${order} LIMIT ${query.limit + 1}`;
  return toPage(await tx.query<FeedRow[]>(sql, [viewerId, ...after]), query.limit, keyOf);
}

export async function feedRow(tx: Tx, viewerId: string | null, id: string): Promise<FeedRow | undefined> {
  const [row] = await tx.query<FeedRow[]>(`${SELECT} WHERE item.id = ?`, [viewerId, id]);
  return row;
}
