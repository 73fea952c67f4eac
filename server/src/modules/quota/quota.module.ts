import { Controller, Get, Module } from '@nestjs/common';
import { storageUseSchema, type StorageUse } from '@pressleaf/core/api';
import { Database } from '../../shared/database/database';
import { UserId } from '../../shared/http/access';
import { Returns } from '../../shared/http/schemas';
import { StorageQuota } from './storage-quota';

@Controller('account/storage')
class QuotaController {
  constructor(
    private readonly database: Database,
    private readonly quota: StorageQuota,
  ) {}

  @Get()
  @Returns(storageUseSchema)
  get(@UserId() userId: string): Promise<StorageUse> {
    return this.database.read(tx => this.quota.useOf(tx, userId));
  }
}

@Module({ controllers: [QuotaController], providers: [StorageQuota], exports: [StorageQuota] })
export class QuotaModule {}
