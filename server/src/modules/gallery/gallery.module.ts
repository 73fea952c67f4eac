import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { BlocksService } from './application/blocks.service';
import { FavoritesService } from './application/favorites.service';
import { GalleryPublisher } from './application/gallery-publisher';
import { GalleryService } from './application/gallery.service';
import { QuiltReportsService } from './application/quilt-reports.service';
import { BlocksController } from './presentation/blocks.controller';
import { GalleryController } from './presentation/gallery.controller';
import { SharePageController } from './presentation/share-page.controller';

@Module({
  imports: [UsersModule],
  controllers: [GalleryController, SharePageController, BlocksController],
  providers: [GalleryService, GalleryPublisher, FavoritesService, QuiltReportsService, BlocksService],
  exports: [GalleryService, GalleryPublisher, FavoritesService, QuiltReportsService, BlocksService],
})
export class GalleryModule {}
