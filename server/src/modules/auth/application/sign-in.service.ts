import { randomUUID } from 'node:crypto';
import { Inject, Injectable, Logger } from '@nestjs/common';
import type { CodeEntry, Session } from '@pressleaf/core/api';
import { LessThanOrEqual } from 'typeorm';
import { CONFIG, type Config } from '../../../shared/config';
import { Database, type Tx } from '../../../shared/database/database';
import { ApiError, codeOf } from '../../../shared/errors';
import { Mailer } from '../../../shared/mailer';
import { Clock, HOUR_MS } from '../../../shared/time';
import { UsersService } from '../../users/application/users.service';
import { SignInCodeRow } from '../domain/auth.entities';
import { canBeTried, codeMail, hashCode, randomCode } from '../domain/sign-in-code';
import { SessionsService } from './sessions.service';

const spentCode = (): ApiError => new ApiError('wrong_code', 'That code no longer works. Ask for a new one.', 'code');

@Injectable()
export class SignInService {
  private readonly logger = new Logger('SignIn');

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
  ) {}

  async sendCode(email: string): Promise<void> {
    const code = randomCode();
    const salt = randomUUID();
    const codeHash = await hashCode(code, salt);
    await this.database.write(async tx => {
      const now = this.clock.now();
      await tx.delete(SignInCodeRow, { createdAt: LessThanOrEqual(now - HOUR_MS) });
      if ((await tx.countBy(SignInCodeRow, { email })) >= this.config.CODES_PER_ADDRESS_PER_HOUR) {
        throw new ApiError('too_many_requests', 'Too many codes were sent to this address. Try again in an hour.');
      }
      await tx.insert(SignInCodeRow, { email, salt, codeHash, tries: 0, used: false, createdAt: now });
    });
    try {
      await this.mailer.send(codeMail(email, code));
    } catch (error) {
      // Only the error's code, since a mail server's reply quotes the address.
      this.logger.error(`A sign-in code could not be mailed: ${codeOf(error)}`);
      await this.database.write(tx => tx.delete(SignInCodeRow, { email, salt, tries: 0 }));
      throw new ApiError('mail_unavailable', 'We could not send the e-mail. Check the address and try again.');
    }
  }

  async verify({ email, code }: CodeEntry): Promise<Session> {
    // The try is counted before the code is compared, so that guesses sent all at once count too.
    const sent = await this.database.write(async tx => {
      const newest = await tx.findOne(SignInCodeRow, { where: { email }, order: { id: 'DESC' } });
      if (!newest || !canBeTried(newest, this.clock.now())) throw spentCode();
      await tx.increment(SignInCodeRow, { id: newest.id }, 'tries', 1);
      return newest;
    });
    if ((await hashCode(code, sent.salt)) !== sent.codeHash) {
      throw new ApiError('wrong_code', 'That code is not right. Check the newest e-mail and try again.', 'code');
    }
    return this.database.write(async tx => {
      const { affected } = await tx.update(SignInCodeRow, { id: sent.id, used: false }, { used: true });
      if (!affected) throw spentCode();
      const user = await this.users.findOrCreate(tx, email);
      return { token: await this.sessions.open(tx, user.id), user };
    });
  }

  async forget(tx: Tx, email: string): Promise<void> {
    await tx.delete(SignInCodeRow, { email });
  }
}
