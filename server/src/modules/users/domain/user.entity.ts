import type { Paper, Role } from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { DAY_MS } from '../../../shared/time';

@Entity('users')
export class UserRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') email!: string;
  @Column('text') handle!: string;
  @Column('text') role!: Role;
  @Column('integer') gemBalance!: number;
  @Column('integer', { nullable: true }) passExpiresAt!: number | null;
  @Column('text') paper!: Paper;
  /** Set while a moderator has suspended the account from the gallery. */
  @Column('integer', { nullable: true }) suspendedAt!: number | null;
  @Column('integer') createdAt!: number;
}

export const isPassActive = (expiresAt: number | null, now: number): boolean => expiresAt !== null && now < expiresAt;

/** An active pass is extended from its expiry, and any other from now. */
export const extendedPass = (expiresAt: number | null, days: number, now: number): number =>
  Math.max(expiresAt ?? now, now) + days * DAY_MS;
