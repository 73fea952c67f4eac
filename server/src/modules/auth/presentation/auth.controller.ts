import { Controller, Post, Req, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { codeEntrySchema, codeRequestSchema, sessionSchema } from '@pressleaf/core/api';
import type { CodeEntry, CodeRequest, Session } from '@pressleaf/core/api';
import type { Request } from 'express';
import { bearerToken, Open } from '../../../shared/http/access';
import { BodyOf, Returns, ReturnsNothing } from '../../../shared/http/schemas';
import { SessionsService } from '../application/sessions.service';
import { SignInService } from '../application/sign-in.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('request-code')
  @Open()
  @UseGuards(ThrottlerGuard)
  @ReturnsNothing()
  requestCode(@BodyOf(codeRequestSchema) { email }: CodeRequest): Promise<void> {
    return this.signIn.sendCode(email);
  }

  @Post('verify')
  @Open()
  @UseGuards(ThrottlerGuard)
  @Returns(sessionSchema)
  verify(@BodyOf(codeEntrySchema) entry: CodeEntry): Promise<Session> {
    return this.signIn.verify(entry);
  }

  @Post('signout')
  @ReturnsNothing()
  signOut(@Req() request: Request): Promise<void> {
    return this.sessions.close(bearerToken(request) ?? '');
  }
}
