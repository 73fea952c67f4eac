import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { GalleryModule } from '../gallery/gallery.module';
import { KitsModule } from '../kits/kits.module';
import { PatternsModule } from '../patterns/patterns.module';
import { UsersModule } from '../users/users.module';
import { AccountService } from './application/account.service';
import { AccountController } from './presentation/account.controller';

@Module({
  imports: [AuthModule, GalleryModule, KitsModule, PatternsModule, UsersModule],
  controllers: [AccountController],
  providers: [AccountService],
})
export class AccountModule {}
