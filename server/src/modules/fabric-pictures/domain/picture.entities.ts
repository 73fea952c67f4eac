// Pictures are small, so they are kept in the database. Limits, backups and deletions then cover them with all else.
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The JPEGs of a design's own fabrics, by picture id. */
export type Pictures = ReadonlyMap<string, Uint8Array>;

/** An account's copy of a fabric's picture. */
@Entity('fabric_pictures')
export class FabricPictureRow {
  @PrimaryColumn('text') ownerId!: string;
  /** The SHA-256 of the JPEG. */
  @PrimaryColumn('text') pictureId!: string;
  @Column('integer') createdAt!: number;
  @Column('blob') jpeg!: Buffer;
}

/** Says that a design or a shelf item names a picture. It keeps the account's copy from being erased, and nothing more. */
@Entity('picture_uses')
export class PictureUseRow {
  @PrimaryColumn('text') ownerId!: string;
  /** The table and the id, as in `designs/ID`. */
  @PrimaryColumn('text') usedBy!: string;
  @PrimaryColumn('text') pictureId!: string;
}

/** One of the account's pictures that a pattern was made with. */
@Entity('pattern_pictures')
export class PatternPictureRow {
  @PrimaryColumn('text') patternId!: string;
  @PrimaryColumn('text') pictureId!: string;
  @Column('text') ownerId!: string;
}

/** A gallery quilt's own copy of a picture. It lasts exactly as long as the quilt's snapshot. */
@Entity('gallery_pictures')
export class GalleryPictureRow {
  @PrimaryColumn('text') galleryId!: string;
  @PrimaryColumn('text') pictureId!: string;
  @Column('blob') jpeg!: Buffer;
}
