import { Module } from '@nestjs/common';
import { CommentsModule } from '../comments/comments.module';
import { GalleryModule } from '../gallery/gallery.module';
import { PatternsModule } from '../patterns/patterns.module';
import { UsersModule } from '../users/users.module';
import { RemovalsService } from './application/removals.service';
import { ModerationController } from './presentation/moderation.controller';
import { OwnSubmissionsController } from './presentation/own-submissions.controller';

@Module({
  imports: [CommentsModule, GalleryModule, PatternsModule, UsersModule],
  controllers: [ModerationController, OwnSubmissionsController],
  providers: [RemovalsService],
})
export class ModerationModule {}
