import { Controller, Get, Param, Post, Res } from '@nestjs/common';
import { pageOf, pageQuerySchema, reportedCommentSchema, reviewSchema, submissionSchema } from '@pressleaf/core/api';
import type { Page, PageQuery, ReportedComment, Review, Submission } from '@pressleaf/core/api';
import type { Response } from 'express';
import { ModeratorsOnly } from '../../../shared/http/access';
import { BodyOf, QueryOf, Returns, ReturnsFile, ReturnsNothing } from '../../../shared/http/schemas';
import { sendFile } from '../../../shared/http/caching';
import { CommentReportsService } from '../../comments/application/comment-reports.service';
import { SubmissionsService } from '../../patterns/application/submissions.service';

@Controller('moderation')
@ModeratorsOnly()
export class ModerationController {
  constructor(
    private readonly submissions: SubmissionsService,
    private readonly reports: CommentReportsService,
  ) {}

  @Get('submissions')
  @Returns(pageOf(submissionSchema))
  listSubmissions(@QueryOf(pageQuerySchema) query: PageQuery): Promise<Page<Submission>> {
    return this.submissions.awaitingReview(query);
  }

  @Get('submissions/:id/picture')
  @ReturnsFile('image/jpeg')
  async picture(@Param('id') id: string, @Res() response: Response): Promise<void> {
    sendFile(response, await this.submissions.pictureFile(id), 'private');
  }

  @Post('submissions/:id')
  @ReturnsNothing()
  reviewSubmission(@Param('id') id: string, @BodyOf(reviewSchema) review: Review): Promise<void> {
    return this.submissions.review(id, review);
  }

  @Get('comments')
  @Returns(pageOf(reportedCommentSchema))
  listComments(@QueryOf(pageQuerySchema) query: PageQuery): Promise<Page<ReportedComment>> {
    return this.reports.awaitingReview(query);
  }

  @Post('comments/:id')
  @ReturnsNothing()
  reviewComment(@Param('id') id: string, @BodyOf(reviewSchema) review: Review): Promise<void> {
    return this.reports.review(id, review);
  }
}
