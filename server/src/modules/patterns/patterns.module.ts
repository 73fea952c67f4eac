import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { DesignsModule } from '../designs/designs.module';
import { GalleryModule } from '../gallery/gallery.module';
import { UsersModule } from '../users/users.module';
import { PatternFiles } from './application/pattern-files';
import { PatternQueue } from './application/pattern-queue';
import { PatternRequestsService } from './application/pattern-requests.service';
import { PatternsService } from './application/patterns.service';
import { SubmissionsService } from './application/submissions.service';
import { PatternsController } from './presentation/patterns.controller';

@Module({
  imports: [CatalogModule, DesignsModule, GalleryModule, UsersModule],
  controllers: [PatternsController],
  providers: [PatternFiles, PatternQueue, PatternRequestsService, PatternsService, SubmissionsService],
  exports: [PatternFiles, SubmissionsService],
})
export class PatternsModule {}
