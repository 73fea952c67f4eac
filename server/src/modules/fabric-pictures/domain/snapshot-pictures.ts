// The pictures that go with a pattern's or a gallery quilt's copy of a design. A design can name any picture id, so
// pictures are never looked up by id alone: they come from the pattern's owner, or from a quilt that is public.
import type { Tx } from '../../../shared/database/database';
import { IS_PUBLIC } from '../../gallery/domain/gallery.entities';
import { FabricPictureRow, GalleryPictureRow, PatternPictureRow, type Pictures } from './picture.entities';

type Picture = Pick<FabricPictureRow, 'pictureId' | 'jpeg'>;

const OF_PATTERNS = 'SELECT pictureId, jpeg FROM pattern_pictures JOIN fabric_pictures USING (ownerId, pictureId)';

const PUBLIC_PICTURE = `
  SELECT jpeg FROM gallery_pictures JOIN gallery_items item ON item.id = galleryId
  LEFT JOIN users author ON author.id = item.authorId WHERE pictureId = ? AND ${IS_PUBLIC} LIMIT 1`;

const SUBMITTED_PICTURE = `
  ${OF_PATTERNS} JOIN patterns ON patterns.id = patternId
  WHERE pictureId = ? AND status = 'ready' AND storeReview = 'pending'
  UNION ALL SELECT pictureId, jpeg FROM gallery_pictures WHERE pictureId = ? LIMIT 1`;

const byId = (rows: readonly Picture[]): Pictures => new Map(rows.map(row => [row.pictureId, row.jpeg]));

export const publicPicture = async (tx: Tx, pictureId: string): Promise<Buffer | undefined> =>
  (await tx.query<Picture[]>(PUBLIC_PICTURE, [pictureId]))[0]?.jpeg;

/** What a moderator may see: a picture that awaits review, or one in a gallery quilt, even a hidden one. */
export const submittedPicture = async (tx: Tx, pictureId: string): Promise<Buffer | undefined> =>
  (await tx.query<Picture[]>(SUBMITTED_PICTURE, [pictureId, pictureId]))[0]?.jpeg;

/**
 * Settles a new pattern's pictures for good, so that none can be slipped in after a moderator has looked. The owner gets
 * a copy of each public one, since the pattern outlasts the gallery quilt.
 */
export async function keepPatternPictures(
  tx: Tx,
  { id: patternId, ownerId, createdAt }: { id: string; ownerId: string; createdAt: number },
  pictureIds: readonly string[],
): Promise<void> {
  for (const pictureId of pictureIds) {
    if (!(await tx.existsBy(FabricPictureRow, { ownerId, pictureId }))) {
      const jpeg = await publicPicture(tx, pictureId);
      if (!jpeg) continue;
      await tx.insert(FabricPictureRow, { ownerId, pictureId, createdAt, jpeg });
    }
    await tx.insert(PatternPictureRow, { patternId, ownerId, pictureId });
  }
}

export const picturesOfPattern = async (tx: Tx, patternId: string): Promise<Pictures> =>
  byId(await tx.query<Picture[]>(`${OF_PATTERNS} WHERE patternId = ?`, [patternId]));

/** In place of those of any earlier version of the quilt. */
export async function keepGalleryPictures(tx: Tx, galleryId: string, pictures: Pictures): Promise<void> {
  await tx.delete(GalleryPictureRow, { galleryId });
  for (const [pictureId, jpeg] of pictures) {
    await tx.insert(GalleryPictureRow, { galleryId, pictureId, jpeg: Buffer.from(jpeg) });
  }
}

export const picturesOfGalleryQuilt = async (tx: Tx, galleryId: string): Promise<Pictures> =>
  byId(await tx.findBy(GalleryPictureRow, { galleryId }));
