import { Module } from '@nestjs/common';
import { GalleryModule } from '../gallery/gallery.module';
import { UsersModule } from '../users/users.module';
import { CommentReportsService } from './application/comment-reports.service';
import { CommentsService } from './application/comments.service';
import { CommentsController } from './presentation/comments.controller';

@Module({
  imports: [GalleryModule, UsersModule],
  controllers: [CommentsController],
  providers: [CommentsService, CommentReportsService],
  exports: [CommentReportsService],
})
export class CommentsModule {}
