import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Design } from '@pressleaf/core';
import type { NewFeedback } from '@pressleaf/core/api';
import { Database } from '../../../shared/database/database';
import { Clock } from '../../../shared/time';
import { DesignsService } from '../../designs/application/designs.service';
import { UsersService } from '../../users/application/users.service';
import { FeedbackRow } from '../domain/feedback.entity';

export type SignedFeedback = FeedbackRow & { email: string };

@Injectable()
export class FeedbackService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly designs: DesignsService,
    private readonly users: UsersService,
  ) {}

  send(userId: string, { id = randomUUID(), category, message, designId = null }: NewFeedback): Promise<void> {
    return this.database.write(async tx => {
      await this.users.requireLive(tx, userId);
      if (await tx.existsBy(FeedbackRow, { id })) return;
      // A design that has not been uploaded yet is no reason to lose the message.
      const design = designId ? (await this.designs.find(tx, userId, designId))?.design : null;
      await tx.insert(FeedbackRow, { id, userId, category, message, designId, design, createdAt: this.clock.now() });
    });
  }

  newest(count: number): Promise<SignedFeedback[]> {
    return this.database.read(async tx => {
      const signed: SignedFeedback[] = [];
      for (const row of await tx.find(FeedbackRow, { order: { createdAt: 'DESC' }, take: count })) {
        signed.push({ ...row, email: (await this.users.get(tx, row.userId)).email });
      }
      return signed;
    });
  }

  async linkedDesign(id: string): Promise<Design | null> {
    const select = { id: true, design: true };
    return (await this.database.read(tx => tx.findOne(FeedbackRow, { select, where: { id } })))?.design ?? null;
  }
}
