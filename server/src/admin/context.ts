import { existsSync } from 'node:fs';
import { Module, type INestApplicationContext, type Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AccountService } from '../modules/account/application/account.service';
import { SessionsService } from '../modules/auth/application/sessions.service';
import { SignInService } from '../modules/auth/application/sign-in.service';
import { Artwork } from '../modules/catalog/application/artwork';
import { CatalogFiles } from '../modules/catalog/application/catalog-files';
import { FabricsService } from '../modules/catalog/application/fabrics.service';
import { PacksService } from '../modules/catalog/application/packs.service';
import { DesignsService } from '../modules/designs/application/synced-documents';
import { FeedbackService } from '../modules/feedback/application/feedback.service';
import { FavoritesService } from '../modules/gallery/application/favorites.service';
import { GalleryService } from '../modules/gallery/application/gallery.service';
import { Fulfillment } from '../modules/kits/application/fulfillment';
import { OrderCloser } from '../modules/kits/application/order-closer';
import { PatternFiles } from '../modules/patterns/application/pattern-files';
import { PictureCache } from '../modules/pictures/application/picture-cache';
import { StorageQuota } from '../modules/quota/storage-quota';
import { EntitlementsService } from '../modules/store/application/entitlements.service';
import { UsersService } from '../modules/users/application/users.service';
import { VideosService } from '../modules/videos/application/videos.service';
import { CONFIG, readAdminConfig, type Settings } from '../shared/config';
import { OperatorError } from '../shared/errors';
import { DataPaths } from '../shared/files';
import { Mailer } from '../shared/mailer';
import { Clock } from '../shared/time';
import { openStorage, storageProviders, type Storage } from '../storage';

/** The server's services that staff commands use. No command sends mail or draws a picture, so neither is set up. */
@Module({
  providers: [
    AccountService,
    Artwork,
    CatalogFiles,
    DesignsService,
    EntitlementsService,
    FabricsService,
    FavoritesService,
    FeedbackService,
    Fulfillment,
    GalleryService,
    OrderCloser,
    PacksService,
    PatternFiles,
    SessionsService,
    SignInService,
    StorageQuota,
    UsersService,
    VideosService,
    { provide: Mailer, useValue: null },
    { provide: PictureCache, useValue: null },
  ],
})
class StaffModule {}

export interface AdminOptions {
  readonly settings: Settings;
  readonly clock: Clock;
  readonly print: (text: string) => void;
}

/** Gives a command its storage, services and output. The database is opened on first use, so `--help` needs no settings. */
export class AdminContext {
  private opened?: Storage;
  private services?: INestApplicationContext;

  constructor(private readonly options: AdminOptions) {}

  get dataDir(): string {
    return readAdminConfig(this.options.settings).DATA_DIR;
  }

  async storage(): Promise<Storage> {
    if (!existsSync(new DataPaths(this.dataDir).database)) {
      throw new OperatorError(`There is no database in ${this.dataDir}. Check DATA_DIR, or start the server once.`);
    }
    return (this.opened ??= await openStorage(this.dataDir));
  }

  async get<Service>(service: Type<Service>): Promise<Service> {
    const clock = { provide: Clock, useValue: this.options.clock };
    const config = { provide: CONFIG, useValue: readAdminConfig(this.options.settings) };
    const module = { module: StaffModule, providers: [clock, config, ...storageProviders(await this.storage())] };
    this.services ??= await NestFactory.createApplicationContext(module, { logger: false, abortOnError: false });
    return this.services.get(service);
  }

  /** Drops control characters, so that what a quilter typed cannot send commands to the terminal. */
  print(...lines: string[]): void {
    this.options.print(lines.map(line => line.replace(/\p{Cc}/gu, ' ')).join('\n'));
  }

  async close(): Promise<void> {
    await this.services?.close();
    await this.opened?.database.close();
  }
}
