import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { DesignsModule } from '../designs/designs.module';
import { GalleryModule } from '../gallery/gallery.module';
import { UsersModule } from '../users/users.module';
import { PatternFiles } from './application/pattern-files';
import { PatternMaterials } from './application/pattern-materials';
import { PatternQueue } from './application/pattern-queue';
import { PatternRequestsService } from './application/pattern-requests.service';
import { PatternSources } from './application/pattern-sources';
import { PatternsService } from './application/patterns.service';
import { SubmissionsService } from './application/submissions.service';
import { PatternsController } from './presentation/patterns.controller';

@Module({
  imports: [CatalogModule, DesignsModule, GalleryModule, UsersModule],
  controllers: [PatternsController],
  providers: [
    PatternFiles,
    PatternMaterials,
    PatternQueue,
    PatternRequestsService,
    PatternSources,
    PatternsService,
    SubmissionsService,
  ],
  exports: [PatternFiles, PatternMaterials, PatternQueue, SubmissionsService],
})
export class PatternsModule {}
