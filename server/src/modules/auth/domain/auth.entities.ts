import { Column, Entity, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';

/** Only an address's newest code works. Older ones stay for an hour, to count toward its rate limit. */
@Entity('sign_in_codes')
export class SignInCodeRow {
  @PrimaryGeneratedColumn() id!: number;
  @Column('text') email!: string;
  @Column('text') salt!: string;
  @Column('text') codeHash!: string;
  @Column('integer') tries!: number;
  @Column('boolean') used!: boolean;
  @Column('integer') createdAt!: number;
}

@Entity('sessions')
export class SessionRow {
  @PrimaryColumn('text') tokenHash!: string;
  @Column('text') userId!: string;
  /** Written at most once a day, so that reading does not become writing. */
  @Column('integer') lastUsedAt!: number;
}
