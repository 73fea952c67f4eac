import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError, signedOut } from '../../../shared/errors';
import { ACCESS, bearerToken, type Access, type CallerRequest } from '../../../shared/http/access';
import { SessionsService } from '../application/sessions.service';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const token = bearerToken(request);
    request.caller = token ? await this.sessions.callerWith(token) : undefined;

    const declarers = [context.getHandler(), context.getClass()];
    const access = this.reflector.getAllAndOverride<Access | undefined>(ACCESS, declarers);
    if (access === 'open') return true;
    if (!request.caller) throw signedOut();
    if (access === 'moderators' && request.caller.role !== 'moderator') {
      throw new ApiError('forbidden', 'Only moderators can do that.');
    }
    return true;
  }
}
