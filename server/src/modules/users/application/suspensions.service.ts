import { Injectable } from '@nestjs/common';
import type { ListedQuilter, Page, PageQuery } from '@pressleaf/core/api';
import { MoreThan } from 'typeorm';
import { Database } from '../../../shared/database/database';
import { findPageBy, mapPage } from '../../../shared/database/paging';
import { ApiError } from '../../../shared/errors';
import { Clock, isoTime } from '../../../shared/time';
import { UserRow } from '../domain/user.entity';
import { UsersService } from './users.service';

/**
 * A suspended quilter's quilts and comments are hidden, and they cannot comment, report or submit. They keep their
 * designs, patterns and gems. Nothing is deleted, so lifting a suspension puts everything back.
 */
@Injectable()
export class SuspensionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  async list(query: PageQuery): Promise<Page<ListedQuilter>> {
    const page = await this.database.read(tx =>
      findPageBy<UserRow>(tx, UserRow, { suspendedAt: MoreThan(0) }, query, { time: 'suspendedAt', first: 'newest' }),
    );
    return mapPage(page, ({ id, handle, suspendedAt }) => ({ id, handle, since: isoTime(Number(suspendedAt)) }));
  }

  set(id: string, isSuspended: boolean): Promise<void> {
    return this.database.write(async tx => {
      const user = await this.users.getOther(tx, id);
      if (user.isSuspended === isSuspended) return;
      if (isSuspended && user.role === 'moderator') throw new ApiError('forbidden', 'A moderator cannot be suspended.');
      await tx.update(UserRow, { id }, { suspendedAt: isSuspended ? this.clock.now() : null });
    });
  }
}
