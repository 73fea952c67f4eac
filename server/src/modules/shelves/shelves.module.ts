import { Controller, Get, Module, Param, Post, Put } from '@nestjs/common';
import {
  designVersionSchema,
  importedMotifsSchema,
  motifImportSchema,
  shelfItemSaveSchema,
  storedShelfItemSchema,
  type DesignVersion,
  type ImportedMotifs,
  type MotifImport,
} from '@pressleaf/core/api';
import { UserId } from '../../shared/http/access';
import { HourlyLimit } from '../../shared/http/hourly-limit';
import { BodyBytes, BodyOf, Returns, Takes } from '../../shared/http/schemas';
import { SaveChecker } from '../designs/domain/checked-save';
import { DocumentRoutes } from '../designs/presentation/document-routes';
import { QuotaModule } from '../quota/quota.module';
import { UsersModule } from '../users/users.module';
import { ShelvesService } from './application/shelves.service';
import { SvgImporter } from './application/svg-importer';

@Controller('shelf-items')
class ShelvesController extends DocumentRoutes {
  constructor(
    protected readonly documents: ShelvesService,
    private readonly checker: SaveChecker,
  ) {
    super();
  }

  @Get(':id')
  @Returns(storedShelfItemSchema)
  async get(@UserId() userId: string, @Param('id') id: string): Promise<object> {
    const { document, fields } = await this.documents.get(userId, id);
    return { ...fields, item: JSON.parse(document) as unknown };
  }

  @Put(':id')
  @HourlyLimit('saves')
  @Takes(shelfItemSaveSchema)
  @Returns(designVersionSchema)
  async save(@UserId() userId: string, @Param('id') id: string, @BodyBytes() body: Buffer): Promise<DesignVersion> {
    return this.store(userId, id, await this.checker.check({ kind: 'item', body }));
  }
}

@Controller('motif-imports')
class MotifImportsController {
  constructor(private readonly importer: SvgImporter) {}

  @Post()
  @HourlyLimit('imports')
  @Returns(importedMotifsSchema)
  convert(@UserId() userId: string, @BodyOf(motifImportSchema) upload: MotifImport): Promise<ImportedMotifs> {
    return this.importer.convert(userId, upload);
  }
}

@Module({
  imports: [QuotaModule, UsersModule],
  controllers: [ShelvesController, MotifImportsController],
  providers: [ShelvesService],
})
export class ShelvesModule {}
