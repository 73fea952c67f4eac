import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { shippedPacks } from '@pressleaf/library';
import { OperatorError } from '../../../shared/errors';
import { PacksService } from './packs.service';

/** Publishes the packs that ship with the server, once each, so that a restart never undoes what staff changed. */
@Injectable()
export class ShippedPacks implements OnModuleInit {
  private readonly logger = new Logger('Catalog');

  constructor(private readonly packs: PacksService) {}

  async onModuleInit(): Promise<void> {
    const published = new Set((await this.packs.list()).map(pack => pack.id));
    for (const pack of shippedPacks().filter(({ id }) => !published.has(id))) {
      try {
        await this.packs.publish(pack);
      } catch (error) {
        // A clash with one of the publisher's own packs should not keep the server down.
        if (!(error instanceof OperatorError)) throw error;
        this.logger.warn(`Pack ${pack.id}: ${error.message}`);
      }
    }
  }
}
