import { applyDecorators, createParamDecorator, SetMetadata, type ExecutionContext } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { Role } from '@pressleaf/core/api';
import type { Request } from 'express';

export const ACCESS = Symbol('Access');

/** A route that declares neither needs a signed-in quilter. */
export type Access = 'open' | 'moderators';

export const Open = (): ClassDecorator & MethodDecorator =>
  applyDecorators(SetMetadata<symbol, Access>(ACCESS, 'open'), ApiSecurity({}));

export const ModeratorsOnly = (): ClassDecorator => SetMetadata<symbol, Access>(ACCESS, 'moderators');

export interface Caller {
  readonly userId: string;
  readonly role: Role;
}

export interface CallerRequest extends Request {
  caller?: Caller;
}

/** The signed-in user's id. On an open route it is null for a guest. */
export const UserId = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<CallerRequest>().caller?.userId ?? null,
);

export const bearerToken = (request: Request): string | undefined =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
