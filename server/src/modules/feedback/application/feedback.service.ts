import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { readDesign, type Design } from '@pressleaf/core';
import type { FeedbackCategory, NewFeedback } from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { Clock } from '../../../shared/time';
import { DesignsService } from '../../designs/application/synced-documents';
import { StorageQuota } from '../../quota/storage-quota';
import { UsersService } from '../../users/application/users.service';

@Entity('feedback')
export class FeedbackRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') userId!: string;
  @Column('text') category!: FeedbackCategory;
  @Column('text', { nullable: true }) designId!: string | null;
  @Column('integer') createdAt!: number;
  @Column('text') message!: string;
  /** The linked design's JSON as it was then, so that staff can reproduce a pattern error after later edits. */
  @Column('text', { nullable: true, select: false }) design?: string | null;
}

export type FeedbackWithSender = FeedbackRow & { email: string };

@Injectable()
export class FeedbackService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly designs: DesignsService,
    private readonly quota: StorageQuota,
    private readonly users: UsersService,
  ) {}

  send(userId: string, { id = randomUUID(), category, message, designId = null }: NewFeedback): Promise<void> {
    return this.database.write(async tx => {
      await this.users.requireLive(tx, userId);
      if (await tx.existsBy(FeedbackRow, { id })) return;
      const design = designId ? await this.copyToKeep(tx, userId, designId) : null;
      await tx.insert(FeedbackRow, { id, userId, category, message, designId, design, createdAt: this.clock.now() });
    });
  }

  newest(count: number): Promise<FeedbackWithSender[]> {
    return this.database.read(async tx => {
      const messages: FeedbackWithSender[] = [];
      for (const row of await tx.find(FeedbackRow, { order: { createdAt: 'DESC' }, take: count })) {
        messages.push({ ...row, email: (await this.users.get(tx, row.userId)).email });
      }
      return messages;
    });
  }

  async linkedDesign(id: string): Promise<Design | null> {
    const select = { id: true, design: true };
    const row = await this.database.read(tx => tx.findOne(FeedbackRow, { select, where: { id } }));
    return row?.design ? readDesign(JSON.parse(row.design)) : null;
  }

  /** Null when the design is not on the server or the account has no room for a copy. The message is kept anyway. */
  private async copyToKeep(tx: Tx, userId: string, designId: string): Promise<string | null> {
    const document = (await this.designs.documentOf(tx, userId, designId))?.document;
    return document && (await this.quota.hasRoom(tx, userId, Buffer.byteLength(document))) ? document : null;
  }
}
