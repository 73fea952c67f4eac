import type { Design } from '@pressleaf/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { DesignColumn, QuiltFactsColumns } from '../../../shared/database/columns';

@Entity('gallery_items')
export class GalleryItemRow extends QuiltFactsColumns {
  @PrimaryColumn('text') id!: string;
  /** What a gem buys. It is that of the submitted pattern, so the author already owns it. */
  @Column('text') edition!: string;
  /** Null for the publisher's designs, and once the author's account is deleted. */
  @Column('text', { nullable: true }) authorId!: string | null;
  @Column('boolean') byPublisher!: boolean;
  @Column('text') title!: string;
  @Column('integer') favoriteCount!: number;
  @Column('integer') publishedAt!: number;
}

/** Apart from the items, so that the feed's rows stay small. */
@Entity('gallery_snapshots')
export class GallerySnapshotRow {
  @PrimaryColumn('text') galleryId!: string;
  @DesignColumn() design!: Design;
}

@Entity('favorites')
export class FavoriteRow {
  @PrimaryColumn('text') userId!: string;
  @PrimaryColumn('text') galleryId!: string;
  @Column('integer') createdAt!: number;
}
