import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { DesignsService } from './application/designs.service';
import { HistoryGaps } from './application/history-gaps';
import { DesignsController } from './presentation/designs.controller';

@Module({
  imports: [UsersModule],
  controllers: [DesignsController],
  providers: [DesignsService, HistoryGaps],
  exports: [DesignsService],
})
export class DesignsModule {}
