import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { AccountChange, AccountStatus, User } from '@pressleaf/core/api';
import { Entity, PrimaryColumn } from 'typeorm';
import { Database } from '../../../shared/database/database';
import { digest } from '../../../shared/text';
import { SignInService } from '../../auth/application/sign-in.service';
import { FavoritesService } from '../../gallery/application/favorites.service';
import { GalleryService } from '../../gallery/application/gallery.service';
import { Fulfillment } from '../../kits/application/fulfillment';
import { PatternFiles } from '../../patterns/application/pattern-files';
import { UsersService } from '../../users/application/users.service';

/** All that is left of an account. It lets a device that still holds the account's designs learn of the deletion. */
@Entity('deleted_accounts')
export class DeletedAccountRow {
  @PrimaryColumn('text') idHash!: string;
}

@Injectable()
export class AccountService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly users: UsersService,
    private readonly signIn: SignInService,
    private readonly favorites: FavoritesService,
    private readonly gallery: GalleryService,
    private readonly fulfillment: Fulfillment,
    private readonly patternFiles: PatternFiles,
  ) {}

  /**
   * Finishes deletions before the first request is taken. `admin restore` only marks an account as deleted, and a crash
   * can come between the removal of an account's rows and that of its files.
   */
  async onModuleInit(): Promise<void> {
    const hashes = new Set((await this.database.read(tx => tx.find(DeletedAccountRow))).map(row => row.idHash));
    const isDeleted = (id: string): boolean => hashes.has(digest(id));
    const userIds = await this.database.read(tx => this.users.allIds(tx));
    for (const id of userIds.filter(isDeleted)) await this.remove(id);
    for (const id of (await this.patternFiles.ownerIds()).filter(isDeleted)) await this.patternFiles.removeAllOf(id);
  }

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
    const quilts = await this.database.write(async tx => {
      const { email } = await this.users.get(tx, userId);
      const authored = await this.gallery.rowsBy(tx, userId);
      await this.signIn.forget(tx, email);
      await this.favorites.forget(tx, userId);
      await this.fulfillment.forget(tx, userId);
      await this.users.remove(tx, userId);
      await tx.upsert(DeletedAccountRow, { idHash: digest(userId) }, ['idHash']);
      return authored;
    });
    // The quilts that stay public are drawn again when they are next asked for.
    for (const quilt of quilts) await this.gallery.removePictures(quilt);
    await this.patternFiles.removeAllOf(userId);
    await this.database.emptyLog();
  }
}
