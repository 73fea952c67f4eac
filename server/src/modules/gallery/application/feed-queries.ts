// The busiest queries, as plain SQL: each walks one index from its cursor, so a deep page costs what the first does.
// SQLite writes the JSON too, which is quicker than making objects of the rows and then text of the objects.
import type { GalleryFilter, GalleryItem, GalleryQuery } from '@pressleaf/core/api';
import type { Tx } from '../../../shared/database/database';
import { readCursor, toPage, type SortKey } from '../../../shared/database/paging';
import { ANONYMOUS_HANDLE, PUBLISHER_HANDLE } from '../../users/domain/handles';

interface FeedContext {
  readonly publicUrl: string;
  /** Null for a guest. */
  readonly viewerId: string | null;
}

const asBoolean = (condition: string): string => `iif(${condition}, json('true'), json('false'))`;
const urlOf = (file: string): string => `concat('/gallery/', item.id, '/${file}')`;

const FIELDS: Record<keyof GalleryItem, string> = {
  id: 'item.id',
  title: 'title',
  authorHandle: `iif(byPublisher, '${PUBLISHER_HANDLE}', coalesce(handle, '${ANONYMOUS_HANDLE}'))`,
  byPublisher: asBoolean('byPublisher'),
  widthIn: 'widthIn',
  heightIn: 'heightIn',
  pieceCount: 'pieceCount',
  fabricCount: 'fabricCount',
  favoriteCount: 'favoriteCount',
  isFavorite: asBoolean('favorite.userId IS NOT NULL'),
  thumbnailUrl: urlOf('thumbnail'),
  pictureUrl: urlOf('picture'),
  designSnapshotUrl: urlOf('design'),
  shareUrl: `concat(?, '/quilts/', item.id)`,
  publishedAt: `replace(datetime(publishedAt / 1000.0, 'unixepoch', 'subsec'), ' ', 'T') || 'Z'`,
};

const ITEM = `json_object(${Object.entries(FIELDS)
  .map(([name, value]) => `'${name}', ${value}`)
  .join()}) AS json`;

const FROM = `
  FROM gallery_items item
  LEFT JOIN favorites favorite ON favorite.galleryId = item.id AND favorite.userId = ?
  LEFT JOIN users author ON author.id = item.authorId`;

const FEEDS: Record<GalleryFilter, { where: string; sortBy: string[] }> = {
  newest: { where: 'TRUE', sortBy: ['publishedAt', 'item.id'] },
  publisher: { where: 'byPublisher = 1', sortBy: ['publishedAt', 'item.id'] },
  popular: { where: 'TRUE', sortBy: ['favoriteCount', 'publishedAt', 'item.id'] },
  favorites: { where: 'favorite.createdAt > 0', sortBy: ['favorite.createdAt', 'favorite.galleryId'] },
};

/** The JSON of a `Page<GalleryItem>`. */
export async function feedJson(tx: Tx, { publicUrl, viewerId }: FeedContext, query: GalleryQuery): Promise<string> {
  const { where, sortBy } = FEEDS[query.filter];
  const after = query.cursor ? readCursor(query.cursor, sortBy.length) : [];
  const beyond = query.cursor ? `AND (${sortBy.join()}) < (${after.map(() => '?').join()})` : '';
  const order = sortBy.map(column => `${column} DESC`).join();
  const rows = await tx.query<{ json: string; sortKey: string }[]>(
    `SELECT ${ITEM}, json_array(${sortBy.join()}) AS sortKey ${FROM}
     WHERE ${where} ${beyond} ORDER BY ${order} LIMIT ${query.limit + 1}`,
    [publicUrl, viewerId, ...after],
  );
  const { items, nextCursor } = toPage(rows, query.limit, row => JSON.parse(row.sortKey) as SortKey);
  return `{"items":[${items.map(row => row.json).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

export async function findItem(tx: Tx, { publicUrl, viewerId }: FeedContext, id: string): Promise<GalleryItem | null> {
  const [row] = await tx.query<{ json: string }[]>(`SELECT ${ITEM} ${FROM} WHERE item.id = ?`, [
    publicUrl,
    viewerId,
    id,
  ]);
  return row ? (JSON.parse(row.json) as GalleryItem) : null;
}
