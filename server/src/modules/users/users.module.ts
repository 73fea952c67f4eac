import { Module } from '@nestjs/common';
import { SuspensionsService } from './application/suspensions.service';
import { UsersService } from './application/users.service';

@Module({ providers: [UsersService, SuspensionsService], exports: [UsersService, SuspensionsService] })
export class UsersModule {}
