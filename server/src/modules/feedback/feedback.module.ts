import { Module } from '@nestjs/common';
import { DesignsModule } from '../designs/designs.module';
import { UsersModule } from '../users/users.module';
import { FeedbackService } from './application/feedback.service';
import { FeedbackController } from './presentation/feedback.controller';

@Module({ imports: [DesignsModule, UsersModule], controllers: [FeedbackController], providers: [FeedbackService] })
export class FeedbackModule {}
