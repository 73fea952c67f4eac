import { join } from 'node:path';
import { Controller, Get, Logger, Module } from '@nestjs/common';
import { writeWhole } from '@pressleaf/library';
import { z } from 'zod';
import { Database } from '../../shared/database/database';
import { ApiError, stackOf } from '../../shared/errors';
import { DataPaths, removePath } from '../../shared/files';
import { Open } from '../../shared/http/access';
import { Returns } from '../../shared/http/schemas';
import { SharedWork } from '../../shared/shared-work';
import { PatternQueue } from '../patterns/application/pattern-queue';
import { PatternsModule } from '../patterns/patterns.module';

const healthSchema = z.object({ status: z.literal('ok') });

/** About the size of a small pattern. */
const TRIAL_FILE = Buffer.alloc(1_000_000);

@Controller('health')
class HealthController {
  private readonly logger = new Logger('Health');
  private readonly checking = new SharedWork<void>();

  constructor(
    private readonly database: Database,
    private readonly paths: DataPaths,
    private readonly patterns: PatternQueue,
  ) {}

  @Get()
  @Open()
  @Returns(healthSchema)
  async check(): Promise<z.infer<typeof healthSchema>> {
    await this.checking.run('storage', () => this.checkStorage());
    return { status: 'ok' };
  }

  /** Writing a file finds a used-up quota or a read-only disk too, which the count of free bytes would not. */
  private async checkStorage(): Promise<void> {
    const file = join(this.paths.cache, 'health-check');
    try {
      await this.database.read(tx => tx.query('SELECT 1 FROM migrations'));
      await this.patterns.recordFailures();
      await writeWhole(file, TRIAL_FILE, { flush: false });
      await removePath(file);
    } catch (error) {
      this.logger.error('The data folder cannot be used', stackOf(error));
      throw new ApiError('storage_unavailable', 'The server cannot store data. Its disk may be full.');
    }
  }
}

@Module({ imports: [PatternsModule], controllers: [HealthController] })
export class HealthModule {}
