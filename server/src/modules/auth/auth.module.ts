import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ThrottlerModule } from '@nestjs/throttler';
import { CONFIG, type Config } from '../../shared/config';
import { HOUR_MS } from '../../shared/time';
import { UsersModule } from '../users/users.module';
import { SessionsService } from './application/sessions.service';
import { SignInService } from './application/sign-in.service';
import { AccessGuard } from './presentation/access.guard';
import { AuthController } from './presentation/auth.controller';

@Module({
  imports: [
    UsersModule,
    ThrottlerModule.forRootAsync({
      inject: [CONFIG],
      useFactory: (config: Config) => [{ ttl: HOUR_MS, limit: config.SIGN_INS_PER_CLIENT_PER_HOUR }],
    }),
  ],
  controllers: [AuthController],
  providers: [SignInService, SessionsService, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [SignInService, SessionsService],
})
export class AuthModule {}
