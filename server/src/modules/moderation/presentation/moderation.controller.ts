import { Controller, Delete, Get, Param, Post, Put, Res } from '@nestjs/common';
import {
  listedQuilterSchema,
  pageOf,
  pageQuerySchema,
  reportedCommentSchema,
  reportedQuiltSchema,
  reviewSchema,
  submissionSchema,
  type ListedQuilter,
  type Page,
  type PageQuery,
  type ReportedComment,
  type ReportedQuilt,
  type Review,
  type Submission,
} from '@pressleaf/core/api';
import type { Response } from 'express';
import { ModeratorsOnly } from '../../../shared/http/access';
import { sendFile } from '../../../shared/http/replies';
import { BodyOf, QueryOf, Returns, ReturnsFile, ReturnsNothing } from '../../../shared/http/schemas';
import { CommentReportsService } from '../../comments/application/comment-reports.service';
import { QuiltReportsService } from '../../gallery/application/quilt-reports.service';
import { SubmissionsService } from '../../patterns/application/submissions.service';
import { SuspensionsService } from '../../users/application/suspensions.service';
import { RemovalsService } from '../application/removals.service';

@Controller('moderation')
@ModeratorsOnly()
export class ModerationController {
  constructor(
    private readonly submissions: SubmissionsService,
    private readonly commentReports: CommentReportsService,
    private readonly quiltReports: QuiltReportsService,
    private readonly removals: RemovalsService,
    private readonly suspensions: SuspensionsService,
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
    return this.commentReports.awaitingReview(query);
  }

  @Post('comments/:id')
  @ReturnsNothing()
  reviewComment(@Param('id') id: string, @BodyOf(reviewSchema) review: Review): Promise<void> {
    return this.commentReports.review(id, review);
  }

  @Delete('comments/:id')
  @ReturnsNothing()
  takeDownComment(@Param('id') id: string): Promise<void> {
    return this.commentReports.takeDown(id);
  }

  @Get('quilts')
  @Returns(pageOf(reportedQuiltSchema))
  listQuilts(@QueryOf(pageQuerySchema) query: PageQuery): Promise<Page<ReportedQuilt>> {
    return this.quiltReports.awaitingReview(query);
  }

  @Get('quilts/:id/picture')
  @ReturnsFile('image/jpeg')
  async quiltPicture(@Param('id') id: string, @Res() response: Response): Promise<void> {
    sendFile(response, await this.quiltReports.pictureFile(id), 'private');
  }

  @Post('quilts/:id')
  @ReturnsNothing()
  reviewQuilt(@Param('id') id: string, @BodyOf(reviewSchema) review: Review): Promise<void> {
    return this.removals.reviewReports(id, review);
  }

  @Delete('quilts/:id')
  @ReturnsNothing()
  takeDownQuilt(@Param('id') id: string): Promise<void> {
    return this.removals.takeDown(id);
  }

  @Get('suspensions')
  @Returns(pageOf(listedQuilterSchema))
  listSuspensions(@QueryOf(pageQuerySchema) query: PageQuery): Promise<Page<ListedQuilter>> {
    return this.suspensions.list(query);
  }

  @Put('suspensions/:id')
  @ReturnsNothing()
  suspend(@Param('id') userId: string): Promise<void> {
    return this.suspensions.set(userId, true);
  }

  @Delete('suspensions/:id')
  @ReturnsNothing()
  liftSuspension(@Param('id') userId: string): Promise<void> {
    return this.suspensions.set(userId, false);
  }
}
