import { Injectable } from '@nestjs/common';
import type { ListedQuilter, Page, PageQuery } from '@pressleaf/core/api';
import { Raw, type FindOperator } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { findPage, mapPage } from '../../../shared/database/paging';
import { ApiError } from '../../../shared/errors';
import { Clock, isoTime } from '../../../shared/time';
import { UsersService } from '../../users/application/users.service';
import { BlockRow } from '../domain/gallery.entities';

/** A condition on a column of user ids: the viewer has not blocked that user, and no moderator has suspended them. */
export const shownTo = (viewerId: string | null): FindOperator<string> =>
  Raw(
    column => `${column} NOT IN (
      SELECT blockedId FROM blocks WHERE userId = :viewerId UNION ALL SELECT id FROM users WHERE suspendedAt IS NOT NULL
    )`,
    { viewerId },
  );

/** Blocking a quilter hides their quilts and comments from the user, and keeps them from commenting on the user's. */
@Injectable()
export class BlocksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  list(userId: string, query: PageQuery): Promise<Page<ListedQuilter>> {
    return this.database.read(async tx => {
      const page = await findPage(tx, BlockRow, { userId }, query);
      const blockedIds = page.items.map(row => row.id);
      const handleOf = await this.users.handleLookup(tx, blockedIds);
      return mapPage(page, ({ id, createdAt }) => ({ id, handle: handleOf(id), since: isoTime(createdAt) }));
    });
  }

  hasBlocked(tx: Tx, userId: string, otherId: string): Promise<boolean> {
    return tx.existsBy(BlockRow, { userId, id: otherId });
  }

  block(userId: string, otherId: string): Promise<void> {
    return this.database.write(async tx => {
      if (otherId === userId) throw new ApiError('invalid_input', 'You cannot block yourself.');
      await this.users.requireLive(tx, userId);
      const { id } = await this.users.getOther(tx, otherId);
      if (await this.hasBlocked(tx, userId, id)) return;
      await tx.insert(BlockRow, { userId, id, createdAt: this.clock.now() });
    });
  }

  async unblock(userId: string, otherId: string): Promise<void> {
    await this.database.write(tx => tx.delete(BlockRow, { userId, id: otherId }));
  }
}
