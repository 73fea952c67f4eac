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
import { UsersService } from '../modules/users/application/users.service';
import { VideosService } from '../modules/videos/application/videos.service';
import { readDataDir, type Settings } from '../shared/config';
import { OperatorError } from '../shared/errors';
import { DataPaths } from '../shared/files/data-paths';
import { Clock } from '../shared/time';
import { openStorage, storageProviders, type Storage } from '../storage';

/** The server's own services, less those that need mail, payments or workers. */
@Module({
  providers: [
    Artwork,
    CatalogFiles,
    DesignsService,
    FabricsService,
    FeedbackService,
    Fulfillment,
    PacksService,
    UsersService,
    VideosService,
  ],
})
class StaffModule {}

export interface Surroundings {
  readonly settings: Settings;
  readonly clock: Clock;
  readonly print: (text: string) => void;
}

/** What a command works with. The database is opened only when one asks, so `--help` needs no settings. */
export class Office {
  private opened?: Storage;
  private services?: INestApplicationContext;

  constructor(private readonly surroundings: Surroundings) {}

  get dataDir(): string {
    return readDataDir(this.surroundings.settings);
  }

  async storage(): Promise<Storage> {
    if (!existsSync(new DataPaths(this.dataDir).database)) {
      throw new OperatorError(`There is no database in ${this.dataDir}. Check DATA_DIR, or start the server once.`);
    }
    return (this.opened ??= await openStorage(this.dataDir));
  }

  async get<Service>(service: Type<Service>): Promise<Service> {
    const clock = { provide: Clock, useValue: this.surroundings.clock };
    const module = { module: StaffModule, providers: [clock, ...storageProviders(await this.storage())] };
    this.services ??= await NestFactory.createApplicationContext(module, { logger: false, abortOnError: false });
    return this.services.get(service);
  }

  /** Drops control characters, so that what a quilter typed cannot steer the terminal. */
  print(...lines: string[]): void {
    this.surroundings.print(lines.map(line => line.replace(/\p{Cc}/gu, ' ')).join('\n'));
  }

  async close(): Promise<void> {
    await this.services?.close();
    await this.opened?.database.close();
  }
}
