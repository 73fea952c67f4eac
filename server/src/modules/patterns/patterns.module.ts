import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { DesignsModule } from '../designs/designs.module';
import { GalleryModule } from '../gallery/gallery.module';
import { UsersModule } from '../users/users.module';
import { PatternExtras } from './application/pattern-extras';
import { PatternFiles } from './application/pattern-files';
import { PatternMaterials } from './application/pattern-materials';
import { PatternQueue } from './application/pattern-queue';
import { PatternRequestsService } from './application/pattern-requests.service';
import { PatternSources } from './application/pattern-sources';
import { PatternSummaries } from './application/pattern-summaries';
import { PatternsService } from './application/patterns.service';
import { SubmissionsService } from './application/submissions.service';
import { PatternsController } from './presentation/patterns.controller';

@Module({
  imports: [CatalogModule, DesignsModule, GalleryModule, UsersModule],
  controllers: [PatternsController],
  providers: [
    PatternExtras,
    PatternFiles,
    PatternMaterials,
    PatternQueue,
    PatternRequestsService,
    PatternSources,
    PatternSummaries,
    PatternsService,
    SubmissionsService,
  ],
  exports: [PatternFiles, PatternMaterials, PatternQueue, PatternsService, SubmissionsService],
})
export class PatternsModule {}
