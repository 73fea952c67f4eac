import { randomBytes } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import { LessThanOrEqual } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { stackOf } from '../../../shared/errors';
import { digest } from '../../../shared/text';
import type { Caller } from '../../../shared/http/access';
import { Clock, DAY_MS } from '../../../shared/time';
import { SessionRow } from '../domain/auth.entities';

/** A session that has not been used for this long has ended. */
const IDLE_LIMIT_MS = 180 * DAY_MS;

// Plain SQL, since it runs on every request.
const FIND_CALLER = `
  SELECT userId, role, lastUsedAt FROM sessions JOIN users ON users.id = userId
  WHERE tokenHash = ? AND lastUsedAt > ?`;

@Injectable()
export class SessionsService {
  private readonly logger = new Logger('Sessions');

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns the token, of which only a hash is kept. */
  async open(tx: Tx, userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const now = this.clock.now();
    await tx.delete(SessionRow, { lastUsedAt: LessThanOrEqual(now - IDLE_LIMIT_MS) });
    await tx.insert(SessionRow, { tokenHash: digest(token), userId, lastUsedAt: now });
    return token;
  }

  async callerWith(token: string): Promise<Caller | undefined> {
    const [tokenHash, now] = [digest(token), this.clock.now()];
    const [caller] = await this.database.read(tx =>
      tx.query<(Caller & Pick<SessionRow, 'lastUsedAt'>)[]>(FIND_CALLER, [tokenHash, now - IDLE_LIMIT_MS]),
    );
    if (caller && now - caller.lastUsedAt >= DAY_MS) {
      await this.database
        .write(tx => tx.update(SessionRow, { tokenHash }, { lastUsedAt: now }))
        // A full disk must not keep quilters from reading their designs.
        .catch((error: unknown) => this.logger.error('The use of a session could not be recorded', stackOf(error)));
    }
    return caller;
  }

  async close(token: string): Promise<void> {
    await this.database.write(tx => tx.delete(SessionRow, { tokenHash: digest(token) }));
  }
}
