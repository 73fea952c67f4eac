import { Module } from '@nestjs/common';
import { QuotaModule } from '../quota/quota.module';
import { UsersModule } from '../users/users.module';
import { ShelvesService } from './application/shelves.service';
import { MotifImportsController } from './presentation/motif-imports.controller';
import { ShelvesController } from './presentation/shelves.controller';

@Module({
  imports: [QuotaModule, UsersModule],
  controllers: [ShelvesController, MotifImportsController],
  providers: [ShelvesService],
})
export class ShelvesModule {}
