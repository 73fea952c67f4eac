import { Controller, Delete, Get, Header, Param, ParseIntPipe, Put } from '@nestjs/common';
import {
  designDeletionSchema,
  designListSchema,
  designSaveSchema,
  designVersionSchema,
  storedDesignSchema,
} from '@pressleaf/core/api';
import type { DesignBase, DesignList, DesignVersion } from '@pressleaf/core/api';
import { ApiError } from '../../../shared/errors';
import { UserId } from '../../../shared/http/access';
import { HourlyLimit } from '../../../shared/http/hourly-limit';
import { BodyBytes, QueryOf, Returns, Takes } from '../../../shared/http/schemas';
import { DesignsService } from '../application/designs.service';
import { SaveChecker } from '../domain/checked-save';

@Controller('designs')
export class DesignsController {
  constructor(
    private readonly designs: DesignsService,
    private readonly checker: SaveChecker,
  ) {}

  @Get()
  @Returns(designListSchema)
  async list(@UserId() userId: string): Promise<DesignList> {
    return { items: await this.designs.list(userId) };
  }

  @Get(':id')
  @Returns(storedDesignSchema)
  @Header('Content-Type', 'application/json')
  async get(@UserId() userId: string, @Param('id') id: string): Promise<string> {
    return this.checker.reply(await this.designs.get(userId, id));
  }

  @Get(':id/versions/:version')
  @Returns(designVersionSchema)
  savedVersion(
    @UserId() userId: string,
    @Param('id') id: string,
    @Param('version', ParseIntPipe) version: number,
  ): Promise<DesignVersion> {
    return this.designs.savedVersion(userId, id, version);
  }

  @Put(':id')
  @HourlyLimit('saves')
  @Takes(designSaveSchema)
  @Returns(designVersionSchema)
  async save(@UserId() userId: string, @Param('id') id: string, @BodyBytes() body: Buffer): Promise<DesignVersion> {
    const save = await this.checker.check(body);
    if (save.id !== id) throw new ApiError('invalid_input', 'The address names another design.', 'design.id');
    return this.designs.save(userId, save);
  }

  @Delete(':id')
  @Returns(designVersionSchema)
  remove(
    @UserId() userId: string,
    @Param('id') id: string,
    @QueryOf(designDeletionSchema) base: DesignBase,
  ): Promise<DesignVersion> {
    return this.designs.remove(userId, id, base);
  }
}
