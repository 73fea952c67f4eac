import { Controller, Delete, Get, Module, Param, Post } from '@nestjs/common';
import {
  galleryCommentSchema,
  newCommentSchema,
  pageOf,
  pageQuerySchema,
  type GalleryComment,
  type NewComment,
  type Page,
  type PageQuery,
} from '@pressleaf/core/api';
import { Open, UserId } from '../../shared/http/access';
import { HourlyLimit } from '../../shared/http/hourly-limit';
import { BodyOf, QueryOf, Returns, ReturnsNothing } from '../../shared/http/schemas';
import { GalleryModule } from '../gallery/gallery.module';
import { UsersModule } from '../users/users.module';
import { CommentReportsService } from './application/comment-reports.service';
import { CommentsService } from './application/comments.service';

@Controller()
class CommentsController {
  constructor(
    private readonly comments: CommentsService,
    private readonly reports: CommentReportsService,
  ) {}

  @Get('gallery/:id/comments')
  @Open()
  @Returns(pageOf(galleryCommentSchema))
  list(
    @UserId() userId: string | null,
    @Param('id') galleryId: string,
    @QueryOf(pageQuerySchema) query: PageQuery,
  ): Promise<Page<GalleryComment>> {
    return this.comments.list(userId, galleryId, query);
  }

  @Post('comments')
  @HourlyLimit('comments')
  @Returns(galleryCommentSchema, 201)
  post(@UserId() userId: string, @BodyOf(newCommentSchema) comment: NewComment): Promise<GalleryComment> {
    return this.comments.post(userId, comment);
  }

  @Delete('comments/:id')
  @ReturnsNothing()
  remove(@UserId() userId: string, @Param('id') id: string): Promise<void> {
    return this.comments.remove(userId, id);
  }

  @Post('comments/:id/report')
  @HourlyLimit('reports')
  @ReturnsNothing()
  report(@UserId() userId: string, @Param('id') id: string): Promise<void> {
    return this.reports.report(userId, id);
  }
}

@Module({
  imports: [GalleryModule, UsersModule],
  controllers: [CommentsController],
  providers: [CommentsService, CommentReportsService],
  exports: [CommentReportsService],
})
export class CommentsModule {}
