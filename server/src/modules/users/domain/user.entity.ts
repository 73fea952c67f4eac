import type { Paper, Role } from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class UserRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') email!: string;
  @Column('text') handle!: string;
  @Column('text') role!: Role;
  @Column('integer') gemBalance!: number;
  @Column('integer', { nullable: true }) passExpiresAt!: number | null;
  @Column('text') paper!: Paper;
  @Column('integer') createdAt!: number;
}
