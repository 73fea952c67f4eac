import { Controller, Module, Post } from '@nestjs/common';
import { newFeedbackSchema, type NewFeedback } from '@pressleaf/core/api';
import { UserId } from '../../shared/http/access';
import { HourlyLimit } from '../../shared/http/hourly-limit';
import { BodyOf, ReturnsNothing } from '../../shared/http/schemas';
import { DesignsModule } from '../designs/designs.module';
import { QuotaModule } from '../quota/quota.module';
import { UsersModule } from '../users/users.module';
import { FeedbackService } from './application/feedback.service';

@Controller('feedback')
class FeedbackController {
  constructor(private readonly feedback: FeedbackService) {}

  @Post()
  @HourlyLimit('feedback')
  @ReturnsNothing()
  send(@UserId() userId: string, @BodyOf(newFeedbackSchema) feedback: NewFeedback): Promise<void> {
    return this.feedback.send(userId, feedback);
  }
}

@Module({
  imports: [DesignsModule, QuotaModule, UsersModule],
  controllers: [FeedbackController],
  providers: [FeedbackService],
})
export class FeedbackModule {}
