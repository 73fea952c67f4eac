import { Controller, Delete, Get, Param, Post } from '@nestjs/common';
import { galleryCommentSchema, newCommentSchema, pageOf, pageQuerySchema } from '@pressleaf/core/api';
import type { GalleryComment, NewComment, Page, PageQuery } from '@pressleaf/core/api';
import { Open, UserId } from '../../../shared/http/access';
import { HourlyLimit } from '../../../shared/http/hourly-limit';
import { BodyOf, QueryOf, Returns, ReturnsNothing } from '../../../shared/http/schemas';
import { CommentReportsService } from '../application/comment-reports.service';
import { CommentsService } from '../application/comments.service';

@Controller()
export class CommentsController {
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
