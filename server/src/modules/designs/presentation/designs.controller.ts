import { Controller, Get, Header, Param, Put } from '@nestjs/common';
import { designSaveSchema, designVersionSchema, storedDesignSchema, type DesignVersion } from '@pressleaf/core/api';
import { UserId } from '../../../shared/http/access';
import { HourlyLimit } from '../../../shared/http/hourly-limit';
import { BodyBytes, Returns, Takes } from '../../../shared/http/schemas';
import { DesignsService } from '../application/designs.service';
import { SaveChecker } from '../domain/checked-save';
import { DocumentRoutes } from './document-routes';

@Controller('designs')
export class DesignsController extends DocumentRoutes {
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
