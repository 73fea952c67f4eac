import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { DesignsService } from './application/designs.service';
import { DesignsController } from './presentation/designs.controller';

@Module({
  imports: [UsersModule],
  controllers: [DesignsController],
  providers: [DesignsService],
  exports: [DesignsService],
})
export class DesignsModule {}
