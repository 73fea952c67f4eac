import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../../../shared/database/database';
import { Open } from '../../../shared/http/access';
import { Returns } from '../../../shared/http/schemas';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Open()
  @Returns(healthSchema)
  async check(): Promise<z.infer<typeof healthSchema>> {
    await this.database.read(tx => tx.query('SELECT 1 FROM migrations'));
    return { status: 'ok' };
  }
}
