import { Controller, Get, Header, Module, Param, Put } from '@nestjs/common';
import { designSaveSchema, designVersionSchema, storedDesignSchema, type DesignVersion } from '@pressleaf/core/api';
import { UserId } from '../../shared/http/access';
import { HourlyLimit } from '../../shared/http/hourly-limit';
import { BodyBytes, Returns, Takes } from '../../shared/http/schemas';
import { QuotaModule } from '../quota/quota.module';
import { UsersModule } from '../users/users.module';
import { DesignsService } from './application/synced-documents';
import { SaveChecker } from './domain/checked-save';
import { DocumentRoutes } from './presentation/document-routes';

@Controller('designs')
class DesignsController extends DocumentRoutes {
  constructor(
    protected readonly documents: DesignsService,
    private readonly checker: SaveChecker,
  ) {
    super();
  }

  @Get(':id')
  @Returns(storedDesignSchema)
  @Header('Content-Type', 'application/json')
  async get(@UserId() userId: string, @Param('id') id: string): Promise<string> {
    return this.checker.reply(await this.documents.get(userId, id));
  }

  @Put(':id')
  @HourlyLimit('saves')
  @Takes(designSaveSchema)
  @Returns(designVersionSchema)
  async save(@UserId() userId: string, @Param('id') id: string, @BodyBytes() body: Buffer): Promise<DesignVersion> {
    return this.store(userId, id, await this.checker.check({ kind: 'design', body }));
  }
}

@Module({
  imports: [QuotaModule, UsersModule],
  controllers: [DesignsController],
  providers: [DesignsService],
  exports: [DesignsService],
})
export class DesignsModule {}
