import { Module } from '@nestjs/common';
import { UsersService } from './application/users.service';

@Module({ providers: [UsersService], exports: [UsersService] })
export class UsersModule {}
