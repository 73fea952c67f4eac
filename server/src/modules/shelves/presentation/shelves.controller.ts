import { Controller, Get, Param, Put } from '@nestjs/common';
import { designVersionSchema, shelfItemSaveSchema, storedShelfItemSchema } from '@pressleaf/core/api';
import type { DesignVersion } from '@pressleaf/core/api';
import { UserId } from '../../../shared/http/access';
import { HourlyLimit } from '../../../shared/http/hourly-limit';
import { BodyBytes, Returns, Takes } from '../../../shared/http/schemas';
import { SaveChecker } from '../../designs/domain/checked-save';
import { DocumentRoutes } from '../../designs/presentation/document-routes';
import { ShelvesService } from '../application/shelves.service';

@Controller('shelf-items')
export class ShelvesController extends DocumentRoutes {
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
