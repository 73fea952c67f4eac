import { Injectable } from '@nestjs/common';
import type { AccountChange, AccountStatus, User } from '@pressleaf/core/api';
import { Database } from '../../../shared/database/database';
import { digest } from '../../../shared/text';
import { SignInService } from '../../auth/application/sign-in.service';
import { FavoritesService } from '../../gallery/application/favorites.service';
import { Fulfillment } from '../../kits/application/fulfillment';
import { PatternFiles } from '../../patterns/application/pattern-files';
import { UsersService } from '../../users/application/users.service';
import { DeletedAccountRow } from '../domain/deleted-account.entity';

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly users: UsersService,
    private readonly signIn: SignInService,
    private readonly favorites: FavoritesService,
    private readonly fulfillment: Fulfillment,
    private readonly patternFiles: PatternFiles,
  ) {}

  get(userId: string): Promise<User> {
    return this.database.read(tx => this.users.get(tx, userId));
  }

  change(userId: string, change: AccountChange): Promise<User> {
    return this.database.write(tx => this.users.change(tx, userId, change));
  }

  async status(id: string): Promise<AccountStatus> {
    return { deleted: await this.database.read(tx => tx.existsBy(DeletedAccountRow, { idHash: digest(id) })) };
  }

  async remove(userId: string): Promise<void> {
    await this.database.write(async tx => {
      const { email } = await this.users.get(tx, userId);
      await this.signIn.forget(tx, email);
      await this.favorites.forget(tx, userId);
      await this.fulfillment.forget(tx, userId);
      await this.users.remove(tx, userId);
      await tx.insert(DeletedAccountRow, { idHash: digest(userId) });
    });
    await this.patternFiles.removeAllOf(userId);
    await this.database.emptyLog();
  }
}
