import { Module } from '@nestjs/common';
import { QuotaModule } from '../quota/quota.module';
import { UsersModule } from '../users/users.module';
import { FabricPicturesService } from './application/fabric-pictures.service';
import { FabricPicturesController } from './presentation/fabric-pictures.controller';

@Module({
  imports: [QuotaModule, UsersModule],
  controllers: [FabricPicturesController],
  providers: [FabricPicturesService],
})
export class FabricPicturesModule {}
