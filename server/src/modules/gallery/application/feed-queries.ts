// Plain SQL, because TypeORM cannot compare several columns with a cursor at once. That comparison lets each feed read
// one index from the cursor onward, so a deep page is as quick as the first.
import type { GalleryFilter, GalleryItem, GalleryQuery, Page, QuiltFacts } from '@pressleaf/core/api';
import { factsOf } from '../../../shared/database/columns';
import type { Tx } from '../../../shared/database/database';
import { mapPage, readCursor, toPage, type SortKey } from '../../../shared/database/paging';
import { isoTime } from '../../../shared/time';
import { ANONYMOUS_HANDLE, PUBLISHER_HANDLE } from '../../users/domain/handles';
import { IS_PUBLIC, type GalleryItemRow } from '../domain/gallery.entities';

interface FeedContext {
  readonly publicUrl: string;
  /** Null for a guest. */
  readonly viewerId: string | null;
}

type ShownColumn = 'id' | 'title' | 'authorId' | 'sourceId' | 'revision' | 'publishedAt' | 'favoriteCount';

interface FeedRow extends Pick<GalleryItemRow, ShownColumn>, QuiltFacts {
  readonly byPublisher: 0 | 1;
  readonly handle: string | null;
  /** When the viewer made it a favorite. */
  readonly favoritedAt: number | null;
  readonly reportedByMe: 0 | 1;
  /** Null when there is no source to credit. */
  readonly sourceTitle: string | null;
  readonly sourceStatus: GalleryItemRow['status'] | null;
  readonly sourceByPublisher: 0 | 1 | null;
  readonly sourceHandle: string | null;
}

/** Takes the viewer's id twice. A source that moderation has hidden is not named, since its title may be the reason. */
const SELECT_PUBLIC = `
  SELECT item.id, item.title, item.authorId, item.byPublisher, item.sourceId, item.revision, item.publishedAt,
    item.widthIn, item.heightIn, item.pieceCount, item.fabricCount, item.favoriteCount,
    author.handle, favorite.createdAt AS favoritedAt,
    EXISTS (SELECT 1 FROM quilt_reports WHERE galleryId = item.id AND userId = ?) AS reportedByMe,
    iif(sourceAuthor.suspendedAt IS NULL, source.title, NULL) AS sourceTitle,
    source.status AS sourceStatus, source.byPublisher AS sourceByPublisher, sourceAuthor.handle AS sourceHandle
  FROM gallery_items item
  LEFT JOIN favorites favorite ON favorite.galleryId = item.id AND favorite.userId = ?
  LEFT JOIN users author ON author.id = item.authorId
  LEFT JOIN gallery_items source ON source.id = item.sourceId AND source.status IN ('published', 'withdrawn')
  LEFT JOIN users sourceAuthor ON sourceAuthor.id = source.authorId
  WHERE ${IS_PUBLIC}`;

const NOT_BLOCKED = 'NOT EXISTS (SELECT 1 FROM blocks WHERE userId = ? AND blockedId = item.authorId)';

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

export const authorName = (byPublisher: boolean, handle: string | null): string =>
  byPublisher ? PUBLISHER_HANDLE : (handle ?? ANONYMOUS_HANDLE);

/** A replaced quilt's pictures get new addresses, because phones and browsers keep the old ones. */
export const pictureQuery = ({ revision }: Pick<GalleryItemRow, 'revision'>): string =>
  revision ? `?v=${revision}` : '';

function creditOf(row: FeedRow): GalleryItem['basedOn'] {
  if (row.sourceTitle === null) return null;
  const id = row.sourceStatus === 'published' ? row.sourceId : null;
  return { id, title: row.sourceTitle, authorHandle: authorName(row.sourceByPublisher === 1, row.sourceHandle) };
}

const present = (row: FeedRow, { publicUrl }: FeedContext): GalleryItem => ({
  id: row.id,
  title: row.title,
  authorId: row.authorId,
  authorHandle: authorName(row.byPublisher === 1, row.handle),
  byPublisher: row.byPublisher === 1,
  basedOn: creditOf(row),
  ...factsOf(row),
  favoriteCount: row.favoriteCount,
  isFavorite: row.favoritedAt !== null,
  reportedByMe: row.reportedByMe === 1,
  thumbnailUrl: `/gallery/${row.id}/thumbnail${pictureQuery(row)}`,
  pictureUrl: `/gallery/${row.id}/picture${pictureQuery(row)}`,
  designSnapshotUrl: `/gallery/${row.id}/design`,
  shareUrl: `${publicUrl}/quilts/${row.id}`,
  publishedAt: isoTime(row.publishedAt),
});

export async function feedPage(tx: Tx, context: FeedContext, query: GalleryQuery): Promise<Page<GalleryItem>> {
  const { viewerId } = context;
  const { where, sortBy, keyOf } = FEEDS[query.filter];
  const after = query.cursor ? readCursor(query.cursor, sortBy.length) : [];
  const beyond = query.cursor ? `AND (${sortBy.join()}) < (${after.map(() => '?').join()})` : '';
  const order = sortBy.map(column => `${column} DESC`).join();
  // The limit is in the text, because SQLite compiles a statement anew each time that its limit is bound.
  const sql = `${SELECT_PUBLIC} AND ${NOT_BLOCKED} AND ${where} ${beyond} ORDER BY ${order} LIMIT ${query.limit + 1}`;
  const rows = await tx.query<FeedRow[]>(sql, [viewerId, viewerId, viewerId, ...after]);
  return mapPage(toPage(rows, query.limit, keyOf), row => present(row, context));
}

/** Null unless everyone may see the quilt. */
export async function findItem(tx: Tx, context: FeedContext, id: string): Promise<GalleryItem | null> {
  const { viewerId } = context;
  const [row] = await tx.query<FeedRow[]>(`${SELECT_PUBLIC} AND item.id = ?`, [viewerId, viewerId, id]);
  return row ? present(row, context) : null;
}
