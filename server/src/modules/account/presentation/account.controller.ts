import { Controller, Delete, Get, Patch } from '@nestjs/common';
import { accountChangeSchema, userSchema, type AccountChange, type User } from '@pressleaf/core/api';
import { UserId } from '../../../shared/http/access';
import { BodyOf, Returns, ReturnsNothing } from '../../../shared/http/schemas';
import { AccountService } from '../application/account.service';

@Controller('account')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get()
  @Returns(userSchema)
  get(@UserId() userId: string): Promise<User> {
    return this.account.get(userId);
  }

  @Patch()
  @Returns(userSchema)
  change(@UserId() userId: string, @BodyOf(accountChangeSchema) change: AccountChange): Promise<User> {
    return this.account.change(userId, change);
  }

  @Delete()
  @ReturnsNothing()
  remove(@UserId() userId: string): Promise<void> {
    return this.account.remove(userId);
  }
}
