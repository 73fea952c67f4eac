import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { AccountChange, Product, Role, User } from '@pressleaf/core/api';
import { In, Not, Raw } from 'typeorm';
import { isAbusive } from '../../../shared/abusive-language';
import type { Tx } from '../../../shared/database/database';
import { ApiError, found, OperatorError, signedOut } from '../../../shared/errors';
import { Clock, isoTime } from '../../../shared/time';
import { ANONYMOUS_HANDLE, inAnyCase, isReservedHandle, randomHandle } from '../domain/handles';
import { extendedPass, isPassActive, UserRow } from '../domain/user.entity';

/** Other modules change users as part of their own transactions, so every method takes one. */
@Injectable()
export class UsersService {
  constructor(private readonly clock: Clock) {}

  async allIds(tx: Tx): Promise<string[]> {
    return (await tx.find(UserRow, { select: { id: true } })).map(user => user.id);
  }

  async get(tx: Tx, id: string): Promise<User> {
    return this.present(await this.row(tx, id));
  }

  /** Before adding a row of the user's, since the account can be deleted while a request waits its turn. */
  async requireLive(tx: Tx, id: string): Promise<void> {
    await this.row(tx, id);
  }

  /** Like `get`, for a user who is about to comment, report or submit a design. */
  async getUnsuspended(tx: Tx, id: string): Promise<User> {
    const user = await this.get(tx, id);
    if (!user.isSuspended) return user;
    throw new ApiError('suspended', 'Your account is suspended from the Gallery. See Account for how to reach us.');
  }

  /** Someone other than the caller, who may no longer exist. */
  async getOther(tx: Tx, id: string): Promise<User> {
    return this.present(found(await tx.findOneBy(UserRow, { id }), 'quilter'));
  }

  async findByEmail(tx: Tx, email: string): Promise<User | null> {
    const row = await tx.findOneBy(UserRow, { email });
    return row && this.present(row);
  }

  /** For staff commands, which name an account by its address. */
  async namedByStaff(tx: Tx, email: string): Promise<User> {
    const user = await this.findByEmail(tx, email);
    if (!user) throw new OperatorError(`No account has the address ${email}. Ask them to sign in once first.`);
    return user;
  }

  async findOrCreate(tx: Tx, email: string): Promise<User> {
    const known = await this.findByEmail(tx, email);
    if (known) return known;
    let handle = randomHandle();
    while (await tx.existsBy(UserRow, { handle })) handle = randomHandle();
    const row: UserRow = {
      id: randomUUID(),
      email,
      handle,
      role: 'quilter',
      gemBalance: 0,
      passExpiresAt: null,
      paper: 'letter',
      suspendedAt: null,
      createdAt: this.clock.now(),
    };
    await tx.insert(UserRow, row);
    return this.present(row);
  }

  async change(tx: Tx, id: string, change: AccountChange & { role?: Role }): Promise<User> {
    const { handle } = change;
    if (handle && (isReservedHandle(handle) || (await this.isAnothers(tx, id, handle)))) {
      throw new ApiError('handle_taken', 'That handle is taken. Try another.', 'handle');
    }
    if (handle && isAbusive(handle)) {
      throw new ApiError('invalid_input', 'That handle has a word that could offend. Try another.', 'handle');
    }
    if (Object.values(change).some(Boolean)) await tx.update(UserRow, { id }, change);
    return this.get(tx, id);
  }

  async grant(tx: Tx, id: string, goods: Pick<Product, 'quantity' | 'daysGranted'>): Promise<void> {
    const row = await this.row(tx, id);
    const passExpiresAt = goods.daysGranted
      ? extendedPass(row.passExpiresAt, goods.daysGranted, this.clock.now())
      : row.passExpiresAt;
    await tx.update(UserRow, { id }, { gemBalance: row.gemBalance + goods.quantity, passExpiresAt });
  }

  async debitGem(tx: Tx, id: string): Promise<void> {
    await tx.decrement(UserRow, { id }, 'gemBalance', 1);
  }

  async moderators(tx: Tx): Promise<User[]> {
    const rows = await tx.find(UserRow, { where: { role: 'moderator' }, order: { email: 'ASC' } });
    return rows.map(row => this.present(row));
  }

  /** Looks up a page's authors in one query. */
  async handleLookup(tx: Tx, ids: string[]): Promise<(id: string) => string> {
    const rows = await tx.find(UserRow, { select: { id: true, handle: true }, where: { id: In(ids) } });
    return id => rows.find(row => row.id === id)?.handle ?? ANONYMOUS_HANDLE;
  }

  /** Foreign keys remove or anonymize the user's rows in every other table. */
  async remove(tx: Tx, id: string): Promise<void> {
    await tx.delete(UserRow, { id });
  }

  private isAnothers(tx: Tx, id: string, handle: string): Promise<boolean> {
    const alike = Raw(column => `${column} GLOB :pattern`, { pattern: inAnyCase(handle) });
    return tx.existsBy(UserRow, { handle: alike, id: Not(id) });
  }

  private async row(tx: Tx, id: string): Promise<UserRow> {
    const row = await tx.findOneBy(UserRow, { id });
    if (!row) throw signedOut();
    return row;
  }

  private present({
    id,
    email,
    handle,
    role,
    gemBalance,
    passExpiresAt,
    paper,
    suspendedAt,
    createdAt,
  }: UserRow): User {
    return {
      id,
      email,
      handle,
      role,
      gemBalance,
      passExpiresAt: passExpiresAt === null ? null : isoTime(passExpiresAt),
      hasActivePass: isPassActive(passExpiresAt, this.clock.now()),
      paper,
      isSuspended: suspendedAt !== null,
      createdAt: isoTime(createdAt),
    };
  }
}
