import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { FavoritesService } from './application/favorites.service';
import { GalleryPublisher } from './application/gallery-publisher';
import { GalleryService } from './application/gallery.service';
import { GalleryController } from './presentation/gallery.controller';
import { SharePageController } from './presentation/share-page.controller';

@Module({
  imports: [UsersModule],
  controllers: [GalleryController, SharePageController],
  providers: [GalleryService, GalleryPublisher, FavoritesService],
  exports: [GalleryService, GalleryPublisher, FavoritesService],
})
export class GalleryModule {}
