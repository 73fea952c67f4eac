import { Controller, Post } from '@nestjs/common';
import { newFeedbackSchema, type NewFeedback } from '@pressleaf/core/api';
import { UserId } from '../../../shared/http/access';
import { BodyOf, ReturnsNothing } from '../../../shared/http/schemas';
import { FeedbackService } from '../application/feedback.service';

@Controller('feedback')
export class FeedbackController {
  constructor(private readonly feedback: FeedbackService) {}

  @Post()
  @ReturnsNothing()
  send(@UserId() userId: string, @BodyOf(newFeedbackSchema) feedback: NewFeedback): Promise<void> {
    return this.feedback.send(userId, feedback);
  }
}
