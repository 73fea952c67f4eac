import { existsSync } from 'node:fs';
import { Module, type INestApplicationContext, type Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { Artwork } from '../modules/catalog/application/artwork';
import { CatalogFiles } from '../modules/catalog/application/catalog-files';
import { FabricsService } from '../modules/catalog/application/fabrics.service';
import { PacksService } from '../modules/catalog/application/packs.service';
import { DesignsService } from '../modules/designs/application/designs.service';
import { FeedbackService } from '../modules/feedback/application/feedback.service';
import { Fulfillment } from '../modules/kits/application/fulfillment';
import { OrderCloser } from '../modules/kits/application/order-closer';
import { EntitlementsService } from '../modules/store/application/entitlements.service';
import { UsersService } from '../modules/users/application/users.service';
import { VideosService } from '../modules/videos/application/videos.service';
import { readDataDir, type Settings } from '../shared/config';
import { OperatorError } from '../shared/errors';
import { DataPaths } from '../shared/files';
import { Clock } from '../shared/time';
import { openStorage, storageProviders, type Storage } from '../storage';

/** The server's services that staff commands use. None of them needs mail, payments or workers. */
@Module({
  providers: [
    Artwork,
    CatalogFiles,
    DesignsService,
    EntitlementsService,
    FabricsService,
    FeedbackService,
    Fulfillment,
    OrderCloser,
    PacksService,
    UsersService,
    VideosService,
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
    return readDataDir(this.options.settings);
  }

  async storage(): Promise<Storage> {
    if (!existsSync(new DataPaths(this.dataDir).database)) {
      throw new OperatorError(`There is no database in ${this.dataDir}. Check DATA_DIR, or start the server once.`);
    }
    return (this.opened ??= await openStorage(this.dataDir));
  }

  async get<Service>(service: Type<Service>): Promise<Service> {
    const clock = { provide: Clock, useValue: this.options.clock };
    const module = { module: StaffModule, providers: [clock, ...storageProviders(await this.storage())] };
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
