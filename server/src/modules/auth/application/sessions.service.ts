import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database, type Tx } from '../../../shared/database/database';
import { digest } from '../../../shared/text';
import type { Caller } from '../../../shared/http/access';
import { Clock } from '../../../shared/time';
import { SessionRow } from '../domain/auth.entities';

// Plain SQL, since it runs on every request.
const FIND_CALLER = 'SELECT userId, role FROM sessions JOIN users ON users.id = userId WHERE tokenHash = ?';

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns the token, of which only a hash is kept. */
  async open(tx: Tx, userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await tx.insert(SessionRow, { tokenHash: digest(token), userId, createdAt: this.clock.now() });
    return token;
  }

  async callerWith(token: string): Promise<Caller | undefined> {
    const [caller] = await this.database.read(tx => tx.query<Caller[]>(FIND_CALLER, [digest(token)]));
    return caller;
  }

  async close(token: string): Promise<void> {
    await this.database.write(tx => tx.delete(SessionRow, { tokenHash: digest(token) }));
  }
}
