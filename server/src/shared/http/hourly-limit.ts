import { applyDecorators, Injectable, UseGuards, type ExecutionContext } from '@nestjs/common';
import { Throttle, ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import { ApiError } from '../errors';
import { HOUR_MS } from '../time';
import type { CallerRequest } from './access';

/** How often one account may call a route in an hour. Each is far above real use, and docs/server.md lists them. */
const HOURLY_LIMITS = {
  saves: 5000,
  favorites: 1000,
  patternExtras: 1000,
  kitQuotes: 600,
  pictures: 600,
  imports: 120,
  patterns: 120,
  accountChanges: 120,
  blocks: 120,
  comments: 60,
  reports: 60,
  kitOrders: 60,
  feedback: 20,
};

@Injectable()
class AccountThrottlerGuard extends ThrottlerGuard {
  protected override async getTracker(request: Pick<CallerRequest, 'caller'>): Promise<string> {
    return request.caller?.userId ?? super.getTracker(request);
  }

  protected override throwThrottlingException(_context: ExecutionContext, { limit }: ThrottlerLimitDetail): never {
    const times = limit.toLocaleString('en-US');
    throw new ApiError('too_many_requests', `You can do that ${times} times an hour. Please try again in an hour.`);
  }
}

export const HourlyLimit = (kind: keyof typeof HOURLY_LIMITS): MethodDecorator =>
  applyDecorators(
    UseGuards(AccountThrottlerGuard),
    Throttle({ default: { limit: HOURLY_LIMITS[kind], ttl: HOUR_MS } }),
  );
