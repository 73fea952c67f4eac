import { Controller, Delete, Get, Module, Param, Patch } from '@nestjs/common';
import {
  accountChangeSchema,
  accountStatusSchema,
  userSchema,
  type AccountChange,
  type AccountStatus,
  type User,
} from '@pressleaf/core/api';
import { Open, UserId } from '../../shared/http/access';
import { HourlyLimit } from '../../shared/http/hourly-limit';
import { BodyOf, Returns, ReturnsNothing } from '../../shared/http/schemas';
import { AuthModule } from '../auth/auth.module';
import { GalleryModule } from '../gallery/gallery.module';
import { KitsModule } from '../kits/kits.module';
import { PatternsModule } from '../patterns/patterns.module';
import { UsersModule } from '../users/users.module';
import { AccountService } from './application/account.service';

@Controller()
class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get('account')
  @Returns(userSchema)
  get(@UserId() userId: string): Promise<User> {
    return this.account.get(userId);
  }

  @Patch('account')
  @HourlyLimit('accountChanges')
  @Returns(userSchema)
  change(@UserId() userId: string, @BodyOf(accountChangeSchema) change: AccountChange): Promise<User> {
    return this.account.change(userId, change);
  }

  @Delete('account')
  @ReturnsNothing()
  remove(@UserId() userId: string): Promise<void> {
    return this.account.remove(userId);
  }

  @Get('accounts/:id/status')
  @Open()
  @Returns(accountStatusSchema)
  status(@Param('id') id: string): Promise<AccountStatus> {
    return this.account.status(id);
  }
}

@Module({
  imports: [AuthModule, GalleryModule, KitsModule, PatternsModule, UsersModule],
  controllers: [AccountController],
  providers: [AccountService],
})
export class AccountModule {}
