import { Module } from '@nestjs/common';
import { CommentsModule } from '../comments/comments.module';
import { PatternsModule } from '../patterns/patterns.module';
import { ModerationController } from './presentation/moderation.controller';

@Module({ imports: [CommentsModule, PatternsModule], controllers: [ModerationController] })
export class ModerationModule {}
