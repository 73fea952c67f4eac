import { Controller, Delete, Get, Param } from '@nestjs/common';
import { ownSubmissionSchema, pageOf, pageQuerySchema } from '@pressleaf/core/api';
import type { OwnSubmission, Page, PageQuery } from '@pressleaf/core/api';
import { UserId } from '../../../shared/http/access';
import { QueryOf, Returns, ReturnsNothing } from '../../../shared/http/schemas';
import { SubmissionsService } from '../../patterns/application/submissions.service';
import { RemovalsService } from '../application/removals.service';

/** The author's side of moderation: following a submission, and withdrawing it. */
@Controller()
export class OwnSubmissionsController {
  constructor(
    private readonly submissions: SubmissionsService,
    private readonly removals: RemovalsService,
  ) {}

  @Get('submissions')
  @Returns(pageOf(ownSubmissionSchema))
  list(@UserId() userId: string, @QueryOf(pageQuerySchema) query: PageQuery): Promise<Page<OwnSubmission>> {
    return this.submissions.listOwn(userId, query);
  }

  @Delete('submissions/:id')
  @ReturnsNothing()
  withdrawSubmission(@UserId() userId: string, @Param('id') id: string): Promise<void> {
    return this.removals.withdrawSubmission(userId, id);
  }

  @Delete('gallery/:id')
  @ReturnsNothing()
  withdrawQuilt(@UserId() userId: string, @Param('id') id: string): Promise<void> {
    return this.removals.withdrawQuilt(userId, id);
  }
}
