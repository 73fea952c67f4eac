import { Injectable } from '@nestjs/common';
import type { FavoriteState } from '@pressleaf/core/api';
import { Database, type Tx } from '../../../shared/database/database';
import { Clock } from '../../../shared/time';
import { UsersService } from '../../users/application/users.service';
import { FavoriteRow, GalleryItemRow } from '../domain/gallery.entities';
import { GalleryService } from './gallery.service';

@Injectable()
export class FavoritesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly gallery: GalleryService,
    private readonly users: UsersService,
  ) {}

  /** Sets rather than toggles, so that a retry is harmless. */
  set(userId: string, galleryId: string, isFavorite: boolean): Promise<FavoriteState> {
    return this.database.write(async tx => {
      await this.users.requireLive(tx, userId);
      let { favoriteCount } = await this.gallery.publicRow(tx, galleryId);
      if (isFavorite !== (await tx.existsBy(FavoriteRow, { userId, galleryId }))) {
        if (isFavorite) await tx.insert(FavoriteRow, { userId, galleryId, createdAt: this.clock.now() });
        else await tx.delete(FavoriteRow, { userId, galleryId });
        favoriteCount += isFavorite ? 1 : -1;
        await tx.update(GalleryItemRow, { id: galleryId }, { favoriteCount });
      }
      return { favoriteCount, isFavorite };
    });
  }

  async forget(tx: Tx, userId: string): Promise<void> {
    await tx.query(
      `UPDATE gallery_items SET favoriteCount = favoriteCount - 1
       WHERE id IN (SELECT galleryId FROM favorites WHERE userId = ?)`,
      [userId],
    );
    await tx.delete(FavoriteRow, { userId });
  }
}
