// Plain SQL, because TypeORM cannot compare several columns with a cursor at once. That comparison lets each feed read
// one index from the cursor onward, so a deep page is as quick as the first.
import type { GalleryFilter, GalleryItem, GalleryQuery, Page } from '@pressleaf/core/api';
import { factsOf } from '../../../shared/database/columns';
import type { Tx } from '../../../shared/database/database';
import { mapPage, readCursor, toPage, type SortKey } from '../../../shared/database/paging';
import { isoTime } from '../../../shared/time';
import { ANONYMOUS_HANDLE, PUBLISHER_HANDLE } from '../../users/domain/handles';
import type { GalleryItemRow } from '../domain/gallery.entities';

interface FeedContext {
  readonly publicUrl: string;
  /** Null for a guest. */
  readonly viewerId: string | null;
}

interface FeedRow extends Omit<GalleryItemRow, 'byPublisher'> {
  readonly byPublisher: 0 | 1;
  readonly handle: string | null;
  /** When the viewer made it a favorite. */
  readonly favoritedAt: number | null;
}

const SELECT = `
  SELECT item.*, author.handle, favorite.createdAt AS favoritedAt
  FROM gallery_items item
  LEFT JOIN favorites favorite ON favorite.galleryId = item.id AND favorite.userId = ?
  LEFT JOIN users author ON author.id = item.authorId`;

interface Feed {
  readonly where: string;
  readonly sortBy: string[];
  readonly keyOf: (row: FeedRow) => SortKey;
}

const NEWEST: Feed = {
  where: 'TRUE',
  sortBy: ['item.publishedAt', 'item.id'],
  keyOf: row => [row.publishedAt, row.id],
};

const FEEDS: Record<GalleryFilter, Feed> = {
  newest: NEWEST,
  publisher: { ...NEWEST, where: 'item.byPublisher = 1' },
  popular: {
    where: 'TRUE',
    sortBy: ['item.favoriteCount', ...NEWEST.sortBy],
    keyOf: row => [row.favoriteCount, ...NEWEST.keyOf(row)],
  },
  favorites: {
    where: 'favorite.createdAt > 0',
    sortBy: ['favorite.createdAt', 'favorite.galleryId'],
    keyOf: row => [row.favoritedAt ?? 0, row.id],
  },
};

const present = (row: FeedRow, { publicUrl }: FeedContext): GalleryItem => ({
  id: row.id,
  title: row.title,
  authorHandle: row.byPublisher ? PUBLISHER_HANDLE : (row.handle ?? ANONYMOUS_HANDLE),
  byPublisher: row.byPublisher === 1,
  ...factsOf(row),
  favoriteCount: row.favoriteCount,
  isFavorite: row.favoritedAt !== null,
  thumbnailUrl: `/gallery/${row.id}/thumbnail`,
  pictureUrl: `/gallery/${row.id}/picture`,
  designSnapshotUrl: `/gallery/${row.id}/design`,
  shareUrl: `${publicUrl}/quilts/${row.id}`,
  publishedAt: isoTime(row.publishedAt),
});

export async function feedPage(tx: Tx, context: FeedContext, query: GalleryQuery): Promise<Page<GalleryItem>> {
  const { where, sortBy, keyOf } = FEEDS[query.filter];
  const after = query.cursor ? readCursor(query.cursor, sortBy.length) : [];
  const beyond = query.cursor ? `AND (${sortBy.join()}) < (${after.map(() => '?').join()})` : '';
  const order = sortBy.map(column => `${column} DESC`).join();
  const sql = `${SELECT} WHERE ${where} ${beyond} ORDER BY ${order} LIMIT ?`;
  const rows = await tx.query<FeedRow[]>(sql, [context.viewerId, ...after, query.limit + 1]);
  return mapPage(toPage(rows, query.limit, keyOf), row => present(row, context));
}

export async function findItem(tx: Tx, context: FeedContext, id: string): Promise<GalleryItem | null> {
  const [row] = await tx.query<FeedRow[]>(`${SELECT} WHERE item.id = ?`, [context.viewerId, id]);
  return row ? present(row, context) : null;
}
